import { z } from 'zod';

import { storedIdSchema, instantSchema } from './primitives';
import { WORK_ITEM_TYPES } from './work';

export const ALERT_KINDS = ['assigned', 'moved', 'cancelled', 'unassigned', 'completed'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const ALERT_DETAILS = ['end', 'address', 'time_and_address', 'several'] as const;
export type AlertDetail = (typeof ALERT_DETAILS)[number];

export const alertSchema = z.object({
  id: storedIdSchema,
  kind: z.enum(ALERT_KINDS),
  itemType: z.enum(WORK_ITEM_TYPES),
  itemId: storedIdSchema,
  title: z.string(),
  /** The client of the item, or those of all the items that the alert covers. */
  client: z.string().default(''),
  /** The item's start or due time when the alert was created. */
  scheduledAt: instantSchema,
  /** Greater than 1 when the alert covers a series or a bulk change; `itemId` is then the first. */
  itemCount: z.int(),
  /** What a `moved` alert is about, unless that is the start. `several` is a mix of changes. */
  detail: z.enum(ALERT_DETAILS).nullable(),
  /** The new end or address, or empty. */
  detailValue: z.string().default(''),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** An app that is older than the alert's kind can still say which item changed. */
export const syncedAlertSchema = alertSchema.extend({
  kind: z.enum([...ALERT_KINDS, 'unknown']).catch('unknown'),
  detail: alertSchema.shape.detail.default(null).catch('several'),
});
export type SyncedAlert = z.infer<typeof syncedAlertSchema>;
