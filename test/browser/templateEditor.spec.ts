import { templatesApi } from '@crewdocket/domain/api/templates';

import { createCompany } from '@/test/support/factories';
import { buildField } from '@/test/support/templateFields';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const [serial, model, notes] = ['Serial', 'Model', 'Notes'].map((label) => buildField(label));

/** Opens the editor on version 2, which has the three fields above. */
async function openEditor(server, openConsole) {
  const manager = await createCompany(server);
  await manager.request(templatesApi.create, { body: { fields: [serial, model, notes] } });
  return { manager, page: await openConsole(manager, '/console/template') };
}

function getCard(page, name) {
  return page.getByRole('listitem', { name, exact: true });
}

function renameField(page, name, newName) {
  return getCard(page, name).getByLabel('Label').fill(newName);
}

async function saveFields(page, manager) {
  await page.getByRole('button', { name: 'Save new version' }).click();
  await expect(page.getByText(/Version \d saved/)).toBeVisible();
  return (await manager.request(templatesApi.getCurrent, {})).fields;
}

test('a new field is previewed and saved with its settings', async ({ server, openConsole }) => {
  const { page, manager } = await openEditor(server, openConsole);

  await page.getByRole('button', { name: 'Choice' }).click();
  await expect(getCard(page, 'Untitled field').getByLabel('Label')).toBeFocused();
  await page.keyboard.type('Fuel');
  await getCard(page, 'Fuel').getByLabel('Options').fill('Gas\n\n Oil \n');
  await getCard(page, 'Fuel').getByLabel('Required').click();

  await expect(page.getByRole('region', { name: 'Phone preview' })).toContainText('Fuel *GasOil');
  await expectAccessible(page);
  expect((await saveFields(page, manager)).at(-1)).toMatchObject({
    label: 'Fuel',
    kind: 'choice',
    required: true,
    options: ['Gas', 'Oil'],
  });
  await expect(page.getByText('Unsaved changes')).toBeHidden();
});

test('what is typed during a slow save is kept', async ({ server, openConsole }) => {
  const { page } = await openEditor(server, openConsole);
  await page.route('**/api/templates', async (route) => {
    await renameField(page, 'Model', 'Make');
    await route.continue();
  });
  await renameField(page, 'Serial', 'Tag');

  await page.getByRole('button', { name: 'Save new version' }).click();

  await expect(page.getByRole('heading', { name: 'Version 3' })).toBeVisible();
  await expect(getCard(page, 'Make')).toBeVisible();
  await expect(page.getByText('Unsaved changes')).toBeVisible();
});

test('a renamed and dragged field keeps its key', async ({ server, openConsole }) => {
  const { page, manager } = await openEditor(server, openConsole);

  await renameField(page, 'Serial', 'Tag');
  await page.getByLabel('Reorder Tag').dragTo(page.getByLabel('Reorder Notes'), { steps: 5 });

  expect(await saveFields(page, manager)).toEqual([model, notes, { ...serial, label: 'Tag' }]);
});

test('a field is reordered from the keyboard', async ({ server, openConsole }) => {
  const { page, manager } = await openEditor(server, openConsole);

  await page.getByLabel('Move Notes up').press('Enter');
  await page.keyboard.press('Enter');

  expect(await saveFields(page, manager)).toEqual([notes, serial, model]);
});

test('Undo restores the last removed field', async ({ server, openConsole }) => {
  const { page, manager } = await openEditor(server, openConsole);

  await page.getByLabel('Remove Notes').click();
  await page.getByLabel('Remove Serial').click();
  await page.getByRole('button', { name: 'Undo' }).click();

  expect(await saveFields(page, manager)).toEqual([serial, model]);
});

test('an incomplete field shows its errors', async ({ server, openConsole }) => {
  const { page } = await openEditor(server, openConsole);

  await page.getByRole('button', { name: 'Choice' }).click();
  await page.getByRole('button', { name: 'Save new version' }).click();

  await expect(page.getByRole('alert')).toHaveText(['Enter a label', 'Add at least one option']);
});

test('leaving with unsaved changes asks first', async ({ server, openConsole }) => {
  const { page } = await openEditor(server, openConsole);

  await page.getByLabel('Remove Model').click();
  await page.getByRole('navigation').getByText('Projects').click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('a concurrent save loses neither edit, even across a reload', async ({
  server,
  openConsole,
}) => {
  const { page, manager } = await openEditor(server, openConsole);
  const flue = buildField('Flue');
  await renameField(page, 'Serial', 'Tag');
  await manager.request(templatesApi.create, { body: { fields: [serial, model, notes, flue] } });

  page.once('dialog', (dialog) => dialog.accept());
  await page.reload();
  await page.getByRole('button', { name: 'Save new version' }).click();
  await page.getByRole('button', { name: 'Combine changes' }).click();

  const expectedFields = [{ ...serial, label: 'Tag' }, model, notes, flue];
  expect(await saveFields(page, manager)).toEqual(expectedFields);
});

test('an earlier version can be saved as the newest', async ({ server, openConsole }) => {
  const { page, manager } = await openEditor(server, openConsole);
  await page.getByLabel('Remove Model').click();
  await saveFields(page, manager);

  await page.getByLabel('View version 2').click();
  await expect(page.getByRole('dialog', { name: 'Version 2' })).toContainText('Marta Reed');
  await page.getByRole('button', { name: 'Start from this version' }).click();

  expect(await saveFields(page, manager)).toEqual([serial, model, notes]);
});

test('Enter in a label publishes nothing', async ({ server, openConsole }) => {
  const { page, manager } = await openEditor(server, openConsole);

  await renameField(page, 'Serial', 'Tag');
  await page.keyboard.press('Enter');
  await renameField(page, 'Model', 'Type');

  await saveFields(page, manager);
  expect((await manager.request(templatesApi.getCurrent, {})).version).toBe(3);
});

test('a double click on a bin removes one field', async ({ server, openConsole }) => {
  const { page, manager } = await openEditor(server, openConsole);

  await page.getByLabel('Remove Serial').dblclick();

  expect(await saveFields(page, manager)).toEqual([model, notes]);
});

test('a table is saved only while its condition holds together', async ({
  server,
  openConsole,
}) => {
  const { page, manager } = await openEditor(server, openConsole);
  await getCard(page, 'Model').getByLabel('Kind').selectOption('Yes or no');
  await getCard(page, 'Notes').getByLabel('Kind').selectOption('Table');
  await page.getByRole('button', { name: 'Add a column' }).click();
  await page.getByLabel('Column title').fill('Item');
  await page.getByLabel('Settings of Notes').click();
  await page.getByLabel('Shown').selectOption('Depending on “Model”');

  await page.getByLabel('Move Notes up').click();
  await page.getByRole('button', { name: 'Save new version' }).click();
  await expect(getCard(page, 'Notes').getByRole('alert')).toContainText('comes before this one');
  await page.getByLabel('Move Notes down').click();

  expect((await saveFields(page, manager)).at(-1)).toMatchObject({
    condition: { key: 'model', answers: [true] },
    columns: [{ label: 'Item', kind: 'text' }],
  });
});
