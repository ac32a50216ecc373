import { createAssignedJob } from '@/test/support/factories';
import { startClock } from '@/test/support/hours';
import { getTestInstant, TEST_START } from '@/test/support/testClock';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test("a clock left running is ended in the company's time zone", async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedJob(server);
  await startClock(employee, appointment, getTestInstant({ days: -1 }));
  const page = await openConsole(manager, '/console/hours', { timezoneId: 'Asia/Tokyo' });

  await page.getByRole('button', { name: 'Set the end' }).click();
  await page.getByLabel('End time').fill('08:00');
  await page.keyboard.press('Enter');
  await expect(page.getByText('The end must be later than the start')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('End time').fill('11:30');
  await page.keyboard.press('Enter');

  await expect(page.getByText('2 h 30 min worked')).toBeVisible();
  await expect(page.getByText('Corrected by Marta Reed')).toBeVisible();
  await expectAccessible(page);
});

test("a period that is loading does not show the previous one's hours", async ({
  server,
  openConsole,
}) => {
  const { manager, employee, appointment } = await createAssignedJob(server);
  await startClock(employee, appointment, TEST_START);
  const page = await openConsole(manager, '/console/hours');
  await expect(page.getByRole('table')).toBeVisible();
  // The requests are never answered.
  await page.route(/\/api\/hours/, () => {});

  await page.getByLabel('Dates').selectOption('Last month');

  await expect(page.getByLabel('Loading')).toBeVisible();
  await expect(page.getByRole('table')).toBeHidden();
});
