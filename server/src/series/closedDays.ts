import { randomUUID } from 'node:crypto';

import { findClosure } from '@crewdocket/domain/rules/timeOff';

import { getAlterableAppointment, hasOwnDate, type Occurrence } from './occurrence';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { listTimeOff } from '../timeOff/queries';

/** An appointment that a manager has moved, or has reopened since it was skipped, stays. */
function skipOccurrence(occurrence: Occurrence, timeZone: string): Occurrence {
  const appointment = getAlterableAppointment(occurrence);
  if (
    occurrence.isSkipped ||
    appointment?.status !== 'planned' ||
    hasOwnDate(occurrence, timeZone)
  ) {
    return occurrence;
  }
  // Cancelled and not deleted, because a deletion would also delete drafts on the phones.
  return { ...occurrence, isSkipped: true, appointment: { ...appointment, status: 'cancelled' } };
}

function resumeOccurrence(occurrence: Occurrence): Occurrence {
  const { appointment, isSkipped } = occurrence;
  if (!isSkipped) {
    return occurrence;
  }
  if (appointment === null) {
    return { ...occurrence, isSkipped: false, newAppointmentId: randomUUID() };
  }
  const status = appointment.status === 'cancelled' ? 'planned' : appointment.status;
  return { ...occurrence, isSkipped: false, appointment: { ...appointment, status } };
}

/** Skips the occurrences whose series avoids their closed date, and resumes all others. */
export async function applyClosedDays(
  tx: Transaction,
  occurrences: Occurrence[],
): Promise<Occurrence[]> {
  const [firstDate, ...laterDates] = occurrences.map(({ date }) => date).sort();
  if (firstDate === undefined) {
    return [];
  }
  const { timeZone } = await getCompany(tx);
  const timeOff = await listTimeOff(tx, { firstDate, lastDate: laterDates.at(-1) ?? firstDate });
  return occurrences.map((occurrence) =>
    occurrence.skipClosedDays && findClosure(timeOff, occurrence.date)
      ? skipOccurrence(occurrence, timeZone)
      : resumeOccurrence(occurrence),
  );
}
