import { planningApi } from '@crewdocket/domain/api/planning';
import { workRequestsApi } from '@crewdocket/domain/api/workRequests';

import { getTestInstant } from './testClock';

export function createWorkRequest(manager, overrides = {}) {
  const body = {
    title: 'Replace fan',
    clientName: 'Birch Dental',
    durationMinutes: 90,
    ...overrides,
  };
  return manager.request(workRequestsApi.create, { body });
}

export async function listOpenRequests(manager) {
  return (await manager.request(workRequestsApi.list, { query: {} })).items;
}

export function editWorkRequest(manager, { id, revision }, fields) {
  return manager.request(workRequestsApi.update, { params: { id }, body: { revision, ...fields } });
}

export function deleteWorkRequest(manager, { id }) {
  return manager.request(workRequestsApi.delete, { params: { id } });
}

/** From 10:00 to 11:00 on the day after the test day, unless overridden. */
export function bookWorkRequest(manager, { id, revision }, assignees, overrides = {}) {
  const body = {
    revision,
    startsAt: getTestInstant({ days: 1, hours: 1 }),
    endsAt: getTestInstant({ days: 1, hours: 2 }),
    assigneeIds: assignees.map(({ user }) => user.id),
    ...overrides,
  };
  return manager.request(workRequestsApi.book, { params: { id }, body });
}

export function postponeAppointment(manager, { id, revision, status }) {
  const appointments = [{ id, revision, expectedStatus: status, status: 'postponed' }];
  return manager.request(planningApi.applyBulkChange, { body: { appointments } });
}
