import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { LIMITS } from '../limits';
import { optionalNameSchema } from './primitives';

export const DEFAULT_PAGE_ROW_COUNT = 50;

/** A boolean for the typed client, which arrives at the server as `true` or `false` text. */
export const queryFlagSchema = z.union([z.boolean(), z.stringbool()], 'Use true or false');

export const searchTextSchema = optionalNameSchema;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number<number>(`A page holds 1 to ${LIMITS.pageRowCount} rows`)
    .int()
    .min(1)
    .max(LIMITS.pageRowCount)
    .default(DEFAULT_PAGE_ROW_COUNT),
  cursor: z.base64url('Not a valid cursor').max(2000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A half-open interval of ISO instants: `from` is included and `to` is excluded. */
export interface TimeRange {
  from: string;
  to: string;
}

/** Refinement for unpaged queries: `from` precedes `to` by at most `LIMITS.rangeDays`. */
export function checkRangeLength({ from, to }: TimeRange, context: z.RefinementCtx): void {
  const dayCount = (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
  if (dayCount <= 0) {
    context.addIssue({ code: 'custom', path: ['to'], message: 'The end must follow the start' });
  } else if (dayCount > LIMITS.rangeDays) {
    const message = `A range covers at most ${LIMITS.rangeDays} days`;
    context.addIssue({ code: 'custom', path: ['to'], message });
  }
}
