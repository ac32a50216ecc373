import { splitSearchTerms } from '@crewdocket/domain/rules/searchText';
import {
  and,
  eq,
  gte,
  lt,
  sql,
  type Column,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

/** An equality condition that is omitted when `value` is undefined. */
export function filterByValue(column: Column, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Requires every term of `query` in `searchText`, which holds `normalizeSearchText` output. */
export function filterBySearch(searchText: SQLWrapper, query = ''): SQL | undefined {
  // strpos, unlike LIKE, gives % and _ no special meaning.
  return and(...splitSearchTerms(query).map((term) => sql`strpos(${searchText}, ${term}) > 0`));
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
