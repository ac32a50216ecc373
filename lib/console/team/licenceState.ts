import { hasValidLicence } from '@crewdocket/domain/rules/deviceAccess';
import { LICENCE_WARNING_DAYS } from '@crewdocket/domain/rules/licenceExpiry';
import type { Device } from '@crewdocket/domain/schemas/device';
import { addDays } from 'date-fns/addDays';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { TeamDevice } from './team';

export const RECENT_PAYMENT_DAYS = 30;

export type LicenceState = 'unpaid' | 'expired' | 'expiring' | 'valid';

export function getLicenceState(device: Device, now: Date): LicenceState {
  if (device.licenceExpiresAt === null) {
    return 'unpaid';
  }
  if (!hasValidLicence(device, now)) {
    return 'expired';
  }
  return hasValidLicence(device, addDays(now, LICENCE_WARNING_DAYS)) ? 'valid' : 'expiring';
}

export function wasRecentlyPaid({ lastPaidAt }: Device, now: Date): boolean {
  return lastPaidAt !== null && addDays(lastPaidAt, RECENT_PAYMENT_DAYS) > now;
}

/** Leaves out an old phone, whose owner has another one that stays licensed. */
export function listDueDevices(payableDevices: TeamDevice[], now: Date): TeamDevice[] {
  const activeDevices = payableDevices.filter(({ status }) => status === 'active');
  const licensedUserIds = activeDevices
    .filter((device) => getLicenceState(device, now) === 'valid')
    .map(({ userId }) => userId);
  return activeDevices.filter(({ userId }) => !licensedUserIds.includes(userId));
}

/** The devices that can be paid for: unpaid ones first, then by expiry. */
export function listPayableDevices(devices: TeamDevice[]): TeamDevice[] {
  const payableDevices = devices.filter(
    ({ status, owner }) => status !== 'removed' && owner.deactivatedAt === null,
  );
  return sortBy(payableDevices, [({ licenceExpiresAt }) => licenceExpiresAt ?? '']);
}
