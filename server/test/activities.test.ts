import { randomUUID } from 'node:crypto';

import { activitiesApi } from '@crewdocket/domain/api/activities';
import { describe, expect, test } from 'vitest';

import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, deleteItem, editItem, reloadItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);

test('a new activity is open and has normal priority', async () => {
  const activity = await createActivity(manager, [employee]);

  expect(activity).toMatchObject({ status: 'open', priority: 'normal' });
});

test('a create repeated with the same id returns the first activity', async () => {
  const first = await createActivity(manager, [employee]);

  expect(await createActivity(manager, [employee], { id: first.id, title: 'Other' })).toEqual(
    first,
  );
});

test('an edit of a stale revision is refused', async () => {
  const activity = await createActivity(manager, [employee]);
  await editItem(manager, activity, { priority: 'high' });

  expect(await getOutcome(editItem(manager, activity, { priority: 'low' }))).toBe('stale_revision');
});

test('a phone cannot reopen an activity', async () => {
  const activity = await createActivity(manager, [employee]);
  await changeStatus(employee, activity, 'done');

  expect(await getOutcome(changeStatus(employee, activity, 'open'))).toBe('forbidden');
});

test("a repeated changeId cannot undo a manager's reopening", async () => {
  const activity = await createActivity(manager, [employee]);
  const action = { changeId: randomUUID() };
  await changeStatus(employee, activity, 'done', action);
  await changeStatus(manager, activity, 'open');

  expect(await changeStatus(employee, activity, 'done', action)).toMatchObject({ status: 'open' });
});

test('the overdue filter lists only open activities that are past due', async () => {
  const pastDue = { dueAt: getTestInstant({ hours: -1 }) };
  const { id } = await createActivity(manager, [employee], pastDue);
  await changeStatus(employee, await createActivity(manager, [employee], pastDue), 'done');
  await deleteItem(manager, await createActivity(manager, [employee], pastDue));

  const { items } = await manager.request(activitiesApi.list, { query: { overdue: true } });

  expect(items).toMatchObject([{ id }]);
});

describe('a linked activity', () => {
  test("carries the appointment's heading and nothing else of it", async () => {
    const appointment = await createAppointment(manager, [manager], { notes: 'Alarm code 1234' });

    const activity = await createActivity(manager, [employee], { appointmentId: appointment.id });

    const { title, client, address } = appointment;
    expect(activity.appointmentHeading).toEqual({ title, client, address, project: '' });
    expect(JSON.stringify(activity)).not.toContain(appointment.notes);
  });

  test('stays, without the heading, when the appointment is deleted', async () => {
    const appointment = await createAppointment(manager, [manager]);
    const activity = await createActivity(manager, [employee], { appointmentId: appointment.id });

    await deleteItem(manager, appointment);

    expect(await reloadItem(manager, activity)).toMatchObject({ appointmentHeading: null });
  });

  test('cannot be created for a deleted appointment', async () => {
    const appointment = await createAppointment(manager, [manager]);
    await deleteItem(manager, appointment);

    const creation = createActivity(manager, [employee], { appointmentId: appointment.id });

    await expect(creation).rejects.toMatchObject({
      fields: { appointmentId: 'This appointment does not exist' },
    });
  });
});
