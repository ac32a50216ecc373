import { createApiError, type ErrorCode } from '../errors';
import type { Device } from '../schemas/device';

/** How long a retired phone can still deliver the work that it holds. */
export const DELIVERY_PERIOD_DAYS = 14;

/** A phone is `retired` once it was replaced, or its owner was deactivated. */
export type DeviceAccess = 'granted' | 'retired' | 'removed' | 'pending' | 'suspended' | 'expired';

export type DeviceState = Pick<Device, 'status' | 'licenceExpiresAt' | 'deliveryEndsAt'>;

const ERROR_CODE_BY_ACCESS: Record<Exclude<DeviceAccess, 'granted'>, ErrorCode> = {
  retired: 'device_retired',
  removed: 'unauthenticated',
  pending: 'device_pending',
  suspended: 'device_suspended',
  expired: 'licence_expired',
};

export function hasValidLicence({ licenceExpiresAt }: DeviceState, now: Date): boolean {
  return licenceExpiresAt !== null && new Date(licenceExpiresAt) > now;
}

/** True for a retired phone, also while it waits to be approved again. */
export function canDeliver({ deliveryEndsAt }: DeviceState, now: Date): boolean {
  return deliveryEndsAt !== null && new Date(deliveryEndsAt) > now;
}

/** The status takes precedence over the licence, and a missing licence counts as expired. */
export function getDeviceAccess(device: DeviceState, now: Date): DeviceAccess {
  if (device.deliveryEndsAt && device.status !== 'pending') {
    return 'retired';
  }
  if (device.status !== 'active') {
    return device.status;
  }
  return hasValidLicence(device, now) ? 'granted' : 'expired';
}

/** Throws the ApiError that a request from `device` receives unless its access is granted. */
export function assertDeviceAccess(device: DeviceState | null, now: Date): void {
  if (device === null) {
    throw createApiError('device_unregistered');
  }
  const access = getDeviceAccess(device, now);
  if (access !== 'granted') {
    throw createApiError(ERROR_CODE_BY_ACCESS[access]);
  }
}
