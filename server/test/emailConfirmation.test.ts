import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  createConfirmedManager,
  generateEmail,
  generatePassword,
  listMessagesTo,
  readLastCode,
} from '@/test/support/accounts';
import { createCompany } from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();

async function signUpManager() {
  const manager = await createCompany(server);
  return { manager, code: readLastCode(server, manager.user.email) };
}

function confirmEmail(manager, code) {
  return manager.request(accountsApi.confirmEmail, { body: { code } });
}

function changeEmail(manager, password = manager.credentials.password) {
  return manager.request(accountsApi.changeEmail, { body: { email: generateEmail(), password } });
}

async function getUser(manager) {
  const { user } = await manager.request(authApi.getAccount, {});
  return user;
}

test('the code mailed at sign-up confirms the address, also when typed with a space', async () => {
  const { manager, code } = await signUpManager();

  await confirmEmail(manager, `${code.slice(0, 4)} ${code.slice(4)}`);

  expect(await getUser(manager)).toMatchObject({ emailConfirmedAt: expect.any(String) });
});

test('a code expires after 15 minutes', async () => {
  const { manager, code } = await signUpManager();

  server.clock.setTime(getTestInstant({ minutes: 17 }));

  expect(await getOutcome(confirmEmail(manager, code))).toBe('invalid_code');
});

test.each([
  [4, 'ok'],
  [5, 'invalid_code'],
])('after %i parallel wrong codes the right one results in %s', async (wrongCount, expected) => {
  const { manager, code } = await signUpManager();

  await countOutcomes(range(wrongCount).map(() => confirmEmail(manager, 'xxxxxxxx')));

  expect(await getOutcome(confirmEmail(manager, code))).toBe(expected);
});

test('a new code replaces the previous one', async () => {
  const { manager, code } = await signUpManager();

  await manager.request(accountsApi.sendEmailCode, {});

  const newCode = readLastCode(server, manager.user.email);
  expect(await getOutcome(confirmEmail(manager, code))).toBe('invalid_code');
  expect(await getOutcome(confirmEmail(manager, newCode))).toBe('ok');
});

test('a code mailed to the previous address cannot confirm the new one', async () => {
  const { manager, code } = await signUpManager();

  await changeEmail(manager);

  expect(await getOutcome(confirmEmail(manager, code))).toBe('invalid_code');
});

describe('changing a confirmed address', () => {
  async function startEmailChange() {
    const manager = await createConfirmedManager(server);
    await changeEmail(manager);
    await manager.request(accountsApi.sendEmailCode, {});
    const { pendingEmail } = await getUser(manager);
    return { manager, pendingEmail, code: readLastCode(server, pendingEmail) };
  }

  test('keeps password recovery at the old address for now', async () => {
    const { manager } = await startEmailChange();
    const { username, email } = manager.user;

    await server.backend.request(accountsApi.requestResetCode, { body: { username } });

    await expect.poll(() => listMessagesTo(server, email).at(-1).subject).toContain('Reset');
  });

  test('takes effect with the code mailed to the new address', async () => {
    const { manager, pendingEmail, code } = await startEmailChange();

    await confirmEmail(manager, code);

    expect(await getUser(manager)).toMatchObject({ email: pendingEmail, pendingEmail: null });
  });

  test('can be cancelled, which voids its code', async () => {
    const { manager, code } = await startEmailChange();

    await manager.request(accountsApi.cancelEmailChange, {});

    expect(await getOutcome(confirmEmail(manager, code))).toBe('invalid_code');
  });
});

test('changing the address requires the password', async () => {
  const { manager } = await signUpManager();

  await expect(changeEmail(manager, generatePassword())).rejects.toMatchObject({
    fields: { password: 'Wrong password' },
  });
});
