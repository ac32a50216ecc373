import { randomUUID } from 'node:crypto';

import { historyApi } from '@crewdocket/domain/api/history';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { getTotalMinutes, getYesterdayInstant, startClock } from '@/test/support/hours';
import { getOutcome } from '@/test/support/outcomes';
import { reportNoAccess, requestReturnVisit } from '@/test/support/phoneAppointments';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import {
  changeStatus,
  deleteItem,
  editItem,
  listAlerts,
  reloadItem,
} from '@/test/support/workItems';
import { listOpenRequests } from '@/test/support/workRequests';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);
const colleague = await createEmployee(manager);
let appointment;

beforeEach(async () => {
  appointment = await createAppointment(manager, [employee, colleague]);
});

async function listFollowUps() {
  const requests = await listOpenRequests(manager);
  return requests.filter(({ sourceAppointment }) => sourceAppointment?.id === appointment.id);
}

async function finishAsColleague() {
  await submitReport(colleague, appointment);
  return changeStatus(colleague, appointment, 'done');
}

const EARLIER_CHANGES = {
  finished: finishAsColleague,
  cancelled: () => changeStatus(manager, appointment, 'cancelled'),
  reassigned: () => editItem(manager, appointment, { assigneeIds: [colleague.user.id] }),
  postponed: () =>
    editItem(manager, appointment, {
      startsAt: getTestInstant({ days: 7 }),
      endsAt: getTestInstant({ days: 7, hours: 1 }),
    }),
};

describe.each([
  ['return_visit', requestReturnVisit],
  ['no_access', reportNoAccess],
])('%s', (reason, sendOutcome) => {
  test('from two colleagues opens one request with both notes', async () => {
    await Promise.all([
      sendOutcome(employee, appointment, { note: 'Fan' }),
      sendOutcome(colleague, appointment, { note: 'Seal' }),
    ]);

    const requests = await listFollowUps();
    expect(requests).toMatchObject([{ reason }]);
    expect(requests[0].followUpNotes.map(({ text }) => text).sort()).toEqual(['Fan', 'Seal']);
  });

  test("is refused from a linked activity's assignee", async () => {
    const other = await createAppointment(manager, [colleague]);
    await createActivity(manager, [employee], { appointmentId: other.id });

    expect(await getOutcome(sendOutcome(employee, other))).toBe('not_found');
  });
});

describe('Needs another visit', () => {
  test('does not allow Done without a report', async () => {
    await requestReturnVisit(employee, appointment);

    expect(await getOutcome(changeStatus(employee, appointment, 'done'))).toBe('report_required');
  });

  test('opens a request even after the appointment was deleted', async () => {
    await deleteItem(manager, appointment);

    await requestReturnVisit(employee, appointment, { note: 'Late note' });

    const notes = (await listOpenRequests(manager)).flatMap(({ followUpNotes }) => followUpNotes);
    expect(notes.map(({ text }) => text)).toContain('Late note');
  });
});

describe('No access', () => {
  test('cancels the appointment with its reason, without a report', async () => {
    await reportNoAccess(employee, appointment);

    expect(await reloadItem(manager, appointment)).toMatchObject({
      status: 'cancelled',
      outcome: 'no_access',
      outcomeNote: 'Nobody home',
    });
  });

  test('stops the clock and keeps the hours', async () => {
    await startClock(employee, appointment, getYesterdayInstant('10:00'));

    await reportNoAccess(employee, appointment, { at: getYesterdayInstant('10:20') });

    expect(await getTotalMinutes(manager)).toBe(20);
  });

  test('alerts only the colleague', async () => {
    await reportNoAccess(employee, appointment);

    expect((await listAlerts(colleague, appointment))[0]).toMatchObject({ kind: 'cancelled' });
    expect(await listAlerts(employee, appointment)).toMatchObject([{ kind: 'assigned' }]);
  });

  test('shows on a linked activity', async () => {
    const activity = await createActivity(manager, [colleague], { appointmentId: appointment.id });

    await reportNoAccess(employee, appointment);

    expect((await reloadItem(manager, activity)).appointmentState.isCancelled).toBe(true);
  });

  test('is cleared by reopening, which a repeat does not undo', async () => {
    const action = { changeId: randomUUID() };
    await reportNoAccess(employee, appointment, action);
    await changeStatus(manager, appointment, 'planned');

    await reportNoAccess(employee, appointment, action);

    expect(await reloadItem(manager, appointment)).toMatchObject({
      status: 'planned',
      outcome: null,
    });
  });

  test.each(Object.entries(EARLIER_CHANGES))(
    'leaves alone an appointment that was %s meanwhile',
    async (_name, changeAppointment) => {
      const { status } = await changeAppointment();

      await reportNoAccess(employee, appointment);

      expect(await reloadItem(manager, appointment)).toMatchObject({ status, outcome: null });
      expect(await listFollowUps()).toEqual([]);
    },
  );

  test('from before a reopening does not cancel the appointment again', async () => {
    const at = getYesterdayInstant('12:00');
    await reportNoAccess(employee, appointment, { at });
    await changeStatus(manager, appointment, 'planned');

    await reportNoAccess(colleague, appointment, { at });

    expect(await reloadItem(manager, appointment)).toMatchObject({ status: 'planned' });
    expect(await listFollowUps()).toEqual([]);
  });

  test('after a reopening cancels the appointment again, with one request', async () => {
    await reportNoAccess(employee, appointment);
    await changeStatus(manager, appointment, 'planned');

    await reportNoAccess(employee, appointment);

    expect(await reloadItem(manager, appointment)).toMatchObject({ status: 'cancelled' });
    expect(await listFollowUps()).toHaveLength(1);
  });

  test("from before a colleague's Start does not cancel their work", async () => {
    await changeStatus(employee, appointment, 'in_progress', { at: getYesterdayInstant('13:00') });
    await changeStatus(colleague, appointment, 'in_progress', { at: getYesterdayInstant('13:30') });

    await reportNoAccess(employee, appointment, { at: getYesterdayInstant('13:10') });

    expect(await reloadItem(manager, appointment)).toMatchObject({ status: 'in_progress' });
  });

  test('that comes too late keeps its note in the history', async () => {
    await EARLIER_CHANGES.postponed();

    await reportNoAccess(employee, appointment);

    const query = { recordType: 'appointment', recordId: appointment.id };
    const { items } = await manager.request(historyApi.list, { query });
    expect(items[0].details).toEqual({ outcome: 'no_access', note: 'Nobody home' });
  });
});
