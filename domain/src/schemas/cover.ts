import { z } from 'zod';

import { activitySchema } from './activity';
import { appointmentSummarySchema } from './appointment';
import { storedIdSchema } from './primitives';

const userIdsSchema = z.array(storedIdSchema);

const coverItemSchema = z.object({
  work: z.union([appointmentSummarySchema, activitySchema]),
  /** Set when `work` stands for all of a leaver's appointments in a series. */
  series: z
    .object({ id: storedIdSchema, appointmentCount: z.int(), isEndless: z.boolean() })
    .nullable(),
  busyIds: userIdsSchema,
  awayIds: userIdsSchema,
  /** The people who finished work for this client in the last year, most often first. */
  familiarIds: userIdsSchema,
  proposedAction: z.enum(['reassign', 'cancel', 'postpone', 'keep']),
  /** Set when `proposedAction` is "reassign". */
  proposedUserId: storedIdSchema.nullable(),
});
export type CoverItem = z.infer<typeof coverItemSchema>;

/** The unfinished work that time off, a closure or a leaver leaves without its people. */
export const coverSchema = z.object({
  items: z.array(coverItemSchema),
  /** True when there is more than one bulk change can hold. */
  hasMore: z.boolean(),
  /** For a closure: the first open day from Monday to Friday after it. */
  nextOpenDate: z.string().nullable(),
});
export type Cover = z.infer<typeof coverSchema>;
