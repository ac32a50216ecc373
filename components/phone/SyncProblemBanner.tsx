import { hasErrorCode } from '@crewdocket/domain/errors';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRetryAction, useSyncProblems } from '@/hooks/phone/sync';
import { explainError } from '@/lib/errorMessages';

/** Names whatever other than the network keeps the phone and the office apart. */
export function SyncProblemBanner({ fullWidth }: { fullWidth?: boolean }) {
  const { formatMessage, renderMessage } = useFormatter();
  const { syncError, sendError, hasUnreadableRecords } = useSyncProblems();
  const retryAction = useRetryAction();

  if (hasErrorCode(syncError, 'update_required')) {
    return (
      <Banner
        fullWidth={fullWidth}
        tone="danger"
        icon="download"
        title={formatMessage('sync.updateApp')}
      >
        {formatMessage('sync.updateRequiredHelp')}
      </Banner>
    );
  }
  if (syncError !== undefined || sendError !== undefined) {
    const title =
      syncError === undefined ? formatMessage('sync.notSent') : formatMessage('sync.failed');
    return (
      <Banner fullWidth={fullWidth} tone="danger" title={title} action={retryAction}>
        {renderMessage(explainError(syncError ?? sendError))}
      </Banner>
    );
  }
  if (hasUnreadableRecords) {
    return (
      <Banner fullWidth={fullWidth} icon="download" title={formatMessage('sync.updateApp')}>
        {formatMessage('sync.unreadableRecords')}
      </Banner>
    );
  }
  return null;
}
