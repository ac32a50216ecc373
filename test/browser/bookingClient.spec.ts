import { clientsApi } from '@crewdocket/domain/api/clients';
import { projectsApi } from '@crewdocket/domain/api/projects';
import { noop } from 'es-toolkit';

import { createAppointment, createCompany } from '@/test/support/factories';
import { listAppointments } from '@/test/support/series';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { PLANNER_PATH, saveAppointment } from './support/planner';

const SITE = { address: '12 Elm St', lat: 51.15, lng: 0.7 };
const PHONE = '01632 960342';
const NEW_APPOINTMENT_PATH = `${PLANNER_PATH}?appointment=new`;

async function createOakFarm(server) {
  const manager = await createCompany(server);
  const body = { ...SITE, name: 'Oak Farm', phone: PHONE };
  const { id: clientId } = await manager.request(clientsApi.create, { body });
  return {
    manager,
    linkedFields: { ...SITE, clientId, clientName: 'Oak Farm', clientPhone: PHONE },
  };
}

test('a client added to a duplicated job gets what the saved form holds', async ({
  server,
  openConsole,
}) => {
  const { manager, linkedFields } = await createOakFarm(server);
  const { id } = await createAppointment(manager, [manager], linkedFields);
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${id}`);

  await getButton(page, 'Duplicate').click();
  await getField(page, 'Client').fill('Elm Court');
  await page.getByRole('option', { name: 'as a new client' }).click();
  await getField(page, 'Address').fill('9 Dock Rd');
  await saveAppointment(page);

  const { items } = await manager.request(clientsApi.list, { query: { search: 'Elm Court' } });
  expect(items).toMatchObject([{ address: '9 Dock Rd', phone: '', lat: null }]);
  expect(await listAppointments(manager, { clientId: items[0].id })).toHaveLength(1);
});

test('a client that is replaced before it has loaded takes its phone number along', async ({
  server,
  openConsole,
}) => {
  const { manager, linkedFields } = await createOakFarm(server);
  const { id } = await createAppointment(manager, [manager], linkedFields);
  const page = await openConsole(manager);
  await page.route(`**/api/clients/${linkedFields.clientId}`, noop);
  await page.goto(`${PLANNER_PATH}?appointment=${id}`);

  await getButton(page, 'Duplicate').click();
  await getField(page, 'Client').fill('Elm Court');
  await page.getByRole('option', { name: 'as a new client' }).click();

  await expect(getField(page, 'Phone')).toHaveValue('');
});

test("a typed name links its client, and another address drops the client's coordinates", async ({
  server,
  openConsole,
}) => {
  const { manager, linkedFields } = await createOakFarm(server);
  const page = await openConsole(manager, NEW_APPOINTMENT_PATH);
  await getField(page, 'Title').fill('Leak');

  await getField(page, 'Client').fill('oak farm');
  await page.keyboard.press('Tab');
  await expect(getField(page, 'Address')).toHaveValue(SITE.address);
  await getField(page, 'Address').fill('9 Dock Rd');
  await saveAppointment(page);

  expect(await listAppointments(manager)).toMatchObject([
    { ...linkedFields, address: '9 Dock Rd', lat: null, lng: null },
  ]);
});

test('coordinates can be kept when an address is edited', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const { id } = await createAppointment(manager, [manager], SITE);
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${id}`);

  await getButton(page, 'Edit').click();
  await getField(page, 'Address').fill('12 Elm Street');
  await getButton(page, 'Keep them').click();
  await saveAppointment(page);

  expect(await listAppointments(manager)).toMatchObject([{ ...SITE, address: '12 Elm Street' }]);
});

test("choosing a project fills in and links the project's client", async ({
  server,
  openConsole,
}) => {
  const { manager, linkedFields } = await createOakFarm(server);
  const body = { name: 'Barn', client: 'Oak Farm', clientId: linkedFields.clientId };
  await manager.request(projectsApi.create, { body });
  const page = await openConsole(manager, NEW_APPOINTMENT_PATH);
  await getField(page, 'Title').fill('Leak');

  await page.getByRole('region').getByLabel('Project').selectOption('Barn');
  await expect(getField(page, 'Client')).toHaveValue('Oak Farm');
  await saveAppointment(page);

  expect(await listAppointments(manager)).toMatchObject([linkedFields]);
});
