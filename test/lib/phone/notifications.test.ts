import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { updateSettings } from '@/lib/phone/engine';
import { queueWorkCommand } from '@/lib/phone/outbox/queueActions';
import { runBackgroundSync } from '@/lib/phone/sync/backgroundSync';
import { createAppointment, createCompany, createEmployee } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import { dropRequest } from './support/networkFaults';
import {
  createPhoneScenario,
  editAppointment,
  listServerReports,
  queueReport,
  setAppointmentStatus,
} from './support/scenarios';
import { createSignedInPhone } from './support/testPhone';

const server = await setUpTestServer();

function getSpan(hours) {
  return { startsAt: getTestInstant({ hours }), endsAt: getTestInstant({ hours, minutes: 45 }) };
}

function listReminderTimes({ notifications }) {
  return [...notifications.scheduled.values()].map(({ triggerAt }) => triggerAt).sort();
}

function getExpectedTimes(startHours, leadMinutes = 30) {
  return startHours.map((hours) => getTestInstant({ hours, minutes: -leadMinutes }));
}

describe('reminders, with 100 hourly appointments ahead', () => {
  async function createBusyPhone() {
    const manager = await createCompany(server);
    const employee = await createEmployee(manager);
    const [first] = await Promise.all(
      range(1, 101).map((hours) => createAppointment(manager, [employee], getSpan(hours))),
    );
    const phone = await createSignedInPhone(server, employee);
    expect(listReminderTimes(phone)).toEqual(getExpectedTimes(range(1, 61)));
    return { manager, first, phone };
  }

  test('follow a move', async () => {
    const { manager, first, phone } = await createBusyPhone();

    await editAppointment(manager, first, getSpan(1.5));
    await phone.engine.sync();

    expect(listReminderTimes(phone)).toEqual(getExpectedTimes([1.5, ...range(2, 61)]));
  });

  test('follow a cancellation', async () => {
    const { manager, first, phone } = await createBusyPhone();

    await setAppointmentStatus(manager, first, 'cancelled');
    await phone.engine.sync();

    expect(listReminderTimes(phone)).toEqual(getExpectedTimes(range(2, 62)));
  });

  test('follow an unassignment', async () => {
    const { manager, first, phone } = await createBusyPhone();

    await editAppointment(manager, first, { assigneeIds: [manager.user.id] });
    await phone.engine.sync();

    expect(listReminderTimes(phone)).toEqual(getExpectedTimes(range(2, 62)));
  });

  test('follow a new lead time', async () => {
    const { phone } = await createBusyPhone();

    await updateSettings(phone.engine, { reminderLeadMinutes: 15 });

    expect(listReminderTimes(phone)).toEqual(getExpectedTimes(range(1, 61), 15));
  });

  test('end with a sign-out', async () => {
    const { phone } = await createBusyPhone();

    await phone.session.signOut();

    expect(listReminderTimes(phone)).toEqual([]);
  });
});

describe('a reminder', () => {
  test('is cancelled by a Start while offline', async () => {
    const { appointment, phone } = await createPhoneScenario(server);
    phone.sendRequest = dropRequest;

    await queueWorkCommand(phone.engine, 'startAppointment', appointment.id);
    await expect(phone.engine.sync()).rejects.toThrow();

    expect(listReminderTimes(phone)).toEqual([]);
  });

  test('is cancelled by turning reminders off', async () => {
    const { phone } = await createPhoneScenario(server);

    await updateSettings(phone.engine, { remindersEnabled: false });

    expect(listReminderTimes(phone)).toEqual([]);
  });

  test('shows a corrected address', async () => {
    const { manager, appointment, phone } = await createPhoneScenario(server);

    await editAppointment(manager, appointment, { address: '18 Mill Lane' });
    await phone.engine.sync();

    const [reminder] = phone.notifications.scheduled.values();
    expect(reminder.body).toContain('18 Mill Lane');
  });
});

describe('a new assignment', () => {
  async function assignNewAppointment() {
    const { manager, employee, phone } = await createPhoneScenario(server);
    return { phone, appointment: await createAppointment(manager, [employee]) };
  }

  test('is announced exactly once by background runs, with no PushChannel', async () => {
    const { phone, appointment } = await assignNewAppointment();
    phone.isForeground = false;

    await runBackgroundSync(phone.createServices());
    expect(phone.notifications.shown).toMatchObject([
      { title: 'New appointment', item: { itemId: appointment.id } },
    ]);

    await runBackgroundSync(phone.createServices());
    expect(phone.notifications.shown).toHaveLength(1);
  });

  test('is a banner, not a notification, while the app is in front', async () => {
    const { phone } = await assignNewAppointment();

    await phone.engine.sync();

    expect(phone.state.bannerAlertIds).toEqual([phone.state.replica.records.alerts.at(-1).id]);
    expect(phone.notifications.shown).toEqual([]);
  });

  test('is listed but not announced when alerts are turned off', async () => {
    const { phone } = await assignNewAppointment();
    await updateSettings(phone.engine, { alertsEnabled: false });
    phone.isForeground = false;

    await phone.engine.sync();

    expect(phone.state.replica.records.alerts).toHaveLength(2);
    expect(phone.notifications.shown).toEqual([]);
  });
});

test('a background run sends the outbox', async () => {
  const { manager, appointment, phone } = await createPhoneScenario(server);
  await queueReport(phone, appointment);

  await runBackgroundSync(phone.createServices());

  expect(await listServerReports(manager)).toHaveLength(1);
});
