import { splitSearchTerms } from '@crewdocket/domain/rules/searchText';
import { and, or, type SQL, type View } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { projects } from '../db/schema/projects';
import { filterByIndexedSearch, filterBySearch, resolveSearch } from '../db/search';

type SearchColumns = Record<'id' | 'projectId' | 'searchText', PgColumn>;

interface SearchTerm {
  text: string;
  /** The projects that contain `text`. */
  projectIds: string[];
}

async function listSearchTerms(tx: Transaction, query: string): Promise<SearchTerm[]> {
  const texts = splitSearchTerms(query);
  if (texts.length === 0) {
    return [];
  }
  const rows = await tx
    .select({ id: projects.id, searchText: projects.searchText })
    .from(projects)
    .where(or(...texts.map((text) => filterBySearch(projects.searchText, text))));
  return texts.map((text) => ({
    text,
    projectIds: rows.filter(({ searchText }) => searchText.includes(text)).map(({ id }) => id),
  }));
}

function filterByTerms(
  columns: SearchColumns,
  terms: SearchTerm[],
  filterByText: typeof filterBySearch,
): SQL | undefined {
  const conditions = terms.map(({ text, projectIds }) =>
    or(
      filterByText(columns.searchText, text),
      projectIds.length > 0 ? filterByIds(columns.projectId, projectIds) : undefined,
    ),
  );
  return and(...conditions);
}

/** Requires every term of `query` in the item's own text or in its project's. */
export async function filterWorkBySearch(
  tx: Transaction,
  { table, view }: { table: PgTable & SearchColumns; view: View & SearchColumns },
  query = '',
): Promise<SQL | undefined> {
  const terms = await listSearchTerms(tx, query);
  return resolveSearch(tx, {
    query,
    table,
    tableCondition: filterByTerms(table, terms, filterBySearch),
    view,
    viewCondition: filterByTerms(view, terms, filterByIndexedSearch),
  });
}
