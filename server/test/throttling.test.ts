import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createHttpBackend } from '@/services/implementations/httpBackend';
import { generateEmail, generatePassword, listMessagesTo, logIn } from '@/test/support/accounts';
import { createCompany, generateCredentials } from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const secondInstance = await server.startInstance();
const database = await connectToDatabase(server.config.DATABASE_URL);
beforeEach(() => database.query('delete from attempt_counters'));
afterAll(() => database.end());

/** Requests are injected in-process, so `remoteAddress` is a label and is never contacted. */
function createClientAt(remoteAddress) {
  async function sendRequest(url, { method, headers, body }) {
    const response = await server.app.inject({ url, method, headers, body, remoteAddress });
    return new Response(response.body, { status: response.statusCode });
  }
  return { backend: createHttpBackend('', { sendRequest }) };
}

function guessPassword(client, { username }) {
  return logIn(client, { username, password: generatePassword() });
}

function guessPasswords(client, credentials, guessCount) {
  return countOutcomes(range(guessCount).map(() => guessPassword(client, credentials)));
}

function joinCompany({ backend }, companyCode, credentials = generateCredentials()) {
  return backend.request(authApi.join, { body: { companyCode, ...credentials } });
}

describe('wrong passwords', () => {
  test('parallel guesses on two instances share one limit', async () => {
    const { credentials } = await createCompany(server);

    const guesses = range(7).flatMap(() => [
      guessPassword(server, credentials),
      guessPassword(secondInstance, credentials),
    ]);

    expect(await countOutcomes(guesses)).toEqual({ invalid_credentials: 10, too_many_attempts: 4 });
  });

  test('an unknown username has the same limit', async () => {
    const outcomes = await guessPasswords(server, generateCredentials(), 11);

    expect(outcomes).toEqual({ invalid_credentials: 10, too_many_attempts: 1 });
  });

  test('the right password is refused until the window ends', async () => {
    const { credentials } = await createCompany(server);
    await guessPasswords(server, credentials, 10);

    await expect(logIn(server, credentials)).rejects.toThrow(/Try again in \d+ minutes/);

    server.clock.setTime(getTestInstant({ minutes: 17 }));
    expect(await getOutcome(logIn(server, credentials))).toBe('ok');
  });

  test('one address cannot lock the owner out', async () => {
    const { credentials } = await createCompany(server);
    const otherClient = createClientAt('192.0.2.1');

    await guessPasswords(otherClient, credentials, 35);

    expect(await getOutcome(logIn(server, credentials))).toBe('ok');
  });

  test("guesses from many addresses share the account's limit", async () => {
    const { credentials } = await createCompany(server);
    const clients = range(31).map((index) => createClientAt(`192.0.2.${index}`));

    const outcomes = await countOutcomes(
      clients.map((client) => guessPassword(client, credentials)),
    );

    expect(outcomes).toEqual({ invalid_credentials: 30, too_many_attempts: 1 });
  });

  test('the addresses of one IPv6 /64 count as one', async () => {
    const credentials = generateCredentials();
    await guessPasswords(createClientAt('2001:db8::1'), credentials, 10);

    const guess = guessPassword(createClientAt('2001:db8::2'), credentials);

    expect(await getOutcome(guess)).toBe('too_many_attempts');
  });

  test('a repeated join cannot be used to keep guessing', async () => {
    const { credentials, company } = await createCompany(server);
    await guessPasswords(server, credentials, 10);

    const join = joinCompany(server, company.joinCode, credentials);

    expect(await getOutcome(join)).toBe('too_many_attempts');
  });
});

describe('joins', () => {
  test('wrong codes are limited per address', async () => {
    const outcomes = await countOutcomes(range(102).map(() => joinCompany(server, 'AAAAAAAA')));

    expect(outcomes).toEqual({ invalid_join_code: 100, too_many_attempts: 2 });
  });

  test('thirty people join from one address after a typo each', async () => {
    const { company } = await createCompany(server);
    await countOutcomes(range(30).map(() => joinCompany(server, 'AAAAAAAA')));

    const outcomes = await countOutcomes(
      range(30).map(() => joinCompany(server, company.joinCode)),
    );

    expect(outcomes).toEqual({ ok: 30 });
  });
});

test('sign-ups with a taken username are limited per address', async () => {
  const { credentials } = await createCompany(server);

  const outcomes = await countOutcomes(
    range(101).map(() => createCompany(server, { ...credentials, name: 'Birch Lifts' })),
  );

  expect(outcomes).toEqual({ username_taken: 100, too_many_attempts: 1 });
});

describe('mail', () => {
  test('sign-ups with one address succeed, but mail it five times an hour at most', async () => {
    const email = generateEmail();

    await Promise.all(range(7).map(() => createCompany(server, { email })));

    expect(listMessagesTo(server, email)).toHaveLength(5);
  });

  test('reset requests are limited also for an unknown username', async () => {
    const body = { username: generateCredentials().username };

    const requests = range(6).map(() =>
      server.backend.request(accountsApi.requestResetCode, { body }),
    );

    expect(await countOutcomes(requests)).toEqual({ ok: 5, too_many_attempts: 1 });
  });
});

test('counting an attempt prunes expired counters', async () => {
  await guessPasswords(server, generateCredentials(), 1);
  server.clock.setTime(getTestInstant({ days: 1 }));

  await getOutcome(joinCompany(server, 'AAAAAAAA'));

  expect((await database.query('select from attempt_counters')).rowCount).toBe(1);
});
