// Time off belongs to one person. With no `userId` it is a closure: time off for the whole company.
import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  calendarDateSchema,
  idSchema,
  optionalNameSchema,
  revisionSchema,
  storedIdSchema,
} from './primitives';
import { pageQuerySchema } from './query';
import { countDaysBetween } from '../rules/zonedTime';

/** Dates and times are those of the company's time zone, and both dates are included. */
export const timeOffSchema = z.object({
  id: storedIdSchema,
  userId: storedIdSchema.nullable(),
  firstDate: z.string(),
  lastDate: z.string(),
  /** Null from the beginning of `firstDate`. */
  startTime: z.string().nullable(),
  /** Null until the end of `lastDate`. */
  endTime: z.string().nullable(),
  /** A person's reason, or the name of a closure. */
  note: z.string(),
  revision: revisionSchema,
});
export type TimeOff = z.infer<typeof timeOffSchema>;

const clockTimeSchema = z.iso.time({ precision: -1, error: 'Enter a valid time' });

const timeOffFieldsSchema = z.object({
  firstDate: calendarDateSchema,
  lastDate: calendarDateSchema,
  startTime: clockTimeSchema.nullish(),
  endTime: clockTimeSchema.nullish(),
  note: optionalNameSchema.optional(),
});

function checkPeriod(period: z.infer<typeof timeOffFieldsSchema>, context: z.RefinementCtx): void {
  const { firstDate, lastDate, startTime, endTime } = period;
  const addIssue = (name: string, message: string) =>
    context.addIssue({ code: 'custom', path: [name], message });
  if (lastDate < firstDate) {
    addIssue('lastDate', 'The last day cannot be before the first');
  } else if (countDaysBetween(firstDate, lastDate) >= LIMITS.timeOffDays) {
    addIssue('lastDate', `Time off lasts at most ${LIMITS.timeOffDays} days`);
  } else if (firstDate === lastDate && endTime && endTime <= (startTime ?? '00:00')) {
    addIssue('endTime', 'The end must be later than the start');
  }
}

export const timeOffInputSchema = timeOffFieldsSchema
  .extend({ id: idSchema.optional(), userId: idSchema.nullable() })
  .superRefine(checkPeriod)
  .refine(({ userId, startTime, endTime }) => userId !== null || !(startTime || endTime), {
    path: ['startTime'],
    error: 'The company closes for whole days',
  });
export type TimeOffInput = z.infer<typeof timeOffInputSchema>;

export const timeOffUpdateSchema = timeOffFieldsSchema
  .partial()
  .extend({ revision: revisionSchema });
export type TimeOffUpdate = z.infer<typeof timeOffUpdateSchema>;

/** Selects what touches the days from `firstDate` to `lastDate`. */
export const timeOffListQuerySchema = pageQuerySchema.extend({
  firstDate: calendarDateSchema,
  lastDate: calendarDateSchema.optional(),
});
export type TimeOffListQuery = z.infer<typeof timeOffListQuerySchema>;

const CLOSURE_FIELDS = { firstDate: true, lastDate: true, note: true } as const;

export const closuresInputSchema = z.object({
  closures: z
    .array(timeOffFieldsSchema.pick(CLOSURE_FIELDS).superRefine(checkPeriod))
    .min(1, 'Choose at least one day')
    .max(LIMITS.pageRowCount),
});
export type ClosuresInput = z.infer<typeof closuresInputSchema>;

export const holidayQuerySchema = z.object({ region: optionalNameSchema.optional() });

export const holidayCalendarSchema = z.object({
  /** The parts of the company's country that have holidays of their own. */
  regions: z.array(z.object({ code: z.string(), name: z.string() })),
  holidays: z.array(timeOffSchema.pick(CLOSURE_FIELDS)),
});
export type HolidayCalendar = z.infer<typeof holidayCalendarSchema>;
