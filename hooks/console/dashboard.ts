import { dashboardApi } from '@crewdocket/domain/api/dashboard';

import { useApiQuery } from '../useApiQuery';

// Work becomes overdue and the day ends without any record changing.
const REFETCH_INTERVAL_MS = 60_000;

export function useDashboard() {
  return useApiQuery(
    dashboardApi.get,
    {},
    {
      dependsOn: [
        'activity',
        'appointment',
        'company',
        'device',
        'project',
        'report',
        'time_entry',
        'user',
      ],
      refetchInterval: REFETCH_INTERVAL_MS,
    },
  );
}
