import { formatHours } from '@crewdocket/domain/rules/hours/entryText';
import type { WorkRequestReason } from '@crewdocket/domain/schemas/workRequest';
import { minutesInHour } from 'date-fns/constants';

import type { Tone } from '@/constants/theme';

export const REASON_DISPLAY: Record<WorkRequestReason, { label: string; tone: Tone }> = {
  new: { label: 'New', tone: 'neutral' },
  return_visit: { label: 'Return visit', tone: 'info' },
  no_access: { label: 'No access', tone: 'danger' },
  waiting_for_parts: { label: 'Waiting for parts', tone: 'warning' },
  postponed: { label: 'Postponed', tone: 'neutral' },
};

/** "45 min", "2 h", "1 h 30". */
export function formatLength(minuteCount: number): string {
  if (minuteCount < minutesInHour) {
    return `${minuteCount} min`;
  }
  return minuteCount % minutesInHour === 0
    ? `${minuteCount / minutesInHour} h`
    : formatHours(minuteCount);
}
