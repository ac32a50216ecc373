import { companyApi } from '@crewdocket/domain/api/company';

import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useCompany() {
  return useApiQuery(companyApi.get, {}, { dependsOn: ['company'] });
}

export function useUpdateCompany() {
  return useApiMutation(companyApi.update, { changes: ['company'] });
}

export function useRegenerateJoinCode() {
  return useApiMutation(companyApi.regenerateJoinCode, { changes: ['company'] });
}

export function useLogo() {
  return useApiQuery(companyApi.getLogo, {}, { dependsOn: ['company'], gcTime: 0 });
}

export function useSetLogo() {
  return useApiMutation(companyApi.setLogo, { changes: ['company'] });
}

export function useRemoveLogo() {
  return useApiMutation(companyApi.removeLogo, { changes: ['company'] });
}
