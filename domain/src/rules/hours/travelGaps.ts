import { millisecondsInDay } from 'date-fns/constants';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { buildEntry, deriveId, isOccupyingTime, type DerivedEntry } from './derivedEntry';
import { countMinutes, countSharedMinutes, toRange } from './minutes';
import type { ClockFact } from '../../schemas/clockFact';

/** Any large constant: a small one could turn one id of a client's sequence into the next. */
const GAP_ID_OFFSET = 2 ** 47;

/** The longest gap that counts as travel at `instant`. Zero when the company counts none. */
export function getMaxGapMinutes(facts: readonly ClockFact[], instant: string): number {
  const startedRules = facts
    .filter((fact) => fact.type === 'travel_rule')
    .filter(({ startsAt }) => startsAt <= instant);
  return maxBy(startedRules, ({ startsAt }) => Date.parse(startsAt))?.maxGapMinutes ?? 0;
}

function buildGapEntry(previous: DerivedEntry, next: DerivedEntry): DerivedEntry | undefined {
  const isBetweenAppointments =
    previous.kind === 'work' &&
    next.kind === 'work' &&
    previous.appointmentId !== next.appointmentId;
  if (!isBetweenAppointments || previous.state !== 'counted' || previous.stoppedAt === null) {
    return undefined;
  }
  // An entry that is moved to another day must not take the id of its earlier gap's correction.
  const dayIndex = Math.floor(Date.parse(next.startedAt) / millisecondsInDay);
  return buildEntry(next, {
    id: deriveId(next.id, GAP_ID_OFFSET + dayIndex),
    kind: 'travel',
    note: '',
    origin: 'gap',
    state: 'counted',
    startedAt: previous.stoppedAt,
    stoppedAt: next.startedAt,
    replacedFrom: previous.stoppedAt,
  });
}

/** The gaps between `entries` that the company's rule counts, unless a manager decided otherwise. */
export function listGapEntries(entries: DerivedEntry[], facts: ClockFact[]): DerivedEntry[] {
  const rules = facts.filter(({ type }) => type === 'travel_rule');
  // Declining time that was added on a phone says nothing about the gap around it.
  const deletedTravel = entries.filter(
    ({ kind, state, origin }) => kind === 'travel' && state === 'deleted' && origin !== 'phone',
  );
  const entryIds = new Set(entries.map(({ id }) => id));

  function isCounted(gap: DerivedEntry): boolean {
    const minutes = countMinutes(toRange(gap));
    const isOverruled =
      entryIds.has(gap.id) ||
      deletedTravel.some((entry) => countSharedMinutes(toRange(entry), toRange(gap)) > 0);
    return minutes > 0 && minutes <= getMaxGapMinutes(rules, gap.startedAt) && !isOverruled;
  }

  const timeline = sortBy(
    entries.filter((entry) => isOccupyingTime(entry) && countMinutes(toRange(entry)) > 0),
    ['startedAt'],
  );
  return timeline.flatMap((next, index) => {
    const previous = timeline[index - 1];
    const gap = previous && buildGapEntry(previous, next);
    return gap && isCounted(gap) ? gap : [];
  });
}
