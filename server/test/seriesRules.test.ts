// Changes of a rule that meet what earlier changes left behind.
import { companyApi } from '@crewdocket/domain/api/company';
import { seriesApi } from '@crewdocket/domain/api/series';
import { beforeEach, describe, expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createCompany } from '@/test/support/factories';
import {
  buildSpan,
  createSeries,
  editFollowing,
  extendEndlessSeries,
  formatSpan,
  listDays,
  listAppointments,
} from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem, reloadItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const WEEKLY = { unit: 'week', interval: 1 };
let manager;

beforeEach(async () => {
  manager = await createCompany(server);
});

/** Weekly from Monday 22 March, unless `rule` overrides it. */
async function bookSeries(rule) {
  await createSeries(manager, [manager], { repeat: { ...WEEKLY, ...rule } });
  return listAppointments(manager);
}

async function changeRule(appointment, rule) {
  const repeat = { ...WEEKLY, ...rule };
  return editFollowing(manager, await reloadItem(manager, appointment), { repeat });
}

async function moveFollowing(appointment, date) {
  const span = buildSpan(date, '15:00', '16:00');
  return editFollowing(manager, await reloadItem(manager, appointment), span);
}

describe('an earlier end and then a later one', () => {
  test.each([
    ['edited', (item) => editItem(manager, item, { notes: 'Side door' }), ['04-05', '04-12']],
    ['deleted', (item) => deleteItem(manager, item), ['04-12']],
    ['cancelled', (item) => changeStatus(manager, item, 'cancelled'), ['04-12']],
  ])('do not book a visit again that was %s', async (_name, changeThird, expectedDays) => {
    const [first, , third] = await bookSeries({ count: 4 });
    await changeThird(third);

    await changeRule(first, { until: '2027-03-29' });
    await changeRule(first, { until: '2027-04-12' });

    expect((await listDays(manager, { status: 'planned' })).slice(2)).toEqual(expectedDays);
  });
});

describe('a new pattern', () => {
  test('with fewer weekdays loses no week to a deleted visit', async () => {
    const [monday, wednesday] = await bookSeries({ weekdays: [1, 3, 5], count: 6 });
    await deleteItem(manager, wednesday);

    await changeRule(monday, { weekdays: [2], until: '2027-04-02' });

    expect(await listDays(manager)).toEqual(['03-23', '03-30']);
  });

  test('loses no date to a visit that was deleted under an earlier pattern', async () => {
    const [monday, friday] = await bookSeries({ weekdays: [1, 5], count: 3 });
    await deleteItem(manager, friday);
    await changeRule(monday, { weekdays: [1], until: '2027-03-29' });

    await changeRule(monday, { weekdays: [1, 3], until: '2027-03-29' });

    expect(await listDays(manager)).toEqual(['03-22', '03-24', '03-29']);
  });

  test("moves a monthly visit with its own notes to the month's new day", async () => {
    const [march, april] = await bookSeries({ unit: 'month', count: 2 });
    await editItem(manager, april, { notes: 'Side door' });

    await changeRule(march, { unit: 'month', weekdays: [5], weekOfMonth: -1, count: 2 });

    expect(await listDays(manager)).toEqual(['03-26', '04-30']);
  });

  test('that fits the day to which its first visit was dragged starts there', async () => {
    const [wednesday] = await bookSeries({ weekdays: [3], count: 2 });
    await editItem(manager, wednesday, buildSpan('2027-03-23', '15:00', '16:00'));

    await changeRule(wednesday, { weekdays: [2], until: '2027-03-31' });

    expect(await listDays(manager)).toEqual(['03-23', '03-30']);
  });

  test('moves the last visit of an endless series past the 13 months', async () => {
    const appointments = await bookSeries({ endless: true });

    await changeRule(appointments.at(-2), { weekdays: [4], endless: true });

    expect(formatSpan(await reloadItem(manager, appointments.at(-1)))).toBe('04-13 15:00-16:00');
  });
});

describe('a series that was cancelled from its third visit', () => {
  let first;

  beforeEach(async () => {
    const appointments = await bookSeries({ count: 5 });
    first = appointments[0];
    await manager.request(seriesApi.cancelFollowing, { params: { id: appointments[2].id } });
  });

  async function addWednesdays() {
    const { repeat } = await manager.request(seriesApi.getSummary, { params: { id: first.id } });
    await changeRule(first, { ...repeat, weekdays: [1, 3] });
    return listDays(manager, { status: 'planned' });
  }

  test('gets a new weekday only before the cancellation', async () => {
    expect(await addWednesdays()).toEqual(['03-22', '03-24', '03-29']);
  });

  test('does so too when release 1.1.0 stored it', async () => {
    await queryDatabase(
      server.config.DATABASE_URL,
      `with deleted as (delete from occurrences where series_id = $1)
       update series set unit = 'week', interval = 1 where id = $1`,
      [first.id],
    );

    expect(await addWednesdays()).toEqual(['03-22', '03-24', '03-29']);
  });
});

describe('a new date', () => {
  test.each([
    [{ interval: 2, until: '2027-04-19' }, ['04-06', '04-20']],
    [{ unit: 'month', count: 2 }, ['04-05', '05-05']],
  ])('keeps the later pattern %j', async (laterRule, expectedDays) => {
    const [first, , third] = await bookSeries({ count: 5 });
    await changeRule(third, laterRule);

    await moveFollowing(first, '2027-03-23');

    expect(await listDays(manager)).toEqual(['03-23', '03-30', ...expectedDays]);
  });

  test('does not bring back a weekday that was dropped later', async () => {
    const [first, , third] = await bookSeries({ weekdays: [1, 5], count: 5 });
    await changeRule(third, { weekdays: [1], until: '2027-04-05' });

    await moveFollowing(first, '2027-03-23');

    expect(await listDays(manager)).toEqual(['03-23', '03-26', '03-30', '04-06']);
  });

  test('for one of several weekdays is refused in a week that the series leaves out', async () => {
    const [, friday] = await bookSeries({ interval: 2, weekdays: [1, 5], count: 4 });

    await expect(moveFollowing(friday, '2027-03-30')).rejects.toHaveProperty('fields.startsAt');
  });
});

test("after a change of the company's zone, an endless series continues like its visits", async () => {
  await bookSeries({ unit: 'month', endless: true });
  await manager.request(companyApi.update, { body: { timeZone: 'Asia/Tokyo' } });

  await extendEndlessSeries(server, manager, getTestInstant({ days: 31 }));

  expect((await listAppointments(manager)).slice(-2)).toMatchObject([
    { startsAt: '2028-03-22T14:00:00.000Z' },
    { startsAt: '2028-04-22T14:00:00.000Z' },
  ]);
});
