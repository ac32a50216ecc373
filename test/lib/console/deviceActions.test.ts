import { expect, test } from 'vitest';

import { listDeviceActions } from '@/lib/console/team/deviceActions';
import { getLicenceState } from '@/lib/console/team/licenceState';
import { getTestInstant, TEST_START } from '@/test/support/testClock';

const NOW = new Date(TEST_START);
const NEXT_YEAR = getTestInstant({ days: 365 });
const YESTERDAY = getTestInstant({ days: -1 });

test.each([
  ['pending', null, ['approveAndPay', 'approve', 'remove']],
  ['pending', NEXT_YEAR, ['approve', 'remove']],
  ['active', YESTERDAY, ['pay', 'suspend', 'remove']],
  ['active', NEXT_YEAR, ['suspend', 'remove']],
  ['suspended', NEXT_YEAR, ['approve', 'remove']],
  ['removed', NEXT_YEAR, []],
])('a %s device licensed until %s offers %j', (status, licenceExpiresAt, expected) => {
  const device = { userId: 'luca', status, licenceExpiresAt };

  expect(listDeviceActions(device, [device], NOW)).toEqual(expected);
});

test.each([
  ['luca', NEXT_YEAR, 'replace'],
  ['luca', YESTERDAY, 'approveAndPay'],
  ['sara', NEXT_YEAR, 'approveAndPay'],
])(
  "beside %s's device licensed until %s, luca's new one defaults to %s",
  (userId, licenceExpiresAt, expected) => {
    const newDevice = { userId: 'luca', status: 'pending', licenceExpiresAt: null };
    const otherDevice = { userId, status: 'active', licenceExpiresAt };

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
