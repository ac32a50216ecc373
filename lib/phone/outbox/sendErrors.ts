// Why an entry is still in the outbox, when the cause is not the network.
import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { omit } from 'es-toolkit/object/omit';

import { ConnectionError } from '@/services/backend';

import { isReceipt } from '../commands/commands';
import type { EngineContext, EngineState } from '../engineContext';
import { logError } from '../errorLog';
import { probeServer } from './probeServer';
import { listPendingPhotos, type LocalReport } from '../reports/localReport';

type ErrorSources = Pick<EngineState, 'reports' | 'actions' | 'sendErrors' | 'device'>;

const STORAGE_FULL_ERROR = createApiError('storage_full', {
  message: createMessage('error.photosAwaitStorage'),
});

/**
 * Resolves with whether `send` succeeded, and records its error under `entryId`. Rejects when every
 * other entry would fail too.
 */
export async function attemptSend(
  context: EngineContext,
  entryId: string,
  send: () => Promise<void>,
): Promise<boolean> {
  const { store, services } = context;
  try {
    await send();
  } catch (error) {
    logError(services, 'Send an outbox entry', error);
    store.setState(({ sendErrors }) => ({ sendErrors: { ...sendErrors, [entryId]: error } }));
    await probeServer(context);
    return false;
  }
  store.setState(({ sendErrors }) => ({ sendErrors: omit(sendErrors, [entryId]) }));
  return true;
}

function listEntryIds(report: LocalReport): string[] {
  return report.status === 'queued'
    ? [report.localId]
    : listPendingPhotos(report).map(({ id }) => id);
}

/** The error of an unsent report or change. With `localId`, only that report's. */
export function findSendError(state: ErrorSources, localId?: string) {
  const { actions, sendErrors, device } = state;
  const reports = state.reports.filter(
    (report) => localId === undefined || report.localId === localId,
  );
  if (device?.isStorageFull && reports.flatMap(listPendingPhotos).length > 0) {
    return STORAGE_FULL_ERROR;
  }
  const changeIds = actions.filter((action) => !isReceipt(action)).map(({ id }) => id);
  const entryIds = [...reports.flatMap(listEntryIds), ...(localId === undefined ? changeIds : [])];
  return entryIds
    .map((id) => sendErrors[id])
    .find((error) => error !== undefined && !(error instanceof ConnectionError));
}
