import { licencesApi } from '@crewdocket/domain/api/licences';

import { usePagedList } from '../useApiList';
import { useApiQuery } from '../useApiQuery';

export function useLicencePrice() {
  return useApiQuery(licencesApi.getPrice, {}, { dependsOn: [] });
}

export function useLicencePayments() {
  return usePagedList(licencesApi.listPayments, {}, { dependsOn: ['device'] });
}
