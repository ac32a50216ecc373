import { alertsApi } from '@crewdocket/domain/api/alerts';
import { beforeEach, describe, expect, test } from 'vitest';

import { listSyncedAlerts } from '@/dev/demo/syncedAlerts';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createEmployee,
  submitReport,
} from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import {
  changeStatus,
  deleteItem,
  editItem,
  listAlerts,
  markSeen,
  reloadItem,
} from '@/test/support/workItems';

const server = await setUpTestServer();
const { manager, employee } = await createAssignedAppointment(server);
const colleague = await createEmployee(manager);

const LATER = getTestInstant({ days: 1 });
const ITEM_TYPES = [
  {
    type: 'appointment',
    createItem: createAppointment,
    movedFields: { endsAt: LATER },
    closedStatus: 'cancelled',
  },
  {
    type: 'activity',
    createItem: createActivity,
    movedFields: { dueAt: LATER },
    closedStatus: 'done',
  },
];

async function listAlertKinds(client, item) {
  return (await listAlerts(client, item)).map(({ kind }) => kind);
}

async function listSeenFlags(item) {
  const { assignees } = await reloadItem(manager, item);
  return assignees.map(({ seen }) => seen);
}

describe.each(ITEM_TYPES)('$type', ({ type, createItem, movedFields, closedStatus }) => {
  let item;
  beforeEach(async () => {
    item = await createItem(manager, [employee, colleague]);
  });

  test('creating alerts every assignee', async () => {
    const expected = [{ kind: 'assigned', itemType: type, title: item.title, readAt: null }];

    expect(await listAlerts(employee, item)).toMatchObject(expected);
    expect(await listAlerts(colleague, item)).toMatchObject(expected);
  });

  test('one edit alerts each person according to what changed for them', async () => {
    await editItem(manager, item, { ...movedFields, assigneeIds: [employee.user.id] });

    expect(await listAlertKinds(employee, item)).toEqual(['moved', 'assigned']);
    expect(await listAlertKinds(colleague, item)).toEqual(['unassigned', 'assigned']);
  });

  test('a new title alerts nobody', async () => {
    await editItem(manager, item, { title: 'Repair' });

    expect(await listAlertKinds(employee, item)).toEqual(['assigned']);
  });

  test('correcting the time of closed work alerts nobody', async () => {
    await changeStatus(manager, item, closedStatus);

    await editItem(manager, item, movedFields);

    expect(await listAlertKinds(employee, item)).not.toContain('moved');
  });

  test('deleting alerts as a cancellation', async () => {
    await deleteItem(manager, item);

    expect(await listAlertKinds(employee, item)).toEqual(['cancelled', 'assigned']);
  });

  test('seen is recorded per assignee', async () => {
    await markSeen(employee, item);

    expect(await listSeenFlags(item)).toEqual([true, false]);
  });

  test('an edit resets seen', async () => {
    await markSeen(employee, item);

    await editItem(manager, item, { title: 'Repair' });

    expect(await listSeenFlags(item)).toEqual([false, false]);
  });

  test('a late receipt does not cover a newer edit', async () => {
    await editItem(manager, item, { title: 'Repair' });

    await markSeen(employee, item);

    expect(await listSeenFlags(item)).toEqual([false, false]);
  });
});

test('cancelling and reopening each alert the assignee', async () => {
  const appointment = await createAppointment(manager, [employee]);

  await changeStatus(manager, appointment, 'cancelled');
  await changeStatus(manager, appointment, 'planned');

  expect(await listAlertKinds(employee, appointment)).toEqual([
    'assigned',
    'cancelled',
    'assigned',
  ]);
});

test('marking read affects only the listed alerts', async () => {
  const appointment = await createAppointment(manager, [employee]);
  await changeStatus(manager, appointment, 'cancelled');
  const [newest] = await listAlerts(employee, appointment);

  await employee.request(alertsApi.markRead, { body: { ids: [newest.id] } });

  expect(await listAlerts(employee, appointment)).toMatchObject([
    { readAt: expect.any(String) },
    { readAt: null },
  ]);
});

test('adding someone to a cancelled appointment does not alert them', async () => {
  const appointment = await createAppointment(manager, [employee]);
  await changeStatus(manager, appointment, 'cancelled');

  await editItem(manager, appointment, { assigneeIds: [colleague.user.id] });

  expect(await listAlertKinds(colleague, appointment)).toEqual([]);
});

test('an alert names the client', async () => {
  const appointment = await createAppointment(manager, [employee]);

  expect(await listAlerts(employee, appointment)).toMatchObject([{ client: 'Hotel Marina' }]);
});

test('changing the people of a done appointment alerts nobody', async () => {
  const appointment = await createAppointment(manager, [employee]);
  await submitReport(employee, appointment);
  await changeStatus(employee, appointment, 'done');

  await editItem(manager, appointment, { assigneeIds: [colleague.user.id] });

  expect(await listAlertKinds(colleague, appointment)).toEqual([]);
  expect(await listAlertKinds(employee, appointment)).toEqual(['assigned']);
});

describe("a colleague's Mark done", () => {
  let appointment;

  beforeEach(async () => {
    appointment = await createAppointment(manager, [employee, colleague]);
    await submitReport(colleague, appointment);
    await changeStatus(colleague, appointment, 'done');
  });

  test('alerts only the other assignee', async () => {
    const expected = expect.objectContaining({ kind: 'completed', itemId: appointment.id });

    expect(await listSyncedAlerts(employee)).toContainEqual(expected);
    expect(await listSyncedAlerts(colleague)).not.toContainEqual(expected);
  });

  test('adds no alert to the list that the app of release 1.1.0 parses', async () => {
    expect(await listAlertKinds(employee, appointment)).toEqual(['assigned']);
  });
});
