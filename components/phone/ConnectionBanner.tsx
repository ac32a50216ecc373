import { isSameDay } from 'date-fns/isSameDay';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRefresh, useSyncStatus } from '@/hooks/phone/sync';
import { useCurrentTime } from '@/hooks/useCurrentTime';

export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }) {
  const { formatInstant } = useFormatter();
  const now = useCurrentTime();
  const { isOffline, lastSyncedAt } = useSyncStatus();
  const { refresh, isRefreshing } = useRefresh();
  if (!isOffline) {
    return null;
  }

  function describeLastSync(): string {
    if (lastSyncedAt === null) {
      return 'Not synced yet';
    }
    const style = isSameDay(lastSyncedAt, now) ? 'time' : 'dayMonthTime';
    return `Last synced ${formatInstant(lastSyncedAt, style)}`;
  }

  const retryAction = { label: isRefreshing ? 'Trying…' : 'Retry', onPress: refresh };
  return (
    <Banner fullWidth icon="wifi-off" title="Offline" action={retryAction}>
      · {offlineMessage ?? describeLastSync()}
    </Banner>
  );
}
