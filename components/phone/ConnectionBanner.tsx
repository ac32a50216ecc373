import { isSameDay } from 'date-fns/isSameDay';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRetryAction, useSyncStatus } from '@/hooks/phone/sync';
import { useCurrentTime } from '@/hooks/useCurrentTime';

export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }) {
  const { formatInstant, formatMessage } = useFormatter();
  const now = useCurrentTime();
  const { isOffline, lastSyncedAt } = useSyncStatus();
  const retryAction = useRetryAction();
  if (!isOffline) {
    return null;
  }

  function describeLastSync(): string {
    if (lastSyncedAt === null) {
      return formatMessage('sync.never');
    }
    const style = isSameDay(lastSyncedAt, now) ? 'time' : 'dayMonthTime';
    return formatMessage('sync.last', { time: formatInstant(lastSyncedAt, style) });
  }

  return (
    <Banner fullWidth icon="wifi-off" title={formatMessage('sync.offline')} action={retryAction}>
      · {offlineMessage ?? describeLastSync()}
    </Banner>
  );
}
