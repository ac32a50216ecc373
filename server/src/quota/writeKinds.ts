import { accountsApi } from '@crewdocket/domain/api/accounts';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { devicesApi } from '@crewdocket/domain/api/devices';
import type { Endpoint } from '@crewdocket/domain/api/endpoint';
import { hoursApi } from '@crewdocket/domain/api/hours';
import { recoveryApi } from '@crewdocket/domain/api/recovery';
import { usersApi } from '@crewdocket/domain/api/users';
import type { ClientType } from '@crewdocket/domain/schemas/session';

/** Decides how a write is treated once the company has reached its quota. */
export type WriteKind = 'upload' | 'office' | 'field' | 'small' | 'essential';

/** Like sign-ins, these store a few short rows, so no flood of long reports may hold them up. */
const SMALL_ENDPOINTS = new Set<Endpoint>([
  appointmentsApi.changeStatus,
  appointmentsApi.startClock,
  appointmentsApi.stopClock,
  devicesApi.register,
  hoursApi.recordTap,
  recoveryApi.findMissing,
]);

/** Ending someone's access must not depend on storage. */
const ESSENTIAL_ENDPOINTS = new Set<Endpoint>([
  accountsApi.changePassword,
  accountsApi.deleteAccount,
  accountsApi.deleteCompany,
  devicesApi.update,
  usersApi.deactivate,
]);

export function getWriteKind(endpoint: Endpoint, client: ClientType): WriteKind {
  if (endpoint.upload) {
    return 'upload';
  }
  if (endpoint.method === 'DELETE' || ESSENTIAL_ENDPOINTS.has(endpoint)) {
    return 'essential';
  }
  if (SMALL_ENDPOINTS.has(endpoint)) {
    return 'small';
  }
  return client === 'phone' ? 'field' : 'office';
}
