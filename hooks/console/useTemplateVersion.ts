import { templatesApi } from '@crewdocket/domain/api/templates';
import { keepPreviousData } from '@tanstack/react-query';

import { useApiQuery } from '../useApiQuery';

/** A version never changes, so it is fetched once. The previous one stays while the next loads. */
export function useTemplateVersion(id: string) {
  return useApiQuery(
    templatesApi.get,
    { params: { id } },
    { dependsOn: [], staleTime: Infinity, placeholderData: keepPreviousData },
  );
}
