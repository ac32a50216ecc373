import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Client, ClientListQuery } from '@crewdocket/domain/schemas/client';
import type { Page } from '@crewdocket/domain/schemas/query';
import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';

import { parseSearchQuery } from './phoneSearch';
import type { Transaction } from '../db/database';
import { fetchPage, TEXT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { clients } from '../db/schema/clients';
import { filterBySearch } from '../db/search';

const SUGGESTION_COUNT = 6;

const IS_NOT_DELETED = isNull(clients.deletedAt);

const BY_NAME: SortOrder<typeof clients.$inferSelect> = {
  columns: [clients.sortName, clients.id],
  direction: 'asc',
  cursorSchema: TEXT_CURSOR,
  getCursor: (client) => [client.sortName, client.id],
};

function selectClient(tx: Transaction, id: string) {
  return tx
    .select()
    .from(clients)
    .where(and(eq(clients.id, id), IS_NOT_DELETED));
}

export async function getClient(tx: Transaction, id: string): Promise<Client> {
  return requireRow(await selectClient(tx, id));
}

export async function lockClient(tx: Transaction, id: string): Promise<Client> {
  return requireRow(await selectClient(tx, id).for('no key update'));
}

async function filterClients(tx: Transaction, search: string | undefined) {
  const { text, digits } = await parseSearchQuery(tx, search);
  const matchesText = filterBySearch(clients.searchText, text);
  return and(IS_NOT_DELETED, or(matchesText, filterBySearch(clients.searchText, digits)));
}

export async function listClients(tx: Transaction, query: ClientListQuery): Promise<Page<Client>> {
  return fetchPage(tx.select().from(clients), {
    where: await filterClients(tx, query.search),
    order: BY_NAME,
    page: query,
  });
}

export async function suggestClients(tx: Transaction, search: string): Promise<Client[]> {
  const indexInName = sql`strpos(${clients.sortName}, ${normalizeSearchText(search)})`;
  return tx
    .select()
    .from(clients)
    .where(await filterClients(tx, search))
    .orderBy(desc(sql`${indexInName} = 1`), desc(sql`${indexInName} > 0`), clients.sortName)
    .limit(SUGGESTION_COUNT);
}
