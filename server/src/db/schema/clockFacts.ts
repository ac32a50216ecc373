// The columns are described in domain/src/schemas/clockFact.ts.
import type { Correction, Tap, TimeKind } from '@crewdocket/domain/schemas/clockFact';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { users } from './users';

/** `appointmentId` is checked by the foreign key of the entry that follows from the fact. */
function defineFactColumns() {
  return {
    id: uuid().notNull(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    kind: text().$type<TimeKind>().notNull(),
    appointmentId: uuid(),
    note: defineOptionalText(),
  };
}

/** Append-only. `id` is the `changeId` of the phone's request. */
export const clockTaps = pgTable(
  'clock_taps',
  {
    ...defineFactColumns(),
    type: text().$type<Tap['type']>().notNull(),
    entryId: uuid().notNull(),
    at: instant().notNull(),
    endedAt: instant(),
    isTimeDoubtful: boolean().notNull().default(false),
    /** Null when no phone sent the tap, or it is not known which. */
    deviceId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    defineReference('clock_taps_user_fk', [table.companyId, table.userId], users),
    index('clock_taps_time_idx').on(table.userId, table.at),
    defineCompanyPolicy(table.companyId),
  ],
);

/** The latest correction of each entry. Its earlier values are in the entry's history. */
export const timeCorrections = pgTable(
  'time_corrections',
  {
    ...defineFactColumns(),
    origin: text().$type<Correction['origin']>().notNull(),
    state: text().$type<Correction['state']>().notNull(),
    startedAt: instant().notNull(),
    stoppedAt: instant().notNull(),
    correctedAt: instant(),
    replacedTapId: uuid(),
    replacedFrom: instant(),
    replacedTo: instant(),
    seenTapIds: uuid().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    defineReference('time_corrections_user_fk', [table.companyId, table.userId], users),
    index('time_corrections_time_idx').on(table.userId, table.stoppedAt),
    index('time_corrections_replaced_idx')
      .on(table.userId, table.replacedFrom)
      .where(isNotNull(table.replacedFrom)),
    defineCompanyPolicy(table.companyId),
  ],
);

export const travelRules = pgTable(
  'travel_rules',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    startsAt: instant().notNull(),
    maxGapMinutes: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.startsAt] }),
    defineCompanyPolicy(table.companyId),
  ],
);
