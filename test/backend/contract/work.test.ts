import { randomUUID } from 'node:crypto';

import { activitiesApi } from '@crewdocket/domain/api/activities';
import { agendaApi } from '@crewdocket/domain/api/agenda';
import { alertsApi } from '@crewdocket/domain/api/alerts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { syncApi } from '@crewdocket/domain/api/sync';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildSubmission, submitReport } from '@/test/support/factories';
import { createOnPhone, editOnPhone, reportNoAccess } from '@/test/support/phoneAppointments';
import { createPhoto } from '@/test/support/photos';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import { joinWithActiveDevice, joinWithPendingDevice } from './clients';
import { TARGETS } from './targets';

const server = await setUpTestServer();

describe.each(TARGETS)('work and reports on $name', ({ createTarget }) => {
  let target;
  let phone;
  let appointment;

  beforeEach(async () => {
    target = await createTarget(server);
    phone = await joinWithActiveDevice(target);
    appointment = await target.manager.createAppointment([phone.user]);
  });

  function getAgenda(overrides = {}) {
    const query = { from: TEST_START, to: getTestInstant({ days: 1 }), ...overrides };
    return phone.request(agendaApi.get, { query });
  }

  function sendAction(endpoint, body, { id } = appointment) {
    return phone.request(endpoint, { params: { id }, body });
  }

  test("the agenda omits a colleague's work", async () => {
    const colleague = await joinWithPendingDevice(target);
    await target.manager.createAppointment([colleague.user]);

    expect(await getAgenda()).toMatchObject({ appointments: [{ id: appointment.id }] });
  });

  test('a repeated creation keeps a later edit', async () => {
    const callOut = await createOnPhone(phone);
    await editOnPhone(phone, callOut, { title: 'Leak' });

    await createOnPhone(phone, callOut);

    const { appointments } = await getAgenda({ from: callOut.startsAt });
    expect(appointments).toMatchObject([{ title: 'Leak', authorId: phone.user.id }]);
  });

  test('No access cancels the appointment', async () => {
    await reportNoAccess(phone, appointment);

    const { appointments } = await getAgenda();
    expect(appointments).toMatchObject([{ status: 'cancelled', outcome: 'no_access' }]);
  });

  test('the agenda range is half-open', async () => {
    expect(await getAgenda({ to: appointment.startsAt })).toMatchObject({ appointments: [] });
    expect(await getAgenda({ from: appointment.endsAt })).toMatchObject({ appointments: [] });
  });

  test('includeOverdue adds unfinished work from before the range', async () => {
    const dueAt = getTestInstant({ days: -40 });
    await target.manager.createActivity([phone.user], { dueAt });

    expect(await getAgenda()).toMatchObject({ activities: [] });
    expect(await getAgenda({ includeOverdue: true })).toMatchObject({ activities: [{ dueAt }] });
  });

  test('a deleted appointment is listed by id and unlinked from its activity', async () => {
    await target.manager.createActivity([phone.user], { appointmentId: appointment.id });
    await target.manager.deleteAppointment(appointment);

    expect(await getAgenda()).toMatchObject({
      appointments: [],
      activities: [{ appointmentHeading: null }],
      deletedAppointmentIds: [appointment.id],
    });
  });

  describe('sync', () => {
    const range = { from: TEST_START, to: getTestInstant({ days: 1 }) };
    const params = { collection: 'appointments' };

    async function getVersion() {
      const body = { ...range, ids: [appointment.id] };
      const { entries } = await phone.request(syncApi.getRecords, { params, body });
      return entries[0].version;
    }

    test('equal digests and an unknown collection leave no bucket stale', async () => {
      const body = { ...range, digests: { appointments: [await getVersion()], invoices: [1] } };

      expect(await phone.request(syncApi.compareDigests, { body })).toEqual({ staleBuckets: {} });
    });

    test('a comparison names the changed and the removed records', async () => {
      const unknownId = randomUUID();
      const versions = { [appointment.id]: await getVersion(), [unknownId]: 1 };
      await sendAction(appointmentsApi.changeStatus, { status: 'in_progress' });
      const body = { ...range, bucketCount: 1, buckets: [0], versions };

      expect(await phone.request(syncApi.compareVersions, { params, body })).toEqual({
        changedIdBatches: [[appointment.id]],
        removedIds: [unknownId],
      });
    });
  });

  test('a repeated Start does not restart a stopped clock', async () => {
    const start = { status: 'in_progress', changeId: randomUUID(), at: TEST_START };
    await sendAction(appointmentsApi.changeStatus, start);
    await sendAction(appointmentsApi.stopClock, {});

    expect(await sendAction(appointmentsApi.changeStatus, start)).toMatchObject({
      status: 'in_progress',
      assignees: [{ startedAt: TEST_START, clockStartedAt: null }],
    });
  });

  test('a late Start does not override a cancellation', async () => {
    await target.manager.cancelAppointment(appointment);

    const { status } = await sendAction(appointmentsApi.changeStatus, { status: 'in_progress' });

    expect(status).toBe('cancelled');
  });

  test('marking an appointment done requires a report', async () => {
    const markDone = () => sendAction(appointmentsApi.changeStatus, { status: 'done' });
    await expect(markDone()).rejects.toMatchObject({ code: 'report_required' });

    await submitReport(phone, appointment);

    expect(await markDone()).toMatchObject({ status: 'done', hasReport: true });
  });

  test('a phone marks an activity done but cannot reopen it', async () => {
    const activity = await target.manager.createActivity([phone.user]);
    const setStatus = (status) => sendAction(activitiesApi.changeStatus, { status }, activity);

    expect(await setStatus('done')).toMatchObject({ status: 'done' });
    await expect(setStatus('open')).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a seen receipt marks the assignee', async () => {
    await sendAction(appointmentsApi.markSeen, { editedAt: appointment.editedAt });

    expect(await getAgenda()).toMatchObject({ appointments: [{ assignees: [{ seen: true }] }] });
  });

  test('an assignment creates an alert that can be marked read', async () => {
    const listAlerts = () => phone.request(alertsApi.list, { query: {} });
    const { items } = await listAlerts();
    expect(items).toMatchObject([{ kind: 'assigned', itemId: appointment.id, readAt: null }]);

    await phone.request(alertsApi.markRead, { body: { ids: [items[0].id] } });

    expect(await listAlerts()).toMatchObject({ items: [{ readAt: expect.any(String) }] });
  });

  test('a repeated localId is stored once', async () => {
    const report = await submitReport(phone, appointment);

    const values = { work_done: 'Another answer' };
    const repeat = await submitReport(phone, appointment, { localId: report.localId, values });

    expect(repeat).toEqual(report);
    expect(await phone.request(reportsApi.list, { query: {} })).toMatchObject({
      items: [{ id: report.id, number: 1 }],
    });
  });

  test('a report is validated against its own template version', async () => {
    const body = await buildSubmission(phone, appointment, { values: {} });
    const field = { key: 'note', label: 'Note', kind: 'text', required: false, options: [] };
    await target.manager.saveTemplate([field]);

    expect(await phone.request(templatesApi.getCurrent)).toMatchObject({ version: 2 });
    await expect(phone.request(reportsApi.submit, { body })).rejects.toMatchObject({
      status: 400,
      fields: { 'values.work_done': 'An answer is required' },
    });
  });

  test('a report for a deleted appointment is accepted', async () => {
    await target.manager.deleteAppointment(appointment);

    expect(await submitReport(phone, appointment)).toMatchObject({ appointmentId: appointment.id });
  });

  test('a repeated photo upload is stored once', async () => {
    const { file, hash } = await createPhoto();
    const values = { work_done: 'Replaced the valve', photos: [hash] };
    const { id } = await submitReport(phone, appointment, { values });

    await phone.request(reportsApi.uploadPhoto, { params: { id }, file });
    await phone.request(reportsApi.uploadPhoto, { params: { id }, file });

    expect(await phone.request(reportsApi.get, { params: { id } })).toMatchObject({
      missingPhotos: [],
      photoUrls: [`/api/reports/${id}/photos/${hash}`],
    });
  });

  test('a photo that the report does not list is refused', async () => {
    const { file } = await createPhoto();
    const { id } = await submitReport(phone, appointment);

    await expect(
      phone.request(reportsApi.uploadPhoto, { params: { id }, file }),
    ).rejects.toMatchObject({ code: 'invalid_photo' });
  });
});
