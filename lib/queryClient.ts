import { ApiError } from '@crewdocket/domain/errors';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn?: readonly RecordType[] };
  }
}

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status < 500;
  return !isRefusal && failureCount < MAX_RETRY_COUNT;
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

/** Refetches the queries whose `dependsOn` includes any of `recordTypes`. */
export function invalidateRecords(
  queryClient: QueryClient,
  recordTypes: readonly RecordType[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => recordTypes.some((type) => meta?.dependsOn?.includes(type)),
  });
}
