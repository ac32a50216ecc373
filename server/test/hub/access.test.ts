import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { usersApi } from '@crewdocket/domain/api/users';
import { describe, expect, test } from 'vitest';

import {
  createAppointment,
  createAssignedAppointment,
  createCompany,
  signInOnPhone,
} from '@/test/support/factories';
import {
  openRawSocket,
  requestHubToken,
  sendHandshake,
  subscribeToHub,
} from '@/test/support/hubClients';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

function setDeviceStatus({ manager, employee }, status) {
  const params = { id: employee.device.id };
  return manager.request(devicesApi.update, { params, body: { status } });
}

function signOut({ refreshToken }) {
  return server.backend.request(authApi.logout, { body: { refreshToken } });
}

describe('the hub token', () => {
  test('is refused by the rest of the API', async () => {
    const accessToken = await requestHubToken(await createCompany(server));

    const response = server.backend.request(authApi.getAccount, {}, { accessToken });

    await expect(response).rejects.toMatchObject({ status: 401 });
  });

  test('cannot be replaced by an access token', async () => {
    const { accessToken } = await createCompany(server);

    await expect(openRawSocket(server, accessToken)).rejects.toThrow('401');
  });

  test('expires after 30 seconds', async () => {
    const token = await requestHubToken(await createCompany(server));

    server.clock.setTime(new Date(server.clock.getTime().getTime() + 30_000).toISOString());

    await expect(openRawSocket(server, token)).rejects.toThrow('401');
  });
});

describe('the handshake', () => {
  test('fails for a device that was suspended after it negotiated', async () => {
    const scenario = await createAssignedAppointment(server);
    const socket = await openRawSocket(server, await requestHubToken(scenario.employee));

    await setDeviceStatus(scenario, 'suspended');

    expect(await sendHandshake(socket)).toEqual({ error: expect.stringContaining('has ended') });
  });

  test('fails for a protocol other than JSON', async () => {
    const socket = await openRawSocket(server, await requestHubToken(await createCompany(server)));

    const response = await sendHandshake(socket, '{"protocol":"messagepack","version":1}\u001e');

    expect(response).toEqual({ error: 'Only the json protocol is supported' });
  });
});

describe('an open socket', () => {
  const REVOCATIONS = {
    'the device is suspended': (scenario) => setDeviceStatus(scenario, 'suspended'),
    'the device is removed': (scenario) => setDeviceStatus(scenario, 'removed'),
    'the user signs out': ({ employee }) => signOut(employee),
    'the user is deactivated': ({ manager, employee }) =>
      manager.request(usersApi.deactivate, { params: { id: employee.user.id } }),
    'the company is deleted': ({ manager }) =>
      manager.request(accountsApi.deleteCompany, { body: manager.credentials }),
  };

  test.each(Object.entries(REVOCATIONS))('closes when %s', async (_name, revokeAccess) => {
    const scenario = await createAssignedAppointment(server);
    const { connectionStates } = await subscribeToHub(server, scenario.employee);

    await revokeAccess(scenario);

    await expect.poll(() => connectionStates.at(-1)).toBe(false);
  });

  test('stays open when another session of the user ends', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    const { events, connectionStates } = await subscribeToHub(server, employee);

    await signOut(await signInOnPhone(server, employee.credentials));

    const { id } = await createAppointment(manager, [employee]);
    await expect.poll(() => events.at(-1)).toMatchObject({ id });
    expect(connectionStates).toEqual([true]);
  });
});
