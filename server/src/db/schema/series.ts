import { REPEAT_UNITS, type RepeatPattern } from '@crewdocket/domain/schemas/series';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { appointments } from './appointments';
import { defineCompanyPolicy, defineIdColumn } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import type { SeriesValues } from '../../series/values';

export const repeatUnit = pgEnum('repeat_unit', REPEAT_UNITS);

/** How a series ends. Its pattern and values can change along it, so `occurrences` hold those. */
export const series = pgTable(
  'series',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    /** The last date that a manager chose, which can be later than the last occurrence. */
    until: date(),
    /** The first date that an endless series has not booked yet. Null for any other series. */
    nextDate: date(),
    /** Null while no manager has chosen. */
    skipClosedDays: boolean(),
    // Set only in a series of release 1.1.0, until its first change gives it occurrences.
    unit: repeatUnit(),
    interval: smallint(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    index('series_next_date_idx').on(table.nextDate).where(isNotNull(table.nextDate)),
    defineCompanyPolicy(table.companyId),
  ],
);

/** One date of a series. It outlasts its appointment, so that nothing books that date again. */
export const occurrences = pgTable(
  'occurrences',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    seriesId: uuid().notNull(),
    /** Null when the appointment was deleted, or never booked because `isSkipped`. */
    appointmentId: uuid(),
    position: integer().notNull(),
    /** The date that `pattern` gives. The appointment may have been moved from it. */
    date: date().notNull(),
    pattern: jsonb().$type<RepeatPattern>().notNull(),
    /** False for an occurrence that was kept although a new rule has no date for it. */
    isInPattern: boolean().notNull(),
    /** True when a closure caused the appointment to be left out or cancelled. */
    isSkipped: boolean().notNull(),
    /** The series' values where the appointment may differ, or all without an appointment. */
    seriesValues: jsonb().$type<Partial<SeriesValues>>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('occurrences_series_fk', [table.companyId, table.seriesId], series),
    defineReference(
      'occurrences_appointment_fk',
      [table.companyId, table.appointmentId],
      appointments,
    ),
    unique('occurrences_appointment_key').on(table.appointmentId, table.companyId),
    index('occurrences_position_idx').on(table.seriesId, table.position),
    index('occurrences_date_idx').on(table.companyId, table.date),
    defineCompanyPolicy(table.companyId),
  ],
);
