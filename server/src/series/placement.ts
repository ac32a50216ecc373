// Which date each occurrence gets when a series' date, pattern or end changes from `anchor` on.
import { completePattern, movePattern } from '@crewdocket/domain/rules/repeat';
import { getWeekday, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { RepeatPattern, RepeatRule } from '@crewdocket/domain/schemas/series';
import { isEqual } from 'es-toolkit';

import { moveDates } from './dateMove';
import { expandPattern } from './dates';
import type { SeriesTail } from './queries';
import { changeEnd, changePattern, pickEnd, type Placement } from './ruleChange';

interface PlacementRequest {
  /** Set when the anchor's date was edited. */
  newDate: string | undefined;
  rule: RepeatRule | undefined;
}

/** The anchor's planned date, unless `pattern` fits only the date to which it was moved. */
function chooseFirstDate({ anchor, appointment, timeZone }: SeriesTail, pattern: RepeatPattern) {
  const dates = [anchor.date, toCalendarDate(appointment.startsAt, timeZone)];
  const isInPattern = (date: string) => expandPattern(pattern, date, { count: 1 }).includes(date);
  return dates.find(isInPattern) ?? anchor.date;
}

/** Undefined when no date changes. */
export function placeOccurrences(
  tail: SeriesTail,
  { newDate, rule }: PlacementRequest,
): Placement | undefined {
  const { anchor } = tail;
  const movedPattern = newDate
    ? movePattern(anchor.pattern, newDate, getWeekday(anchor.date))
    : anchor.pattern;
  const pattern = rule ? completePattern(rule, newDate ?? anchor.date) : movedPattern;
  const newEnd = rule && !isEqual(pickEnd(rule), pickEnd(tail.rule)) ? pickEnd(rule) : undefined;

  if (!isEqual(pattern, movedPattern) || (newEnd && !anchor.isInPattern)) {
    const date = newDate ?? chooseFirstDate(tail, pattern);
    return changePattern(tail, { date, pattern }, date, newEnd ?? pickEnd(tail.rule));
  }
  if (newDate === undefined) {
    return newEnd && changeEnd(tail, newEnd);
  }
  return moveDates(tail, newDate, newEnd);
}
