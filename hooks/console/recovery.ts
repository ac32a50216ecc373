import { recoveryApi } from '@crewdocket/domain/api/recovery';
import type { RecoveryNotice } from '@crewdocket/domain/schemas/recovery';

import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

/** Null while it loads, and when nothing was recovered since the last dismissal. */
export function useRecoveryNotice(): RecoveryNotice | null {
  return useApiQuery(recoveryApi.getNotice, {}, { dependsOn: ['company'] }).data?.notice ?? null;
}

export function useDismissRecoveryNotice() {
  return useApiMutation(recoveryApi.dismissNotice, { changes: ['company'] });
}
