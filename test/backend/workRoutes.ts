import { activitiesApi } from '@crewdocket/domain/api/activities';
import { agendaApi } from '@crewdocket/domain/api/agenda';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { createApiError } from '@crewdocket/domain/errors';
import {
  assertStatusAllowed,
  getScheduledAt,
  isOverdue,
  isReportRequiredForDone,
  resolveAppointmentStatus,
} from '@crewdocket/domain/rules/workStatus';
import { sortBy } from 'es-toolkit/array/sortBy';

import { buildNewestFirstPage, requireRecord } from './state';

function listAssignedItems(items, user) {
  return items.filter((item) => !item.isDeleted && item.assigneeIds.includes(user.id));
}

function listItemsIncludingDeleted(items, user) {
  return items.filter((item) => item.assigneeIds.includes(user.id));
}

function getAssignee(item, user) {
  return item.assignees.find(({ userId }) => userId === user.id);
}

function getAgenda({ state, user, query: { from, to, includeOverdue } }) {
  function isRequested(item) {
    const reachesRange = 'endsAt' in item ? item.endsAt > from : item.dueAt >= from;
    const isRequestedAsOverdue = includeOverdue && isOverdue(item, state.getCurrentTime());
    return getScheduledAt(item) < to && (reachesRange || isRequestedAsOverdue);
  }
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

/** Builds a handler that applies `applyAction` to the caller's item, once per `changeId`. */
function createActionHandler(tableName, applyAction, listItems = listAssignedItems) {
  return (request) => {
    const { state, user, params, body } = request;
    const item = requireRecord(listItems(state[tableName], user), params.id);
    if (body.changeId === undefined || !state.changeIds.has(body.changeId)) {
      applyAction(item, request);
      state.changeIds.add(body.changeId);
    }
    return item;
  };
}

function stopClock(appointment, { user }) {
  getAssignee(appointment, user).clockStartedAt = null;
}

function startClock(appointment, request) {
  const { state, user, body } = request;
  const assignee = getAssignee(appointment, user);
  const clockStartedAt = assignee.clockStartedAt ?? body.at ?? state.getTimestamp();
  listAssignedItems(state.appointments, user).forEach((item) => stopClock(item, request));
  assignee.clockStartedAt = clockStartedAt;
  assignee.startedAt ??= clockStartedAt;
}

function changeAppointmentStatus(appointment, request) {
  const { state, session, body } = request;
  assertStatusAllowed(body.status, session.client);
  const status = resolveAppointmentStatus(appointment.status, body.status, session.client);
  const becomesDone = status === 'done' && appointment.status !== 'done';
  if (becomesDone && isReportRequiredForDone(appointment, state.templates.at(-1).fields)) {
    throw createApiError('report_required');
  }
  const updateClock = body.status === 'in_progress' ? startClock : stopClock;
  updateClock(appointment, request);
  Object.assign(appointment, { status, updatedAt: state.getTimestamp() });
}

function changeActivityStatus(activity, { state, session, body }) {
  assertStatusAllowed(body.status, session.client);
  Object.assign(activity, { status: body.status, updatedAt: state.getTimestamp() });
}

function markSeen(item, { user, body }) {
  getAssignee(item, user).seen ||= body.editedAt === item.editedAt;
}

function listOwnAlerts({ state, user }) {
  return state.alerts.filter(({ userId }) => userId === user.id);
}

function markAlertsRead(request) {
  const alerts = listOwnAlerts(request).filter(({ id }) => request.body.ids.includes(id));
  for (const alert of alerts) {
    alert.readAt ??= request.state.getTimestamp();
  }
  return { ids: alerts.map(({ id }) => id) };
}

export const WORK_ROUTES = [
  { endpoint: agendaApi.get, handle: getAgenda },
  {
    endpoint: appointmentsApi.changeStatus,
    handle: createActionHandler('appointments', changeAppointmentStatus),
  },
  {
    endpoint: appointmentsApi.startClock,
    handle: createActionHandler('appointments', startClock, listItemsIncludingDeleted),
  },
  {
    endpoint: appointmentsApi.stopClock,
    handle: createActionHandler('appointments', stopClock, listItemsIncludingDeleted),
  },
  { endpoint: appointmentsApi.markSeen, handle: createActionHandler('appointments', markSeen) },
  {
    endpoint: activitiesApi.changeStatus,
    handle: createActionHandler('activities', changeActivityStatus),
  },
  { endpoint: activitiesApi.markSeen, handle: createActionHandler('activities', markSeen) },
  {
    endpoint: alertsApi.list,
    handle: (request) => buildNewestFirstPage(listOwnAlerts(request), request.query.limit),
  },
  { endpoint: alertsApi.markRead, handle: markAlertsRead },
];
