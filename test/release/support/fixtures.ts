// One record of every type, for the sample requests to refer to.
import { randomUUID } from 'node:crypto';

import { accountsApi } from '@crewdocket/domain/api/accounts';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { companyApi } from '@crewdocket/domain/api/company';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { seriesApi } from '@crewdocket/domain/api/series';
import { vi } from 'vitest';

import {
  createSecondManager,
  generateEmail,
  inviteManager,
  listMessagesTo,
  readLastCode,
} from '@/test/support/accounts';
import { attachFile } from '@/test/support/attachments';
import {
  createActivity,
  createCompany,
  createEmployee,
  signInOnPhone,
  submitReport,
} from '@/test/support/factories';
import { createManagerPhone, createOnPhone } from '@/test/support/phoneAppointments';
import { createPhoto } from '@/test/support/photos';
import { createSeries, listAppointments } from '@/test/support/series';
import { createTimeOff } from '@/test/support/timeOff';
import { createWorkRequest } from '@/test/support/workRequests';

/** The release server uses the real clock, and refuses clock times in the future. */
export const PAST_INSTANT = '2020-03-02T09:00:00.000Z';
export const PAST_RANGE = { from: '2020-03-01T00:00:00.000Z', to: '2020-04-01T00:00:00.000Z' };

async function startClock(manager, employee, { id }) {
  const changeId = randomUUID();
  const body = { status: 'in_progress', changeId, at: PAST_INSTANT };
  await employee.request(appointmentsApi.changeStatus, { params: { id }, body });
  const query = { ...PAST_RANGE, userId: employee.user.id };
  const { runningEntries } = await manager.request(hoursApi.getSummary, { query });
  return { changeId, timeEntry: runningEntries[0] };
}

async function storeOfficeHours(manager, marker) {
  const times = { startedAt: PAST_RANGE.from, stoppedAt: PAST_INSTANT };
  const body = { ...times, userId: manager.user.id, kind: 'other', note: marker };
  await manager.request(hoursApi.createEntry, { body });
  await manager.request(hoursApi.setTravelRule, { body: { maxGapMinutes: 20 } });
}

async function submitReportWithPhoto(employee, appointment, { marker, photo, missingPhoto }) {
  const values = { work_done: marker, photos: [photo.hash, missingPhoto.hash] };
  const { id } = await submitReport(employee, appointment, { values });
  return employee.request(reportsApi.uploadPhoto, { params: { id }, file: photo.file });
}

/** Adds an employee with their own work to the company of `fixture`. */
export async function addEmployeeFixture(server, fixture) {
  const { manager, marker, project, client } = fixture;
  const employee = await createEmployee(manager, { displayName: marker });
  const fields = { title: marker, projectId: project.id, clientId: client.id };
  await createSeries(manager, [employee], fields);
  const [appointment, seriesAppointment] = await listAppointments(manager, {
    assigneeId: employee.user.id,
  });
  const { items: alerts } = await employee.request(alertsApi.list, { query: {} });
  await manager.request(accountsApi.sendEmployeeResetCode, { params: { id: employee.user.id } });

  return {
    ...fixture,
    ...(await startClock(manager, employee, appointment)),
    employee,
    appointment,
    seriesAppointment,
    series: await manager.request(seriesApi.getSummary, { params: { id: seriesAppointment.id } }),
    phoneAppointment: await createOnPhone(employee, { title: marker }),
    attachment: await attachFile(manager, 'appointment', appointment, { name: marker }),
    alert: alerts[0],
    timeOff: await createTimeOff(manager, employee, { lastDate: '2027-03-31', note: marker }),
    resetCode: readLastCode(server, manager.user.email),
    activity: await createActivity(manager, [employee], fields),
    report: await submitReportWithPhoto(employee, appointment, fixture),
    pendingPhone: await signInOnPhone(server, employee.credentials),
  };
}

async function createManagers(server, marker) {
  const manager = await createCompany(server, { name: marker, displayName: marker });
  const { email } = manager.user;
  await vi.waitUntil(() => listMessagesTo(server, email).length > 0, { timeout: 20_000 });
  await manager.request(accountsApi.confirmEmail, { body: { code: readLastCode(server, email) } });

  const unconfirmedManager = await createSecondManager(server, manager);
  const body = { ...unconfirmedManager.credentials, email: generateEmail() };
  await unconfirmedManager.request(accountsApi.changeEmail, { body });
  await unconfirmedManager.request(accountsApi.sendEmailCode, {});
  return { manager, unconfirmedManager, emailCode: readLastCode(server, body.email) };
}

async function importClient(manager, marker) {
  const search = `${marker} imported`;
  const file = new Blob([`Name\n${search}`]);
  const { importId } = await manager.request(clientsApi.import, { file, query: {} });
  const { items } = await manager.request(clientsApi.list, { query: { search } });
  return { clientImport: { id: importId }, importedClient: items[0] };
}

/** Every text in the company contains `marker`. */
export async function createCompanyFixture(server) {
  const marker = `marker${randomUUID().slice(0, 8)}`;
  const managers = await createManagers(server, marker);
  const { manager } = managers;
  const photo = await createPhoto({ width: 32, height: 24 });
  await manager.request(companyApi.setLogo, { file: photo.file });
  await storeOfficeHours(manager, marker);

  const fixture = await addEmployeeFixture(server, {
    ...managers,
    managerPhone: await createManagerPhone(manager),
    marker,
    photo,
    missingPhoto: await createPhoto({ width: 24, height: 32 }),
    client: await manager.request(clientsApi.create, { body: { name: marker } }),
    ...(await importClient(manager, marker)),
    workRequest: await createWorkRequest(manager, { title: marker }),
    project: await manager.request(projectsApi.create, { body: { name: marker } }),
    invitation: await inviteManager(server, manager, `${marker}@example.com`),
  });
  const { items: payments } = await manager.request(licencesApi.listPayments, { query: {} });
  return { ...fixture, payment: payments[0] };
}
