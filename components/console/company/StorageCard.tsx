import { formatStorageSize } from '@crewdocket/domain/rules/storageQuota';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useStorageUsage } from '@/hooks/console/storage';

/** Draws nothing for a company without a quota. */
export function StorageCard() {
  const usage = useStorageUsage();
  if (usage === null) {
    return null;
  }
  const { usedBytes, quotaBytes } = usage;
  return (
    <Card title="Storage">
      <AppText weight="semibold">
        {formatStorageSize(usedBytes)} of {formatStorageSize(quotaBytes)} used
      </AppText>
      <ProgressBar label="Storage used" value={Math.min(usedBytes, quotaBytes)} max={quotaBytes} />
      <AppText color="muted">
        When it is full, answers and hours still arrive, and photos wait on the phones. Whoever runs
        the server can give you more room.
      </AppText>
    </Card>
  );
}
