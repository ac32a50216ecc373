import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createCompany,
  createPendingEmployee,
  submitReport,
} from '@/test/support/factories';
import { recordHours } from '@/test/support/hours';
import { getTestInstant } from '@/test/support/testClock';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('each figure opens a list with that many rows', async ({ server, openConsole }) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  await createAppointment(manager, [manager]);
  const yesterday = {
    startsAt: getTestInstant({ hours: -24 }),
    endsAt: getTestInstant({ hours: -23 }),
  };
  await createAppointment(manager, [employee], yesterday);
  await createActivity(manager, [employee]);
  await createActivity(manager, [manager], { dueAt: yesterday.endsAt });
  await submitReport(employee, appointment);
  const page = await openConsole(manager);
  await expect(
    page.getByRole('group', { name: 'Today by status' }).locator('svg').first(),
  ).toBeVisible();
  await expectAccessible(page);

  const countsByFigure = {
    'Appointments today': 2,
    'Open activities': 2,
    'Reports, last 7 days': 1,
    Overdue: 2,
    Planned: 2,
    'Luca Bell': 1,
  };
  for (const [figure, count] of Object.entries(countsByFigure)) {
    await page.getByRole('link', { name: `${figure} ${count}`, exact: true }).click();
    await expect(page.getByRole('table').getByRole('button', { name: /^Open / })).toHaveCount(
      count,
    );
    await page.goBack();
  }
});

test('the Overdue page lists appointments and activities', async ({ server, openConsole }) => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createActivity(manager, [employee]);
  server.clock.setTime(getTestInstant({ days: 1 }));

  const page = await openConsole(manager, '/console/overdue');

  await expect(page.getByRole('table')).toContainText(['Boiler service', 'Collect valves']);
  await expectAccessible(page);
});

test('the reminder of a phone pending for over 48 hours leads to the team', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  await createPendingEmployee(manager);
  server.clock.setTime(getTestInstant({ hours: 49 }));
  const page = await openConsole(manager);

  await expect(
    page.getByText('Luca Bell’s phone has been waiting for approval for 2 days.'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Review', exact: true }).click();

  await expect(page).toHaveURL(/\/console\/team$/);
});

test('Check opens a period that holds the entry of an earlier week', async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  server.clock.setTime(getTestInstant({ days: 5 }));
  await recordHours(employee, appointment, getTestInstant(), getTestInstant({ hours: 14 }));
  const page = await openConsole(manager);

  await page.getByRole('button', { name: 'Check', exact: true }).click();

  await expect(page.getByRole('region', { name: 'To check' })).toContainText('Clock ran for 14');
});
