import { z } from 'zod';

import { LIMITS } from '../limits';
import { appointmentInputSchema, appointmentSchema } from './appointment';
import { calendarDateSchema, instantSchema } from './primitives';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

const MAX_INTERVAL = 365;

/** Every `interval` units, either for `count` visits or up to and including the date `until`. */
export const repeatRuleSchema = z
  .object({
    unit: z.enum(REPEAT_UNITS),
    interval: z.int(`Enter a whole number from 1 to ${MAX_INTERVAL}`).min(1).max(MAX_INTERVAL),
    count: z
      .int(`A series has 2 to ${LIMITS.seriesVisitCount} visits`)
      .min(2)
      .max(LIMITS.seriesVisitCount)
      .optional(),
    until: calendarDateSchema.optional(),
  })
  .refine(({ count, until }) => (count === undefined) !== (until === undefined), {
    path: ['count'],
    error: 'Give either a number of visits or a last date',
  });
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

/** The appointment fields describe the first visit, whose id is also the id of the series. */
export const seriesInputSchema = appointmentInputSchema.safeExtend({ repeat: repeatRuleSchema });
export type SeriesInput = z.infer<typeof seriesInputSchema>;

/** The visit that a request named, and the number of visits that it wrote. */
export const seriesResultSchema = z.object({ appointment: appointmentSchema, visitCount: z.int() });
export type SeriesResult = z.infer<typeof seriesResultSchema>;

/** A series as seen from one of its visits. */
export const seriesSummarySchema = z.object({
  unit: z.enum(REPEAT_UNITS),
  interval: z.int(),
  visitNumber: z.int(),
  visitCount: z.int(),
  lastStartsAt: instantSchema,
});
export type SeriesSummary = z.infer<typeof seriesSummarySchema>;
