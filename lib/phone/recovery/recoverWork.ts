// Refills a server whose database was restored from a backup. Every step can be repeated.
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import type { AppointmentCopy } from '@crewdocket/domain/schemas/recovery';

import { findLostIds, isRecoveryChecked, listAppointmentCopies } from './lostWork';
import { moveToSubstitute } from './moveToSubstitute';
import type { OutboxAction } from '../commands/commands';
import { getTimestamp, updateCache, type EngineContext } from '../engineContext';
import { logError } from '../errorLog';
import { updateAction } from '../outbox/actionRecords';
import { isRefusal } from '../outbox/refusal';
import { attemptSend } from '../outbox/sendErrors';
import { requeueReport } from '../reports/localReport';
import { updateReport } from '../reports/reportRecords';

/** Resolves with undefined for a refusal, after which the work that needs `id` is refused too. */
async function attemptRestore<Response>(
  { store, services }: EngineContext,
  id: string,
  request: Promise<Response>,
): Promise<Response | undefined> {
  try {
    return await request;
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    logError(services, 'Restore a record', error);
    store.setState(({ unrestorableIds }) => ({ unrestorableIds: [...unrestorableIds, id] }));
    return undefined;
  }
}

async function restoreAppointment(context: EngineContext, body: AppointmentCopy): Promise<void> {
  const request = context.api.request(recoveryApi.restoreAppointment, { body });
  const restored = await attemptRestore(context, body.id, request);
  if (restored !== undefined && restored.id !== body.id) {
    await moveToSubstitute(context, body.id, restored.id);
  }
}

/** Templates go first, because an appointment keeps its link only to one that exists. */
async function restoreCopies(context: EngineContext, lostIds: Set<string>): Promise<void> {
  const { store, api } = context;
  for (const body of store.getState().templates.filter(({ id }) => lostIds.has(id))) {
    await attemptRestore(context, body.id, api.request(recoveryApi.restoreTemplate, { body }));
  }
  for (const appointment of listAppointmentCopies(context).filter(({ id }) => lostIds.has(id))) {
    await restoreAppointment(context, appointment);
  }
}

function requeueAction(action: OutboxAction): OutboxAction {
  return { ...action, acknowledgedAt: undefined, wasLost: true };
}

/** An entry keeps its `sequence`, so the outbox sends it in its first order, before newer work. */
async function requeueEntries(context: EngineContext, lostIds: Set<string>): Promise<void> {
  const { sentActions, reports } = context.store.getState();
  for (const { localId } of reports.filter(({ receipt }) => receipt && lostIds.has(receipt.id))) {
    await updateReport(context, localId, requeueReport);
  }
  // Newest first, so that after a kill no appointment is created without the entries that follow it.
  const lostActions = sentActions.filter(({ id }) => lostIds.has(id));
  for (const { id } of lostActions.reverse()) {
    await updateAction(context, id, requeueAction);
  }
}

/** Runs once per launch, and again whenever the server's database may have changed. */
export async function recoverLostWork(context: EngineContext): Promise<void> {
  const { store } = context;
  if (isRecoveryChecked(store.getState())) {
    return;
  }
  const checkedEpoch = store.getState().device?.databaseEpoch;

  // A request that fails must not hold up new work. The next sync repeats it.
  let lostIds = new Set<string>();
  const isComplete = await attemptSend(context, 'recovery', async () => {
    lostIds = await findLostIds(context);
    await restoreCopies(context, lostIds);
  });
  await requeueEntries(context, lostIds);

  if (isComplete) {
    await updateCache(context, { recoveryCheckedAt: getTimestamp(context) });
    store.setState({ checkedEpoch });
  }
}
