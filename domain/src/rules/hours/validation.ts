import { addMinutes } from 'date-fns/addMinutes';

import { isOccupyingTime, type DerivedEntry } from './derivedEntry';
import { getSubjectText } from './entryText';
import { countSharedMinutes, toRange } from './minutes';
import { createApiError, createInputError } from '../../errors';
import { createMessage } from '../../i18n/message';
import type { Tap, TimeSubject } from '../../schemas/clockFact';
import type { EntryTimes } from '../../schemas/timeEntry';

/** Returns the times, or throws a field error. A form's clock may be a few seconds ahead. */
export function validateTimes({ startedAt, stoppedAt }: EntryTimes, now: Date) {
  if (stoppedAt === null) {
    throw createInputError({ stoppedAt: 'Enter the time at which the work ended' });
  }
  if (stoppedAt < startedAt) {
    throw createInputError({ stoppedAt: createMessage('validation.endBeforeStart') });
  }
  if (new Date(stoppedAt) > addMinutes(now, 1)) {
    throw createInputError({ stoppedAt: createMessage('validation.endInFuture') });
  }
  return { startedAt, stoppedAt };
}

export function assertValidSubject({ kind, appointmentId }: TimeSubject): void {
  if (kind === 'work' && appointmentId === null) {
    throw createInputError({ appointmentId: createMessage('validation.appointment') });
  }
  if (kind === 'other' && appointmentId !== null) {
    throw createInputError({ appointmentId: 'Other work has no appointment' });
  }
}

export function assertValidTap(tap: Tap, now: Date): void {
  assertValidSubject(tap);
  if (tap.type === 'proposal') {
    validateTimes({ startedAt: tap.at, stoppedAt: tap.endedAt }, now);
  }
}

/** Throws when `times` share a minute with one of `entries`, which would count twice. */
export function assertNoOverlap(times: EntryTimes, entries: readonly DerivedEntry[]): void {
  const overlap = entries.find(
    (entry) => isOccupyingTime(entry) && countSharedMinutes(toRange(entry), toRange(times)) > 0,
  );
  if (overlap !== undefined) {
    const message = createMessage('error.hoursOverlap', { subject: getSubjectText(overlap) });
    throw createApiError('conflict', { message });
  }
}
