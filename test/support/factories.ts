// Creates test data through the real API. `server` is anything with the `url` of a running server.
import { randomUUID } from 'node:crypto';

import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';

import { approveAndPay, createApiClient } from '@/dev/demo/apiClient';

import { getTestInstant, TEST_START, TEST_TIME_ZONE } from './testClock';

export function generateCredentials() {
  return { username: `user_${randomUUID().slice(0, 8)}`, password: `a1-${randomUUID()}` };
}

/** Returns the manager's console client, with `user`, `company` and `credentials`. */
export async function createCompany(server, overrides = {}) {
  const credentials = generateCredentials();
  const body = {
    name: 'Alder Heating',
    sector: 'Heating',
    timeZone: TEST_TIME_ZONE,
    displayName: 'Marta Reed',
    email: `${credentials.username}@example.com`,
    ...credentials,
    ...overrides,
  };
  const client = await createApiClient(server.url, (backend) =>
    backend.request(authApi.signUp, { body }),
  );
  return Object.assign(client, { credentials, serverUrl: server.url });
}

async function registerDevice(client, credentials, installationId) {
  const body = { installationId, platform: 'android', name: 'Pixel 9' };
  const device = await client.request(devicesApi.register, { body });
  return Object.assign(client, { credentials, installationId, device });
}

/** Returns a phone client, with `user`, `credentials` and a pending `device`. */
export async function createPendingEmployee(
  manager,
  { installationId = randomUUID(), ...overrides } = {},
) {
  const body = {
    companyCode: manager.company.joinCode,
    displayName: 'Luca Bell',
    ...generateCredentials(),
    ...overrides,
  };
  const client = await createApiClient(manager.serverUrl, (backend) =>
    backend.request(authApi.join, { body }),
  );
  return registerDevice(
    client,
    { username: body.username, password: body.password },
    installationId,
  );
}

/** Like `createPendingEmployee`, with the device approved and licensed. */
export async function createEmployee(manager, overrides = {}) {
  const employee = await createPendingEmployee(manager, overrides);
  await approveAndPay(manager, employee.device.id);
  return employee;
}

export async function signInOnPhone(server, credentials, installationId = randomUUID()) {
  const client = await createApiClient(server.url, (backend) =>
    backend.request(authApi.login, { body: credentials }),
  );
  return registerDevice(client, credentials, installationId);
}

/** From 10:00 to 11:00 on the test day, unless overridden. */
export function createAppointment(manager, assignees, overrides = {}) {
  const body = {
    title: 'Boiler service',
    clientName: 'Hotel Marina',
    address: '4 Quay Road, Ashford',
    startsAt: getTestInstant({ hours: 1 }),
    endsAt: getTestInstant({ hours: 2 }),
    assigneeIds: assignees.map(({ user }) => user.id),
    ...overrides,
  };
  return manager.request(appointmentsApi.create, { body });
}

/** Due at 17:00 on the test day, unless overridden. */
export function createActivity(manager, assignees, overrides = {}) {
  const body = {
    title: 'Collect valves',
    dueAt: getTestInstant({ hours: 8 }),
    assigneeIds: assignees.map(({ user }) => user.id),
    ...overrides,
  };
  return manager.request(activitiesApi.create, { body });
}

/** A valid submission for the default template, on the company's current version. */
export async function buildSubmission(author, appointment, overrides = {}) {
  const template = await author.request(templatesApi.getCurrent, {});
  return {
    localId: randomUUID(),
    appointmentId: appointment.id,
    templateId: template.id,
    templateVersion: template.version,
    values: { work_done: 'Replaced the valve' },
    submittedAt: TEST_START,
    ...overrides,
  };
}

export async function submitReport(author, appointment, overrides = {}) {
  const body = await buildSubmission(author, appointment, overrides);
  return author.request(reportsApi.submit, { body });
}

/** A company with one active employee who is assigned to one appointment. */
export async function createAssignedAppointment(server) {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  const appointment = await createAppointment(manager, [employee]);
  return { manager, employee, appointment };
}
