// Turns a manager's decision about an entry into the fact that is stored.
import { max } from 'date-fns/max';
import { omit } from 'es-toolkit/object/omit';

import { buildEntry, isOccupyingTime, type DerivedEntry } from './derivedEntry';
import { deriveEntries } from './deriveEntries';
import { listRelatedSpans, listSpanTapIds } from './disagreement';
import { isOverlong } from './minutes';
import { pairTaps } from './taps';
import { assertNoOverlap, assertValidSubject, validateTimes } from './validation';
import type { ClockFact, Correction } from '../../schemas/clockFact';
import type { TimeEntryFields } from '../../schemas/timeEntry';

/** The facts around the entry that had arrived by `now`. */
interface CorrectionContext {
  facts: readonly ClockFact[];
  now: Date;
}

function toCorrection(
  entry: DerivedEntry & Pick<Correction, 'state' | 'stoppedAt'>,
  { facts, now }: CorrectionContext,
): Correction {
  return {
    ...omit(entry, ['flag', 'phoneTimes']),
    type: 'correction',
    // A corrected gap no longer follows its neighbours.
    origin: entry.origin === 'gap' ? 'office' : entry.origin,
    correctedAt: now.toISOString(),
    seenTapIds: listRelatedSpans(entry, pairTaps(facts)).flatMap(listSpanTapIds),
  };
}

/** Also ends a running entry, accepts a proposed one and restores a deleted one. */
export function buildCorrection(
  entry: DerivedEntry,
  { isLengthConfirmed = false, ...fields }: Partial<TimeEntryFields>,
  context: CorrectionContext,
): Correction {
  const edited = { ...entry, ...fields };
  assertValidSubject(edited);
  const times = validateTimes(edited, context.now);

  const hasSameTimes = times.startedAt === entry.startedAt && times.stoppedAt === entry.stoppedAt;
  if (!hasSameTimes || !isOccupyingTime(entry)) {
    const otherEntries = deriveEntries(context.facts).filter(({ id }) => id !== entry.id);
    assertNoOverlap(times, otherEntries);
  }

  const isCounted =
    !isOverlong(times) || isLengthConfirmed || (hasSameTimes && entry.state === 'counted');
  const state = isCounted ? 'counted' : 'unconfirmed';
  return toCorrection({ ...edited, ...times, state }, context);
}

export function buildAddition(
  id: string,
  fields: TimeEntryFields,
  context: CorrectionContext,
): Correction {
  const { kind, startedAt, stoppedAt } = fields;
  const subject = { kind, appointmentId: null, note: '', title: '', client: '' };
  const entry = buildEntry(subject, {
    id,
    origin: 'office',
    state: 'proposed',
    startedAt,
    stoppedAt,
  });
  return buildCorrection(entry, fields, context);
}

/** Also ends a running entry. */
export function buildDeletion(entry: DerivedEntry, context: CorrectionContext): Correction {
  const stoppedAt = entry.stoppedAt ?? max([entry.startedAt, context.now]).toISOString();
  return toCorrection({ ...entry, stoppedAt, state: 'deleted' }, context);
}
