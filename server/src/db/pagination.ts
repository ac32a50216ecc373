import { createInputError } from '@crewdocket/domain/errors';
import { idSchema, instantInputSchema, notesSchema } from '@crewdocket/domain/schemas/primitives';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { JsonText } from './jsonText';

type Cursor = [sortValue: string | number, tiebreaker: string | number];

export const INSTANT_CURSOR = z.tuple([instantInputSchema, idSchema]);
export const TEXT_CURSOR = z.tuple([notesSchema, idSchema]);

/** A total order for keyset pagination, whose cost does not depend on the page's depth. */
export interface SortOrder<Row> {
  columns: [sortColumn: PgColumn, tiebreaker: PgColumn];
  direction: 'asc' | 'desc';
  cursorSchema: z.ZodType<Cursor>;
  getCursor: (row: Row) => Cursor;
}

interface SelectBuilder<Row> {
  where(condition: SQL | undefined): {
    orderBy(...terms: SQL[]): { limit(rowCount: number): PromiseLike<Row[]> };
  };
}

interface PageOptions<Row> {
  where?: SQL;
  order: SortOrder<Row>;
  page: PageQuery;
}

interface LeadingRows<Row> {
  /** Rows that precede the ordered ones. Their cursor must lie before every other row's. */
  leadingRows?: Row[];
}

function decodeCursor(encodedCursor: string, schema: z.ZodType<Cursor>): Cursor {
  try {
    return schema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
  } catch {
    throw createInputError({ cursor: 'Not a valid cursor' });
  }
}

function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function filterAfterCursor<Row>(order: SortOrder<Row>, encodedCursor: string): SQL {
  const [sortValue, tiebreaker] = decodeCursor(encodedCursor, order.cursorSchema);
  const [sortColumn, tiebreakerColumn] = order.columns;
  const operator = order.direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sortColumn}, ${tiebreakerColumn}) ${operator} (${sortValue}, ${tiebreaker})`;
}

export async function fetchPage<Row>(
  select: SelectBuilder<Row>,
  options: PageOptions<NoInfer<Row>> & LeadingRows<NoInfer<Row>>,
): Promise<Page<Row>> {
  const { where, order, page, leadingRows = [] } = options;
  const afterCursor = page.cursor ? filterAfterCursor(order, page.cursor) : undefined;
  const applyDirection = order.direction === 'asc' ? asc : desc;

  const orderedRows = await select
    .where(and(where, afterCursor))
    .orderBy(...order.columns.map(applyDirection))
    .limit(page.limit + 1);

  const rows = [...leadingRows, ...orderedRows];
  const items = rows.slice(0, page.limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > page.limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(order.getCursor(lastItem)) : null };
}

/** Like `fetchPage`, but parses only the item from which the cursor is taken. */
export async function fetchJsonPage<Item>(
  select: SelectBuilder<{ item: JsonText<Item> }>,
  { order, ...options }: PageOptions<NoInfer<Item>> & LeadingRows<{ item: JsonText<Item> }>,
): Promise<JsonText<Page<Item>>> {
  const { items, nextCursor } = await fetchPage(select, {
    ...options,
    order: { ...order, getCursor: ({ item }) => order.getCursor(item.parseValue()) },
  });
  const itemsText = items.map(({ item }) => item.text).join(',');
  return new JsonText(`{"items":[${itemsText}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
