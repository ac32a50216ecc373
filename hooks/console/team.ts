import { accountsApi } from '@crewdocket/domain/api/accounts';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { usersApi } from '@crewdocket/domain/api/users';
import { useMemo } from 'react';

import { buildTeam } from '@/lib/console/team/team';

import { useCompleteList } from '../useApiList';
import { useApiMutation } from '../useApiMutation';
import { useUsers } from './users';

/** The company's people and devices, in the shape that QueryView takes. */
export function useTeam() {
  const users = useUsers();
  const devices = useCompleteList(devicesApi.list, {}, { dependsOn: ['device'] });
  const data = useMemo(
    () => users.data && devices.data && buildTeam(users.data, devices.data),
    [users.data, devices.data],
  );
  return {
    data,
    error: users.error ?? devices.error,
    refetch: () => Promise.all([users.refetch(), devices.refetch()]),
  };
}

export function useUpdateDevice() {
  return useApiMutation(devicesApi.update, { changes: ['device'] });
}

export function useApproveDevices() {
  return useApiMutation(devicesApi.approve, { changes: ['device'] });
}

export function useApproveAsReplacement() {
  return useApiMutation(devicesApi.approveAsReplacement, { changes: ['device'] });
}

export function useUpdateUser() {
  return useApiMutation(usersApi.update, { changes: ['user'] });
}

export function useDeactivateUser() {
  return useApiMutation(usersApi.deactivate, { changes: ['user'] });
}

export function useReactivateUser() {
  return useApiMutation(usersApi.reactivate, { changes: ['user'] });
}

export function useSendEmployeeResetCode() {
  return useApiMutation(accountsApi.sendEmployeeResetCode, { changes: [] });
}
