// Schemas that appointments and activities, the two types of work item, have in common.
import { z } from 'zod';

import { idSchema, storedIdSchema, instantInputSchema } from './primitives';
import { pageQuerySchema, queryFlagSchema, searchTextSchema } from './query';

export const WORK_ITEM_TYPES = ['appointment', 'activity'] as const;
export type WorkItemType = (typeof WORK_ITEM_TYPES)[number];

export const assigneeSchema = z.object({
  userId: storedIdSchema,
  displayName: z.string(),
  /** Whether this assignee has opened the item since a manager last changed it. */
  seen: z.boolean(),
});

/** Identifies one action that a phone may send late or repeatedly. */
export const queuedActionSchema = z.object({
  /** Idempotency key: a repeated `changeId` has no effect. */
  changeId: idSchema.optional(),
  /** When the user performed the action. Defaults to the time of receipt. */
  at: instantInputSchema.optional(),
  /** Set when the phone's clock changed and `at` may be wrong. A manager then checks the hours. */
  isTimeDoubtful: z.boolean().optional(),
});
export type QueuedAction = z.infer<typeof queuedActionSchema>;

/** Carries the item's `editedAt` as displayed, so that a late receipt cannot cover a newer edit. */
export const seenReceiptSchema = z.object({ editedAt: instantInputSchema });

export const workListQuerySchema = pageQuerySchema.extend({
  from: instantInputSchema.optional(),
  to: instantInputSchema.optional(),
  assigneeId: idSchema.optional(),
  projectId: idSchema.optional(),
  overdue: queryFlagSchema.optional(),
  search: searchTextSchema.optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});
