import { hasErrorCode } from '@crewdocket/domain/errors';
import { RECORD_TYPES, type RecordType } from '@crewdocket/domain/schemas/change';
import { union } from 'es-toolkit/array/union';

import { ConnectionError } from '@/services/backend';

import type { AttachmentCache } from '../attachments/attachmentCache';
import { updateCache, type EngineContext } from '../engineContext';
import { refreshDevice } from './deviceGate';
import { downloadChanges } from './downloads';
import { logError } from '../errorLog';
import { sendOutbox } from '../outbox/outbox';
import { probeServer } from '../outbox/probeServer';
import { createPhotoUploader } from '../outbox/sendPhotos';
import { recoverLostWork } from '../recovery/recoverWork';
import { coalesceRuns } from '../taskQueue';

interface SyncOptions {
  /** The record types that may have changed on the server. Defaults to all. */
  changedTypes?: readonly RecordType[];
  /** With false, the promise settles while photos still upload and attachments download. */
  waitForPhotos?: boolean;
}

/**
 * Returns `sync`, which checks the device, sends the outbox, downloads changes, announces alerts
 * and reconciles reminders. It rejects when the server cannot be reached or a download fails.
 */
export function createSynchronizer(
  context: EngineContext,
  reconcileReminders: () => Promise<void>,
  attachmentCache: AttachmentCache,
) {
  const { store } = context;
  const uploadPhotos = createPhotoUploader(context);
  let photoUpload = Promise.resolve();
  let attachmentPrefetch = Promise.resolve();
  let staleTypes: readonly RecordType[] = RECORD_TYPES;

  async function deliverWork(): Promise<void> {
    await recoverLostWork(context);
    await sendOutbox(context);
    // Each refused photo would use up mobile data again at every retry.
    if (!store.getState().device?.isStorageFull) {
      // Not awaited, so that a slow upload delays neither the agenda nor the next sync.
      photoUpload = uploadPhotos();
    }
  }

  async function exchangeRecords(): Promise<void> {
    if (store.getState().isAccessRefused) {
      await probeServer(context);
      staleTypes = RECORD_TYPES;
    }
    await deliverWork();
    const requestedTypes = staleTypes;
    staleTypes = [];
    await downloadChanges(context, requestedTypes);
    await updateCache(context, { isAccessRefused: false });
  }

  async function recordAccessRefusal(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'device_pending', 'device_suspended', 'licence_expired')) {
      throw error;
    }
    await updateCache(context, { isAccessRefused: true });
  }

  const syncRecords = coalesceRuns(async () => {
    try {
      const device = await refreshDevice(context);
      if (device.deliveryEndsAt !== null) {
        await deliverWork();
      } else if (device.status === 'active') {
        await exchangeRecords().catch(recordAccessRefusal);
      }
      store.setState({ connection: 'online', syncError: undefined });
      await attachmentCache.pruneFiles();
      // Photos get a weak link first, because they exist only on this phone.
      attachmentPrefetch = photoUpload.then(attachmentCache.prefetchFiles);
    } catch (error) {
      staleTypes = RECORD_TYPES;
      logError(context.services, 'Sync', error);
      store.setState(
        error instanceof ConnectionError
          ? { connection: 'offline', syncError: undefined }
          : { connection: 'unknown', syncError: error },
      );
      throw error;
    } finally {
      await reconcileReminders();
    }
  });

  return async function sync({
    changedTypes = RECORD_TYPES,
    waitForPhotos = true,
  }: SyncOptions = {}): Promise<void> {
    staleTypes = union(staleTypes, changedTypes);
    try {
      await syncRecords();
    } finally {
      if (waitForPhotos) {
        await Promise.all([photoUpload, attachmentPrefetch]);
      }
    }
  };
}
