import { EntryPage } from '@/components/shell/EntryPage';
import { Button } from '@/components/ui/Button';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <EntryPage
      title="Could not open your data"
      subtitle="Nothing was deleted. If this happens again, restart the phone."
    >
      <Button label="Try again" icon="refresh-cw" onPress={onRetry} />
    </EntryPage>
  );
}
