import { z } from 'zod';

import { APPOINTMENT_STATUSES } from './appointment';
import {
  idSchema,
  storedIdSchema,
  instantInputSchema,
  instantSchema,
  revisionSchema,
} from './primitives';

export const timeEntrySchema = z.object({
  id: storedIdSchema,
  userId: storedIdSchema,
  personName: z.string(),
  appointmentId: storedIdSchema,
  /** Null when the appointment was deleted. Its hours still count. */
  appointmentStatus: z.enum(APPOINTMENT_STATUSES).nullable(),
  title: z.string(),
  client: z.string(),
  projectName: z.string(),
  startedAt: instantSchema,
  /** Null while the clock runs. */
  stoppedAt: instantSchema.nullable(),
  /** The minutes that lie inside the requested period. Null while the clock runs. */
  minutes: z.int().nullable(),
  correctedAt: instantSchema.nullable(),
  correctedByName: z.string().nullable(),
  revision: revisionSchema,
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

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

/** A time that is left out keeps its value. A running clock needs `stoppedAt`. */
export const timeEntryCorrectionSchema = z.object({
  startedAt: instantInputSchema.optional(),
  stoppedAt: instantInputSchema.optional(),
  revision: revisionSchema,
});
export type TimeEntryCorrection = z.infer<typeof timeEntryCorrectionSchema>;
