import { authApi } from '@crewdocket/domain/api/auth';
import { useQuery } from '@tanstack/react-query';

import { useConsoleServices } from '@/contexts/ServicesContext';

/** True until the server says otherwise. Works without a session. */
export function useIsSignUpOpen(): boolean {
  const { backend } = useConsoleServices();
  const { data } = useQuery({
    queryKey: [authApi.getSignUpStatus.path],
    queryFn: () => backend.request(authApi.getSignUpStatus, {}),
  });
  return data?.isOpen ?? true;
}
