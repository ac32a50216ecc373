import { hasErrorCode } from '@crewdocket/domain/errors';
import { RECORD_TYPES, type RecordType } from '@crewdocket/domain/schemas/change';
import { union } from 'es-toolkit/array/union';

import { updateCache, type EngineContext } from '../engineContext';
import { refreshDevice } from './deviceGate';
import { downloadChanges } from './downloads';
import { sendOutbox } from '../outbox/outbox';
import { sendPhotos } from '../outbox/sendPhotos';
import { coalesceRuns } from '../taskQueue';

interface SyncOptions {
  /** The record types that may have changed on the server. Defaults to all. */
  changedTypes?: readonly RecordType[];
  /** With false, the promise resolves while photos are still uploading. */
  waitForPhotos?: boolean;
}

async function exchangeRecords(context: EngineContext, staleTypes: RecordType[]): Promise<void> {
  const device = await refreshDevice(context);
  if (device.status !== 'active') {
    return;
  }
  try {
    await sendOutbox(context);
    await downloadChanges(context, staleTypes);
    await updateCache(context, { isAccessRefused: false });
  } catch (error) {
    if (!hasErrorCode(error, 'device_pending', 'device_suspended', 'licence_expired')) {
      throw error;
    }
    await updateCache(context, { isAccessRefused: true });
  }
}

export function createSynchronizer(
  context: EngineContext,
  reconcileReminders: () => Promise<void>,
) {
  const { store } = context;
  let staleTypes: RecordType[] = [...RECORD_TYPES];

  const syncRecords = coalesceRuns(async () => {
    const requestedTypes = staleTypes;
    staleTypes = [];
    try {
      await exchangeRecords(context, requestedTypes);
      store.setState({ connection: 'online' });
    } catch (error) {
      store.setState({ connection: 'offline' });
      throw error;
    } finally {
      const { connection, isAccessRefused } = store.getState();
      if (connection === 'offline' || isAccessRefused) {
        staleTypes = [...RECORD_TYPES];
      }
      await reconcileReminders();
    }
  });

  // Photos have their own queue, so that a slow upload delays neither records nor the agenda.
  const syncPhotos = coalesceRuns(async () => {
    if (!store.getState().isAccessRefused) {
      await sendPhotos(context);
    }
  });

  /**
   * Checks the device, sends the outbox, downloads changes, announces alerts and reconciles
   * reminders. Rejects when the server was unreachable.
   */
  return async function sync({
    changedTypes = RECORD_TYPES,
    waitForPhotos = true,
  }: SyncOptions = {}): Promise<void> {
    staleTypes = union(staleTypes, changedTypes);
    await syncRecords();
    const photoUpload = syncPhotos();
    if (waitForPhotos) {
      await photoUpload;
    }
  };
}
