import { z } from 'zod';

import { CHANGE_ACTIONS, changeDetailsSchema, RECORD_TYPES } from './change';
import { idSchema, instantSchema } from './primitives';
import { pageQuerySchema } from './query';

export const historyEntrySchema = z.object({
  id: z.int(),
  recordType: z.enum(RECORD_TYPES),
  action: z.enum(CHANGE_ACTIONS),
  details: changeDetailsSchema,
  actorName: z.string(),
  changedAt: instantSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  recordType: z.enum(RECORD_TYPES),
  recordId: idSchema,
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
