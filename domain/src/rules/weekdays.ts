import type { Weekday } from '../schemas/primitives';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function formatWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday];
}
