// The lists behind the dashboard's figures. Each filter selects exactly the rows that were counted.
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { AppointmentStatus } from '@crewdocket/domain/schemas/appointment';
import type { Account } from '@crewdocket/domain/schemas/session';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';

import { getPresetRange } from '../dateRange';

const LIST_TYPES = { appointment: 'appointments', activity: 'activities' } as const;

export function buildPlannerLink(params: Record<string, string>) {
  return { pathname: '/console/planner', params } as const;
}

function buildWorkListLink(type: WorkItemType, filter: Record<string, string>) {
  return buildPlannerLink({ view: 'list', type: LIST_TYPES[type], ...filter });
}

export function buildDayListLink(date: string, status?: AppointmentStatus) {
  return buildWorkListLink('appointment', { from: date, to: date, ...(status && { status }) });
}

export function buildOpenActivitiesLink(assigneeId?: string) {
  return buildWorkListLink('activity', { status: 'open', ...(assigneeId && { assigneeId }) });
}

export function buildOverdueItemLink(type: WorkItemType, itemId: string) {
  return buildWorkListLink(type, { overdue: 'true', [type]: itemId });
}

/** Whole weeks, from that of the instant `since` to that of the date `today`. */
export function buildHoursLink(
  since: string,
  today: string,
  { timeZone, weekStartsOn }: Account['company'],
) {
  const { from } = getPresetRange('thisWeek', toCalendarDate(since, timeZone), weekStartsOn);
  const { to } = getPresetRange('thisWeek', today, weekStartsOn);
  return { pathname: '/console/hours', params: { from, to } } as const;
}

export function buildReportsLink(from: string, to: string) {
  return { pathname: '/console/reports', params: { from, to } } as const;
}
