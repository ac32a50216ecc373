import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { accountsApi } from '@crewdocket/domain/api/accounts';
import { authApi } from '@crewdocket/domain/api/auth';
import { usersApi } from '@crewdocket/domain/api/users';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  createConfirmedManager,
  createSecondManager,
  generatePassword,
  logIn,
  readLastCode,
} from '@/test/support/accounts';
import {
  createCompany,
  createPendingEmployee,
  generateCredentials,
  signInOnPhone,
} from '@/test/support/factories';
import { countOutcomes, getOutcome } from '@/test/support/outcomes';
import { setUpTestServer } from '@/test/support/vitestServer';

const server = await setUpTestServer();
const newPassword = generatePassword();

function getSessionOutcome(client) {
  return getOutcome(client.request(authApi.getAccount, {}));
}

function getLoginOutcome({ user }, password) {
  return getOutcome(logIn(server, { username: user.username, password }));
}

/** Returns the mail that the request caused. Closing the instance waits for background tasks. */
async function requestResetCode(username) {
  const previousCount = server.mailer.messages.length;
  const { app, backend } = await server.startInstance();
  await backend.request(accountsApi.requestResetCode, { body: { username } });
  await app.close();
  return server.mailer.messages.slice(previousCount);
}

async function requestEmployeeCode(manager, employee) {
  await manager.request(accountsApi.sendEmployeeResetCode, { params: { id: employee.user.id } });
  return readLastCode(server, manager.user.email);
}

function resetPassword({ user }, code) {
  const body = { username: user.username, code, newPassword };
  return server.backend.request(accountsApi.resetPassword, { body });
}

describe('changing the password', () => {
  test('keeps the current session and ends the others', async () => {
    const manager = await createCompany(server);
    const phone = await signInOnPhone(server, manager.credentials);

    const body = { password: manager.credentials.password, newPassword };
    await manager.request(accountsApi.changePassword, { body });

    expect(await getSessionOutcome(manager)).toBe('ok');
    expect(await getSessionOutcome(phone)).toBe('unauthenticated');
  });

  test('requires the current password', async () => {
    const manager = await createCompany(server);

    const body = { password: generatePassword(), newPassword };
    const change = manager.request(accountsApi.changePassword, { body });

    expect(await getOutcome(change)).toBe('invalid_input');
  });
});

describe("a manager's reset code", () => {
  test('replaces the password and ends every session', async () => {
    const manager = await createConfirmedManager(server);
    await requestResetCode(manager.user.username);

    await resetPassword(manager, readLastCode(server, manager.user.email));

    expect(await getSessionOutcome(manager)).toBe('unauthenticated');
    expect(await getLoginOutcome(manager, newPassword)).toBe('ok');
  });

  test('is not mailed to an unconfirmed address', async () => {
    const manager = await createCompany(server);

    expect(await requestResetCode(manager.user.username)).toEqual([]);
  });

  test('can be requested for an unknown username without an error', async () => {
    expect(await requestResetCode(generateCredentials().username)).toEqual([]);
  });

  test('cannot be replaced by a confirmation code', async () => {
    const manager = await createCompany(server);

    const reset = resetPassword(manager, readLastCode(server, manager.user.email));

    expect(await getOutcome(reset)).toBe('invalid_code');
  });

  test('is reported as a wrong code for an unknown username', async () => {
    const reset = resetPassword({ user: generateCredentials() }, '12345678');

    expect(await getOutcome(reset)).toBe('invalid_code');
  });
});

describe("an employee's reset code", () => {
  test('goes to the manager who asks, and works once', async () => {
    const manager = await createConfirmedManager(server);
    const employee = await createPendingEmployee(manager);
    const code = await requestEmployeeCode(manager, employee);

    const outcomes = await countOutcomes(range(3).map(() => resetPassword(employee, code)));

    expect(outcomes).toEqual({ ok: 1, invalid_code: 2 });
    expect(await getLoginOutcome(employee, newPassword)).toBe('ok');
  });

  test("requires the manager's address to be confirmed", async () => {
    const manager = await createCompany(server);
    const employee = await createPendingEmployee(manager);

    expect(await getOutcome(requestEmployeeCode(manager, employee))).toBe('conflict');
  });

  test('cannot be requested for another manager', async () => {
    const manager = await createConfirmedManager(server);
    const colleague = await createSecondManager(server, manager);

    expect(await getOutcome(requestEmployeeCode(manager, colleague))).toBe('conflict');
  });

  test('stops working when the manager who received it is deactivated', async () => {
    const manager = await createCompany(server);
    const leaver = await createSecondManager(server, manager);
    const employee = await createPendingEmployee(manager);
    const code = await requestEmployeeCode(leaver, employee);

    await manager.request(usersApi.deactivate, { params: { id: leaver.user.id } });

    expect(await getOutcome(resetPassword(employee, code))).toBe('invalid_code');
  });
});

test('the operator command prints a working password for a manager', async () => {
  const manager = await createCompany(server);
  const commandArguments = ['--import=tsx', 'server/src/resetManager.ts', manager.user.username];
  const env = { ...process.env, DATABASE_URL: server.config.DATABASE_URL };

  const { stdout } = await promisify(execFile)(process.execPath, commandArguments, { env });

  const printedPassword = stdout.trim().split(' ').at(-1);
  expect(await getLoginOutcome(manager, printedPassword)).toBe('ok');
});
