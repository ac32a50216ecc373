// What a manager should settle before paying a period.
import { z } from 'zod';

import { instantSchema, storedIdSchema } from './primitives';
import { queryFlagSchema } from './query';
import { ENTRY_FLAGS, hoursFilterSchema, timeEntrySchema } from './timeEntry';

export const hoursCheckQuerySchema = hoursFilterSchema.safeExtend({
  /** Lists every running clock as left running, because an export lacks its minutes. */
  includeRunning: queryFlagSchema.optional(),
});
export type HoursCheckQuery = z.infer<typeof hoursCheckQuerySchema>;

const checkSchema = z.object({
  id: z.string(),
  userId: storedIdSchema,
  personName: z.string(),
  /** The start of the entry or appointment concerned. */
  at: instantSchema,
});

const entryCheckSchema = checkSchema.extend({
  reason: z.enum([...ENTRY_FLAGS, 'left_running']),
  entry: timeEntrySchema,
  /** For a clock that ran too long: the time of the report, of Mark done, or of the plan. */
  likelyEnd: z.object({ at: instantSchema, basis: z.enum(['report', 'done', 'plan']) }).nullable(),
});
export type EntryCheck = z.infer<typeof entryCheckSchema>;

const missingHoursCheckSchema = checkSchema.extend({
  reason: z.literal('no_hours'),
  appointmentId: storedIdSchema,
  title: z.string(),
  client: z.string(),
  endsAt: instantSchema,
  /** Whether the planned time is past, and overlaps none of the person's other hours. */
  isPlannedTimeFree: z.boolean(),
});
export type MissingHoursCheck = z.infer<typeof missingHoursCheckSchema>;

const deviceCheckSchema = checkSchema.extend({
  reason: z.literal('not_synced'),
  deviceName: z.string(),
  lastSeenAt: instantSchema,
});
/** `id` is the device's. */
export type DeviceCheck = z.infer<typeof deviceCheckSchema>;

export const hoursCheckListSchema = z.object({
  items: z.array(
    z.discriminatedUnion('reason', [entryCheckSchema, missingHoursCheckSchema, deviceCheckSchema]),
  ),
  /** True when `items` holds only the earliest. */
  hasMore: z.boolean(),
});
export type HoursCheckList = z.infer<typeof hoursCheckListSchema>;
export type HoursCheck = HoursCheckList['items'][number];
