import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { templatesApi } from '@crewdocket/domain/api/templates';

import { createAssignedAppointment, createCompany } from '@/test/support/factories';
import {
  createNamedTemplate,
  createServiceAppointment,
  getReport,
  submitServiceReport,
} from '@/test/support/reportFixtures';
import { buildField } from '@/test/support/templateFields';
import { changeStatus, editItem, reloadItem } from '@/test/support/workItems';

import { expectAccessible } from './support/accessibility';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/phone';
import { saveAppointment } from './support/planner';

test('an example becomes a template of its own', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/template');

  await getButton(page, 'New template').click();
  await page.getByRole('radio', { name: /^Repair/ }).click();
  await getButton(page, 'Create template').click();

  await expect(page.getByRole('listitem', { name: 'Fault found' })).toBeVisible();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
  const { items } = await manager.request(templatesApi.listNamed, {});
  expect(items).toMatchObject([{ isDefault: true }, { name: 'Repair', durationMinutes: 60 }]);
});

test('a template picked in Title fills in title, length and form', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const template = await createNamedTemplate(manager);
  const page = await openConsole(manager);

  await getButton(page, 'Plan an appointment').click();
  await getField(page, 'Title').fill('heat');
  await page.getByRole('listbox').getByText('Heating service').click();
  await saveAppointment(page);

  const {
    items: [saved],
  } = await manager.request(appointmentsApi.list, { query: {} });
  expect(saved).toMatchObject({ title: 'Heating service', namedTemplateId: template.id });
  expect(Date.parse(saved.endsAt) - Date.parse(saved.startsAt)).toBe(90 * 60_000);
});

test('Mark done without a report offers a template that needs none', async ({
  server,
  openConsole,
}) => {
  const { manager, appointment } = await createAssignedAppointment(server);
  await createNamedTemplate(manager, { name: 'Delivery', fields: [buildField('Note')] });
  const page = await openConsole(manager, `/console/planner?appointment=${appointment.id}`);

  await getButton(page, 'Mark done').click();
  await getButton(page, 'Switch and mark done').click();

  await expect.poll(() => reloadItem(manager, appointment)).toMatchObject({ status: 'done' });
});

test('Delete warns when someone has started', async ({ server, openConsole }) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await changeStatus(employee, appointment, 'in_progress');
  const page = await openConsole(manager, `/console/planner?appointment=${appointment.id}`);

  await getButton(page, 'Delete').click();

  await expect(page.getByRole('dialog')).toContainText('Started by Luca Bell');
});

test('a wrong reading and heading are corrected, with the original a click away', async ({
  server,
  openConsole,
}) => {
  const scenario = await createServiceAppointment(server);
  const report = await submitServiceReport(scenario, { co: 450 });
  await editItem(scenario.manager, scenario.appointment, { clientName: 'Birch Dental' });
  const page = await openConsole(scenario.manager, `/console/reports?report=${report.id}`);

  await getButton(page, 'Correct it').click();
  await getField(page, 'CO').fill('45');
  await getField(page, 'Reason').fill('Misread');
  await getButton(page, 'Save correction').click();

  await expect(page.getByText('CO: 450 ppm → 45 ppm')).toBeVisible();
  await expect(page.getByText('Client: Hotel Marina → Birch Dental')).toBeVisible();
  await getButton(page, 'Show original').click();
  await expect(page.getByText('450 ppm, above normal')).toBeVisible();
  await expectAccessible(page);
});

test('a correction whose response was lost is saved by the retry', async ({
  server,
  openConsole,
}) => {
  const scenario = await createServiceAppointment(server);
  const report = await submitServiceReport(scenario, { co: 450 });
  const page = await openConsole(scenario.manager, `/console/reports?report=${report.id}`);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/corrections', dropResponse, { times: 1 });
  await getButton(page, 'Correct').click();
  await getField(page, 'CO').fill('45');
  await getField(page, 'Reason').fill('Misread');
  await getButton(page, 'Save correction').click();
  await expect(page.getByText('This report was corrected meanwhile.')).toBeVisible();

  await getButton(page, 'Save correction').click();

  await expect(page.getByText('Correction saved')).toBeVisible();
});

test('Escape asks before it discards the reason for voiding', async ({ server, openConsole }) => {
  const scenario = await createServiceAppointment(server);
  const report = await submitServiceReport(scenario);
  const page = await openConsole(scenario.manager, `/console/reports?report=${report.id}`);
  await getButton(page, 'Void').click();
  await getField(page, 'Reason').fill('Sent twice');

  await page.keyboard.press('Escape');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a double click on Mark as invoiced does not take it back', async ({
  server,
  openConsole,
}) => {
  const scenario = await createServiceAppointment(server);
  const report = await submitServiceReport(scenario, { co: 450 });
  const page = await openConsole(scenario.manager, `/console/reports?report=${report.id}`);

  await getButton(page, 'Mark as invoiced').click();
  await expect(getButton(page, 'Mark as not invoiced')).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  // A later request, by whose end any request of the second click has ended too.
  await getButton(page, 'Clear flag').click();
  await expect(page.getByRole('list', { name: 'History' })).toContainText('Flag cleared');
  expect((await getReport(scenario.manager, report)).invoicedAt).not.toBeNull();
});

test('the question after Submit lies away from the Submit button', async ({
  server,
  openPhone,
}) => {
  const { employee, appointment } = await createAssignedAppointment(server);
  const page = await signInAs(openPhone, employee, { viewport: { width: 360, height: 640 } });
  await page.getByText(appointment.title).click();
  await getButton(page, 'Fill report').click();
  await page.getByLabel('Work done').fill('valve');
  const submitBounds = await getButton(page, 'Submit').boundingBox();

  await getButton(page, 'Submit').dblclick();

  const { y, height } = await getButton(page, 'Send report').boundingBox();
  expect(y + height).toBeLessThan(submitBounds.y);
});
