import { companyApi } from '@crewdocket/domain/api/company';

import { createCompany } from '@/test/support/factories';
import { createPhoto } from '@/test/support/photos';

import { expectAccessible } from './support/accessibility';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('saving the details keeps a concurrent change to another field', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/company');
  await page.getByLabel('Address', { exact: true }).fill('12 Mill Lane');
  await page.getByLabel('Time zone').selectOption('Europe/London');
  await manager.request(companyApi.update, { body: { sector: 'Plumbing' } });

  await getButton(page, 'Save details').click();
  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await getButton(page, 'Save details').click();

  await expect(page.getByText('Company details saved')).toBeVisible();
  expect(await manager.request(companyApi.get, {})).toMatchObject({
    address: '12 Mill Lane',
    timeZone: 'Europe/London',
    sector: 'Plumbing',
  });
});

test('switching Earlier visits does not conflict with the details', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const page = await openConsole(manager, '/console/company');
  await page.getByRole('switch', { name: 'Show earlier visits on phones' }).click();
  await expect(page.getByText(/^Phones .* earlier visits/)).toBeVisible();

  await page.getByLabel('Address', { exact: true }).fill('12 Mill Lane');
  await getButton(page, 'Save details').click();

  await expect(page.getByText('Company details saved')).toBeVisible();
});

test('a logo can be uploaded and removed', async ({ server, openConsole }) => {
  const page = await openConsole(await createCompany(server), '/console/company');
  const { bytes } = await createPhoto({ width: 300, height: 100 });

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Upload logo' }).click(),
  ]);
  await fileChooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: bytes });
  await expect(page.getByRole('img', { name: 'Company logo' })).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove logo' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No logo')).toBeVisible();
});
