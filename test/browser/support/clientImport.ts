/** From the Clients page. Leaves the preview of `content` open. */
export async function chooseClientFile(page, content) {
  await page.getByRole('button', { name: 'Import' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
