import { once } from 'node:events';

import { devicesApi } from '@crewdocket/domain/api/devices';
import { LISTENER_APPLICATION_NAME } from '@crewdocket/server/hub/changeListener';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { queryDatabase, terminateConnections } from '@/test/support/databaseQueries';
import {
  createAppointment,
  createAssignedAppointment,
  createCompany,
} from '@/test/support/factories';
import {
  openRawSocket,
  requestHubToken,
  sendHandshake,
  subscribeToHub,
} from '@/test/support/hubClients';
import { startDatabaseProxy } from '@/test/support/tcpProxy';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const ABNORMAL_CLOSE_CODE = 1006;

const server = await setUpTestServer();

/** An instance behind a database proxy, whose periodic checks run on `vi.advanceTimersByTime`. */
async function startControlledInstance() {
  const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const instance = await server.startInstance({
    settings: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' },
  });
  onTestFinished(async () => {
    await proxy.stop();
    await instance.app.close();
    vi.useRealTimers();
  });
  return { ...instance, proxy };
}

/** Connects a phone, then moves the clock past the end of its licence. */
async function subscribeUntilLicenceExpiry(instance, employee) {
  await queryDatabase(
    server.config.DATABASE_URL,
    'update devices set licence_expires_at = $1 where id = $2',
    [getTestInstant({ days: 1 }), employee.device.id],
  );
  const recorded = await subscribeToHub(instance, employee);
  server.clock.setTime(getTestInstant({ days: 2 }));
  return recorded;
}

describe('recovery', () => {
  test('a client reconnects and resyncs after a server restart', async () => {
    const instance = await server.startInstance();
    const recorded = await subscribeToHub(instance, await createCompany(server));

    await instance.app.close();
    await server.startInstance({ port: Number(new URL(instance.url).port) });

    await expect.poll(() => recorded.resyncCount).toBe(2);
  });

  test('events resume after the LISTEN connection is terminated', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    const recorded = await subscribeToHub(server, employee);

    await terminateConnections(server.config.DATABASE_URL, LISTENER_APPLICATION_NAME);
    await expect.poll(() => recorded.resyncCount).toBe(2);
    const { id } = await createAppointment(manager, [employee]);

    await expect.poll(() => recorded.events).toMatchObject([{ id }]);
  });

  test('a LISTEN connection that dies silently is replaced, and clients resync', async () => {
    const instance = await startControlledInstance();
    const recorded = await subscribeToHub(instance, await createCompany(server));

    instance.proxy.dropTraffic();
    vi.advanceTimersByTime(5000);

    await expect.poll(() => recorded.resyncCount).toBe(2);
  });

  test('a suspension made while LISTEN was down closes the socket afterwards', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    const instance = await startControlledInstance();
    const { connectionStates } = await subscribeToHub(instance, employee);

    instance.proxy.disconnect();
    await manager.request(devicesApi.update, {
      params: { id: employee.device.id },
      body: { status: 'suspended' },
    });
    instance.proxy.restore();

    await expect.poll(() => connectionStates.at(-1)).toBe(false);
  });
});

describe('expiry by the clock', () => {
  test('an idle socket closes when its licence has expired', async () => {
    const { employee } = await createAssignedAppointment(server);
    const recorded = await subscribeUntilLicenceExpiry(await startControlledInstance(), employee);

    vi.advanceTimersByTime(15_000);

    await expect.poll(() => recorded.connectionStates.at(-1)).toBe(false);
  });

  test('no event is delivered after the licence has expired', async () => {
    const { manager, employee } = await createAssignedAppointment(server);
    const recorded = await subscribeUntilLicenceExpiry(await startControlledInstance(), employee);

    await createAppointment(manager, [employee]);

    await expect.poll(() => recorded.connectionStates.at(-1)).toBe(false);
    expect(recorded.events).toEqual([]);
  });

  test('an idle socket closes when its session can no longer be refreshed', async () => {
    const manager = await createCompany(server);
    const { connectionStates } = await subscribeToHub(await startControlledInstance(), manager);

    server.clock.setTime(getTestInstant({ days: 31 }));
    vi.advanceTimersByTime(15_000);

    await expect.poll(() => connectionStates.at(-1)).toBe(false);
  });
});

describe('heartbeat', () => {
  async function openSocket(options = {}) {
    const token = await requestHubToken(await createCompany(server));
    return openRawSocket(await startControlledInstance(), token, options);
  }

  test('an idle client receives a SignalR ping within 15 seconds', async () => {
    const socket = await openSocket();
    await sendHandshake(socket);

    vi.advanceTimersByTime(15_000);

    const [message] = await once(socket, 'message');
    expect(message.toString()).toBe('{"type":6}\u001e');
  });

  test('a client that answers no ping is dropped', async () => {
    const socket = await openSocket({ autoPong: false });
    await sendHandshake(socket);

    vi.advanceTimersByTime(30_000);

    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });

  test('a client that sends no handshake is dropped', async () => {
    const socket = await openSocket();

    vi.advanceTimersByTime(15_000);

    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(ABNORMAL_CLOSE_CODE);
  });
});
