import { formatCount, type Formatter } from '@crewdocket/domain/format';
import { LIMITS } from '@crewdocket/domain/limits';
import { completePattern, listWeeksOfMonth, movePattern } from '@crewdocket/domain/rules/repeat';
import { describePattern } from '@crewdocket/domain/rules/repeatText';
import { getWeekday } from '@crewdocket/domain/rules/zonedTime';
import { weekdaySchema } from '@crewdocket/domain/schemas/primitives';
import {
  REPEAT_UNITS,
  repeatPatternSchema,
  type RepeatPattern,
  type RepeatRule,
  type SeriesPreview,
  type SeriesSummary,
} from '@crewdocket/domain/schemas/series';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod';

/** Whether a change applies to one appointment of a series, or also to those after it. */
export const seriesScopeSchema = z.enum(['single', 'following']);
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

const patternDaysSchema = repeatPatternSchema.omit({ interval: true });

export const repeatValuesSchema = z.object({
  /** Empty for an appointment that does not repeat. */
  unit: z.enum(['', ...REPEAT_UNITS]),
  interval: z.string(),
  /** Ignored unless it was chosen for the current `unit`. */
  days: patternDaysSchema.nullable(),
  /** The start date for which `days` were chosen. They follow the start to any other. */
  daysDate: z.string(),
  /** Which of several weekdays follows the start. Null for a new series, where none does. */
  ownWeekday: weekdaySchema.nullable(),
  end: z.enum(['count', 'until', 'endless']),
  count: z.string(),
  until: z.string(),
  skipClosedDays: z.boolean().nullable(),
});
export type RepeatValues = z.infer<typeof repeatValuesSchema>;

export const NO_REPEAT: RepeatValues = {
  unit: '',
  interval: '1',
  days: null,
  daysDate: '',
  ownWeekday: null,
  end: 'count',
  count: '10',
  until: '',
  skipClosedDays: true,
};

export function toRepeatRule(values: RepeatValues, startDate: string): RepeatRule | undefined {
  const { unit, days, daysDate, ownWeekday, end } = values;
  if (unit === '') {
    return undefined;
  }
  const chosenPattern = {
    ...(days?.unit === unit && days),
    unit,
    interval: Number(values.interval),
  };
  const pattern =
    startDate === daysDate
      ? completePattern(chosenPattern, startDate)
      : movePattern(chosenPattern, startDate, ownWeekday ?? undefined);
  const limits = { count: Number(values.count), until: values.until, endless: true };
  return { ...pattern, [end]: limits[end], skipClosedDays: values.skipClosedDays ?? undefined };
}

/** `values` with the days of `pattern`, as chosen while the series starts on `startDate`. */
export function chooseDays(
  values: RepeatValues,
  pattern: RepeatPattern,
  startDate: string,
): RepeatValues {
  return { ...values, days: patternDaysSchema.parse(pattern), daysDate: startDate };
}

/** The stored rule of an appointment that starts on `startDate`. */
export function toRepeatValues(series: SeriesSummary, startDate: string): RepeatValues {
  const { repeat, plannedDate } = series;
  return {
    ...chooseDays(NO_REPEAT, repeat, startDate),
    unit: repeat.unit,
    interval: String(repeat.interval),
    ownWeekday: getWeekday(plannedDate),
    end: repeat.endless ? 'endless' : 'until',
    until: repeat.until ?? '',
    skipClosedDays: repeat.skipClosedDays ?? null,
  };
}

/** A copy has as many appointments as its original, whose last date may precede the copy's start. */
export function copyRepeatValues(series: SeriesSummary, startDate: string): RepeatValues {
  return {
    ...toRepeatValues(series, startDate),
    ownWeekday: null,
    end: series.repeat.endless ? 'endless' : 'count',
    count: String(clamp(series.visitCount, 2, LIMITS.seriesOccurrenceCount)),
  };
}

/** "The 26th", "the fourth Friday" and "the last Friday", and `pattern` if it is none of them. */
export function listMonthlyPatterns(pattern: RepeatPattern, startDate: string): RepeatPattern[] {
  const { unit, interval } = pattern;
  const patterns = [undefined, ...listWeeksOfMonth(startDate)].map((weekOfMonth) =>
    completePattern({ unit, interval, weekOfMonth }, startDate),
  );
  return uniqBy([...patterns, pattern], describePattern);
}

export function describeRule(rule: RepeatRule, { formatCalendarDate }: Formatter): string {
  if (rule.until !== undefined) {
    return `${describePattern(rule)}, until ${formatCalendarDate(rule.until, 'date')}`;
  }
  return rule.endless ? `${describePattern(rule)}, with no end` : describePattern(rule);
}

/** What saving would book, skip and delete. */
export function describePreview(
  rule: RepeatRule,
  preview: SeriesPreview,
  formatter: Formatter,
): string {
  const { visitCount, firstStartsAt, lastStartsAt, skippedCount, removedCount } = preview;
  const [first, last] = [firstStartsAt, lastStartsAt].map(
    (instant) => instant && formatter.formatInstant(instant, 'date'),
  );
  const extent = rule.endless
    ? `Starts on ${first}, and stays booked ${LIMITS.seriesHorizonMonths} months ahead.`
    : `${formatCount(visitCount, 'visit')} from ${first} to ${last}.`;
  const sentences = [
    visitCount > 0 && extent,
    skippedCount > 0 && `Skips ${formatCount(skippedCount, 'closed day')}.`,
    removedCount > 0 && `Deletes ${formatCount(removedCount, 'visit')} outside this rule.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
