// Every step of these tests goes through the screens: no record is created through the API.
import { generateEmail } from '@/test/support/accounts';
import { generateCredentials } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { getButton, getField, openMenuPage, submitForm } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/phone';
import { getCard, saveAppointment } from './support/planner';
import { pressSubmit } from './support/reportForm';

async function signUp(openConsole, { username, password }) {
  const office = await openConsole(null);
  await getButton(office, 'Create a company').click();
  await submitForm(office, 'Create company', {
    'Company name': 'Birch Lifts',
    Sector: 'Lifts',
    'E-mail': generateEmail(),
    'Your name': 'Marta Reed',
    Username: username,
    Password: password,
  });
  return office;
}

async function approveAndPay(office, phone) {
  await expect(phone.getByRole('heading', { name: 'Pending approval' })).toBeVisible();
  await getButton(office, 'Review phones').click();
  await getButton(office, 'Approve and pay').click();
  await getButton(office, 'Confirm payment').click();
  await expect(office.getByText('Payment recorded and 1 device approved')).toBeVisible();
  await phone.reload();
  await expect(phone.getByText('Nothing planned')).toBeVisible();
}

async function startAndReportAppointment(phone) {
  await phone.getByText('Lift inspection', { exact: true }).click();
  await getButton(phone, 'Start').click();
  await getButton(phone, 'Fill report').click();
  await phone.getByLabel('Work done').fill('Adjusted the door sensor');
  await pressSubmit(phone);
}

async function expectReportInConsole(office, authorName) {
  await openMenuPage(office, 'Reports');
  await getButton(office, 'Open report 1').click();
  const report = office.getByRole('region', { name: 'Lift inspection' });
  await expect(report).toContainText('Adjusted the door sensor');
  await expect(report).toContainText(authorName);
}

test('an appointment goes from sign-up to a report in the office', async ({
  openConsole,
  openPhone,
}) => {
  const office = await signUp(openConsole, generateCredentials());
  const phone = await openPhone();
  const { username, password } = generateCredentials();
  await getButton(phone, 'Join company').click();
  await submitForm(phone, 'Join', {
    'Company code': await office.getByTestId('join-code').innerText(),
    Username: username,
    Password: password,
  });
  await approveAndPay(office, phone);

  await openMenuPage(office, 'Planner');
  await getButton(office, `Book ${username} on Wednesday 10 March`).click();
  await getField(office, 'Title').fill('Lift inspection');
  await saveAppointment(office);
  await startAndReportAppointment(phone);

  await expect(getCard(office, username, 'In progress')).toBeVisible();
  await expectReportInConsole(office, username);
  const messages = await office.consoleMessages();
  expect(messages.filter((message) => message.type() === 'error').map(String)).toEqual([]);
});

test('an owner who works alone needs one account', async ({ openConsole, openPhone }) => {
  const credentials = generateCredentials();
  const office = await signUp(openConsole, credentials);
  await expect(office.getByText('0 of 3 done')).toBeVisible();
  await expectAccessible(office);
  const phone = await openPhone();
  await submitSignIn(phone, { credentials });
  await approveAndPay(office, phone);

  await openMenuPage(office, 'Dashboard');
  await expect(office.getByText('2 of 3 done')).toBeVisible();
  await getButton(office, 'Plan an appointment').click();
  await getField(office, 'Title').fill('Lift inspection');
  await saveAppointment(office);
  await startAndReportAppointment(phone);

  await expectReportInConsole(office, 'Marta Reed');
});
