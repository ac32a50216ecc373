import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { toInstant, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';
import { millisecondsInHour } from 'date-fns/constants';

const DEFAULT_TIMES: Record<WorkItemType, string> = { appointment: '09:00', activity: '17:00' };

/** The start or due time of a new item on `date`. Once that has passed today, the next full hour. */
export function getDefaultInstant(
  type: WorkItemType,
  date: string,
  now: Date,
  timeZone: string,
): string {
  const localNow = toLocalDateTime(now, timeZone);
  if (date !== localNow.date || localNow.time <= DEFAULT_TIMES[type]) {
    return toInstant({ date, time: DEFAULT_TIMES[type] }, timeZone);
  }
  const currentHour = toInstant({ date, time: `${localNow.time.slice(0, 2)}:00` }, timeZone);
  return shiftInstant(currentHour, millisecondsInHour);
}
