// Converts between instants and a time zone's calendar. No result depends on the runtime's zone.
import { tzOffset } from '@date-fns/tz';
import { daysInWeek, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Weekday } from '../schemas/primitives';
import type { TimeRange } from '../schemas/query';

type Instant = string | number | Date;

/** A calendar date such as "2027-03-01" and a clock time such as "14:30". */
export interface LocalDateTime {
  date: string;
  time: string;
}

const WEEKEND_DAYS = [6, 0];

function toClockMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function fromClockMs(clockMs: number): LocalDateTime {
  const text = new Date(clockMs).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return Math.round(tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute);
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const epochMs = new Date(instant).getTime();
  return fromClockMs(epochMs + getOffsetMs(epochMs, timeZone));
}

/** With the current time as `instant`, this is today's date in `timeZone`. */
export function toCalendarDate(instant: Instant, timeZone: string): string {
  return toLocalDateTime(instant, timeZone).date;
}

/**
 * As in iCalendar (RFC 5545), a time that a clock change repeats means its first occurrence, and
 * a time that it skips is read with the offset from before the change.
 */
export function toInstant(dateTime: LocalDateTime, timeZone: string): string {
  const localMs = toClockMs(dateTime);
  const earlierOffsetMs = getOffsetMs(localMs - millisecondsInDay, timeZone);
  const laterOffsetMs = getOffsetMs(localMs + millisecondsInDay, timeZone);
  const isValid = (offsetMs: number) => getOffsetMs(localMs - offsetMs, timeZone) === offsetMs;
  const isAfterClockChange =
    laterOffsetMs !== earlierOffsetMs && !isValid(earlierOffsetMs) && isValid(laterOffsetMs);
  return new Date(localMs - (isAfterClockChange ? laterOffsetMs : earlierOffsetMs)).toISOString();
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** A day that the resulting month lacks becomes its last day. */
export function addCalendarMonths(date: string, monthCount: number): string {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(year, month, start.getUTCDate());
  const lastDayMs = Date.UTC(year, month + 1, 0);
  return new Date(Math.min(sameDayMs, lastDayMs)).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** As the local clock shows them, whatever a clock change adds or takes away. */
export function countClockMinutes(start: LocalDateTime, end: LocalDateTime): number {
  return (toClockMs(end) - toClockMs(start)) / millisecondsInMinute;
}

export function addClockMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return fromClockMs(toClockMs(dateTime) + minuteCount * millisecondsInMinute);
}

export function isWeekendDate(date: string): boolean {
  return WEEKEND_DAYS.includes(getWeekday(date));
}

export function getWeekday(date: string): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

/** The first day of the week that contains `date`. */
export function getWeekStartDate(date: string, weekStartsOn: Weekday): string {
  const elapsedDayCount = (getWeekday(date) - weekStartsOn + daysInWeek) % daysInWeek;
  return addCalendarDays(date, -elapsedDayCount);
}

/** The instants of `dayCount` calendar days, the first of which is `date`. */
export function getDayRange(date: string, timeZone: string, dayCount = 1): TimeRange {
  return {
    from: toInstant({ date, time: '00:00' }, timeZone),
    to: toInstant({ date: addCalendarDays(date, dayCount), time: '00:00' }, timeZone),
  };
}

export function getWeekRange(date: string, timeZone: string, weekStartsOn: Weekday): TimeRange {
  return getDayRange(getWeekStartDate(date, weekStartsOn), timeZone, daysInWeek);
}
