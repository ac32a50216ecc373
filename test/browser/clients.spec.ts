import { writeFile } from 'node:fs/promises';

import { clientsApi } from '@crewdocket/domain/api/clients';

import {
  createAppointment,
  createAssignedAppointment,
  createCompany,
  submitReport,
} from '@/test/support/factories';
import { createSeries } from '@/test/support/series';

import { expectAccessible } from './support/accessibility';
import { chooseClientFile, openImportPreview } from './support/clientImport';
import { getButton, getField } from './support/controls';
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

test("search leads to a client's page, with only their appointments and reports", async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  const { id } = await manager.request(clientsApi.create, { body: { name: 'Café Lumière' } });
  const clientAppointment = await createAppointment(manager, [employee], {
    title: 'Flue check',
    clientId: id,
  });
  await submitReport(employee, appointment);
  await submitReport(employee, clientAppointment);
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

  await expect(getRows('Next appointment')).toHaveText([/Flue check/]);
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
  await chooseClientFile(page, 'Name;Fax\nOak Farm;01632 960342\n;0123');
  await expect(page.getByText('Row 3')).toBeVisible();
  await expect(page.getByText('Columns with data that are not imported: Fax')).toBeVisible();

  await page.getByLabel('Fax').selectOption('Phone');
  await expect(page.getByRole('table')).toContainText('01632 960342');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 1 client' }).click();
  await page.getByRole('button', { name: 'See clients' }).click();

  await expect(page.getByRole('table', { name: 'Clients' })).toContainText('01632 960342');
});

test('a wrong character set can be corrected, and the import undone', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole(await createCompany(server), '/console/clients');
  await chooseClientFile(page, Buffer.from('\uFEFFName\nCafé Lumière', 'utf16le'));

  await page.getByLabel('Character set').selectOption('Western European');
  await expect(page.getByRole('alert')).toContainText('in that character set');
  await page.getByLabel('Character set').selectOption('Unicode (UTF-16)');
  await expect(getButton(page, 'Import 1 client')).not.toHaveAttribute('aria-busy', 'true');
  await getButton(page, 'Import 1 client').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Delete the clients').click();

  await expect(page.getByText('· Undone: 1 client removed')).toBeVisible();
});

test('a file that was saved again during the preview must be chosen again', async ({
  server,
  openConsole,
}, testInfo) => {
  const filePath = testInfo.outputPath('clients.csv');
  await writeFile(filePath, 'Name\nOak Farm');
  const page = await openConsole(await createCompany(server), '/console/clients');
  await openImportPreview(page, filePath);
  await getButton(page, 'Import 1 client').waitFor();

  await writeFile(filePath, 'Name\nOak Farm\nElm Court');
  await getButton(page, 'Import 1 client').click();

  await expect(page.getByRole('alert')).toContainText('Choose the file again');
});

test('a duplicate that was saved despite the warning is merged', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const { id } = await manager.request(clientsApi.create, { body: { name: 'Oak Farm Ltd' } });
  const page = await openConsole(manager, '/console/clients?edit=new');
  await getField(page, 'Name').fill('Oak Farm');
  await getField(page, 'Address').fill('12 Elm St');
  await expect(page.getByText('Oak Farm Ltd has a similar name')).toBeVisible();
  await getButton(page, 'Save client').click();

  await getButton(page, 'Merge').click();
  await getButton(page, 'Choose Oak Farm Ltd').click();
  await page.getByRole('radio', { name: 'Keep Oak Farm Ltd' }).click();
  await expectAccessible(page);
  await getButton(page, 'Merge clients').click();

  await expect(page).toHaveURL(`/console/clients/${id}`);
  await expect(page.getByText('12 Elm St')).toBeVisible();
});

test('a series typed as plain text is linked, and folded to a row', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  await createSeries(manager, [manager], { clientName: 'oak farm' });
  const { id } = await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  const page = await openConsole(manager, `/console/clients/${id}`);

  await page.getByText('typed as plain text in 4 appointments').waitFor();
  await getButton(page, 'Link appointments').click();
  await getButton(page, 'Link 4 appointments').click();
  await getButton(page, 'Show the visits of Filter change').click();

  await expect(getButton(page.getByRole('dialog'), 'Open Filter change')).toHaveCount(3);
});
