import { randomUUID } from 'node:crypto';

import { clientsApi } from '@crewdocket/domain/api/clients';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { beforeEach, describe, expect, test } from 'vitest';

import { createAppointment } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import {
  createNamedTemplate,
  createServiceAppointment,
  editNamedTemplate,
} from '@/test/support/reportFixtures';
import { createSeries, listAppointments } from '@/test/support/series';
import { buildField } from '@/test/support/templateFields';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus } from '@/test/support/workItems';

const server = await setUpTestServer();
let manager, employee, template, appointment;

beforeEach(async () => {
  ({ manager, employee, template, appointment } = await createServiceAppointment(server));
});

function saveOptionalVersion() {
  return manager.request(templatesApi.create, {
    body: { namedTemplateId: template.id, fields: [buildField('Note')] },
  });
}

test('each template counts its own versions', async () => {
  await saveOptionalVersion();

  const { items } = await manager.request(templatesApi.listNamed, {});

  expect(items).toMatchObject([
    { currentVersion: 1, requiresReport: true },
    { currentVersion: 2, requiresReport: false },
  ]);
});

test('the current template is the default one', async () => {
  await editNamedTemplate(manager, template, { isDefault: true });

  expect(await manager.request(templatesApi.getCurrent, {})).toMatchObject({
    id: template.currentVersionId,
  });
});

test('the default template cannot be archived', async () => {
  expect(
    await getOutcome(editNamedTemplate(manager, template, { isDefault: true, archived: true })),
  ).toBe('conflict');
});

test('a name that is on offer is refused', async () => {
  await expect(createNamedTemplate(manager, { name: 'heating SERVICE' })).rejects.toThrow(
    'Another template has this name',
  );
});

test('a repeated creation returns the first template', async () => {
  const body = { id: randomUUID(), name: 'Repair' };

  expect(await createNamedTemplate(manager, body)).toEqual(
    await createNamedTemplate(manager, body),
  );
});

test("Done follows the appointment's template, not the default one", async () => {
  await saveOptionalVersion();

  expect(await changeStatus(employee, appointment, 'done')).toMatchObject({ status: 'done' });
});

describe("a client's usual template", () => {
  let clientId;

  beforeEach(async () => {
    ({ id: clientId } = await manager.request(clientsApi.create, {
      body: { name: 'Birch Dental', namedTemplateId: template.id },
    }));
  });

  test('goes to every appointment of a series', async () => {
    await createSeries(manager, [employee], { clientId });

    expect(await listAppointments(manager, { clientId })).toMatchObject(
      Array(4).fill({ namedTemplateId: template.id }),
    );
  });

  test('yields to a request for the default', async () => {
    expect(
      await createAppointment(manager, [employee], { clientId, namedTemplateId: null }),
    ).toMatchObject({ namedTemplateId: null });
  });

  test('ends when it is archived', async () => {
    await editNamedTemplate(manager, template, { archived: true });

    expect(await createAppointment(manager, [employee], { clientId })).toMatchObject({
      namedTemplateId: null,
    });
  });
});
