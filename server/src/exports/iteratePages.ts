import { LIMITS } from '@crewdocket/domain/limits';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';

import type { Transaction } from '../db/database';

/** A `TransactionRunner`, or a function that passes the same transaction every time. */
export type QueryRunner = <Result>(
  work: (context: { tx: Transaction }) => Promise<Result>,
) => Promise<Result>;

/** Yields every item. With a transaction for each page, a slow reader holds no connection. */
export async function* iteratePages<Item>(
  runQuery: QueryRunner,
  loadPage: (tx: Transaction, page: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const query = { limit: LIMITS.pageRowCount, cursor };
    const page = await runQuery(({ tx }) => loadPage(tx, query));
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
