import { ApiError } from '@crewdocket/domain/errors';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn?: readonly RecordType[] };
  }
}

/** True when repeating the request that failed with `error` may succeed. */
export function isTransientError(error: Error | null): boolean {
  const isRefusal = error instanceof ApiError && error.status < 500;
  return error !== null && !isRefusal;
}

function shouldRetry(failureCount: number, error: Error): boolean {
  return isTransientError(error) && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  // By default React Query pauses offline, which shows a spinner forever and blocks local reads.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: shouldRetry, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Matches the queries whose `dependsOn` includes any of `recordTypes`. */
export function filterByRecordTypes(recordTypes: readonly RecordType[]): QueryFilters {
  return { predicate: ({ meta }) => recordTypes.some((type) => meta?.dependsOn?.includes(type)) };
}

export function invalidateRecords(
  queryClient: QueryClient,
  recordTypes: readonly RecordType[],
): Promise<void> {
  return queryClient.invalidateQueries(filterByRecordTypes(recordTypes));
}
