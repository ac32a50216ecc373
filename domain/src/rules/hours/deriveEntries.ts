import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { omit } from 'es-toolkit/object/omit';

import { buildEntry, deriveId, type DerivedEntry } from './derivedEntry';
import { listDisagreeingTimes } from './disagreement';
import { listInterruptedEntries } from './interruptions';
import { countSharedMinutes, isOverlong, subtractRanges, toEntryTimes, toRange } from './minutes';
import { listTaps, pairTaps, type TapSpan } from './taps';
import { listGapEntries } from './travelGaps';
import type { ClockFact, Correction, Tap } from '../../schemas/clockFact';
import type { TimeRange } from '../../schemas/query';

/** The parts of `span` that `correction` replaces or covers. */
function listRemovedRanges(span: TapSpan, correction: Correction): TimeRange[] {
  const { replacedTapId, replacedFrom, replacedTo, state } = correction;
  const ranges: TimeRange[] = [];
  if (replacedTapId === span.start.id && replacedFrom !== null) {
    ranges.push(toRange({ startedAt: replacedFrom, stoppedAt: replacedTo }));
  }
  if (state !== 'deleted' && countSharedMinutes(toRange(span), toRange(correction)) > 0) {
    ranges.push(toRange(correction));
  }
  return ranges;
}

function getSpanStatus(span: TapSpan): Pick<DerivedEntry, 'state' | 'flag'> {
  if (isOverlong(span)) {
    return { state: 'unconfirmed', flag: 'overlong' };
  }
  if (span.end?.type === 'cutoff') {
    return { state: 'counted', flag: 'cut_off' };
  }
  const isDoubtful = span.start.isTimeDoubtful || span.end?.isTimeDoubtful;
  return { state: 'counted', flag: isDoubtful ? 'doubtful_time' : null };
}

/** One entry for each part of `span` that the corrections leave. */
function buildSpanEntries(span: TapSpan, corrections: Correction[]): DerivedEntry[] {
  const removedRanges = corrections.flatMap((correction) => listRemovedRanges(span, correction));
  const parts = subtractRanges(toRange(span), removedRanges);

  const { entryId } = span.start;
  const isEntryIdFree = corrections.every(({ id }) => id !== entryId);
  const { state, flag } = getSpanStatus(span);
  return parts.map(toEntryTimes).map(({ startedAt, stoppedAt }, index) =>
    buildEntry(span.start, {
      id: index === 0 && isEntryIdFree ? entryId : deriveId(entryId, Date.parse(startedAt)),
      origin: 'clock',
      state: stoppedAt === null ? 'running' : state,
      flag,
      startedAt,
      stoppedAt,
      replacedTapId: span.start.id,
      replacedFrom: startedAt,
      replacedTo: stoppedAt === span.stoppedAt ? null : stoppedAt,
    }),
  );
}

function buildCorrectedEntry(correction: Correction, spans: TapSpan[]): DerivedEntry {
  const phoneTimes = listDisagreeingTimes(correction, spans);
  const flag = phoneTimes.length > 0 ? 'phone_disagrees' : null;
  // Release 1.1.0 counted an overlong entry without asking, and its totals must not change.
  const isUnconfirmed =
    correction.state === 'unconfirmed' ||
    (correction.correctedAt === null && isOverlong(correction));
  return {
    ...omit(correction, ['type', 'seenTapIds']),
    phoneTimes,
    flag: flag ?? (isUnconfirmed ? 'overlong' : null),
  };
}

function buildProposedEntry(proposal: Tap): DerivedEntry {
  return buildEntry(proposal, {
    id: proposal.entryId,
    origin: 'phone',
    state: 'proposed',
    flag: 'proposed',
    startedAt: proposal.at,
    stoppedAt: proposal.endedAt ?? proposal.at,
  });
}

/**
 * One person's time entries in time order. The result depends on neither the order of `facts` nor
 * repeats among them, and every correction appears in it with exactly its own times.
 */
export function deriveEntries(receivedFacts: readonly ClockFact[]): DerivedEntry[] {
  const facts = uniqBy(receivedFacts, ({ type, id }) => `${type} ${id}`);
  const spans = pairTaps(facts);
  const corrections = facts.filter((fact) => fact.type === 'correction');
  const correctedIds = new Set(corrections.map(({ id }) => id));
  const proposals = [
    ...listTaps(facts, 'proposal').map(buildProposedEntry),
    ...listInterruptedEntries(facts, spans),
  ];

  const entries = [
    ...spans.flatMap((span) => buildSpanEntries(span, corrections)),
    ...corrections.map((correction) => buildCorrectedEntry(correction, spans)),
    ...proposals.filter(({ id }) => !correctedIds.has(id)),
  ];
  return sortBy([...entries, ...listGapEntries(entries, facts)], ['startedAt', 'id']);
}

export function findRunningEntry(entries: readonly DerivedEntry[]): DerivedEntry | undefined {
  return entries.find(({ state }) => state === 'running');
}
