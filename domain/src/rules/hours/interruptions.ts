// A person has one clock, but two phones that are offline each run their own. When a tap on one
// ends the other's clock early, the rest of that clock's time would be lost without a trace.
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { buildEntry, deriveId, type DerivedEntry } from './derivedEntry';
import { countMinutes, isOverlong, subtractRanges, TOLERANCE_MINUTES, toRange } from './minutes';
import { listTaps, pairTaps, type TapSpan } from './taps';
import type { ClockFact } from '../../schemas/clockFact';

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

/** The time for which a phone's clock ran and which none of `spans` covers, as proposals. */
export function listInterruptedEntries(
  facts: readonly ClockFact[],
  spans: TapSpan[],
): DerivedEntry[] {
  const interruptedSpans = listPhoneSpans(facts).filter((span) => wasInterrupted(span, spans));
  return interruptedSpans.flatMap((span) =>
    subtractRanges(toRange(span), spans.map(toRange))
      .filter((range) => countMinutes(range) > TOLERANCE_MINUTES)
      .map(({ from, to }) =>
        buildEntry(span.start, {
          id: deriveId(span.start.entryId, Date.parse(from)),
          origin: 'phone',
          state: 'proposed',
          flag: 'two_phones',
          startedAt: from,
          stoppedAt: to,
        }),
      ),
  );
}
