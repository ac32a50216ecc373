import { accountsApi } from '@crewdocket/domain/api/accounts';

import {
  createConfirmedManager,
  createSecondManager,
  generatePassword,
  logIn,
  readLastCode,
} from '@/test/support/accounts';
import {
  createAssignedAppointment,
  createCompany,
  createPendingEmployee,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';

import { expectAccessible } from './support/accessibility';
import { submitForm } from './support/controls';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/phone';

test('a manager changes their password', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const { username, password } = manager.credentials;
  const newPassword = generatePassword();
  const page = await openConsole(manager, '/console/account');

  await page.getByRole('button', { name: 'Change password' }).click();
  await submitForm(page, 'Save password', {
    'Current password': password,
    'New password': newPassword,
  });

  await expect(page.getByText('Password changed')).toBeVisible();
  expect(await getOutcome(logIn(server, { username, password: newPassword }))).toBe('ok');
});

test('a second manager deletes their account', async ({ server, openConsole }) => {
  const leaver = await createSecondManager(server, await createCompany(server));
  const page = await openConsole(leaver, '/console/account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expectAccessible(page);
  await submitForm(page, 'Delete account', { 'Your password': leaver.credentials.password });

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page).toHaveTitle('Sign in · Crewdocket');
});

test('the last manager deletes the company', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/company');

  await page.getByRole('button', { name: 'Delete company' }).click();
  await submitForm(page, 'Delete everything', { 'Your password': manager.credentials.password });

  await expect(page.getByText('The company was deleted')).toBeVisible();
  expect(await getOutcome(logIn(server, manager.credentials))).toBe('invalid_credentials');
});

test('a phone offers to erase the work of a deleted company', async ({ server, openPhone }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const page = await signInAs(openPhone, employee);
  await page.getByText('Boiler service').first().click();
  await page.getByRole('button', { name: 'Fill report' }).click();
  await page.getByLabel('Work done').fill('Replaced the valve');

  await manager.request(accountsApi.deleteCompany, { body: manager.credentials });
  await page.getByRole('button', { name: 'Erase this work' }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();

  await expect(page.getByText('The work was erased.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Replaced the valve',
  );
});

test("an employee sets a new password on the phone with their manager's code", async ({
  server,
  openPhone,
}) => {
  const manager = await createConfirmedManager(server);
  const { id, username } = (await createPendingEmployee(manager)).user;
  await manager.request(accountsApi.sendEmployeeResetCode, { params: { id } });
  const password = generatePassword();
  const page = await openPhone();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await submitForm(page, 'Set new password', {
    Username: username,
    Code: readLastCode(server, manager.user.email),
    'New password': password,
  });

  await expect(page.getByText('Password changed')).toBeVisible();
  expect(await getOutcome(logIn(server, { username, password }))).toBe('ok');
});
