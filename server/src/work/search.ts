import { splitSearchTerms } from '@crewdocket/domain/rules/searchText';
import { and, getTableName, or, type SQL, type View } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { compact } from 'es-toolkit';

import {
  buildAssigneeFilter,
  buildLinkedActivityFilter,
  type IdFilter,
  type WorkTableName,
} from './relatedSearch';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import type { activities } from '../db/schema/activities';
import type { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { appointmentSearch } from '../db/schema/searchViews';
import { filterByIndexedSearch, filterBySearch, resolveSearch } from '../db/search';

type SearchColumns = Record<'id' | 'projectId' | 'searchText', PgColumn>;

interface SearchTerm {
  text: string;
  /** The projects that contain `text`. */
  projectIds: string[];
  /** Match the work whose assignee or linked appointment contains `text`. */
  relatedFilters: IdFilter[];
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
  return Promise.all(
    texts.map(async (text) => {
      const projectIds = rows.filter((row) => row.searchText.includes(text)).map(({ id }) => id);
      const term = { text, projectIds, relatedFilters: [] };
      const isInAppointment = filterByTerms(appointmentSearch, [term], filterByIndexedSearch);
      const relatedFilters = compact([
        await buildAssigneeFilter(tx, tableName, text),
        tableName === 'activities' && (await buildLinkedActivityFilter(tx, isInAppointment)),
      ]);
      return { ...term, relatedFilters };
    }),
  );
}

function filterByTerms(
  columns: SearchColumns,
  terms: SearchTerm[],
  filterByText: typeof filterBySearch,
): SQL | undefined {
  const conditions = terms.map(({ text, projectIds, relatedFilters }) =>
    or(
      filterByText(columns.searchText, text),
      projectIds.length > 0 ? filterByIds(columns.projectId, projectIds) : undefined,
      ...relatedFilters.map((filterById) => filterById(columns.id)),
    ),
  );
  return and(...conditions);
}

/** Requires every term of `query` in the item's own text, or in a record that it refers to. */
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
