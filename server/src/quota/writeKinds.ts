import { accountsApi } from '@crewdocket/domain/api/accounts';
import { devicesApi } from '@crewdocket/domain/api/devices';
import type { Endpoint } from '@crewdocket/domain/api/endpoint';
import { usersApi } from '@crewdocket/domain/api/users';
import type { ClientType } from '@crewdocket/domain/schemas/session';

/** Decides how a write is treated once the company has reached its quota. */
export type WriteKind = 'upload' | 'office' | 'field' | 'essential';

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
  return client === 'phone' ? 'field' : 'office';
}
