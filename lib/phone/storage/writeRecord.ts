import { StorageError } from '@/services/keyValueStore';

import { listAcknowledgedRecords } from './retention';
import { saveClockState } from '../clock/clockState';
import { saveReplica, type EngineContext } from '../engineContext';
import { logError } from '../errorLog';

/** The share of the stored acknowledged records that one failed write removes. */
const EVICTED_SHARE = 0.25;

/** Returns false when the replica stores no days already. */
async function shrinkReplica(context: EngineContext): Promise<boolean> {
  const canShrink = context.replicaWriter.shrinkSpan();
  if (canShrink) {
    await saveReplica(context);
  }
  return canShrink;
}

/**
 * Removes the oldest acknowledged records from storage, for the unsent record `key`. They stay in
 * memory, and so can refill a restored backup until the next launch. Returns whether it removed any.
 */
async function evictAcknowledgedRecords(
  { store, storage }: EngineContext,
  key: string,
): Promise<boolean> {
  const newestFirst = listAcknowledgedRecords(store.getState()).map((record) => record.key);
  if (newestFirst.includes(key)) {
    return false;
  }
  const storedKeys = new Set(await storage.listKeys());
  const candidateKeys = newestFirst.filter((each) => storedKeys.has(each));
  for (const evictedKey of candidateKeys.slice(-Math.ceil(candidateKeys.length * EVICTED_SHARE))) {
    await storage.removeEntry(evictedKey);
  }
  return candidateKeys.length > 0;
}

/** False for closed storage, and for an entry that is too large for any storage. */
function mayLackSpace(error: unknown): boolean {
  return error instanceof StorageError && !(error.cause instanceof RangeError);
}

/** After a failed write, takes space from the replica and then from acknowledged work. */
export async function writeRecord(
  context: EngineContext,
  key: string,
  data: unknown,
): Promise<void> {
  try {
    // The times in `data` are right only together with the offset under which they were read.
    await saveClockState(context);
    await context.storage.writeEntry(key, data);
  } catch (error) {
    logError(context.services, 'Save a record', error);
    const hasFreedSpace =
      (await shrinkReplica(context)) ||
      (mayLackSpace(error) && (await evictAcknowledgedRecords(context, key)));
    if (!hasFreedSpace) {
      throw error;
    }
    await writeRecord(context, key, data);
  }
}
