import { approveAndPay } from '@/dev/demo/apiClient';
import {
  createAppointment,
  createAssignedAppointment,
  signInOnPhone,
  submitReport,
} from '@/test/support/factories';
import { getYesterdayInstant, recordHours, startClock, stopClock } from '@/test/support/hours';
import { getTestInstant, TEST_START } from '@/test/support/testClock';

import { expectAccessible } from './support/accessibility';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, signInAs } from './support/phone';

test("a clock left running is ended in the company's time zone", async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await startClock(employee, appointment, getTestInstant({ days: -1 }));
  const page = await openConsole(manager, '/console/hours', { timezoneId: 'Asia/Tokyo' });

  await page.getByRole('button', { name: 'Set the end' }).click();
  await page.getByLabel('End time').fill('08:00');
  await page.keyboard.press('Enter');
  await expect(page.getByText('The end must be later than the start')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('End time').fill('11:30');
  await page.keyboard.press('Enter');

  const dayCell = page.getByRole('button', { name: /Luca Bell, .*2 h 30/ });
  await expect(dayCell).toBeVisible();
  await expectAccessible(page);

  await dayCell.click();
  await expect(page.getByText('Corrected by Marta Reed')).toBeVisible();
  await expectAccessible(page);
});

test("a period that is loading does not show the previous one's hours", async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await startClock(employee, appointment, TEST_START);
  const page = await openConsole(manager, '/console/hours');
  await expect(page.getByRole('table')).toBeVisible();
  // The requests are never answered.
  await page.route(/\/api\/hours/, () => {});

  await page.getByLabel('Dates').selectOption('Last month');

  await expect(page.getByLabel('Loading')).toBeVisible();
  await expect(page.getByRole('table')).toBeHidden();
});

test('the export warns of a forgotten Stop, which one click settles', async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await recordHours(employee, appointment, getYesterdayInstant('08:04'), TEST_START);
  await submitReport(employee, appointment, { submittedAt: getYesterdayInstant('09:41') });
  const page = await openConsole(manager, '/console/hours');

  await getButton(page, 'Export').click();
  await expect(page.getByText('1 thing is still to check.')).toBeVisible();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: /End at .*when the report was sent/ }).click();

  await expect(page.getByRole('row', { name: /Luca Bell/ })).toContainText('1 h 37');
  await expect(page.getByRole('region', { name: 'To check' })).toBeHidden();
});

test('a manager adds time from an empty day of the timesheet', async ({ server, openConsole }) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await startClock(employee, appointment, TEST_START);
  const page = await openConsole(manager, '/console/hours');

  await page.getByRole('button', { name: /Luca Bell, Mon.*no hours/ }).click();
  await getField(page, 'Kind').selectOption('Other work');
  await page.getByLabel('Start time').fill('08:00');
  await page.getByLabel('End time').fill('12:15');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: /Luca Bell, Mon.*4 h 15/ })).toBeVisible();
});

test('the chosen appointment stays in sight when the day changes', async ({
  server,
  openConsole,
}) => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createAppointment(manager, [employee], {
    title: 'Flue check',
    startsAt: getYesterdayInstant('08:00'),
    endsAt: getYesterdayInstant('09:00'),
  });
  const page = await openConsole(
    manager,
    `/console/hours?add=2027-03-10&person=${employee.user.id}`,
  );
  const select = getField(page, 'Appointment');
  await select.selectOption('Boiler service · Hotel Marina');

  await page.getByLabel('Start date').fill('2027-03-09');

  await expect(select).toContainText('Flue check');
  await expect(select.locator(':checked')).toHaveText('Boiler service · Hotel Marina');
});

test("one click counts the time that a second phone's Stop cut off", async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const secondPhone = await signInOnPhone(server, employee.credentials);
  await approveAndPay(manager, secondPhone.device.id);
  await recordHours(
    employee,
    appointment,
    getYesterdayInstant('08:00'),
    getYesterdayInstant('12:00'),
  );
  await stopClock(secondPhone, appointment, getYesterdayInstant('09:00'));
  const page = await openConsole(manager, '/console/hours');

  await getButton(page, 'Accept 3 h 00').click();

  await expect(page.getByRole('row', { name: /Luca Bell/ })).toContainText('4 h 00');
});

test('the export says that it is for one person', async ({ server, openConsole }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const page = await openConsole(manager, `/console/hours?userId=${employee.user.id}`);

  await getButton(page, 'Export').click();

  await expect(page.getByText('only the hours of the chosen person')).toBeVisible();
});

test('time added on an offline phone counts once a manager accepts it', async ({
  server,
  openConsole,
  openPhone,
}) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const phone = await signInAs(openPhone, employee);
  await chooseFromMenu(phone, 'My hours');
  await getButton(phone, 'Add time').click();
  await phone.context().setOffline(true);
  await phone.getByRole('radio', { name: 'Other work' }).click();
  await getField(phone, 'From').fill('06:00');
  await getField(phone, 'Until').fill('07:30');
  await expectAccessible(phone);
  await getButton(phone, 'Send to the office').click();
  const remark = phone.getByText('It counts once the office accepts it.');
  await expect(remark).toBeVisible();
  await phone.context().setOffline(false);

  await getButton(await openConsole(manager, '/console/hours'), 'Accept 1 h 30').click();

  await expect(remark).toBeHidden();
  await expect(phone.getByText('1 h 30', { exact: true })).toHaveCount(3);
});
