import { normalizeSearchText, splitSearchTerms } from '@crewdocket/domain/rules/searchText';
import { and, sql, type SQL, type SQLWrapper, type View } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from './database';
import { filterByIds } from './filters';
import { requireRow } from './rows';

/** The trigram index needs three letters or digits, or two that begin a word, as in "#15". */
const TRIGRAM = /\S[\p{Letter}\p{Number}]{2}/u;
const SAMPLE_ROW_COUNT = 1000;
/** From this many matches in the sample, reading rows in order fills a page sooner than the index. */
const COMMON_MATCH_COUNT = 5;
const MAX_ID_COUNT = 2000;

/** Requires every term of `query` in `searchText`, which holds `normalizeSearchText` output. */
export function filterBySearch(searchText: SQLWrapper, query = ''): SQL | undefined {
  return and(...splitSearchTerms(query).map((term) => sql`strpos(${searchText}, ${term}) > 0`));
}

/** `filterBySearch` in the form that a trigram index serves. In a scan, it takes twice as long. */
export function filterByIndexedSearch(searchText: SQLWrapper, query = ''): SQL | undefined {
  const patterns = splitSearchTerms(query).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  return and(...patterns.map((pattern) => sql`${searchText} like ${pattern}`));
}

/**
 * The planner expects fewer matches with each term, and then sorts all rows. COALESCE makes it
 * expect many, and read the rows in order until the page is full.
 */
function preferOrderedScan(condition: SQL | undefined): SQL | undefined {
  return condition && sql`coalesce(${condition}, false)`;
}

/** `query` as a condition on a table, and on its view in `schema/searchViews`. */
interface IndexedSearch {
  query: string;
  table: PgTable & { id: PgColumn };
  tableCondition: SQL | undefined;
  view: View;
  viewCondition: SQL | undefined;
}

/** False for a company that has too few rows to need the index. */
async function areMatchesRare(
  tx: Transaction,
  { table, tableCondition }: IndexedSearch,
): Promise<boolean> {
  const { rows } = await tx.execute<{ rowCount: number; matchCount: number }>(sql`
    select count(*)::integer as "rowCount", count(*) filter (where is_match)::integer as "matchCount"
    from (
      select ${tableCondition} as is_match from ${table}
      order by ${table.id} desc limit ${SAMPLE_ROW_COUNT}
    ) as sample`);
  const { rowCount, matchCount } = requireRow(rows);
  return rowCount === SAMPLE_ROW_COUNT && matchCount < COMMON_MATCH_COUNT;
}

/** Returns undefined when more than `MAX_ID_COUNT` rows match. */
async function findMatchingIds(
  tx: Transaction,
  { view, viewCondition }: IndexedSearch,
): Promise<string[] | undefined> {
  // Without MATERIALIZED, the limit makes the planner prefer a scan that it expects to end early.
  const { rows } = await tx.execute<{ id: string }>(sql`
    with matches as materialized (select id from ${view} where ${viewCondition})
    select id from matches limit ${MAX_ID_COUNT + 1}`);
  return rows.length > MAX_ID_COUNT ? undefined : rows.map(({ id }) => id);
}

/** Returns a condition equivalent to `tableCondition` that finds rare matches without a scan. */
export async function resolveSearch(
  tx: Transaction,
  search: IndexedSearch,
): Promise<SQL | undefined> {
  const isIndexUseful =
    TRIGRAM.test(normalizeSearchText(search.query)) && (await areMatchesRare(tx, search));
  const ids = isIndexUseful ? await findMatchingIds(tx, search) : undefined;
  return ids ? filterByIds(search.table.id, ids) : preferOrderedScan(search.tableCondition);
}
