import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { updateSettings } from '@/lib/phone/engine';
import { createEmployee } from '@/test/support/factories';
import { setUpTestServer } from '@/test/support/vitestServer';

import {
  DIGEST_REQUEST,
  dropRequest,
  dropResponse,
  interceptRequests,
  REFRESH_REQUEST,
  respondWithError,
} from './support/networkFaults';
import {
  createPhoneScenario,
  createPhotos,
  listServerReports,
  queueReport,
} from './support/scenarios';

const server = await setUpTestServer();

function expireAccessTokens() {
  server.clock.setTime(addMinutes(server.clock.getTime(), 16).toISOString());
}

describe('tokens', () => {
  test('five 401s at once share one refresh', async () => {
    const { phone } = await createPhoneScenario(server);
    const refresh = vi.fn(fetch);
    phone.sendRequest = interceptRequests(REFRESH_REQUEST, refresh);
    expireAccessTokens();

    await Promise.all(range(5).map(() => phone.engine.api.request(authApi.getAccount, {})));

    expect(refresh).toHaveBeenCalledOnce();
  });

  test.for([
    ['lost request', dropRequest],
    ['lost response', dropResponse],
    ['429', respondWithError('too_many_attempts')],
    ['503', respondWithError('unavailable')],
    ["proxy's 401", async () => new Response('Unauthorized', { status: 401 })],
  ])('a %s during the refresh signs nobody out', async ([, fault]) => {
    const { phone } = await createPhoneScenario(server);
    phone.sendRequest = interceptRequests(REFRESH_REQUEST, fault);
    expireAccessTokens();
    await expect(phone.engine.sync()).rejects.toThrow();

    phone.sendRequest = fetch;
    await phone.engine.sync();

    expect(phone.state.connection).toBe('online');
  });

  test('an app suspended between the refresh and the retry stays signed in', async () => {
    const { phone } = await createPhoneScenario(server);
    const refreshAndSuspend = (url, init) => fetch(url, init).finally(expireAccessTokens);
    phone.sendRequest = interceptRequests(
      REFRESH_REQUEST,
      vi.fn(fetch).mockImplementationOnce(refreshAndSuspend),
    );
    expireAccessTokens();

    await phone.engine.sync();

    expect(phone.state.connection).toBe('online');
  });

  test('failed writes of new tokens sign nobody out after a restart', async () => {
    const { phone } = await createPhoneScenario(server);
    vi.spyOn(phone.secureStorage, 'setItem').mockRejectedValue(new Error('keystore error'));
    expireAccessTokens();
    await phone.engine.sync();
    expireAccessTokens();
    await phone.engine.sync();

    await phone.launch();
    await phone.engine.sync();

    expect(phone.state.connection).toBe('online');
  });

  test('a keychain read error is not a sign-out', async () => {
    const { phone } = await createPhoneScenario(server);
    vi.spyOn(phone.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain locked'));
    await phone.launch();

    await phone.session.restoreSession();

    expect(phone.sessionStatus).toBe('signedIn');
  });

  test('tokens that outlive a reinstallation sign nobody in', async () => {
    const { phone } = await createPhoneScenario(server);

    phone.storage.entries.clear();
    await phone.launch();

    expect(phone.sessionStatus).toBe('signedOut');
  });
});

describe('signing out', () => {
  test('leaves nothing on the phone when everything was sent', async () => {
    const { appointment, phone } = await createPhoneScenario(server);
    await queueReport(phone, appointment, { photos: await createPhotos(1) });
    await phone.engine.sync();

    await phone.session.signOut();

    expect([
      ...phone.storage.entries,
      ...phone.secureStorage.entries,
      ...phone.photoFiles.files,
    ]).toEqual([]);
  });

  test('discards the response of a sync in flight', async () => {
    const { phone } = await createPhoneScenario(server);
    const signOutMidway = (url, init) => fetch(url, init).finally(phone.session.signOut);
    phone.sendRequest = interceptRequests(DIGEST_REQUEST, signOutMidway);

    await Promise.allSettled([phone.engine.sync()]);

    const keys = await phone.storage.getAllKeys();
    const userKeys = keys.filter((key) => key !== 'crewdocket.errorLog');
    expect([...userKeys, ...phone.notifications.scheduled]).toEqual([]);
  });

  test('keeps a queued report, and only for its author', async () => {
    const { manager, employee, appointment, phone } = await createPhoneScenario(server);
    const colleague = await createEmployee(manager, { installationId: phone.installationId });
    await queueReport(phone, appointment, { photos: await createPhotos(1) });
    await phone.session.signOut();

    await phone.session.signIn(colleague.credentials);
    await phone.engine.sync();
    expect(phone.state.reports).toEqual([]);
    expect(await listServerReports(manager)).toEqual([]);

    await phone.session.signOut();
    await phone.session.signIn(employee.credentials);
    await phone.engine.sync();
    expect(await listServerReports(manager)).toMatchObject([
      { authorId: employee.user.id, missingPhotos: [] },
    ]);
  });

  test('by the server keeps a queued report', async () => {
    const { manager, employee, appointment, phone } = await createPhoneScenario(server);
    await queueReport(phone, appointment);
    const params = { id: employee.device.id };
    await manager.request(devicesApi.update, { params, body: { status: 'removed' } });

    await expect(phone.engine.sync()).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => phone.sessionStatus).toBe('signedOut');
    await phone.session.signIn(employee.credentials);

    expect(phone.state.reports).toMatchObject([{ status: 'queued' }]);
  });

  test('of a deleted account also removes unsent work', async () => {
    const { appointment, phone } = await createPhoneScenario(server);
    await queueReport(phone, appointment, { photos: await createPhotos(1) });

    await phone.session.eraseAccount();

    expect([...phone.storage.entries, ...phone.photoFiles.files]).toEqual([]);
  });
});

test('a second sign-in ends the session of the first', async () => {
  const { manager, phone } = await createPhoneScenario(server);
  const firstApi = phone.engine.api;

  await phone.session.signIn((await createEmployee(manager)).credentials);

  await expect(firstApi.request(authApi.getAccount, {})).rejects.toThrow('has ended');
});

test('settings outlast a sign-out', async () => {
  const { employee, phone } = await createPhoneScenario(server);
  const settings = { reminderLeadMinutes: 60, preferredMapApp: 'waze' };
  await updateSettings(phone.engine, settings);

  await phone.session.signOut();
  await phone.session.signIn(employee.credentials);

  expect(phone.state.settings).toMatchObject(settings);
});
