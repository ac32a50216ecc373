import { storageApi, type StorageUsage } from '@crewdocket/domain/api/storage';

import { useApiQuery } from '../useApiQuery';

const REFETCH_INTERVAL_MS = 300_000;

/** Null while it loads, and for a company without a quota. */
export function useStorageUsage(): StorageUsage | null {
  const options = { dependsOn: ['company'], refetchInterval: REFETCH_INTERVAL_MS } as const;
  return useApiQuery(storageApi.getUsage, {}, options).data?.usage ?? null;
}
