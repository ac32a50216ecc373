import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, instant } from './columns';
import { defineCompanyIdColumn } from './companies';

/** At most one per company. It grows as phones connect, until a manager dismisses it. */
export const recoveryNotices = pgTable(
  'recovery_notices',
  {
    companyId: defineCompanyIdColumn().primaryKey(),
    userIds: uuid().array().notNull(),
    reportCount: integer().notNull().default(0),
    renumberedCount: integer().notNull().default(0),
    appointmentCount: integer().notNull().default(0),
    templateCount: integer().notNull().default(0),
    startedAt: instant().notNull(),
  },
  (table) => [defineCompanyPolicy(table.companyId)],
);
