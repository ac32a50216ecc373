import { syncApi } from '@crewdocket/domain/api/sync';
import { alertSchema, type Alert } from '@crewdocket/domain/schemas/alert';

import type { ApiClient } from './apiClient';

/** Every sync request needs a range, but the alerts do not depend on it. */
const RANGE = { from: '2027-01-01T00:00:00Z', to: '2027-01-02T00:00:00Z' };

/** The alerts that a phone downloads, including the kind that `alertsApi.list` omits. */
export async function listSyncedAlerts(employee: ApiClient): Promise<Alert[]> {
  const params = { collection: 'alerts' } as const;
  const { changedIdBatches } = await employee.request(syncApi.compareVersions, {
    params,
    body: { ...RANGE, bucketCount: 1, buckets: [0], versions: {} },
  });
  const batches = await Promise.all(
    changedIdBatches.map((ids) =>
      employee.request(syncApi.getRecords, { params, body: { ...RANGE, ids } }),
    ),
  );
  return batches.flatMap(({ entries }) => entries.map(({ record }) => alertSchema.parse(record)));
}
