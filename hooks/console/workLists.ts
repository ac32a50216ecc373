import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import type { EndpointInput } from '@crewdocket/domain/api/endpoint';

import { usePagedList } from '../useApiList';

/** The record types whose fields appear in an appointment or an activity. */
export const WORK_DEPENDENCIES = [
  'appointment',
  'activity',
  'project',
  'client',
  'report',
  'user',
] as const;

export type AppointmentFilter = EndpointInput<typeof appointmentsApi.list>['query'];
export type ActivityFilter = EndpointInput<typeof activitiesApi.list>['query'];

export function useAppointmentList(filter: AppointmentFilter) {
  return usePagedList(appointmentsApi.list, filter, { dependsOn: WORK_DEPENDENCIES });
}

export function useActivityList(filter: ActivityFilter) {
  return usePagedList(activitiesApi.list, filter, { dependsOn: WORK_DEPENDENCIES });
}
