import type { Formatter } from '@crewdocket/domain/format';
import { getTimesOnDate } from '@crewdocket/domain/rules/timeOff';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

export function describeTimeOff(
  timeOff: TimeOff,
  date: string,
  { formatClockTime }: Formatter,
): string {
  const { startTime, endTime } = getTimesOnDate(timeOff, date);
  if (timeOff.userId === null) {
    return 'The company is closed';
  }
  if (startTime !== null && endTime !== null) {
    return `Time off from ${formatClockTime(startTime)} to ${formatClockTime(endTime)}`;
  }
  if (startTime !== null) {
    return `Time off from ${formatClockTime(startTime)}`;
  }
  return endTime === null ? 'Time off all day' : `Time off until ${formatClockTime(endTime)}`;
}
