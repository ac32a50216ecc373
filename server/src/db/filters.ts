import { and, eq, gte, lt, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

/** An equality condition that is omitted when `value` is undefined. */
export function filterByValue(column: Column, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

export function filterByIds(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** A half-open range. An undefined bound is open-ended. */
export interface RangeBounds {
  from?: string | Placeholder;
  to?: string | Placeholder;
}

export function filterByRange(column: Column, { from, to }: RangeBounds): SQL | undefined {
  const afterStart = from === undefined ? undefined : gte(column, from);
  const beforeEnd = to === undefined ? undefined : lt(column, to);
  return and(afterStart, beforeEnd);
}
