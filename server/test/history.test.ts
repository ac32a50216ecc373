import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { historyApi } from '@crewdocket/domain/api/history';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { expect, test } from 'vitest';

import { describeChange, describeValueChange } from '@/lib/console/describeChange';
import { createActivity, createAssignedAppointment, createCompany } from '@/test/support/factories';
import { TEST_FORMATTER } from '@/test/support/formatter';
import { setUpTestServer } from '@/test/support/vitestServer';
import { editItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const formatter = TEST_FORMATTER;

async function readHistory(manager, recordType, recordId) {
  const { items } = await manager.request(historyApi.list, { query: { recordType, recordId } });
  return items.map((entry) => `${entry.actorName}: ${describeChange(entry, formatter)}`);
}

test("an appointment's history says who changed what, newest first", async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const params = { id: appointment.id };
  const edit = { revision: 1, title: 'Pump swap', lat: 45, lng: 9 };

  const { editedAt } = await manager.request(appointmentsApi.update, { params, body: edit });
  await employee.request(appointmentsApi.markSeen, { params, body: { editedAt } });
  await employee.request(appointmentsApi.changeStatus, { params, body: { status: 'in_progress' } });

  expect(await readHistory(manager, 'appointment', appointment.id)).toEqual([
    'Luca Bell: Started',
    'Marta Reed: Changed the title and coordinates',
    'Marta Reed: Created',
  ]);
});

async function readLatestValues(manager, employee, recordType, recordId) {
  const { items } = await manager.request(historyApi.list, { query: { recordType, recordId } });
  const people = [manager.user, employee.user];
  return items[0].details.values.map((change) => describeValueChange(change, formatter, people));
}

test("an appointment's history says from what to what", async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await editItem(manager, appointment, { endsAt: '2027-03-10T11:30:00Z', address: '9 Mill Lane' });
  expect(await readLatestValues(manager, employee, 'appointment', appointment.id)).toEqual([
    'End: Wed 10 Mar, 11:00 → Wed 10 Mar, 12:30',
    'Address: 4 Quay Road, Ashford → 9 Mill Lane',
  ]);
});

test("an activity's history says from what to what", async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  const activity = await createActivity(manager, [employee]);
  const edits = { dueAt: '2027-03-12T09:00:00Z', assigneeIds: [manager.user.id] };
  await editItem(manager, activity, { ...edits, description: 'Two of 22 mm' });
  expect(await readLatestValues(manager, employee, 'activity', activity.id)).toEqual([
    'Due date: Wed 10 Mar, 17:00 → Fri 12 Mar, 10:00',
    'People: Luca Bell → Marta Reed',
    'Description: none → Two of 22 mm',
  ]);
});

test("a device's history includes its approval and licence", async () => {
  const { manager, employee } = await createAssignedAppointment(server);

  expect(await readHistory(manager, 'device', employee.device.id)).toEqual([
    'Marta Reed: Licence paid until 10 Mar 2028',
    'Marta Reed: Approved',
    'Luca Bell: Registered',
  ]);
});

test("a template's history names its version", async () => {
  const manager = await createCompany(server);
  const { id } = await manager.request(templatesApi.getCurrent, {});

  expect(await readHistory(manager, 'template', id)).toEqual(['Marta Reed: Saved version 1']);
});

test('the next page continues after the cursor', async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  const query = { recordType: 'device', recordId: employee.device.id, limit: 2 };
  const { nextCursor: cursor } = await manager.request(historyApi.list, { query });

  const page = await manager.request(historyApi.list, { query: { ...query, cursor } });

  expect(page).toMatchObject({ items: [{ action: 'created' }], nextCursor: null });
});

test("another company's record has no history", async () => {
  const { appointment } = await createAssignedAppointment(server);

  expect(await readHistory(await createCompany(server), 'appointment', appointment.id)).toEqual([]);
});
