import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** Belongs to no company. It has no policy, so request transactions can read none of it. */
export const attemptCounters = pgTable(
  'attempt_counters',
  {
    key: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('attempt_counters_expires_at_idx').on(table.expiresAt)],
).enableRLS();
