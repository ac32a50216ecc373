import { addMilliseconds } from 'date-fns/addMilliseconds';
import { createStore } from 'zustand/vanilla';

import type { Api } from '@/lib/sessionApi';
import type { PhoneServices } from '@/services/phone/phoneServices';

import { createReminderReconciler } from './alerts/reminders';
import { createAttachmentCache, type AttachmentCache } from './attachments/attachmentCache';
import { applyAdjustments, readClockState } from './clock/clockState';
import type { EngineContext, EngineState } from './engineContext';
import { createErrorLogger } from './errorLog';
import { EMPTY_REPLICA } from './replica/replica';
import { startSaveRetries } from './reports/reportRecords';
import type { Settings } from './settings';
import { readCache, writeCache } from './storage/cacheStorage';
import { pruneRecords } from './storage/cleanup';
import { migrateAgendaCopy } from './storage/migrateAgendaCopy';
import { readRecords } from './storage/recordStorage';
import { readReplica } from './storage/replicaEntries';
import { createReplicaWriter } from './storage/replicaWriter';
import { createUserStorage, type UserStorage } from './storage/userStorage';
import { createSynchronizer } from './sync/synchronizer';
import { createTaskQueue } from './taskQueue';

/** One signed-in user's offline data, and the one `sync` that exchanges it with the server. */
export interface Engine extends EngineContext {
  sync: ReturnType<typeof createSynchronizer>;
  reconcileReminders: ReturnType<typeof createReminderReconciler>;
  attachmentCache: AttachmentCache;
  /** After it resolves, the engine changes neither storage nor notifications. */
  close: () => Promise<void>;
}

async function readState(
  storage: UserStorage,
  { appVersion, attachmentFiles }: PhoneServices,
  userId: string,
): Promise<EngineState> {
  const [records, cache, replica, clock, attachmentSizes] = await Promise.all([
    readRecords(storage),
    readCache(storage),
    readReplica(storage, appVersion),
    readClockState(storage),
    attachmentFiles.listFileSizes(userId),
  ]);
  const entries = [...records.reports, ...records.actions, ...records.sentActions];
  const sequences = entries.map(({ sequence }) => sequence);
  return {
    ...records,
    ...applyAdjustments(records, clock),
    ...cache,
    clock,
    replica,
    browsedReplica: EMPTY_REPLICA,
    lastSequence: Math.max(0, ...sequences),
    connection: 'unknown',
    syncError: undefined,
    sendErrors: {},
    checkedEpoch: undefined,
    unrestorableIds: [],
    waitingUploadCount: 0,
    attachmentSizes,
    downloadingAttachmentIds: [],
    isLive: false,
    bannerAlertIds: [],
    lostPick: null,
    blankDrafts: [],
    saveErrors: {},
  };
}

/** Loads the stored state without using the network. Rejects when a record cannot be read. */
export async function openEngine(
  services: PhoneServices,
  userId: string,
  api: Api,
): Promise<Engine> {
  // Pruning only frees space, and the next launch repeats it.
  await pruneRecords(services, userId).catch(createErrorLogger(services, 'Prune records'));
  const storage = createUserStorage(services, userId);
  await migrateAgendaCopy(storage, services).catch(createErrorLogger(services, 'Migrate storage'));
  const initialState = await readState(storage, services, userId);
  const store = createStore(() => initialState);
  const getTime = () => addMilliseconds(services.clock.getTime(), store.getState().clock.offsetMs);
  const engineServices = { ...services, clock: { ...services.clock, getTime } };
  const notificationQueue = createTaskQueue();
  const closeController = new AbortController();

  const context: EngineContext = {
    userId,
    api,
    services: engineServices,
    storage,
    replicaWriter: createReplicaWriter(storage, engineServices),
    closeSignal: closeController.signal,
    store,
    enqueueRecordTask: createTaskQueue(),
    // A denied permission must not fail a sync, and the next sync repeats the task.
    enqueueNotificationTask: async (task) => {
      if (!closeController.signal.aborted) {
        await notificationQueue(task).catch(createErrorLogger(services, 'Update notifications'));
      }
    },
  };

  async function close(): Promise<void> {
    closeController.abort();
    await notificationQueue(() => context.enqueueRecordTask(storage.close));
  }

  startSaveRetries(context);
  const reconcileReminders = createReminderReconciler(context);
  const attachmentCache = createAttachmentCache(context);
  const sync = createSynchronizer(context, reconcileReminders, attachmentCache);
  return { ...context, sync, reconcileReminders, attachmentCache, close };
}

export async function updateSettings(engine: Engine, changes: Partial<Settings>): Promise<void> {
  const settings = { ...engine.store.getState().settings, ...changes };
  engine.store.setState({ settings });
  await Promise.all([writeCache(engine.storage, { settings }), engine.reconcileReminders()]);
}
