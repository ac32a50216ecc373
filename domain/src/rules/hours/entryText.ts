import { minutesInHour } from 'date-fns/constants';

import type { TimeKind, TimeSubject } from '../../schemas/clockFact';

export const KIND_LABELS: Record<TimeKind, string> = {
  work: 'Job',
  travel: 'Travel',
  other: 'Other work',
};

export function describeSubject({ kind, title, note }: TimeSubject): string {
  switch (kind) {
    case 'work':
      return title;
    case 'travel':
      return title === '' ? KIND_LABELS.travel : `Travel: ${title}`;
    case 'other':
      return note || KIND_LABELS.other;
  }
}

/** "3 h 05". The minutes have two digits, so that a column of durations lines up. */
export function formatHours(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, '0');
  return `${hours.toLocaleString()} h ${minutes}`;
}
