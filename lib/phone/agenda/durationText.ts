import type { Translator } from '@crewdocket/domain/i18n/translator';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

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
