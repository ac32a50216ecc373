import { describe, expect, test } from 'vitest';

import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { hasUnreadableRecords } from '@/lib/phone/replica/replica';
import { createAppointment, createAssignedAppointment } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  createPhoneScenario,
  fillDraft,
  findVisibleAppointment,
  listServerReports,
  queueReport,
  setAppointmentStatus,
} from './support/scenarios';
import { TestPhone } from './support/testPhone';

const server = await setUpTestServer();

/** A network on which the server seems to send `newerText` in place of `text`. */
function replaceInResponses(text, newerText) {
  return async (url, init) => {
    const response = await fetch(url, init);
    const body = (await response.text()).replaceAll(text, newerText);
    return new Response(body, { status: response.status });
  };
}

async function syncNewPhone(employee, sendRequest) {
  const phone = Object.assign(new TestPhone(server, employee.installationId), { sendRequest });
  await phone.launch();
  await phone.session.signIn(employee.credentials);
  await phone.engine.sync();
  return phone;
}

test('an alert of an unknown kind still names its item', async () => {
  const { employee, appointment } = await createAssignedAppointment(server);

  const phone = await syncNewPhone(employee, replaceInResponses('"assigned"', '"escalated"'));

  const { alerts } = phone.state.replica.records;
  expect(alerts).toMatchObject([{ kind: 'unknown', itemId: appointment.id }]);
});

describe('an appointment with an unknown status', () => {
  async function syncUnknownStatus() {
    const { manager, employee, appointment } = await createAssignedAppointment(server);
    await setAppointmentStatus(manager, await createAppointment(manager, [employee]), 'cancelled');
    const phone = await syncNewPhone(employee, replaceInResponses('"cancelled"', '"paused"'));
    return { appointment, phone };
  }

  test('is noticed, and hides no other', async () => {
    const { appointment, phone } = await syncUnknownStatus();

    expect(hasUnreadableRecords(phone.state.replica)).toBe(true);
    expect(phone.state.replica.records.appointments).toMatchObject([{ id: appointment.id }]);
  });

  test('is stored as it came, for an updated app to read offline', async () => {
    const { phone } = await syncUnknownStatus();

    expect([...phone.storage.entries.values()].join()).toContain('"status":"paused"');
  });

  test('is downloaded again by an updated app', async () => {
    const { phone } = await syncUnknownStatus();
    Object.assign(phone, { appVersion: '99.0.0', sendRequest: fetch });

    await phone.launch();
    await phone.engine.sync();

    expect(phone.state.replica.records.appointments).toHaveLength(2);
  });
});

test.for([
  ["a command's status", '"in_progress"'],
  ["the device's platform", '"android"'],
  ["the user's role", '"staff"'],
])('an unknown value for %s does not block the outbox', async ([, text]) => {
  const { appointment, phone } = await createPhoneScenario(server);
  await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);
  phone.sendRequest = replaceInResponses(text, '"something_new"');
  server.clock.setTime(getTestInstant({ hours: 1 }));

  await phone.engine.sync();

  expect(phone.state.actions).toEqual([]);
});

test.for([
  ['kind', '"kind":"hologram"'],
  ['option', '"kind":"bool","isEncrypted":true'],
])('a template with an unknown field %s asks for an update', async ([, newerText]) => {
  const { employee, appointment } = await createAssignedAppointment(server);

  const phone = await syncNewPhone(employee, replaceInResponses('"kind":"bool"', newerText));

  expect(findVisibleAppointment(phone, appointment)).toBeDefined();
  await expect(fillDraft(phone, appointment)).rejects.toThrow('Update the app');
});

test('an app that is too old is told so, and its work arrives after the update', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  const { appVersion } = phone;
  await queueReport(phone, appointment);

  phone.appVersion = '1.9.0';
  await phone.launch();
  await expect(phone.engine.sync()).rejects.toMatchObject({ code: 'update_required' });
  phone.appVersion = appVersion;
  await phone.launch();
  await phone.engine.sync();

  expect(await listServerReports(manager)).toHaveLength(1);
});
