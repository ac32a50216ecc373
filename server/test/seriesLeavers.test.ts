import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { planningApi } from '@crewdocket/domain/api/planning';
import { seriesApi } from '@crewdocket/domain/api/series';
import { usersApi } from '@crewdocket/domain/api/users';
import { beforeEach, expect, test } from 'vitest';

import { queryDatabase } from '@/test/support/databaseQueries';
import { createCompany, createEmployee } from '@/test/support/factories';
import {
  createSeries,
  editFollowing,
  extendEndlessSeries,
  listAppointments,
} from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { createClosure, deleteTimeOff } from '@/test/support/timeOff';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const MONTHLY = { unit: 'month', interval: 1 };
let manager, luca, ana, sara, first, closure;

function extendByMonths(monthCount) {
  return extendEndlessSeries(server, manager, getTestInstant({ days: 31 * monthCount }));
}

function applyChange(body) {
  return manager.request(planningApi.applyBulkChange, { body });
}

function handOverToSara() {
  const { seriesId } = first;
  return applyChange({
    handOvers: [{ seriesId, fromUserId: luca.user.id, toUserId: sara.user.id }],
  });
}

async function listCrews() {
  const appointments = await listAppointments(manager);
  return appointments.map(({ assignees }) =>
    assignees
      .map((each) => each.displayName)
      .sort()
      .join(),
  );
}

// Luca leaves a series that he shares with Ana, which then books one more appointment.
beforeEach(async () => {
  manager = await createCompany(server);
  luca = await createEmployee(manager, { displayName: 'Luca' });
  ana = await createEmployee(manager, { displayName: 'Ana' });
  sara = await createEmployee(manager, { displayName: 'Sara' });
  closure = await createClosure(manager, '2027-04-22');
  const repeat = { ...MONTHLY, endless: true, skipClosedDays: true };
  first = (await createSeries(manager, [luca, ana], { repeat })).appointment;
  await manager.request(usersApi.deactivate, { params: { id: luca.user.id } });
  await extendByMonths(1);
});

test('a new appointment goes to the remaining people, and the booked ones stay', async () => {
  expect((await listCrews()).slice(-2)).toEqual(['Ana,Luca', 'Ana']);
});

test('a day that is opened again is booked without the leaver', async () => {
  await deleteTimeOff(manager, closure);

  expect((await listCrews()).slice(0, 2)).toEqual(['Ana,Luca', 'Ana']);
});

test('the last person to leave stays booked, so that no appointment is lost', async () => {
  await manager.request(usersApi.deactivate, { params: { id: ana.user.id } });
  await extendByMonths(2);

  expect((await listCrews()).slice(-3)).toEqual(['Ana,Luca', 'Ana', 'Ana']);
});

test('a reactivated person is booked again', async () => {
  await manager.request(usersApi.reactivate, { params: { id: luca.user.id } });
  await extendByMonths(2);

  expect((await listCrews()).at(-1)).toBe('Ana,Luca');
});

test('a hand-over reaches the appointments that were booked without the leaver', async () => {
  await handOverToSara();
  await extendByMonths(2);

  expect(new Set(await listCrews())).toEqual(new Set(['Ana,Sara']));
});

test('a hand-over leaves an appointment that was covered by hand', async () => {
  const tom = await createEmployee(manager, { displayName: 'Tom' });
  const { id, revision } = (await listAppointments(manager)).at(-1);
  const body = { revision, assigneeIds: [ana.user.id, tom.user.id] };
  await manager.request(appointmentsApi.update, { params: { id }, body });

  await handOverToSara();

  expect((await listCrews()).slice(-2)).toEqual(['Ana,Sara', 'Ana,Tom']);
});

test('a series as release 2.0.0 stored it, with no leavers, continues without one', async () => {
  await queryDatabase(
    server.config.DATABASE_URL,
    `update occurrences set series_values = series_values - 'leaverIds' where series_id = $1`,
    [first.seriesId],
  );

  await deleteTimeOff(manager, closure);
  await extendByMonths(2);

  const crews = await listCrews();
  expect([crews[1], crews.at(-1)]).toEqual(['Ana', 'Ana']);
});

test('a hand-over that was undone can be made again', async () => {
  await applyChange((await handOverToSara()).undo);
  await handOverToSara();

  expect(new Set(await listCrews())).toEqual(new Set(['Ana,Sara']));
});

test('replacing the leaver in the following appointments reaches all of them', async () => {
  await editFollowing(manager, first, { assigneeIds: [ana.user.id, sara.user.id] });

  expect(new Set(await listCrews())).toEqual(new Set(['Ana,Sara']));
});

test('an edit of another field does not bring the leaver back', async () => {
  await editFollowing(manager, first, { notes: 'Side door' });

  expect((await listCrews()).at(-1)).toBe('Ana');
});

test('an appointment without the leaver does not count as changed separately', async () => {
  const edits = { repeat: { ...MONTHLY, count: 3 } };

  const preview = await editFollowing(manager, first, edits, seriesApi.previewFollowing);

  expect(preview.ownChangeCount).toBe(0);
});
