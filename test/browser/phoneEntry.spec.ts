import { randomUUID } from 'node:crypto';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';

import { approveAndPay } from '@/dev/demo/apiClient';
import {
  createAssignedAppointment,
  createCompany,
  createEmployee,
  createPendingEmployee,
  generateCredentials,
} from '@/test/support/factories';
import { getTestInstant, TEST_START } from '@/test/support/testClock';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, signInAs, submitSignIn } from './support/phone';

function getHeading(page, name) {
  return page.getByRole('heading', { name, level: 1 });
}

async function submitJoin(page, companyCode, username) {
  await page.getByRole('button', { name: 'Join company' }).click();
  await page.getByLabel('Company code').fill(companyCode);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(generateCredentials().password);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

test('Join with a valid code', async ({ server, openPhone, openConsole }) => {
  const manager = await createCompany(server);
  const phone = await openPhone();

  await submitJoin(phone, manager.company.joinCode, 'tecnico_1');

  await expect(getHeading(phone, 'Pending approval')).toBeVisible();
  await expectAccessible(phone);
  const consolePage = await openConsole(manager, '/console/team');
  const deviceRows = consolePage.getByRole('table', { name: 'Devices' }).getByRole('row');
  await expect(deviceRows.filter({ hasText: 'tecnico_1' })).toContainText('Pending');
});

test('Join with an invalid code', async ({ server, openPhone }) => {
  const manager = await createCompany(server);
  const { username } = generateCredentials();
  const phone = await openPhone();

  await submitJoin(phone, 'AAAAAAAA', username);

  await expect(phone.getByText('Code not valid')).toBeVisible();
  await expectAccessible(phone);
  // Usernames are unique across the server, so this succeeds only if no user was created.
  const { user } = await createPendingEmployee(manager, { username });
  expect(user.username).toBe(username);
});

test('Approval unlocks the app', async ({ server, openPhone, openConsole }) => {
  const manager = await createCompany(server);
  const employee = await createPendingEmployee(manager);
  const body = { paymentId: randomUUID(), deviceIds: [employee.device.id] };
  await manager.request(licencesApi.pay, { body });
  const phone = await openPhone();
  await submitSignIn(phone, employee);
  await expect(getHeading(phone, 'Pending approval')).toBeVisible();
  // Stops the polling timer, so that only Refresh can unlock the app.
  await phone.clock.pauseAt(getTestInstant({ minutes: 10 }));

  const consolePage = await openConsole(manager, '/console/team');
  await consolePage.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(consolePage.getByRole('table', { name: 'Devices' })).toContainText('Active');
  await phone.getByRole('button', { name: 'Refresh' }).click();

  await expect(getHeading(phone, 'Agenda')).toBeVisible();
});

test('Pending moves on by itself after approval', async ({ server, openPhone }) => {
  const manager = await createCompany(server);
  const employee = await createPendingEmployee(manager);
  const phone = await openPhone();
  await submitSignIn(phone, employee);
  await expect(getHeading(phone, 'Pending approval')).toBeVisible();

  await approveAndPay(manager, employee.device.id);
  await phone.clock.fastForward('00:10');

  await expect(getHeading(phone, 'Agenda')).toBeVisible();
});

test('Expired licence blocks the app', async ({ server, openPhone }) => {
  server.clock.setTime(getTestInstant({ days: -366 }));
  const employee = await createEmployee(await createCompany(server));
  server.clock.setTime(TEST_START);
  const phone = await openPhone();

  await submitSignIn(phone, employee);

  await expect(getHeading(phone, 'Licence expired, ask your manager')).toBeVisible();
  await expect(phone.getByText('ended on 9 March 2027')).toBeVisible();
  await expect(getHeading(phone, 'Agenda')).toBeHidden();
  await expectAccessible(phone);
});

test('suspending a device blocks the open app', async ({ server, openPhone }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const phone = await signInAs(openPhone, employee);

  const params = { id: employee.device.id };
  await manager.request(devicesApi.update, { params, body: { status: 'suspended' } });

  await expect(phone.getByText('Your manager suspended this device.')).toBeVisible();
});

test('Sign out warns about unsent work and returns to Welcome', async ({ server, openPhone }) => {
  const { employee } = await createAssignedAppointment(server);
  const phone = await signInAs(openPhone, employee);
  await phone.context().setOffline(true);
  await phone.getByRole('button', { name: 'Start' }).click();

  await chooseFromMenu(phone, 'Sign out');
  await expect(phone.getByText('Not yet sent to the office: 1 change')).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(getHeading(phone, 'Welcome')).toBeVisible();
  await expectAccessible(phone);
});
