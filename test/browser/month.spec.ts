import { readFile } from 'node:fs/promises';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';

import { createConfirmedManager, generateEmail, listMessagesTo } from '@/test/support/accounts';
import { createEmployee } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';

import { chooseClientFile } from './support/clientImport';
import { getButton, getField, openMenuPage } from './support/controls';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/phone';
import { saveAppointment } from './support/planner';
import { pressSubmit, waitForReport } from './support/reportForm';

async function downloadText(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a month runs from the client list to the invoice', async ({
  server,
  openConsole,
  openPhone,
}) => {
  const manager = await createConfirmedManager(server);
  const employee = await createEmployee(manager);
  const clientEmail = generateEmail();
  const page = await openConsole(manager, '/console/clients');

  await test.step('import the clients', async () => {
    const rows = [
      'Name;E-mail;Address;Access notes',
      `Café Lumière;${clientEmail};9 Bank Street;Use the back door`,
      'Oak Farm;;Pluckley Road;',
    ];
    await chooseClientFile(page, rows.join('\r\n'));
    await getButton(page, 'Import 2 clients').click();
    await expect(page.getByText('2 clients imported')).toBeVisible();
  });

  await test.step('book a weekly visit', async () => {
    await openMenuPage(page, 'Planner');
    await getButton(page, 'Book Luca Bell on Wednesday 10 March').click();
    await getField(page, 'Title').fill('Filter change');
    await getField(page, 'Client').fill('cafe');
    await page.getByRole('option', { name: 'Café Lumière' }).click();
    await getField(page, 'Repeat').selectOption('Weekly');
    await getField(page, 'Number of visits').fill('4');
    await saveAppointment(page);
    const { items } = await manager.request(appointmentsApi.list, { query: {} });
    expect(items).toMatchObject(Array(4).fill({ address: '9 Bank Street' }));
  });

  await test.step('work the first visit offline', async () => {
    const phone = await signInAs(openPhone, employee);
    await phone.context().setOffline(true);
    await phone.getByText('Filter change').click();
    await expect(phone.getByText('Use the back door')).toBeVisible();
    await phone.clock.setFixedTime(getTestInstant({ minutes: 5 }));
    await getButton(phone, 'Start').click();
    await expect(getButton(phone, 'Stop')).toBeVisible();
    await phone.clock.setFixedTime(getTestInstant({ minutes: 95 }));
    await getButton(phone, 'Stop').click();
    await getButton(phone, 'Fill report').click();
    await phone.getByLabel('Work done').fill('Changed both filters');
    await pressSubmit(phone);
    await expect(phone.getByText('Queued.')).toBeVisible();
    server.clock.setTime(getTestInstant({ hours: 3 }));
    await phone.clock.setFixedTime(server.clock.getTime());
    await phone.context().setOffline(false);
    await waitForReport(manager);
  });

  await test.step('read and export the hours', async () => {
    await openMenuPage(page, 'Hours');
    await page.getByRole('radio', { name: 'Totals' }).click();
    await expect(page.getByRole('group', { name: 'By client' })).toContainText(
      /Café Lumière.*1 h 30/,
    );
    await getButton(page, 'Export').click();
    expect(await downloadText(page, 'Download CSV')).toContain(
      '2027-03-10 09:05,2027-03-10 10:35,90,1.5',
    );
  });

  await test.step('export the report', async () => {
    await openMenuPage(page, 'Reports');
    await getButton(page, 'Export').click();
    expect(await downloadText(page, 'Download CSV')).toContain('Changed both filters');
    await page.keyboard.press('Escape');
  });

  await test.step('mail the report to the imported address', async () => {
    await getButton(page, 'Open report 1').click();
    await getButton(page, 'Mail to client').click();
    await expect(getField(page, 'To')).toHaveValue(clientEmail);
    await getButton(page, 'Send').click();
    await expect.poll(() => listMessagesTo(server, clientEmail)).toHaveLength(1);
  });

  await test.step('mark the report as invoiced', async () => {
    await getButton(page, 'Mark as invoiced').click();
    await expect
      .poll(() => waitForReport(manager))
      .toMatchObject({ invoicedAt: expect.any(String) });
  });
});
