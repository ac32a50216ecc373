import { createCompany, createEmployee } from '@/test/support/factories';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

/** The only device is already paid until 10 March 2028. */
async function openLicences(server, openConsole) {
  const manager = await createCompany(server);
  await createEmployee(manager);
  return openConsole(manager, '/console/licences');
}

async function openBillingStep(page) {
  await page.getByRole('checkbox', { name: 'Select Luca Bell’s Pixel 9' }).click();
  await page.getByRole('button', { name: 'Pay for 1 device' }).click();
}

test('the billing step shows the total, the new expiry and a recent payment', async ({
  server,
  openConsole,
}) => {
  const page = await openLicences(server, openConsole);
  await expect(page.getByRole('table', { name: 'Past payments' })).toBeVisible();
  await expectAccessible(page);

  await openBillingStep(page);

  const dialog = page.getByRole('dialog');
  await expect(dialog.getByText('€60.00', { exact: true })).toBeVisible();
  await expect(dialog.getByText('10 Mar 2029')).toBeVisible();
  await expect(dialog.getByText('Already paid in the last 30 days')).toBeVisible();
  await expectAccessible(page);
});

test('each payment adds 12 months once, despite a double click', async ({
  server,
  openConsole,
}) => {
  const page = await openLicences(server, openConsole);

  for (const expectedYear of [2029, 2030]) {
    await openBillingStep(page);
    await page.getByRole('button', { name: 'Confirm payment' }).dblclick();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText(`Until 10 Mar ${expectedYear}`)).toBeVisible();
  }
});

test('a payment that outlasts its dialog shows its outcome, and the next one is new', async ({
  server,
  openConsole,
}) => {
  const page = await openLicences(server, openConsole);
  const heldRoute = new Promise((resolve) =>
    page.route('**/api/licences/pay', resolve, { times: 1 }),
  );
  await openBillingStep(page);
  await page.getByRole('button', { name: 'Confirm payment' }).click();
  await page.getByRole('button', { name: 'Hide', exact: true }).click();

  await (await heldRoute).continue();

  await expect(page.getByText('Payment recorded')).toBeVisible();
  await page.getByRole('button', { name: 'Pay for 1 device' }).click();
  await page.getByRole('button', { name: 'Confirm payment' }).click();
  await expect(page.getByText('Until 10 Mar 2030')).toBeVisible();
});

test('a payment whose response was lost is not repeated after a reload', async ({
  server,
  openConsole,
}) => {
  const page = await openLicences(server, openConsole);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/licences/pay', dropResponse, { times: 1 });
  await openBillingStep(page);
  await page.getByRole('button', { name: 'Confirm payment' }).click();
  await expect(page.getByText('This payment was recorded.')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(page.getByText('Until 10 Mar 2029')).toBeVisible();
});
