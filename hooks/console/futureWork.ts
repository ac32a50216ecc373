import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import { useApi } from '@/contexts/ApiContext';
import { isAppointment, type WorkItem } from '@/lib/console/planner/workItem';
import { invalidateRecords } from '@/lib/queryClient';

import { useCompleteList } from '../useApiList';

const RECORD_TYPES = ['appointment', 'activity'] as const;

/** A person's open activities and their unfinished appointments, overdue ones included, by time. */
export function useFutureWork(assigneeId: string) {
  const options = { dependsOn: RECORD_TYPES };
  const queries = [
    useCompleteList(appointmentsApi.list, { assigneeId, status: 'planned' }, options),
    useCompleteList(appointmentsApi.list, { assigneeId, status: 'in_progress' }, options),
    useCompleteList(activitiesApi.list, { assigneeId, status: 'open' }, options),
  ];

  const items = queries.flatMap<WorkItem>(({ data = [] }) => data);
  return {
    data: queries.every(({ data }) => data) ? sortBy(items, [getScheduledAt]) : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

/** Replaces `leaverId` with another assignee on each item. It stops at the first failure. */
export function useReassignWork(leaverId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  async function reassignItem(item: WorkItem, successorId: string): Promise<void> {
    const assigneeIds = uniq(item.assigneeIds.map((id) => (id === leaverId ? successorId : id)));
    const input = { params: { id: item.id }, body: { assigneeIds, revision: item.revision } };
    if (isAppointment(item)) {
      await api.request(appointmentsApi.update, input);
    } else {
      await api.request(activitiesApi.update, input);
    }
  }

  return useMutation({
    async mutationFn({ items, successorId }: { items: WorkItem[]; successorId: string }) {
      for (const item of items) {
        await reassignItem(item, successorId);
      }
    },
    onSettled: () => invalidateRecords(queryClient, RECORD_TYPES),
  });
}
