import { PhonePage } from '@/components/phone/PhonePage';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/States';
import { useRefresh } from '@/hooks/phone/sync';

export function MissingItemPage({ title }: { title: string }) {
  const { refresh, isRefreshing } = useRefresh();
  return (
    <PhonePage back title={title}>
      <EmptyView
        icon="calendar"
        title="Not on your agenda"
        message="The office deleted it or gave it to someone else, or it is not downloaded yet."
        action={
          <Button
            label="Refresh"
            icon="refresh-cw"
            variant="secondary"
            loading={isRefreshing}
            onPress={refresh}
          />
        }
      />
    </PhonePage>
  );
}
