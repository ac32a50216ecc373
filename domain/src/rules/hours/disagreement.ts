// A correction stands, but taps that arrive after it may tell the manager something new.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { countSharedMinutes, TOLERANCE_MINUTES, toRange } from './minutes';
import type { TapSpan } from './taps';
import type { Correction } from '../../schemas/clockFact';
import type { EntryTimes } from '../../schemas/timeEntry';

type CorrectedTime = EntryTimes & Pick<Correction, 'state' | 'replacedTapId'>;

/** The span that `correction` replaces, and those whose time it covers. */
export function listRelatedSpans(correction: CorrectedTime, spans: TapSpan[]): TapSpan[] {
  const isCovered = (span: TapSpan) =>
    correction.state !== 'deleted' &&
    countSharedMinutes(toRange(correction), toRange(span)) > TOLERANCE_MINUTES;
  return spans.filter((span) => span.start.id === correction.replacedTapId || isCovered(span));
}

/** Leaves out a cutoff or next start, which says nothing about when the work ended. */
export function listSpanTapIds({ start, end }: TapSpan): string[] {
  return end?.type === 'stop' ? [start.id, end.id] : [start.id];
}

function isNear(first: string | null, second: string): boolean {
  return first !== null && Math.abs(differenceInMinutes(first, second)) <= TOLERANCE_MINUTES;
}

/** The phone's version of a corrected entry. Empty unless it is both new and different. */
export function listDisagreeingTimes(correction: Correction, spans: TapSpan[]): EntryTimes[] {
  const isNew = (span: TapSpan) =>
    listSpanTapIds(span).some((id) => !correction.seenTapIds.includes(id));
  const isDifferent = ({ startedAt, stoppedAt }: TapSpan) =>
    !isNear(startedAt, correction.startedAt) || !isNear(stoppedAt, correction.stoppedAt);

  const relatedSpans = listRelatedSpans(correction, spans);
  return relatedSpans.some((span) => isNew(span) && isDifferent(span))
    ? relatedSpans.map(({ startedAt, stoppedAt }) => ({ startedAt, stoppedAt }))
    : [];
}
