import { LIMITS } from '@crewdocket/domain/limits';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';

/** Yields the items of each page, and loads the next only when it is asked for. */
export async function* iteratePages<Item>(
  loadPage: (page: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await loadPage({ limit: LIMITS.pageRowCount, cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
