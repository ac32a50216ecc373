/** From the Clients page. `file` is a path or a Playwright file payload. Leaves its preview open. */
export async function openImportPreview(page, file) {
  await page.getByRole('button', { name: 'Import' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles(file);
}

export function chooseClientFile(page, content) {
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return openImportPreview(page, file);
}
