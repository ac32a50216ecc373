import { z } from 'zod';

import { activitySchema } from './activity';
import { appointmentSchema, appointmentSummarySchema } from './appointment';
import { idSchema, instantInputSchema } from './primitives';
import { checkRangeLength, queryFlagSchema } from './query';

const rangeSchema = z.object({ from: instantInputSchema, to: instantInputSchema });

export const scheduleQuerySchema = rangeSchema.superRefine(checkRangeLength);

export const agendaQuerySchema = rangeSchema
  .extend({
    /** Adds the most recent unfinished items that ended or were due before `from`. */
    includeOverdue: queryFlagSchema.optional(),
  })
  .superRefine(checkRangeLength);

export const scheduleSchema = z.object({
  appointments: z.array(appointmentSchema),
  activities: z.array(activitySchema),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** All work of a company in a range. */
export const companyScheduleSchema = scheduleSchema.extend({
  appointments: z.array(appointmentSummarySchema),
});
export type CompanySchedule = z.infer<typeof companyScheduleSchema>;

/**
 * One user's work in a range. `deletedAppointmentIds` holds the deletions of the last
 * `LIMITS.deletionNoticeDays` days, whatever the range.
 */
export const agendaSchema = scheduleSchema.extend({ deletedAppointmentIds: z.array(idSchema) });
export type Agenda = z.infer<typeof agendaSchema>;
