import { reportsApi } from '@crewdocket/domain/api/reports';

import { useApiMutation } from '../useApiMutation';

export function useCorrectReport() {
  return useApiMutation(reportsApi.correct, { changes: ['report'] });
}

export function useClearFlag() {
  return useApiMutation(reportsApi.clearFlag, { changes: ['report'] });
}

export function useVoidReport() {
  return useApiMutation(reportsApi.markVoid, { changes: ['report', 'appointment'] });
}

export function useRestoreReport() {
  return useApiMutation(reportsApi.restore, { changes: ['report', 'appointment'] });
}
