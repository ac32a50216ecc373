import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import type { ClientType, Credentials } from '@crewdocket/domain/schemas/session';
import { and, eq } from 'drizzle-orm';

import type { Dependencies } from '../context';
import { findLoginByUsername, type Login } from './lookups';
import { runAsUser } from './runAsUser';
import { passwordQueue, verifyPassword } from './secrets';
import { openSession, pruneExpiredSessions, type IssuedSession } from './sessions';
import { users } from '../db/schema/users';
import { throttleFailures } from '../throttling/counters';
import { buildPasswordThrottles, getNetwork } from '../throttling/rules';

interface PasswordAttempt extends Credentials {
  /** Undefined when no account has this username. */
  passwordHash: string | undefined;
  ipAddress: string;
}

/** Every password check goes through this function, so that all share the same counters. */
export function verifyLoginPassword(
  dependencies: Dependencies,
  { username, password, passwordHash, ipAddress }: PasswordAttempt,
): Promise<boolean> {
  // The key includes the hash, so a new password starts with fresh counters.
  const accountKey = JSON.stringify([username.toLowerCase(), passwordHash]);
  return throttleFailures(dependencies, buildPasswordThrottles(accountKey, ipAddress), () =>
    passwordQueue.runTask(getNetwork(ipAddress), () => verifyPassword(passwordHash, password)),
  );
}

/** Opens a session for a user whose password has been verified against `login.passwordHash`. */
export function openVerifiedSession(
  dependencies: Dependencies,
  login: Login,
  client: ClientType,
): Promise<IssuedSession> {
  return runAsUser(dependencies, login, async (context) => {
    const { tx, now } = context;
    // The lock orders this sign-in with a concurrent password change, which must end it.
    const [user] = await tx
      .select()
      .from(users)
      .where(and(eq(users.id, login.userId), eq(users.passwordHash, login.passwordHash)))
      .for('share');
    if (user === undefined) {
      throw createApiError('invalid_credentials');
    }
    if (user.deactivatedAt !== null) {
      throw createApiError('forbidden', {
        message: createMessage('error.accountDeactivated'),
      });
    }
    if (client === 'console' && user.role !== 'manager') {
      throw createApiError('forbidden', {
        message: 'The console is for managers. Sign in on the phone app.',
      });
    }
    await pruneExpiredSessions(tx, user.id, now);
    return openSession(dependencies, context, client);
  });
}

export async function logIn(
  dependencies: Dependencies,
  { username, password, client }: Credentials & { client: ClientType },
  ipAddress: string,
): Promise<IssuedSession> {
  const login = await findLoginByUsername(dependencies.database, username);
  const attempt = { username, password, passwordHash: login?.passwordHash, ipAddress };
  const isPasswordValid = await verifyLoginPassword(dependencies, attempt);
  if (login === undefined || !isPasswordValid) {
    throw createApiError('invalid_credentials');
  }
  return openVerifiedSession(dependencies, login, client);
}
