import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { clientsApi } from '@crewdocket/domain/api/clients';
import { usersApi } from '@crewdocket/domain/api/users';

import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
} from '@/test/support/factories';
import { listAppointments } from '@/test/support/series';

import { expectAccessible } from './support/accessibility';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  addAssignee,
  createTeam,
  fetchAppointment,
  getCard,
  PLANNER_PATH,
  saveAppointment,
} from './support/planner';

test('two managers editing one appointment lose nothing', async ({ server, openConsole }) => {
  const { manager, luca, sara } = await createTeam(server);
  const omar = await createEmployee(manager, { displayName: 'Omar Hale' });
  const appointment = await createAppointment(manager, [luca]);
  const url = `${PLANNER_PATH}?appointment=${appointment.id}&mode=edit`;
  const [first, second] = [await openConsole(manager, url), await openConsole(manager, url)];
  await getField(first, 'Address').fill('9 Mill Lane');
  await addAssignee(first, 'Sara Conti');
  await getField(second, 'Notes').fill('Bring the ladder');
  await addAssignee(second, 'Omar Hale');

  await saveAppointment(first);
  await getButton(second, 'Save appointment').click();
  await expect(second.getByRole('alert')).toContainText('Someone else changed this');
  await saveAppointment(second);

  expect(await fetchAppointment(manager, appointment)).toMatchObject({
    address: '9 Mill Lane',
    notes: 'Bring the ladder',
    assigneeIds: [luca.user.id, sara.user.id, omar.user.id],
  });
});

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

async function saveDuplicateWithLostResponse(page) {
  await page.route('**/api/appointments', dropResponse, { times: 1 });
  await getButton(page, 'Duplicate').click();
  await getField(page, 'Start date').fill('2027-03-17');
  await getButton(page, 'Save appointment').click();
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
}

test('retrying a duplicate after a lost reply keeps what was typed since', async ({
  server,
  openConsole,
}) => {
  const { manager, appointment } = await createAssignedAppointment(server);
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${appointment.id}`);
  await saveDuplicateWithLostResponse(page);

  await getField(page, 'Coordinates').fill('51.1465, 0.875');
  await saveAppointment(page);

  expect(await listAppointments(manager)).toMatchObject([
    { id: appointment.id, lat: null },
    { title: 'Boiler service', endsAt: '2027-03-17T10:00:00.000Z', lat: 51.1465, lng: 0.875 },
  ]);
});

test('saving again after a lost reply and a reload books once', async ({ server, openConsole }) => {
  const { manager, appointment } = await createAssignedAppointment(server);
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${appointment.id}`);
  await saveDuplicateWithLostResponse(page);

  await page.reload();
  await expect(getField(page, 'Start date')).toHaveValue('2027-03-17');
  await saveAppointment(page);

  expect(await listAppointments(manager)).toHaveLength(2);
});

test('the details show who has seen and started the appointment', async ({
  server,
  openConsole,
}) => {
  const { manager, luca, sara } = await createTeam(server);
  const { id, editedAt } = await createAppointment(manager, [luca, sara]);
  await manager.request(usersApi.update, {
    params: { id: sara.user.id },
    body: { phone: '07700 900101' },
  });
  const start = { status: 'in_progress', at: '2027-03-10T08:45:00+01:00' };
  await luca.request(appointmentsApi.markSeen, { params: { id }, body: { editedAt } });
  await luca.request(appointmentsApi.changeStatus, { params: { id }, body: start });

  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${id}`);

  await expect(page.getByRole('list', { name: 'Assignees' }).getByRole('listitem')).toHaveText([
    /Luca Bell.*Started 10 Mar, 08:45.*Seen/,
    /Sara Conti.*Not started.*07700 900101.*Not seen/,
  ]);
  await expectAccessible(page);
});

test('Delete warns about drafts and offers a cancellation that can be reopened', async ({
  server,
  openConsole,
}) => {
  const { manager, appointment } = await createAssignedAppointment(server);
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${appointment.id}`);

  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('draft reports on the phones are deleted');
  await getButton(page, 'Cancel instead').click();
  await expect(getCard(page, 'Luca Bell', 'Cancelled')).toBeVisible();

  await getButton(page, 'Reopen').click();
  await expect(getCard(page, 'Luca Bell', 'Planned')).toBeVisible();
});

test('an appointment found in the List can be deleted', async ({ server, openConsole }) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await createAppointment(manager, [employee], { title: 'Flue check', clientName: 'Café Noir' });
  const page = await openConsole(manager, `${PLANNER_PATH}?view=list`);
  await expect(getButton(page, 'Open Boiler service')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('cafe');
  await expect(getButton(page, 'Open Boiler service')).toBeHidden();
  await getButton(page, 'Open Flue check').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete appointment').click();

  await expect(page.getByText('No appointments')).toBeVisible();
  expect(await listAppointments(manager)).toMatchObject([{ id: appointment.id }]);
});

test('an activity is planned for an appointment and marked done', async ({
  server,
  openConsole,
}) => {
  const { manager, appointment } = await createAssignedAppointment(server);
  const page = await openConsole(manager, PLANNER_PATH);

  await getButton(page, 'New activity').click();
  await getField(page, 'Title').fill('Collect valves');
  await addAssignee(page, 'Luca Bell');
  await page.getByRole('radio', { name: 'High' }).click();
  await getField(page, 'Appointment').fill('marina');
  await expect(page.getByRole('option', { name: 'Boiler service' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await getButton(page, 'Save activity').click();
  await getCard(page, 'Luca Bell', 'Collect valves').click();
  await getButton(page, 'Mark done').click();

  await expect(getCard(page, 'Luca Bell', 'Wed 10 Mar, 17:00, Done')).toBeVisible();
  const { items } = await manager.request(activitiesApi.list, { query: {} });
  expect(items).toMatchObject([{ priority: 'high', appointmentId: appointment.id }]);
});

test('a series is booked, then moved and cancelled from its second visit', async ({
  server,
  openConsole,
}) => {
  const { manager } = await createTeam(server);
  await manager.request(clientsApi.create, { body: { name: 'Oak Farm', address: 'Farm Lane' } });
  const page = await openConsole(manager, `${PLANNER_PATH}?date=2027-03-22`);
  const followingScope = page.getByRole('radio', { name: 'This and the following visits' });

  await getButton(page, 'Book Luca Bell on Monday 22 March').click();
  await getField(page, 'Title').fill('Filter change');
  await getField(page, 'Client').fill('oak');
  await page.getByRole('option', { name: 'Oak Farm' }).click();
  await getField(page, 'Start time').fill('15:00');
  await getField(page, 'Repeat').selectOption('Weekly');
  await getField(page, 'Number of visits').fill('3');
  await saveAppointment(page);

  await getButton(page, 'Next week').click();
  await getCard(page, 'Luca Bell', 'Mon 29 Mar, 15:00 – 16:00').click();
  await getButton(page, 'Edit').click();
  await followingScope.click();
  await getField(page, 'Start time').fill('08:00');
  await saveAppointment(page);

  await getButton(page, 'Cancel appointment').click();
  await followingScope.click();
  await getButton(page.getByRole('dialog'), 'Cancel visits').click();

  await expect(page.getByText('2 visits cancelled')).toBeVisible();
  expect(await listAppointments(manager)).toMatchObject([
    { address: 'Farm Lane', startsAt: '2027-03-22T14:00:00.000Z', status: 'planned' },
    { address: 'Farm Lane', startsAt: '2027-03-29T06:00:00.000Z', status: 'cancelled' },
    { address: 'Farm Lane', startsAt: '2027-04-05T06:00:00.000Z', status: 'cancelled' },
  ]);
});
