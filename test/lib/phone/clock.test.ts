import { hoursApi } from '@crewdocket/domain/api/hours';
import { usersApi } from '@crewdocket/domain/api/users';
import { findRunningEntry } from '@crewdocket/domain/rules/hours/deriveEntries';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildVisibleAgenda, buildVisibleEntries } from '@/lib/phone/agenda/overlay';
import { buildSubject, queueClockStop, queueProposal } from '@/lib/phone/hours/queueTime';
import { listHoursDays } from '@/lib/phone/hours/weekHours';
import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { createAppointment } from '@/test/support/factories';
import { correctEntry, getTotalMinutes, listChecks } from '@/test/support/hours';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { deleteItem, editItem } from '@/test/support/workItems';

import { dropRequest, interceptRequests } from './support/networkFaults';
import {
  createPhoneScenario,
  findVisibleAppointment,
  listServerReports,
  queueReport,
} from './support/scenarios';

const server = await setUpTestServer();
const TODAY = { from: TEST_START, to: getTestInstant({ hours: 15 }) };
const YEAR_MS = 365 * millisecondsInDay;

let manager;
let employee;
let appointment;
let phone;

beforeEach(async () => {
  ({ manager, employee, appointment, phone } = await createPhoneScenario(server));
});

/** A few seconds into the minute, so that the error of measuring the clock cannot cross one. */
function setMinute(minutes) {
  server.clock.setTime(getTestInstant({ minutes: minutes + 0.25 }));
}

function startAt(minute, { id } = appointment) {
  setMinute(minute);
  return queueWorkCommand(phone.engine, 'startAppointment', id);
}

function stopAt(minute) {
  setMinute(minute);
  return queueClockStop(phone.engine);
}

function findRunningClock() {
  return findRunningEntry(buildVisibleEntries(phone.state, phone.engine.userId));
}

async function deactivateAndSignInAgain() {
  const input = { params: { id: employee.user.id } };
  await manager.request(usersApi.deactivate, input);
  await manager.request(usersApi.reactivate, input);
  await phone.session.signIn(employee.credentials);
}

async function syncAndGetMinutes() {
  await phone.engine.sync();
  return getTotalMinutes(manager, TODAY);
}

describe.each([
  ['a day ahead', millisecondsInDay],
  ['an hour ahead', millisecondsInHour],
  ['a year behind', -YEAR_MS],
])('a clock that is %s', (_title, clockErrorMs) => {
  async function workSixHours(second) {
    await startAt(0);
    await stopAt(120);
    await startAt(150, second);
    await stopAt(390);
  }

  test('changes no hours, and raises no doubt, once a sync has measured it', async () => {
    const second = await createAppointment(manager, [employee]);
    phone.clockErrorMs = clockErrorMs;
    await phone.engine.sync();
    await phone.launch();

    await workSixHours(second);

    expect(await syncAndGetMinutes()).toBe(360);
    expect(await listChecks(manager, TODAY)).toEqual([]);
  });

  test('changes no hours when it went wrong after the last sync', async () => {
    const second = await createAppointment(manager, [employee]);
    await phone.engine.sync();
    phone.clockErrorMs = clockErrorMs;

    await workSixHours(second);

    expect(await syncAndGetMinutes()).toBe(360);
  });
});

describe('with a clock that is a year behind', () => {
  beforeEach(() => {
    phone.clockErrorMs = -YEAR_MS;
  });

  test("the agenda is today's", async () => {
    await phone.engine.sync();

    expect(findVisibleAppointment(phone, appointment)).toMatchObject({ title: 'Boiler service' });
  });

  test('a queued report gets its real time', async () => {
    setMinute(30);
    await queueReport(phone, appointment);

    await phone.engine.sync();

    expect((await listServerReports(manager))[0].submittedAt).toMatch('2027-03-10T08:30');
  });

  test("a reminder is scheduled by the device's clock", async () => {
    setMinute(0);
    await phone.engine.sync();

    const [{ triggerAt }] = phone.notifications.scheduled.values();
    const expectedMs = Date.parse(getTestInstant({ minutes: 30 })) - YEAR_MS;
    expect(Math.abs(Date.parse(triggerAt) - expectedMs)).toBeLessThan(15_000);
  });
});

describe('a clock that is set back between Start and Stop', () => {
  beforeEach(async () => {
    await startAt(0);
    phone.clockErrorMs = -millisecondsInDay;
    await stopAt(120);
  });

  test('still stops', () => {
    expect(findRunningClock()).toBeUndefined();
  });

  test('changes no hours', async () => {
    expect(await syncAndGetMinutes()).toBe(120);
  });
});

test('a clock that changes while a Start still waits to be sent changes no hours', async () => {
  await startAt(0);
  setMinute(60);
  phone.sendRequest = interceptRequests(/\/status$/, dropRequest);
  await phone.engine.sync();
  phone.sendRequest = fetch;

  phone.clockErrorMs = millisecondsInDay;
  await stopAt(120);

  expect(await syncAndGetMinutes()).toBe(120);
});

test('times that a changed clock leaves open to two readings go to the office for a check', async () => {
  await startAt(0);
  phone.clockErrorMs = millisecondsInHour;
  await stopAt(60);
  setMinute(300);

  await phone.engine.sync();

  expect(await listChecks(manager, TODAY)).toMatchObject([{ reason: 'doubtful_time' }]);
});

test('a clock that drifts by 12 seconds raises no doubt', async () => {
  await startAt(0);
  phone.clockErrorMs = 12_000;
  await stopAt(60);
  await phone.engine.sync();

  expect(await listChecks(manager, TODAY)).toEqual([]);
});

test('a clock that fell an hour behind before an online Start changes no hours', async () => {
  phone.clockErrorMs = -millisecondsInHour;
  await startAt(180);
  await phone.engine.sync();
  await stopAt(300);

  expect(await syncAndGetMinutes()).toBe(120);
});

test('My hours asks for the time of an appointment that was started and done within a minute', async () => {
  await startAt(0);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);

  const agenda = buildVisibleAgenda(phone.state, phone.engine.userId);
  const [day] = listHoursDays(agenda, TODAY, server.clock.getTime());

  expect(day.appointmentsWithoutHours).toMatchObject([{ id: appointment.id }]);
});

describe('a clock that a deactivation ended', () => {
  beforeEach(async () => {
    await startAt(0);
    await phone.engine.sync();
    setMinute(60);
    await deactivateAndSignInAgain();
    await phone.engine.sync();
    setMinute(420);
  });

  test('is not extended by a refused Mark done', async () => {
    await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);

    expect(await syncAndGetMinutes()).toBe(60);
  });

  test('is not extended by Mark done after added time', async () => {
    const [startedAt, stoppedAt] = [getTestInstant({ hours: 2 }), getTestInstant({ hours: 3 })];
    await queueProposal(phone.engine, {
      ...buildSubject('work', appointment),
      startedAt,
      stoppedAt,
    });
    await queueReport(phone, appointment);
    await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);

    expect(await syncAndGetMinutes()).toBe(60);
  });
});

test('a Start 150 ms after Stop leaves the clock stopped', async () => {
  await startAt(0);
  const stoppedAtMs = Date.parse(getTestInstant({ hours: 1 }));
  phone.clock.getTime = () => new Date(stoppedAtMs);
  await queueClockStop(phone.engine);

  phone.clock.getTime = () => new Date(stoppedAtMs + 150);
  await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);

  expect(findRunningClock()).toBeUndefined();
});

test.each([
  ['reassigned', (item) => editItem(manager, item, { assigneeIds: [manager.user.id] })],
  ['deleted', (item) => deleteItem(manager, item)],
])('the clock of a %s appointment can still be stopped', async (_title, changeAppointment) => {
  await startAt(0);
  await phone.engine.sync();
  await changeAppointment(appointment);
  await phone.engine.sync();

  await stopAt(45);

  expect(await syncAndGetMinutes()).toBe(45);
});

test('a refused Mark done keeps the hour before it', async () => {
  await startAt(0);
  setMinute(60);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);
  setMinute(300);

  expect(await syncAndGetMinutes()).toBe(60);
});

test("a deactivation's end of the clock yields to the Stop that was queued", async () => {
  await startAt(0);
  await phone.engine.sync();
  await stopAt(1);
  setMinute(360);
  await deactivateAndSignInAgain();

  expect(await syncAndGetMinutes()).toBe(1);
});

test('Mark done after the office ended the clock is no disagreement', async () => {
  await startAt(0);
  await phone.engine.sync();
  setMinute(300);
  const { runningEntries } = await manager.request(hoursApi.getSummary, { query: TODAY });
  await correctEntry(manager, runningEntries[0], { stoppedAt: getTestInstant({ hours: 2 }) });
  await phone.engine.sync();

  await queueReport(phone, appointment);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);
  await phone.engine.sync();

  expect(await listChecks(manager, TODAY)).toEqual([]);
});
