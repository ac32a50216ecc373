import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { appointments } from './appointments';
import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineReference } from './companies';
import { users } from './users';

/** The stored result of `deriveEntries` over the tables of `clockFacts`, for totals and lists. */
export const timeEntries = pgTable(
  'time_entries',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    appointmentId: uuid(),
    userId: uuid().notNull(),
    startedAt: instant().notNull(),
    stoppedAt: instant(),
    kind: text().$type<TimeEntry['kind']>().notNull().default('work'),
    note: defineOptionalText(),
    origin: text().$type<TimeEntry['origin']>().notNull().default('clock'),
    state: text().$type<TimeEntry['state']>().notNull().default('counted'),
    flag: text().$type<TimeEntry['flag']>(),
    phoneTimes: json().$type<TimeEntry['phoneTimes']>().notNull().default([]),
    correctedAt: instant(),
    correctedByName: text(),
    revision: integer().notNull().default(1),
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
    // An entry has no maximum duration, so only its end bounds a scan of recent periods.
    index('time_entries_period_idx').on(table.companyId, table.stoppedAt, table.startedAt),
    index('time_entries_flagged_idx')
      .on(table.companyId, table.stoppedAt)
      .where(isNotNull(table.flag)),
    defineCompanyPolicy(table.companyId),
  ],
);
