import { clientsApi } from '@crewdocket/domain/api/clients';

import {
  createAppointment,
  createAssignedJob,
  createCompany,
  submitReport,
} from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { chooseClientFile } from './support/clientImport';
import { expect, test } from './support/fixtures';

test('a client is added with pasted coordinates and then edited', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/clients');

  await page.getByRole('button', { name: 'New client' }).click();
  await page.getByLabel('Name').fill('Oak Farm');
  await page.getByLabel('Coordinates').fill('51.1542, 0.7031');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Access notes').fill('Close the gate');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save client' }).click();

  await expect(page.getByRole('region', { name: 'Edit client' })).toBeHidden();
  const { items } = await manager.request(clientsApi.list, { query: {} });
  expect(items).toMatchObject([{ lat: 51.1542, lng: 0.7031, accessNotes: 'Close the gate' }]);
});

test("search leads to a client's page, with only their visits and reports", async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedJob(server);
  await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  const { id } = await manager.request(clientsApi.create, { body: { name: 'Café Lumière' } });
  const visit = await createAppointment(manager, [employee], { title: 'Flue check', clientId: id });
  await submitReport(employee, appointment);
  await submitReport(employee, visit);
  const page = await openConsole(manager, '/console/clients');
  const getRows = (name) =>
    page
      .getByRole('table', { name })
      .getByRole('row')
      .filter({ has: page.getByRole('cell') });

  await page.getByRole('searchbox').fill('CAFE');
  await expect(getRows('Clients')).toHaveText([/Café Lumière/]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open Café Lumière' }).click();

  await expect(getRows('Appointments')).toHaveText([/Flue check/]);
  await page.getByRole('radio', { name: 'Reports' }).click();
  await expect(getRows('Reports')).toHaveText([/Flue check/]);
});

test('a client is deleted after a confirmation', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const { id } = await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  const page = await openConsole(manager, `/console/clients/${id}`);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete client' }).click();

  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('an import shows refused rows and follows a corrected column', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole(await createCompany(server), '/console/clients');
  await chooseClientFile(page, 'Name;Ring on\nOak Farm;01632 960342\n;0123');
  await expect(page.getByText('Row 3')).toBeVisible();

  await page.getByLabel('Ring on').selectOption('Phone');
  await expect(page.getByRole('table')).toContainText('01632 960342');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 1 client' }).click();
  await page.getByRole('button', { name: 'See clients' }).click();

  await expect(page.getByRole('table', { name: 'Clients' })).toContainText('01632 960342');
});
