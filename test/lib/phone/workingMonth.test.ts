// One month of a heating firm in which the features meet, with a restore in the middle.
import { randomUUID } from 'node:crypto';

import { hoursApi } from '@crewdocket/domain/api/hours';
import { planningApi } from '@crewdocket/domain/api/planning';
import { toInstant } from '@crewdocket/domain/rules/zonedTime';
import { beforeAll, expect, test } from 'vitest';

import { queueNewAppointment } from '@/lib/phone/outbox/queueAppointments';
import { createSecondManager } from '@/test/support/accounts';
import { setUpCompanyBackups } from '@/test/support/backups';
import { createClient } from '@/test/support/clients';
import { deactivateEmployee } from '@/test/support/devices';
import { createCompany, createEmployee } from '@/test/support/factories';
import { listChecks } from '@/test/support/hours';
import { buildPhoneFields, reviewAppointment } from '@/test/support/phoneAppointments';
import { buildSpan, createSeries } from '@/test/support/series';
import { TEST_START, TEST_TIME_ZONE } from '@/test/support/testClock';
import { createClosure, createTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';
import { editItem } from '@/test/support/workItems';
import { bookWorkRequest, listOpenRequests } from '@/test/support/workRequests';

import { attemptSync, performAppointment } from './support/recovery';
import { findVisibleAppointment, listServerReports } from './support/scenarios';
import { createSignedInPhone } from './support/testPhone';

const MARCH = {
  from: TEST_START,
  to: toInstant({ date: '2027-04-01', time: '00:00' }, TEST_TIME_ZONE),
};

const server = await setUpTestServer();
const backups = await setUpCompanyBackups(server);
let manager, dispatcher, client, ann, ben;

function beginDay(date) {
  server.clock.setTime(toInstant({ date, time: '09:00' }, TEST_TIME_ZONE));
}

async function hirePerson(displayName) {
  const employee = await createEmployee(manager, { displayName });
  return { ...employee, phone: await createSignedInPhone(server, employee) };
}

async function workOffline({ phone }, appointment, options) {
  server.clock.setTime(appointment.startsAt);
  await phone.engine.sync();
  await performAppointment(server, phone, appointment, options);
}

/** The first of three Mondays ends in a request. The company is closed on the last. */
async function beginSeries() {
  const { appointment } = await createSeries(manager, [ann], {
    ...buildSpan('2027-03-15', '09:00', '11:00'),
    clientId: client.id,
    repeat: { unit: 'week', interval: 1, count: 3, skipClosedDays: true },
  });
  await createClosure(dispatcher, '2027-03-29');
  await workOffline(ann, appointment, { minutes: 120, end: 'return_visit' });
  await ann.phone.engine.sync();
}

async function performReturnVisit() {
  const [request] = await listOpenRequests(dispatcher);
  const fields = { ...buildSpan('2027-03-17', '09:00', '10:00'), title: 'Replace fan' };
  await workOffline(ann, await bookWorkRequest(dispatcher, request, [ann], fields), {
    minutes: 60,
  });
  await ann.phone.engine.sync();
}

async function performCallOut() {
  beginDay('2027-03-18');
  const fields = buildPhoneFields(buildSpan('2027-03-18', '09:00', '10:00'));
  const creation = { id: randomUUID(), fields, startsNow: false };
  await queueNewAppointment(ben.phone.engine, creation);
  await performAppointment(server, ben.phone, findVisibleAppointment(ben.phone, creation), {
    minutes: 45,
  });
  await ben.phone.engine.sync();
  return creation;
}

async function restoreBackup() {
  await backups.restore(manager);
  await backups.endSession(ben.phone);
  await attemptSync(ben.phone);
  await ben.phone.session.signIn(ben.credentials);
  await ben.phone.engine.sync();
  await ann.phone.engine.sync();
}

/** Ben's phone has no signal from the appointment that he covers until after he has left. */
async function coverAndLeave() {
  const period = { firstDate: '2027-03-22', lastDate: '2027-03-26' };
  const { id } = await createTimeOff(manager, ann, period);
  const { items } = await dispatcher.request(planningApi.getTimeOffCover, { params: { id } });
  const [{ work, proposedUserId }] = items;
  const appointment = await editItem(dispatcher, work, { assigneeIds: [proposedUserId] });
  await workOffline(ben, appointment, { minutes: 90 });
  beginDay('2027-03-23');
  await deactivateEmployee({ manager, employee: ben });
  beginDay('2027-03-31');
  await attemptSync(ben.phone);
}

beforeAll(async () => {
  manager = await createCompany(server);
  dispatcher = await createSecondManager(server, manager);
  client = await createClient(manager);
  [ann, ben] = await Promise.all(['Ann', 'Ben'].map(hirePerson));

  await beginSeries();
  await backups.backUp(manager);
  await performReturnVisit();
  const callOut = await performCallOut();
  await restoreBackup();
  await reviewAppointment(dispatcher, callOut, { clientId: client.id });
  await coverAndLeave();
});

test('the timesheet has every minute once', async () => {
  const { people } = await manager.request(hoursApi.getTimesheet, { query: MARCH });

  expect(people).toMatchObject([
    { name: 'Ann', totalMinutes: 120 + 60 },
    { name: 'Ben', totalMinutes: 45 + 90 },
  ]);
});

test('no hours are left to check', async () => {
  beginDay('2027-04-01');

  expect(await listChecks(manager, MARCH)).toEqual([]);
});

test('every report is there once to invoice, under its client', async () => {
  expect(await listServerReports(manager, { clientId: client.id, invoiced: false })).toMatchObject([
    { number: 4, authorName: 'Ben', heading: { title: 'Filter change' } },
    { number: 3, authorName: 'Ben', heading: { title: 'Burst pipe' } },
    { number: 2, authorName: 'Ann', heading: { title: 'Replace fan' } },
    { number: 1, authorName: 'Ann', heading: { title: 'Filter change' } },
  ]);
});
