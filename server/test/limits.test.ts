// The limits on files and on the JSON body are tested with their routes.
import { agendaApi } from '@crewdocket/domain/api/agenda';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createAppointment,
  createAssignedAppointment,
  createPendingEmployee,
  submitReport,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const { manager, employee, appointment } = await createAssignedAppointment(server);
const team = await Promise.all(range(21).map(() => createPendingEmployee(manager)));

function planAppointment(fields) {
  return createAppointment(manager, [employee], fields);
}

function saveTemplate(fieldCount, field) {
  const fields = range(fieldCount).map((index) => ({ key: `f${index}`, label: 'Field', ...field }));
  return manager.request(templatesApi.create, { body: { fields } });
}

function buildChoiceField(optionCount, optionLength = 1) {
  const options = range(optionCount).map((index) => String(index).padEnd(optionLength, 'a'));
  return { kind: 'choice', options };
}

async function submitAnswer(kind, value, fieldCount = 1) {
  const { fields } = await saveTemplate(fieldCount, { kind });
  const values = Object.fromEntries(fields.map(({ key }) => [key, value]));
  return submitReport(employee, appointment, { values });
}

function buildSignature(pointCount) {
  return { width: 300, height: 100, strokes: [Array(pointCount * 2).fill(1)] };
}

function buildPhotoHashes(count) {
  return range(count).map((index) => String(index).repeat(64));
}

function getAgenda(days) {
  const query = { from: TEST_START, to: getTestInstant({ days }) };
  return employee.request(agendaApi.get, { query });
}

test.each([
  ['title length', 200, (size) => planAppointment({ title: 'a'.repeat(size) })],
  ['address length', 500, (size) => planAppointment({ address: 'a'.repeat(size) })],
  ['notes length', 10_000, (size) => planAppointment({ notes: 'a'.repeat(size) })],
  ['assignees', 20, (size) => createAppointment(manager, team.slice(0, size))],
  [
    'appointment days',
    366,
    (days) => planAppointment({ startsAt: TEST_START, endsAt: getTestInstant({ days }) }),
  ],
  ['agenda days', 100, getAgenda],
  ['page rows', 200, (limit) => manager.request(reportsApi.list, { query: { limit } })],
  ['template fields', 150, (size) => saveTemplate(size, { kind: 'text' })],
  ['label length', 200, (size) => saveTemplate(1, { kind: 'text', label: 'a'.repeat(size) })],
  ['field options', 200, (size) => saveTemplate(1, buildChoiceField(size))],
  ['text answer length', 500, (size) => submitAnswer('text', 'a'.repeat(size))],
  ['long text answer length', 10_000, (size) => submitAnswer('longtext', 'a'.repeat(size))],
  ['photos in a field', 5, (size) => submitAnswer('photo', buildPhotoHashes(size))],
  ['signature points', 10_000, (size) => submitAnswer('signature', buildSignature(size))],
])(
  '%s: %i is accepted, and one more is refused with that limit',
  async (_name, limit, sendRequest) => {
    expect(await getOutcome(sendRequest(limit))).toBe('ok');

    await expect(sendRequest(limit + 1)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(limit.toLocaleString('en')),
    });
  },
);

test('a template over 500 kB is refused with that limit', async () => {
  await expect(saveTemplate(13, buildChoiceField(200, 200))).rejects.toThrow('500 kB');
});

test('a report over 500 kB, counted in bytes, is refused with that limit', async () => {
  await expect(submitAnswer('longtext', '漢'.repeat(10_000), 17)).rejects.toThrow('500 kB');
});
