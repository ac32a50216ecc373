import type { Formatter } from '@crewdocket/domain/format';
import { getTimesOnDate } from '@crewdocket/domain/rules/timeOff';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

export function describeTimeOff(
  timeOff: TimeOff,
  date: string,
  { formatClockTime, formatMessage }: Formatter,
): string {
  const { startTime, endTime } = getTimesOnDate(timeOff, date);
  if (timeOff.userId === null) {
    return formatMessage('agenda.companyClosed');
  }
  if (startTime !== null && endTime !== null) {
    return formatMessage('agenda.timeOffBetween', {
      start: formatClockTime(startTime),
      end: formatClockTime(endTime),
    });
  }
  if (startTime !== null) {
    return formatMessage('agenda.timeOffFrom', { start: formatClockTime(startTime) });
  }
  return endTime === null
    ? formatMessage('agenda.timeOffAllDay')
    : formatMessage('agenda.timeOffUntil', { end: formatClockTime(endTime) });
}
