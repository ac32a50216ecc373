import { noop } from 'es-toolkit/function/noop';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { StoreApi } from 'zustand/vanilla';

import type { Api } from '@/lib/sessionApi';
import type { PhoneServices } from '@/services/phone/phoneServices';

import { writeAgenda, type StoredAgenda } from './storage/agendaStorage';
import { writeCache, type Cache } from './storage/cacheStorage';
import type { StoredRecords } from './storage/recordStorage';
import type { UserStorage } from './storage/userStorage';
import type { TaskQueue } from './taskQueue';

export interface EngineState extends Cache, StoredRecords {
  agenda: StoredAgenda | null;
  /** The range outside `agenda` that the user browsed last. It is kept in memory only. */
  browsedAgenda: StoredAgenda | null;
  /** The position of the newest outbox entry. */
  lastSequence: number;
  /** Whether the latest sync reached the server. */
  connection: 'unknown' | 'online' | 'offline';
  /** Whether the hub is connected. */
  isLive: boolean;
  /** Alerts announced in the foreground and not yet dismissed. */
  bannerAlertIds: string[];
}

/** The dependencies of every operation on one signed-in user's data. */
export interface EngineContext {
  userId: string;
  api: Api;
  services: PhoneServices;
  store: StoreApi<EngineState>;
  storage: UserStorage;
  /** Serializes the read-modify-write cycles on reports and outbox actions. */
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
  { store, storage }: EngineContext,
  values: Partial<Cache>,
): Promise<void> {
  store.setState((state) => pickBy(values, (value, name) => !isEqual(value, state[name])));
  await writeCache(storage, values).catch(noop);
}

export async function updateAgenda(
  { store, storage }: EngineContext,
  agenda: StoredAgenda,
): Promise<void> {
  store.setState({ agenda });
  await writeAgenda(storage, agenda).catch(noop);
}
