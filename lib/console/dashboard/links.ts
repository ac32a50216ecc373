// The lists behind the dashboard's figures. Each filter selects exactly the rows that were counted.
import type { AppointmentStatus } from '@crewdocket/domain/schemas/appointment';
import type { WorkItemType } from '@crewdocket/domain/schemas/work';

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

export function buildReportsLink(from: string, to: string) {
  return { pathname: '/console/reports', params: { from, to } } as const;
}
