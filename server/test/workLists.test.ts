import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createActivity,
  createAppointment,
  createCompany,
  createEmployee,
} from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';
import { deleteItem, editItem } from '@/test/support/workItems';

const server = await setUpTestServer();
const manager = await createCompany(server);

let employee;
beforeEach(async () => {
  employee = await createEmployee(manager);
});

function getAppointmentTimes(days) {
  return { startsAt: getTestInstant({ days }), endsAt: getTestInstant({ days, hours: 1 }) };
}

function getActivityTimes(days) {
  return { dueAt: getTestInstant({ days }) };
}

describe.each([
  ['appointments', appointmentsApi, createAppointment, getAppointmentTimes],
  ['activities', activitiesApi, createActivity, getActivityTimes],
])("one person's %s", (_name, endpoints, createItem, getTimes) => {
  function listItems(query = {}) {
    return manager.request(endpoints.list, { query: { assigneeId: employee.user.id, ...query } });
  }

  test('are paged in time order', async () => {
    const later = await createItem(manager, [manager, employee], getTimes(2));
    const earlier = await createItem(manager, [employee], getTimes(1));

    const firstPage = await listItems({ limit: 1 });
    const secondPage = await listItems({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([earlier]);
    expect(secondPage).toEqual({ items: [later], nextCursor: null });
  });

  test('are found at the time that they were moved to', async () => {
    const item = await createItem(manager, [employee], getTimes(1));
    const movedItem = await editItem(manager, item, getTimes(5));

    const { items } = await listItems({ from: getTestInstant({ days: 4 }) });

    expect(items).toEqual([movedItem]);
  });

  test('exclude reassigned and deleted ones', async () => {
    const item = await createItem(manager, [employee]);
    await editItem(manager, item, { assigneeIds: [manager.user.id] });
    await deleteItem(manager, await createItem(manager, [employee]));

    expect((await listItems()).items).toEqual([]);
  });

  test('can be narrowed to the overdue ones', async () => {
    const overdueItem = await createItem(manager, [employee], getTimes(-1));
    await createItem(manager, [employee], getTimes(1));
    await createItem(manager, [manager], getTimes(-1));

    expect((await listItems({ overdue: true })).items).toEqual([overdueItem]);
  });
});
