import { hasValidLicence } from '@crewdocket/domain/rules/deviceAccess';
import type { Device } from '@crewdocket/domain/schemas/device';
import { sortBy } from 'es-toolkit/array/sortBy';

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

/** The actions that apply to `device`. The first is the default. */
export function listDeviceActions(device: Device, allDevices: Device[], now: Date): DeviceAction[] {
  const isLicensed = hasValidLicence(device, now);
  if (device.status === 'removed') {
    return [];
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
