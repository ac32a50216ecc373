import type { Endpoint, EndpointInput, EndpointResponse } from '@crewdocket/domain/api/endpoint';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';

export interface ApiQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> {
  /** A change to a record of one of these types refetches the query. */
  dependsOn: readonly RecordType[];
}

export function useApiQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  { dependsOn, ...options }: ApiQueryOptions<EndpointResponse<Definition>>,
) {
  const api = useApi();
  return useQuery({
    ...options,
    queryKey: [endpoint.path, input],
    queryFn: ({ signal }) => api.request(endpoint, input, { signal }),
    meta: { dependsOn },
  });
}
