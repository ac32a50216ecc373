import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { getScheduledAt, isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';

import { useApi } from '@/contexts/ApiContext';
import { isAppointment, type WorkItem } from '@/lib/console/planner/workItem';
import { invalidateRecords } from '@/lib/queryClient';

import { useCompleteList } from '../useApiList';

const RECORD_TYPES = ['appointment', 'activity'] as const;

/** A person's open activities and their unfinished appointments that have not ended, by time. */
export function useFutureWork(assigneeId: string) {
  const [from] = useState(() => new Date().toISOString());
  const options = { dependsOn: RECORD_TYPES };
  const appointments = useCompleteList(appointmentsApi.list, { assigneeId, from }, options);
  const activities = useCompleteList(activitiesApi.list, { assigneeId, status: 'open' }, options);

  const items = appointments.data && activities.data && [...appointments.data, ...activities.data];
  const unfinishedItems = items?.filter(({ status }) => !isClosedStatus(status));
  return {
    data: unfinishedItems && sortBy(unfinishedItems, [getScheduledAt]),
    error: appointments.error ?? activities.error,
    refetch: () => Promise.all([appointments.refetch(), activities.refetch()]),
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
