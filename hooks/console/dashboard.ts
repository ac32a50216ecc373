import { dashboardApi } from '@crewdocket/domain/api/dashboard';
import { RECORD_TYPES } from '@crewdocket/domain/schemas/change';

import { useApiQuery } from '../useApiQuery';

// Work becomes overdue and the day ends without any record changing.
const REFETCH_INTERVAL_MS = 60_000;

export function useAttention() {
  const options = { dependsOn: RECORD_TYPES, refetchInterval: REFETCH_INTERVAL_MS };
  return useApiQuery(dashboardApi.getAttention, {}, options);
}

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
        'time_off',
        'user',
      ],
      refetchInterval: REFETCH_INTERVAL_MS,
    },
  );
}
