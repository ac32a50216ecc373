import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionItems,
  type CollectionName,
} from '@crewdocket/domain/collections';
import type { Versions } from '@crewdocket/domain/rules/versions';
import { instantSchema } from '@crewdocket/domain/schemas/primitives';
import type { SyncEntry } from '@crewdocket/domain/schemas/sync';
import { keyBy } from 'es-toolkit/array/keyBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

/** Differs from the server's version, so the next sync downloads the record again. */
export const LOCAL_VERSION = 1;

export const DATED_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name) => COLLECTIONS[name].isNeededIn,
);

export const coverageSchema = z.object({
  range: z.object({ from: instantSchema, to: instantSchema }),
  syncedAt: instantSchema,
});
export type Coverage = z.infer<typeof coverageSchema>;

/** The phone's copy of the server's collections. It never holds unsent work. */
export interface Replica {
  /** In no particular order. */
  records: { [Name in CollectionName]: CollectionItems[Name][] };
  /** Also lists the records that this app cannot read, so that they are downloaded only once. */
  versions: Record<CollectionName, Versions>;
  /** The content of those records by id, for an updated app to read. */
  unreadableRecords: Record<CollectionName, Record<string, unknown>>;
  /** The days that the dated collections hold completely. */
  coverage: Coverage | null;
}

function fillCollections<Value>(value: Value): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, value]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

export const EMPTY_REPLICA: Replica = {
  records: fillCollections([]),
  versions: fillCollections({}),
  unreadableRecords: fillCollections({}),
  coverage: null,
};

function replaceCollection<Name extends CollectionName>(
  replica: Replica,
  name: Name,
  records: CollectionItems[Name][],
  versions: Versions,
): Replica {
  return {
    ...replica,
    records: { ...replica.records, [name]: records },
    versions: { ...replica.versions, [name]: versions },
  };
}

export function removeRecords<Name extends CollectionName>(
  replica: Replica,
  name: Name,
  ids: string[],
): Replica {
  if (ids.length === 0) {
    return replica;
  }
  const versions = omit(replica.versions[name], ids);
  const records: CollectionItems[Name][] = replica.records[name];
  const keptRecords = records.filter(({ id }) => id in versions);
  return replaceCollection(replica, name, keptRecords, versions);
}

export function putEntries<Name extends CollectionName>(
  replica: Replica,
  name: Name,
  entries: SyncEntry[],
): Replica {
  const ids = entries.map(({ id }) => id);
  const otherRecords: CollectionItems[Name][] = removeRecords(replica, name, ids).records[name];
  const records = [...otherRecords];
  const versions: Versions = { ...replica.versions[name] };
  const unreadable: Record<string, unknown> = { ...replica.unreadableRecords[name] };
  for (const { id, version, record } of entries) {
    const result = COLLECTIONS[name].schema.safeParse(record);
    versions[id] = version;
    if (result.success) {
      records.push(result.data);
    } else {
      unreadable[id] = record;
    }
  }
  const unreadableRecords = { ...replica.unreadableRecords, [name]: unreadable };
  return replaceCollection({ ...replica, unreadableRecords }, name, records, versions);
}

/** Replaces a collection's records with the phone's prediction of them. */
export function putPredictedRecords<Name extends CollectionName>(
  replica: Replica,
  name: Name,
  records: CollectionItems[Name][],
): Replica {
  const previousRecords = new Set<{ id: string }>(replica.records[name]);
  const previousIds = [...previousRecords].map(({ id }) => id);
  const versions: Versions = omit(replica.versions[name], previousIds);
  for (const record of records) {
    const version = previousRecords.has(record) ? replica.versions[name][record.id] : undefined;
    versions[record.id] = version ?? LOCAL_VERSION;
  }
  return replaceCollection(replica, name, records, versions);
}

/** The records of the stored range and of the browsed one. */
export function listDownloadedRecords<Name extends CollectionName>(
  name: Name,
  { replica, browsedReplica }: { replica: Replica; browsedReplica: Replica },
): CollectionItems[Name][] {
  return unionBy<CollectionItems[Name], string>(
    replica.records[name],
    browsedReplica.records[name],
    ({ id }) => id,
  );
}

/** The inverse of `putEntries`. */
export function listEntries(replica: Replica, name: CollectionName): SyncEntry[] {
  const { records, versions, unreadableRecords } = replica;
  const recordsById = keyBy<{ id: string }, string>(records[name], ({ id }) => id);
  return Object.entries(versions[name]).map(([id, version]) => ({
    id,
    version,
    record: recordsById[id] ?? unreadableRecords[name][id],
  }));
}

/** True when the server has sent a record of a kind or with a value that this app does not know. */
export function hasUnreadableRecords(replica: Replica, names = COLLECTION_NAMES): boolean {
  const { records, versions } = replica;
  return names.some((name) => Object.keys(versions[name]).length > records[name].length);
}
