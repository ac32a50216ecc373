import type { Endpoint, EndpointInput } from '@crewdocket/domain/api/endpoint';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { invalidateRecords } from '@/lib/queryClient';

/** `changes` lists the record types that the endpoint writes, whose queries are then refetched. */
export function useApiMutation<Definition extends Endpoint>(
  endpoint: Definition,
  { changes }: { changes: readonly RecordType[] },
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: EndpointInput<Definition>) => api.request(endpoint, input),
    // Also after a failure: a conflict or a lost response means that the cache is out of date.
    onSettled: () => void invalidateRecords(queryClient, changes),
  });
}
