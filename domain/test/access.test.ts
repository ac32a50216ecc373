import { getDeviceAccess } from '@crewdocket/domain/rules/deviceAccess';
import { assertEndpointAccess } from '@crewdocket/domain/rules/endpointAccess';
import { computeRenewedExpiry } from '@crewdocket/domain/rules/licenceExpiry';
import { expect, test } from 'vitest';

const NOW = '2027-03-10T08:00:00.000Z';
const PAST = '2027-01-05T00:00:00.000Z';
const FUTURE = '2027-06-01T00:00:00.000Z';

test.each([
  ['active', FUTURE, 'granted'],
  ['active', NOW, 'expired'],
  ['active', null, 'expired'],
  ['pending', FUTURE, 'pending'],
  ['suspended', PAST, 'suspended'],
  ['removed', FUTURE, 'removed'],
])('a device that is %s with a licence until %s is %s', (status, licenceExpiresAt, expected) => {
  expect(getDeviceAccess({ status, licenceExpiresAt }, new Date(NOW))).toBe(expected);
});

test.each([
  ['phone', 'console', 'forbidden'],
  ['phone_session', 'console', 'forbidden'],
  ['console', 'phone', 'forbidden'],
  ['member', 'phone', 'device_unregistered'],
])('a %s endpoint refuses a %s without a device as %s', (access, client, code) => {
  const checkAccess = () => assertEndpointAccess(access, { client, device: null }, new Date(NOW));

  expect(checkAccess).toThrow(expect.objectContaining({ code }));
});

test.each([
  [null, '2028-03-10T08:00:00.000Z'],
  [PAST, '2028-03-10T08:00:00.000Z'],
  [FUTURE, '2028-06-01T00:00:00.000Z'],
])('a payment renews a licence that ends %s until %s', (currentExpiry, expected) => {
  expect(computeRenewedExpiry(currentExpiry, new Date(NOW))).toBe(expected);
});
