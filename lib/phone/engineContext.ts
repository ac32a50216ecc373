import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { StoreApi } from 'zustand/vanilla';

import type { Api } from '@/lib/sessionApi';
import type { PhoneServices } from '@/services/phone/phoneServices';

import type { ClockState } from './clock/clockState';
import { createErrorLogger } from './errorLog';
import type { Replica } from './replica/replica';
import type { PhotoTarget } from './reports/draftPhotos';
import { writeCache, type Cache } from './storage/cacheStorage';
import type { StoredRecords } from './storage/recordStorage';
import type { ReplicaWriter } from './storage/replicaWriter';
import type { UserStorage } from './storage/userStorage';
import type { TaskQueue } from './taskQueue';

export interface EngineState extends Cache, StoredRecords {
  clock: ClockState;
  replica: Replica;
  /** The range outside `replica` that the user browsed last. It is kept in memory only. */
  browsedReplica: Replica;
  /** The position of the newest outbox entry. */
  lastSequence: number;
  /** `online` after a sync that succeeded, and `offline` after a failure of the network. */
  connection: 'unknown' | 'online' | 'offline';
  /** Why the latest sync failed, when the cause is not the network. */
  syncError: unknown;
  /** The error of the latest attempt, by the id of an action, a report or a pending photo. */
  sendErrors: Record<string, unknown>;
  /** The `databaseEpoch` under which this engine last looked for work that the server has lost. */
  checkedEpoch: string | undefined;
  /** The lost appointments and templates whose copies the server refused. */
  unrestorableIds: string[];
  /** The photos that wait for their turn, and so need the app to stay open. */
  waitingUploadCount: number;
  /** How many bytes of each attachment are on the phone, by id. */
  attachmentSizes: Record<string, number>;
  downloadingAttachmentIds: string[];
  /** Whether the hub is connected. */
  isLive: boolean;
  /** Alerts announced in the foreground and not yet dismissed. */
  bannerAlertIds: string[];
  /** The field whose selection was lost when Android ended the app behind the photo picker. */
  lostPick: PhotoTarget | null;
  /** Forms that were opened and hold nothing yet. They are kept in memory only. */
  blankDrafts: StoredRecords['reports'];
  /** Why the latest edit of a draft is not in storage, by `localId`. */
  saveErrors: Record<string, unknown>;
}

/** The dependencies of every operation on one signed-in user's data. */
export interface EngineContext {
  userId: string;
  api: Api;
  /** The device's services, except that `clock` tells the server's time. */
  services: PhoneServices;
  store: StoreApi<EngineState>;
  storage: UserStorage;
  replicaWriter: ReplicaWriter;
  /** Aborted when the session ends. */
  closeSignal: AbortSignal;
  /** Serializes the read-modify-write cycles on reports, outbox actions and attachments. */
  enqueueRecordTask: TaskQueue;
  /** Serializes changes to notifications, and skips them once the engine is closed. */
  enqueueNotificationTask: (task: () => Promise<void>) => Promise<void>;
}

export function getTimestamp({ services }: EngineContext): string {
  return services.clock.getTime().toISOString();
}

// A full disk must not hide downloaded data, so these two functions ignore a failed write.
// The next sync repeats it.

export async function updateCache(
  { store, storage, services }: EngineContext,
  values: Partial<Cache>,
): Promise<void> {
  store.setState((state) => pickBy(values, (value, name) => !isEqual(value, state[name])));
  await writeCache(storage, values).catch(createErrorLogger(services, 'Save the cache'));
}

export async function saveReplica({
  store,
  replicaWriter,
  services,
}: EngineContext): Promise<void> {
  const { replica } = store.getState();
  await replicaWriter.writeReplica(replica).catch(createErrorLogger(services, 'Save the replica'));
}
