import { formatStorageSize, getStorageLevel } from '@crewdocket/domain/rules/storageQuota';

import { Banner } from '@/components/ui/Banner';
import { useStorageUsage } from '@/hooks/console/storage';

/** Draws nothing while the company has plenty of room. */
export function StorageWarning() {
  const usage = useStorageUsage();
  if (usage === null || getStorageLevel(usage) === 'normal') {
    return null;
  }
  if (getStorageLevel(usage) === 'full') {
    return (
      <Banner tone="danger" icon="archive" title="Storage is full.">
        Answers and hours still arrive, but photos wait on the phones and files cannot be added. Ask
        whoever runs the server for more room.
      </Banner>
    );
  }
  return (
    <Banner icon="archive" title="Storage is nearly full.">
      You use {formatStorageSize(usage.usedBytes)} of {formatStorageSize(usage.quotaBytes)}. Ask
      whoever runs the server for more room before photos have to wait on the phones.
    </Banner>
  );
}
