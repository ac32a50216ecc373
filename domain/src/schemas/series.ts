import { z } from 'zod';

import { LIMITS } from '../limits';
import { appointmentInputSchema, appointmentSchema, appointmentUpdateSchema } from './appointment';
import { conflictSchema } from './availability';
import { calendarDateSchema, idSchema, instantSchema, weekdaySchema, WEEKDAYS } from './primitives';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;

export const LAST_WEEK_OF_MONTH = -1;
const MAX_INTERVAL = 365;

/** The dates on which a series falls. What a pattern omits is taken from its first date. */
export const repeatPatternSchema = z.object({
  unit: z.enum(REPEAT_UNITS),
  interval: z.int(`Enter a whole number from 1 to ${MAX_INTERVAL}`).min(1).max(MAX_INTERVAL),
  weekdays: z.array(weekdaySchema, 'Choose 1 to 7 weekdays').min(1).max(WEEKDAYS.length).optional(),
  /** With `weekdays`: 2 for "second Tuesday", and -1 for "last Friday". */
  weekOfMonth: z.literal([1, 2, 3, 4, LAST_WEEK_OF_MONTH]).optional(),
  /** A month that is too short uses its last day. */
  dayOfMonth: z.int().min(1).max(31).optional(),
  /** 1 is January. */
  month: z.int().min(1).max(12).optional(),
});
export type RepeatPattern = z.infer<typeof repeatPatternSchema>;

function checkPatternParts(pattern: RepeatPattern, context: z.RefinementCtx): void {
  const { unit, weekOfMonth } = pattern;
  const isApplicable = {
    weekdays: unit === 'week' || weekOfMonth !== undefined,
    weekOfMonth: unit === 'month',
    dayOfMonth: unit === 'year' || (unit === 'month' && weekOfMonth === undefined),
    month: unit === 'year',
  };
  for (const name of Object.keys(isApplicable) as (keyof typeof isApplicable)[]) {
    if (pattern[name] !== undefined && !isApplicable[name]) {
      context.addIssue({ code: 'custom', path: [name], message: 'This does not fit the pattern' });
    }
  }
}

/** A pattern with one end: after `count` dates, on the date `until` at the latest, or `endless`. */
export const repeatRuleSchema = repeatPatternSchema
  .extend({
    count: z
      .int(`A series has 2 to ${LIMITS.seriesOccurrenceCount} visits`)
      .min(2)
      .max(LIMITS.seriesOccurrenceCount)
      .optional(),
    until: calendarDateSchema.optional(),
    endless: z.literal(true).optional(),
    /** While omitted, closed days are booked, and clearing one proposes to cancel them. */
    skipClosedDays: z.boolean().optional(),
  })
  .superRefine(checkPatternParts)
  .refine(
    ({ count, until, endless }) =>
      [count, until, endless].filter((end) => end !== undefined).length === 1,
    { path: ['count'], error: 'Give either a number of visits, a last date or no end' },
  );
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

/** The appointment fields describe the first appointment, whose id is also the id of the series. */
export const seriesInputSchema = appointmentInputSchema.safeExtend({ repeat: repeatRuleSchema });
export type SeriesInput = z.infer<typeof seriesInputSchema>;

export const seriesUpdateSchema = appointmentUpdateSchema.extend({
  /** The rule from this appointment on. It turns a single appointment into a series. */
  repeat: repeatRuleSchema.optional(),
  /** Also changes the edited fields where a following appointment has a value of its own. */
  overwrite: z.boolean().optional(),
  /** The `ruleHash` that the edit started from. It is a conflict if the rule has changed since. */
  expectedRuleHash: z.hash('sha256').optional(),
});
export type SeriesUpdate = z.infer<typeof seriesUpdateSchema>;

/** The first appointment that a request left in place, and the number that it wrote. */
export const seriesResultSchema = z.object({ appointment: appointmentSchema, visitCount: z.int() });
export type SeriesResult = z.infer<typeof seriesResultSchema>;

/** A series as seen from one of its appointments. */
export const seriesSummarySchema = z.object({
  unit: z.enum(REPEAT_UNITS),
  interval: z.int(),
  visitNumber: z.int(),
  visitCount: z.int(),
  lastStartsAt: instantSchema,
  /** The rule from this appointment on. */
  repeat: repeatRuleSchema,
  /** Changes with `repeat`, and with any pattern that begins at a later appointment. */
  ruleHash: z.string(),
  /** The date that the rule gives this appointment, wherever it has been moved since. */
  plannedDate: z.string(),
});
export type SeriesSummary = z.infer<typeof seriesSummarySchema>;

export const seriesDraftSchema = z.object({
  startsAt: appointmentInputSchema.shape.startsAt,
  endsAt: appointmentInputSchema.shape.endsAt,
  assigneeIds: z.array(idSchema).max(LIMITS.assigneeCount),
  repeat: repeatRuleSchema,
});
export type SeriesDraft = z.infer<typeof seriesDraftSchema>;

/** What saving a series would do. */
export const seriesPreviewSchema = z.object({
  visitCount: z.int(),
  firstStartsAt: instantSchema.nullable(),
  lastStartsAt: instantSchema.nullable(),
  /** The dates that are left out because the company is closed. */
  skippedCount: z.int(),
  /** The appointments that would be deleted because they no longer fit the rule. */
  removedCount: z.int(),
  /** The appointments whose outcome depends on `overwrite`. */
  ownChangeCount: z.int(),
  conflicts: z.array(conflictSchema),
  /** The starts of the appointments that overlap another of these and share a person with it. */
  overlappingStarts: z.array(instantSchema),
});
export type SeriesPreview = z.infer<typeof seriesPreviewSchema>;
