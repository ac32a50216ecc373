import { randomUUID } from 'node:crypto';

import { createFieldError } from '@crewdocket/domain/errors';
import { DEFAULT_TEMPLATE_FIELDS } from '@crewdocket/domain/rules/defaultTemplate';
import type { CompanySignUp } from '@crewdocket/domain/schemas/company';
import type { JoinRequest } from '@crewdocket/domain/schemas/session';

import { createCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import { openVerifiedSession } from './login';
import { findCompanyIdByJoinCode, findLoginByUsername } from './lookups';
import { hashPassword, verifyPassword } from './secrets';
import { openSession, type IssuedSession } from './sessions';
import { createTemplate } from '../templates/queries';
import { createUser } from '../users/queries';

export function createNewActor({
  username,
  displayName = '',
}: {
  username: string;
  displayName?: string;
}) {
  return { userId: randomUUID(), displayName: displayName || username };
}

export async function signUpCompany(
  { database, getCurrentTime }: Dependencies,
  input: CompanySignUp,
): Promise<IssuedSession> {
  const { name, sector, timeZone, username, email } = input;
  const passwordHash = await hashPassword(input.password);
  const companyId = randomUUID();

  return database.runInCompany(companyId, async (tx) => {
    const context = { tx, companyId, actor: createNewActor(input), now: getCurrentTime() };
    await createCompany(context, { name, sector, timeZone });
    const user = await createUser(context, { username, passwordHash, email, role: 'manager' });
    await createTemplate(context, { fields: DEFAULT_TEMPLATE_FIELDS });
    return openSession(tx, user, 'console', context.now);
  });
}

export async function joinCompany(
  dependencies: Dependencies,
  input: JoinRequest,
): Promise<IssuedSession> {
  const { database, getCurrentTime } = dependencies;
  const { companyCode, username, password } = input;

  const companyId = await findCompanyIdByJoinCode(database, companyCode);
  if (companyId === undefined) {
    throw createFieldError('invalid_join_code', 'companyCode');
  }

  // A repeat with the same credentials signs in, because the first response may have been lost.
  const login = await findLoginByUsername(database, username);
  if (login?.companyId === companyId && (await verifyPassword(login.passwordHash, password))) {
    return openVerifiedSession(dependencies, login, 'phone');
  }

  const passwordHash = await hashPassword(password);
  return database.runInCompany(companyId, async (tx) => {
    const context = { tx, companyId, actor: createNewActor(input), now: getCurrentTime() };
    const user = await createUser(context, { username, passwordHash, role: 'staff' });
    return openSession(tx, user, 'phone', context.now);
  });
}
