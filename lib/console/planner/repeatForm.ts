import { formatCount } from '@crewdocket/domain/format';
import { completePattern } from '@crewdocket/domain/rules/repeat';
import { describePattern } from '@crewdocket/domain/rules/repeatText';
import { calendarDateSchema } from '@crewdocket/domain/schemas/primitives';
import { REPEAT_UNITS, repeatRuleSchema, type RepeatRule } from '@crewdocket/domain/schemas/series';
import { z } from 'zod';

/** Whether a change applies to one visit of a series, or also to those after it. */
export type SeriesScope = 'single' | 'following';

export const repeatValuesSchema = z.object({
  /** Empty for an appointment that does not repeat. */
  unit: z.enum(['', ...REPEAT_UNITS]),
  interval: z.string(),
  end: z.enum(['count', 'until']),
  count: z.string(),
  until: z.string(),
});
type RepeatValues = z.infer<typeof repeatValuesSchema>;

export const NO_REPEAT: RepeatValues = {
  unit: '',
  interval: '1',
  end: 'count',
  count: '10',
  until: '',
};

export function toRepeatRule(values: RepeatValues): RepeatRule | undefined {
  const { unit, interval, end, count, until } = values;
  if (unit === '') {
    return undefined;
  }
  const limit = end === 'count' ? { count: Number(count) } : { until };
  return { unit, interval: Number(interval), ...limit };
}

/** "Every week", "Every 3 months". */
export function formatFrequency({ unit, interval }: RepeatRule): string {
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}

/** What saving would book, or the limit that prevents it. Undefined while an input is invalid. */
export function describeVisits(
  firstDate: string,
  values: RepeatValues,
): string | undefined {
  const rule = repeatRuleSchema.safeParse(toRepeatRule(values)).data;
  if (rule === undefined || !calendarDateSchema.safeParse(firstDate).success) {
    return undefined;
  }
  return describePattern(completePattern(rule, firstDate));
}
