import { devicesApi } from '@crewdocket/domain/api/devices';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { queueSeenReceipt } from '@/lib/phone/outbox/queueActions';
import { retryPhotos } from '@/lib/phone/outbox/sendPhotos';
import { startAutoSync } from '@/lib/phone/sync/autoSync';
import { createSignalRHub } from '@/services/implementations/signalRHub';
import { createAppointment } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  DIGEST_REQUEST,
  dropRequest,
  interceptRequests,
  PHOTO_REQUEST,
  REPORT_REQUEST,
  respondWithError,
} from './support/networkFaults';
import {
  createPhoneScenario,
  createPhotos,
  findVisibleAppointment,
  listServerReports,
  queueReport,
} from './support/scenarios';

const server = await setUpTestServer();
const OUTAGE_DURATION_MS = 10 * 60_000;

/** A call to `sync` joins the run that a trigger has just requested. */
async function waitForSync(phone) {
  await Promise.allSettled([phone.engine.sync({ waitForPhotos: false })]);
  await new Promise(setImmediate);
}

async function startSyncing(phone) {
  onTestFinished(startAutoSync(phone.engine));
  await waitForSync(phone);
}

/** Returns the timer's delay in milliseconds. */
function fireTimer({ clock }) {
  const [timer] = clock.timers;
  clock.timers.delete(timer);
  timer.callback();
  return timer.delayMs;
}

async function queueReportOffline() {
  const scenario = await createPhoneScenario(server);
  scenario.phone.sendRequest = dropRequest;
  await queueReport(scenario.phone, scenario.appointment);
  await startSyncing(scenario.phone);
  return scenario;
}

test('a submitted report is sent at once', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await startSyncing(phone);

  await queueReport(phone, appointment);

  await expect.poll(() => listServerReports(manager)).toHaveLength(1);
});

test('a photo that the user retries is sent at once', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  const localId = await queueReport(phone, appointment, { photos: await createPhotos(1) });
  phone.sendRequest = interceptRequests(PHOTO_REQUEST, respondWithError('invalid_photo'));
  await phone.engine.sync();
  phone.sendRequest = fetch;
  await startSyncing(phone);

  await retryPhotos(phone.engine, localId);

  await expect.poll(() => phone.state.reports).toMatchObject([{ status: 'submitted' }]);
});

test.for([
  ['a reconnect', (phone) => phone.networkEvents.emit(true)],
  ['a return to the foreground', (phone) => phone.foregroundEvents.emit()],
])('%s sends the outbox', async ([, emitEvent]) => {
  const { manager, phone } = await queueReportOffline();

  phone.sendRequest = fetch;
  emitEvent(phone);

  await expect.poll(() => listServerReports(manager)).toHaveLength(1);
});

test('retries back off to 30 seconds', async () => {
  const { phone } = await queueReportOffline();
  const delaysMs = [];

  while (delaysMs.length < 6) {
    delaysMs.push(fireTimer(phone));
    await waitForSync(phone);
  }

  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('after a ten-minute server outage, the report is sent without a tap', async () => {
  const { manager, phone } = await queueReportOffline();
  phone.sendRequest = respondWithError('unavailable');
  let elapsedMs = 0;
  while (elapsedMs < OUTAGE_DURATION_MS) {
    elapsedMs += fireTimer(phone);
    await waitForSync(phone);
  }

  phone.sendRequest = fetch;
  fireTimer(phone);

  await expect.poll(() => listServerReports(manager)).toHaveLength(1);
});

test('a report is retried while an upload is stalled', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await queueReport(phone, appointment, { photos: await createPhotos(1) });
  phone.sendRequest = interceptRequests(PHOTO_REQUEST, () => new Promise(noop));
  await startSyncing(phone);
  phone.sendRequest = interceptRequests(REPORT_REQUEST, dropRequest);
  await queueReport(phone, appointment);
  fireTimer(phone);
  await waitForSync(phone);

  phone.sendRequest = fetch;
  fireTimer(phone);

  await expect.poll(() => listServerReports(manager)).toHaveLength(2);
});

test('while the hub is down, a poll finds new work', async () => {
  const { manager, employee, phone } = await createPhoneScenario(server);
  await startSyncing(phone);
  const appointment = await createAppointment(manager, [employee]);

  expect(fireTimer(phone)).toBe(30_000);

  await expect.poll(() => findVisibleAppointment(phone, appointment)).toBeDefined();
});

test('a hub event brings new work without a timer', async () => {
  const { manager, employee, phone } = await createPhoneScenario(server);
  phone.hub = createSignalRHub(server.url);
  await phone.launch();
  await startSyncing(phone);
  await expect.poll(() => phone.state.isLive).toBe(true);
  await waitForSync(phone);

  const appointment = await createAppointment(manager, [employee]);

  await expect.poll(() => findVisibleAppointment(phone, appointment)).toBeDefined();
});

test("a failure of the hub's first attempt reveals a suspension without a timer", async () => {
  const { manager, employee, phone } = await createPhoneScenario(server);
  const subscribe = vi.spyOn(phone.hub, 'subscribe');
  await startSyncing(phone);
  const params = { id: employee.device.id };
  await manager.request(devicesApi.update, { params, body: { status: 'suspended' } });

  const [, handlers] = subscribe.mock.lastCall;
  handlers.onConnectionChange(false);

  await expect.poll(() => phone.state.device.status).toBe('suspended');
});

test('a burst of triggers downloads the agenda once', async () => {
  const { phone } = await createPhoneScenario(server);
  await startSyncing(phone);
  const compareDigests = vi.fn(fetch);
  phone.sendRequest = interceptRequests(DIGEST_REQUEST, compareDigests);

  phone.networkEvents.emit(true);
  phone.foregroundEvents.emit();
  await waitForSync(phone);

  expect(compareDigests).toHaveBeenCalledOnce();
});

test('a seen receipt is sent without downloading the agenda', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  await startSyncing(phone);
  const compareDigests = vi.fn(fetch);
  phone.sendRequest = interceptRequests(DIGEST_REQUEST, compareDigests);

  await queueSeenReceipt(phone.engine, appointment);
  await phone.engine.sync({ changedTypes: [] });

  expect(phone.state.actions).toEqual([]);
  expect(compareDigests).not.toHaveBeenCalled();
});
