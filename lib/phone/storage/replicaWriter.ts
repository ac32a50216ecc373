import type { SyncEntry } from '@crewdocket/domain/schemas/sync';
import { differenceInHours } from 'date-fns/differenceInHours';
import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { StorageError } from '@/services/keyValueStore';
import type { PhoneServices } from '@/services/phone/phoneServices';

import { buildSlices, INDEX_KEY, indexSchema, SLICE_PREFIX } from './replicaEntries';
import type { UserStorage } from './userStorage';
import { getDayRange } from '../agenda/storedRange';
import type { Replica } from '../replica/replica';
import { narrowCoverage, trimReplica } from '../replica/trimReplica';
import { createTaskQueue } from '../taskQueue';

/** The days around today that are stored after each further time that storage was full. */
const SHRUNK_SPANS = [
  { pastDayCount: 7, futureDayCount: 45 },
  { pastDayCount: 7, futureDayCount: 28 },
  { pastDayCount: 3, futureDayCount: 14 },
  { pastDayCount: 1, futureDayCount: 7 },
  { pastDayCount: 0, futureDayCount: 2 },
  { pastDayCount: 0, futureDayCount: 0 },
  undefined,
];
/** After this long, the whole replica is tried again, because the user may have freed space. */
const REGROWTH_HOURS = 1;

export type ReplicaWriter = ReturnType<typeof createReplicaWriter>;

export function createReplicaWriter(storage: UserStorage, { appVersion, clock }: PhoneServices) {
  const enqueue = createTaskQueue();
  const writtenSlices = new Map<string, SyncEntry[]>();
  let shrinkCount = 0;
  let shrunkAt = clock.getTime();

  async function writeSlice(key: string, entries: SyncEntry[]): Promise<void> {
    if (!isEqual(writtenSlices.get(key), entries)) {
      await storage.writeEntry(key, entries);
      writtenSlices.set(key, entries);
    }
  }

  async function writeEntries(replica: Replica): Promise<void> {
    const slices = buildSlices(replica);
    for (const key of await storage.listKeys(SLICE_PREFIX)) {
      if (!slices.has(key)) {
        writtenSlices.delete(key);
        await storage.removeEntry(key);
      }
    }
    // A slice that does not fit at first may fit once the others have shrunk.
    for (const [key, entries] of slices) {
      await writeSlice(key, entries).catch(noop);
    }
    for (const [key, entries] of slices) {
      await writeSlice(key, entries);
    }
    await storage.writeEntry(INDEX_KEY, { appVersion, coverage: replica.coverage });
  }

  /** The index gives up its days before the slices do, so a kill in between hides no gap. */
  async function writeNearestDays(replica: Replica): Promise<void> {
    const span = SHRUNK_SPANS[shrinkCount - 1];
    const range = span && getDayRange(clock.getTime(), span);
    const index = await storage.readEntry(INDEX_KEY, indexSchema);
    if (index !== undefined) {
      await storage
        .writeEntry(INDEX_KEY, { ...index, coverage: narrowCoverage(index.coverage, range) })
        .catch(() => storage.removeEntry(INDEX_KEY));
    }
    await writeEntries(trimReplica(replica, range));
  }

  function shrinkSpan(): boolean {
    const canShrink = shrinkCount < SHRUNK_SPANS.length;
    if (canShrink) {
      shrinkCount += 1;
      shrunkAt = clock.getTime();
    }
    return canShrink;
  }

  async function writeWhatFits(replica: Replica): Promise<void> {
    if (differenceInHours(clock.getTime(), shrunkAt) >= REGROWTH_HOURS) {
      shrinkCount = 0;
    }
    try {
      await (shrinkCount === 0 ? writeEntries(replica) : writeNearestDays(replica));
    } catch (error) {
      if (!(error instanceof StorageError && shrinkSpan())) {
        throw error;
      }
      await writeWhatFits(replica);
    }
  }

  return {
    /** Stores all of `replica`, or else as many whole days around today as fit. */
    writeReplica: (replica: Replica) => enqueue(() => writeWhatFits(replica)),
    /** Makes the next write store fewer days. Returns false when it would store none already. */
    shrinkSpan,
  };
}
