import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import type { EndpointInput } from '@crewdocket/domain/api/endpoint';
import { seriesApi } from '@crewdocket/domain/api/series';
import { findClashes, type Booking } from '@crewdocket/domain/rules/clashes';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { usePagedList } from '../../useApiList';
import { useApiQuery } from '../../useApiQuery';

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

export function useAppointment(id: string) {
  return useApiQuery(appointmentsApi.get, { params: { id } }, { dependsOn: WORK_DEPENDENCIES });
}

export function useActivity(id: string) {
  return useApiQuery(activitiesApi.get, { params: { id } }, { dependsOn: WORK_DEPENDENCIES });
}

/** Stays idle for an appointment that does not repeat. */
export function useSeriesSummary({ id, seriesId }: Appointment) {
  return useApiQuery(
    seriesApi.getSummary,
    { params: { id } },
    { dependsOn: ['appointment'], enabled: seriesId !== null },
  );
}

export function useClashes(assigneeId: string, booking: Booking): Appointment[] {
  const { data = [] } = useAppointmentList({
    assigneeId,
    from: booking.startsAt,
    to: booking.endsAt,
  });
  return findClashes(booking, data);
}
