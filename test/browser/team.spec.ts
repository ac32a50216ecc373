import { accountsApi } from '@crewdocket/domain/api/accounts';
import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { companyApi } from '@crewdocket/domain/api/company';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { range, uniq } from 'es-toolkit';

import { createConfirmedManager, generateEmail, listMessagesTo } from '@/test/support/accounts';
import { setDeviceStatus } from '@/test/support/devices';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createCompany,
  createEmployee,
  createPendingEmployee,
  signInOnPhone,
} from '@/test/support/factories';
import { createSeries } from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';

import { expectAccessible } from './support/accessibility';
import { submitForm } from './support/controls';
import { expect, test } from './support/fixtures';

function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function listAssigneeIds(manager) {
  const appointments = await manager.request(appointmentsApi.list, { query: {} });
  const activities = await manager.request(activitiesApi.list, { query: {} });
  return uniq([...appointments.items, ...activities.items].flatMap((item) => item.assigneeIds));
}

test('Copy puts the regenerated company code on the clipboard', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openConsole(manager, '/console/team', { permissions });

  await pressButton(page, 'Regenerate');
  await pressButton(page, 'Regenerate code');
  await expect(page.getByTestId('join-code')).not.toHaveText(manager.company.joinCode);
  await pressButton(page, 'Copy');

  const { joinCode } = await manager.request(companyApi.get, {});
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(joinCode);
});

test('each decision about a device appears in its history', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  await createPendingEmployee(manager);
  const page = await openConsole(manager, '/console/team');
  const panel = page.getByRole('region', { name: 'Luca Bell’s Pixel 9' });

  await pressButton(page, 'Approve and pay');
  await pressButton(page, 'Confirm payment');
  await pressButton(page, 'Open Luca Bell’s Pixel 9');
  await pressButton(panel, 'Suspend');
  await pressButton(page, 'Suspend device');
  await expectAccessible(page);
  await pressButton(panel, 'Remove');
  await pressButton(page, 'Remove device');

  await expect(panel.getByRole('listitem')).toContainText([
    'Removed',
    'Suspended',
    'Approved',
    'Licence paid until',
    'Registered',
  ]);
});

test('several phones are approved with one payment, in three clicks', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  await Promise.all(range(3).map(() => createPendingEmployee(manager)));
  const page = await openConsole(manager, '/console/team');

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await pressButton(page, 'Approve and pay selected');
  await pressButton(page, 'Confirm payment');

  await expect(page.getByRole('table').getByText('Active')).toHaveCount(3);
  const { items } = await manager.request(licencesApi.listPayments, { query: {} });
  expect(items).toMatchObject([{ amountCents: 18_000 }]);
});

test('at phone width, a pending device shows its action', async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  await createPendingEmployee(manager);

  const page = await openConsole(manager, '/console/team', {
    viewport: { width: 390, height: 844 },
  });

  await expect(page.getByRole('button', { name: 'Approve and pay' })).toBeInViewport();
  await expectAccessible(page);
});

test("a new phone takes over its owner's licence", async ({ server, openConsole }) => {
  const manager = await createCompany(server);
  const oldPhone = await createEmployee(manager);
  const newPhone = await signInOnPhone(server, oldPhone.credentials);
  const page = await openConsole(manager, '/console/team');

  await pressButton(page, 'Approve as replacement');
  await pressButton(page, 'Replace phone');

  await expect(page.getByText('Device approved as a replacement')).toBeVisible();
  expect(await newPhone.request(devicesApi.getCurrent, {})).toMatchObject({
    id: oldPhone.device.id,
    status: 'active',
  });
});

test('replacing a suspended phone warns that its work will not arrive', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const oldPhone = await createEmployee(manager);
  await setDeviceStatus(manager, oldPhone.device, 'suspended');
  await signInOnPhone(server, oldPhone.credentials);
  const page = await openConsole(manager, '/console/team');

  await pressButton(page, 'Approve as replacement');

  await expect(page.getByRole('dialog')).toContainText('will not reach the office');
});

test("a deactivated person's overdue appointment, endless series and activity are handed over", async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const employee = await createEmployee(manager);
  const yesterday = {
    startsAt: getTestInstant({ hours: -24 }),
    endsAt: getTestInstant({ hours: -23 }),
  };
  await createAppointment(manager, [employee], yesterday);
  await createSeries(manager, [employee], {
    repeat: { unit: 'month', interval: 1, endless: true },
  });
  await createActivity(manager, [employee]);
  const successor = await createEmployee(manager, { displayName: 'Sara Conti' });
  const page = await openConsole(manager, '/console/team?view=people');

  await pressButton(page, 'Open Luca Bell');
  await pressButton(page, 'Deactivate');
  await pressButton(page.getByRole('dialog'), 'Deactivate');
  await pressButton(page, 'Hand over their work');
  await pressButton(page, 'Apply 3 changes');

  await expect.poll(() => listAssigneeIds(manager)).toEqual([successor.user.id]);
});

test("the dashboard offers to hand over a deleted account's work", async ({
  server,
  openConsole,
}) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const successor = await createEmployee(manager, { displayName: 'Sara Conti' });
  await employee.request(accountsApi.deleteAccount, { body: employee.credentials });
  const page = await openConsole(manager);

  await pressButton(page, 'Hand over');
  await pressButton(page, 'Apply 1 change');

  await expect.poll(() => listAssigneeIds(manager)).toEqual([successor.user.id]);
});

test('a person is renamed', async ({ server, openConsole }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const page = await openConsole(manager, `/console/team?view=people&open=${employee.user.id}`);

  await pressButton(page, 'Edit details');
  await submitForm(page, 'Save details', { Name: 'Luca Bellini' });

  await expect(page.getByRole('table').getByText('Luca Bellini')).toBeVisible();
});

test("an employee's reset code is mailed to the manager", async ({ server, openConsole }) => {
  const manager = await createConfirmedManager(server);
  const { user } = await createPendingEmployee(manager);
  const page = await openConsole(manager, `/console/team?view=people&open=${user.id}`);

  await pressButton(page, 'Mail me a reset code');

  await expect(page.getByText(`Code sent to ${manager.user.email}`)).toBeVisible();
  expect(listMessagesTo(server, manager.user.email).at(-1).subject).toContain(user.username);
});

test('an invitation is listed until it is revoked', async ({ server, openConsole }) => {
  const email = generateEmail();
  const page = await openConsole(await createConfirmedManager(server), '/console/team');

  await pressButton(page, 'Invite a manager');
  await submitForm(page, 'Send invitation', { 'E-mail': email });
  await pressButton(page, `Revoke the invitation to ${email}`);

  await expect(page.getByText(email)).toBeHidden();
});
