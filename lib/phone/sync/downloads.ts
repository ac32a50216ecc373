import { COLLECTION_NAMES, COLLECTIONS } from '@crewdocket/domain/collections';
import type { RecordType } from '@crewdocket/domain/schemas/change';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getStoredRange } from '../agenda/storedRange';
import { announceAlerts } from '../alerts/announceAlerts';
import { getTimestamp, saveReplica, type EngineContext } from '../engineContext';
import { logError } from '../errorLog';
import { downloadCollections } from './downloadCollections';
import { DATED_COLLECTION_NAMES, EMPTY_REPLICA, type Replica } from '../replica/replica';
import { downloadMissingTemplates } from '../reports/pinnedTemplates';
import { reconcileDrafts } from '../reports/reconcileDrafts';

async function downloadRange(context: EngineContext, range: TimeRange, replica: Replica) {
  let result = replica;
  await downloadCollections(context.api, {
    names: DATED_COLLECTION_NAMES,
    coverage: { range, syncedAt: getTimestamp(context) },
    replica,
    updateReplica(transform) {
      result = transform(result);
    },
  });
  return result;
}

/** Downloads a range outside the stored one. The result is dropped once `signal` is aborted. */
export async function browseRange(
  context: EngineContext,
  range: TimeRange,
  signal?: AbortSignal,
): Promise<void> {
  const browsedReplica = await downloadRange(context, range, EMPTY_REPLICA);
  if (!signal?.aborted) {
    context.store.setState({ browsedReplica });
  }
}

async function refreshBrowsedRange(context: EngineContext): Promise<void> {
  const { store } = context;
  const previous = store.getState().browsedReplica;
  if (previous.coverage === null) {
    return;
  }
  const browsedReplica = await downloadRange(context, previous.coverage.range, previous);
  if (store.getState().browsedReplica === previous) {
    store.setState({ browsedReplica });
  }
}

function logUnreadableRecords({ store, services }: EngineContext): void {
  for (const name of COLLECTION_NAMES) {
    const [record] = Object.values(store.getState().replica.unreadableRecords[name]);
    if (record !== undefined) {
      logError(services, `Read ${name}`, COLLECTIONS[name].schema.safeParse(record).error);
    }
  }
}

/** Downloads the changes in every collection that depends on one of `staleTypes`. */
export async function downloadChanges(
  context: EngineContext,
  staleTypes: readonly RecordType[],
): Promise<void> {
  const { store, services } = context;
  const { replica } = store.getState();
  const range = getStoredRange(services.clock.getTime());
  const hasRangeMoved = !isEqual(range, replica.coverage?.range);
  const names = COLLECTION_NAMES.filter(
    (name) =>
      hasRangeMoved || COLLECTIONS[name].dependsOn.some((type) => staleTypes.includes(type)),
  );
  if (names.length === 0) {
    return;
  }

  try {
    await downloadCollections(context.api, {
      names,
      coverage: { range, syncedAt: getTimestamp(context) },
      replica,
      updateReplica: (transform) =>
        store.setState((state) => ({ replica: transform(state.replica) })),
    });
  } finally {
    await saveReplica(context);
  }
  logUnreadableRecords(context);
  await announceAlerts(context);
  await reconcileDrafts(context);
  await downloadMissingTemplates(context);
  await refreshBrowsedRange(context);
}
