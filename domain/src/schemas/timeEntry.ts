import { z } from 'zod';

import { APPOINTMENT_STATUSES } from './appointment';
import { ENTRY_ORIGINS, TIME_KINDS } from './clockFact';
import {
  idSchema,
  storedIdSchema,
  instantInputSchema,
  instantSchema,
  optionalNameSchema,
  revisionSchema,
} from './primitives';

/** Only `counted` adds to a total. `unconfirmed` is over 12 hours, `proposed` came from a phone. */
const ENTRY_STATES = ['running', 'counted', 'unconfirmed', 'proposed', 'deleted'] as const;

/** Why a manager should look at an entry. */
export const ENTRY_FLAGS = [
  'phone_disagrees',
  'proposed',
  'two_phones',
  'overlong',
  'cut_off',
  'doubtful_time',
] as const;

export const timeEntrySchema = z.object({
  id: storedIdSchema,
  userId: storedIdSchema,
  personName: z.string(),
  kind: z.enum(TIME_KINDS),
  note: z.string(),
  appointmentId: storedIdSchema.nullable(),
  /** Null without an appointment, and when it was deleted. Its hours still count. */
  appointmentStatus: z.enum(APPOINTMENT_STATUSES).nullable(),
  title: z.string(),
  client: z.string(),
  projectName: z.string(),
  startedAt: instantSchema,
  /** Null while the clock runs. */
  stoppedAt: instantSchema.nullable(),
  /** The counted minutes that lie inside the requested period. Null while the clock runs. */
  minutes: z.int().nullable(),
  origin: z.enum(ENTRY_ORIGINS),
  state: z.enum(ENTRY_STATES),
  flag: z.enum(ENTRY_FLAGS).nullable(),
  /** What the taps say, while `flag` is `phone_disagrees`. */
  phoneTimes: z.array(z.object({ startedAt: instantSchema, stoppedAt: instantSchema.nullable() })),
  correctedAt: instantSchema.nullable(),
  correctedByName: z.string().nullable(),
  revision: revisionSchema,
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
export type EntryTimes = Pick<TimeEntry, 'startedAt' | 'stoppedAt'>;

export const hoursFilterSchema = z
  .object({
    from: instantInputSchema,
    to: instantInputSchema,
    userId: idSchema.optional(),
    projectId: idSchema.optional(),
  })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'The end must follow the start' });
export type HoursFilter = z.infer<typeof hoursFilterSchema>;

/** `name` is empty for the work that has no project or no client. */
const hoursTotalSchema = z.object({ id: z.string(), name: z.string(), minutes: z.int() });

export const hoursSummarySchema = z.object({
  totalMinutes: z.int(),
  byPerson: z.array(hoursTotalSchema),
  byProject: z.array(hoursTotalSchema),
  byClient: z.array(hoursTotalSchema),
  /** Clocks that started before the end of the period and still run. No total includes them. */
  runningEntries: z.array(timeEntrySchema),
});
export type HoursSummary = z.infer<typeof hoursSummarySchema>;

export const timesheetSchema = z.object({
  /** The period's days in the company's time zone. Empty for a period of over 100 days. */
  dates: z.array(z.iso.date()),
  /** Everyone with an entry in the period or an active phone, by name. */
  people: z.array(
    z.object({
      id: storedIdSchema,
      name: z.string(),
      /** Also counts the entries that add no minutes. */
      hasEntries: z.boolean(),
      /** In the order of `dates`. */
      minutesByDay: z.array(z.int()),
      minutesByKind: z.record(z.enum(TIME_KINDS), z.int()),
      totalMinutes: z.int(),
    }),
  ),
});
export type Timesheet = z.infer<typeof timesheetSchema>;

const entryFieldsSchema = z.object({
  kind: z.enum(TIME_KINDS),
  appointmentId: idSchema.nullish(),
  note: optionalNameSchema.optional(),
  startedAt: instantInputSchema,
  stoppedAt: instantInputSchema,
  /** Without it, times that are over 12 hours apart are stored but not counted. */
  isLengthConfirmed: z.boolean().optional(),
});
export type TimeEntryFields = z.infer<typeof entryFieldsSchema>;

export const timeEntryInputSchema = entryFieldsSchema.extend({
  id: idSchema.optional(),
  userId: idSchema,
});
export type TimeEntryInput = z.infer<typeof timeEntryInputSchema>;

/** A field that is left out keeps its value. A running clock needs `stoppedAt`. */
export const timeEntryCorrectionSchema = entryFieldsSchema
  .partial()
  .extend({ revision: revisionSchema });
export type TimeEntryCorrection = z.infer<typeof timeEntryCorrectionSchema>;

export const timeEntryDecisionSchema = z.object({
  /** `confirm` accepts an entry as it is, or restores it. `use_phone` withdraws its correction. */
  decision: z.enum(['confirm', 'delete', 'use_phone']),
  revision: revisionSchema,
});
export type TimeEntryDecision = z.infer<typeof timeEntryDecisionSchema>;
