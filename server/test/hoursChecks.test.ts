import { randomUUID } from 'node:crypto';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { usersApi } from '@crewdocket/domain/api/users';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { approveAndPay } from '@/dev/demo/apiClient';
import { queryDatabase } from '@/test/support/databaseQueries';
import { PHONE_RETIREMENTS } from '@/test/support/devices';
import {
  createAppointment,
  createAssignedAppointment,
  signInOnPhone,
  submitReport,
} from '@/test/support/factories';
import {
  correctEntry,
  decideEntry,
  getTotalMinutes,
  getYesterdayInstant as getInstant,
  listChecks,
  recordHours,
  startClock,
  stopClock,
} from '@/test/support/hours';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { createTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem } from '@/test/support/workItems';

import { renderSql } from '../src/db/statement';
import { countEntriesToCheck } from '../src/hours/checks/countEntries';

const server = await setUpTestServer();
const BOTH_DAYS = { from: getInstant('00:00'), to: getTestInstant({ hours: 15 }) };

let manager;
let employee;
let appointment;

beforeEach(async () => {
  ({ manager, employee, appointment } = await createAssignedAppointment(server));
});

async function getFlaggedEntry() {
  return (await listChecks(manager))[0].entry;
}

describe('taps that arrive after a manager ended the clock', () => {
  beforeEach(async () => {
    await startClock(employee, appointment, getInstant('08:00'));
    await correctEntry(manager, await getFlaggedEntry(), { stoppedAt: getInstant('17:00') });
  });

  async function sendLateTaps() {
    await stopClock(employee, appointment, getInstant('10:00'));
    await recordHours(employee, appointment, getInstant('13:00'), getInstant('17:00'));
  }

  test("leave the correction's 9 hours, and are offered beside it", async () => {
    await sendLateTaps();

    expect(await getTotalMinutes(manager)).toBe(540);
    expect((await getFlaggedEntry()).phoneTimes).toEqual([
      { startedAt: getInstant('08:00'), stoppedAt: getInstant('10:00') },
      { startedAt: getInstant('13:00'), stoppedAt: getInstant('17:00') },
    ]);
  });

  test.each([
    ['use_phone', 360],
    ['confirm', 540],
  ])('are settled by %s at %i minutes', async (decision, expectedMinutes) => {
    await sendLateTaps();

    await decideEntry(manager, await getFlaggedEntry(), decision);

    expect(await getTotalMinutes(manager)).toBe(expectedMinutes);
    expect(await listChecks(manager)).toEqual([]);
  });

  test('need no check when they nearly agree', async () => {
    await stopClock(employee, appointment, getInstant('17:03'));

    expect(await listChecks(manager)).toEqual([]);
  });
});

describe("a clock that the next day's Start ended", () => {
  beforeEach(async () => {
    await startClock(employee, appointment, getInstant('08:00'));
    await startClock(
      employee,
      await createAppointment(manager, [employee]),
      getTestInstant({ hours: -1 }),
    );
  });

  test('is not counted', async () => {
    expect(await getTotalMinutes(manager, BOTH_DAYS)).toBe(0);
  });

  test('is still not counted after a correction to 23 h 30', async () => {
    const entry = await correctEntry(manager, await getFlaggedEntry(), {
      startedAt: getInstant('08:30'),
    });

    expect(entry).toMatchObject({ minutes: 0, flag: 'overlong' });
  });

  test('counts once its length is confirmed', async () => {
    await decideEntry(manager, await getFlaggedEntry(), 'confirm');

    expect(await getTotalMinutes(manager, BOTH_DAYS)).toBe(1440);
  });

  test('probably ended when the report was sent', async () => {
    await submitReport(employee, appointment, { submittedAt: getInstant('09:41') });

    expect(await listChecks(manager)).toMatchObject([
      { reason: 'overlong', likelyEnd: { at: getInstant('09:41'), basis: 'report' } },
    ]);
  });
});

test.each([
  [undefined, 0],
  ['confirm', 90],
  ['delete', 0],
])(
  'time added on a phone, after the decision %s, counts %i minutes',
  async (decision, expectedMinutes) => {
    const times = { at: getInstant('08:00'), endedAt: getInstant('09:30') };
    const body = { ...times, changeId: randomUUID(), type: 'proposal', kind: 'other' };
    await employee.request(hoursApi.recordTap, { body });

    await (decision && decideEntry(manager, await getFlaggedEntry(), decision));

    expect(await getTotalMinutes(manager)).toBe(expectedMinutes);
  },
);

describe('a clock from 08:00 to 12:00, and another from 09:00 to 10:00', () => {
  async function recordBothClocks(otherPhone) {
    const otherAppointment = await createAppointment(manager, [employee]);
    await recordHours(employee, appointment, getInstant('08:00'), getInstant('12:00'));
    await recordHours(otherPhone, otherAppointment, getInstant('09:00'), getInstant('10:00'));
  }

  test.each([
    ['confirm', 240],
    ['delete', 120],
  ])('on two phones are settled by %s at %i minutes', async (decision, expectedMinutes) => {
    const secondPhone = await signInOnPhone(server, employee.credentials);
    await approveAndPay(manager, secondPhone.device.id);
    await recordBothClocks(secondPhone);

    await decideEntry(manager, await getFlaggedEntry(), decision);

    expect(await getTotalMinutes(manager)).toBe(expectedMinutes);
    expect(await listChecks(manager)).toEqual([]);
  });

  test('on one phone, which showed the first as ended, need no check', async () => {
    await recordBothClocks(employee);

    expect(await listChecks(manager)).toEqual([]);
  });
});

test('a done appointment is listed until its assignee has an entry on it', async () => {
  const [startedAt, stoppedAt] = [getInstant('08:00'), getInstant('09:30')];
  const done = await createAppointment(manager, [employee], {
    startsAt: startedAt,
    endsAt: stoppedAt,
  });
  await submitReport(employee, done);
  await changeStatus(manager, done, 'done');
  expect(await listChecks(manager)).toMatchObject([
    { reason: 'no_hours', isPlannedTimeFree: true },
  ]);

  const body = {
    userId: employee.user.id,
    kind: 'work',
    appointmentId: done.id,
    startedAt,
    stoppedAt,
  };
  await manager.request(hoursApi.createEntry, { body });

  expect(await listChecks(manager)).toEqual([]);
});

test('an appointment that was started and done within a minute has no hours', async () => {
  await recordHours(employee, appointment, getInstant('08:00:10'), getInstant('08:00:40'));
  await submitReport(employee, appointment);
  await changeStatus(employee, appointment, 'done');

  expect(await listChecks(manager, BOTH_DAYS)).toMatchObject([{ reason: 'no_hours' }]);
});

test('no hours are missed for someone who was away while a colleague did the work', async () => {
  await editItem(manager, appointment, { assigneeIds: [employee.user.id, manager.user.id] });
  await createTimeOff(manager, manager);
  await submitReport(employee, appointment);
  await changeStatus(manager, appointment, 'done');

  expect(await listChecks(manager, BOTH_DAYS)).toMatchObject([{ userId: employee.user.id }]);
});

test('no hours are missed for someone who was given work that a colleague had done', async () => {
  await editItem(manager, appointment, { assigneeIds: [manager.user.id] });
  await submitReport(employee, appointment);
  await changeStatus(manager, appointment, 'done');

  expect(await listChecks(manager, BOTH_DAYS)).toEqual([]);
});

test('a Start that arrives after the deactivation runs only until then', async () => {
  await manager.request(usersApi.deactivate, { params: { id: employee.user.id } });

  const at = getTestInstant({ hours: -1 });
  const body = { changeId: randomUUID(), type: 'start', kind: 'other', at };
  await employee.request(hoursApi.recordTap, { body });

  expect(await listChecks(manager, BOTH_DAYS)).toMatchObject([{ reason: 'cut_off' }]);
});

test("a phone is listed until it syncs after the period's last appointment", async () => {
  server.clock.setTime(getTestInstant({ hours: 8 }));
  expect(await listChecks(manager, BOTH_DAYS)).toMatchObject([{ reason: 'not_synced' }]);

  await employee.request(devicesApi.getCurrent, {});

  expect(await listChecks(manager, BOTH_DAYS)).toEqual([]);
});

test.for(Object.entries(PHONE_RETIREMENTS))(
  'a phone %s is listed until it syncs, also after a hand-over',
  async ([, retirePhone]) => {
    server.clock.setTime(getTestInstant({ hours: 8 }));
    await retirePhone({ manager, employee });
    await editItem(manager, appointment, { assigneeIds: [manager.user.id] });
    expect(await listChecks(manager, BOTH_DAYS)).toMatchObject([{ reason: 'not_synced' }]);

    await employee.request(devicesApi.getCurrent, {});

    expect(await listChecks(manager, BOTH_DAYS)).toEqual([]);
  },
);

test('taps from the future are doubted', async () => {
  await recordHours(
    employee,
    appointment,
    getTestInstant({ hours: -1 }),
    getTestInstant({ hours: 1 }),
  );

  expect(await listChecks(manager, BOTH_DAYS)).toMatchObject([{ reason: 'doubtful_time' }]);
});

test('the count of entries to check includes flagged ones and clocks left running', async () => {
  // Without row-level security this counts every company, so the difference is compared.
  const query = renderSql(
    sql`select (${countEntriesToCheck(sql.placeholder('now'))})::integer as count`,
  ).sql;
  const getCount = async () =>
    (await queryDatabase(server.config.DATABASE_URL, query, [TEST_START]))[0].count;
  const earlierCount = await getCount();

  await startClock(employee, appointment, getInstant('01:00'));
  await startClock(employee, appointment, getInstant('15:00'));

  expect(await getCount()).toBe(earlierCount + 2);
});
