import { planningApi } from '@crewdocket/domain/api/planning';
import { usersApi } from '@crewdocket/domain/api/users';
import { beforeEach, expect, test } from 'vitest';

import { createCompany, createEmployee } from '@/test/support/factories';
import {
  createSeries,
  extendEndlessSeries,
  listDays,
  listAppointments,
} from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem } from '@/test/support/workItems';

const server = await setUpTestServer();
let manager, luca, sara, appointments, undo;

function applyChange(body) {
  return manager.request(planningApi.applyBulkChange, { body });
}

// Sara covers the second appointment of Luca's series, and is then handed all of it.
beforeEach(async () => {
  manager = await createCompany(server);
  [luca, sara] = [await createEmployee(manager), await createEmployee(manager)];
  await createSeries(manager, [luca], { repeat: { unit: 'month', interval: 1, endless: true } });
  appointments = await listAppointments(manager);
  const { seriesId } = await editItem(manager, appointments[1], { assigneeIds: [sara.user.id] });
  await manager.request(usersApi.deactivate, { params: { id: luca.user.id } });
  const handOvers = [{ seriesId, fromUserId: luca.user.id, toUserId: sara.user.id }];
  ({ undo } = await applyChange({ handOvers }));
});

test('Undo of a hand-over leaves the successor what was theirs before', async () => {
  await applyChange(undo);

  expect(await listDays(manager, { assigneeId: sara.user.id })).toEqual(['04-22']);
});

test('Undo of a hand-over also holds for the visits that are booked later', async () => {
  await applyChange(undo);
  await extendEndlessSeries(server, manager, getTestInstant({ days: 31 }));

  expect(await listAppointments(manager, { assigneeId: luca.user.id })).toHaveLength(13);
});

test('Undo of a hand-over lapses once the successor has started', async () => {
  await changeStatus(sara, appointments[0], 'in_progress');

  expect(await applyChange(undo)).toMatchObject({ changedCount: 0, skippedCount: 1 });
});

test('a leaver is given no work without `allowLeavers`', async () => {
  const change = applyChange({ ...undo, allowLeavers: undefined });

  await expect(change).rejects.toHaveProperty('fields.assigneeIds');
});
