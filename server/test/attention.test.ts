import { dashboardApi } from '@crewdocket/domain/api/dashboard';
import { beforeEach, describe, expect, test } from 'vitest';

import { createConfirmedManager } from '@/test/support/accounts';
import { createAssignedAppointment, createPendingEmployee } from '@/test/support/factories';
import { startClock } from '@/test/support/hours';
import { createClientReport } from '@/test/support/mail';
import { setUpMailQueue } from '@/test/support/mailQueue';
import { createOnPhone, reviewAppointment } from '@/test/support/phoneAppointments';
import { createPhoto } from '@/test/support/photos';
import {
  createServiceAppointment,
  submitServiceReport,
  voidReport,
} from '@/test/support/reportFixtures';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { createTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';
import { createWorkRequest, postponeAppointment } from '@/test/support/workRequests';

const server = await setUpTestServer();
const { processDueMail } = setUpMailQueue(server);
let manager, employee, appointment;

// The appointment is from 10:00 to 11:00, and it is 09:00.
beforeEach(async () => {
  ({ manager, employee, appointment } = await createAssignedAppointment(server));
});

function getAttention(offset = {}) {
  server.clock.setTime(getTestInstant({ minutes: 1, ...offset }));
  return manager.request(dashboardApi.getAttention, {});
}

describe('an appointment', () => {
  test.each([
    [{ minutes: 74 }, 0],
    [{ minutes: 76 }, 1],
    [{ days: 1 }, 0],
  ])('that is unstarted after %j is listed %i times', async (offset, expectedCount) => {
    expect((await getAttention(offset)).unstartedAppointments).toHaveLength(expectedCount);
  });

  test('that was started is not listed as unstarted', async () => {
    await startClock(employee, appointment, TEST_START);

    expect((await getAttention({ minutes: 76 })).unstartedAppointments).toEqual([]);
  });

  test('from a phone is listed above the earlier ones that nobody reviewed', async () => {
    const earlier = await createOnPhone(employee, { startsAt: TEST_START });
    const { id } = await createOnPhone(employee);

    expect((await getAttention()).phoneAppointments).toMatchObject([{ id }, { id: earlier.id }]);
  });

  test('from a phone is listed until it is reviewed', async () => {
    await reviewAppointment(manager, await createOnPhone(employee));
    const { id } = await createOnPhone(employee);

    expect((await getAttention()).phoneAppointments).toMatchObject([
      { id, client: 'Elm Court', assignees: [{ displayName: 'Luca Bell' }] },
    ]);
  });
});

describe('time off', () => {
  test('is listed with the appointments that it hits', async () => {
    const timeOff = await createTimeOff(manager, employee);

    expect((await getAttention()).uncoveredTimeOff).toEqual([
      { timeOff, displayName: 'Luca Bell', appointmentCount: 1 },
    ]);
  });

  test('that begins after the appointment is not listed', async () => {
    await createTimeOff(manager, employee, { startTime: '11:00' });

    expect((await getAttention()).uncoveredTimeOff).toEqual([]);
  });

  test('whose appointment was postponed is not listed', async () => {
    await createTimeOff(manager, employee);
    await postponeAppointment(manager, appointment);

    expect((await getAttention()).uncoveredTimeOff).toEqual([]);
  });
});

test.each([
  [{}, 0, ['newRequests']],
  [{}, 8, []],
  [{ reason: 'waiting_for_parts' }, 0, []],
  [{ dueDate: '2027-03-11' }, 0, ['newRequests']],
  [{ dueDate: '2027-03-11' }, 1, ['lateRequests']],
  [{ dueDate: '2027-03-11', reason: 'waiting_for_parts' }, 8, ['lateRequests']],
])('a request with %j is after %i days in %j', async (fields, days, expectedNames) => {
  await createWorkRequest(manager, fields);

  const attention = await getAttention({ days });

  const names = ['newRequests', 'lateRequests'].filter((name) => attention[name].length > 0);
  expect(names).toEqual(expectedNames);
});

test('a flagged report is listed, unless it is void', async () => {
  const scenario = await createServiceAppointment(server);
  manager = scenario.manager;
  await submitServiceReport(scenario);
  await voidReport(manager, await submitServiceReport(scenario, { co: 450 }));
  const { id, flaggedLabels } = await submitServiceReport(scenario, { co: 450 });

  expect((await getAttention()).flaggedReports).toMatchObject([{ id, flaggedLabels }]);
});

test("a report's held mail is listed with its cause", async () => {
  manager = await createConfirmedManager(server);
  const values = { work_done: 'Valve', photos: [(await createPhoto()).hash] };
  const { report } = await createClientReport(manager, { getsAutomaticMail: true }, { values });
  server.clock.setTime(getTestInstant({ days: 2 }));

  await processDueMail(manager);

  expect((await getAttention({ days: 2 })).mailProblems).toMatchObject([
    { status: 'held', obstacle: 'photos_overdue', report: { id: report.id, number: 1 } },
  ]);
});

test('a clock that was left running counts as hours to check', async () => {
  await startClock(employee, appointment, TEST_START);

  expect((await getAttention({ hours: 13 })).hoursToCheckCount).toBe(1);
});

test('a phone is listed as soon as it waits for approval', async () => {
  await createPendingEmployee(manager, { displayName: 'Sara Conti' });

  expect((await getAttention()).pendingDevices).toMatchObject([{ ownerName: 'Sara Conti' }]);
});
