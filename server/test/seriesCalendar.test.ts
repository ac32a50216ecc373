import { seriesApi } from '@crewdocket/domain/api/series';
import { beforeEach, describe, expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createAppointment, createCompany } from '@/test/support/factories';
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
import { createClosure, createTimeOff, deleteTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem } from '@/test/support/workItems';
import { listOpenRequests, postponeAppointment } from '@/test/support/workRequests';

const server = await setUpTestServer();
const WEEKLY = { unit: 'week', interval: 1, count: 3 };
let manager;

beforeEach(async () => {
  manager = await createCompany(server);
});

describe('an endless monthly series', () => {
  const NEXT_MONTH = getTestInstant({ days: 31 });
  let appointments;

  beforeEach(async () => {
    await createSeries(manager, [manager], {
      repeat: { unit: 'month', interval: 1, endless: true },
    });
    appointments = await listAppointments(manager);
  });

  async function extendAndListLast(count) {
    await extendEndlessSeries(server, manager, NEXT_MONTH);
    return (await listAppointments(manager)).slice(-count).map(formatSpan);
  }

  test('is booked 13 months ahead', () => {
    expect(appointments.at(-1).startsAt).toBe('2028-03-22T14:00:00.000Z');
  });

  test('does not bring back its deleted last visit', async () => {
    await deleteItem(manager, appointments.at(-1));

    expect(await extendAndListLast(2)).toEqual(['02-22 15:00-16:00', '04-22 15:00-16:00']);
  });

  test('neither brings back nor copies its moved last visit', async () => {
    await editItem(manager, appointments.at(-1), buildSpan('2028-03-01', '08:00', '12:00'));

    expect(await extendAndListLast(2)).toEqual(['03-01 08:00-12:00', '04-22 15:00-16:00']);
  });

  test.each(['cancelFollowing', 'deleteFollowing'])('ends at %s', async (endpointName) => {
    await manager.request(seriesApi[endpointName], { params: { id: appointments[1].id } });
    await extendEndlessSeries(server, manager, NEXT_MONTH);

    expect(await listDays(manager, { status: 'planned' })).toEqual(['03-22']);
  });

  test('is extended by the job queue', async () => {
    server.clock.setTime(NEXT_MONTH);
    await server.startInstance();

    const text = 'select from appointments where series_id = $1';
    await expect
      .poll(() => queryDatabase(server.config.DATABASE_URL, text, [appointments[0].id]))
      .toHaveLength(14);
  });
});

describe('closed days', () => {
  const SKIPPING = { repeat: { ...WEEKLY, skipClosedDays: true } };

  test('are left out of a series that skips them', async () => {
    await createClosure(manager, '2027-03-22');
    await createSeries(manager, [manager], SKIPPING);

    expect(await listDays(manager)).toEqual(['03-29', '04-05']);
  });

  test('are booked by a series that keeps them', async () => {
    await createClosure(manager, '2027-03-29');
    await createSeries(manager, [manager], { repeat: { ...WEEKLY, skipClosedDays: false } });

    expect(await listDays(manager, { status: 'planned' })).toHaveLength(3);
  });

  test('that are added later cancel the visit of a series that skips them', async () => {
    await createSeries(manager, [manager], SKIPPING);
    await createClosure(manager, '2027-03-29');

    expect(await listDays(manager, { status: 'cancelled' })).toEqual(['03-29']);
  });

  test('that are deleted leave alone a visit that was reopened and then postponed', async () => {
    const { appointment } = await createSeries(manager, [manager], SKIPPING);
    const closure = await createClosure(manager, '2027-03-22');
    await postponeAppointment(manager, await changeStatus(manager, appointment, 'planned'));

    await deleteTimeOff(manager, closure);

    expect(await listOpenRequests(manager)).toHaveLength(1);
  });

  test('keep a postponed visit that was reopened on them through an edit of the series', async () => {
    await createSeries(manager, [manager], SKIPPING);
    const [first, second] = await listAppointments(manager);
    await postponeAppointment(manager, second);
    await createClosure(manager, '2027-03-29');
    await changeStatus(manager, second, 'planned');

    await editFollowing(manager, first, { notes: 'Side door' });

    expect(await listDays(manager, { status: 'cancelled' })).toEqual([]);
  });

  test('that are deleted give back the visits left out or cancelled', async () => {
    const earlierClosure = await createClosure(manager, '2027-03-29');
    await createSeries(manager, [manager], SKIPPING);
    await deleteTimeOff(manager, await createClosure(manager, '2027-04-05'));
    await deleteTimeOff(manager, earlierClosure);

    expect(await listDays(manager, { status: 'planned' })).toEqual(['03-22', '03-29', '04-05']);
  });
});

test('a preview checks every visit for other work, time off and closures', async () => {
  await createClosure(manager, '2027-03-22');
  await createTimeOff(manager, manager, { firstDate: '2027-03-29', lastDate: '2027-04-05' });
  await createAppointment(manager, [manager], buildSpan('2027-04-05', '09:30', '11:00'));
  const body = {
    ...buildSpan('2027-03-22', '09:00', '10:00'),
    assigneeIds: [manager.user.id],
    repeat: WEEKLY,
  };

  const { conflicts } = await manager.request(seriesApi.preview, { body });

  expect(conflicts).toMatchObject([
    { kind: 'closed', appointmentCount: 1 },
    { kind: 'away', appointmentCount: 2 },
    { kind: 'busy', appointmentCount: 1, title: 'Boiler service' },
  ]);
});
