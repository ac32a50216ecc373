// Each collection is sliced by id. A record never changes its slice, so an interrupted save neither
// drops nor duplicates one. The index is written last, and says which days the slices cover.
import { COLLECTION_NAMES, COLLECTIONS, type CollectionName } from '@crewdocket/domain/collections';
import { getBucketIndex } from '@crewdocket/domain/rules/versions';
import { syncEntrySchema, type SyncEntry } from '@crewdocket/domain/schemas/sync';
import { groupBy } from 'es-toolkit/array/groupBy';
import { z } from 'zod';

import type { UserStorage } from './userStorage';
import {
  coverageSchema,
  EMPTY_REPLICA,
  listEntries,
  LOCAL_VERSION,
  putEntries,
  type Replica,
} from '../replica/replica';

export const INDEX_KEY = 'replica.index';
export const SLICE_PREFIX = 'replica.slice.';

export const indexSchema = z.object({
  appVersion: z.string(),
  coverage: coverageSchema.nullable(),
});
const sliceSchema = z.array(syncEntrySchema);

function getSlicePrefix(name: CollectionName): string {
  return `${SLICE_PREFIX}${name}.`;
}

/** The content of every slice that is not empty, by storage key. */
export function buildSlices(replica: Replica): Map<string, SyncEntry[]> {
  const slices = COLLECTION_NAMES.flatMap((name) => {
    const getKey = ({ id }: SyncEntry) =>
      getSlicePrefix(name) + getBucketIndex(id, COLLECTIONS[name].sliceCount);
    return Object.entries(groupBy(listEntries(replica, name), getKey));
  });
  return new Map(slices);
}

/** With an unreadable slice, the other records are shown but no day counts as complete. */
export async function readReplica(storage: UserStorage, appVersion: string): Promise<Replica> {
  const index = await storage.readEntry(INDEX_KEY, indexSchema);
  const keys = await storage.listKeys(SLICE_PREFIX);
  // An earlier app stored only the fields that it knew.
  const isFromEarlierApp = index?.appVersion !== appVersion;
  const resetVersion = (entry: SyncEntry) => ({ ...entry, version: LOCAL_VERSION });

  let replica = EMPTY_REPLICA;
  let coverage = index?.coverage ?? null;
  for (const name of COLLECTION_NAMES) {
    const sliceKeys = keys.filter((key) => key.startsWith(getSlicePrefix(name)));
    const slices = await Promise.all(sliceKeys.map((key) => storage.readEntry(key, sliceSchema)));
    const entries = slices.flatMap((slice) => slice ?? []);
    replica = putEntries(replica, name, isFromEarlierApp ? entries.map(resetVersion) : entries);
    if (slices.includes(undefined)) {
      coverage = null;
    }
  }
  return { ...replica, coverage };
}
