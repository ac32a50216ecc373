import type { Translator } from '@crewdocket/domain/i18n/translator';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { union } from 'es-toolkit/array/union';

const USUAL_MINUTE_COUNTS = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];

/** In minutes. Includes `currentMinuteCount`, which a template or an appointment can have set. */
export function listDurationChoices(currentMinuteCount: number): number[] {
  return union(USUAL_MINUTE_COUNTS, [currentMinuteCount]).sort((first, second) => first - second);
}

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
