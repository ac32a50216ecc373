import { createFieldError } from '@crewdocket/domain/errors';
import type { JoinRequest } from '@crewdocket/domain/schemas/session';

import type { Dependencies } from '../context';
import { findCompanyIdByJoinCode } from './lookups';
import { registerOnce } from './registration';
import { createUserIdentity, runAsUser } from './runAsUser';
import { hashPassword, passwordQueue } from './secrets';
import { openSession, type IssuedSession } from './sessions';
import { assertUsernameAvailable } from './usernames';
import { throttleFailures } from '../throttling/counters';
import { buildNetworkThrottle } from '../throttling/rules';
import { createUser } from '../users/queries';

async function createEmployee(
  dependencies: Dependencies,
  input: JoinRequest & { companyId: string },
  ipAddress: string,
): Promise<IssuedSession> {
  const { companyId, username, password } = input;
  await assertUsernameAvailable(dependencies, username, ipAddress);
  const passwordHash = await passwordQueue.runTask(companyId, () => hashPassword(password));
  return runAsUser(dependencies, createUserIdentity(companyId, input), async (context) => {
    await createUser(context, { username, passwordHash, role: 'staff' });
    return openSession(dependencies, context, 'phone');
  });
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
  return registerOnce(dependencies, {
    credentials: input,
    ipAddress,
    client: 'phone',
    createAccount: () => createEmployee(dependencies, { ...input, companyId }, ipAddress),
    isRepeatFor: (login) => login.companyId === companyId,
  });
}
