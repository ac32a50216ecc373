// These functions run only while the user has no engine, so no draft can be gaining a photo.
import type { PhoneServices } from '@/services/phone/phoneServices';

import { readCache } from './cacheStorage';
import { getRecordKey, isRecordKey, readRecords } from './recordStorage';
import {
  listAcknowledgedRecords,
  selectExpiredRecords,
  type AcknowledgedRecord,
} from './retention';
import { createUserStorage, NOTICES_KEY, SETTINGS_KEY } from './userStorage';
import { deleteAttachmentFiles } from '../attachments/storedFiles';
import { findReferencedPhotos } from '../reports/photoReferences';

async function deleteUnreferencedPhotos(
  { photoFiles }: PhoneServices,
  userId: string,
  referencedHashes: Set<string>,
): Promise<void> {
  for (const hash of await photoFiles.listPhotos(userId)) {
    if (!referencedHashes.has(hash)) {
      await photoFiles.deletePhoto(userId, hash);
    }
  }
}

/** Removes the acknowledged records that `select` returns, and the templates and photos not in use. */
async function removeAcknowledgedRecords(
  services: PhoneServices,
  userId: string,
  select: (records: AcknowledgedRecord[]) => AcknowledgedRecord[],
): Promise<void> {
  const storage = createUserStorage(services, userId);
  const records = await readRecords(storage);
  const { reports, templates, unreadableReportCount } = records;
  const removedKeys = new Set(select(listAcknowledgedRecords(records)).map(({ key }) => key));
  for (const key of removedKeys) {
    await storage.removeEntry(key);
  }

  const keptReports = reports.filter(
    ({ localId }) => !removedKeys.has(getRecordKey('report', localId)),
  );
  const referencedHashes = findReferencedPhotos({
    reports: keptReports,
    templates,
    unreadableReportCount,
  });
  if (referencedHashes === undefined) {
    // An unreadable report may refer to any template or photo.
    return;
  }
  for (const { id } of templates) {
    if (!keptReports.some(({ templateId }) => templateId === id)) {
      await storage.removeEntry(getRecordKey('template', id));
    }
  }
  await deleteUnreferencedPhotos(services, userId, referencedHashes);
}

export async function pruneRecords(services: PhoneServices, userId: string): Promise<void> {
  const { recoveryCheckedAt } = await readCache(createUserStorage(services, userId));
  await removeAcknowledgedRecords(services, userId, (records) =>
    selectExpiredRecords(records, recoveryCheckedAt),
  );
}

/** Leaves the drafts and the outbox, with their templates and photos. */
export function eraseAcknowledgedWork(services: PhoneServices, userId: string): Promise<void> {
  return removeAcknowledgedRecords(services, userId, (records) => records);
}

/** Removes what was downloaded, and leaves the user's settings, own work and notices about it. */
export async function clearSyncedData(services: PhoneServices, userId: string): Promise<void> {
  const storage = createUserStorage(services, userId);
  // A notice can hold the only copy of text that the server refused.
  const { notices } = await readCache(storage);
  const keptKeys = notices.length > 0 ? [SETTINGS_KEY, NOTICES_KEY] : [SETTINGS_KEY];
  const keys = await storage.listKeys();
  const syncedKeys = keys.filter((key) => !isRecordKey(key) && !keptKeys.includes(key));
  await Promise.all(syncedKeys.map(storage.removeEntry));
  await deleteAttachmentFiles(services, userId);
  await services.deleteTemporaryFiles();
}

export async function eraseUserData(services: PhoneServices, userId: string): Promise<void> {
  const storage = createUserStorage(services, userId);
  const keys = await storage.listKeys();
  await Promise.all(keys.map(storage.removeEntry));
  await deleteUnreferencedPhotos(services, userId, new Set());
  await deleteAttachmentFiles(services, userId);
}
