import { hasErrorCode } from '@crewdocket/domain/errors';

import { Banner } from '@/components/ui/Banner';
import { useRefresh, useSyncProblems } from '@/hooks/phone/sync';
import { describeError } from '@/lib/errorMessages';

/** Names whatever other than the network keeps the phone and the office apart. */
export function SyncProblemBanner({ fullWidth }: { fullWidth?: boolean }) {
  const { syncError, sendError, hasUnreadableRecords } = useSyncProblems();
  const { refresh, isRefreshing } = useRefresh();
  const retryAction = { label: isRefreshing ? 'Trying…' : 'Retry', onPress: refresh };

  if (hasErrorCode(syncError, 'update_required')) {
    return (
      <Banner fullWidth={fullWidth} tone="danger" icon="download" title="Update the app.">
        Until then nothing is sent or received. Your work stays on this phone.
      </Banner>
    );
  }
  if (syncError !== undefined || sendError !== undefined) {
    const title = syncError === undefined ? 'Not sent yet.' : 'Not synced.';
    return (
      <Banner fullWidth={fullWidth} tone="danger" title={title} action={retryAction}>
        {describeError(syncError ?? sendError)}
      </Banner>
    );
  }
  if (hasUnreadableRecords) {
    return (
      <Banner fullWidth={fullWidth} icon="download" title="Update the app.">
        The office sent something that this version cannot show.
      </Banner>
    );
  }
  return null;
}
