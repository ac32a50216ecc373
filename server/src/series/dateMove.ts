// The placement of occurrences when an appointment and the following ones get a new date.
import { createInputError } from '@crewdocket/domain/errors';
import { movePattern } from '@crewdocket/domain/rules/repeat';
import { addCalendarDays, countDaysBetween, getWeekday } from '@crewdocket/domain/rules/zonedTime';
import type { RepeatPattern } from '@crewdocket/domain/schemas/series';
import { isEqual, partition } from 'es-toolkit';

import { assertDateCount, type SeriesEnd } from './dates';
import type { Occurrence, Slot } from './occurrence';
import type { SeriesTail } from './queries';
import {
  changeEnd,
  changePattern,
  listSlots,
  partitionOccurrences,
  pickEnd,
  type Placement,
} from './ruleChange';
import { getPeriodKey, isWithinWeek, matchInOrder } from './slotMatching';

/** Moves every occurrence, so that the series keeps their number unless `newEnd` changes it. */
function moveAll(tail: SeriesTail, first: Slot, newEnd?: SeriesEnd): Placement {
  const [regular, leftovers] = partitionOccurrences(tail);
  const limit = newEnd ?? { count: regular.length };
  const slots = listSlots(first, limit, tail.horizonDate);
  if (slots.length !== regular.length) {
    assertDateCount(slots.length, limit, 1);
  }
  const end = newEnd ?? { endless: tail.rule.endless };
  return { ...matchInOrder(regular, leftovers, slots), end };
}

/** Moves one weekday of several, and leaves the appointments on the others where they are. */
function moveWeekday(tail: SeriesTail, { date, pattern }: Slot, newEnd?: SeriesEnd): Placement {
  const { anchor, rule } = tail;
  const { unit, interval } = pattern;
  // A pattern cannot have some of its weekdays in one week, and the others in the next.
  if (interval > 1 && getPeriodKey(date, unit) !== getPeriodKey(anchor.date, unit)) {
    throw createInputError({ startsAt: `Choose a day in the same ${unit} as this visit` });
  }
  const dayCount = countDaysBetween(anchor.date, date);
  const [onWeekday, others] = partition(
    tail.occurrences.slice(1),
    (each) => each.isInPattern && getWeekday(each.date) === getWeekday(anchor.date),
  );
  const moved = onWeekday.map((each) => ({ ...each, date: addCalendarDays(each.date, dayCount) }));
  // The end follows the weekday's last appointment, which would otherwise fall beyond it.
  const lastDate = moved.at(-1)?.date ?? date;
  const until = rule.until !== undefined && rule.until < lastDate ? lastDate : rule.until;
  return changePattern(
    { ...tail, occurrences: [anchor, ...others, ...moved] },
    { date: date < anchor.date ? date : anchor.date, pattern },
    date,
    newEnd ?? { ...pickEnd(rule), until },
  );
}

function moveInAnchorPattern(tail: SeriesTail, date: string, newEnd?: SeriesEnd): Placement {
  const { anchor } = tail;
  const pattern = movePattern(anchor.pattern, date, getWeekday(anchor.date));
  const isOneWeekdayMoved =
    (pattern.weekdays?.length ?? 0) > 1 &&
    !isEqual(pattern, anchor.pattern) &&
    isWithinWeek(anchor.date, date);
  return isOneWeekdayMoved
    ? moveWeekday(tail, { date, pattern }, newEnd)
    : moveAll(tail, { date, pattern }, newEnd);
}

/** The parts of a pattern that do not follow from its first date. */
function getFrequency({ unit, interval, weekdays = [] }: RepeatPattern) {
  return { unit, interval, weekdays: weekdays.length > 1 ? weekdays : [] };
}

/** From `next` on, the series keeps its frequency, and moves only if it is on the same weekday. */
function moveInTwoPatterns(tail: SeriesTail, date: string, next: Occurrence): Placement {
  const { anchor, occurrences, rule } = tail;
  const isNextMoved =
    next.pattern.unit === 'week' && getWeekday(next.date) === getWeekday(anchor.date);
  const dayCount = isNextMoved ? countDaysBetween(anchor.date, date) : 0;
  const until = addCalendarDays(next.date, Math.max(dayCount, 0) - 1);
  if (date > until) {
    throw createInputError({ startsAt: 'Choose a day before the series changes its pattern' });
  }

  const [earlier, later] = partition(occurrences, ({ position }) => position < next.position);
  const { slots } = moveInAnchorPattern({ ...tail, occurrences: earlier }, date, { until });
  const earlierDates = [...slots.values()].map((slot) => slot.date);
  const laterTail = { ...tail, anchor: next, occurrences: later, earlierDates };
  const rest = isNextMoved
    ? moveDates(laterTail, addCalendarDays(next.date, dayCount))
    : changeEnd(laterTail, pickEnd(rule));
  return { ...rest, slots: new Map([...slots, ...rest.slots]) };
}

/** With `newEnd` the manager has stated the whole rule, which replaces any later pattern. */
export function moveDates(tail: SeriesTail, newDate: string, newEnd?: SeriesEnd): Placement {
  const frequency = getFrequency(tail.anchor.pattern);
  const next = tail.occurrences.find(
    ({ isInPattern, pattern }) => isInPattern && !isEqual(getFrequency(pattern), frequency),
  );
  return next === undefined || newEnd !== undefined
    ? moveInAnchorPattern(tail, newDate, newEnd)
    : moveInTwoPatterns(tail, newDate, next);
}
