import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  queueNewAppointment,
  queueAppointmentEnd,
  queueWithdrawal,
} from '@/lib/phone/outbox/queueAppointments';
import { setUpCompanyBackups } from '@/test/support/backups';
import { createActivity, createAppointment, createEmployee } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { buildPhoneFields } from '@/test/support/phoneAppointments';
import { saveTemplate } from '@/test/support/reportFixtures';
import { setUpTestServer } from '@/test/support/vitestServer';
import { editItem, reloadItem } from '@/test/support/workItems';
import { listOpenRequests } from '@/test/support/workRequests';

import { attemptSync, performAppointment } from './support/recovery';
import {
  createPhoneScenario,
  fillDraft,
  findVisibleAppointment,
  listServerReports,
  queueReport,
  submitStoredValues,
} from './support/scenarios';
import { createSignedInPhone } from './support/testPhone';

const server = await setUpTestServer();
const backups = await setUpCompanyBackups(server);

async function createBackedUpCrew() {
  const fixture = await createPhoneScenario(server);
  const colleague = await createEmployee(fixture.manager);
  const colleaguePhone = await createSignedInPhone(server, colleague);
  await backups.backUp(fixture.manager);
  return { ...fixture, colleague, colleaguePhone };
}

async function queueCallOut(phone) {
  const creation = { id: randomUUID(), fields: buildPhoneFields(), startsNow: false };
  await queueNewAppointment(phone.engine, creation);
  return findVisibleAppointment(phone, creation);
}

test('No access on a lost appointment opens its request again', async () => {
  const { manager, employee, phone } = await createBackedUpCrew();
  const appointment = await createAppointment(manager, [employee]);
  await phone.engine.sync();
  await queueAppointmentEnd(phone.engine, appointment, { end: 'no_access', note: 'Gate locked' });
  await phone.engine.sync();
  await backups.restore(manager);

  await phone.engine.sync();

  expect(await listOpenRequests(manager)).toMatchObject([
    { reason: 'no_access', followUpNotes: [{ text: 'Gate locked' }] },
  ]);
});

describe('a report through a linked activity', () => {
  async function recoverLinkedReport() {
    const { manager, employee, phone, colleague, colleaguePhone } = await createBackedUpCrew();
    const appointment = await createAppointment(manager, [colleague], { notes: 'Side door' });
    await createActivity(manager, [employee], { appointmentId: appointment.id });
    await Promise.all([phone.engine.sync(), colleaguePhone.engine.sync()]);
    await queueReport(phone, appointment);
    await backups.restore(manager);
    await phone.engine.sync();
    return { manager, colleaguePhone, appointment };
  }

  test('returns, although the phone never held its appointment', async () => {
    const { manager, appointment } = await recoverLinkedReport();

    expect(await listServerReports(manager)).toMatchObject([
      { heading: { title: appointment.title } },
    ]);
  });

  test("does not keep the assignee's phone from restoring the appointment", async () => {
    const { manager, colleaguePhone, appointment } = await recoverLinkedReport();
    await performAppointment(server, colleaguePhone, appointment);

    await colleaguePhone.engine.sync();

    const { assigneeIds, startsAt, notes } = appointment;
    expect(await reloadItem(manager, appointment)).toMatchObject({ assigneeIds, startsAt, notes });
  });
});

describe('a lost appointment from a phone', () => {
  async function eraseSentActions({ employee, phone }) {
    await phone.engine.sync();
    await phone.session.signOut();
    await phone.session.signIn(employee.credentials);
    await phone.engine.sync();
  }

  test('is not doubled by the colleague whom the office had added', async () => {
    const { manager, employee, phone, colleague, colleaguePhone } = await createBackedUpCrew();
    const appointment = await queueCallOut(phone);
    await phone.engine.sync();
    await editItem(manager, appointment, { assigneeIds: [employee.user.id, colleague.user.id] });
    await colleaguePhone.engine.sync();
    await queueReport(colleaguePhone, appointment);
    await backups.restore(manager);

    await phone.engine.sync();
    await colleaguePhone.engine.sync();

    expect(await listServerReports(manager)).toMatchObject([{ appointmentId: appointment.id }]);
  });

  test('does not strand a report that was begun before an earlier sign-out', async () => {
    const { manager, employee, phone } = await createBackedUpCrew();
    const localId = await fillDraft(phone, await queueCallOut(phone));
    await eraseSentActions({ employee, phone });
    await submitStoredValues(phone, localId);
    await backups.restore(manager);
    await backups.endSession(phone);
    await attemptSync(phone);

    await phone.session.signIn(employee.credentials);
    await phone.engine.sync();

    expect(await listServerReports(manager)).toMatchObject([{ localId }]);
  });

  test('stays done, although the lost template version was the one that needed no report', async () => {
    const { manager, phone } = await createBackedUpCrew();
    await saveTemplate(manager, { remark: ['Remark', 'text'] });
    const appointment = await queueCallOut(phone);
    await queueAppointmentEnd(phone.engine, appointment, { end: 'finished', note: '' });
    await phone.engine.sync();
    await backups.restore(manager);

    await phone.engine.sync();

    expect(await reloadItem(manager, appointment)).toMatchObject({ status: 'done' });
  });

  test('stays withdrawn', async () => {
    const { manager, employee, phone } = await createBackedUpCrew();
    const appointment = await queueCallOut(phone);
    await eraseSentActions({ employee, phone });
    await queueWithdrawal(phone.engine, appointment);
    await phone.engine.sync();
    await backups.restore(manager);

    await phone.engine.sync();

    expect(await getOutcome(reloadItem(manager, appointment))).toBe('not_found');
  });
});
