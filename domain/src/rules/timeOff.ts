import type { TimeSpan } from './timeSpan';
import { addCalendarDays, toInstant } from './zonedTime';
import type { TimeOff } from '../schemas/timeOff';

export function coversDate(
  { firstDate, lastDate }: Pick<TimeOff, 'firstDate' | 'lastDate'>,
  date: string,
): boolean {
  return firstDate <= date && date <= lastDate;
}

export function findClosure(timeOff: readonly TimeOff[], date: string): TimeOff | undefined {
  return timeOff.find((entry) => entry.userId === null && coversDate(entry, date));
}

/** The times that limit `timeOff` on one of its days. Both are null when it takes the whole day. */
export function getTimesOnDate(timeOff: TimeOff, date: string) {
  return {
    startTime: date === timeOff.firstDate ? timeOff.startTime : null,
    endTime: date === timeOff.lastDate ? timeOff.endTime : null,
  };
}

export function coversWholeDate(timeOff: TimeOff, date: string): boolean {
  const { startTime, endTime } = getTimesOnDate(timeOff, date);
  return coversDate(timeOff, date) && startTime === null && endTime === null;
}

export function getTimeOffSpan(timeOff: TimeOff, timeZone: string): TimeSpan {
  const { firstDate, lastDate, startTime, endTime } = timeOff;
  return {
    startsAt: toInstant({ date: firstDate, time: startTime ?? '00:00' }, timeZone),
    endsAt:
      endTime === null
        ? toInstant({ date: addCalendarDays(lastDate, 1), time: '00:00' }, timeZone)
        : toInstant({ date: lastDate, time: endTime }, timeZone),
  };
}
