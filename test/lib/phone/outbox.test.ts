import { once } from 'node:events';

import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { updateDraft } from '@/lib/phone/reports/drafts';
import { findReport } from '@/lib/phone/reports/reportRecords';
import { ConnectionError } from '@/services/backend';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  dropRequest,
  dropResponse,
  interceptRequests,
  REPORT_REQUEST,
  respondWithError,
} from './support/networkFaults';
import {
  createPhoneScenario,
  deleteAppointment,
  fillDraft,
  listServerReports,
  queueReport,
  submitStoredValues,
} from './support/scenarios';

const server = await setUpTestServer();

async function createQueuedReport() {
  const scenario = await createPhoneScenario(server);
  return { ...scenario, localId: await queueReport(scenario.phone, scenario.appointment) };
}

describe('a queued report', () => {
  test('is posted once by five parallel syncs', async () => {
    const { phone } = await createQueuedReport();
    const postReport = vi.fn(fetch);
    phone.sendRequest = interceptRequests(REPORT_REQUEST, postReport);

    await Promise.all(range(5).map(() => phone.engine.sync()));

    expect(postReport).toHaveBeenCalledOnce();
    expect(phone.state.reports).toMatchObject([{ status: 'submitted', receipt: { number: 1 } }]);
  });

  test('arrives once when the response is lost and the app restarts', async () => {
    const { manager, phone } = await createQueuedReport();
    phone.sendRequest = interceptRequests(REPORT_REQUEST, dropResponse);
    await phone.engine.sync();

    phone.sendRequest = fetch;
    await phone.launch();
    await phone.engine.sync();

    expect(await listServerReports(manager)).toHaveLength(1);
    expect(phone.state.reports).toMatchObject([{ status: 'submitted' }]);
  });

  test.for([
    ["a hotel's sign-in page", async () => new Response('<html>Welcome</html>')],
    ['JSON that is not a receipt', async () => Response.json({ ok: true })],
    ["a proxy's 404", async () => new Response('Not Found', { status: 404 })],
    ['an unknown route', respondWithError('unknown_route')],
    ['a 429', respondWithError('too_many_attempts')],
    ['a 500', respondWithError('internal_error')],
    ['an expired licence', respondWithError('licence_expired')],
  ])('stays queued after %s', async ([, respond]) => {
    const { phone } = await createQueuedReport();
    phone.sendRequest = interceptRequests(REPORT_REQUEST, respond);

    await phone.engine.sync();

    expect(phone.state.reports).toMatchObject([{ status: 'queued' }]);
  });

  test('arrives after its appointment was deleted', async () => {
    const { manager, appointment, phone, localId } = await createQueuedReport();
    await deleteAppointment(manager, appointment);
    phone.sendRequest = interceptRequests(REPORT_REQUEST, respondWithError('unavailable'));
    await phone.engine.sync();

    phone.sendRequest = fetch;
    await phone.engine.sync();

    expect(await listServerReports(manager)).toMatchObject([{ localId }]);
  });
});

test('a server that hangs fails the sync and leaves the sync time unchanged', async () => {
  const { phone } = await createPhoneScenario(server);
  const { syncedAt } = phone.state.replica.coverage;
  const services = phone.createServices();
  const request = (endpoint, input, options) =>
    services.backend.request(endpoint, input, { ...options, timeoutMs: 1 });
  await phone.launch({ ...services, backend: { request } });
  server.clock.setTime(getTestInstant({ minutes: 5 }));
  phone.sendRequest = (_url, { signal }) =>
    once(signal, 'abort').then(() => signal.throwIfAborted());

  await expect(phone.engine.sync()).rejects.toThrow(ConnectionError);

  expect(phone.state).toMatchObject({ connection: 'offline', replica: { coverage: { syncedAt } } });
});

test('a link that drops during a sync fails one of 50 queued reports, not each', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  while (phone.state.reports.length < 50) {
    await queueReport(phone, appointment);
  }
  phone.sendRequest = vi.fn(dropRequest).mockImplementationOnce(fetch);

  await expect(phone.engine.sync()).rejects.toThrow(ConnectionError);

  const paths = phone.sendRequest.mock.calls.map(([url]) => new URL(url).pathname);
  expect(paths).toEqual(['/api/me/device', '/api/reports', '/api/sync/digests']);
});

describe('a refused report', () => {
  async function createRefusedReport() {
    const scenario = await createQueuedReport();
    const refuse = respondWithError('invalid_input', {
      fields: { 'values.work_done': 'Too vague' },
    });
    scenario.phone.sendRequest = interceptRequests(REPORT_REQUEST, refuse);
    await scenario.phone.engine.sync();
    scenario.phone.sendRequest = fetch;
    return scenario;
  }

  test('needs attention, with the errors by field key', async () => {
    const { phone } = await createRefusedReport();

    expect(phone.state.reports).toMatchObject([
      { status: 'needs_attention', problem: { fields: { work_done: { english: 'Too vague' } } } },
    ]);
  });

  test('can be edited and sent again', async () => {
    const { phone, localId } = await createRefusedReport();
    const values = { work_done: 'Replaced the diverter valve' };

    await updateDraft(phone.engine, localId, { values });
    await submitStoredValues(phone, localId);
    await phone.engine.sync();

    expect(phone.state.reports).toMatchObject([{ status: 'submitted', values, problem: null }]);
  });

  test('is what Fill report opens', async () => {
    const { appointment, phone, localId } = await createRefusedReport();

    expect(await fillDraft(phone, appointment)).toBe(localId);
  });

  test('is kept when its appointment is deleted', async () => {
    const { manager, appointment, phone } = await createRefusedReport();

    await deleteAppointment(manager, appointment);
    await phone.engine.sync();

    expect(phone.state.reports).toMatchObject([{ status: 'needs_attention' }]);
  });
});

test('other answers for a localId from a restored backup become a new draft', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  const localId = await fillDraft(phone, appointment, { text: 'first' });
  const backup = new Map(phone.storage.entries);
  await submitStoredValues(phone, localId);
  await phone.engine.sync();
  backup.forEach((value, key) => phone.storage.entries.set(key, value));
  await phone.launch();

  await queueReport(phone, appointment, { text: 'second' });
  await phone.engine.sync();

  const drafts = phone.state.reports.filter(({ status }) => status === 'draft');
  expect(drafts).toMatchObject([{ values: { work_done: 'second' } }]);
  expect(findReport(phone.engine, localId).values.work_done).toBe('first');
  expect(phone.noticeTexts[0]).toContain('kept as a new draft');
  expect(await listServerReports(manager)).toHaveLength(1);
});
