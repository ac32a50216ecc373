import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';

import { createInputError } from '../errors';
import { LIMITS } from '../limits';
import { shiftSpanByDays, type TimeSpan } from './timeSpan';
import { addCalendarDays, addCalendarMonths, countDaysBetween, toCalendarDate } from './zonedTime';
import type { Appointment } from '../schemas/appointment';
import { calendarDateSchema } from '../schemas/primitives';
import type { RepeatRule, RepeatUnit } from '../schemas/series';

const AVERAGE_DAYS_IN_MONTH = daysInYear / monthsInYear;

function addUnits(date: string, unitCount: number, unit: RepeatUnit): string {
  switch (unit) {
    case 'day':
      return addCalendarDays(date, unitCount);
    case 'week':
      return addCalendarDays(date, unitCount * daysInWeek);
    case 'month':
      return addCalendarMonths(date, unitCount);
    case 'year':
      return addCalendarMonths(date, unitCount * monthsInYear);
  }
}

/** Throws a field error when `rule` gives too few visits, too many, or one too far ahead. */
export function listVisitDates(firstDate: string, rule: RepeatRule): string[] {
  const { unit, interval, count, until } = rule;
  const errorPath = until === undefined ? 'repeat.count' : 'repeat.until';
  const dates: string[] = [];

  while (dates.length !== count) {
    // Counted from `firstDate` each time, so that the 31st returns after a short month.
    const date = addUnits(firstDate, dates.length * interval, unit);
    if (until !== undefined && date > until) {
      break;
    }
    if (dates.length === LIMITS.seriesVisitCount) {
      const message = `A series has at most ${LIMITS.seriesVisitCount} visits`;
      throw createInputError({ [errorPath]: message });
    }
    if (!calendarDateSchema.safeParse(date).success) {
      throw createInputError({ [errorPath]: 'The last visit must be in 2199 or earlier' });
    }
    dates.push(date);
  }

  if (dates.length < 2) {
    throw createInputError({ [errorPath]: 'Choose a date that leaves room for a second visit' });
  }
  return dates;
}

export function listVisitSpans(first: TimeSpan, rule: RepeatRule, timeZone: string): TimeSpan[] {
  const firstDate = toCalendarDate(first.startsAt, timeZone);
  return listVisitDates(firstDate, rule).map((date) =>
    shiftSpanByDays(first, countDaysBetween(firstDate, date), timeZone),
  );
}

interface SeriesMove {
  before: TimeSpan;
  after: TimeSpan;
  unit: RepeatUnit;
  timeZone: string;
}

/**
 * The span of a following `visit` once an earlier one has moved from `before` to `after`. It takes
 * the new local times, and moves by as many days or, in a monthly or yearly series, to the new
 * day of the month.
 */
export function moveFollowingVisit(visit: TimeSpan, move: SeriesMove): TimeSpan {
  const { before, after, unit, timeZone } = move;
  const oldDate = toCalendarDate(before.startsAt, timeZone);
  const newDate = toCalendarDate(after.startsAt, timeZone);
  const dayDistance = countDaysBetween(oldDate, toCalendarDate(visit.startsAt, timeZone));
  if (unit === 'day' || unit === 'week' || newDate === oldDate) {
    return shiftSpanByDays(after, dayDistance, timeZone);
  }
  // Rounded, because either visit may have been moved across a month boundary on its own.
  const visitDate = addCalendarMonths(newDate, Math.round(dayDistance / AVERAGE_DAYS_IN_MONTH));
  return shiftSpanByDays(after, countDaysBetween(newDate, visitDate), timeZone);
}

/** A change to a series never alters such a visit. */
export function isStartedOrReported({ status, hasReport, assignees }: Appointment): boolean {
  const hasProgressed = status === 'in_progress' || status === 'done';
  return hasProgressed || hasReport || assignees.some(({ startedAt }) => startedAt !== null);
}
