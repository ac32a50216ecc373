import { and, gt, isNotNull, isNull, or } from 'drizzle-orm';
import { compact, difference, memoize } from 'es-toolkit';

import { appendToList } from './appendToList';
import type { BatchRow, ClientBatch } from './clientBatch';
import {
  isSameClient,
  isSameContact,
  normalizeContactDetails,
  type ContactDetails,
} from './contactDetails';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { clients } from '../db/schema/clients';

const PAGE_ROW_COUNT = 1000;
/** Bounds the comparisons for a row whose name thousands of clients share. */
const MAX_NAMESAKE_COUNT = 100;
/** The number or letter of a house or flat. */
const UNIT_WORD = /^(\d{1,3}[a-z]?|[a-z])$/;

export type StoredClient = Awaited<ReturnType<typeof listStoredClients>>[number];
type Candidate = Awaited<ReturnType<typeof listCandidatePage>>[number];

async function listStoredClients(tx: Transaction, ids: string[]) {
  const { id, name, phone, email, address, lat, lng, revision, deletedAt } = clients;
  const columns = { id, name, phone, email, address, lat, lng, revision, deletedAt };
  return ids.length === 0 ? [] : tx.select(columns).from(clients).where(filterByIds(id, ids));
}

/** Includes merged clients, which have nothing left but their keys. */
function listCandidatePage(tx: Transaction, afterId: string | undefined) {
  const { id, phone, email, address, sortName, matchKey, importKey } = clients;
  const isCandidate = or(isNull(clients.deletedAt), isNotNull(clients.mergedIntoId));
  return tx
    .select({ id, phone, email, address, sortName, matchKey, importKey })
    .from(clients)
    .where(and(isCandidate, afterId === undefined ? undefined : gt(id, afterId)))
    .orderBy(id)
    .limit(PAGE_ROW_COUNT);
}

/** Holds only the clients that a row can match, so memory does not depend on the others. */
async function indexCandidates(tx: Transaction, batches: ClientBatch[]) {
  const fileKeys = new Set(batches.flatMap(({ matchKeys }) => matchKeys));
  const fileNames = new Set(batches.flatMap(({ sortNames }) => sortNames));
  // A client that a row matches exactly is reserved for that row.
  const idsByKey = new Map<string, string[]>();
  const candidatesByName = new Map<string, Candidate[]>();

  let page: Candidate[] = [];
  do {
    page = await listCandidatePage(tx, page.at(-1)?.id);
    for (const client of page) {
      const key = [client.importKey, client.matchKey].find((value) => value && fileKeys.has(value));
      if (key) {
        appendToList(idsByKey, key, client.id);
      } else if (fileNames.has(client.sortName)) {
        appendToList(candidatesByName, client.sortName, client);
      }
    }
  } while (page.length === PAGE_ROW_COUNT);
  return { idsByKey, candidatesByName };
}

/** True when one address is the other plus a town, postcode or country. */
function isFullerAddress(first: ContactDetails, second: ContactDetails): boolean {
  const [firstWords, secondWords] = [first.address.split(' '), second.address.split(' ')];
  const extraWords = [difference(firstWords, secondWords), difference(secondWords, firstWords)];
  return (
    first.address !== '' &&
    firstWords[0] === secondWords[0] &&
    extraWords.some(({ length }) => length === 0) &&
    !extraWords.flat().some((word) => UNIT_WORD.test(word)) &&
    isSameContact(first, second) !== false
  );
}

/**
 * Returns a function that finds the stored client for each row of a batch. Each client is returned
 * once, so rows that the file keeps apart stay apart.
 */
export async function createClientMatcher(
  tx: Transaction,
  batches: ClientBatch[],
  country: string,
) {
  const { idsByKey, candidatesByName } = await indexCandidates(tx, batches);
  const getDetails = memoize((client: Candidate) => normalizeContactDetails(client, country));

  function takeNamesake(row: BatchRow): Candidate | undefined {
    const namesakes = candidatesByName.get(row.sortName) ?? [];
    if (namesakes.length === 0) {
      return undefined;
    }
    const details = normalizeContactDetails(row, country);
    const index = namesakes
      .slice(0, MAX_NAMESAKE_COUNT)
      .map(getDetails)
      .findIndex((other) => isSameClient(details, other) || isFullerAddress(details, other));
    return index === -1 ? undefined : namesakes.splice(index, 1)[0];
  }

  return async function takeStoredClients(rows: BatchRow[]): Promise<(StoredClient | undefined)[]> {
    const ids = rows.map((row) => idsByKey.get(row.matchKey)?.pop() ?? takeNamesake(row)?.id);
    const stored = await listStoredClients(tx, compact(ids));
    const clientsById = new Map(stored.map((client) => [client.id, client]));
    return ids.map((id) => (id === undefined ? undefined : clientsById.get(id)));
  };
}
