import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  assigneeIdsSchema,
  hasUniqueValues,
  idSchema,
  instantInputSchema,
  revisionSchema,
} from './primitives';

/** Finished work is a record of what happened, and is changed only one item at a time. */
const statusSchema = z.enum(['planned', 'in_progress', 'cancelled']);

/** `revision` and the fields named "expected" describe the item as the manager last saw it. */
const itemChangeSchema = z.object({
  id: idSchema,
  revision: revisionSchema,
  assigneeIds: assigneeIdsSchema.optional(),
});

const appointmentChangeSchema = itemChangeSchema.extend({
  expectedStatus: statusSchema,
  expectedHasReport: z.boolean().optional(),
  startsAt: instantInputSchema.optional(),
  endsAt: instantInputSchema.optional(),
  /** `postponed` cancels an unstarted appointment, and opens a request that books it again. */
  status: z.enum([...statusSchema.options, 'postponed']).optional(),
});
export type AppointmentChange = z.infer<typeof appointmentChangeSchema>;

/** Applies only to an open activity. */
const activityChangeSchema = itemChangeSchema.extend({ dueAt: instantInputSchema.optional() });
export type ActivityChange = z.infer<typeof activityChangeSchema>;

/** Replaces a person in a series' unfinished appointments, and in those not booked yet. */
const handOverSchema = z.object({
  seriesId: idSchema,
  fromUserId: idSchema,
  /** Null leaves each appointment to its other assignees, where it has any. */
  toUserId: idSchema.nullable(),
});
export type HandOver = z.infer<typeof handOverSchema>;

/** Restores the people that a series had before a hand-over. Take it from the result's `undo`. */
const handOverReversalSchema = z.object({
  seriesId: idSchema,
  expectedHash: z.hash('sha256'),
  crews: z.array(
    z.object({
      positions: z.array(z.int()),
      assigneeIds: assigneeIdsSchema,
      seriesAssigneeIds: assigneeIdsSchema,
      leaverIds: z.array(idSchema).optional(),
    }),
  ),
});
export type HandOverReversal = z.infer<typeof handOverReversalSchema>;

function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  getId: (item: z.output<Item>) => string,
) {
  return z
    .array(itemSchema)
    .max(LIMITS.bulkItemCount, `Change at most ${LIMITS.bulkItemCount} items at once`)
    .refine((items) => hasUniqueValues(items.map(getId)), 'List each item once')
    .optional();
}

export const bulkChangeSchema = z.object({
  appointments: createListSchema(appointmentChangeSchema, ({ id }) => id),
  activities: createListSchema(activityChangeSchema, ({ id }) => id),
  handOvers: createListSchema(handOverSchema, ({ seriesId }) => seriesId),
  handOverReversals: createListSchema(handOverReversalSchema, ({ seriesId }) => seriesId),
  /** Accepts assignees who have left, so that Undo can give them their work back. */
  allowLeavers: z.boolean().optional(),
  /** Leaves out the items that have changed meanwhile. By default one of them refuses the whole. */
  skipChanged: z.boolean().optional(),
});
export type BulkChange = z.infer<typeof bulkChangeSchema>;

export const bulkResultSchema = z.object({
  changedCount: z.int(),
  skippedCount: z.int(),
  /** The changed appointments that now overlap other work, time off or a closure. */
  conflictCount: z.int(),
  /** The request that reverses this one. */
  undo: bulkChangeSchema,
});
export type BulkResult = z.infer<typeof bulkResultSchema>;
