import { isNotNull, isNull, or } from 'drizzle-orm';
import { difference, memoize } from 'es-toolkit';

import type { BatchRow } from './clientBatch';
import {
  isSameClient,
  isSameContact,
  normalizeContactDetails,
  type ContactDetails,
} from './contactDetails';
import type { Transaction } from '../db/database';
import { clients } from '../db/schema/clients';

/** Bounds the comparisons for a row whose name thousands of clients share. */
const MAX_NAMESAKE_COUNT = 100;
/** The number or letter of a house or flat. */
const UNIT_WORD = /^(\d{1,3}[a-z]?|[a-z])$/;

export type StoredClient = Awaited<ReturnType<typeof listStoredClients>>[number];

/** Includes merged clients, which have nothing left but their keys. */
export function listStoredClients(tx: Transaction) {
  const { id, name, phone, email, address, lat, lng, sortName } = clients;
  const { matchKey, importKey, mergedIntoId, revision } = clients;
  const details = { name, phone, email, address, lat, lng };
  return tx
    .select({ ...details, id, sortName, matchKey, importKey, mergedIntoId, revision })
    .from(clients)
    .where(or(isNull(clients.deletedAt), isNotNull(mergedIntoId)));
}

function appendToList<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key) ?? [];
  list.push(item);
  lists.set(key, list);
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
 * Returns a function that finds the stored client for a row. Each client is returned once, so rows
 * that the file keeps apart stay apart. `fileKeys` are the match keys of all rows.
 */
export function createClientMatcher(
  stored: StoredClient[],
  fileKeys: Set<string>,
  country: string,
) {
  // A client that a row matches exactly is reserved for that row.
  const clientsByKey = new Map<string, StoredClient[]>();
  const clientsByName = new Map<string, StoredClient[]>();
  for (const client of stored) {
    const key = [client.importKey, client.matchKey].find((value) => value && fileKeys.has(value));
    appendToList(key ? clientsByKey : clientsByName, key ?? client.sortName, client);
  }
  const getDetails = memoize((client: StoredClient) => normalizeContactDetails(client, country));

  function takeNamesake(row: BatchRow): StoredClient | undefined {
    const namesakes = clientsByName.get(row.sortName) ?? [];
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

  return (row: BatchRow) => clientsByKey.get(row.matchKey)?.pop() ?? takeNamesake(row);
}
