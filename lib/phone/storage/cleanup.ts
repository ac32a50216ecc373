// These functions run only while the user has no engine, so no draft can be gaining a photo.
import { sortBy } from 'es-toolkit/array/sortBy';

import type { PhoneServices } from '@/services/phone/phoneServices';

import { getRecordKey, isRecordKey, readRecords } from './recordStorage';
import { createUserStorage, SETTINGS_KEY } from './userStorage';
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

/** Keeps the newest `retainedCount` submitted reports, and only templates and photos in use. */
export async function pruneRecords(
  services: PhoneServices,
  userId: string,
  retainedCount: number,
): Promise<void> {
  const storage = createUserStorage(services, userId);
  const { reports, templates, unreadableReportCount } = await readRecords(storage);
  const submittedReports = reports.filter(({ status }) => status === 'submitted');
  const expiredReports = sortBy(submittedReports, ['updatedAt']).reverse().slice(retainedCount);
  for (const { localId } of expiredReports) {
    await storage.removeEntry(getRecordKey('report', localId));
  }

  const keptReports = reports.filter((report) => !expiredReports.includes(report));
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

/** Keeps only the settings, the drafts and the outbox, with their templates and photos. */
export async function clearSyncedData(services: PhoneServices, userId: string): Promise<void> {
  const storage = createUserStorage(services, userId);
  const keys = await storage.listKeys();
  const syncedKeys = keys.filter((key) => !isRecordKey(key) && key !== SETTINGS_KEY);
  await Promise.all(syncedKeys.map(storage.removeEntry));
  await pruneRecords(services, userId, 0);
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
