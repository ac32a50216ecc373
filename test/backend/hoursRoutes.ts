import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { deriveEntries } from '@crewdocket/domain/rules/hours/deriveEntries';
import { buildTap, checkTapTime } from '@crewdocket/domain/rules/hours/taps';
import { assertValidTap } from '@crewdocket/domain/rules/hours/validation';
import { applyFirstStart, applyRunningClock } from '@crewdocket/domain/rules/workActions';

import { requireRecord } from './state';

export function listOwnFacts({ state, user }) {
  return state.clockFacts.filter(({ userId }) => userId === user.id);
}

function storeTap({ state, user }, input) {
  const { id: userId } = user;
  const { changeId, appointmentId, type, kind } = input;
  const appointments = state.appointments.filter((item) => item.participantIds.includes(userId));
  const { title, client } = appointmentId ? requireRecord(appointments, appointmentId) : {};
  if (listOwnFacts({ state, user }).some(({ id }) => id === changeId)) {
    return { id: changeId };
  }

  const requestedTap = buildTap({ ...input, title, client }, randomUUID());
  assertValidTap(requestedTap, state.getCurrentTime());
  const tap = checkTapTime(requestedTap, state.getCurrentTime());
  state.clockFacts.push({ ...tap, userId });

  let results = applyRunningClock(
    appointments,
    userId,
    deriveEntries(listOwnFacts({ state, user })),
  );
  if (type === 'start' && kind === 'work') {
    results = applyFirstStart(results, { itemId: appointmentId, userId, performedAt: tap.at });
  }
  // In place, because tests keep references to the stored records.
  appointments.forEach((appointment, index) => Object.assign(appointment, results[index]));
  return { id: changeId };
}

export function storeWorkTap(request, type) {
  const { changeId = randomUUID(), at = request.state.getTimestamp() } = request.body;
  const appointmentId = request.params.id;
  storeTap(request, { ...request.body, type, kind: 'work', appointmentId, changeId, at });
  return request.params;
}

export const HOURS_ROUTES = [
  { endpoint: appointmentsApi.startClock, handle: (request) => storeWorkTap(request, 'start') },
  { endpoint: appointmentsApi.stopClock, handle: (request) => storeWorkTap(request, 'stop') },
  { endpoint: hoursApi.recordTap, handle: (request) => storeTap(request, request.body) },
];
