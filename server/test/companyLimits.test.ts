import { authApi } from '@crewdocket/domain/api/auth';
import { invitationsApi } from '@crewdocket/domain/api/invitations';
import { RateLimiter } from '@crewdocket/server/throttling/rateLimiter';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createConfirmedManager,
  generateEmail,
  inviteManager,
  listMessagesTo,
} from '@/test/support/accounts';
import { queryDatabase } from '@/test/support/databaseQueries';
import { createCompany, generateCredentials } from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { getTestInstant, TEST_START } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const initialConfig = { ...server.config };
beforeEach(() => queryDatabase(server.config.DATABASE_URL, 'delete from attempt_counters'));
afterEach(() => {
  Object.assign(server.config, initialConfig);
  vi.restoreAllMocks();
});

describe('sign-ups', () => {
  async function signUpThroughLocalProxy(clientAddress) {
    const body = { name: 'Alder', sector: 'Heating', timeZone: 'UTC', email: generateEmail() };
    const response = await server.app.inject({
      method: 'POST',
      url: '/api/companies',
      headers: { 'x-forwarded-for': clientAddress },
      body: { ...body, ...generateCredentials() },
    });
    return response.statusCode;
  }

  test('can be closed to all but the first company', async () => {
    await queryDatabase(server.config.DATABASE_URL, 'delete from companies');
    server.config.SIGN_UP = 'closed';

    expect(await getOutcome(createCompany(server))).toBe('ok');
    expect(await getOutcome(createCompany(server))).toBe('forbidden');
    expect(await server.backend.request(authApi.getSignUpStatus, {})).toEqual({ isOpen: false });
  });

  test('are limited per network address, also in parallel', async () => {
    server.config.DAILY_SIGN_UPS_PER_ADDRESS = 2;

    const outcomes = await countOutcomes(range(4).map(() => createCompany(server)));

    expect(outcomes).toEqual({ ok: 2, too_many_attempts: 2 });
  });

  test("are counted by the client's address behind a proxy on the same host", async () => {
    server.config.DAILY_SIGN_UPS_PER_ADDRESS = 1;
    await signUpThroughLocalProxy('192.0.2.1');

    expect(await signUpThroughLocalProxy('192.0.2.1')).toBe(429);
    expect(await signUpThroughLocalProxy('192.0.2.2')).toBe(201);
  });
});

describe('invitations', () => {
  function sendInvitation(manager) {
    return manager.request(invitationsApi.create, { body: { email: generateEmail() } });
  }

  test('need a confirmed address', async () => {
    await expect(sendInvitation(await createCompany(server))).rejects.toThrow(
      'Confirm your e-mail',
    );
  });

  test('are limited per company', async () => {
    const manager = await createConfirmedManager(server);

    const outcomes = await countOutcomes(range(22).map(() => sendInvitation(manager)));

    expect(outcomes).toEqual({ ok: 20, too_many_attempts: 2 });
  });

  test("carry little of the sender's own text", async () => {
    const names = { name: '§'.repeat(200), displayName: '§'.repeat(200) };
    const { email } = await inviteManager(server, await createConfirmedManager(server, names));

    const [{ text }] = listMessagesTo(server, email);

    expect(text.match(/§/g).length).toBeLessThan(120);
  });
});

describe('the rate limit', () => {
  function createExhaustedLimiter(callerIds) {
    const getCurrentTime = vi.fn(() => new Date(TEST_START));
    const limiter = new RateLimiter(2, getCurrentTime);
    callerIds.forEach((callerId) => limiter.countRequest('alder', callerId));
    return { limiter, getCurrentTime };
  }

  test('refuses a request with the time to wait', async () => {
    const { accessToken } = await createCompany(server);
    const { url } = await server.startInstance({ settings: { COMPANY_REQUESTS_PER_MINUTE: 2 } });
    vi.spyOn(server.clock, 'getTime').mockReturnValue(new Date(TEST_START));
    const headers = { authorization: `Bearer ${accessToken}` };
    await fetch(`${url}/api/me`, { headers });

    const response = await fetch(`${url}/api/me`, { headers });

    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '60']);
  });

  test('applies to the busy company alone', () => {
    const { limiter } = createExhaustedLimiter(['luca', 'sara']);

    expect(() => limiter.countRequest('alder', 'marta')).toThrow('too many requests');
    expect(() => limiter.countRequest('birch', 'nora')).not.toThrow();
  });

  test('stops one caller before their colleagues are affected', () => {
    const { limiter } = createExhaustedLimiter(['luca']);

    expect(() => limiter.countRequest('alder', 'luca')).toThrow('too many requests');
    expect(() => limiter.countRequest('alder', 'marta')).not.toThrow();
  });

  test('starts afresh every minute', () => {
    const { limiter, getCurrentTime } = createExhaustedLimiter(['luca', 'sara']);

    getCurrentTime.mockReturnValue(new Date(getTestInstant({ minutes: 1 })));

    expect(() => limiter.countRequest('alder', 'luca')).not.toThrow();
  });
});
