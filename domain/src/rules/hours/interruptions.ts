// A person has one clock, but two phones that are offline each run their own. When a tap on one
// ends the other's clock early, the rest of that clock's time would be lost without a trace.
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { buildEntry, deriveId, type DerivedEntry } from './derivedEntry';
import { countMinutes, isOverlong, subtractRanges, TOLERANCE_MINUTES, toRange } from './minutes';
import { listTaps, pairTaps, type TapSpan } from './taps';
import type { ClockFact, Correction } from '../../schemas/clockFact';
import type { TimeRange } from '../../schemas/query';

/** The spans as each phone's own taps describe them. Empty unless there are several phones. */
function listPhoneSpans(facts: readonly ClockFact[]): TapSpan[] {
  const taps = listTaps(facts, 'start', 'stop');
  const deviceIds = uniq(compact(taps.map(({ deviceId }) => deviceId)));
  return deviceIds.length < 2
    ? []
    : deviceIds.flatMap((id) => pairTaps(taps.filter(({ deviceId }) => deviceId === id)));
}

/** False for a clock that was started on one phone and stopped only on the other. */
function wasInterrupted(phoneSpan: TapSpan, spans: TapSpan[]): boolean {
  const end = spans.find(({ start }) => start === phoneSpan.start)?.end;
  const isEndedElsewhere = Boolean(end?.deviceId) && end?.deviceId !== phoneSpan.start.deviceId;
  const hasOwnEnd = phoneSpan.end !== undefined && !isOverlong(phoneSpan);
  return isEndedElsewhere && hasOwnEnd && (end?.type === 'start' || phoneSpan.end?.type === 'stop');
}

/** What `correction` covers, and what it was before a manager shortened, moved or declined it. */
function listDecidedRanges(correction: Correction): TimeRange[] {
  const { state, replacedFrom: from, replacedTo: to } = correction;
  return compact([state !== 'deleted' && toRange(correction), from && to && { from, to }]);
}

/** The time for which a phone's clock ran and which no span or correction covers, as proposals. */
export function listInterruptedEntries(
  facts: readonly ClockFact[],
  spans: TapSpan[],
): DerivedEntry[] {
  const interruptedSpans = listPhoneSpans(facts).filter((span) => wasInterrupted(span, spans));
  const corrections = facts.filter((fact) => fact.type === 'correction');
  return interruptedSpans.flatMap((span) =>
    subtractRanges(toRange(span), [
      ...spans.map(toRange),
      ...corrections.flatMap(listDecidedRanges),
    ])
      .filter((range) => countMinutes(range) > TOLERANCE_MINUTES)
      .map(({ from, to }) =>
        buildEntry(span.start, {
          id: deriveId(span.start.entryId, Date.parse(from)),
          origin: 'phone',
          state: 'proposed',
          flag: 'two_phones',
          startedAt: from,
          stoppedAt: to,
          replacedFrom: from,
          replacedTo: to,
        }),
      ),
  );
}
