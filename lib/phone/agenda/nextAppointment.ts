import type { Translator } from '@crewdocket/domain/i18n/translator';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sortBy } from 'es-toolkit/array/sortBy';

import { findAssignee, getClockStart } from './assignees';
import { formatRunningTime, formatShortDuration } from './durationText';

/**
 * The appointment with the user's running clock, or else the one that they have to start next. That
 * is the one whose start is nearest, so a few minutes' delay does not skip an appointment.
 */
export function findNextAppointment<Item extends Appointment>(
  appointments: readonly Item[],
  userId: string,
  now: Date,
): Item | undefined {
  const openAppointments = appointments.filter(({ status }) => !isClosedStatus(status));
  const runningAppointment = openAppointments.find((item) => getClockStart(item, userId) !== null);
  const remainingAppointments = openAppointments.filter(({ endsAt }) => new Date(endsAt) > now);
  const [nextAppointment] = sortBy(remainingAppointments, [
    (item) => Boolean(findAssignee(item, userId)?.startedAt),
    ({ startsAt }) => Math.abs(Date.parse(startsAt) - now.getTime()),
  ]);
  return runningAppointment ?? nextAppointment;
}

export function describeNextAppointment(
  appointment: Appointment,
  userId: string,
  now: Date,
  translator: Translator,
): string {
  const { formatMessage } = translator;
  const clockStartedAt = getClockStart(appointment, userId);
  if (clockStartedAt !== null) {
    return formatMessage('agenda.working', {
      duration: formatRunningTime(clockStartedAt, now, translator),
    });
  }
  const minutesToStart = differenceInMinutes(appointment.startsAt, now, { roundingMethod: 'ceil' });
  return minutesToStart > 0
    ? formatMessage('agenda.nextIn', { duration: formatShortDuration(minutesToStart, translator) })
    : formatMessage('agenda.now');
}
