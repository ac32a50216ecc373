import { hasErrorCode } from '@crewdocket/domain/errors';
import type { ClientType, Credentials } from '@crewdocket/domain/schemas/session';

import type { Dependencies } from '../context';
import { openVerifiedSession, verifyLoginPassword } from './login';
import { findLoginByUsername, type Login } from './lookups';
import type { IssuedSession } from './sessions';

interface Registration {
  credentials: Credentials;
  ipAddress: string;
  client: ClientType;
  createAccount: () => Promise<IssuedSession>;
  /** Whether an earlier run of the same request could have created `login`. */
  isRepeatFor: (login: Login) => boolean;
}

/** A repeat with the same credentials signs in, because the first response may have been lost. */
export async function registerOnce(
  dependencies: Dependencies,
  { credentials, ipAddress, client, createAccount, isRepeatFor }: Registration,
): Promise<IssuedSession> {
  try {
    return await createAccount();
  } catch (error) {
    if (!hasErrorCode(error, 'username_taken', 'invalid_code')) {
      throw error;
    }
    const login = await findLoginByUsername(dependencies.database, credentials.username);
    if (login === undefined || !isRepeatFor(login)) {
      throw error;
    }
    const attempt = { ...credentials, passwordHash: login.passwordHash, ipAddress };
    if (!(await verifyLoginPassword(dependencies, attempt))) {
      throw error;
    }
    return openVerifiedSession(dependencies, login, { client });
  }
}
