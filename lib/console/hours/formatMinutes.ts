import { minutesInHour } from 'date-fns/constants';

/** "3 h 05 min". Both units are always present, so that a column of durations lines up. */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, '0');
  return `${hours.toLocaleString()} h ${minutes} min`;
}
