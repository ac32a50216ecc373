import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

/** The events of one burst arrive within this time and share one refetch. */
const BATCH_DELAY_MS = 100;
/** Bounds the request rate under a steady stream of events. */
const MIN_REFETCH_INTERVAL_MS = 750;

/**
 * Refetches queries in batches. A running request is never cancelled, which under a steady stream
 * would leave none to finish. It may have read older data, so its query is refetched after it.
 */
export function createRefetchScheduler(queryClient: QueryClient) {
  const staleQueries = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refetchIdleQueries(): void {
    if (staleQueries.size === 0) {
      timer = undefined;
      return;
    }
    for (const query of staleQueries) {
      if (query.state.fetchStatus === 'idle') {
        staleQueries.delete(query);
        void queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
      }
    }
    timer = setTimeout(refetchIdleQueries, MIN_REFETCH_INTERVAL_MS);
  }

  function scheduleRefetch(filters: QueryFilters): void {
    for (const query of queryClient.getQueryCache().findAll(filters)) {
      staleQueries.add(query);
    }
    timer ??= setTimeout(refetchIdleQueries, BATCH_DELAY_MS);
  }

  return { scheduleRefetch, cancelRefetches: () => clearTimeout(timer) };
}
