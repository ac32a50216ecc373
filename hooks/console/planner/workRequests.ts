import { workRequestsApi } from '@crewdocket/domain/api/workRequests';

import { useCompleteList } from '../../useApiList';
import { useApiMutation } from '../../useApiMutation';
import { useApiQuery } from '../../useApiQuery';

const QUERY_OPTIONS = {
  dependsOn: ['work_request', 'appointment', 'client', 'project', 'report', 'time_entry'],
} as const;
const REQUEST_CHANGE = { changes: ['work_request'] } as const;

export function useOpenWorkRequests() {
  return useCompleteList(workRequestsApi.list, {}, QUERY_OPTIONS);
}

export function useWorkRequest(id: string) {
  return useApiQuery(workRequestsApi.get, { params: { id } }, QUERY_OPTIONS);
}

export function useLinkedWorkRequests(appointmentId: string) {
  return useApiQuery(workRequestsApi.listLinked, { params: { id: appointmentId } }, QUERY_OPTIONS);
}

export function useCreateWorkRequest() {
  return useApiMutation(workRequestsApi.create, REQUEST_CHANGE);
}

export function useUpdateWorkRequest() {
  return useApiMutation(workRequestsApi.update, REQUEST_CHANGE);
}

export function useDeleteWorkRequest() {
  return useApiMutation(workRequestsApi.delete, REQUEST_CHANGE);
}

export function useBookWorkRequest() {
  return useApiMutation(workRequestsApi.book, { changes: ['work_request', 'appointment'] });
}
