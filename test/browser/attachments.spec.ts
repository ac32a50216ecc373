import { clientsApi } from '@crewdocket/domain/api/clients';

import { createPdfBlob, listFileNames } from '@/test/support/attachments';
import { createCompany } from '@/test/support/factories';
import { createSeries, listAppointments } from '@/test/support/series';

import { expectAccessible } from './support/accessibility';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { PLANNER_PATH } from './support/planner';

const PDF_TEXT = await createPdfBlob().text();

async function dropFiles(page, textsByName) {
  const dataTransfer = await page.evaluateHandle((entries) => {
    const transfer = new DataTransfer();
    entries.forEach(([name, text]) => transfer.items.add(new File([text], name)));
    return transfer;
  }, Object.entries(textsByName));
  await getButton(page, 'Add files').dispatchEvent('drop', { dataTransfer });
}

test('a picked file shows its progress, and reaches every visit of a series', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  await createSeries(manager, [manager]);
  const [first, second] = await listAppointments(manager);
  const page = await openConsole(manager, `${PLANNER_PATH}?appointment=${first.id}`);
  const heldRoute = new Promise((resolve) => void page.route(/attachments.*name=/, resolve));

  await page.getByRole('checkbox', { name: 'Add to every visit of the series' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add files').click();
  const file = { name: 'Layout.pdf', mimeType: 'application/pdf', buffer: Buffer.from(PDF_TEXT) };
  await (await fileChooser).setFiles(file);
  await expect(page.getByRole('progressbar', { name: 'Uploading Layout.pdf' })).toBeVisible();
  await (await heldRoute).continue();

  await expect(page.getByText('From the series')).toBeVisible();
  expect(await listFileNames(manager, 'appointment', second)).toEqual(['Layout.pdf']);
});

test('of two dropped files, the good one is kept and the other explained', async ({
  server,
  openConsole,
}) => {
  const manager = await createCompany(server);
  const client = await manager.request(clientsApi.create, { body: { name: 'Oak Farm' } });
  const page = await openConsole(manager, `/console/clients/${client.id}?tab=files`);

  await dropFiles(page, { 'Layout.pdf': PDF_TEXT, 'Letter.pdf': 'Dear Sir' });

  await expect(page.getByRole('group', { name: 'Files' })).toContainText('not a complete PDF');
  const download = page.waitForEvent('download');
  await getButton(page, 'Download Layout.pdf').click();
  expect((await download).suggestedFilename()).toBe('Layout.pdf');
  await expectAccessible(page);
});
