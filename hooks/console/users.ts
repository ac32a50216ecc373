import { usersApi } from '@crewdocket/domain/api/users';

import { useCompleteList } from '../useApiList';

/** Everyone in the company by name, including deactivated people. */
export function useUsers() {
  return useCompleteList(usersApi.list, {}, { dependsOn: ['user'] });
}
