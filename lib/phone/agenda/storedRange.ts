import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

const STORED_SPAN = { pastDayCount: 31, futureDayCount: 62 };

/** The day of `now`, with whole days before and after it. */
export function getDayRange(now: Date, span: typeof STORED_SPAN): TimeRange {
  const today = startOfDay(now);
  return {
    from: addDays(today, -span.pastDayCount).toISOString(),
    to: addDays(today, span.futureDayCount + 1).toISOString(),
  };
}

/** The whole days around `now` that the phone keeps for offline use. */
export function getStoredRange(now: Date): TimeRange {
  return getDayRange(now, STORED_SPAN);
}

export function containsRange(outer: TimeRange | undefined, inner: TimeRange): boolean {
  return outer !== undefined && outer.from <= inner.from && inner.to <= outer.to;
}

export function intersectRanges(first: TimeRange, second: TimeRange): TimeRange | null {
  const from = first.from > second.from ? first.from : second.from;
  const to = first.to < second.to ? first.to : second.to;
  return from < to ? { from, to } : null;
}
