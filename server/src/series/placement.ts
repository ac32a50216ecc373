// Which date each occurrence gets when a series' date, pattern or end changes from `anchor` on.
import { completePattern, movePattern } from '@crewdocket/domain/rules/repeat';
import { addCalendarDays, countDaysBetween, getWeekday } from '@crewdocket/domain/rules/zonedTime';
import type { RepeatPattern, RepeatRule } from '@crewdocket/domain/schemas/series';
import { daysInWeek } from 'date-fns/constants';
import { isEqual, minBy } from 'es-toolkit';

import { assertDateCount, listDates, type SeriesEnd } from './dates';
import type { Occurrence, Slot } from './occurrence';
import type { SeriesTail } from './queries';

export interface Placement {
  /** By occurrence id. An occurrence with no entry no longer fits the rule. */
  slots: Map<string, Slot>;
  /** The slots that no occurrence has taken. */
  openSlots: Slot[];
  end: SeriesEnd;
}

interface PlacementRequest {
  /** Set when the anchor's date was edited. */
  newDate: string | undefined;
  rule: RepeatRule | undefined;
}

function pickEnd({ count, until, endless }: SeriesEnd): SeriesEnd {
  return { count, until, endless };
}

function toSlot({ date, pattern }: Slot): Slot {
  return { date, pattern };
}

function listSlots(tail: SeriesTail, { date, pattern }: Slot, end: SeriesEnd): Slot[] {
  const dates = listDates(pattern, date, end, tail.horizonDate);
  return dates.map((each) => ({ date: each, pattern }));
}

function listRegularOccurrences({ anchor, occurrences }: SeriesTail): Occurrence[] {
  return occurrences.filter((each) => each.isInPattern || each === anchor);
}

/** The first occurrence takes the first slot, and so on. */
function placeInOrder(occurrences: Occurrence[], slots: Slot[], end: SeriesEnd): Placement {
  const entries = occurrences.flatMap(({ id }, index) =>
    slots.slice(index, index + 1).map((slot) => [id, slot] as const),
  );
  return { slots: new Map(entries), openSlots: slots.slice(occurrences.length), end };
}

/** Each occurrence keeps its date if it can, or else takes the nearest free one within a week. */
function placeByDate(occurrences: Occurrence[], slots: Slot[], end: SeriesEnd): Placement {
  const placedSlots = new Map<string, Slot>();
  const openSlots = new Set(slots);
  for (const maxDistance of [0, daysInWeek - 1]) {
    for (const { id, date } of occurrences.filter((each) => !placedSlots.has(each.id))) {
      const [from, to] = [addCalendarDays(date, -maxDistance), addCalendarDays(date, maxDistance)];
      const nearSlots = [...openSlots].filter((slot) => from <= slot.date && slot.date <= to);
      const nearest = minBy(nearSlots, (slot) => Math.abs(countDaysBetween(date, slot.date)));
      if (nearest !== undefined) {
        placedSlots.set(id, nearest);
        openSlots.delete(nearest);
      }
    }
  }
  return { slots: placedSlots, openSlots: [...openSlots], end };
}

/** Keeps every date up to the new end, and with it any later change of pattern. */
function changeEnd(tail: SeriesTail, end: SeriesEnd): Placement {
  const occurrences = listRegularOccurrences(tail);
  const last = occurrences.at(-1) ?? tail.anchor;
  const laterSlots = listSlots(tail, last, end).filter(({ date }) => date > last.date);
  const slots = [...occurrences.map(toSlot), ...laterSlots]
    .filter(({ date }) => end.until === undefined || date <= end.until)
    .slice(0, end.count);
  assertDateCount(slots.length, end, 1);
  return placeInOrder(occurrences, slots, end);
}

/** Moves every occurrence, so that the series keeps their number unless `newEnd` changes it. */
function moveAll(tail: SeriesTail, first: Slot, newEnd: SeriesEnd | undefined): Placement {
  const occurrences = listRegularOccurrences(tail);
  const limit = newEnd ?? { count: occurrences.length };
  const slots = listSlots(tail, first, limit);
  if (slots.length !== occurrences.length) {
    assertDateCount(slots.length, limit, 1);
  }
  return placeInOrder(occurrences, slots, newEnd ?? { endless: tail.rule.endless });
}

function changePattern(tail: SeriesTail, first: Slot, anchorDate: string, end: SeriesEnd) {
  const { anchor, occurrences, earlierDates } = tail;
  const allSlots = listSlots(tail, first, end);
  assertDateCount(allSlots.length, end, 1);
  const slots = allSlots.filter(({ date }) => date === anchorDate || !earlierDates.includes(date));
  const dated = occurrences.map((each) => (each === anchor ? { ...each, date: anchorDate } : each));
  return placeByDate(dated, slots, end);
}

/** Moves one weekday of several, and leaves the appointments on the others where they are. */
function moveWeekday(
  tail: SeriesTail,
  pattern: RepeatPattern,
  newDate: string,
  newEnd?: SeriesEnd,
) {
  const { anchor, rule } = tail;
  const last = listRegularOccurrences(tail).findLast(
    ({ date }) => getWeekday(date) === getWeekday(anchor.date),
  );
  // The end follows the weekday's last appointment, which would otherwise fall beyond it.
  const lastDate = addCalendarDays(newDate, countDaysBetween(anchor.date, (last ?? anchor).date));
  const until = rule.until !== undefined && rule.until < lastDate ? lastDate : rule.until;
  const first = { date: newDate < anchor.date ? newDate : anchor.date, pattern };
  return changePattern(tail, first, newDate, newEnd ?? { ...pickEnd(rule), until });
}

/** Undefined when no date changes. */
export function placeOccurrences(
  tail: SeriesTail,
  { newDate, rule }: PlacementRequest,
): Placement | undefined {
  const { anchor } = tail;
  const date = newDate ?? anchor.date;
  const movedPattern = newDate
    ? movePattern(anchor.pattern, newDate, getWeekday(anchor.date))
    : anchor.pattern;
  const pattern = rule ? completePattern(rule, date) : movedPattern;
  const newEnd = rule && !isEqual(pickEnd(rule), pickEnd(tail.rule)) ? pickEnd(rule) : undefined;

  if (!isEqual(pattern, movedPattern) || (newEnd && !anchor.isInPattern)) {
    return changePattern(tail, { date, pattern }, date, newEnd ?? pickEnd(tail.rule));
  }
  if (newDate === undefined) {
    return newEnd && changeEnd(tail, newEnd);
  }
  const isOneWeekdayMoved =
    (pattern.weekdays?.length ?? 0) > 1 &&
    !isEqual(pattern, anchor.pattern) &&
    Math.abs(countDaysBetween(anchor.date, newDate)) < daysInWeek;
  return isOneWeekdayMoved
    ? moveWeekday(tail, pattern, newDate, newEnd)
    : moveAll(tail, { date, pattern }, newEnd);
}
