import { isClosedStatus } from './workStatus';
import { LIMITS } from '../limits';
import type { Appointment, AppointmentStatus, AppointmentOutcome } from '../schemas/appointment';

type OutcomeFields = Pick<Appointment, 'outcome' | 'outcomeNote'>;

interface NoAccessAction {
  userId: string;
  performedAt: string;
  /** The start that the phone displayed. */
  startsAt: string;
  /** Whether the appointment was reopened after `performedAt`, which only the server knows. */
  wasReopened?: boolean;
}

export function hasOutcomeNote({ outcomeNote }: OutcomeFields, note: string): boolean {
  return `\n${outcomeNote}\n`.includes(`\n${note}\n`);
}

/** Keeps the notes of colleagues. A note that does not fit is still in the history and the request. */
export function addOutcome(
  current: OutcomeFields,
  outcome: AppointmentOutcome,
  note: string,
): OutcomeFields {
  const joinedNotes = `${current.outcomeNote}\n${note}`.trim();
  const isAdded = !hasOutcomeNote(current, note) && joinedNotes.length <= LIMITS.longTextLength;
  return {
    // `no_access` stays, because it is the reason for the cancellation.
    outcome: current.outcome === 'no_access' ? current.outcome : outcome,
    outcomeNote: isAdded ? joinedNotes : current.outcomeNote,
  };
}

/** An outcome describes how the appointment was closed, so it ends with that status. */
export function getOutcomeForStatus(before: Appointment, status: AppointmentStatus): OutcomeFields {
  const { outcome, outcomeNote } = before;
  return isClosedStatus(before.status) && status !== before.status
    ? { outcome: null, outcomeNote: '' }
    : { outcome, outcomeNote };
}

/**
 * False when a colleague has since started or finished the appointment, or the office has
 * cancelled, reassigned, postponed or reopened it.
 */
export function isNoAccessApplicable(appointment: Appointment, action: NoAccessAction): boolean {
  const { status, outcome, startsAt, assigneeIds, assignees } = appointment;
  const isPostponed = startsAt > action.startsAt && startsAt > action.performedAt;
  const hasLaterStart = assignees.some(
    ({ userId, startedAt }) =>
      userId !== action.userId && startedAt !== null && startedAt > action.performedAt,
  );
  const isSuperseded = isPostponed || hasLaterStart || action.wasReopened;
  const isStillOwn = !isClosedStatus(status) && assigneeIds.includes(action.userId);
  return outcome === 'no_access' || (isStillOwn && !isSuperseded);
}

export function applyReturnVisit(appointment: Appointment, note: string): Appointment {
  return { ...appointment, ...addOutcome(appointment, 'return_visit', note) };
}

export function applyNoAccess(
  appointment: Appointment,
  action: NoAccessAction & { note: string },
): Appointment {
  return isNoAccessApplicable(appointment, action)
    ? { ...appointment, ...addOutcome(appointment, 'no_access', action.note), status: 'cancelled' }
    : appointment;
}
