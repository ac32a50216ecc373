// What the form and the server both need of a pattern. Only the server turns one into dates.
import { daysInWeek } from 'date-fns/constants';

import { addCalendarDays, getWeekday } from './zonedTime';
import type { Appointment } from '../schemas/appointment';
import { WEEKDAYS, type Weekday } from '../schemas/primitives';
import { LAST_WEEK_OF_MONTH, type RepeatPattern } from '../schemas/series';

type WeekOfMonth = NonNullable<RepeatPattern['weekOfMonth']>;

const NUMBERED_WEEKS = [1, 2, 3, 4] as const;

/** How the weekday of `date` can be named in its month: as the fourth, as the last, or as both. */
export function listWeeksOfMonth(date: string): WeekOfMonth[] {
  const weekNumber = Math.ceil(new Date(date).getUTCDate() / daysInWeek);
  const isLast = addCalendarDays(date, daysInWeek).slice(0, 7) !== date.slice(0, 7);
  const numberedWeeks = NUMBERED_WEEKS.filter((week) => week === weekNumber);
  return isLast ? [...numberedWeeks, LAST_WEEK_OF_MONTH] : numberedWeeks;
}

/** Takes the omitted parts from `firstDate`. Equivalent patterns then compare as equal. */
export function completePattern(pattern: RepeatPattern, firstDate: string): RepeatPattern {
  const { unit, interval, weekOfMonth } = pattern;
  const {
    weekdays: chosenDays = [getWeekday(firstDate)],
    dayOfMonth = new Date(firstDate).getUTCDate(),
    month = new Date(firstDate).getUTCMonth() + 1,
  } = pattern;
  const weekdays = WEEKDAYS.filter((weekday) => chosenDays.includes(weekday));
  switch (unit) {
    case 'day':
      return { unit, interval };
    case 'week':
      return { unit, interval, weekdays };
    case 'month':
      return weekOfMonth
        ? { unit, interval, weekdays, weekOfMonth }
        : { unit, interval, dayOfMonth };
    case 'year':
      return { unit, interval, dayOfMonth, month };
  }
}

/**
 * The pattern after one of its appointments, and with it the following ones, has moved to
 * `newDate`. Of several weekdays only that appointment's changes, which is `oldWeekday`.
 */
export function movePattern(
  pattern: RepeatPattern,
  newDate: string,
  oldWeekday?: Weekday,
): RepeatPattern {
  const { unit, interval, weekdays = [], weekOfMonth } = pattern;
  const newWeekday = getWeekday(newDate);
  if (weekdays.length > 1) {
    const replacedDays = weekdays.map((weekday) => (weekday === oldWeekday ? newWeekday : weekday));
    const newDays = weekdays.includes(newWeekday) ? weekdays : replacedDays;
    return completePattern({ ...pattern, weekdays: newDays }, newDate);
  }
  const weeks = listWeeksOfMonth(newDate);
  const newWeek = weekOfMonth && (weeks.includes(weekOfMonth) ? weekOfMonth : weeks[0]);
  return completePattern({ unit, interval, weekOfMonth: newWeek }, newDate);
}

/** A change to a series never alters such an appointment. */
export function isStartedOrReported({ status, hasReport, assignees }: Appointment): boolean {
  const hasProgressed = status === 'in_progress' || status === 'done';
  return hasProgressed || hasReport || assignees.some(({ startedAt }) => startedAt !== null);
}
