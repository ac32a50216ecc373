// A real pg_dump, a day's work on five phones, and a real pg_restore.
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { mapValues, omit, pick, sortBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { approveAndPay, signInToConsole } from '@/dev/demo/apiClient';
import { buildSubject, queueClockStop, queueTimerStart } from '@/lib/phone/hours/queueTime';
import { hasPendingEntries } from '@/lib/phone/outbox/outbox';
import { dumpDatabase } from '@/test/support/backups';
import { createAppointment, createCompany, createEmployee } from '@/test/support/factories';
import { describePhoto } from '@/test/support/photos';
import { createEmptyDatabase } from '@/test/support/testDatabase';
import { startTestServer } from '@/test/support/testServer';
import { editItem } from '@/test/support/workItems';

import {
  attemptSync,
  getHours,
  getRecoveryNotice,
  passMinutes,
  performAppointment,
  saveTemplateVersion,
} from './support/recovery';
import { createPhotos, listServerReports } from './support/scenarios';
import { createSignedInPhone } from './support/testPhone';

const photos = await createPhotos(14);
const cleanUps = [];
const people = {};
let server;
let manager;
let reportsBefore;
let sessionStatuses;

async function hirePerson(displayName) {
  const employee = await createEmployee(manager, { displayName });
  people[displayName] = { ...employee, phone: await createSignedInPhone(server, employee) };
  return people[displayName];
}

const createTitledAppointment = (title, assignees) =>
  createAppointment(manager, assignees, { title });

/** Returns the function that restores the dump, which is taken after the first appointment. */
async function workOneDay() {
  const unusedPhotos = [...photos];
  async function workOffline({ phone }, appointment, minutes) {
    await phone.engine.sync();
    const content = { minutes, text: appointment.title, photos: unusedPhotos.splice(0, 2) };
    await performAppointment(server, phone, appointment, content);
  }
  async function workOnline(person, appointment, minutes) {
    await workOffline(person, appointment, minutes);
    await person.phone.engine.sync();
  }

  const [ann, ben, cleo, dan] = await Promise.all(['Ann', 'Ben', 'Cleo', 'Dan'].map(hirePerson));
  const planned = await createTitledAppointment('Planned', [ann]);
  const handedOver = await createTitledAppointment('Handed over', [ann]);
  await workOnline(ben, await createTitledAppointment('In the dump', [ben]), 3);
  const restoreDump = await dumpDatabase(server.config.DATABASE_URL, (task) => cleanUps.push(task));

  // Ann finishes before her token rotates, so the dump knows her session.
  await workOnline(ann, planned, 7);
  await saveTemplateVersion(manager);
  const shared = await createTitledAppointment('Shared', [ben, cleo]);
  await workOnline(ben, shared, 120);
  await workOnline(cleo, shared, 45);
  passMinutes(server, 1);
  await queueTimerStart(cleo.phone.engine, buildSubject('other', undefined, 'Stock'));
  passMinutes(server, 30);
  await queueClockStop(cleo.phone.engine);
  await cleo.phone.engine.sync();
  await workOnline(dan, await editItem(manager, handedOver, { assigneeIds: [dan.user.id] }), 60);
  const eva = await hirePerson('Eva');
  await workOnline(eva, await createTitledAppointment('First day', [eva]), 90);
  await workOffline(dan, await createTitledAppointment('Still queued', [dan]), 25);
  return restoreDump;
}

async function replaceServer(restoreDump) {
  const database = await createEmptyDatabase();
  await restoreDump(database.url);
  const restored = await startTestServer({ database });
  cleanUps.push(restored.stop);
  restored.clock.setTime(server.clock.getTime().toISOString());
  manager = await signInToConsole(restored.url, manager.credentials);
  for (const { phone } of Object.values(people)) {
    phone.sendRequest = (url, init) => fetch(url.replace(server.url, restored.url), init);
    await attemptSync(phone);
  }
}

async function signInAgain() {
  const { Ben, Cleo, Dan, Eva } = people;
  const companyCode = manager.company.joinCode;
  await Eva.phone.session.joinCompany({ ...Eva.credentials, companyCode, displayName: 'Eva' });
  await approveAndPay(manager, Eva.phone.state.device.id);
  await Promise.all([Ben, Cleo, Dan].map((each) => each.phone.session.signIn(each.credentials)));
  await Promise.all([Ben, Cleo, Eva].map(({ phone }) => phone.engine.sync()));
  // Last, because his new report would otherwise take the number of Eva's.
  await Dan.phone.engine.sync();
}

beforeAll(async () => {
  server = await startTestServer();
  cleanUps.push(server.stop);
  manager = await createCompany(server);
  const restoreDump = await workOneDay();
  reportsBefore = await listServerReports(manager);

  await replaceServer(restoreDump);
  sessionStatuses = mapValues(people, ({ phone }) => phone.sessionStatus);
  await signInAgain();
}, 120_000);

afterAll(() => Promise.all(cleanUps.map((cleanUp) => cleanUp())));

test('the restore signs out every phone whose token has rotated', () => {
  expect(sessionStatuses.Ann).toBe('signedIn');
  expect(new Set(Object.values(omit(sessionStatuses, ['Ann'])))).toEqual(new Set(['signedOut']));
});

test('every report is there once, with its number and times', async () => {
  const fields = ['localId', 'number', 'authorName', 'heading', 'templateId', 'receivedAt'];

  expect(await listServerReports(manager)).toMatchObject([
    { number: 7, authorName: 'Dan', heading: { title: 'Still queued' }, recoveredAt: null },
    ...reportsBefore.map((report) => pick(report, [...fields, 'submittedAt'])),
  ]);
});

test('every photo is there once, byte for byte', async () => {
  const hashes = [];
  for (const { id } of sortBy(await listServerReports(manager), ['number'])) {
    const { values } = await manager.request(reportsApi.get, { params: { id } });
    for (const hash of values.photos) {
      const file = await manager.request(reportsApi.getPhoto, { params: { id, hash }, query: {} });
      hashes.push(describePhoto(Buffer.from(await file.arrayBuffer())).hash);
    }
  }

  expect(hashes).toEqual(photos.map(({ hash }) => hash));
});

test('every minute is there once', async () => {
  const { byPerson } = await getHours(manager);
  const getMinutes = ({ phone }) => byPerson.find(({ id }) => id === phone.engine.userId).minutes;

  expect(mapValues(people, getMinutes)).toEqual({ Ann: 7, Ben: 123, Cleo: 75, Dan: 85, Eva: 90 });
});

test('every appointment that was worked on is done, with its crew', async () => {
  const { items } = await manager.request(appointmentsApi.list, { query: { status: 'done' } });
  const crews = items.map(({ title, assignees }) =>
    [title, ...assignees.map(({ displayName }) => displayName).sort()].join(', '),
  );

  expect(crews.sort()).toEqual([
    'First day, Eva',
    'Handed over, Dan',
    'In the dump, Ben',
    'Planned, Ann',
    'Shared, Ben, Cleo',
    'Still queued, Dan',
  ]);
});

test('the office gets one notice', async () => {
  expect(await getRecoveryNotice(manager)).toMatchObject({
    personNames: ['Ann', 'Ben', 'Cleo', 'Dan', 'Eva'],
    reportCount: 5,
    renumberedCount: 0,
    appointmentCount: 4,
    templateCount: 1,
  });
});

test('no phone is left with unsent work or a message', () => {
  const states = Object.values(people).map(({ phone }) => phone.state);

  expect(states.some(hasPendingEntries)).toBe(false);
  expect(states.flatMap(({ notices }) => notices)).toEqual([]);
});
