import type { Translator } from '@crewdocket/domain/i18n/translator';
import type { Appointment, AppointmentAssignee } from '@crewdocket/domain/schemas/appointment';

import { formatPersonName } from '../personName';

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

export function listColleagueNames(
  { assignees }: { assignees: Pick<AppointmentAssignee, 'userId' | 'displayName'>[] },
  userId: string,
  translator: Translator,
): string[] {
  return assignees
    .filter((assignee) => assignee.userId !== userId)
    .map(({ displayName }) => formatPersonName(displayName, translator));
}
