// Time counts in whole minutes. Seconds are dropped, so that totals agree with the displayed times.
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import type { TimeRange } from '../../schemas/query';
import type { EntryTimes } from '../../schemas/timeEntry';

export const OVERLONG_HOURS = 12;

/** A smaller difference is not worth a manager's time. */
export const TOLERANCE_MINUTES = 5;

/** Sorts after every real instant. */
const OPEN_END = '9999-01-01T00:00:00.000Z';

/** A running clock covers everything after its start. */
export function toRange({ startedAt, stoppedAt }: EntryTimes): TimeRange {
  return { from: startedAt, to: stoppedAt ?? OPEN_END };
}

export function toEntryTimes({ from, to }: TimeRange): EntryTimes {
  return { startedAt: from, stoppedAt: to === OPEN_END ? null : to };
}

function getMinuteIndex(instant: string): number {
  return Math.floor(Date.parse(instant) / millisecondsInMinute);
}

/** Zero for a reversed range. */
export function countMinutes({ from, to }: TimeRange): number {
  return from < to ? getMinuteIndex(to) - getMinuteIndex(from) : 0;
}

function getEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

function getLater(first: string, second: string): string {
  return first < second ? second : first;
}

export function countSharedMinutes(first: TimeRange, second: TimeRange): number {
  return countMinutes({
    from: getLater(first.from, second.from),
    to: getEarlier(first.to, second.to),
  });
}

/** The parts of `range` before and after `removed` that hold at least a minute. */
function subtractRange(range: TimeRange, removed: TimeRange): TimeRange[] {
  const before = { from: range.from, to: getEarlier(range.to, removed.from) };
  const after = { from: getLater(range.from, removed.to), to: range.to };
  return [before, after].filter((part) => countMinutes(part) > 0);
}

export function subtractRanges(range: TimeRange, removedRanges: TimeRange[]): TimeRange[] {
  let parts = [range];
  for (const removed of removedRanges) {
    parts = parts.flatMap((part) => subtractRange(part, removed));
  }
  return parts;
}

export function isOverlong(times: EntryTimes): boolean {
  return times.stoppedAt !== null && countMinutes(toRange(times)) > OVERLONG_HOURS * minutesInHour;
}

export function isCrossingPeriodEdge({ startedAt, stoppedAt }: EntryTimes, period: TimeRange) {
  return startedAt < period.from || (stoppedAt !== null && stoppedAt > period.to);
}
