import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { dashboardApi } from '@crewdocket/domain/api/dashboard';
import { beforeEach, describe, expect, test } from 'vitest';

import { signInToConsole } from '@/dev/demo/apiClient';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createCompany,
  createEmployee,
  createPendingEmployee,
  submitReport,
} from '@/test/support/factories';
import { startClock, stopClock } from '@/test/support/hours';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { createTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

function getDashboardAt(manager, instant = TEST_START) {
  server.clock.setTime(instant);
  return manager.request(dashboardApi.get, {});
}

/** Hours are relative to the test start, which is 09:00 in the company's zone. */
function getTimeSpan(startHours: number, endHours: number) {
  return {
    startsAt: getTestInstant({ hours: startHours }),
    endsAt: getTestInstant({ hours: endHours }),
  };
}

function changeStatus(manager, api, { id }, status: string) {
  return manager.request(api.changeStatus, { params: { id }, body: { status } });
}

describe('figures', () => {
  test("today holds the appointments that overlap the company's day", async () => {
    const manager = await createCompany(server);
    const endsAtMidnight = getTimeSpan(-10, -9);
    const firstHalfHour = getTimeSpan(-9, -8.5);
    const severalDays = getTimeSpan(-48, 48);
    const startsAtMidnight = getTimeSpan(15, 15.5);
    for (const span of [
      endsAtMidnight,
      firstHalfHour,
      firstHalfHour,
      severalDays,
      startsAtMidnight,
    ]) {
      await createAppointment(manager, [manager], span);
    }

    expect((await getDashboardAt(manager)).appointmentsToday.planned).toBe(3);
  });

  test('appointments are counted by status, without deleted ones', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await startClock(employee, appointment, TEST_START);
    await changeStatus(
      manager,
      appointmentsApi,
      await createAppointment(manager, [employee]),
      'cancelled',
    );
    const { id } = await createAppointment(manager, [employee]);
    await manager.request(appointmentsApi.delete, { params: { id } });

    const { appointmentsToday } = await getDashboardAt(manager);

    expect(appointmentsToday).toEqual({ planned: 0, in_progress: 1, done: 0, cancelled: 1 });
  });

  test('a shared open activity counts once in the total and once for each assignee', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    await createActivity(manager, [employee, manager]);
    await createActivity(manager, [employee]);
    await changeStatus(manager, activitiesApi, await createActivity(manager, [manager]), 'done');

    expect(await getDashboardAt(manager)).toMatchObject({
      openActivityCount: 2,
      openActivitiesByPerson: [
        { displayName: 'Luca Bell', count: 2 },
        { displayName: 'Marta Reed', count: 1 },
      ],
    });
  });

  test('reports are counted by the local day of receipt, across a clock change', async () => {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    for (const receivedAt of [
      '2027-03-22T23:30+01:00',
      '2027-03-23T00:30+01:00',
      '2027-03-29T00:30+02:00',
    ]) {
      server.clock.setTime(receivedAt);
      await submitReport(employee, appointment);
    }

    const { reportsByDay } = await getDashboardAt(manager, '2027-03-29T12:00+02:00');

    expect(reportsByDay.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  test('overdue work is unfinished work past its end, longest overdue first', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    await createActivity(manager, [employee], { dueAt: TEST_START });
    await createActivity(manager, [employee]);
    await changeStatus(
      manager,
      appointmentsApi,
      await createAppointment(manager, [employee]),
      'cancelled',
    );

    expect(await getDashboardAt(manager, getTestInstant({ hours: 3 }))).toMatchObject({
      overdueAppointmentCount: 1,
      overdueActivityCount: 1,
      overdueItems: [
        { type: 'activity', title: 'Collect valves', assigneeNames: ['Luca Bell'] },
        { type: 'appointment', title: 'Boiler service', assigneeNames: ['Luca Bell'] },
      ],
    });
  });
});

describe('the team now', () => {
  async function createDayWithTwoAppointments() {
    const { manager, employee } = await createAssignedAppointment(server);
    const laterAppointment = await createAppointment(manager, [employee], {
      title: 'Flue inspection',
      ...getTimeSpan(5, 6),
    });
    return { manager, employee, laterAppointment };
  }

  test.each([
    [0, 'Boiler service'],
    [3, 'Flue inspection'],
    [8, 'Flue inspection'],
    [24, undefined],
  ])('%i hours into the day, the current appointment is %s', async (hours, title) => {
    const { manager } = await createDayWithTwoAppointments();

    const { team } = await getDashboardAt(manager, getTestInstant({ hours }));

    expect(team.map(({ appointment }) => appointment?.title)).toEqual([title]);
  });

  test('the appointment with a running clock takes precedence over the schedule', async () => {
    const { manager, employee, laterAppointment } = await createDayWithTwoAppointments();

    await startClock(employee, laterAppointment, TEST_START);

    expect((await getDashboardAt(manager)).team).toMatchObject([
      { appointment: { id: laterAppointment.id } },
    ]);
  });
});

describe("each person's own state on a shared appointment", () => {
  let manager, luca, sara, appointment;

  beforeEach(async () => {
    manager = await createCompany(server);
    luca = await createEmployee(manager);
    sara = await createEmployee(manager, { displayName: 'Sara Conti' });
    appointment = await createAppointment(manager, [luca, sara]);
  });

  async function listStatesAt(offset) {
    const { team } = await getDashboardAt(manager, getTestInstant(offset));
    return team.map(({ state }) => state);
  }

  test('is in progress only for the one who pressed Start', async () => {
    await startClock(luca, appointment, TEST_START);

    expect(await listStatesAt({ minutes: 5 })).toEqual(['in_progress', 'not_started']);
  });

  test('is paused after Stop', async () => {
    await startClock(luca, appointment, getTestInstant({ minutes: -30 }));
    await stopClock(luca, appointment, TEST_START);

    expect(await listStatesAt({ minutes: 5 })).toEqual(['paused', 'not_started']);
  });

  test.each([
    [0, 'planned'],
    [1.5, 'not_started'],
    [5, 'overdue'],
  ])('%d hours into the day, without a Start, is %s', async (hours, state) => {
    expect(await listStatesAt({ hours })).toEqual([state, state]);
  });

  test('is away only during time off', async () => {
    await createTimeOff(manager, luca, { startTime: '13:00' });
    await createTimeOff(manager, sara, { endTime: '12:00' });

    expect(await listStatesAt({ minutes: 5 })).toEqual(['planned', 'away']);
  });
});

describe('reminders', () => {
  test('a pending device appears after 48 hours', async () => {
    const manager = await createCompany(server);
    await createPendingEmployee(manager);

    const before = await getDashboardAt(manager, getTestInstant({ hours: 47 }));
    const after = await getDashboardAt(manager, getTestInstant({ hours: 49 }));

    expect(before.waitingDevices).toEqual([]);
    expect(after.waitingDevices).toMatchObject([{ ownerName: 'Luca Bell' }]);
  });

  test('a licence appears 30 days before it ends', async () => {
    const manager = await createCompany(server);
    await createEmployee(manager);
    // The session from the test start has expired by then.
    server.clock.setTime('2028-02-09T07:00Z');
    const laterSession = await signInToConsole(server.url, manager.credentials);

    const before = await getDashboardAt(laterSession, '2028-02-09T07:00Z');
    const after = await getDashboardAt(laterSession, '2028-02-09T09:00Z');

    expect(before.endingLicences).toEqual([]);
    expect(after.endingLicences).toMatchObject([{ ownerName: 'Luca Bell' }]);
  });
});
