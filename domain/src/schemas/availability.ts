import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantInputSchema, instantSchema, storedIdSchema } from './primitives';

/** A time in which someone cannot take other work: an appointment, time off or a closure. */
const commitmentSchema = z.object({
  id: storedIdSchema,
  kind: z.enum(['busy', 'away', 'closed']),
  /** Null for a closure, which concerns everyone. */
  userId: storedIdSchema.nullable(),
  title: z.string(),
  client: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Commitment = z.infer<typeof commitmentSchema>;

/** The first of one person's commitments of one kind that overlap the appointments asked about. */
export const conflictSchema = commitmentSchema.extend({
  commitmentCount: z.int(),
  appointmentCount: z.int(),
});
export type Conflict = z.infer<typeof conflictSchema>;

export const availabilityQuerySchema = z
  .object({
    startsAt: instantInputSchema,
    endsAt: instantInputSchema,
    /** The appointment that is being edited, which does not conflict with itself. */
    id: idSchema.optional(),
  })
  .refine(
    ({ startsAt, endsAt }) =>
      Date.parse(endsAt) - Date.parse(startsAt) <= LIMITS.appointmentDays * millisecondsInDay,
    { path: ['endsAt'], error: `An appointment lasts at most ${LIMITS.appointmentDays} days` },
  );
