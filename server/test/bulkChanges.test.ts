import { alertsApi } from '@crewdocket/domain/api/alerts';
import { planningApi } from '@crewdocket/domain/api/planning';
import { pick } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { describeAlert } from '@/lib/phone/alerts/alertText';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  submitReport,
} from '@/test/support/factories';
import { TEST_FORMATTER } from '@/test/support/formatter';
import { buildSpan, listAppointments } from '@/test/support/series';
import { setUpTestServer } from '@/test/support/vitestServer';
import { changeStatus, editItem, reloadItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const FRIDAY = buildSpan('2027-03-12', '10:00', '11:00');
let manager, employee, first, second;

beforeEach(async () => {
  ({ manager, employee, appointment: first } = await createAssignedAppointment(server));
  second = await createAppointment(manager, [employee], buildSpan('2027-03-11', '10:00', '11:00'));
});

function buildChange({ id, revision, status }, fields) {
  return { id, revision, expectedStatus: status, ...fields };
}

function applyChange(body) {
  return manager.request(planningApi.applyBulkChange, { body });
}

function changeBoth(firstFields, secondFields = firstFields) {
  return applyChange({
    appointments: [buildChange(first, firstFields), buildChange(second, secondFields)],
  });
}

/** The alerts after those of the two bookings, newest first. */
async function listNewAlerts() {
  return (await employee.request(alertsApi.list, { query: {} })).items.slice(0, -2);
}

describe('a bulk change', () => {
  test('makes one alert per person', async () => {
    await changeBoth({ status: 'cancelled' });

    expect(await listNewAlerts()).toMatchObject([{ kind: 'cancelled', itemCount: 2 }]);
  });

  test('makes one alert for changes of different kinds too', async () => {
    await changeBoth({ status: 'cancelled' }, FRIDAY);

    expect(await listNewAlerts()).toMatchObject([{ detail: 'several', itemCount: 2 }]);
  });

  test('changes nothing when one item has changed meanwhile', async () => {
    await changeStatus(employee, second, 'in_progress');

    await expect(changeBoth(FRIDAY)).rejects.toMatchObject({ code: 'stale_revision' });
    expect(await reloadItem(manager, first)).toEqual(first);
  });

  test('changes nothing when one item would be invalid', async () => {
    await expect(changeBoth(FRIDAY, { endsAt: first.endsAt })).rejects.toMatchObject({
      status: 400,
    });
    expect(await reloadItem(manager, first)).toEqual(first);
  });

  test('can be sent again after a lost response', async () => {
    await changeBoth(FRIDAY);

    expect(await changeBoth(FRIDAY)).toMatchObject({ changedCount: 0, skippedCount: 0 });
  });

  test('counts the appointments that now clash', async () => {
    expect(await changeBoth(FRIDAY)).toMatchObject({ conflictCount: 2 });
  });
});

describe('Undo', () => {
  test('restores times, people and statuses', async () => {
    const activity = await createActivity(manager, [employee]);
    const assigneeIds = [manager.user.id];
    const { undo } = await applyChange({
      appointments: [
        buildChange(first, { status: 'cancelled' }),
        buildChange(second, { ...FRIDAY, assigneeIds }),
      ],
      activities: [{ id: activity.id, revision: 1, dueAt: FRIDAY.endsAt, assigneeIds }],
    });

    await applyChange(undo);

    const fieldNames = ['startsAt', 'endsAt', 'dueAt', 'assigneeIds', 'status'];
    expect([
      ...(await listAppointments(manager)),
      await reloadItem(manager, activity),
    ]).toMatchObject([first, second, activity].map((item) => pick(item, fieldNames)));
  });

  test.each([
    ['started', () => changeStatus(employee, first, 'in_progress')],
    ['reported', () => submitReport(employee, first)],
  ])('lapses for an appointment that was %s since', async (_name, changeFirst) => {
    const { undo } = await changeBoth(FRIDAY);
    await changeFirst();

    expect(await applyChange(undo)).toMatchObject({ changedCount: 1, skippedCount: 1 });
    expect(await reloadItem(manager, first)).toMatchObject(FRIDAY);
  });
});

test('someone taken off several appointments is listed on each until they read the alert', async () => {
  const listRemovals = () =>
    manager.request(planningApi.listUnseenRemovals, { query: { itemId: second.id } });
  await changeBoth({ assigneeIds: [manager.user.id] });
  expect(await listRemovals()).toEqual({ userIds: [employee.user.id] });

  const [alert] = await listNewAlerts();
  await employee.request(alertsApi.markRead, { body: { ids: [alert.id] } });

  expect(await listRemovals()).toEqual({ userIds: [] });
});

test.each([
  [{ address: '9 Mill Lane' }, 'Address changed', 'New address: 9 Mill Lane'],
  [{ endsAt: '2027-03-10T12:30:00+01:00' }, 'End time changed', 'New end: Wed 10 Mar, 12:30'],
])('the alert for %j names the change', async (edits, title, lastLine) => {
  await editItem(manager, first, edits);

  const [alert] = await listNewAlerts();
  const text = describeAlert(alert, TEST_FORMATTER);
  expect(text).toEqual({ title, body: expect.stringContaining(lastLine) });
});

test('an edit of an appointment that was cancelled meanwhile says so first', async () => {
  await changeStatus(manager, first, 'cancelled');

  const edit = editItem(manager, first, { ...FRIDAY, expectedStatus: 'planned' });

  await expect(edit).rejects.toThrow('cancelled while you were editing');
});
