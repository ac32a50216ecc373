import { templatesApi } from '@crewdocket/domain/api/templates';
import { getHeading } from '@crewdocket/domain/schemas/heading';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { openDraft, updateDraft } from '@/lib/phone/reports/drafts';
import { findReport } from '@/lib/phone/reports/reportRecords';
import { createActivity, createEmployee } from '@/test/support/factories';
import { createServiceAppointment, editNamedTemplate } from '@/test/support/reportFixtures';
import { buildField } from '@/test/support/templateFields';
import { setUpTestServer } from '@/test/support/vitestServer';

import { createPhoneScenario } from './support/scenarios';
import { createSignedInPhone } from './support/testPhone';

const server = await setUpTestServer();

async function openForm({ engine }, appointment) {
  return findReport(
    engine,
    await openDraft(engine, { appointmentId: appointment.id, heading: getHeading(appointment) }),
  );
}

describe('an opened form', () => {
  let manager, appointment, phone, localId;

  beforeEach(async () => {
    ({ manager, appointment, phone } = await createPhoneScenario(server));
    ({ localId } = await openForm(phone, appointment));
  });

  test.each([
    ['nothing', 0, []],
    ['text that was erased', 0, [{ values: { work_done: 'v' } }, { values: { work_done: '' } }]],
    ['Save draft', 1, [{ isSavedByUser: true }]],
  ])('after %s leaves %i drafts', async (_description, draftCount, edits) => {
    for (const edit of edits) {
      await updateDraft(phone.engine, localId, edit);
    }

    expect(phone.state.reports).toHaveLength(draftCount);
    await phone.launch();
    expect(phone.state.reports).toHaveLength(draftCount);
  });

  test('pins no template version while it is empty', async () => {
    await manager.request(templatesApi.create, { body: { fields: [buildField('Note')] } });
    await phone.engine.sync();

    expect(await openForm(phone, appointment)).toMatchObject({ templateVersion: 2 });
  });

  test('is saved by a retry once storage recovers, and warns until then', async () => {
    const values = { work_done: 'valve' };
    phone.storage.capacity = 0;
    await expect(updateDraft(phone.engine, localId, { values })).rejects.toThrow();
    expect(phone.state.saveErrors).toHaveProperty(localId);

    phone.storage.capacity = Infinity;
    phone.clock.timers.forEach(({ callback }) => callback());

    await vi.waitFor(() => expect(phone.state.saveErrors).toEqual({}));
    await phone.launch();
    expect(phone.state.reports).toMatchObject([{ values }]);
  });
});

describe('an archived template', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await createServiceAppointment(server);
    await editNamedTemplate(scenario.manager, scenario.template, { archived: true });
  });

  test('still serves the appointment that names it', async () => {
    const phone = await createSignedInPhone(server, scenario.employee);

    expect(await openForm(phone, scenario.appointment)).toMatchObject({
      templateId: scenario.template.currentVersionId,
    });
  });

  test('reaches a colleague only with a linked activity', async () => {
    const colleague = await createEmployee(scenario.manager);
    const phone = await createSignedInPhone(server, colleague);
    expect(phone.state.replica.records.templates).toMatchObject([{ name: 'Work report' }]);

    await createActivity(scenario.manager, [colleague], { appointmentId: scenario.appointment.id });
    await phone.engine.sync({ changedTypes: ['activity'] });

    expect(await openForm(phone, scenario.appointment)).toMatchObject({
      templateId: scenario.template.currentVersionId,
    });
  });
});
