import { planningApi } from '@crewdocket/domain/api/planning';
import { usersApi } from '@crewdocket/domain/api/users';
import { beforeEach, describe, expect, test } from 'vitest';

import { canTakeOver } from '@/lib/console/planner/coverChoices';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import {
  buildSpan,
  createSeries,
  extendEndlessSeries,
  listAppointments,
} from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { createClosure, createTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const YESTERDAY = buildSpan('2027-03-09', '10:00', '11:00');
let manager, luca, ana, sara;

beforeEach(async () => {
  ({ manager, employee: luca } = await createAssignedAppointment(server));
  ana = await createEmployee(manager, { displayName: 'Ana Pires' });
  sara = await createEmployee(manager, { displayName: 'Sara Conti' });
});

function getCover({ id }) {
  return manager.request(planningApi.getTimeOffCover, { params: { id } });
}

describe('the cover for time off', () => {
  async function listProposedIds(timeOffFields) {
    const { items } = await getCover(await createTimeOff(manager, luca, timeOffFields));
    return items.map(({ proposedUserId }) => proposedUserId);
  }

  test('prefers a colleague who knows the client', async () => {
    const earlier = await createAppointment(manager, [sara], YESTERDAY);
    await submitReport(sara, earlier);
    await changeStatus(sara, earlier, 'done');

    expect(await listProposedIds()).toEqual([sara.user.id]);
  });

  test('proposes nobody who is busy, away or without a phone', async () => {
    await createAppointment(manager, [ana]);
    await createTimeOff(manager, sara);

    expect(await listProposedIds()).toEqual([null]);
  });

  test('proposes To schedule when nobody is free, unless a colleague shares the appointment', async () => {
    await createAppointment(manager, [luca, ana, sara], buildSpan('2027-03-10', '10:30', '11:30'));

    const { items } = await getCover(await createTimeOff(manager, luca));

    expect(items).toMatchObject([{ proposedAction: 'postpone' }, { proposedAction: 'keep' }]);
  });

  test('does not give one colleague two appointments at once', async () => {
    await createAppointment(manager, [luca]);
    await createTimeOff(manager, ana);

    expect(await listProposedIds()).toEqual([sara.user.id, null]);
  });

  test('leaves out a past appointment that is reported but not marked done', async () => {
    await submitReport(luca, await createAppointment(manager, [luca], YESTERDAY));

    expect(await listProposedIds({ firstDate: '2027-03-09', lastDate: '2027-03-09' })).toEqual([]);
  });

  test('of an afternoon leaves out the morning', async () => {
    expect(await listProposedIds({ startTime: '11:00' })).toEqual([]);
  });
});

test('a closure proposes to cancel, except in a series that keeps closed days', async () => {
  const repeat = { unit: 'week', interval: 1, count: 2, skipClosedDays: false };
  await createSeries(manager, [ana], { ...buildSpan('2027-03-12', '10:00', '11:00'), repeat });

  const cover = await getCover(await createClosure(manager, '2027-03-10', '2027-03-12'));

  expect(cover).toMatchObject({
    items: [{ proposedAction: 'cancel' }, { proposedAction: 'keep' }],
    nextOpenDate: '2027-03-15',
  });
});

test('a closure does not propose to cancel a reported appointment', async () => {
  const [appointment] = await listAppointments(manager);
  await submitReport(luca, appointment);

  const { items } = await getCover(await createClosure(manager, '2027-03-10'));

  expect(items).toMatchObject([{ proposedAction: 'keep' }]);
});

describe('a leaver with an endless series', () => {
  let seriesId;

  beforeEach(async () => {
    const repeat = { unit: 'month', interval: 1, endless: true };
    ({ seriesId } = (await createSeries(manager, [luca], { repeat })).appointment);
    await createAppointment(manager, [luca], YESTERDAY);
    await createActivity(manager, [luca]);
    await manager.request(usersApi.deactivate, { params: { id: luca.user.id } });
  });

  test('has all unfinished work offered, with the series as one item', async () => {
    const { items } = await manager.request(planningApi.getLeaverCover, {
      params: { id: luca.user.id },
    });

    expect(items).toMatchObject([
      { work: YESTERDAY, series: null },
      { work: { title: 'Boiler service' } },
      { work: { title: 'Collect valves' } },
      { series: { id: seriesId, appointmentCount: 13, isEndless: true } },
    ]);
  });

  test('can hand it to a colleague who helps on its first visit', async () => {
    const [first] = await listAppointments(manager, { search: 'Filter change' });
    await editItem(manager, first, { assigneeIds: [luca.user.id, sara.user.id] });
    const params = { id: luca.user.id };
    const { items } = await manager.request(planningApi.getLeaverCover, { params });

    expect(canTakeOver(items.at(-1), sara.user.id)).toBe(true);
  });

  test("counts the appointments that clash with the successor's work", async () => {
    await createAppointment(manager, [sara], buildSpan('2028-02-22', '15:30', '17:00'));
    const handOvers = [{ seriesId, fromUserId: luca.user.id, toUserId: sara.user.id }];

    const result = await manager.request(planningApi.applyBulkChange, { body: { handOvers } });

    expect(result.conflictCount).toBe(1);
  });

  test('hands over the visits that are booked later too', async () => {
    const handOvers = [{ seriesId, fromUserId: luca.user.id, toUserId: sara.user.id }];
    await manager.request(planningApi.applyBulkChange, { body: { handOvers } });

    await extendEndlessSeries(server, manager, getTestInstant({ days: 31 }));

    expect(await listAppointments(manager, { assigneeId: sara.user.id })).toHaveLength(14);
  });
});
