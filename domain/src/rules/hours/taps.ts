import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { min } from 'date-fns/min';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { ClockFact, Tap, TapInput } from '../../schemas/clockFact';
import type { EntryTimes } from '../../schemas/timeEntry';

const MAX_LEAD_MINUTES = 2;
const MAX_DELAY_DAYS = 62;

/** One run of the clock as the taps alone describe it. `end` is undefined while it runs. */
export interface TapSpan extends EntryTimes {
  start: Tap;
  end: Tap | undefined;
}

export type TapRequest = Omit<TapInput, 'type'> & Pick<Tap, 'type'>;

export function buildTap(
  request: TapRequest & Partial<Pick<Tap, 'title' | 'client' | 'deviceId'>>,
  entryId: string,
): Tap {
  return {
    type: request.type,
    id: request.changeId,
    entryId,
    at: request.at,
    endedAt: request.endedAt ?? null,
    isTimeDoubtful: request.isTimeDoubtful ?? false,
    deviceId: request.deviceId ?? null,
    kind: request.kind,
    appointmentId: request.appointmentId ?? null,
    note: request.note ?? '',
    title: request.title ?? '',
    client: request.client ?? '',
  };
}

/** Caps the tap's time at `now`, and doubts one that only a wrong clock can explain. */
export function checkTapTime(tap: Tap, now: Date): Tap {
  const isImplausible =
    differenceInMinutes(tap.at, now) >= MAX_LEAD_MINUTES ||
    differenceInDays(now, tap.at) > MAX_DELAY_DAYS;
  return {
    ...tap,
    at: min([tap.at, now]).toISOString(),
    isTimeDoubtful: tap.isTimeDoubtful || isImplausible,
  };
}

/** In time order, which does not depend on the order of `facts`. */
export function listTaps(facts: readonly ClockFact[], ...types: Tap['type'][]): Tap[] {
  const taps = facts.filter((fact): fact is Tap => types.some((type) => type === fact.type));
  return sortBy(taps, ['at', 'id']);
}

/**
 * Each start runs until the first stop for its appointment, or else the first cutoff, and never
 * beyond the next start. The spans therefore do not overlap.
 */
export function pairTaps(facts: readonly ClockFact[]): TapSpan[] {
  const getClockKey = (tap: Tap) => tap.appointmentId ?? '';
  const stopsByKey = groupBy(listTaps(facts, 'stop'), getClockKey);
  const listStops = (start: Tap) => stopsByKey[getClockKey(start)] ?? [];
  const cutoffs = listTaps(facts, 'cutoff');

  // Among starts of one instant, the last keeps running, so those that were stopped go first.
  const outlastsInstant = (start: Tap) => !listStops(start).some(({ at }) => at === start.at);
  const starts = sortBy(listTaps(facts, 'start'), ['at', outlastsInstant]);

  const spans: TapSpan[] = [];
  for (const [index, start] of starts.entries()) {
    const nextStart = starts[index + 1];
    const previousEnd = spans.at(-1)?.end;
    const canEndSpan = (tap: Tap) =>
      tap !== previousEnd && tap.at >= start.at && (!nextStart || tap.at <= nextStart.at);
    const end = listStops(start).find(canEndSpan) ?? cutoffs.find(canEndSpan) ?? nextStart;
    spans.push({ start, end, startedAt: start.at, stoppedAt: end?.at ?? null });
  }
  return spans;
}
