import { templatesApi } from '@crewdocket/domain/api/templates';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { createCompany } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { DEFAULT_TEMPLATE_FIELDS } from '@/test/support/starterTemplates';
import { setUpTestServer } from '@/test/support/vitestServer';

const FIELD = { key: 'pressure', label: 'Pressure', kind: 'number' };

const server = await setUpTestServer();

let manager;
beforeEach(async () => {
  manager = await createCompany(server);
});

function saveTemplate(body = {}) {
  return manager.request(templatesApi.create, { body: { fields: [FIELD], ...body } });
}

function getCurrentTemplate() {
  return manager.request(templatesApi.getCurrent, {});
}

test('a company starts with the default template as version 1', async () => {
  expect(await getCurrentTemplate()).toMatchObject({ version: 1, fields: DEFAULT_TEMPLATE_FIELDS });
});

test('saving makes a new version current', async () => {
  await saveTemplate();

  expect(await getCurrentTemplate()).toMatchObject({ version: 2, fields: [FIELD] });
});

test('saving leaves the earlier version unchanged', async () => {
  const first = await getCurrentTemplate();

  await saveTemplate();

  expect(await manager.request(templatesApi.get, { params: { id: first.id } })).toEqual(first);
});

test('parallel saves receive consecutive versions', async () => {
  const templates = await Promise.all(range(3).map(() => saveTemplate()));

  expect(templates.map(({ version }) => version).sort()).toEqual([2, 3, 4]);
});

test('a save that started from an earlier version is refused', async () => {
  await saveTemplate();

  expect(await getOutcome(saveTemplate({ baseVersion: 1 }))).toBe('stale_revision');
});

test.each([
  ['Add at least one field', []],
  ['Field keys must differ', [FIELD, FIELD]],
  ['Add at least one option', [{ ...FIELD, kind: 'choice' }]],
  ['This key is reserved', [{ ...FIELD, key: 'constructor' }]],
])('an invalid template is refused with "%s"', async (message, fields) => {
  await expect(saveTemplate({ fields })).rejects.toMatchObject({ status: 400, message });
});
