import { clientsApi } from '@crewdocket/domain/api/clients';
import { templatesApi } from '@crewdocket/domain/api/templates';

import { createCompany } from '@/test/support/factories';
import {
  createNamedTemplate,
  createServiceAppointment,
  submitServiceReport,
} from '@/test/support/reportFixtures';

import { getButton, getField, submitForm } from './support/controls';
import { expect, test } from './support/fixtures';

test('a duplicated template is renamed and archived', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/template');

  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Create template').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Details').click();
  await page.getByRole('radio', { name: /^Archived/ }).press('Enter');
  await submitForm(page, 'Save', { Name: 'Survey', 'Usual length in minutes': '45' });

  await expect(page.getByText('Template archived')).toBeVisible();
  const { items } = await manager.request(templatesApi.listNamed, {});
  expect(items[1]).toMatchObject({ name: 'Survey', durationMinutes: 45, archived: true });
});

test('a client is given a usual template', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const template = await createNamedTemplate(manager);
  const { id } = await manager.request(clientsApi.create, { body: { name: 'Birch Dental' } });
  const page = await openConsole(manager, `/console/clients/${id}`);

  await getButton(page, 'Edit').click();
  await getField(page, 'Usual template').selectOption('Heating service');
  await getButton(page, 'Save client').click();

  await expect
    .poll(() => manager.request(clientsApi.get, { params: { id } }))
    .toMatchObject({ namedTemplateId: template.id });
});

test('earlier visits are turned on under Company', async ({ server, openConsole }) => {
  const page = await openConsole(await createCompany(server), '/console/company');
  const setting = page.getByRole('switch', { name: 'Show earlier visits on phones' });

  await setting.click();

  await expect(setting).toBeChecked();
});

test('a report is made void with a reason, and restored', async ({ server, openConsole }) => {
  const scenario = await createServiceAppointment(server);
  const report = await submitServiceReport(scenario);
  const page = await openConsole(scenario.manager, `/console/reports?report=${report.id}`);

  await getButton(page, 'Void').click();
  await submitForm(page, 'Void report', { Reason: 'Sent twice' });

  await expect(page.getByText(/Marta Reed, .*: Sent twice/)).toBeVisible();
  await expect(getField(page, 'Select the listed reports')).not.toBeChecked();
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Mark as invoiced')).toBeVisible();
});

test('the list is downloaded as a workbook', async ({ server, openConsole }) => {
  const scenario = await createServiceAppointment(server);
  await submitServiceReport(scenario);
  const page = await openConsole(scenario.manager, '/console/reports');
  await getButton(page, 'Export').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download XLSX').click(),
  ]);

  expect(download.suggestedFilename()).toBe('reports.xlsx');
});
