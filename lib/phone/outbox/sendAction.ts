import { activitiesApi } from '@crewdocket/domain/api/activities';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';

import type { Api } from '@/lib/sessionApi';

import { applyActionToAlerts, applyActionToSchedule } from '../agenda/applyAction';
import { updateAgenda, updateCache, type EngineContext } from '../engineContext';
import { addNotice } from '../notices';
import { isWorkCommand, type OutboxAction, type WorkCommand } from './outboxAction';
import { catchRefusal } from './refusal';
import { getRecordKey } from '../storage/recordStorage';

const COMMAND_LABELS: Record<WorkCommand['type'], string> = {
  startAppointment: 'Start',
  stopClock: 'Stop',
  completeAppointment: 'Mark done',
  completeActivity: 'Mark done',
};

function requestAction(api: Api, { id, performedAt, command }: OutboxAction): Promise<unknown> {
  if (command.type === 'markAlertsRead') {
    return api.request(alertsApi.markRead, { body: { ids: command.alertIds } });
  }
  const params = { id: command.itemId };
  const body = { changeId: id, at: performedAt };
  switch (command.type) {
    case 'startAppointment':
      return api.request(appointmentsApi.changeStatus, {
        params,
        body: { ...body, status: 'in_progress' },
      });
    case 'stopClock':
      return api.request(appointmentsApi.stopClock, { params, body });
    case 'completeAppointment':
      return api.request(appointmentsApi.changeStatus, {
        params,
        body: { ...body, status: 'done' },
      });
    case 'completeActivity':
      return api.request(activitiesApi.changeStatus, { params, body: { ...body, status: 'done' } });
    case 'markSeen': {
      const { markSeen } = command.itemType === 'appointment' ? appointmentsApi : activitiesApi;
      return api.request(markSeen, { params, body: { editedAt: command.editedAt } });
    }
  }
}

/** The status of a reassigned or deleted appointment is out of reach, but the time was worked. */
async function sendClockChange(
  api: Api,
  action: OutboxAction,
  command: WorkCommand,
): Promise<void> {
  const { startClock, stopClock } = appointmentsApi;
  const endpoint = command.type === 'startAppointment' ? startClock : stopClock;
  const body = { changeId: action.id, at: action.performedAt };
  await catchRefusal(api.request(endpoint, { params: { id: command.itemId }, body }));
}

/** Does not say "undone", because an earlier attempt whose response was lost may have succeeded. */
async function handleMissingItem(
  context: EngineContext,
  action: OutboxAction,
  command: WorkCommand,
): Promise<void> {
  const message = `“${command.title}” was deleted or is no longer assigned to you.`;
  if (command.type === 'completeActivity') {
    await addNotice(context, command.itemId, message);
  } else {
    await sendClockChange(context.api, action, command);
    await addNotice(context, command.itemId, `${message} Your hours on it are kept.`);
  }
}

/** Keeps an accepted action visible between leaving the outbox and the next download. */
async function applyToDownloadedData(context: EngineContext, action: OutboxAction): Promise<void> {
  const { store, userId } = context;
  const { agenda, browsedAgenda, alerts } = store.getState();
  if (browsedAgenda !== null) {
    store.setState({ browsedAgenda: applyActionToSchedule(browsedAgenda, action, userId) });
  }
  if (agenda !== null) {
    await updateAgenda(context, applyActionToSchedule(agenda, action, userId));
  }
  await updateCache(context, { alerts: applyActionToAlerts(alerts, action) });
}

/** Removes `action` from the outbox once the server accepts or refuses it. Rejects otherwise. */
export async function sendAction(context: EngineContext, action: OutboxAction): Promise<void> {
  const { api, store, storage } = context;
  const { command } = action;
  const { refusal } = await catchRefusal(requestAction(api, action));

  // A refused read receipt is applied too, or the open screen would queue it again at once.
  if (refusal === undefined || !isWorkCommand(command)) {
    await applyToDownloadedData(context, action);
  } else if (refusal.code === 'not_found') {
    await handleMissingItem(context, action, command);
  } else {
    const message = `${COMMAND_LABELS[command.type]} was undone for “${command.title}”. ${refusal.message}`;
    await addNotice(context, action.id, message);
  }

  await storage.removeEntry(getRecordKey('action', action.id));
  store.setState(({ actions }) => ({ actions: actions.filter(({ id }) => id !== action.id) }));
}
