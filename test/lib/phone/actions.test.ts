import { alertsApi } from '@crewdocket/domain/api/alerts';
import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';

import { buildVisibleAgenda } from '@/lib/phone/agenda/overlay';
import {
  queueAlertsRead,
  queueSeenReceipt,
  queueWorkCommand,
} from '@/lib/phone/outbox/queueActions';
import { createActivity, createAppointment } from '@/test/support/factories';
import { voidReport } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  dropRequest,
  dropResponse,
  interceptRequests,
  REPORT_REQUEST,
} from './support/networkFaults';
import {
  createPhoneScenario,
  deleteAppointment,
  findVisibleAppointment,
  getServerAppointment,
  listServerReports,
  queueReport,
  setAppointmentStatus,
} from './support/scenarios';

const server = await setUpTestServer();

async function createTwoAppointmentsOnPhone() {
  const { manager, employee, appointment, phone } = await createPhoneScenario(server);
  const second = await createAppointment(manager, [employee]);
  const activity = await createActivity(manager, [employee]);
  await phone.engine.sync();
  return { manager, phone, first: appointment, second, activity };
}

function listVisibleItems(phone) {
  const { appointments, activities } = buildVisibleAgenda(phone.state, phone.engine.userId);
  return [...appointments, ...activities].map((item) => omit(item, ['updatedAt', 'isWaiting']));
}

test('a queued change shows at once, marked as waiting, and survives a restart', async () => {
  const { appointment, phone } = await createPhoneScenario(server);

  await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);
  await phone.launch();

  expect(findVisibleAppointment(phone, appointment)).toMatchObject({
    status: 'in_progress',
    isWaiting: true,
  });
});

test("the overlay predicts the server's result for every kind of action", async () => {
  const { phone, first, second, activity } = await createTwoAppointmentsOnPhone();
  const { engine } = phone;
  const steps = [
    () => queueSeenReceipt(engine, first),
    () => queueSeenReceipt(engine, activity),
    () => queueWorkCommand(engine, 'startAppointment', first.id),
    () => queueWorkCommand(engine, 'startAppointment', second.id),
    () => queueWorkCommand(engine, 'stopClock', second.id),
    () => queueWorkCommand(engine, 'startAppointment', first.id),
    () => queueReport(phone, first),
    () => queueWorkCommand(engine, 'completeAppointment', first.id),
    () => queueWorkCommand(engine, 'completeActivity', activity.id),
  ];

  for (const performStep of steps) {
    await performStep();
    const predictedItems = listVisibleItems(phone);
    await engine.sync();
    expect(phone.state.actions).toEqual([]);
    expect(listVisibleItems(phone)).toEqual(predictedItems);
  }
});

test('Mark done waits for the report that precedes it', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  await queueReport(phone, appointment);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);
  phone.sendRequest = interceptRequests(REPORT_REQUEST, dropRequest);

  await phone.engine.sync();

  expect(findVisibleAppointment(phone, appointment)).toMatchObject({
    status: 'done',
    isWaiting: true,
  });
});

test("a failing entry does not block another appointment's report", async () => {
  const { manager, phone, first, second } = await createTwoAppointmentsOnPhone();
  await queueWorkCommand(phone.engine, 'startAppointment', first.id);
  await queueReport(phone, second);
  phone.sendRequest = interceptRequests(new RegExp(first.id), dropRequest);

  await phone.engine.sync();

  expect(await listServerReports(manager)).toHaveLength(1);
});

test('a Start waits for an earlier Start on another appointment', async () => {
  const { manager, phone, first, second } = await createTwoAppointmentsOnPhone();
  await queueWorkCommand(phone.engine, 'startAppointment', first.id);
  await queueWorkCommand(phone.engine, 'startAppointment', second.id);
  phone.sendRequest = interceptRequests(new RegExp(first.id), dropRequest);

  await phone.engine.sync();

  expect(await getServerAppointment(manager, second)).toMatchObject({ status: 'planned' });
});

test('a refused change is undone with a message', async () => {
  const { appointment, phone } = await createPhoneScenario(server);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);

  await phone.engine.sync();

  expect(findVisibleAppointment(phone, appointment).status).toBe('planned');
  expect(phone.noticeTexts[0]).toBe(
    'Mark done was undone for “Boiler service”. Submit a report before marking this done. Your hours on it are kept.',
  );
});

test('a refused Mark done still stops the clock', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);

  await phone.engine.sync();

  expect(await getServerAppointment(manager, appointment)).toMatchObject({
    status: 'in_progress',
    assignees: [{ clockStartedAt: null }],
  });
});

test("a retry does not undo a manager's reopening", async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await queueReport(phone, appointment);
  await queueWorkCommand(phone.engine, 'completeAppointment', appointment.id);
  phone.sendRequest = interceptRequests(/\/status$/, dropResponse);
  await phone.engine.sync();

  await setAppointmentStatus(manager, appointment, 'planned');
  phone.sendRequest = fetch;
  await phone.engine.sync();

  expect(findVisibleAppointment(phone, appointment).status).toBe('planned');
});

test('read alerts reach the server', async () => {
  const { employee, phone } = await createPhoneScenario(server);

  await queueAlertsRead(phone.engine);
  await phone.engine.sync();

  const { items } = await employee.request(alertsApi.list, { query: {} });
  expect(items).toMatchObject([{ readAt: expect.any(String) }]);
});

test('a refused seen receipt is not queued again', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await deleteAppointment(manager, appointment);
  await queueSeenReceipt(phone.engine, appointment);
  await phone.engine.sync({ changedTypes: [] });

  await queueSeenReceipt(phone.engine, findVisibleAppointment(phone, appointment));

  expect(phone.state.actions).toEqual([]);
});

test('a report that the office made void no longer counts for Mark done', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await queueReport(phone, appointment);
  await phone.engine.sync();
  await voidReport(manager, phone.state.reports[0].receipt);

  await phone.engine.sync();

  expect(findVisibleAppointment(phone, appointment).hasReport).toBe(false);
});
