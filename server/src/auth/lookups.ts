// The queries that run before the company is known, and therefore without row-level security.
import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import type { UserIdentity } from './runAsUser';
import type { Database } from '../db/database';
import { invitations } from '../db/schema/codes';
import { companies } from '../db/schema/companies';
import { refreshTokens } from '../db/schema/sessions';
import { users } from '../db/schema/users';

export interface Login extends UserIdentity {
  passwordHash: string;
}

export async function findLoginByUsername(
  database: Database,
  username: string,
): Promise<Login | undefined> {
  const [login] = await database.unscoped
    .select({
      userId: users.id,
      companyId: users.companyId,
      displayName: users.displayName,
      passwordHash: users.passwordHash,
    })
    .from(users)
    .where(and(eq(sql`lower(${users.username})`, username.toLowerCase()), isNull(users.deletedAt)));
  return login;
}

export async function findCompanyIdByJoinCode(database: Database, joinCode: string) {
  const [company] = await database.unscoped
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.joinCode, joinCode));
  return company?.id;
}

export async function findRefreshToken(database: Database, hash: string) {
  const [token] = await database.unscoped
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, hash));
  return token;
}

export async function findOpenInvitation(database: Database, codeHash: string, now: Date) {
  const [invitation] = await database.unscoped
    .select({
      id: invitations.id,
      companyId: invitations.companyId,
      companyName: companies.name,
      email: invitations.email,
    })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .where(and(eq(invitations.codeHash, codeHash), gt(invitations.expiresAt, now.toISOString())));
  return invitation;
}
