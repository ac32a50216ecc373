import { daysInWeek } from 'date-fns/constants';

import { formatCount } from '../format';
import { formatWeekday } from './weekdays';
import type { RepeatPattern } from '../schemas/series';

const WEEK_NAMES = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' };
const ORDINAL_SUFFIXES: Partial<Record<string, string>> = { one: 'st', two: 'nd', few: 'rd' };

function formatOrdinal(value: number): string {
  const category = new Intl.PluralRules('en', { type: 'ordinal' }).select(value);
  return `${value}${ORDINAL_SUFFIXES[category] ?? 'th'}`;
}

/** "Monday and Friday", "the last Friday", "the 1st". Empty for a daily pattern. */
export function describePatternDays(pattern: RepeatPattern): string {
  const { weekdays = [], weekOfMonth, dayOfMonth, month } = pattern;
  if (month !== undefined) {
    return `${dayOfMonth} ${new Date(2000, month - 1).toLocaleString('en', { month: 'long' })}`;
  }
  if (dayOfMonth !== undefined) {
    return `the ${formatOrdinal(dayOfMonth)}`;
  }
  const fromMonday = weekdays.toSorted((a, b) => (a || daysInWeek) - (b || daysInWeek));
  const dayNames = new Intl.ListFormat('en-GB').format(fromMonday.map(formatWeekday));
  return weekOfMonth === undefined ? dayNames : `the ${WEEK_NAMES[weekOfMonth]} ${dayNames}`;
}

/** "Every 2 weeks on Monday and Friday", for a result of `completePattern`. */
export function describePattern(pattern: RepeatPattern): string {
  const { unit, interval } = pattern;
  const frequency = `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
  return unit === 'day' ? frequency : `${frequency} on ${describePatternDays(pattern)}`;
}
