import type { Formatter } from '@crewdocket/domain/format';
import { coversWholeDate, getTimesOnDate } from '@crewdocket/domain/rules/timeOff';
import { DELETED_USER_NAME } from '@crewdocket/domain/schemas/account';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import type { User } from '@crewdocket/domain/schemas/user';

import { formatDateRange } from '../dateRange';

export function getPersonName(userId: string | null, users: User[] = []): string {
  return users.find(({ id }) => id === userId)?.displayName ?? DELETED_USER_NAME;
}

/** "Omar Hale is away", or "The company is closed". */
export function describeAbsence({ userId }: TimeOff, users: User[] | undefined): string {
  return userId === null ? 'The company is closed' : `${getPersonName(userId, users)} is away`;
}

/** "12 – 13 Jan 2027", or with times "12 Jan 2027, from 13:00 until 15:00". */
export function formatTimeOffPeriod(timeOff: TimeOff, formatter: Formatter): string {
  const dates = formatDateRange({ from: timeOff.firstDate, to: timeOff.lastDate }, formatter);
  const times = formatTimeLimits(timeOff, formatter);
  return times === '' ? dates : `${dates}, ${times}`;
}

/** The label is "Away", or for part of `date` "Away from 13:00". */
export function describeDayOff(timeOff: TimeOff, date: string, formatter: Formatter) {
  const limits = formatTimeLimits(getTimesOnDate(timeOff, date), formatter);
  return { timeOff, label: `Away ${limits}`.trim(), isWholeDay: coversWholeDate(timeOff, date) };
}

function formatTimeLimits(
  { startTime, endTime }: Pick<TimeOff, 'startTime' | 'endTime'>,
  { formatClockTime }: Formatter,
): string {
  const limits = [
    startTime && `from ${formatClockTime(startTime)}`,
    endTime && `until ${formatClockTime(endTime)}`,
  ];
  return limits.filter(Boolean).join(' ');
}
