import { formatCount, type Formatter } from '@crewdocket/domain/format';
import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import type { Leaver } from '@crewdocket/domain/schemas/user';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** One sentence, whose `subject` is displayed in bold. */
export interface Reminder {
  subject: string;
  detail: string;
}

export function buildGreeting(displayName: string, now: Date, timeZone: string): string {
  const { time } = toLocalDateTime(now, timeZone);
  const [firstName] = displayName.split(' ');
  if (time < '12:00') {
    return `Good morning, ${firstName}`;
  }
  return `Good ${time < '18:00' ? 'afternoon' : 'evening'}, ${firstName}`;
}

/** "5 minutes", "3 hours", "2 days", rounded down. */
export function formatElapsedTime(since: string, now: Date): string {
  const elapsedMs = now.getTime() - Date.parse(since);
  if (elapsedMs >= millisecondsInDay) {
    return formatCount(Math.floor(elapsedMs / millisecondsInDay), 'day');
  }
  if (elapsedMs >= millisecondsInHour) {
    return formatCount(Math.floor(elapsedMs / millisecondsInHour), 'hour');
  }
  return formatCount(Math.max(Math.floor(elapsedMs / millisecondsInMinute), 1), 'minute');
}

export function describeLeaver(leaver: Leaver, { formatInstant }: Formatter): Reminder {
  const { displayName, isDeleted, leftAt, unfinishedCount } = leaver;
  return {
    subject: isDeleted ? 'Someone deleted their account' : `${displayName} was deactivated`,
    detail: `on ${formatInstant(leftAt, 'dayMonthLong')} and left ${formatCount(unfinishedCount, 'unfinished item')}.`,
  };
}

export function describeWaitingDevices(
  devices: Dashboard['waitingDevices'],
  now: Date,
): Reminder | null {
  const [oldest] = devices;
  if (oldest === undefined) {
    return null;
  }
  const duration = formatElapsedTime(oldest.registeredAt, now);
  if (devices.length === 1) {
    const detail = `has been waiting for approval for ${duration}.`;
    return { subject: `${oldest.ownerName}’s phone`, detail };
  }
  const detail = `are waiting for approval, the oldest for ${duration}.`;
  return { subject: formatCount(devices.length, 'phone'), detail };
}

/** `licences` must be all expired or all still valid, earliest first. */
export function describeEndingLicences(
  licences: Dashboard['endingLicences'],
  now: Date,
  { formatInstant }: Formatter,
): Reminder | null {
  const [earliest] = licences;
  if (earliest === undefined) {
    return null;
  }
  const date = formatInstant(earliest.licenceExpiresAt, 'dayMonthLong');
  const hasExpired = new Date(earliest.licenceExpiresAt) <= now;
  if (licences.length === 1) {
    const detail = hasExpired ? `ended on ${date}, so their app is locked.` : `ends on ${date}.`;
    return { subject: `${earliest.ownerName}’s licence`, detail };
  }
  const detail = hasExpired
    ? 'have ended, so the app is locked on those phones.'
    : `end soon, the first on ${date}.`;
  return { subject: formatCount(licences.length, 'licence'), detail };
}
