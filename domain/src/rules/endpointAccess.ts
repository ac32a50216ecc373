import type { Access } from '../api/endpoint';
import { createApiError } from '../errors';
import { assertDeviceAccess, getDeviceAccess, type DeviceState } from './deviceAccess';
import type { ClientType } from '../schemas/session';
import type { User } from '../schemas/user';

type ProtectedAccess = Exclude<Access, 'public'>;

interface AccessRule {
  clients: ClientType[];
  checksDevice: boolean;
  role?: User['role'];
}

const ACCESS_RULES: Record<ProtectedAccess, AccessRule> = {
  session: { clients: ['phone', 'console'], checksDevice: false },
  phone_session: { clients: ['phone'], checksDevice: false },
  phone: { clients: ['phone'], checksDevice: true },
  manager_phone: { clients: ['phone'], checksDevice: true, role: 'manager' },
  console: { clients: ['console'], checksDevice: false },
  member: { clients: ['phone', 'console'], checksDevice: true },
};

export function assertEndpointAccess(
  access: ProtectedAccess,
  caller: { client: ClientType; role: User['role']; device: DeviceState | null },
  now: Date,
): void {
  const { clients, checksDevice, role = caller.role } = ACCESS_RULES[access];
  if (!clients.includes(caller.client) || caller.role !== role) {
    throw createApiError('forbidden');
  }
  const isRetired = caller.device !== null && getDeviceAccess(caller.device, now) === 'retired';
  if (isRetired || (checksDevice && caller.client === 'phone')) {
    assertDeviceAccess(caller.device, now);
  }
}
