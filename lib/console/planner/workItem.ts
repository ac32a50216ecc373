import { formatCount, type Formatter } from '@crewdocket/domain/format';
import type { TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import { getDeadline, getScheduledAt, isOverdue } from '@crewdocket/domain/rules/workStatus';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Appointment, AppointmentSummary } from '@crewdocket/domain/schemas/appointment';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';

export type WorkItem = Appointment | AppointmentSummary | Activity;

export function isAppointment(item: WorkItem): item is AppointmentSummary {
  return 'startsAt' in item;
}

export function getItemType(item: WorkItem): WorkItemType {
  return isAppointment(item) ? 'appointment' : 'activity';
}

/** "2 appointments" or "2 activities", and "2 items" unless `types` are all the same. */
export function formatWorkCount(count: number, types: WorkItemType[]): string {
  if (new Set(types).size !== 1) {
    return formatCount(count, 'item');
  }
  return types.includes('activity')
    ? formatCount(count, 'activity', 'activities')
    : formatCount(count, 'appointment');
}

export function formatItemCount(items: WorkItem[]): string {
  return formatWorkCount(items.length, items.map(getItemType));
}

export function getDisplayedStatus(item: WorkItem, now: Date): WorkItem['status'] | 'overdue' {
  return isOverdue(item, now) ? 'overdue' : item.status;
}

/** Says where or for whom the work is. */
export function getItemSubtitle(item: WorkItem): string {
  if (isAppointment(item)) {
    return item.client || item.address || item.projectName;
  }
  return item.appointmentHeading?.client || item.projectName;
}

export function formatItemTime(item: WorkItem, formatter: Formatter): string {
  return isAppointment(item)
    ? formatter.formatTimeSpan(item.startsAt, item.endsAt)
    : formatter.formatInstant(item.dueAt, 'dayTime');
}

export function formatTimeOfDay(item: WorkItem, formatter: Formatter): string {
  return isAppointment(item)
    ? formatter.formatTimeSpan(item.startsAt, item.endsAt, { showDay: false })
    : formatter.formatInstant(item.dueAt, 'time');
}

export function listAssigneeNames({ assignees }: WorkItem): string[] {
  return assignees.map(({ displayName }) => displayName);
}

/** An activity's span starts and ends at its due time. */
export function getItemSpan(item: WorkItem): TimeSpan {
  return { startsAt: getScheduledAt(item), endsAt: getDeadline(item) };
}
