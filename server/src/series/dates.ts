// The library works in UTC and gives only dates. Their times come from our own zone rules, which
// keep an appointment in an hour that a clock change skips.
import { createInputError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { addCalendarMonths, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { RepeatPattern, RepeatRule } from '@crewdocket/domain/schemas/series';
import { RRuleTemporal } from 'rrule-temporal';

const FREQUENCIES = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' };
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;
const MAX_DATE = '2199-12-31';

export type SeriesEnd = Pick<RepeatRule, 'count' | 'until' | 'endless'>;

function formatMidnight(date: string): string {
  return `${date.replaceAll('-', '')}T000000Z`;
}

function formatRecurrence(pattern: RepeatPattern, firstDate: string, until: string): string {
  const { unit, interval, weekdays, weekOfMonth = '', dayOfMonth, month } = pattern;
  const parts = [
    `FREQ=${FREQUENCIES[unit]};INTERVAL=${interval};UNTIL=${formatMidnight(until)}`,
    weekdays && `BYDAY=${weekdays.map((day) => `${weekOfMonth}${WEEKDAY_CODES[day]}`).join()}`,
    dayOfMonth && `BYMONTHDAY=${dayOfMonth};RSCALE=GREGORIAN;SKIP=BACKWARD`,
    month && `BYMONTH=${month}`,
  ];
  return `DTSTART:${formatMidnight(firstDate)}\nRRULE:${parts.filter(Boolean).join(';')}`;
}

/** The first `count` dates of a completed `pattern`, from `firstDate` to `until`. */
export function expandPattern(
  pattern: RepeatPattern,
  firstDate: string,
  { count = LIMITS.seriesOccurrenceCount + 1, until = MAX_DATE }: SeriesEnd,
): string[] {
  return new RRuleTemporal({ rruleString: formatRecurrence(pattern, firstDate, until) })
    .all((_date, index) => index < count)
    .map(({ epochMilliseconds }) => toCalendarDate(epochMilliseconds, 'UTC'));
}

/** Null when `date` is the pattern's last in the supported years. */
export function findNextDate({ pattern, date }: { pattern: RepeatPattern; date: string }) {
  return expandPattern(pattern, date, { count: 2 }).find((each) => each > date) ?? null;
}

/** The last date on which an endless series is booked. */
export function getHorizonDate(now: Date, timeZone: string): string {
  return addCalendarMonths(toCalendarDate(now, timeZone), LIMITS.seriesHorizonMonths);
}

/** Throws a field error when `end` gives too few dates, too many, or one too far ahead. */
export function assertDateCount(dateCount: number, end: SeriesEnd, minCount: number): void {
  const path = end.count === undefined ? 'repeat.until' : 'repeat.count';
  if (dateCount > LIMITS.seriesOccurrenceCount) {
    const message = `A series has at most ${LIMITS.seriesOccurrenceCount} visits`;
    throw createInputError(
      end.endless ? { startsAt: 'Choose a later start' } : { [path]: message },
    );
  }
  if (dateCount < (end.count ?? 0)) {
    throw createInputError({ [path]: 'The last visit must be in 2199 or earlier' });
  }
  if (dateCount < minCount) {
    const missingText = minCount === 1 ? 'a visit' : 'a second visit';
    throw createInputError({ [path]: `Choose a date that leaves room for ${missingText}` });
  }
}

/** The dates to book now. An endless series has at least one, also beyond `horizonDate`. */
export function listDates(
  pattern: RepeatPattern,
  firstDate: string,
  end: SeriesEnd,
  horizonDate: string,
): string[] {
  const dates = expandPattern(pattern, firstDate, end.endless ? { until: horizonDate } : end);
  return end.endless && dates.length === 0
    ? expandPattern(pattern, firstDate, { count: 1 })
    : dates;
}
