// The queries that run before the company is known, and therefore without row-level security.
import type { UserRole } from '@crewdocket/domain/schemas/user';
import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { UserIdentity } from './runAsUser';
import type { Database } from '../db/database';
import { invitations } from '../db/schema/codes';
import { companies } from '../db/schema/companies';
import { refreshTokens } from '../db/schema/sessions';
import { users } from '../db/schema/users';

const MAX_LOGINS_PER_EMAIL = 5;

export interface Login extends UserIdentity {
  passwordHash: string;
  role: UserRole;
  companyName: string;
  invitationCodeHash: string | null;
}

function selectLogins(database: Database, filter: SQL | undefined) {
  return database.unscoped
    .select({
      userId: users.id,
      companyId: users.companyId,
      displayName: users.displayName,
      passwordHash: users.passwordHash,
      role: users.role,
      companyName: companies.name,
      invitationCodeHash: users.invitationCodeHash,
    })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(filter, isNull(users.deletedAt)));
}

function filterByUsername(username: string): SQL {
  return eq(sql`lower(${users.username})`, username.toLowerCase());
}

export async function findLoginByUsername(
  database: Database,
  username: string,
): Promise<Login | undefined> {
  const [login] = await selectLogins(database, filterByUsername(username));
  return login;
}

/** One confirmed address can belong to several accounts, such as in two companies. */
export function findLoginsByUsernameOrEmail(database: Database, text: string): Promise<Login[]> {
  const hasConfirmedEmail = and(
    eq(sql`lower(${users.email})`, text.toLowerCase()),
    isNotNull(users.emailConfirmedAt),
    isNull(users.deactivatedAt),
  );
  return selectLogins(database, text.includes('@') ? hasConfirmedEmail : filterByUsername(text))
    .orderBy(users.createdAt)
    .limit(MAX_LOGINS_PER_EMAIL);
}

export async function hasAnyCompany(database: Database): Promise<boolean> {
  const rows = await database.unscoped.select({ id: companies.id }).from(companies).limit(1);
  return rows.length > 0;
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
