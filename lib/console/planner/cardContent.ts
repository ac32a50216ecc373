import type { Formatter } from '@crewdocket/domain/format';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import { millisecondsInDay } from 'date-fns/constants';

import { STATUS_DISPLAY } from '@/constants/statuses';

import type { BoardColumn } from './boardLayout';
import type { BoardRow } from './boardRows';
import type { BoardView } from './plannerParams';
import {
  formatItemTime,
  getDisplayedStatus,
  getItemSubtitle,
  isAppointment,
  type WorkItem,
} from './workItem';

export interface CardContext {
  view: BoardView;
  row: BoardRow;
  column: BoardColumn;
  now: Date;
  formatter: Formatter;
}

/** Only work within a day is marked: before that, the office has no reason to phone. */
function isUnseenAndImminent(item: WorkItem, { row, now }: CardContext): boolean {
  const isWaiting = item.status === 'planned' || item.status === 'open';
  const isImminent = Date.parse(getScheduledAt(item)) - now.getTime() < millisecondsInDay;
  const isUnseen = item.assignees.some(({ userId, seen }) => userId === row.personId && !seen);
  return isWaiting && isImminent && isUnseen;
}

export function getCardContent(item: WorkItem, context: CardContext) {
  const { view, row, column, now, formatter } = context;
  const status = getDisplayedStatus(item, now);
  const hasClash = row.clashingIds.has(item.id);
  const isUnseen = isUnseenAndImminent(item, context);
  const scheduledAt = getScheduledAt(item);
  const timeText = scheduledAt < column.from ? '…' : formatter.formatInstant(scheduledAt, 'time');
  const labelParts = [
    item.title,
    getItemSubtitle(item),
    formatItemTime(item, formatter),
    STATUS_DISPLAY[status].label,
    hasClash && 'Clash',
    isUnseen && 'Not seen',
  ];

  return {
    status,
    hasClash,
    isUnseen,
    // In the Day view, the card's position shows its time.
    heading: isAppointment(item) && view === 'week' ? `${timeText} ${item.title}` : item.title,
    detail: isAppointment(item) ? getItemSubtitle(item) : `Due ${timeText}`,
    label: labelParts.filter(Boolean).join(', '),
  };
}
