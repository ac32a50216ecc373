import { templatesApi } from '@crewdocket/domain/api/templates';
import { describe, expect, test } from 'vitest';

import { discardReport, submitDraft, updateDraft } from '@/lib/phone/reports/drafts';
import { StorageError } from '@/services/keyValueStore';
import { createEmployee } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  createPhoneScenario,
  createPhotos,
  deleteAppointment,
  editAppointment,
  fillDraft,
  listServerReports,
  submitStoredValues,
} from './support/scenarios';

const server = await setUpTestServer();

async function createDraft(content = {}) {
  const scenario = await createPhoneScenario(server);
  return { ...scenario, localId: await fillDraft(scenario.phone, scenario.appointment, content) };
}

function findStorageKey({ storage }, suffix) {
  return [...storage.entries.keys()].find((key) => key.endsWith(suffix));
}

test('typed text is back after the app is killed', async () => {
  const { phone } = await createDraft({ text: 'valve' });

  await phone.launch();

  expect(phone.state.reports).toMatchObject([{ status: 'draft', values: { work_done: 'valve' } }]);
});

test('a draft keeps its template version', async () => {
  const { manager, phone, localId } = await createDraft();
  const fields = [{ key: 'pressure', label: 'Pressure', kind: 'number', required: true }];
  await manager.request(templatesApi.create, { body: { fields } });
  await phone.engine.sync();
  await phone.launch();

  await submitStoredValues(phone, localId);
  await phone.engine.sync();

  expect(await listServerReports(manager)).toMatchObject([{ templateVersion: 1 }]);
});

test('answers that the server would refuse are not queued', async () => {
  const { phone, localId } = await createDraft();

  await expect(submitDraft(phone.engine, localId, {})).rejects.toThrow('An answer is required');

  expect(phone.state.reports).toMatchObject([{ status: 'draft' }]);
});

test('an edit during Submit does not turn the report back into a draft', async () => {
  const { phone, localId } = await createDraft();

  await Promise.all([submitStoredValues(phone, localId), updateDraft(phone.engine, localId, {})]);
  await phone.launch();

  expect(phone.state.reports).toMatchObject([{ status: 'queued' }]);
});

test("a discarded draft's photos are deleted", async () => {
  const { phone, localId } = await createDraft({ photos: await createPhotos(2) });

  await discardReport(phone.engine, localId);

  expect(phone.photoFiles.files.size).toBe(0);
});

test('a photo that another report holds survives a discard', async () => {
  const photos = await createPhotos(1);
  const { phone, appointment, localId } = await createDraft({ photos });
  await submitStoredValues(phone, localId);

  await discardReport(phone.engine, await fillDraft(phone, appointment, { photos }));

  expect(phone.photoFiles.files.size).toBe(1);
});

test('a report in an unknown format stays in storage with its photos', async () => {
  const { phone, localId } = await createDraft({ photos: await createPhotos(1) });
  const key = findStorageKey(phone, localId);
  await phone.storage.setItem(key, JSON.stringify({ format: 99, data: {} }));

  await phone.launch();
  await phone.session.signOut();

  expect(phone.storage.entries.has(key)).toBe(true);
  expect(phone.photoFiles.files.size).toBe(1);
});

test('a report that storage cannot read does not prevent the launch', async () => {
  const { phone, localId } = await createDraft();
  const { getItem } = phone.storage;
  phone.storage.getItem = (key) =>
    key.endsWith(localId) ? Promise.reject(new Error('Failed to read storage file')) : getItem(key);

  await phone.launch();

  expect(phone.state).toMatchObject({ reports: [], unreadableReportCount: 1 });
});

test('a draft with a corrupt template can be submitted after the next sync', async () => {
  const { phone, localId } = await createDraft();
  await phone.storage.setItem(findStorageKey(phone, phone.state.reports[0].templateId), '{');
  await phone.launch();

  await phone.engine.sync();
  await submitStoredValues(phone, localId);

  expect(phone.state.reports).toMatchObject([{ status: 'queued' }]);
});

describe('when the appointment changes', () => {
  test('deleting it deletes the draft and tells the author', async () => {
    const { manager, appointment, phone } = await createDraft();

    await deleteAppointment(manager, appointment);
    await phone.engine.sync();
    await phone.launch();

    expect(phone.state.reports).toEqual([]);
    expect(phone.noticeTexts[0]).toContain('The office deleted “Boiler service”');
  });

  test('reassigning it keeps the draft', async () => {
    const { manager, appointment, phone } = await createDraft();
    const colleague = await createEmployee(manager);

    await editAppointment(manager, appointment, { assigneeIds: [colleague.user.id] });
    await phone.engine.sync();

    expect(phone.state).toMatchObject({
      replica: { records: { appointments: [] } },
      reports: [{ status: 'draft' }],
    });
  });

  test.for([
    ['an unsigned', null, 'Flue check'],
    ['a signed', { width: 10, height: 10, strokes: [[1, 1, 5, 5]] }, 'Boiler service'],
  ])('%s draft has the heading that the client signs', async ([, signature, expectedTitle]) => {
    const { manager, appointment, phone, localId } = await createDraft();
    await updateDraft(phone.engine, localId, { values: { signature } });

    await editAppointment(manager, appointment, { title: 'Flue check' });
    await phone.engine.sync();

    expect(phone.state.reports[0].heading.title).toBe(expectedTitle);
  });
});

describe('when storage is full', () => {
  test('a save makes room from the agenda copy', async () => {
    const { phone, localId } = await createDraft();
    const values = { work_done: 'valve and pump' };
    phone.storage.capacity = phone.storage.getUsedLength();

    await updateDraft(phone.engine, localId, { values });
    await phone.launch();

    expect(phone.state).toMatchObject({ replica: { coverage: null }, reports: [{ values }] });
  });

  test('a save that still fails rejects, and the text stays on screen', async () => {
    const { phone, localId } = await createDraft();
    const values = { work_done: 'valve and pump' };
    phone.storage.capacity = 0;

    await expect(updateDraft(phone.engine, localId, { values })).rejects.toThrow(StorageError);

    expect(phone.state.reports).toMatchObject([{ values }]);
  });
});
