import { splitSearchTerms } from '@crewdocket/domain/rules/searchText';
import { and, or, sql, type Column, type SQL } from 'drizzle-orm';

import { filterBySearch } from '../db/filters';
import { projects } from '../db/schema/projects';

/** Requires every term of `query` in the item's own text or in its project's. */
export function filterWorkBySearch(
  table: { searchText: Column; projectId: Column },
  query = '',
): SQL | undefined {
  const conditions = splitSearchTerms(query).map((term) => {
    // Evaluated once per term, where a join would be evaluated once per row.
    const projectIds = sql`array(
      select ${projects.id} from ${projects} where ${filterBySearch(projects.searchText, term)}
    )`;
    return or(filterBySearch(table.searchText, term), sql`${table.projectId} = any(${projectIds})`);
  });
  return and(...conditions);
}
