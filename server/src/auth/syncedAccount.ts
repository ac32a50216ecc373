import { companySchema } from '@crewdocket/domain/schemas/company';
import type { Account } from '@crewdocket/domain/schemas/session';
import { userSchema } from '@crewdocket/domain/schemas/user';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { buildJsonObject } from '../db/json';
import { companies } from '../db/schema/companies';
import { users } from '../db/schema/users';
import type { Placeholders } from '../db/statement';

const ACCOUNT_JSON = sql<Account & { id: string }>`json_build_object(
  'id', ${users.id},
  'user', ${buildJsonObject(userSchema, getTableColumns(users))},
  'company', ${buildJsonObject(companySchema.omit({ joinCode: true }), getTableColumns(companies))}
)`;

export function selectSyncedAccount(tx: Transaction, { userId }: Placeholders<{ userId: string }>) {
  return tx
    .select({ id: users.id, item: ACCOUNT_JSON })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, userId));
}
