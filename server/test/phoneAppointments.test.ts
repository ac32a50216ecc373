import { randomUUID } from 'node:crypto';

import { clientsApi } from '@crewdocket/domain/api/clients';
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createClient, mergeClients } from '@/test/support/clients';
import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import {
  createManagerPhone,
  createOnPhone,
  editOnPhone,
  reportNoAccess,
  reviewAppointment,
  withdrawOnPhone,
} from '@/test/support/phoneAppointments';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import {
  changeStatus,
  deleteItem,
  editItem,
  listAlerts,
  reloadItem,
} from '@/test/support/workItems';
import { listOpenRequests } from '@/test/support/workRequests';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);
const colleague = await createEmployee(manager);
const managerPhone = await createManagerPhone(manager);

const TOMORROW = {
  startsAt: getTestInstant({ days: 1 }),
  endsAt: getTestInstant({ days: 1, hours: 1 }),
};
const CHANGES = {
  edit: (phone, appointment) => editOnPhone(phone, appointment, TOMORROW),
  withdraw: withdrawOnPhone,
};

async function createAndReload(phone, overrides) {
  return reloadItem(manager, await createOnPhone(phone, overrides));
}

describe('an appointment from a phone', () => {
  test('is assigned to its author, seen, and awaits review', async () => {
    expect(await createAndReload(employee)).toMatchObject({
      authorId: employee.user.id,
      assignees: [{ userId: employee.user.id, seen: true }],
      awaitsReview: true,
    });
  });

  test('raises no alert for its author', async () => {
    expect(await listAlerts(employee, await createOnPhone(employee))).toEqual([]);
  });

  test('is not brought back by a repeat after the office deleted it', async () => {
    const appointment = await createOnPhone(employee);
    await deleteItem(manager, appointment);

    await createOnPhone(employee, appointment);

    expect(await getOutcome(reloadItem(manager, appointment))).toBe('not_found');
  });

  test('is accepted as a repeat after the office gave it to someone else', async () => {
    const appointment = await createOnPhone(employee);
    const stored = await reloadItem(manager, appointment);
    await editItem(manager, stored, { assigneeIds: [colleague.user.id] });

    expect(await getOutcome(createOnPhone(employee, appointment))).toBe('ok');
  });

  test("cannot take the id of a colleague's appointment", async () => {
    const { id } = await createAppointment(manager, [colleague]);

    expect(await getOutcome(createOnPhone(employee, { id }))).toBe('conflict');
  });

  test('must end after its start', async () => {
    const request = createOnPhone(employee, { endsAt: getTestInstant() });

    expect(await getOutcome(request)).toBe('invalid_input');
  });

  test('arrives without a client or template that no longer exists', async () => {
    const ids = { clientId: randomUUID(), namedTemplateId: randomUUID() };

    expect(await createAndReload(managerPhone, ids)).toMatchObject({
      clientName: 'Elm Court',
      clientId: null,
      namedTemplateId: null,
    });
  });

  test("keeps the client of the author's own work, even after a merge", async () => {
    const [client, duplicate] = [await createClient(manager), await createClient(manager)];
    await createAppointment(manager, [employee], { clientId: duplicate.id });
    await mergeClients({ manager, client, duplicate });

    const appointment = await createAndReload(employee, { clientId: duplicate.id });

    expect(appointment.clientId).toBe(client.id);
  });

  test("cannot reveal the access notes of a colleague's client", async () => {
    const { id: clientId } = await createClient(manager, { accessNotes: 'Key safe 4471' });
    await createAppointment(manager, [colleague], { clientId });

    const appointment = await createAndReload(employee, { clientId });

    expect(appointment).toMatchObject({ clientId: null, accessNotes: '' });
  });
});

describe('an edit from a phone', () => {
  test('keeps another field that the office changed meanwhile', async () => {
    const appointment = await createAndReload(employee);
    await editItem(manager, appointment, { notes: 'Ring first' });

    await editOnPhone(employee, appointment, TOMORROW);

    expect(await reloadItem(manager, appointment)).toMatchObject({
      ...TOMORROW,
      notes: 'Ring first',
    });
  });

  test('is refused when the office changed the same field', async () => {
    const appointment = await createAndReload(employee);
    await editItem(manager, appointment, { title: 'Leak' });

    const request = editOnPhone(employee, appointment, { title: 'Flood' });

    expect(await getOutcome(request)).toBe('conflict');
  });

  test('changes nothing when it is repeated', async () => {
    const appointment = await createOnPhone(employee);
    const action = { changeId: randomUUID() };
    await editOnPhone(employee, appointment, { title: 'Flood' }, action);
    await editItem(manager, await reloadItem(manager, appointment), { title: 'Burst pipe' });

    await editOnPhone(employee, appointment, { title: 'Flood' }, action);

    expect(await reloadItem(manager, appointment)).toMatchObject({ title: 'Burst pipe' });
  });

  test('of the address needs a new review', async () => {
    const appointment = await reviewAppointment(manager, await createOnPhone(employee));

    await editOnPhone(employee, appointment, { address: '4 Quay Road' });

    expect(await reloadItem(manager, appointment)).toMatchObject({ awaitsReview: true });
  });
});

test('the author can withdraw an appointment', async () => {
  const appointment = await createOnPhone(employee);

  await withdrawOnPhone(employee, appointment);

  expect(await getOutcome(reloadItem(manager, appointment))).toBe('not_found');
});

describe.each(Object.entries(CHANGES))('a phone cannot %s', (_name, sendChange) => {
  test('its own appointment once it is started', async () => {
    const appointment = await createOnPhone(employee);
    await changeStatus(employee, appointment, 'in_progress');

    expect(await getOutcome(sendChange(employee, appointment))).toBe('conflict');
  });

  test("the office's appointment", async () => {
    const appointment = await createAppointment(manager, [employee]);

    expect(await getOutcome(sendChange(employee, appointment))).toBe('conflict');
  });

  test("someone else's appointment, even as a manager", async () => {
    const appointment = await createOnPhone(employee);

    expect(await getOutcome(sendChange(managerPhone, appointment))).toBe('not_found');
  });
});

describe("a manager's phone", () => {
  test('moves a shared appointment, which alerts only the colleague', async () => {
    const appointment = await createAppointment(manager, [manager, employee]);

    await editOnPhone(managerPhone, appointment, TOMORROW);

    expect((await listAlerts(employee, appointment))[0]).toMatchObject({ kind: 'moved' });
    expect(await listAlerts(managerPhone, appointment)).toMatchObject([{ kind: 'assigned' }]);
  });

  test('cannot edit a cancelled appointment', async () => {
    const appointment = await createAppointment(manager, [manager]);
    await changeStatus(manager, appointment, 'cancelled');

    expect(await getOutcome(CHANGES.edit(managerPhone, appointment))).toBe('conflict');
  });

  test('books any client, which leaves nothing to review', async () => {
    const { id: clientId } = await createClient(manager);

    const appointment = await createAndReload(managerPhone, { clientId });

    expect(appointment).toMatchObject({ clientId, awaitsReview: false });
  });

  test('finds a few clients, without their notes or e-mail addresses', async () => {
    await Promise.all(range(7).map((index) => createClient(manager, { name: `Yew ${index}` })));

    const query = { search: 'yew' };
    const { items } = await managerPhone.request(phoneAppointmentsApi.searchClients, { query });

    expect(items.map(Object.keys)).toEqual(
      Array(6).fill(['id', 'name', 'phone', 'address', 'lat', 'lng']),
    );
  });

  test('cannot list clients without a search', async () => {
    const query = { search: ' ' };
    const request = managerPhone.request(phoneAppointmentsApi.searchClients, { query });

    expect(await getOutcome(request)).toBe('invalid_input');
  });
});

describe("the office's review", () => {
  test("takes the client's name, and fills only what the phone left blank", async () => {
    const details = { name: 'Elm Court Ltd', phone: '01632 960001', address: '1 Head Office Way' };
    const { id: clientId } = await createClient(manager, details);

    const reviewed = await reviewAppointment(manager, await createOnPhone(employee), { clientId });

    expect(reviewed).toMatchObject({
      clientId,
      client: 'Elm Court Ltd',
      clientPhone: '01632 960001',
      address: '31 Station Road, Ashford',
      awaitsReview: false,
    });
  });

  test('adds one client when two managers click at once', async () => {
    const appointment = await createOnPhone(employee, { clientName: 'Larch Lodge' });
    const addClient = () =>
      getOutcome(reviewAppointment(manager, appointment, { addsClient: true }));

    const outcomes = await Promise.all([addClient(), addClient()]);

    const { items } = await manager.request(clientsApi.list, { query: { search: 'Larch' } });
    expect(outcomes.sort()).toEqual(['conflict', 'ok']);
    expect(items).toMatchObject([{ name: 'Larch Lodge', address: appointment.address }]);
  });

  test('is refused when the author has edited the appointment since', async () => {
    const appointment = await createOnPhone(employee);
    await editOnPhone(employee, appointment, { clientName: 'Oak Farm' });

    expect(await getOutcome(reviewAppointment(manager, appointment))).toBe('stale_revision');
  });

  test('also links the request for another visit', async () => {
    const { id: clientId } = await createClient(manager);
    const appointment = await createOnPhone(employee);
    await reportNoAccess(employee, appointment);

    await reviewAppointment(manager, appointment, { clientId });

    expect(await listOpenRequests(manager)).toMatchObject([{ clientId }]);
  });
});
