import { randomUUID } from 'node:crypto';

import { createApiError, createFieldError } from '@crewdocket/domain/errors';
import type { PasswordReset } from '@crewdocket/domain/schemas/account';
import type { User } from '@crewdocket/domain/schemas/user';

import { issueCode, redeemCode } from './codes';
import { getConfirmedEmail } from './email';
import { replacePassword } from './password';
import { findLoginsByUsernameOrEmail, type Login } from '../auth/lookups';
import { runAsUser } from '../auth/runAsUser';
import { hashPassword } from '../auth/secrets';
import type { Dependencies, WriteContext } from '../context';
import type { TransactionRunner } from '../http/router';
import { buildEmployeeResetMessage, buildResetMessage } from '../mail/accountMessages';
import { throttleFailures, throttleSuccesses } from '../throttling/counters';
import { buildEmployeeCodeThrottle } from '../throttling/mailRules';
import { buildNetworkThrottle } from '../throttling/rules';
import { getUser, lockUser } from '../users/queries';

/** An unknown username runs the same queries as this user, so timing does not reveal it. */
const DUMMY_USER = { companyId: randomUUID(), userId: randomUUID(), displayName: '' };

async function issueResetCode(context: WriteContext, secret: string, { id, username }: User) {
  const code = await issueCode(context, secret, { userId: id, purpose: 'reset_password' });
  return { username, code };
}

/** Does nothing unless `login` is an active account with a confirmed address. */
async function sendResetCode(dependencies: Dependencies, login: Login): Promise<void> {
  const { config, mailer } = dependencies;
  const message = await runAsUser(dependencies, login, async (context) => {
    const user = await lockUser(context.tx, login.userId);
    const email = getConfirmedEmail(user);
    if (email === null || user.deactivatedAt !== null) {
      return undefined;
    }
    return buildResetMessage(email, await issueResetCode(context, config.TOKEN_SECRET, user));
  });
  if (message !== undefined) {
    await mailer.sendMail(message);
  }
}

export async function sendManagerResetCodes(
  dependencies: Dependencies,
  usernameOrEmail: string,
): Promise<void> {
  for (const login of await findLoginsByUsernameOrEmail(dependencies.database, usernameOrEmail)) {
    await sendResetCode(dependencies, login);
  }
}

export async function sendEmployeeResetCode(
  dependencies: Dependencies,
  runTransaction: TransactionRunner,
  employeeId: string,
): Promise<void> {
  const { config, mailer } = dependencies;
  const { manager, employee } = await runTransaction(async ({ tx, actor }) => ({
    employee: await getUser(tx, employeeId),
    manager: await getUser(tx, actor.userId),
  }));
  // A manager's code goes only to their own address, so that no colleague can take the account.
  if (employee.role !== 'staff' || employee.deactivatedAt !== null) {
    throw createApiError('conflict', { message: 'Reset codes are for active employees only.' });
  }
  const email = getConfirmedEmail(manager);
  if (email === null) {
    throw createApiError('conflict', { message: 'Confirm your e-mail address first.' });
  }

  await throttleSuccesses(dependencies, [buildEmployeeCodeThrottle(manager.id)], async () => {
    const resetCode = await runTransaction((context) =>
      issueResetCode(context, config.TOKEN_SECRET, employee),
    );
    await mailer.sendMail(buildEmployeeResetMessage(email, resetCode));
  });
}

async function redeemResetCode(
  dependencies: Dependencies,
  { username, code, newPassword }: PasswordReset,
): Promise<boolean> {
  const { config, database } = dependencies;
  const passwordHash = await hashPassword(newPassword);
  const logins = await findLoginsByUsernameOrEmail(database, username);

  async function redeemForActor(context: WriteContext): Promise<boolean> {
    const attempt = { userId: context.actor.userId, purpose: 'reset_password', code } as const;
    const isValid = await redeemCode(context, config.TOKEN_SECRET, attempt);
    if (isValid) {
      await replacePassword(context, { passwordHash });
    }
    return isValid;
  }

  const candidates = logins.length > 0 ? logins : [DUMMY_USER];
  const results = await Promise.all(
    candidates.map((login) => runAsUser(dependencies, login, redeemForActor)),
  );
  return results.includes(true);
}

export async function resetPassword(
  dependencies: Dependencies,
  reset: PasswordReset,
  ipAddress: string,
): Promise<void> {
  const isValid = await throttleFailures(dependencies, [buildNetworkThrottle(ipAddress)], () =>
    redeemResetCode(dependencies, reset),
  );
  if (!isValid) {
    throw createFieldError('invalid_code', 'code');
  }
}
