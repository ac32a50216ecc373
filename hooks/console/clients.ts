import { clientsApi } from '@crewdocket/domain/api/clients';
import type { ClientMatchQuery } from '@crewdocket/domain/schemas/clientLinks';
import { keepPreviousData } from '@tanstack/react-query';

import { usePagedList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

const CLIENT_AND_WORK = ['client', 'project', 'appointment', 'report'] as const;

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
  return useApiMutation(clientsApi.delete, { changes: CLIENT_AND_WORK });
}

export function useLikelyMatches(query: ClientMatchQuery) {
  return useApiQuery(
    clientsApi.listMatches,
    { query },
    { dependsOn: ['client'], placeholderData: keepPreviousData },
  );
}

export function useMergeClients() {
  return useApiMutation(clientsApi.merge, { changes: CLIENT_AND_WORK });
}

/** An empty `search` looks for the name of the client `id`. */
export function useUnlinkedGroups(id: string, search = '') {
  return useApiQuery(
    clientsApi.listUnlinkedAppointments,
    { params: { id }, query: { search } },
    { dependsOn: ['client', 'appointment'], placeholderData: keepPreviousData },
  );
}

export function useLinkAppointments() {
  return useApiMutation(clientsApi.linkAppointments, { changes: ['appointment', 'report'] });
}
