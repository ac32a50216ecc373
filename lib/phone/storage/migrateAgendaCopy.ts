// Release 1 stored the agenda in 16 slices, and each other download as a cache entry.
import type { CollectionName } from '@crewdocket/domain/collections';
import { buildTap } from '@crewdocket/domain/rules/hours/taps';
import type { SyncEntry } from '@crewdocket/domain/schemas/sync';
import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';

import type { PhoneServices } from '@/services/phone/phoneServices';

import { INDEX_KEY } from './replicaEntries';
import { createReplicaWriter } from './replicaWriter';
import type { UserStorage } from './userStorage';
import { getClockStart } from '../agenda/assignees';
import {
  coverageSchema,
  EMPTY_REPLICA,
  LOCAL_VERSION,
  putEntries,
  type Replica,
} from '../replica/replica';

const RELEASE_1_KEY = /^(agenda\..+|cache\.(account|alerts|currentTemplate|receivedReports))$/;
const SLICE_KEYS = [...'0123456789abcdef'].map((digit) => `agenda.${digit}`);

const recordSchema = z.looseObject({ id: z.string() });
const recordListSchema = z.array(recordSchema);
const sliceSchema = z.object({ appointments: recordListSchema, activities: recordListSchema });

/** Release 1 kept no taps, so the Start of a running clock is read from its appointment. */
function listRunningStarts({ records }: Replica, userId: string): SyncEntry[] {
  return records.appointments.flatMap((appointment) => {
    const { id, title, client } = appointment;
    const at = getClockStart(appointment, userId);
    const start = { type: 'start', kind: 'work', changeId: id, appointmentId: id } as const;
    return at === null
      ? []
      : { id, version: LOCAL_VERSION, record: buildTap({ ...start, at, title, client }, id) };
  });
}

async function readRelease1Copy({ readEntry }: UserStorage): Promise<Replica> {
  const index = await readEntry('agenda.index', coverageSchema);
  const slices = await Promise.all(SLICE_KEYS.map((key) => readEntry(key, sliceSchema)));
  const account = await readEntry('cache.account', z.looseObject({ user: recordSchema }));
  const template = await readEntry('cache.currentTemplate', recordSchema);
  const collections: [CollectionName, { id: string }[] | undefined][] = [
    ['account', account && [{ ...account, id: account.user.id }]],
    ['activities', slices.flatMap((slice) => slice?.activities ?? [])],
    ['alerts', await readEntry('cache.alerts', recordListSchema)],
    ['appointments', slices.flatMap((slice) => slice?.appointments ?? [])],
    ['reports', await readEntry('cache.receivedReports', recordListSchema)],
    ['templates', template && [template]],
  ];

  let replica = EMPTY_REPLICA;
  for (const [name, records = []] of collections) {
    const entries = records.map((record) => ({ id: record.id, version: LOCAL_VERSION, record }));
    replica = putEntries(replica, name, entries);
  }
  replica = putEntries(replica, 'clockFacts', listRunningStarts(replica, account?.user.id ?? ''));
  return { ...replica, coverage: index && !slices.includes(undefined) ? index : null };
}

/** Turns the downloads of release 1 into a replica, so that an updated app opens them offline. */
export async function migrateAgendaCopy(
  storage: UserStorage,
  services: PhoneServices,
): Promise<void> {
  const keys = await storage.listKeys();
  const oldKeys = keys.filter((key) => RELEASE_1_KEY.test(key));
  const removeOldEntries = () => Promise.all(oldKeys.map(storage.removeEntry));
  // With an index, an earlier run was interrupted while it removed the old entries.
  if (oldKeys.length === 0 || keys.includes(INDEX_KEY)) {
    await removeOldEntries();
    return;
  }

  // The first write makes the removal safe against a kill. The second is for a phone that has no
  // room for both copies.
  const replica = await readRelease1Copy(storage);
  await createReplicaWriter(storage, services).writeReplica(replica).catch(noop);
  await removeOldEntries();
  await createReplicaWriter(storage, services).writeReplica(replica);
}
