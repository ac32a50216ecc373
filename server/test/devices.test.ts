import { randomUUID } from 'node:crypto';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { describe, expect, test } from 'vitest';

import {
  createCompany,
  createEmployee,
  createPendingEmployee,
  signInOnPhone,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const manager = await createCompany(server);

function setStatus({ device }, status) {
  return manager.request(devicesApi.update, { params: { id: device.id }, body: { status } });
}

function getGateOutcome(phone) {
  return getOutcome(phone.request(templatesApi.getCurrent, {}));
}

function replaceDevice(oldPhone, newPhone) {
  return manager.request(devicesApi.approveAsReplacement, {
    params: { id: newPhone.device.id },
    body: { replacedDeviceId: oldPhone.device.id },
  });
}

describe('registration', () => {
  test('signing in again on one installation finds the same device', async () => {
    const employee = await createEmployee(manager);

    const { device } = await signInOnPhone(server, employee.credentials, employee.installationId);

    expect(device).toMatchObject({ id: employee.device.id, status: 'active' });
  });

  test('another person on an approved installation gets a pending device', async () => {
    const { installationId } = await createEmployee(manager);

    const { device } = await createPendingEmployee(manager, { installationId });

    expect(device.status).toBe('pending');
  });

  test('the installation id is never sent back', async () => {
    const { accessToken } = await createPendingEmployee(manager);
    const headers = { authorization: `Bearer ${accessToken}` };

    const response = await server.app.inject({ url: '/api/me/device', headers });

    expect(response.statusCode).toBe(200);
    expect(response.body).not.toMatch(/installation/i);
  });

  test('signing in on a removed device makes it pending', async () => {
    const employee = await createEmployee(manager);
    await setStatus(employee, 'removed');

    const { device } = await signInOnPhone(server, employee.credentials, employee.installationId);

    expect(device).toMatchObject({ id: employee.device.id, status: 'pending' });
  });
});

describe('the device gate', () => {
  test('a pending device is refused even when it is paid for', async () => {
    const employee = await createPendingEmployee(manager);

    const body = { paymentId: randomUUID(), deviceIds: [employee.device.id] };
    await manager.request(licencesApi.pay, { body });

    expect(await getGateOutcome(employee)).toBe('device_pending');
  });

  test('an approved device without a licence counts as expired', async () => {
    const employee = await createPendingEmployee(manager);

    await setStatus(employee, 'active');

    expect(await getGateOutcome(employee)).toBe('licence_expired');
  });

  test.each([
    ['active', 'ok'],
    ['suspended', 'device_suspended'],
    ['removed', 'unauthenticated'],
  ])('the next request of a licensed device set to %s results in %s', async (status, expected) => {
    const employee = await createEmployee(manager);

    await setStatus(employee, status);

    expect(await getGateOutcome(employee)).toBe(expected);
  });

  test("the licence expires by the server's clock", async () => {
    const employee = await createEmployee(manager);

    server.clock.setTime(getTestInstant({ days: 367 }));
    const phone = await signInOnPhone(server, employee.credentials, employee.installationId);

    expect(await getGateOutcome(phone)).toBe('licence_expired');
  });
});

describe('approving as a replacement', () => {
  test('moves the licence to the new installation and retires the old one', async () => {
    const oldPhone = await createEmployee(manager);
    const newPhone = await signInOnPhone(server, oldPhone.credentials);

    await replaceDevice(oldPhone, newPhone);

    expect(await getGateOutcome(newPhone)).toBe('ok');
    expect(await getGateOutcome(oldPhone)).toBe('device_retired');
  });

  test("cannot take another person's licence", async () => {
    const licensedPhone = await createEmployee(manager);
    const colleague = await createPendingEmployee(manager);

    expect(await getOutcome(replaceDevice(licensedPhone, colleague))).toBe('conflict');
  });
});
