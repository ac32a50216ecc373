import { clientsApi } from '@crewdocket/domain/api/clients';
import { projectsApi } from '@crewdocket/domain/api/projects';

import { createAppointment, createCompany } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function createProject(server) {
  const manager = await createCompany(server);
  const { id } = await manager.request(projectsApi.create, { body: { name: 'Roof works' } });
  return { manager, id };
}

test('typing an unknown client in a project creates and links it', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/projects?edit=new');

  await page.getByLabel('Name').fill('Roof works');
  await page.getByRole('combobox', { name: 'Client' }).fill('Oak Farm');
  await page.getByRole('option', { name: 'as a new client' }).click();
  await page.getByRole('button', { name: 'Save project' }).click();

  await expect(page.getByRole('table')).toContainText('Oak Farm');
  await expectAccessible(page);
  const [client] = (await manager.request(clientsApi.list, { query: {} })).items;
  const [project] = (await manager.request(projectsApi.list, { query: {} })).items;
  expect(project.clientId).toBe(client.id);
});

test('a discarded project adds no client', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/projects?edit=new');
  await page.getByRole('combobox', { name: 'Client' }).fill('Oak Farm');
  await page.getByRole('option', { name: 'as a new client' }).click();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('region', { name: 'New project' })).toBeHidden();
  expect((await manager.request(clientsApi.list, { query: {} })).items).toEqual([]);
});

test('a draft restored after a reload warns before it replaces newer text', async ({
  server,
  openConsole,
}) => {
  const { manager, id } = await createProject(server);
  const page = await openConsole(manager, `/console/projects?edit=${id}`);
  await page.getByLabel('Name').fill('Roof and gutters');
  await manager.request(projectsApi.update, {
    params: { id },
    body: { revision: 1, name: 'Roof repair', client: 'Oak Farm' },
  });
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();

  await getButton(page, 'Save project').click();
  await expect(page.getByRole('alert')).toContainText('replace theirs in Name: “Roof repair”');
  await getButton(page, 'Save project').click();

  await expect(page.getByRole('table')).toContainText(/Roof and gutters.*Oak Farm/);
});

test('a truncated link says that the project was not found', async ({ server, openConsole }) => {
  const { manager, id } = await createProject(server);

  const page = await openConsole(manager, `/console/projects/${id.slice(0, -1)}`);

  await expect(page.getByText('Not found')).toBeVisible();
});

test('an archived project keeps its work and can be restored', async ({ server, openConsole }) => {
  const { manager, id } = await createProject(server);
  await createAppointment(manager, [manager], { projectId: id });
  const page = await openConsole(manager, `/console/projects/${id}`);

  await page.getByRole('button', { name: 'Archive Roof works' }).click();
  await expect(page.getByText('This project is archived.')).toBeVisible();
  await expect(page.getByRole('table')).toContainText('Boiler service');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'All projects' }).click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await page.getByRole('button', { name: 'Restore Roof works' }).click();
  await page.getByRole('radio', { name: 'Active' }).click();

  await expect(page.getByRole('button', { name: 'Archive Roof works' })).toBeVisible();
});
