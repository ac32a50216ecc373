import { usersApi } from '@crewdocket/domain/api/users';
import type { Leaver } from '@crewdocket/domain/schemas/user';

import { useApiQuery } from '../useApiQuery';

/** The deactivated and deleted people who still have unfinished work. Empty while it loads. */
export function useLeavers(): Leaver[] {
  const options = { dependsOn: ['activity', 'appointment', 'user'] } as const;
  return useApiQuery(usersApi.listLeavers, {}, options).data?.leavers ?? [];
}
