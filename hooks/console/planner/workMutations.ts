import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { seriesApi } from '@crewdocket/domain/api/series';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { generateId } from '@/lib/console/generateId';
import type { AppointmentOrSeriesInput } from '@/lib/console/planner/appointmentForm';
import { createAppointmentOrSeries } from '@/lib/console/planner/createAppointmentOrSeries';
import { isAppointment, type WorkItem } from '@/lib/console/planner/workItem';
import { invalidateRecords } from '@/lib/queryClient';

import { useApiMutation } from '../../useApiMutation';

const APPOINTMENT_CHANGE = { changes: ['appointment'] } as const;
const ACTIVITY_CHANGE = { changes: ['activity'] } as const;

export function useCreateAppointmentOrSeries() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: AppointmentOrSeriesInput) => createAppointmentOrSeries(api, input),
    onSettled: () => void invalidateRecords(queryClient, APPOINTMENT_CHANGE.changes),
  });
}

export function useUpdateAppointment() {
  return useApiMutation(appointmentsApi.update, APPOINTMENT_CHANGE);
}

export function useChangeAppointmentStatus() {
  return useApiMutation(appointmentsApi.changeStatus, APPOINTMENT_CHANGE);
}

export function useDeleteAppointment() {
  return useApiMutation(appointmentsApi.delete, APPOINTMENT_CHANGE);
}

export function useUpdateFollowing() {
  return useApiMutation(seriesApi.updateFollowing, APPOINTMENT_CHANGE);
}

export function useCancelFollowing() {
  return useApiMutation(seriesApi.cancelFollowing, APPOINTMENT_CHANGE);
}

export function useDeleteFollowing() {
  return useApiMutation(seriesApi.deleteFollowing, APPOINTMENT_CHANGE);
}

export function useCreateActivity() {
  return useApiMutation(activitiesApi.create, ACTIVITY_CHANGE);
}

export function useUpdateActivity() {
  return useApiMutation(activitiesApi.update, ACTIVITY_CHANGE);
}

export function useDeleteActivity() {
  return useApiMutation(activitiesApi.delete, ACTIVITY_CHANGE);
}

/** Marks an unfinished item done, and reopens a done or cancelled one. */
export function useToggleDone() {
  const changeAppointmentStatus = useChangeAppointmentStatus();
  const changeActivityStatus = useApiMutation(activitiesApi.changeStatus, ACTIVITY_CHANGE);

  function toggleDone(item: WorkItem): Promise<WorkItem> {
    const params = { id: item.id };
    const changeId = generateId();
    if (isAppointment(item)) {
      const status = isClosedStatus(item.status) ? 'planned' : 'done';
      return changeAppointmentStatus.mutateAsync({ params, body: { status, changeId } });
    }
    const status = isClosedStatus(item.status) ? 'open' : 'done';
    return changeActivityStatus.mutateAsync({ params, body: { status, changeId } });
  }

  return useMutation({ mutationFn: toggleDone });
}
