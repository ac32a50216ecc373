import { createApiError } from '../errors';
import type { Activity, ActivityStatus } from '../schemas/activity';
import type { Appointment, AppointmentStatus, AppointmentSummary } from '../schemas/appointment';
import type { TimeRange } from '../schemas/query';
import type { ClientType } from '../schemas/session';
import type { TemplateField } from '../schemas/template';

type WorkStatus = AppointmentStatus | ActivityStatus;

export function isClosedStatus(status: WorkStatus): boolean {
  return status === 'done' || status === 'cancelled';
}

/** Phones only move work forward. Cancelling and reopening require the console. */
export function assertStatusAllowed(requested: WorkStatus, client: ClientType): void {
  const isForward = requested === 'in_progress' || requested === 'done';
  if (client === 'phone' && !isForward) {
    throw createApiError('forbidden', { message: 'Only the office can cancel or reopen work.' });
  }
}

/** The resulting status. A phone's request may arrive late, so it never alters closed work. */
export function resolveAppointmentStatus(
  current: AppointmentStatus,
  requested: AppointmentStatus,
  client: ClientType,
): AppointmentStatus {
  return client === 'phone' && isClosedStatus(current) ? current : requested;
}

export function isReportRequiredForDone(
  appointment: Pick<Appointment, 'hasReport'>,
  currentTemplateFields: readonly TemplateField[],
): boolean {
  return !appointment.hasReport && currentTemplateFields.some((field) => field.required);
}

export function assertDoneAllowed(
  appointment: Pick<Appointment, 'hasReport'>,
  currentTemplateFields: readonly TemplateField[],
): void {
  if (isReportRequiredForDone(appointment, currentTemplateFields)) {
    throw createApiError('report_required');
  }
}

export function getScheduledAt(item: AppointmentSummary | Activity): string {
  return 'startsAt' in item ? item.startsAt : item.dueAt;
}

export function getDeadline(item: AppointmentSummary | Activity): string {
  return 'endsAt' in item ? item.endsAt : item.dueAt;
}

/** True for an appointment that overlaps the half-open range, and an activity that is due in it. */
export function isInRange(item: AppointmentSummary | Activity, { from, to }: TimeRange): boolean {
  const reachesRange = 'endsAt' in item ? item.endsAt > from : item.dueAt >= from;
  return reachesRange && getScheduledAt(item) < to;
}

/** The work of some days, with what is under way or left over from before them. */
export function isWorkNeededIn(item: AppointmentSummary | Activity, range: TimeRange): boolean {
  const isLeftOver = !isClosedStatus(item.status) && getScheduledAt(item) < range.from;
  return isInRange(item, range) || isLeftOver || item.status === 'in_progress';
}

export function isOverdue(item: AppointmentSummary | Activity, now: Date): boolean {
  return !isClosedStatus(item.status) && new Date(getDeadline(item)) < now;
}
