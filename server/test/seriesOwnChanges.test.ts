import { historyApi } from '@crewdocket/domain/api/history';
import { seriesApi } from '@crewdocket/domain/api/series';
import { beforeEach, describe, expect, test } from 'vitest';

import { createAppointment, createCompany, createEmployee } from '@/test/support/factories';
import {
  buildSpan,
  createSeries,
  editFollowing,
  formatSpan,
  listDays,
  listAppointments,
} from '@/test/support/series';
import { setUpTestServer } from '@/test/support/vitestServer';
import { deleteItem, editItem, reloadItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const WEEKLY = { unit: 'week', interval: 1 };
let manager;

beforeEach(async () => {
  manager = await createCompany(server);
});

async function bookSeries(firstDate, repeat, assignee = manager) {
  await createSeries(manager, [assignee], { ...buildSpan(firstDate, '09:00', '10:00'), repeat });
  return listAppointments(manager);
}

describe('a weekly series whose fourth visit is at 14:00 with a cover', () => {
  let second, fourth, luca, sara;

  beforeEach(async () => {
    [luca, sara] = [await createEmployee(manager), await createEmployee(manager)];
    [, second, , fourth] = await bookSeries('2027-03-22', { ...WEEKLY, count: 5 }, luca);
    const cover = { ...buildSpan('2027-04-12', '14:00', '15:00'), assigneeIds: [sara.user.id] };
    fourth = await editItem(manager, fourth, cover);
  });

  test('keeps its start and its cover when only the end changes', async () => {
    await editFollowing(manager, second, buildSpan('2027-03-29', '09:00', '10:30'));

    const saved = await reloadItem(manager, fourth);
    expect([formatSpan(saved), saved.assigneeIds]).toEqual(['04-12 14:00-15:30', [sara.user.id]]);
  });

  test('gains a third person beside its cover', async () => {
    await editFollowing(manager, second, { assigneeIds: [luca.user.id, manager.user.id] });

    expect((await reloadItem(manager, fourth)).assigneeIds).toEqual([
      sara.user.id,
      manager.user.id,
    ]);
  });

  test('is untouched by a new start and a new person', async () => {
    const edits = { ...buildSpan('2027-03-29', '08:00', '09:00'), assigneeIds: [manager.user.id] };
    await editFollowing(manager, second, edits);

    expect(await reloadItem(manager, fourth)).toEqual(fourth);
  });

  test('is overwritten on request, in the edited field alone', async () => {
    await editFollowing(manager, second, {
      ...buildSpan('2027-03-29', '08:00', '09:00'),
      overwrite: true,
    });

    const saved = await reloadItem(manager, fourth);
    expect([formatSpan(saved), saved.assigneeIds]).toEqual(['04-12 08:00-09:00', [sara.user.id]]);
  });

  test.each([
    [buildSpan('2027-03-29', '08:00', '09:00'), 1],
    [{ notes: 'Side door' }, 0],
  ])('the preview of %j counts %i own changes', async (edits, ownChangeCount) => {
    const preview = await editFollowing(manager, second, edits, seriesApi.previewFollowing);

    expect(preview).toMatchObject({ visitCount: 4, ownChangeCount });
  });

  test('replacing the cover from there on replaces the covered person too', async () => {
    await editFollowing(manager, fourth, { assigneeIds: [manager.user.id] });

    expect(await listDays(manager, { assigneeId: luca.user.id })).toEqual([
      '03-22',
      '03-29',
      '04-05',
    ]);
  });
});

describe('a new date', () => {
  test('from a visit that was dragged away moves the others by their own place', async () => {
    const [, march] = await bookSeries('2027-02-01', { unit: 'month', interval: 1, count: 4 });
    const dragged = await editItem(manager, march, buildSpan('2027-03-20', '09:00', '10:00'));

    await editFollowing(manager, dragged, buildSpan('2027-03-21', '09:00', '10:00'));

    expect(await listDays(manager)).toEqual(['02-01', '03-21', '04-21', '05-21']);
  });

  test.each([
    ['week', '2027-03-22', 0, '2027-03-24', '03-31'],
    ['month', '2027-01-15', 0, '2027-01-31', '02-28'],
    ['month', '2027-01-31', 0, '2027-02-01', '03-01'],
    ['month', '2027-01-31', 1, '2027-02-28', '03-31'],
    ['year', '2027-02-20', 0, '2027-03-05', '03-05'],
  ])(
    'by %s from %s: index %i at %s puts the next on %s',
    async (unit, firstDate, index, newDate, expected) => {
      const appointments = await bookSeries(firstDate, { unit, interval: 1, count: 3 });

      await editFollowing(manager, appointments[index], buildSpan(newDate, '08:00', '09:00'));

      expect(formatSpan(await reloadItem(manager, appointments[index + 1]))).toBe(
        `${expected} 08:00-09:00`,
      );
    },
  );

  test.each([
    [0, '2027-03-25', ['03-24', '03-25', '03-26', '03-31', '04-01', '04-02']],
    [2, '2027-03-23', ['03-22', '03-23', '03-24', '03-29', '03-30', '03-31']],
    [2, '2027-03-27', ['03-22', '03-24', '03-27', '03-29', '03-31', '04-03']],
  ])(
    'among three weekdays, index %i at %s moves only its weekday',
    async (index, newDate, expected) => {
      const appointments = await bookSeries('2027-03-22', {
        ...WEEKLY,
        weekdays: [1, 3, 5],
        count: 6,
      });

      await editFollowing(manager, appointments[index], buildSpan(newDate, '09:00', '10:00'));

      expect(await listDays(manager)).toEqual(expected);
    },
  );
});

describe('a new rule', () => {
  test('adds a weekday and leaves the later visits untouched', async () => {
    const appointments = await bookSeries('2027-03-22', { ...WEEKLY, count: 3 });

    await editFollowing(manager, appointments[1], {
      repeat: { ...WEEKLY, weekdays: [1, 5], until: '2027-04-05' },
    });

    expect(await listDays(manager)).toEqual(['03-22', '03-29', '04-02', '04-05']);
    expect(await reloadItem(manager, appointments[2])).toEqual(appointments[2]);
  });

  test('drops a weekday, except for a visit with changes of its own', async () => {
    const appointments = await bookSeries('2027-03-22', { ...WEEKLY, weekdays: [1, 5], count: 5 });
    await editItem(manager, appointments[3], { notes: 'Agreed with the caretaker' });

    await editFollowing(manager, appointments[1], {
      repeat: { ...WEEKLY, weekdays: [1], until: '2027-04-05' },
    });

    expect(await listDays(manager)).toEqual(['03-22', '03-29', '04-02', '04-05']);
  });

  test('with only a later end keeps a later change of weekday and a deletion', async () => {
    const appointments = await bookSeries('2027-03-22', { ...WEEKLY, count: 3 });
    await deleteItem(manager, appointments[1]);
    await editFollowing(manager, appointments[2], buildSpan('2027-04-06', '09:00', '10:00'));

    await editFollowing(manager, appointments[0], { repeat: { ...WEEKLY, count: 4 } });

    expect(await listDays(manager)).toEqual(['03-22', '04-06', '04-13']);
  });

  test('turns a single appointment into a series, and the history says so', async () => {
    const appointment = await createAppointment(manager, [manager]);

    await editFollowing(manager, appointment, { repeat: { ...WEEKLY, count: 3 } });

    expect(await listDays(manager)).toEqual(['03-10', '03-17', '03-24']);
    const query = { recordType: 'appointment', recordId: appointment.id };
    const { items } = await manager.request(historyApi.list, { query });
    expect(items[0].details.values[0]).toEqual({
      field: 'repeat',
      from: null,
      to: 'Every week on Wednesday',
    });
  });
});
