import { splitSearchTerms } from '@crewdocket/domain/rules/searchText';
import { and, getTableName, or, type SQL, type View } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { buildAssigneeFilter, type AssigneeFilter, type WorkTableName } from './personSearch';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import type { activities } from '../db/schema/activities';
import type { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { filterByIndexedSearch, filterBySearch, resolveSearch } from '../db/search';

type SearchColumns = Record<'id' | 'projectId' | 'searchText', PgColumn>;

interface SearchTerm {
  text: string;
  /** The projects that contain `text`. */
  projectIds: string[];
  filterByAssignee: AssigneeFilter | undefined;
}

async function listSearchTerms(
  tx: Transaction,
  tableName: WorkTableName,
  query: string,
): Promise<SearchTerm[]> {
  const texts = splitSearchTerms(query);
  if (texts.length === 0) {
    return [];
  }
  const rows = await tx
    .select({ id: projects.id, searchText: projects.searchText })
    .from(projects)
    .where(or(...texts.map((text) => filterBySearch(projects.searchText, text))));
  const assigneeFilters = await Promise.all(
    texts.map((text) => buildAssigneeFilter(tx, tableName, text)),
  );
  return texts.map((text, index) => ({
    text,
    filterByAssignee: assigneeFilters[index],
    projectIds: rows.filter(({ searchText }) => searchText.includes(text)).map(({ id }) => id),
  }));
}

function filterByTerms(
  columns: SearchColumns,
  terms: SearchTerm[],
  filterByText: typeof filterBySearch,
): SQL | undefined {
  const conditions = terms.map(({ text, projectIds, filterByAssignee }) =>
    or(
      filterByText(columns.searchText, text),
      projectIds.length > 0 ? filterByIds(columns.projectId, projectIds) : undefined,
      filterByAssignee?.(columns.id),
    ),
  );
  return and(...conditions);
}

/** Requires every term of `query` in the item's own text, its project's or an assignee's name. */
export async function filterWorkBySearch(
  tx: Transaction,
  { table, view }: { table: typeof appointments | typeof activities; view: View & SearchColumns },
  query = '',
): Promise<SQL | undefined> {
  const terms = await listSearchTerms(tx, getTableName(table), query);
  return resolveSearch(tx, {
    query,
    table,
    tableCondition: filterByTerms(table, terms, filterBySearch),
    view,
    viewCondition: filterByTerms(view, terms, filterByIndexedSearch),
  });
}
