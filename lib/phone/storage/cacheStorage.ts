// The cache holds one entry per field of `cacheSchema`. A sign-out clears most of them.
import { devicesApi } from '@crewdocket/domain/api/devices';
import { messageOrTextSchema } from '@crewdocket/domain/i18n/message';
import { zipObject } from 'es-toolkit/array/zipObject';
import { z } from 'zod';

import type { UserStorage } from './userStorage';
import { settingsSchema } from '../settings';

export const cachedDeviceSchema = devicesApi.getCurrent.response.pick({
  id: true,
  status: true,
  licenceExpiresAt: true,
  deliveryEndsAt: true,
  isStorageFull: true,
  databaseEpoch: true,
});
export type CachedDevice = z.infer<typeof cachedDeviceSchema>;

const cacheSchema = z.object({
  device: cachedDeviceSchema.nullable().catch(null),
  /** Whether the server's device and licence check refused the latest sync. */
  isAccessRefused: z.boolean().catch(false),
  /** A recent time, before every queued entry, at which the clock offset was right. */
  clockCheckedAt: z.string().nullable().catch(null),
  /** When the server was last seen to hold all the work that it had acknowledged. */
  recoveryCheckedAt: z.string().nullable().catch(null),
  /** Null until the first download of alerts. */
  announcedAlertIds: z.array(z.string()).nullable().catch(null),
  /** Messages about the user's own work, shown until they are dismissed. */
  notices: z.array(z.object({ id: z.string(), message: messageOrTextSchema })).catch([]),
  settings: settingsSchema.catch(settingsSchema.parse({})),
});
export type Cache = z.infer<typeof cacheSchema>;

/** A missing or unreadable entry takes its default value. */
export async function readCache(storage: UserStorage): Promise<Cache> {
  const names = Object.keys(cacheSchema.shape);
  const entries = await Promise.all(
    names.map((name) => storage.readEntry(`cache.${name}`, z.unknown())),
  );
  return cacheSchema.parse(zipObject(names, entries));
}

export async function writeCache(storage: UserStorage, changes: Partial<Cache>): Promise<void> {
  await Promise.all(
    Object.entries(changes).map(([name, value]) => storage.writeEntry(`cache.${name}`, value)),
  );
}
