import type { Translator } from '@crewdocket/domain/i18n/translator';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { sortBy } from 'es-toolkit/array/sortBy';

import { findAssignee, getClockStart } from './assignees';

/** "25 min", "2 h" or "2 h 5 min". */
export function formatShortDuration(minuteCount: number, { formatMessage }: Translator): string {
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  if (hours === 0) {
    return formatMessage('hours.minutes', { minutes });
  }
  return minutes === 0
    ? formatMessage('hours.hours', { hours })
    : formatMessage('hours.hoursAndMinutes', { hours, minutes });
}

export function formatRunningTime(
  clockStartedAt: string,
  now: Date,
  translator: Translator,
): string {
  // `now` is updated periodically, so it can precede a Start that was just tapped.
  return formatShortDuration(Math.max(0, differenceInMinutes(now, clockStartedAt)), translator);
}

/**
 * The appointment with the user's running clock, or else the one that they have to start next. That
 * is the one whose start is nearest, so a few minutes' delay does not skip an appointment.
 */
export function findNextJob<Item extends Appointment>(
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

export function describeNextJob(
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
