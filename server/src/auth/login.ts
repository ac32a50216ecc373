import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import type { Credentials, LoginRequest } from '@crewdocket/domain/schemas/session';
import { and, eq } from 'drizzle-orm';

import type { Dependencies, WriteContext } from '../context';
import { findLoginByUsername, type Login } from './lookups';
import { runAsUser } from './runAsUser';
import { passwordQueue, verifyPassword } from './secrets';
import { openSession, pruneExpiredSessions, type IssuedSession } from './sessions';
import { users } from '../db/schema/users';
import { findRetiredDeviceId } from '../devices/retirement';
import { throttleFailures } from '../throttling/counters';
import { buildPasswordThrottles, getNetwork } from '../throttling/rules';

type LoginOrigin = Pick<LoginRequest, 'client' | 'installationId'>;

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

/** A sign-out or a restored backup can leave a retired phone with unsent work and no session. */
async function openLeaverSession(
  dependencies: Dependencies,
  context: WriteContext,
  { client, installationId }: LoginOrigin,
): Promise<IssuedSession> {
  const deviceId = installationId && (await findRetiredDeviceId(context, installationId));
  if (client !== 'phone' || !deviceId) {
    throw createApiError('forbidden', { message: createMessage('error.accountDeactivated') });
  }
  return openSession(dependencies, context, client, deviceId);
}

/** Opens a session for a user whose password has been verified against `login.passwordHash`. */
export function openVerifiedSession(
  dependencies: Dependencies,
  login: Login,
  origin: LoginOrigin,
): Promise<IssuedSession> {
  const { client } = origin;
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
      return openLeaverSession(dependencies, context, origin);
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
  { username, password, ...origin }: LoginRequest,
  ipAddress: string,
): Promise<IssuedSession> {
  const login = await findLoginByUsername(dependencies.database, username);
  const attempt = { username, password, passwordHash: login?.passwordHash, ipAddress };
  const isPasswordValid = await verifyLoginPassword(dependencies, attempt);
  if (login === undefined || !isPasswordValid) {
    throw createApiError('invalid_credentials');
  }
  return openVerifiedSession(dependencies, login, origin);
}
