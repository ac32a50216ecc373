import { createApiError } from '../errors';
import type { Activity, ActivityStatus } from '../schemas/activity';
import type { Appointment, AppointmentStatus, AppointmentSummary } from '../schemas/appointment';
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

export function getScheduledAt(item: AppointmentSummary | Activity): string {
  return 'startsAt' in item ? item.startsAt : item.dueAt;
}

export function getDeadline(item: AppointmentSummary | Activity): string {
  return 'endsAt' in item ? item.endsAt : item.dueAt;
}

export function isOverdue(item: AppointmentSummary | Activity, now: Date): boolean {
  return !isClosedStatus(item.status) && new Date(getDeadline(item)) < now;
}
