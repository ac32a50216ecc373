import { createFieldError, hasErrorCode } from '@crewdocket/domain/errors';
import type { JoinRequest } from '@crewdocket/domain/schemas/session';

import type { Dependencies } from '../context';
import { openVerifiedSession, verifyLoginPassword } from './login';
import { findCompanyIdByJoinCode, findLoginByUsername } from './lookups';
import { createUserIdentity, runAsUser } from './runAsUser';
import { hashPassword } from './secrets';
import { openSession, type IssuedSession } from './sessions';
import { throttleFailures } from '../throttling/counters';
import { buildNetworkThrottle } from '../throttling/rules';
import { createUser } from '../users/queries';

interface JoinAttempt extends JoinRequest {
  companyId: string;
  ipAddress: string;
}

async function createEmployee(
  dependencies: Dependencies,
  attempt: JoinAttempt,
): Promise<IssuedSession> {
  const { companyId, username, password } = attempt;
  const passwordHash = await hashPassword(password);
  return runAsUser(dependencies, createUserIdentity(companyId, attempt), async (context) => {
    const user = await createUser(context, { username, passwordHash, role: 'staff' });
    return openSession(context.tx, user, 'phone', context.now);
  });
}

/** A repeat with the same credentials signs in, because the first response may have been lost. */
async function resumeJoin(
  dependencies: Dependencies,
  { companyId, username, password, ipAddress }: JoinAttempt,
): Promise<IssuedSession> {
  const login = await findLoginByUsername(dependencies.database, username);
  const passwordHash = login?.companyId === companyId ? login.passwordHash : undefined;
  const attempt = { username, password, passwordHash, ipAddress };
  const isPasswordValid = await verifyLoginPassword(dependencies, attempt);
  if (login === undefined || !isPasswordValid) {
    throw createFieldError('username_taken', 'username');
  }
  return openVerifiedSession(dependencies, login, 'phone');
}

export async function joinCompany(
  dependencies: Dependencies,
  input: JoinRequest,
  ipAddress: string,
): Promise<IssuedSession> {
  const companyId = await throttleFailures(dependencies, [buildNetworkThrottle(ipAddress)], () =>
    findCompanyIdByJoinCode(dependencies.database, input.companyCode),
  );
  if (companyId === undefined) {
    throw createFieldError('invalid_join_code', 'companyCode');
  }

  const attempt = { ...input, companyId, ipAddress };
  try {
    return await createEmployee(dependencies, attempt);
  } catch (error) {
    if (!hasErrorCode(error, 'username_taken')) {
      throw error;
    }
    return resumeJoin(dependencies, attempt);
  }
}
