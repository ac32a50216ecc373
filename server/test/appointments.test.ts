import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { usersApi } from '@crewdocket/domain/api/users';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
} from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import {
  changeStatus,
  deleteItem,
  editItem,
  listAlerts,
  reloadItem,
} from '@/test/support/workItems';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);

describe('creating', () => {
  test('parallel creates with one id store one appointment and alert once', async () => {
    const id = randomUUID();

    const created = await Promise.all(
      range(4).map(() => createAppointment(manager, [employee], { id })),
    );

    expect(created).toEqual(Array(4).fill(created[0]));
    expect(await listAlerts(employee, { id })).toHaveLength(1);
  });

  test('a repeat returns the first appointment even after its assignee has left', async () => {
    const leaver = await createEmployee(manager);
    const first = await createAppointment(manager, [leaver]);
    await manager.request(usersApi.deactivate, { params: { id: leaver.user.id } });

    expect(await createAppointment(manager, [leaver], { id: first.id })).toEqual(first);
  });

  test("without a client name it shows its project's client", async () => {
    const project = await manager.request(projectsApi.create, {
      body: { name: 'Refit', client: 'Harbour School' },
    });

    const fields = { projectId: project.id, clientName: '' };
    const appointment = await createAppointment(manager, [employee], fields);

    expect(appointment).toMatchObject({ client: 'Harbour School', projectName: 'Refit' });
  });

  test.each([
    ['title', '  ', 'Enter a title'],
    ['endsAt', getTestInstant({ hours: 1 }), 'The end must be later than the start'],
    ['lat', 51.1, 'Enter both latitude and longitude'],
    ['assigneeIds', [], 'Choose at least one person'],
    ['assigneeIds', [randomUUID()], 'One of these people is not in the team'],
    ['projectId', randomUUID(), 'This project does not exist'],
  ])('an invalid %s is refused by field (%#)', async (field, value, message) => {
    const creation = createAppointment(manager, [employee], { [field]: value });

    await expect(creation).rejects.toMatchObject({ status: 400, fields: { [field]: message } });
  });
});

describe('editing', () => {
  test('changes the given fields, keeps the others and raises the revision', async () => {
    const appointment = await createAppointment(manager, [employee], { notes: 'Side door' });

    const edited = await editItem(manager, appointment, { title: 'Repair' });

    expect(edited).toMatchObject({ title: 'Repair', notes: 'Side door', revision: 2 });
  });

  test('of parallel edits of one revision, one succeeds', async () => {
    const appointment = await createAppointment(manager, [employee]);

    const edits = range(3).map((index) =>
      editItem(manager, appointment, { title: `Job ${index}` }),
    );

    expect(await countOutcomes(edits)).toEqual({ ok: 1, stale_revision: 2 });
  });

  test('a start after the stored end is refused', async () => {
    const appointment = await createAppointment(manager, [employee]);

    const edit = editItem(manager, appointment, { startsAt: getTestInstant({ hours: 5 }) });

    await expect(edit).rejects.toMatchObject({ fields: { endsAt: expect.any(String) } });
  });

  test('an edit that began before a Start neither conflicts with it nor undoes it', async () => {
    const appointment = await createAppointment(manager, [employee]);
    await changeStatus(employee, appointment, 'in_progress');

    const edited = await editItem(manager, appointment, { title: 'Repair', status: 'planned' });

    expect(edited.status).toBe('in_progress');
  });

  test('a deactivated assignee does not block other edits', async () => {
    const leaver = await createEmployee(manager);
    const appointment = await createAppointment(manager, [leaver]);
    await manager.request(usersApi.deactivate, { params: { id: leaver.user.id } });

    const edit = editItem(manager, appointment, { title: 'Repair', assigneeIds: [leaver.user.id] });

    expect(await getOutcome(edit)).toBe('ok');
  });
});

test('a deleted appointment cannot be read', async () => {
  const appointment = await createAppointment(manager, [employee]);

  await deleteItem(manager, appointment);

  expect(await getOutcome(reloadItem(manager, appointment))).toBe('not_found');
});

describe('listing', () => {
  test('pages through equal start times without a gap or a repeat', async () => {
    const title = randomUUID();
    const created = await Promise.all(
      range(3).map(() => createAppointment(manager, [employee], { title })),
    );
    const query = { search: title, limit: 2 };

    const firstPage = await manager.request(appointmentsApi.list, { query });
    const secondPage = await manager.request(appointmentsApi.list, {
      query: { ...query, cursor: firstPage.nextCursor },
    });

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds).toEqual(created.map(({ id }) => id).sort());
  });

  test('search treats % as text', async () => {
    const { id } = await createAppointment(manager, [employee], { title: '50% deposit' });

    const { items } = await manager.request(appointmentsApi.list, { query: { search: '%' } });

    expect(items).toMatchObject([{ id }]);
  });
});
