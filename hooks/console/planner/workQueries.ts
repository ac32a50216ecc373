import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import type { EndpointInput } from '@crewdocket/domain/api/endpoint';
import { planningApi } from '@crewdocket/domain/api/planning';
import { seriesApi } from '@crewdocket/domain/api/series';
import type { PlannedSpan } from '@crewdocket/domain/rules/availability';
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

/** Stays idle without a `filter`. */
export function useActivityList(filter: ActivityFilter | undefined) {
  return usePagedList(activitiesApi.list, filter ?? {}, {
    dependsOn: WORK_DEPENDENCIES,
    enabled: filter !== undefined,
  });
}

export function useAppointment(id: string) {
  return useApiQuery(appointmentsApi.get, { params: { id } }, { dependsOn: WORK_DEPENDENCIES });
}

export function useActivity(id: string) {
  return useApiQuery(activitiesApi.get, { params: { id } }, { dependsOn: WORK_DEPENDENCIES });
}

/** Stays idle for an appointment that does not repeat. */
export function useSeriesSummary({ id, seriesId }: Pick<Appointment, 'id' | 'seriesId'>) {
  return useApiQuery(
    seriesApi.getSummary,
    { params: { id } },
    { dependsOn: ['appointment'], enabled: seriesId !== null },
  );
}

/** Everyone's conflicts with `span`. Undefined while they load, and without a `span`. */
export function useConflicts(span: PlannedSpan | undefined) {
  const { id, startsAt = '', endsAt = '' } = span ?? {};
  const options = { dependsOn: ['appointment', 'time_off'], enabled: span !== undefined } as const;
  return useApiQuery(planningApi.listConflicts, { query: { id, startsAt, endsAt } }, options).data
    ?.conflicts;
}

export function useUnseenRemovals(itemId: string) {
  return useApiQuery(
    planningApi.listUnseenRemovals,
    { query: { itemId } },
    { dependsOn: ['appointment', 'activity'] },
  );
}
