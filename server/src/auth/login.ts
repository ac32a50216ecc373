import { createApiError } from '@crewdocket/domain/errors';
import type { ClientType, Credentials } from '@crewdocket/domain/schemas/session';

import type { Dependencies } from '../context';
import { findLoginByUsername } from './lookups';
import { verifyPassword } from './secrets';
import { openSession, type IssuedSession } from './sessions';
import { getUser } from '../users/queries';

/** Opens a session for a user whose password has been verified. */
export function openVerifiedSession(
  { database, getCurrentTime }: Dependencies,
  login: { companyId: string; userId: string },
  client: ClientType,
): Promise<IssuedSession> {
  return database.runInCompany(login.companyId, async (tx) => {
    const user = await getUser(tx, login.userId);
    if (user.deactivatedAt !== null) {
      throw createApiError('forbidden', {
        message: 'This account is deactivated. Ask your manager.',
      });
    }
    if (client === 'console' && user.role !== 'manager') {
      throw createApiError('forbidden', {
        message: 'The console is for managers. Sign in on the phone app.',
      });
    }
    return openSession(tx, user, client, getCurrentTime());
  });
}

export async function logIn(
  dependencies: Dependencies,
  { username, password, client }: Credentials & { client: ClientType },
): Promise<IssuedSession> {
  const login = await findLoginByUsername(dependencies.database, username);
  const isPasswordValid = await verifyPassword(login?.passwordHash, password);
  if (login === undefined || !isPasswordValid) {
    throw createApiError('invalid_credentials');
  }
  return openVerifiedSession(dependencies, login, client);
}
