import { millisecondsInHour } from 'date-fns/constants';

import { createInputError } from '../errors';
import { isClosedStatus } from './workStatus';
import type { TimeRange } from '../schemas/query';
import type { TimeEntry } from '../schemas/timeEntry';

const LEFT_RUNNING_AFTER_MS = 12 * millisecondsInHour;

/** True for a clock that has run for over 12 hours, or runs on a closed or deleted appointment. */
export function isClockLeftRunning(entry: TimeEntry, now: Date): boolean {
  if (entry.stoppedAt !== null) {
    return false;
  }
  const isJobOver = entry.appointmentStatus === null || isClosedStatus(entry.appointmentStatus);
  return isJobOver || now.getTime() - Date.parse(entry.startedAt) > LEFT_RUNNING_AFTER_MS;
}

/** True for an uncorrected entry of over 12 hours, such as one that the next day's Start ended. */
export function isOverlongEntry({ startedAt, stoppedAt, correctedAt }: TimeEntry): boolean {
  if (stoppedAt === null || correctedAt !== null) {
    return false;
  }
  return Date.parse(stoppedAt) - Date.parse(startedAt) > LEFT_RUNNING_AFTER_MS;
}

export function isCrossingPeriodEdge({ startedAt, stoppedAt }: TimeEntry, period: TimeRange) {
  return startedAt < period.from || (stoppedAt !== null && stoppedAt > period.to);
}

/** Returns the corrected times, or throws a field error. A correction always stops the clock. */
export function validateCorrectedTimes(
  { startedAt, stoppedAt }: Pick<TimeEntry, 'startedAt' | 'stoppedAt'>,
  now: Date,
) {
  if (stoppedAt === null) {
    throw createInputError({ stoppedAt: 'Enter the time at which the work ended' });
  }
  if (stoppedAt < startedAt) {
    throw createInputError({ stoppedAt: 'The end must be later than the start' });
  }
  if (new Date(stoppedAt) > now) {
    throw createInputError({ stoppedAt: 'The end cannot be in the future' });
  }
  return { startedAt, stoppedAt };
}
