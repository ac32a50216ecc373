import { devicesApi } from '@crewdocket/domain/api/devices';
import { usersApi } from '@crewdocket/domain/api/users';

import { signInOnPhone } from './factories';

export function setDeviceStatus(manager, { id }, status) {
  return manager.request(devicesApi.update, { params: { id }, body: { status } });
}

/** Returns the new phone, which takes over the licence of `employee`'s. */
export async function replacePhone({ manager, employee }) {
  const newPhone = await signInOnPhone({ url: manager.serverUrl }, employee.credentials);
  await manager.request(devicesApi.approveAsReplacement, {
    params: { id: newPhone.device.id },
    body: { replacedDeviceId: employee.device.id },
  });
  return newPhone;
}

export function deactivateEmployee({ manager, employee }) {
  return manager.request(usersApi.deactivate, { params: { id: employee.user.id } });
}

export const PHONE_RETIREMENTS = {
  'that was replaced': replacePhone,
  'of a deactivated person': deactivateEmployee,
};
