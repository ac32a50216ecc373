import { formatCount } from '@crewdocket/domain/format';
import { shiftSpanByDays, type TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import type { BulkChange, BulkResult } from '@crewdocket/domain/schemas/bulkChange';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';
import { compact } from 'es-toolkit/array/compact';

import { formatWorkCount, getItemSpan, isAppointment, type WorkItem } from './workItem';

/** What a manager wants changed in `item`. An activity is due at the start of `span`. */
export interface ItemEdit {
  item: WorkItem;
  span?: TimeSpan;
  assigneeIds?: string[];
  /** Only for an appointment. */
  status?: 'cancelled' | 'postponed';
}

export function buildBulkChange(edits: ItemEdit[]): BulkChange {
  return {
    appointments: edits.flatMap(({ item, span, ...fields }) =>
      isAppointment(item) && item.status !== 'done'
        ? { ...fields, ...span, id: item.id, revision: item.revision, expectedStatus: item.status }
        : [],
    ),
    activities: edits.flatMap(({ item, span, assigneeIds }) =>
      isAppointment(item)
        ? []
        : { id: item.id, revision: item.revision, dueAt: span?.startsAt, assigneeIds },
    ),
  };
}

export function moveByDays(item: WorkItem, dayCount: number, timeZone: string): ItemEdit {
  return { item, span: shiftSpanByDays(getItemSpan(item), dayCount, timeZone) };
}

/** The types of work that `undo`, from the result of a bulk change, restores. */
export function listUndoTypes(undo: BulkChange): WorkItemType[] {
  const { appointments = [], activities = [], handOverReversals = [] } = undo;
  return compact<WorkItemType | false>([
    appointments.length + handOverReversals.length > 0 && 'appointment',
    activities.length > 0 && 'activity',
  ]);
}

/** "5 appointments moved", with a warning about those that now have a conflict. */
export function describeBulkResult(
  { changedCount, conflictCount, undo }: BulkResult,
  verb: string,
): string {
  if (changedCount === 0) {
    return 'Nothing was left to change';
  }
  const outcome = `${formatWorkCount(changedCount, listUndoTypes(undo))} ${verb}`;
  const clashes = formatCount(conflictCount, 'clashes', 'clash');
  return conflictCount === 0
    ? outcome
    : `${outcome}. ${clashes} with other work, time off or a closed day.`;
}
