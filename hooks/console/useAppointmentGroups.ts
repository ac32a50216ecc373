import { clientsApi } from '@crewdocket/domain/api/clients';
import type { AppointmentGroupQuery } from '@crewdocket/domain/schemas/clientLinks';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';

/** The appointments of the client `id`, a page at a time. Each row has its appointment's id. */
export function useAppointmentGroups(id: string, query: AppointmentGroupQuery) {
  const api = useApi();
  const endpoint = clientsApi.listAppointments;
  return useInfiniteQuery({
    queryKey: [endpoint.path, id, query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request(endpoint, { params: { id }, query: { ...query, cursor } }, { signal }),
    initialPageParam: query.cursor,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap(({ items }) => items.map((group) => ({ ...group, id: group.appointment.id }))),
    meta: { dependsOn: ['appointment', 'project', 'user'] },
  });
}
