import { randomUUID } from 'node:crypto';

import { authApi } from '@crewdocket/domain/api/auth';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { licencesApi } from '@crewdocket/domain/api/licences';
import { templatesApi } from '@crewdocket/domain/api/templates';
import { beforeEach, describe, expect, test } from 'vitest';

import { generateCredentials } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';
import { setUpTestServer } from '@/test/support/vitestServer';

import { createClient, joinWithPendingDevice, payLicence } from './clients';
import { TARGETS } from './targets';

const server = await setUpTestServer();

describe.each(TARGETS)('accounts and devices on $name', ({ createTarget }) => {
  let target;
  let phone;

  beforeEach(async () => {
    target = await createTarget(server);
    phone = await joinWithPendingDevice(target);
  });

  test('an invalid company code is a 404 and creates no user', async () => {
    const credentials = generateCredentials();

    await expect(
      phone.request(authApi.join, { body: { companyCode: 'AAAAAAAA', ...credentials } }),
    ).rejects.toMatchObject({ status: 404, message: 'Code not valid' });

    await expect(phone.request(authApi.login, { body: credentials })).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('a username is unique regardless of case', async () => {
    const username = phone.credentials.username.toUpperCase();
    const body = { ...generateCredentials(), companyCode: target.joinCode, username };

    await expect(phone.request(authApi.join, { body })).rejects.toMatchObject({
      fields: { username: 'Username taken' },
    });
  });

  test('an expired access token is a 401 until it is refreshed', async () => {
    server.clock.setTime(getTestInstant({ minutes: 20 }));
    await expect(phone.request(authApi.getAccount)).rejects.toMatchObject({ status: 401 });

    const body = { refreshToken: phone.refreshToken };
    const refreshedPhone = createClient(target, await phone.request(authApi.refresh, { body }));

    expect(await refreshedPhone.request(authApi.getAccount)).toMatchObject({ user: phone.user });
  });

  test('logout invalidates the refresh token', async () => {
    const body = { refreshToken: phone.refreshToken };

    await phone.request(authApi.logout, { body });

    await expect(phone.request(authApi.refresh, { body })).rejects.toMatchObject({ status: 401 });
  });

  test('registering an installation again returns the same device', async () => {
    const device = await phone.request(devicesApi.register, { body: phone.registration });

    expect(device).toMatchObject({ id: phone.device.id, status: 'pending' });
  });

  test('a pending device receives 403 device_pending', async () => {
    await expect(phone.request(templatesApi.getCurrent)).rejects.toMatchObject({
      status: 403,
      code: 'device_pending',
    });
  });

  test.each([
    ['active', 'licence_expired'],
    ['suspended', 'device_suspended'],
  ])('an unlicensed %s device receives 403 %s', async (status, code) => {
    await target.manager.setDeviceStatus(phone.device.id, status);

    await expect(phone.request(templatesApi.getCurrent)).rejects.toMatchObject({
      status: 403,
      code,
    });
  });

  test('a repeated payment adds 12 months once', async () => {
    const payment = await payLicence(target, phone.device);
    await payLicence(target, phone.device, payment.id);

    const device = await phone.request(devicesApi.getCurrent);
    expect(device.licenceExpiresAt).toMatch(/^2028-03-10T/);
  });

  test('a phone cannot pay for a licence', async () => {
    const body = { paymentId: randomUUID(), deviceIds: [phone.device.id] };

    await expect(phone.request(licencesApi.pay, { body })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
