import { authApi } from '@crewdocket/domain/api/auth';
import { usersApi } from '@crewdocket/domain/api/users';
import { describe, expect, test } from 'vitest';

import { generatePassword, logIn } from '@/test/support/accounts';
import {
  createCompany,
  createPendingEmployee,
  generateCredentials,
  signInOnPhone,
} from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const manager = await createCompany(server);
const { credentials } = manager;

function refreshTokens({ refreshToken }) {
  return server.backend.request(authApi.refresh, { body: { refreshToken } });
}

function getAccount({ accessToken }) {
  return server.backend.request(authApi.getAccount, {}, { accessToken });
}

describe('signing in', () => {
  test('a wrong password and an unknown username get the same response', async () => {
    const attempts = [{ ...credentials, password: generatePassword() }, generateCredentials()];

    const [wrongPassword, unknownUsername] = await Promise.all(
      attempts.map((attempt) => logIn(server, attempt).catch((error) => error.toBody())),
    );

    expect(wrongPassword.code).toBe('invalid_credentials');
    expect(unknownUsername).toEqual(wrongPassword);
  });

  test('an employee cannot sign in to the console', async () => {
    const employee = await createPendingEmployee(manager);

    const login = logIn(server, { ...employee.credentials, client: 'console' });

    expect(await getOutcome(login)).toBe('forbidden');
  });

  test("a manager on a phone has only an employee's rights", async () => {
    const phone = await signInOnPhone(server, credentials);

    expect(await getOutcome(phone.request(usersApi.list, { query: {} }))).toBe('forbidden');
  });

  test('the console receives its refresh token only as an HttpOnly, SameSite cookie', async () => {
    const payload = { ...credentials, client: 'console' };

    const response = await server.app.inject({ method: 'POST', url: '/api/auth/login', payload });

    expect(response.json()).not.toHaveProperty('refreshToken');
    expect(response.cookies[0]).toMatchObject({
      httpOnly: true,
      sameSite: 'Strict',
      path: '/api/auth',
    });
  });
});

describe('tokens', () => {
  test('an access token expires after 15 minutes', async () => {
    const grant = await logIn(server, credentials);

    server.clock.setTime(getTestInstant({ minutes: 17 }));

    expect(await getOutcome(getAccount(grant))).toBe('unauthenticated');
  });

  test("a phone's refresh token expires after 90 days", async () => {
    const grant = await logIn(server, credentials);

    server.clock.setTime(getTestInstant({ days: 91 }));

    expect(await getOutcome(refreshTokens(grant))).toBe('unauthenticated');
  });

  test('a refresh whose response was lost can be repeated', async () => {
    const grant = await logIn(server, credentials);
    await refreshTokens(grant);

    const successor = await refreshTokens(grant);

    expect(await getOutcome(refreshTokens(successor))).toBe('ok');
  });

  test('using a refresh token after its successor ends the session', async () => {
    const grant = await logIn(server, credentials);
    const latest = await refreshTokens(await refreshTokens(grant));

    expect(await getOutcome(refreshTokens(grant))).toBe('unauthenticated');
    expect(await getOutcome(getAccount(latest))).toBe('unauthenticated');
  });

  test('signing out invalidates the access token at once', async () => {
    const grant = await logIn(server, credentials);

    await server.backend.request(authApi.logout, { body: { refreshToken: grant.refreshToken } });

    expect(await getOutcome(getAccount(grant))).toBe('unauthenticated');
  });
});
