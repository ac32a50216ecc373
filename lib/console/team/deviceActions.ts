import { canDeliver, hasValidLicence } from '@crewdocket/domain/rules/deviceAccess';
import type { Device } from '@crewdocket/domain/schemas/device';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { TeamDevice } from './team';

export type DeviceAction = 'replace' | 'approveAndPay' | 'approve' | 'pay' | 'suspend' | 'remove';

/** The owner's devices whose licence `device` can take over, least recently seen first. */
export function listReplaceableDevices(device: Device, allDevices: Device[], now: Date): Device[] {
  if (device.status !== 'pending' || device.licenceExpiresAt !== null) {
    return [];
  }
  const licensedDevices = allDevices.filter(
    (other) => other.userId === device.userId && hasValidLicence(other, now),
  );
  return sortBy(licensedDevices, ['lastSeenAt']);
}

/** A retired phone that can still deliver its unsent work. */
export function isSendOnly(device: Device, now: Date): boolean {
  return device.status !== 'pending' && canDeliver(device, now);
}

/** The pending devices, except those that should rather take over a licence than get a new one. */
export function listBulkApprovableDevices(
  devices: TeamDevice[],
  allDevices: Device[],
  now: Date,
): TeamDevice[] {
  return devices.filter(
    (device) =>
      device.status === 'pending' && listDeviceActions(device, allDevices, now).includes('approve'),
  );
}

/** The actions that apply to `device`. The first is the default. */
export function listDeviceActions(
  device: TeamDevice,
  allDevices: Device[],
  now: Date,
): DeviceAction[] {
  const isLicensed = hasValidLicence(device, now);
  if (device.status === 'removed') {
    return isSendOnly(device, now) ? ['remove'] : [];
  }
  if (device.owner.deactivatedAt !== null) {
    return ['remove'];
  }
  if (device.status === 'active') {
    return isLicensed ? ['suspend', 'remove'] : ['pay', 'suspend', 'remove'];
  }
  if (isLicensed) {
    return ['approve', 'remove'];
  }
  return listReplaceableDevices(device, allDevices, now).length > 0
    ? ['replace', 'approveAndPay', 'remove']
    : ['approveAndPay', 'approve', 'remove'];
}
