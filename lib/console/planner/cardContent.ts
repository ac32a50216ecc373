import type { Formatter } from '@crewdocket/domain/format';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import { millisecondsInDay } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';

import { STATUS_DISPLAY } from '@/constants/statuses';

import type { BoardColumn } from './boardLayout';
import type { BoardRow } from './boardRows';
import type { BoardView } from './plannerParams';
import {
  formatItemTime,
  formatTimeOfDay,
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

const WARNINGS = {
  away: { label: 'Away', icon: 'alert-triangle', tone: 'danger' },
  clash: { label: 'Clash', icon: 'alert-triangle', tone: 'danger' },
  unseen: { label: 'Not seen', icon: 'eye-off', tone: 'warning' },
} as const;

/** Only work within a day is marked: before that, the office has no reason to phone. */
function isUnseenAndImminent(item: WorkItem, row: BoardRow, now: Date): boolean {
  const isWaiting = item.status === 'planned' || item.status === 'open';
  const isImminent = Date.parse(getScheduledAt(item)) - now.getTime() < millisecondsInDay;
  const isUnseen = item.assignees.some(({ userId, seen }) => userId === row.personId && !seen);
  return isWaiting && isImminent && isUnseen;
}

/** Someone who is away will neither see the work nor attend it, so that warning stands alone. */
export function listWarnings(item: WorkItem, row: BoardRow, now: Date) {
  if (row.uncoveredIds.has(item.id)) {
    return [WARNINGS.away];
  }
  return compact([
    row.clashingIds.has(item.id) && WARNINGS.clash,
    isUnseenAndImminent(item, row, now) && WARNINGS.unseen,
  ]);
}

/** An appointment is known by its client, and an activity by its title. */
export function getCardHeadings(item: WorkItem) {
  return isAppointment(item) && item.client !== ''
    ? { heading: item.client, detail: item.title }
    : { heading: item.title, detail: getItemSubtitle(item) };
}

export function getCardContent(item: WorkItem, context: CardContext) {
  const { view, row, column, now, formatter } = context;
  const status = getDisplayedStatus(item, now);
  const warnings = listWarnings(item, row, now);
  const scheduledAt = getScheduledAt(item);
  const timeText = scheduledAt < column.from ? '…' : formatter.formatInstant(scheduledAt, 'time');
  const labelParts = [
    item.title,
    getItemSubtitle(item),
    formatItemTime(item, formatter),
    formatter.formatMessage(STATUS_DISPLAY[status].labelCode),
    ...warnings.map(({ label }) => label),
  ];

  return {
    status,
    warnings,
    ...getCardHeadings(item),
    time: view === 'week' ? timeText : formatTimeOfDay(item, formatter),
    label: labelParts.filter(Boolean).join(', '),
  };
}
