import { clientsApi } from '@crewdocket/domain/api/clients';
import { keepPreviousData } from '@tanstack/react-query';

import { usePagedList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useClients(search: string) {
  return usePagedList(clientsApi.list, { search }, { dependsOn: ['client'] });
}

/** Stays idle while `search` is empty. */
export function useClientSuggestions(search: string) {
  return useApiQuery(
    clientsApi.suggest,
    { query: { search } },
    { dependsOn: ['client'], enabled: search !== '', placeholderData: keepPreviousData },
  );
}

/** Stays idle while `id` is null. */
export function useClient(id: string | null) {
  return useApiQuery(
    clientsApi.get,
    { params: { id: id ?? '' } },
    { dependsOn: ['client'], enabled: id !== null },
  );
}

export function useCreateClient() {
  return useApiMutation(clientsApi.create, { changes: ['client'] });
}

export function useUpdateClient() {
  return useApiMutation(clientsApi.update, { changes: ['client'] });
}

export function useDeleteClient() {
  return useApiMutation(clientsApi.delete, {
    changes: ['client', 'project', 'appointment', 'report'],
  });
}
