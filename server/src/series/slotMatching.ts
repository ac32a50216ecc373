// Which of the existing occurrences takes which date of a new rule.
import { countDaysBetween, getWeekStartDate } from '@crewdocket/domain/rules/zonedTime';
import type { RepeatPattern } from '@crewdocket/domain/schemas/series';
import { daysInWeek } from 'date-fns/constants';
import { memoize, sortBy } from 'es-toolkit';

import { getAlterableAppointment, type Occurrence, type Slot } from './occurrence';

const MONDAY = 1;

export interface SlotMatches {
  /** By occurrence id. An occurrence with no entry no longer fits the rule. */
  slots: Map<string, Slot>;
  /** The slots that no occurrence has taken. */
  openSlots: Slot[];
}

interface Candidate {
  occurrence: Occurrence;
  slot: Slot;
}

/** Equal for the dates of one year, one month, or for shorter units one week from Monday. */
export function getPeriodKey(date: string, unit: RepeatPattern['unit']): string {
  if (unit === 'year') {
    return date.slice(0, 4);
  }
  return unit === 'month' ? date.slice(0, 7) : getWeekStartDate(date, MONDAY);
}

function listCandidates(
  occurrences: Occurrence[],
  slots: Slot[],
  isMatch: (occurrenceDate: string, slotDate: string) => boolean,
): Candidate[] {
  return occurrences.flatMap((occurrence) =>
    slots
      .filter(({ date }) => isMatch(occurrence.date, date))
      .map((slot) => ({ occurrence, slot })),
  );
}

/** Accepts each of `candidates` in turn, unless its occurrence or its slot is taken. */
function acceptCandidates(candidates: Candidate[], slots: Slot[]): SlotMatches {
  const takenSlots = new Map<string, Slot>();
  const openSlots = new Set(slots);
  for (const { occurrence, slot } of candidates) {
    if (!takenSlots.has(occurrence.id) && openSlots.has(slot)) {
      takenSlots.set(occurrence.id, slot);
      openSlots.delete(slot);
    }
  }
  return { slots: takenSlots, openSlots: [...openSlots] };
}

function isSameDate(date: string, otherDate: string): boolean {
  return date === otherDate;
}

export function isWithinWeek(date: string, otherDate: string): boolean {
  return Math.abs(countDaysBetween(date, otherDate)) < daysInWeek;
}

function isPlanned(occurrence: Occurrence): boolean {
  return getAlterableAppointment(occurrence)?.status === 'planned';
}

/**
 * The first of `regular` takes the first slot, and so on. One of `leftovers`, which an earlier rule
 * had no date for, takes a remaining slot on its own date.
 */
export function matchInOrder(
  regular: Occurrence[],
  leftovers: Occurrence[],
  slots: Slot[],
): SlotMatches {
  const inOrder = regular.flatMap((occurrence, index) => {
    const slot = slots[index];
    return slot ? { occurrence, slot } : [];
  });
  return acceptCandidates([...inOrder, ...listCandidates(leftovers, slots, isSameDate)], slots);
}

/**
 * Each occurrence keeps its date if it can. Otherwise it takes the nearest one in its period, or
 * one within a week. Of several occurrences on one date, the first in `occurrences` keeps it.
 */
export function matchByDate(
  occurrences: Occurrence[],
  slots: Slot[],
  unit: RepeatPattern['unit'],
): SlotMatches {
  const onSameDate = listCandidates(occurrences, slots, isSameDate);
  const { slots: keptSlots, openSlots } = acceptCandidates(onSameDate, slots);
  const movable = occurrences.filter(({ id, isInPattern }) => isInPattern && !keptSlots.has(id));

  const getKey = memoize((date: string) => getPeriodKey(date, unit));
  // A deleted or cancelled appointment leaves its new date empty, so the planned ones choose first.
  const inSamePeriod = sortBy(
    listCandidates(movable, openSlots, (date, slotDate) => getKey(date) === getKey(slotDate)),
    [
      ({ occurrence }) => !isPlanned(occurrence),
      ({ occurrence, slot }) => Math.abs(countDaysBetween(occurrence.date, slot.date)),
    ],
  );
  const withinWeek = listCandidates(movable.filter(isPlanned), openSlots, isWithinWeek);
  return acceptCandidates([...onSameDate, ...inSamePeriod, ...withinWeek], slots);
}
