import { readFile } from 'node:fs/promises';

import { reportsApi } from '@crewdocket/domain/api/reports';
import { parse } from 'csv-parse/sync';
import { noop } from 'es-toolkit';
import { unzipSync } from 'fflate';

import { createConfirmedManager, listMessagesTo } from '@/test/support/accounts';
import {
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { createClientReport } from '@/test/support/mail';
import { extractPageTexts } from '@/test/support/pdf';
import { createPhoto } from '@/test/support/photos';
import { copyReport, submitPhotoReport } from '@/test/support/reportFixtures';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path());
}

async function openPhotoReport(server, openConsole) {
  const scenario = await createAssignedAppointment(server);
  const photos = await Promise.all(['red', 'green', 'blue'].map((color) => createPhoto({ color })));
  await submitPhotoReport(scenario, photos, 2);
  const page = await openConsole(scenario.manager, '/console/reports');
  await getButton(page, 'Open report 1').click();
  return page;
}

async function openReportList(server, openConsole, reportCount) {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await copyReport(server, await submitReport(employee, appointment), reportCount - 1);
  return openConsole(manager, '/console/reports');
}

test('an open report shows its answers and counts its missing photos', async ({
  server,
  openConsole,
}) => {
  const page = await openPhotoReport(server, openConsole);

  await expect(page.getByText('Replaced the valve')).toBeVisible();
  await expect(page.getByText('1 photo missing.')).toBeVisible();
  await expectAccessible(page);
});

test('the keyboard drives the photo viewer', async ({ server, openConsole }) => {
  const page = await openPhotoReport(server, openConsole);
  await getButton(page, 'View photo 1').press('Enter');
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();

  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toHaveJSProperty(
    'naturalWidth',
    320,
  );
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'View photo 1')).toBeFocused();
});

test('Export PDF downloads the open report', async ({ server, openConsole }) => {
  const page = await openPhotoReport(server, openConsole);

  const [text] = await extractPageTexts(await downloadFile(page, 'Export PDF'));

  expect(text).toContain('Replaced the valve');
});

test("chosen dates are days in the company's time zone", async ({ server, openConsole }) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await submitReport(employee, appointment);
  server.clock.setTime('2027-03-11T00:30:00+01:00');
  await submitReport(employee, appointment);
  const page = await openConsole(manager, '/console/reports', { timezoneId: 'America/Denver' });
  await expect(getButton(page, 'Open report 1')).toBeVisible();

  await page.getByLabel('Dates', { exact: true }).selectOption('Choose dates…');
  await page.getByLabel('First day').fill('2027-03-11');
  await getButton(page, 'Apply').click();

  await expect(getButton(page, 'Open report 1')).toBeHidden();
  await expect(getButton(page, 'Open report 2')).toBeVisible();
});

test('a filter survives a reload and applies to the CSV', async ({ server, openConsole }) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const colleague = await createEmployee(manager, { displayName: 'Sara Conti' });
  await submitReport(employee, appointment);
  await submitReport(colleague, await createAppointment(manager, [colleague]));
  const page = await openConsole(manager, '/console/reports');

  await page.getByLabel('Person').selectOption('Sara Conti');
  await expect(page).toHaveURL(/authorId=/);
  await page.reload();
  await getButton(page, 'Export').click();
  const csv = await downloadFile(page, 'Download CSV');

  expect(parse(csv, { bom: true, columns: true })).toMatchObject([{ Author: 'Sara Conti' }]);
});

test('the ZIP holds a PDF for each report', async ({ server, openConsole }) => {
  const page = await openReportList(server, openConsole, 2);

  await getButton(page, 'Export').click();
  await expect(page.getByText('2 reports in total')).toBeVisible();
  await expectAccessible(page);
  const files = unzipSync(await downloadFile(page, 'Download ZIP'));

  expect(Object.keys(files)).toEqual(['Report-1-Hotel-Marina.pdf', 'Report-2-Hotel-Marina.pdf']);
});

test('Cancel aborts an export that is making progress', async ({ server, openConsole }) => {
  const page = await openReportList(server, openConsole, 5_000);
  await getButton(page, 'Export').click();
  await getButton(page, 'Download ZIP').click();
  await expect(page.getByText(/^[1-9][\d,]* of 5,000 reports$/)).toBeVisible();

  const [request] = await Promise.all([
    page.waitForEvent('requestfailed'),
    getButton(page, 'Cancel').click(),
  ]);

  expect(request.url()).toContain('/reports/export.zip');
});

test('all matches can be marked as invoiced, beyond the first page', async ({
  server,
  openConsole,
}) => {
  const page = await openReportList(server, openConsole, 60);
  await page.getByLabel('Invoicing').selectOption('Not invoiced');
  await expect(page).toHaveURL(/invoiced=false/);

  await page.getByRole('checkbox', { name: 'Select the listed reports' }).click();
  await getButton(page, 'Select all 60 reports').click();
  await getButton(page, 'Mark as invoiced').click();

  await expect(page.getByText('No reports match')).toBeVisible();
});

test('month end exports and marks all matches but an unticked and a late report', async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await copyReport(server, await submitReport(employee, appointment), 160);
  const page = await openConsole(manager, '/console/reports?invoiced=false');
  await page.getByRole('checkbox', { name: 'Select the listed reports' }).click();
  await getButton(page, 'Select all 161 reports').click();
  await page.getByRole('checkbox', { name: 'Select report 160' }).click();
  await expect(page.getByText('160 reports selected')).toBeVisible();

  await getButton(page, 'Export').click();
  const csv = await downloadFile(page, 'Download CSV');
  await submitReport(employee, appointment);
  await getButton(page, 'Mark 160 reports as invoiced').click();

  expect(parse(csv, { bom: true, columns: true })).toHaveLength(160);
  await expect(page.getByText('160 reports marked as invoiced')).toBeVisible();
  const { items } = await manager.request(reportsApi.list, { query: { invoiced: false } });
  expect(items.map(({ number }) => number)).toEqual([162, 160]);
});

test("an earlier filter's rows cannot be ticked while the new ones load", async ({
  server,
  openConsole,
}) => {
  const page = await openReportList(server, openConsole, 2);
  await expect(getButton(page, 'Open report 1')).toBeVisible();
  await page.route(/api\/reports\?.*invoiced=true/, noop);

  await page.getByLabel('Invoicing').selectOption('Invoiced');

  await expect(page.getByRole('checkbox', { name: 'Select the listed reports' })).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: 'Select report 1' })).toBeDisabled();
});

test('ticked reports are mailed at once, and listed as sent', async ({ server, openConsole }) => {
  const manager = await createConfirmedManager(server);
  for (const clientFields of [{}, { name: 'Oak Farm' }, { name: 'Abbey Inn', email: '' }]) {
    await createClientReport(manager, clientFields);
  }
  const page = await openConsole(manager, '/console/reports');
  await page.getByRole('checkbox', { name: 'Select the listed reports' }).click();
  await getButton(page, 'Mail to clients').click();
  await expect(page.getByText('Left out (1)')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Send 2 reports').click();

  await expect(page.getByRole('table').getByText('Sent')).toHaveCount(2);
});

test('Undo reverses marking a report as invoiced', async ({ server, openConsole }) => {
  const page = await openReportList(server, openConsole, 2);
  const invoicedChips = page.getByRole('table').getByText('Invoiced');
  await page.getByRole('checkbox', { name: 'Select report 1' }).click();
  await getButton(page, 'Mark as invoiced').click();
  await expect(invoicedChips).toHaveCount(1);

  await getButton(page, 'Undo').click();

  await expect(invoicedChips).toHaveCount(0);
});

test("a report is mailed to the address in the client's record", async ({
  server,
  openConsole,
}) => {
  const manager = await createConfirmedManager(server);
  const { client, report } = await createClientReport(manager);
  const { email } = client;
  const page = await openConsole(manager, `/console/reports?report=${report.id}`);

  await getButton(page, 'Mail to client').click();
  await expect(page.getByLabel('To', { exact: true })).toHaveValue(email);
  await expectAccessible(page);
  await getButton(page, 'Send').click();

  await expect(page.getByText(`Sent. To ${email}`)).toBeVisible();
  expect(listMessagesTo(server, email)).toHaveLength(1);
});
