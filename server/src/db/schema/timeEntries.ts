import { isNull, sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { appointments } from './appointments';
import { defineCompanyPolicy, defineIdColumn, instant } from './columns';
import { defineReference } from './companies';
import { users } from './users';

/** One period of one user's work on an appointment. `stoppedAt` is null while the clock runs. */
export const timeEntries = pgTable(
  'time_entries',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    appointmentId: uuid().notNull(),
    userId: uuid().notNull(),
    startedAt: instant().notNull(),
    stoppedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference(
      'time_entries_appointment_fk',
      [table.companyId, table.appointmentId],
      appointments,
    ),
    defineReference('time_entries_user_fk', [table.companyId, table.userId], users),
    check('time_entries_time_span_check', sql`${table.stoppedAt} >= ${table.startedAt}`),
    uniqueIndex('time_entries_running_key').on(table.userId).where(isNull(table.stoppedAt)),
    index('time_entries_appointment_idx').on(table.appointmentId),
    index('time_entries_started_at_idx').on(table.companyId, table.startedAt),
    defineCompanyPolicy(table.companyId),
  ],
);
