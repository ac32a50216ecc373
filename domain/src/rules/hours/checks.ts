import { formatHours } from './entryText';
import { countMinutes, isOverlong, toRange } from './minutes';
import type { HoursCheck } from '../../schemas/hoursCheck';
import type { TimeEntry } from '../../schemas/timeEntry';
import { isClosedStatus } from '../workStatus';

export const CHECK_TITLES: Record<HoursCheck['reason'], string> = {
  left_running: 'Clock still running, and not counted',
  overlong: 'Clock ran for over 12 hours',
  cut_off: 'Clock ran until the person lost access',
  doubtful_time: 'The phone’s clock was wrong, and these times are in doubt',
  phone_disagrees: 'The phone disagrees with a correction',
  proposed: 'Time added on a phone, and not counted yet',
  two_phones: 'Two phones were used, and this uncounted time may be work',
  no_hours: 'Done, with no hours',
  not_synced: 'The phone has not synced since the last appointment',
};

/** True for a clock that has run for over 12 hours, or runs on a closed or deleted appointment. */
export function isClockLeftRunning(entry: TimeEntry, now: Date): boolean {
  const { startedAt, stoppedAt, appointmentId, appointmentStatus } = entry;
  const isAppointmentOver =
    appointmentId !== null && (appointmentStatus === null || isClosedStatus(appointmentStatus));
  return (
    stoppedAt === null &&
    (isAppointmentOver || isOverlong({ startedAt, stoppedAt: now.toISOString() }))
  );
}

export function getCheckTitle(check: HoursCheck): string {
  if (check.reason !== 'overlong') {
    return CHECK_TITLES[check.reason];
  }
  const duration = formatHours(countMinutes(toRange(check.entry)));
  return check.entry.state === 'counted'
    ? `Clock ran for ${duration}`
    : `Clock ran for ${duration}, and is not counted`;
}
