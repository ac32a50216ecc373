import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { describe, expect, test } from 'vitest';

import {
  acceptInvitation,
  createConfirmedManager,
  generatePassword,
  inviteManager,
  listMessagesTo,
  readLastCode,
} from '@/test/support/accounts';
import { createCompany, generateCredentials } from '@/test/support/factories';
import { getOutcome } from '@/test/support/outcomes';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

describe('a repeated sign-up', () => {
  test('signs in to the company of the first', async () => {
    const first = await createCompany(server);

    const second = await createCompany(server, first.credentials);

    expect(second.company.id).toBe(first.company.id);
  });

  test('signs in while the first is still running', async () => {
    const credentials = generateCredentials();

    const [first, second] = await Promise.all([
      createCompany(server, credentials),
      createCompany(server, credentials),
    ]);

    expect(second.company.id).toBe(first.company.id);
  });

  test.each([
    ['password', { password: generatePassword() }],
    ['company name', { name: 'Birch Lifts' }],
  ])('is refused with another %s', async (_name, changes) => {
    const { credentials } = await createCompany(server);

    const signUp = createCompany(server, { ...credentials, ...changes });

    expect(await getOutcome(signUp)).toBe('username_taken');
  });
});

describe('accepting an invitation', () => {
  test('again signs in to the account of the first time', async () => {
    const invitation = await inviteManager(server, await createCompany(server));
    const first = await acceptInvitation(server, invitation);

    const second = await acceptInvitation(server, invitation, first.credentials);

    expect(second.user.id).toBe(first.user.id);
  });

  test('that someone else used signs nobody in', async () => {
    const manager = await createCompany(server);
    const invitation = await inviteManager(server, manager);
    await acceptInvitation(server, invitation);

    const acceptance = acceptInvitation(server, invitation, manager.credentials);

    expect(await getOutcome(acceptance)).toBe('invalid_code');
  });

  test("ends the colleague's session in the same browser", async () => {
    const manager = await createCompany(server);
    const { code } = await inviteManager(server, manager);
    const login = await server.app.inject({
      method: 'POST',
      url: '/api/auth/login',
      body: { ...manager.credentials, client: 'console' },
    });

    await server.app.inject({
      method: 'POST',
      url: '/api/auth/invitation/accept',
      cookies: Object.fromEntries(login.cookies.map(({ name, value }) => [name, value])),
      body: { code, ...generateCredentials() },
    });

    const { accessToken } = login.json();
    const request = server.backend.request(authApi.getAccount, {}, { accessToken });
    expect(await getOutcome(request)).toBe('unauthenticated');
  });
});

describe('a reset by e-mail address', () => {
  async function requestCodeByEmail() {
    const { user } = await createConfirmedManager(server);
    const body = { username: user.email.toUpperCase() };
    await server.backend.request(accountsApi.requestResetCode, { body });
    await expect.poll(() => listMessagesTo(server, user.email)).toHaveLength(2);
    return user;
  }

  test('mails the username', async () => {
    const { email, username } = await requestCodeByEmail();

    expect(listMessagesTo(server, email).at(-1).text).toContain(`Your username is ${username}.`);
  });

  test('accepts the address with the mailed code', async () => {
    const { email } = await requestCodeByEmail();
    const body = {
      username: email,
      code: readLastCode(server, email),
      newPassword: generatePassword(),
    };

    expect(await getOutcome(server.backend.request(accountsApi.resetPassword, { body }))).toBe(
      'ok',
    );
  });
});
