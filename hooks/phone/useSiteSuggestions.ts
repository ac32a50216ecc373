import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { MIN_CLIENT_SEARCH_LENGTH } from '@crewdocket/domain/schemas/phoneAppointment';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { listKnownSites, suggestSites, type Site } from '@/lib/phone/agenda/sites';

import { useSyncStatus } from './sync';
import { useApiQuery } from '../useApiQuery';

/** From the appointments on the phone and, for a manager who is online, from the client list. */
export function useSiteSuggestions(search: string): Site[] {
  const { user } = useAccount();
  const { isOffline } = useSyncStatus();
  const { appointments } = useStoredAgenda();
  const knownSites = useMemo(() => listKnownSites(appointments), [appointments]);
  const isSearchable =
    user.role === 'manager' && !isOffline && search.length >= MIN_CLIENT_SEARCH_LENGTH;
  const { data } = useApiQuery(
    phoneAppointmentsApi.searchClients,
    { query: { search } },
    { dependsOn: ['client'], enabled: isSearchable, placeholderData: keepPreviousData },
  );
  const foundClients = isSearchable && data ? data.items : [];
  return search === '' ? [] : suggestSites(search, knownSites, foundClients);
}
