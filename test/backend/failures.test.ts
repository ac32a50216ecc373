import { authApi } from '@crewdocket/domain/api/auth';
import { beforeEach, expect, test } from 'vitest';

import { ConnectionError } from '@/services/backend';
import { TestClock } from '@/test/support/testClock';

import { createInMemoryTarget } from './contract/targets';

let target;

beforeEach(() => {
  target = createInMemoryTarget({ clock: new TestClock() });
});

function logIn(options = {}) {
  return target.backend.request(authApi.login, { body: target.managerCredentials }, options);
}

test.each([
  ['unauthenticated', 401],
  ['device_pending', 403],
  ['licence_expired', 403],
  ['internal_error', 500],
  ['unavailable', 503],
])('the HTTP client receives an injected %s as status %i', async (code, status) => {
  target.failRequests(code);

  await expect(logIn()).rejects.toMatchObject({ code, status });
});

test.each(['timeout', 'unreachable'])(
  'the HTTP client reports the injected failure "%s" as a ConnectionError',
  async (failure) => {
    target.failRequests(failure);

    await expect(logIn({ timeoutMs: 1 })).rejects.toBeInstanceOf(ConnectionError);
  },
);

test('an injected failure ends after `count` requests', async () => {
  target.failRequests('unavailable', { endpoint: authApi.login, count: 1 });

  await expect(logIn()).rejects.toMatchObject({ status: 503 });
  await expect(logIn()).resolves.toHaveProperty('accessToken');
});
