// The placement of occurrences when a series gets a new pattern or a new end.
import { addCalendarMonths } from '@crewdocket/domain/rules/zonedTime';
import { partition } from 'es-toolkit';

import { assertDateCount, listDates, type SeriesEnd } from './dates';
import type { Slot } from './occurrence';
import type { SeriesTail } from './queries';
import { matchByDate, matchInOrder, type SlotMatches } from './slotMatching';

export interface Placement extends SlotMatches {
  end: SeriesEnd;
}

export function pickEnd({ count, until, endless }: SeriesEnd): SeriesEnd {
  return { count, until, endless };
}

export function listSlots({ date, pattern }: Slot, end: SeriesEnd, horizonDate: string): Slot[] {
  return listDates(pattern, date, end, horizonDate).map((each) => ({ date: each, pattern }));
}

/** The occurrences that follow the rule, and the leftovers of earlier rules. */
export function partitionOccurrences({ anchor, occurrences }: SeriesTail) {
  return partition(occurrences, (each) => each.isInPattern || each === anchor);
}

/** Keeps every date up to the new end, and with it any later change of pattern. */
export function changeEnd(tail: SeriesTail, end: SeriesEnd): Placement {
  const [regular, leftovers] = partitionOccurrences(tail);
  const last = regular.at(-1) ?? tail.anchor;
  const laterSlots = listSlots(last, end, tail.horizonDate).filter(({ date }) => date > last.date);
  const slots = [...regular, ...laterSlots]
    .filter(({ date }) => end.until === undefined || date <= end.until)
    .slice(0, end.count);
  assertDateCount(slots.length, end, 1);
  return { ...matchInOrder(regular, leftovers, slots), end };
}

/** Applies the pattern of `first` from its date on. The anchor counts as being on `anchorDate`. */
export function changePattern(
  { anchor, occurrences, earlierDates, horizonDate }: SeriesTail,
  first: Slot,
  anchorDate: string,
  end: SeriesEnd,
): Placement {
  // The last occurrences of an endless series may have their new dates beyond the horizon.
  const allSlots = listSlots(first, end, addCalendarMonths(horizonDate, 1));
  assertDateCount(allSlots.length, end, 1);
  const { slots, openSlots } = matchByDate(
    occurrences.with(0, { ...anchor, date: anchorDate, isInPattern: true }),
    allSlots.filter(({ date }) => date === anchorDate || !earlierDates.includes(date)),
    first.pattern.unit,
  );

  // An endless series continues from its last occurrence, so no open slot may precede that one.
  const takenSlots = slots.size > 0 ? [...slots.values()] : openSlots.slice(0, 1);
  const isDue = ({ date }: Slot) =>
    date <= horizonDate || takenSlots.some((taken) => date <= taken.date);
  return { slots, openSlots: end.endless ? openSlots.filter(isDue) : openSlots, end };
}
