import { randomUUID } from 'node:crypto';

import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';

import { generateCredentials } from '@/test/support/factories';

/** Never refreshes its token, so that a test observes each 401. */
export function createClient({ backend }, grant) {
  const { accessToken } = grant;
  return {
    ...grant,
    request: (endpoint, input = {}) => backend.request(endpoint, input, { accessToken }),
  };
}

export async function joinWithPendingDevice(target) {
  const credentials = generateCredentials();
  const body = { companyCode: target.joinCode, ...credentials };
  const client = createClient(target, await target.backend.request(authApi.join, { body }));
  const registration = { installationId: randomUUID(), platform: 'ios' };
  const device = await client.request(devicesApi.register, { body: registration });
  return { ...client, credentials, registration, device };
}

export async function payLicence(target, device, paymentId = randomUUID()) {
  const body = { ...target.managerCredentials, client: 'console' };
  const client = createClient(target, await target.backend.request(authApi.login, { body }));
  return client.request(licencesApi.pay, { body: { paymentId, deviceIds: [device.id] } });
}

export async function joinWithActiveDevice(target) {
  const phone = await joinWithPendingDevice(target);
  await target.manager.setDeviceStatus(phone.device.id, 'active');
  await payLicence(target, phone.device);
  return phone;
}
