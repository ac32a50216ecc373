import { randomUUID } from 'node:crypto';

import { accountsApi } from '@crewdocket/domain/api/accounts';
import { companyApi } from '@crewdocket/domain/api/company';
import { historyApi } from '@crewdocket/domain/api/history';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { parse } from 'csv-parse/sync';
import { range, sumBy } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';

import { createAppointment, createAssignedAppointment } from '@/test/support/factories';
import {
  correctEntry,
  decideEntry,
  getTotalMinutes,
  getYesterdayInstant as getInstant,
  listChecks,
  recordHours,
  startClock,
  stopClock,
  YESTERDAY,
} from '@/test/support/hours';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const BOTH_DAYS = { from: YESTERDAY.from, to: getTestInstant({ hours: 15 }) };

let manager;
let employee;
let appointment;

beforeEach(async () => {
  ({ manager, employee, appointment } = await createAssignedAppointment(server));
});

function addEntry(startedAt, stoppedAt, fields = {}) {
  const body = { userId: employee.user.id, kind: 'other', startedAt, stoppedAt, ...fields };
  return manager.request(hoursApi.createEntry, { body });
}

async function getPersonRow() {
  return (await manager.request(hoursApi.getTimesheet, { query: BOTH_DAYS })).people[0];
}

async function readExportedSheet(name) {
  const file = await manager.request(hoursApi.exportXlsx, { query: YESTERDAY });
  return readSheet(Buffer.from(await file.arrayBuffer()), name);
}

test("one phone's late taps leave the clock that runs on another", async () => {
  const second = await createAppointment(manager, [employee]);
  await startClock(employee, second, getInstant('13:00'));

  await recordHours(employee, appointment, getInstant('08:00'), getInstant('10:00'));
  await stopClock(employee, second, getInstant('17:00'));

  expect(await getTotalMinutes(manager)).toBe(360);
});

test("a night's work is split at the company's midnight", async () => {
  await recordHours(employee, appointment, getInstant('22:00'), getTestInstant({ hours: -8 }));

  expect(await getPersonRow()).toMatchObject({ minutesByDay: [120, 60], totalMinutes: 180 });
});

test('hours keep the name of a deleted account', async () => {
  await recordHours(employee, appointment, getInstant('08:00'), getInstant('10:00'));

  await employee.request(accountsApi.deleteAccount, { body: employee.credentials });

  const csv = await manager.request(hoursApi.exportCsv, { query: YESTERDAY });
  const { byPerson } = await manager.request(hoursApi.getSummary, { query: YESTERDAY });
  expect([await getPersonRow(), ...byPerson]).toMatchObject([
    { name: 'Luca Bell' },
    { name: 'Luca Bell' },
  ]);
  expect(await csv.text()).toContain('Luca Bell');
});

test('hours that are added after the account was deleted have its name', async () => {
  const [startsAt, endsAt] = [getInstant('08:00'), getInstant('10:00')];
  await createAppointment(manager, [employee], { startsAt, endsAt });
  await employee.request(accountsApi.deleteAccount, { body: employee.credentials });

  expect(await addEntry(startsAt, endsAt)).toMatchObject({ personName: 'Luca Bell' });
});

describe('travel', () => {
  test('that On my way started ends at Start', async () => {
    const body = {
      changeId: randomUUID(),
      type: 'start',
      kind: 'travel',
      appointmentId: appointment.id,
      at: getInstant('07:35'),
    };
    await employee.request(hoursApi.recordTap, { body });

    await recordHours(employee, appointment, getInstant('08:00'), getInstant('09:00'));

    expect((await getPersonRow()).minutesByKind).toEqual({ work: 60, travel: 25, other: 0 });
  });

  /** Yesterday and today: two hours of work, with a gap of 30 minutes. */
  async function recordDaysWithGaps() {
    const second = await createAppointment(manager, [employee]);
    for (const days of [-1, 0]) {
      const getTime = (hours) => getTestInstant({ days, hours });
      await recordHours(employee, appointment, getTime(-3), getTime(-2));
      await recordHours(employee, second, getTime(-1.5), getTime(-0.5));
    }
  }

  const setRule = (maxGapMinutes) =>
    manager.request(hoursApi.setTravelRule, { body: { maxGapMinutes } });

  test.each([
    [30, [120, 150]],
    [29, [120, 120]],
  ])('in gaps of up to %i minutes counts from today: %j', async (maxGapMinutes, expected) => {
    await recordDaysWithGaps();

    await setRule(maxGapMinutes);

    expect((await getPersonRow()).minutesByDay).toEqual(expected);
  });

  test('in earlier gaps stays when the rule is turned off', async () => {
    await setRule(30);
    await recordDaysWithGaps();
    server.clock.setTime(getTestInstant({ days: 1 }));

    await setRule(0);

    expect((await getPersonRow()).minutesByKind.travel).toBe(30);
  });

  test('in gaps follows the newest rule after a change of time zone', async () => {
    await setRule(30);
    await recordDaysWithGaps();
    await manager.request(companyApi.update, { body: { timeZone: 'Europe/Athens' } });

    await setRule(0);

    expect((await getPersonRow()).minutesByKind.travel).toBe(0);
  });

  test('in a gap stays when the same travel, added on a phone, is declined', async () => {
    await setRule(30);
    await recordDaysWithGaps();
    const times = { at: getTestInstant({ hours: -2 }), endedAt: getTestInstant({ hours: -1.5 }) };
    const body = { ...times, changeId: randomUUID(), type: 'proposal', kind: 'travel' };
    await employee.request(hoursApi.recordTap, { body });

    await decideEntry(manager, (await listChecks(manager, BOTH_DAYS))[0].entry, 'delete');

    expect((await getPersonRow()).minutesByKind.travel).toBe(30);
  });

  test('in a gap can be deleted', async () => {
    await setRule(30);
    await recordDaysWithGaps();
    const { items } = await manager.request(hoursApi.listEntries, { query: BOTH_DAYS });

    await decideEntry(
      manager,
      items.find(({ origin }) => origin === 'gap'),
      'delete',
    );

    expect((await getPersonRow()).minutesByKind.travel).toBe(0);
  });
});

describe("a manager's entry", () => {
  test('is added once when the request is repeated', async () => {
    const { id } = await addEntry(getInstant('08:00'), getInstant('09:00'));

    await addEntry(getInstant('08:00'), getInstant('09:00'), { id });

    expect(await getTotalMinutes(manager)).toBe(60);
  });

  test('is refused when another manager adds the same time at once', async () => {
    await Promise.allSettled(
      range(2).map(() => addEntry(getInstant('08:00'), getInstant('09:00'))),
    );

    expect(await getTotalMinutes(manager)).toBe(60);
  });

  test('counts again when it is restored', async () => {
    const entry = await addEntry(getInstant('08:00'), getInstant('09:00'));
    await decideEntry(manager, entry, 'delete');
    const deleted = await manager.request(hoursApi.getEntry, { params: { id: entry.id } });

    await decideEntry(manager, deleted, 'confirm');

    expect([deleted.minutes, await getTotalMinutes(manager)]).toEqual([0, 60]);
  });

  test('has the old and new times, and who changed them, in its history', async () => {
    const entry = await addEntry(getInstant('08:00'), getInstant('09:00'));
    await correctEntry(manager, entry, { stoppedAt: getInstant('09:30') });

    const query = { recordType: 'time_entry', recordId: entry.id };
    const { items } = await manager.request(historyApi.list, { query });

    const values = [{ field: 'stoppedAt', from: getInstant('09:00'), to: getInstant('09:30') }];
    expect(items[0]).toMatchObject({ actorName: 'Marta Reed', details: { values } });
  });
});

describe('the export', () => {
  test('of sixty entries of 50 minutes sums to 50.00 hours', async () => {
    for (const hours of range(-60, 0)) {
      await addEntry(getTestInstant({ hours }), getTestInstant({ hours, minutes: 50 }));
    }

    const query = { from: getTestInstant({ days: -3 }), to: getTestInstant() };
    const csv = await (await manager.request(hoursApi.exportCsv, { query })).text();

    expect(sumBy(parse(csv, { columns: true }), (row) => Number(row.Hours)).toFixed(2)).toBe(
      '50.00',
    );
  });

  test('has numeric totals by person', async () => {
    await recordHours(employee, appointment, getInstant('08:00'), getInstant('09:30'));
    await addEntry(getInstant('10:00'), getInstant('10:15'));

    expect((await readExportedSheet('Totals'))[1]).toEqual([
      'Luca Bell',
      1.5,
      0,
      0.25,
      1.75,
      105,
      0,
    ]);
  });

  test("has each entry's local times as dates", async () => {
    await recordHours(employee, appointment, getInstant('06:00'), getInstant('12:00'));

    const [, row] = await readExportedSheet('Entries');

    expect(row.slice(4, 8)).toEqual([
      new Date('2027-03-09T06:00Z'),
      new Date('2027-03-09T12:00Z'),
      360,
      6,
    ]);
  });

  test('names a night shift that still runs, whose minutes it lacks', async () => {
    await startClock(employee, appointment, getInstant('22:00'));

    expect((await readExportedSheet('To check'))[1]).toContain('Luca Bell');
  });

  test('says what is still to check', async () => {
    await startClock(employee, appointment, getInstant('08:00'));

    expect((await readExportedSheet('To check'))[1]).toContain(
      'Clock still running, and not counted',
    );
  });
});
