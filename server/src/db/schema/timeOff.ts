import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { users } from './users';

/** A deleted entry keeps its row, so that a retried create cannot restore it. */
export const timeOff = pgTable(
  'time_off',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    /** Null for a closure of the whole company. */
    userId: uuid(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    startTime: text(),
    endTime: text(),
    note: defineOptionalText(),
    revision: integer().notNull().default(1),
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('time_off_user_fk', [table.companyId, table.userId], users),
    index('time_off_date_idx').on(table.companyId, table.firstDate),
    defineCompanyPolicy(table.companyId),
  ],
);
