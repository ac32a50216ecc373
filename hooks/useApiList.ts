import type { Endpoint, EndpointInput } from '@crewdocket/domain/api/endpoint';
import { LIMITS } from '@crewdocket/domain/limits';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import type { Page } from '@crewdocket/domain/schemas/query';
import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import type { z } from 'zod';

import { useApi } from '@/contexts/ApiContext';
import type { Api } from '@/lib/sessionApi';

interface ListEndpoint<Query, Item> extends Endpoint {
  query: z.ZodType<unknown, Query>;
  response: z.ZodType<Page<Item>>;
}

interface ListOptions {
  dependsOn: readonly RecordType[];
  enabled?: boolean;
}

function fetchPage<Query, Item>(
  api: Api,
  endpoint: ListEndpoint<Query, Item>,
  query: Query,
  signal: AbortSignal,
): Promise<Page<Item>> {
  return api.request(endpoint, { query } as EndpointInput<typeof endpoint>, { signal });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Loads one page at a time. `data` holds the items of all loaded pages. */
export function usePagedList<Query, Item>(
  endpoint: ListEndpoint<Query, Item>,
  query: NoInfer<Query>,
  { dependsOn, enabled }: ListOptions,
) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [endpoint.path, 'paged', query],
    queryFn: ({ pageParam, signal }) =>
      fetchPage(api, endpoint, { ...query, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
    meta: { dependsOn },
    enabled,
  });
}

export function buildCompleteListQuery<Query, Item>(
  api: Api,
  endpoint: ListEndpoint<Query, Item>,
  query: NoInfer<Query>,
  { dependsOn, enabled }: ListOptions,
) {
  async function fetchAllItems(signal: AbortSignal): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const pageQuery = { ...query, limit: LIMITS.pageRowCount, cursor };
      const page: Page<Item> = await fetchPage(api, endpoint, pageQuery, signal);
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return items;
  }

  return queryOptions({
    queryKey: [endpoint.path, 'complete', query],
    queryFn: ({ signal }) => fetchAllItems(signal),
    meta: { dependsOn },
    enabled,
  });
}

/** Loads every page. For lists bounded by the size of a company, such as people and devices. */
export function useCompleteList<Query, Item>(
  endpoint: ListEndpoint<Query, Item>,
  query: NoInfer<Query>,
  options: ListOptions,
) {
  return useQuery(buildCompleteListQuery(useApi(), endpoint, query, options));
}
