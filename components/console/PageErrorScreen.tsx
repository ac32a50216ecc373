import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/States';

import { ConsolePage } from './ConsolePage';

/** Replaces a page that threw while rendering, or whose script could not be downloaded. */
export function PageErrorScreen() {
  // React caches a failed import, and after a deployment only a reload learns the new file names.
  const reloadButton = (
    <Button label="Reload" icon="refresh-cw" onPress={() => location.reload()} />
  );
  return (
    <ConsolePage title="Something went wrong">
      <EmptyView
        icon="alert-triangle"
        title="This page could not be shown"
        message="Crewdocket may have been updated, or the connection dropped. Reload, or choose another page from the menu."
        action={reloadButton}
      />
    </ConsolePage>
  );
}
