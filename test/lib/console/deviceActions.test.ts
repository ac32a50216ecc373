import { expect, test } from 'vitest';

import { listBulkApprovableDevices, listDeviceActions } from '@/lib/console/team/deviceActions';
import {
  getLicenceState,
  listDueDevices,
  listPayableDevices,
} from '@/lib/console/team/licenceState';
import { getTestInstant, TEST_START } from '@/test/support/testClock';

const NOW = new Date(TEST_START);
const NEXT_YEAR = getTestInstant({ days: 365 });
const YESTERDAY = getTestInstant({ days: -1 });

function buildDevice(status, licenceExpiresAt, overrides = {}) {
  const owner = { deactivatedAt: null };
  return { userId: 'luca', owner, status, licenceExpiresAt, deliveryEndsAt: null, ...overrides };
}

test('a replaced phone can be removed while it may still deliver', () => {
  const device = buildDevice('removed', null, { deliveryEndsAt: NEXT_YEAR });

  expect(listDeviceActions(device, [device], NOW)).toEqual(['remove']);
});

test("a leaver's phone is not offered for payment", () => {
  const device = buildDevice('active', YESTERDAY, { owner: { deactivatedAt: YESTERDAY } });

  expect(listDeviceActions(device, [device], NOW)).toEqual(['remove']);
  expect(listPayableDevices([device])).toEqual([]);
});

test("an expired phone is not due once its owner's new one is paid", () => {
  const colleaguePhone = buildDevice('active', YESTERDAY, { userId: 'sara' });
  const devices = [buildDevice('active', YESTERDAY), buildDevice('active', NEXT_YEAR)];

  expect(listDueDevices([...devices, colleaguePhone], NOW)).toEqual([colleaguePhone]);
});

test('a phone that can take over a licence is left out of a bulk approval', () => {
  const devices = [buildDevice('pending', null), buildDevice('active', NEXT_YEAR)];

  expect(listBulkApprovableDevices(devices, devices, NOW)).toEqual([]);
});

test.each([
  ['pending', null, ['approveAndPay', 'approve', 'remove']],
  ['pending', NEXT_YEAR, ['approve', 'remove']],
  ['active', YESTERDAY, ['pay', 'suspend', 'remove']],
  ['active', NEXT_YEAR, ['suspend', 'remove']],
  ['suspended', NEXT_YEAR, ['approve', 'remove']],
  ['removed', NEXT_YEAR, []],
])('a %s device licensed until %s offers %j', (status, licenceExpiresAt, expected) => {
  const device = buildDevice(status, licenceExpiresAt);

  expect(listDeviceActions(device, [device], NOW)).toEqual(expected);
});

test.each([
  ['luca', NEXT_YEAR, 'replace'],
  ['luca', YESTERDAY, 'approveAndPay'],
  ['sara', NEXT_YEAR, 'approveAndPay'],
])(
  "beside %s's device licensed until %s, luca's new one defaults to %s",
  (userId, licenceExpiresAt, expected) => {
    const newDevice = buildDevice('pending', null);
    const otherDevice = buildDevice('active', licenceExpiresAt, { userId });

    const [defaultAction] = listDeviceActions(newDevice, [newDevice, otherDevice], NOW);

    expect(defaultAction).toBe(expected);
  },
);

test.each([
  [null, 'unpaid'],
  [TEST_START, 'expired'],
  [getTestInstant({ days: 29 }), 'expiring'],
  [getTestInstant({ days: 31 }), 'valid'],
])('a licence until %s is %s', (licenceExpiresAt, expected) => {
  expect(getLicenceState({ licenceExpiresAt }, NOW)).toBe(expected);
});
