import { templatesApi } from '@crewdocket/domain/api/templates';

import { useApiQuery } from '../useApiQuery';

/** A version never changes, so it is fetched once. */
export function useTemplateVersion(id: string) {
  return useApiQuery(templatesApi.get, { params: { id } }, { dependsOn: [], staleTime: Infinity });
}
