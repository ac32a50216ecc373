import { z } from 'zod';

import { activitySchema } from './activity';
import { appointmentSchema } from './appointment';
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
export type AgendaQuery = z.infer<typeof agendaQuerySchema>;

/** All work of a company in a range. */
export const scheduleSchema = z.object({
  appointments: z.array(appointmentSchema),
  activities: z.array(activitySchema),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** One user's work in a range. `deletedAppointmentIds` does not depend on the range. */
export const agendaSchema = scheduleSchema.extend({ deletedAppointmentIds: z.array(idSchema) });
export type Agenda = z.infer<typeof agendaSchema>;
