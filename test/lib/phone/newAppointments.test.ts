import { randomUUID } from 'node:crypto';

import { hoursToMilliseconds } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  buildSubject,
  queueClockStop,
  queueProposal,
  queueTimerStart,
} from '@/lib/phone/hours/queueTime';
import { hasPendingEntries } from '@/lib/phone/outbox/outbox';
import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import {
  queueAppointmentEdit,
  queueNewAppointment,
  queueAppointmentEnd,
  queueWithdrawal,
} from '@/lib/phone/outbox/queueAppointments';
import { replacePhone } from '@/test/support/devices';
import { getTotalMinutes, listChecks } from '@/test/support/hours';
import { buildPhoneFields } from '@/test/support/phoneAppointments';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { listOpenRequests } from '@/test/support/workRequests';

import {
  CREATION_REQUEST,
  dropResponse,
  interceptRequests,
  respondWithError,
} from './support/networkFaults';
import {
  createPhoneScenario,
  createPhotos,
  deleteAppointment,
  editAppointment,
  fillDraft,
  findVisibleAppointment,
  getServerAppointment,
  listServerReports,
  queueReport,
} from './support/scenarios';

const server = await setUpTestServer();
const photos = await createPhotos(1);
const id = randomUUID();
const TODAY = { from: TEST_START, to: getTestInstant({ hours: 12 }) };
let scenario, manager, phone;

beforeEach(async () => {
  scenario = await createPhoneScenario(server);
  ({ manager, phone } = scenario);
  server.clock.setTime(TEST_START);
});

function getCallOut() {
  return findVisibleAppointment(phone, { id });
}

function addCallOut({ startsNow = false } = {}) {
  return queueNewAppointment(phone.engine, { id, fields: buildPhoneFields(), startsNow });
}

function editCallOut(changes = {}) {
  return queueAppointmentEdit(phone.engine, getCallOut(), { ...getCallOut(), ...changes });
}

/** Queues a whole call-out of 10 minutes. */
async function performCallOut() {
  await addCallOut({ startsNow: true });
  await queueReport(phone, getCallOut(), { photos });
  server.clock.setTime(getTestInstant({ minutes: 10 }));
  await queueAppointmentEnd(phone.engine, getCallOut(), { end: 'return_visit', note: 'New valve' });
}

async function expectCallOutDelivered() {
  expect(await getServerAppointment(manager, { id })).toMatchObject({ status: 'done' });
  expect(await listServerReports(manager)).toMatchObject([
    { appointmentId: id, missingPhotos: [] },
  ]);
  expect(await getTotalMinutes(manager, TODAY)).toBe(10);
  expect(await listOpenRequests(manager)).toMatchObject([
    { followUpNotes: [{ text: 'New valve' }] },
  ]);
}

async function syncWithRefusedCreation() {
  phone.sendRequest = interceptRequests(CREATION_REQUEST, respondWithError('invalid_input'));
  await phone.engine.sync();
  phone.sendRequest = fetch;
}

async function syncWithLostCreationResponse() {
  phone.sendRequest = interceptRequests(CREATION_REQUEST, dropResponse);
  await phone.engine.sync();
  phone.sendRequest = fetch;
}

test('an appointment with its clock, report, photo and end arrives in one sync after a restart', async () => {
  await performCallOut();
  await phone.launch();

  await phone.engine.sync();

  await expectCallOutDelivered();
});

test('a replaced phone still delivers it', async () => {
  await performCallOut();
  await replacePhone(scenario);

  await phone.engine.sync();

  await expectCallOutDelivered();
});

test('an appointment for now gets the right time from a phone whose clock is wrong', async () => {
  server.clock.setTime(getTestInstant({ minutes: 0.25 }));
  phone.clockErrorMs = hoursToMilliseconds(-24 * 20);
  await addCallOut({ startsNow: true });

  await phone.engine.sync();

  expect(await getServerAppointment(manager, { id })).toMatchObject({ startsAt: TEST_START });
});

test('an appointment that the office deletes leaves the phone', async () => {
  await addCallOut();
  await phone.engine.sync();
  await deleteAppointment(manager, { id });

  await phone.engine.sync();

  expect(getCallOut()).toBeUndefined();
});

test('withdrawing an appointment removes its draft without a notice', async () => {
  await addCallOut();
  await fillDraft(phone, getCallOut());

  await queueWithdrawal(phone.engine, getCallOut());
  await phone.engine.sync();

  expect(phone.state).toMatchObject({ reports: [], actions: [], notices: [] });
});

describe('the notice about a refused edit', () => {
  beforeEach(async () => {
    await addCallOut();
    await phone.engine.sync();
    await editAppointment(manager, getCallOut(), { notes: 'Ring first' });
    await editCallOut({ notes: 'Gate code 4471' });
    await phone.engine.sync();
  });

  test('repeats what was typed', () => {
    expect(phone.noticeTexts[0]).toContain('You had entered: Gate code 4471');
  });

  test('outlasts a sign-out', async () => {
    await phone.session.signOut();
    await phone.session.signIn(scenario.employee.credentials);

    expect(phone.noticeTexts[0]).toContain('You had entered: Gate code 4471');
  });
});

describe('when the server refuses a new appointment', () => {
  test('its report and hours are kept through a sign-out, and can still be sent', async () => {
    await performCallOut();
    await syncWithRefusedCreation();
    await phone.session.signOut();
    await phone.session.signIn(scenario.employee.credentials);
    await phone.engine.sync();

    await editCallOut();
    await phone.engine.sync();

    await expectCallOutDelivered();
  });

  test('nothing is retried until the user acts', async () => {
    await performCallOut();

    await syncWithRefusedCreation();

    expect(hasPendingEntries(phone.state)).toBe(false);
  });

  test('later work on other appointments is sent', async () => {
    await performCallOut();
    await queueWorkCommand(phone.engine, 'startAppointment', scenario.appointment.id);

    await syncWithRefusedCreation();

    expect((await getServerAppointment(manager, scenario.appointment)).status).toBe('in_progress');
  });

  test('a correction supersedes the edits that waited behind it', async () => {
    await addCallOut();
    await editCallOut({ title: 'Leak' });
    await syncWithRefusedCreation();

    await editCallOut({ title: 'Burst pipe' });
    await phone.engine.sync();

    expect(await getServerAppointment(manager, { id })).toMatchObject({ title: 'Burst pipe' });
  });

  async function withdrawCallOut() {
    await syncWithRefusedCreation();
    await queueWithdrawal(phone.engine, getCallOut());
    // The first sync releases the entries that waited for the creation.
    await phone.engine.sync();
    await phone.engine.sync();
  }

  test('a withdrawal keeps the travel to it', async () => {
    await addCallOut();
    await queueTimerStart(phone.engine, buildSubject('travel', getCallOut()));
    server.clock.setTime(getTestInstant({ minutes: 10 }));
    await queueClockStop(phone.engine);

    await withdrawCallOut();

    expect(await getTotalMinutes(manager, TODAY)).toBe(10);
  });

  test('a withdrawal keeps the time added to it, as other work', async () => {
    await addCallOut();
    const subject = buildSubject('work', getCallOut());
    const times = { startedAt: getTestInstant({ minutes: -30 }), stoppedAt: TEST_START };
    await queueProposal(phone.engine, { ...subject, ...times });

    await withdrawCallOut();

    expect(await listChecks(manager, { ...TODAY, from: times.startedAt })).toMatchObject([
      { entry: { ...times, kind: 'other', note: subject.title } },
    ]);
  });

  test('a withdrawal empties the outbox', async () => {
    await addCallOut();
    await queueWithdrawal(phone.engine, getCallOut());
    await syncWithRefusedCreation();

    await phone.engine.sync();

    expect(phone.state).toMatchObject({ actions: [], notices: [] });
  });
});

describe('when the server stores a new appointment and then refuses its repeat', () => {
  async function storeAndRefuse() {
    await syncWithLostCreationResponse();
    await syncWithRefusedCreation();
  }

  test('an edit that waited behind it arrives', async () => {
    await addCallOut();
    await editCallOut({ notes: 'Gate code 4471' });
    await storeAndRefuse();

    await editCallOut();
    await phone.engine.sync();

    expect(await getServerAppointment(manager, { id })).toMatchObject({ notes: 'Gate code 4471' });
  });

  test('a correction arrives ahead of the Start that would forbid it', async () => {
    await performCallOut();
    await storeAndRefuse();

    await editCallOut({ title: 'Frozen pipe' });
    await phone.launch();
    await phone.engine.sync();

    expect(await getServerAppointment(manager, { id })).toMatchObject({
      title: 'Frozen pipe',
      status: 'done',
    });
  });

  test.for([
    { stored: 'the first version', attempts: [storeAndRefuse, syncWithRefusedCreation] },
    { stored: 'a correction', attempts: [syncWithRefusedCreation, storeAndRefuse] },
  ])('the last correction arrives without a notice, if it stored $stored', async ({ attempts }) => {
    await addCallOut();
    await attempts[0]();
    await editCallOut({ title: 'Leak', notes: 'Wrong house' });
    await attempts[1]();

    await editCallOut({ title: 'Frozen pipe', notes: '' });
    await phone.engine.sync();

    expect(await getServerAppointment(manager, { id })).toMatchObject({
      title: 'Frozen pipe',
      notes: '',
    });
    expect(phone.noticeTexts).toEqual([]);
  });

  test("a correction keeps the office's change of another field", async () => {
    await addCallOut();
    await storeAndRefuse();
    await editAppointment(manager, getCallOut(), { notes: 'Ring first' });

    await editCallOut({ title: 'Frozen pipe' });
    await phone.engine.sync();

    expect(await getServerAppointment(manager, { id })).toMatchObject({
      title: 'Frozen pipe',
      notes: 'Ring first',
    });
  });

  test('a correction that conflicts with the office is repeated in a notice', async () => {
    await addCallOut();
    await storeAndRefuse();
    await editAppointment(manager, getCallOut(), { notes: 'Ring first' });

    await editCallOut({ notes: 'Gate code 4471' });
    await phone.engine.sync();

    expect(phone.noticeTexts[0]).toContain('You had entered: Gate code 4471');
  });
});
