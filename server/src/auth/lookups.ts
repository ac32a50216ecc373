// The queries that run before the company is known, and therefore without row-level security.
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { companies } from '../db/schema/companies';
import { refreshTokens } from '../db/schema/sessions';
import { users } from '../db/schema/users';

export async function findLoginByUsername(database: Database, username: string) {
  const [login] = await database.unscoped
    .select({ userId: users.id, companyId: users.companyId, passwordHash: users.passwordHash })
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
