import { activitiesApi } from '@crewdocket/domain/api/activities';
import { agendaApi } from '@crewdocket/domain/api/agenda';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import {
  applyActivityDone,
  applyAlertsRead,
  applySeenReceipt,
  applyStatusChange,
} from '@crewdocket/domain/rules/workActions';
import {
  assertDoneAllowed,
  assertStatusAllowed,
  getScheduledAt,
  isClosedStatus,
  isInRange,
  isOverdue,
} from '@crewdocket/domain/rules/workStatus';
import { sortBy } from 'es-toolkit/array/sortBy';

import { HOURS_ROUTES, storeWorkTap } from './hoursRoutes';
import { buildNewestFirstPage, getCurrentTemplate, requireRecord } from './state';

function listAssignedItems(items, user) {
  return items.filter(({ assigneeIds, isDeleted }) => assigneeIds.includes(user.id) && !isDeleted);
}

export function getAgenda({ state, user, query }) {
  const isEarlierOverdue = (item) =>
    isOverdue(item, state.getCurrentTime()) && getScheduledAt(item) < query.from;
  const isRequested = (item) =>
    isInRange(item, query) || (query.includeOverdue && isEarlierOverdue(item));
  const selectItems = (items) =>
    sortBy(listAssignedItems(items, user).filter(isRequested), [getScheduledAt]);

  return {
    appointments: selectItems(state.appointments),
    activities: selectItems(state.activities),
    deletedAppointmentIds: state.appointments
      .filter(({ isDeleted, participantIds }) => isDeleted && participantIds.includes(user.id))
      .map(({ id }) => id),
  };
}

/** In place, because tests keep references to the stored records. */
function storeResults(records, results) {
  records.forEach((record, index) => Object.assign(record, results[index]));
}

/** Builds a handler that applies a rule of the domain to the caller's items, once per `changeId`. */
export function createActionHandler(tableName, applyAction) {
  return (request) => {
    const { state, user, params, body } = request;
    const items = listAssignedItems(state[tableName], user);
    const item = requireRecord(items, params.id);
    if (body.changeId === undefined || !state.changeIds.has(body.changeId)) {
      const performedAt = body.at ?? state.getTimestamp();
      const action = { ...body, itemId: item.id, userId: user.id, performedAt };
      storeResults(items, applyAction(items, action, request));
      state.changeIds.add(body.changeId);
    }
    return item;
  };
}

function changeAppointmentStatus(appointments, action, request) {
  const { state, session } = request;
  const appointment = requireRecord(appointments, action.itemId);
  assertStatusAllowed(action.status, session.client);
  if (action.status === 'done' && !isClosedStatus(appointment.status)) {
    assertDoneAllowed(appointment, getCurrentTemplate(state, appointment.namedTemplateId).fields);
  }
  if (!action.keepsClock) {
    storeWorkTap(request, action.status === 'in_progress' ? 'start' : 'stop');
  }
  return applyStatusChange(appointments, action, action.status);
}

function changeActivityStatus(activities, action, { session }) {
  assertStatusAllowed(action.status, session.client);
  return applyActivityDone(activities, action);
}

export function listOwnAlerts({ state, user }) {
  return state.alerts.filter(({ userId }) => userId === user.id);
}

function markAlertsRead(request) {
  const alertIds = request.body.ids;
  const alerts = listOwnAlerts(request).filter(({ id }) => alertIds.includes(id));
  const performedAt = request.state.getTimestamp();
  storeResults(alerts, applyAlertsRead(alerts, { alertIds, performedAt }));
  return { ids: alerts.map(({ id }) => id) };
}

export const WORK_ROUTES = [
  { endpoint: agendaApi.get, handle: getAgenda },
  {
    endpoint: appointmentsApi.changeStatus,
    handle: createActionHandler('appointments', changeAppointmentStatus),
  },
  ...HOURS_ROUTES,
  {
    endpoint: appointmentsApi.markSeen,
    handle: createActionHandler('appointments', applySeenReceipt),
  },
  {
    endpoint: activitiesApi.changeStatus,
    handle: createActionHandler('activities', changeActivityStatus),
  },
  { endpoint: activitiesApi.markSeen, handle: createActionHandler('activities', applySeenReceipt) },
  {
    endpoint: alertsApi.list,
    handle: (request) => buildNewestFirstPage(listOwnAlerts(request), request.query.limit),
  },
  { endpoint: alertsApi.markRead, handle: markAlertsRead },
];
