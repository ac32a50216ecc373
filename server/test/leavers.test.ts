import { accountsApi } from '@crewdocket/domain/api/accounts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { usersApi } from '@crewdocket/domain/api/users';
import { expect, test } from 'vitest';

import { deactivateEmployee } from '@/test/support/devices';
import {
  createActivity,
  createAppointment,
  createAssignedAppointment,
  createEmployee,
} from '@/test/support/factories';
import { createSeries, extendEndlessSeries } from '@/test/support/series';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const YESTERDAY = {
  startsAt: getTestInstant({ hours: -24 }),
  endsAt: getTestInstant({ hours: -23 }),
};

const server = await setUpTestServer();

async function listLeavers(manager) {
  return (await manager.request(usersApi.listLeavers, {})).leavers;
}

test("a deactivated person's overdue and future appointments and activities all count", async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createAppointment(manager, [employee], YESTERDAY);
  await createActivity(manager, [employee]);

  await deactivateEmployee({ manager, employee });

  expect(await listLeavers(manager)).toMatchObject([
    { displayName: 'Luca Bell', unfinishedCount: 3 },
  ]);
});

test('a person who deletes their account is listed', async () => {
  const { manager, employee } = await createAssignedAppointment(server);

  await employee.request(accountsApi.deleteAccount, { body: employee.credentials });

  expect(await listLeavers(manager)).toMatchObject([{ isDeleted: true, unfinishedCount: 1 }]);
});

test('a leaver is no longer listed once their work is reassigned or cancelled', async () => {
  const { manager, employee, appointment } = await createAssignedAppointment(server);
  const { id } = await createAppointment(manager, [employee]);
  const successor = await createEmployee(manager);
  await deactivateEmployee({ manager, employee });

  await manager.request(appointmentsApi.changeStatus, {
    params: { id },
    body: { status: 'cancelled' },
  });
  await manager.request(appointmentsApi.update, {
    params: { id: appointment.id },
    body: { revision: appointment.revision, assigneeIds: [successor.user.id] },
  });

  expect(await listLeavers(manager)).toEqual([]);
});

test("what a leaver's endless series books later counts too", async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  await createSeries(manager, [employee], {
    repeat: { unit: 'month', interval: 1, endless: true },
  });
  await deactivateEmployee({ manager, employee });
  const [{ unfinishedCount }] = await listLeavers(manager);

  await extendEndlessSeries(server, manager, '2028-03-10T09:00:00Z');

  expect(await listLeavers(manager)).toMatchObject([{ unfinishedCount: unfinishedCount + 12 }]);
});
