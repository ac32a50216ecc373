import { LIMITS } from '@crewdocket/domain/limits';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';

import type { Transaction } from '../db/database';
import type { TransactionRunner } from '../http/router';

/** Yields every item. Each page has its own transaction, so a slow reader holds no connection. */
export async function* iteratePages<Item>(
  runTransaction: TransactionRunner,
  loadPage: (tx: Transaction, page: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const query = { limit: LIMITS.pageRowCount, cursor };
    const page = await runTransaction(({ tx }) => loadPage(tx, query));
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
