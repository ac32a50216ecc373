import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Appointment, AppointmentAssignee } from '@crewdocket/domain/schemas/appointment';

export function findAssignee(
  appointment: Appointment,
  userId: string,
): AppointmentAssignee | undefined {
  return appointment.assignees.find((assignee) => assignee.userId === userId);
}

/** Null while the user's clock is not running on `appointment`. */
export function getClockStart(appointment: Appointment, userId: string): string | null {
  return findAssignee(appointment, userId)?.clockStartedAt ?? null;
}

export function listOtherAssignees(
  item: Appointment | Activity,
  userId: string,
): Activity['assignees'] {
  return item.assignees.filter((assignee) => assignee.userId !== userId);
}
