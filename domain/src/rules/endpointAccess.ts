import type { Access } from '../api/endpoint';
import { createApiError } from '../errors';
import { assertDeviceAccess, getDeviceAccess, type DeviceState } from './deviceAccess';
import type { ClientType } from '../schemas/session';

type ProtectedAccess = Exclude<Access, 'public'>;

const ACCESS_RULES: Record<ProtectedAccess, { clients: ClientType[]; checksDevice: boolean }> = {
  session: { clients: ['phone', 'console'], checksDevice: false },
  phone_session: { clients: ['phone'], checksDevice: false },
  phone: { clients: ['phone'], checksDevice: true },
  console: { clients: ['console'], checksDevice: false },
  member: { clients: ['phone', 'console'], checksDevice: true },
};

export function assertEndpointAccess(
  access: ProtectedAccess,
  caller: { client: ClientType; device: DeviceState | null },
  now: Date,
): void {
  const { clients, checksDevice } = ACCESS_RULES[access];
  if (!clients.includes(caller.client)) {
    throw createApiError('forbidden');
  }
  const isRetired = caller.device !== null && getDeviceAccess(caller.device, now) === 'retired';
  if (isRetired || (checksDevice && caller.client === 'phone')) {
    assertDeviceAccess(caller.device, now);
  }
}
