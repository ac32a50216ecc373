import { pgTable, text } from 'drizzle-orm/pg-core';

/**
 * The accounts of purged companies, so that a phone can tell a deletion from a restored backup.
 * It has no policy, so request transactions can read none of it.
 */
export const purgedAccounts = pgTable('purged_accounts', {
  userIdHash: text().primaryKey(),
}).enableRLS();
