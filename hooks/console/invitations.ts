import { invitationsApi } from '@crewdocket/domain/api/invitations';
import { useQuery } from '@tanstack/react-query';

import { useConsoleServices } from '@/contexts/ServicesContext';

import { useCompleteList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';

export function useInvitations() {
  // Accepting an invitation is recorded as a change to the new user.
  return useCompleteList(invitationsApi.list, {}, { dependsOn: ['company', 'user'] });
}

export function useCreateInvitation() {
  return useApiMutation(invitationsApi.create, { changes: ['company'] });
}

export function useRevokeInvitation() {
  return useApiMutation(invitationsApi.revoke, { changes: ['company'] });
}

/** Works without a session. */
export function useInvitationPreview(code: string) {
  const { backend } = useConsoleServices();
  return useQuery({
    queryKey: [invitationsApi.preview.path, code],
    queryFn: () => backend.request(invitationsApi.preview, { body: { code } }),
    // After an acceptance whose response was lost, a refetch would replace the form with an error.
    staleTime: Infinity,
    gcTime: 0,
  });
}
