import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

const PAST_DAY_COUNT = 31;
const FUTURE_DAY_COUNT = 62;

/** The whole days around `now` that the phone keeps for offline use. */
export function getStoredRange(now: Date): TimeRange {
  const today = startOfDay(now);
  return {
    from: addDays(today, -PAST_DAY_COUNT).toISOString(),
    to: addDays(today, FUTURE_DAY_COUNT + 1).toISOString(),
  };
}

export function containsRange(outer: TimeRange | undefined, inner: TimeRange): boolean {
  return outer !== undefined && outer.from <= inner.from && inner.to <= outer.to;
}
