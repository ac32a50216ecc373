import { randomUUID } from 'node:crypto';

import { dashboardApi } from '@crewdocket/domain/api/dashboard';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { describe, expect, test } from 'vitest';

import { approveAndPay, signInToConsole } from '@/dev/demo/apiClient';
import { deactivateEmployee, setDeviceStatus } from '@/test/support/devices';
import {
  createAssignedAppointment,
  createCompany,
  createPendingEmployee,
  signInOnPhone,
} from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function listItems(manager, endpoint) {
  return (await manager.request(endpoint, { query: {} })).items;
}

describe('approving and paying for several devices', () => {
  async function createPendingPair() {
    const manager = await createCompany(server);
    const phones = [await createPendingEmployee(manager), await createPendingEmployee(manager)];
    const deviceIds = phones.map(({ device }) => device.id);
    const approveBoth = (paymentId = randomUUID()) =>
      manager.request(devicesApi.approve, {
        body: { deviceIds, payment: { paymentId, deviceIds } },
      });
    return { manager, firstDevice: phones[0].device, approveBoth };
  }

  test('activates and licenses them all', async () => {
    const { manager, approveBoth } = await createPendingPair();

    await approveBoth();

    const expected = { status: 'active', licenceExpiresAt: expect.stringMatching(/^2028-03-10/) };
    expect(await listItems(manager, devicesApi.list)).toMatchObject([expected, expected]);
  });

  test('pays once when two managers do it at once', async () => {
    const { approveBoth } = await createPendingPair();

    expect(await countOutcomes([approveBoth(), approveBoth()])).toEqual({ ok: 1, conflict: 1 });
  });

  test('does not undo a later suspension when it is repeated', async () => {
    const { manager, firstDevice, approveBoth } = await createPendingPair();
    const paymentId = randomUUID();
    await approveBoth(paymentId);
    const suspendedDevice = await setDeviceStatus(manager, firstDevice, 'suspended');

    await approveBoth(paymentId);

    expect(await listItems(manager, devicesApi.list)).toContainEqual(suspendedDevice);
  });

  test('records no payment when one of them was removed meanwhile', async () => {
    const { manager, firstDevice, approveBoth } = await createPendingPair();
    await setDeviceStatus(manager, firstDevice, 'removed');

    expect(await getOutcome(approveBoth())).toBe('conflict');
    expect(await listItems(manager, licencesApi.listPayments)).toEqual([]);
  });
});

test("a leaver's device cannot be paid for", async () => {
  const { manager, employee } = await createAssignedAppointment(server);
  await deactivateEmployee({ manager, employee });

  const body = { paymentId: randomUUID(), deviceIds: [employee.device.id] };

  expect(await getOutcome(manager.request(licencesApi.pay, { body }))).toBe('conflict');
});

test("an ended licence gets no reminder once its owner's new phone is paid", async () => {
  const fixture = await createAssignedAppointment(server);
  server.clock.setTime(getTestInstant({ days: 370 }));
  const manager = await signInToConsole(server.url, fixture.manager.credentials);
  const newPhone = await signInOnPhone(server, fixture.employee.credentials);
  expect((await manager.request(dashboardApi.get, {})).endingLicences).toHaveLength(1);

  await approveAndPay(manager, newPhone.device.id);

  expect((await manager.request(dashboardApi.get, {})).endingLicences).toEqual([]);
});
