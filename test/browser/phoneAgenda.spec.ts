import { hoursApi } from '@crewdocket/domain/api/hours';

import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createCompany,
  createEmployee,
} from '@/test/support/factories';
import { getTestInstant, TEST_START } from '@/test/support/testClock';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { signInAs } from './support/phone';

test('Week view', async ({ server, openPhone }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createAppointment(manager, [employee], {
    title: 'Flue inspection',
    startsAt: getTestInstant({ days: 2 }),
    endsAt: getTestInstant({ days: 2, hours: 1 }),
  });
  await createActivity(manager, [employee], { dueAt: getTestInstant({ days: 1 }) });
  const page = await signInAs(openPhone, employee);
  const cards = page.getByRole('button', { name: /Boiler service|Collect valves|Flue inspection/ });
  await expect(cards).toHaveText([/Boiler service/]);

  await page.getByRole('radio', { name: 'Week' }).click();

  await expect(cards).toHaveText([/Boiler service/, /Collect valves/, /Flue inspection/]);
  await expectAccessible(page);
});

test('Navigate hand-off', async ({ server, openPhone }) => {
  const { employee } = await createAssignedAppointment(server);
  const page = await signInAs(openPhone, employee);
  await page.getByRole('button', { name: /Boiler service/ }).click();

  await page.getByRole('button', { name: 'Navigate' }).click();
  await page.getByRole('button', { name: 'Waze' }).click();

  await expect(page.getByText('waze://?q=4%20Quay%20Road%2C%20Ashford&navigate=yes')).toBeVisible();
});

test('Empty agenda', async ({ server, openPhone }) => {
  const employee = await createEmployee(await createCompany(server));

  const page = await signInAs(openPhone, employee);

  await expect(page.getByText('Nothing planned')).toBeVisible();
});

test('a launch without the server shows the stored agenda and the Offline banner', async ({
  server,
  openPhone,
}) => {
  const { employee } = await createAssignedAppointment(server);
  const page = await signInAs(openPhone, employee);
  await expect(page.getByText('Boiler service')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toContainText(
    'Last synced 09:',
  );
  await expect(page.getByText('Boiler service')).toBeVisible();
  await expectAccessible(page);
});

test('an offline Start and Stop reach the server with the times of the taps', async ({
  server,
  openPhone,
}) => {
  const { manager, employee } = await createAssignedAppointment(server);
  const page = await signInAs(openPhone, employee);
  await page.getByRole('button', { name: /Boiler service/ }).click();
  await page.context().setOffline(true);

  const startedAt = getTestInstant({ minutes: 60 });
  await page.clock.setFixedTime(startedAt);
  await page.getByRole('button', { name: 'Start' }).click();
  const stoppedAt = getTestInstant({ minutes: 85 });
  await page.clock.setFixedTime(stoppedAt);
  await page.getByRole('button', { name: 'Stop' }).click();
  await expect(page.getByText('Your clock is stopped')).toBeVisible();
  await expectAccessible(page);
  server.clock.setTime(getTestInstant({ hours: 3 }));
  await page.clock.setFixedTime(server.clock.getTime());
  await page.context().setOffline(false);

  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  const query = { from: TEST_START, to: getTestInstant({ days: 1 }) };
  const { items } = await manager.request(hoursApi.listEntries, { query });
  expect(items).toMatchObject([{ startedAt, stoppedAt }]);
});

test('Month, Activity, Alerts and Settings are accessible', async ({ server, openPhone }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createActivity(manager, [employee], { dueAt: getTestInstant({ days: -1 }) });
  const page = await signInAs(openPhone, employee);

  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByText('1 overdue item')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Collect valves/ }).click();
  await expect(page.getByText('Priority')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/alerts');
  await expect(page.getByText('New activity')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Waze' })).toBeVisible();
  await expectAccessible(page);
});
