import { expect, test } from 'vitest';

import {
  buildGreeting,
  describeEndingLicences,
  describeWaitingDevices,
  formatElapsedTime,
} from '@/lib/console/dashboard/messages';
import { TEST_FORMATTER } from '@/test/support/formatter';
import { getTestInstant, TEST_START } from '@/test/support/testClock';

const now = new Date(TEST_START);
const formatter = TEST_FORMATTER;

test.each([
  ['Europe/Paris', 'Good morning, Marta'],
  ['Asia/Dubai', 'Good afternoon, Marta'],
  ['Australia/Sydney', 'Good evening, Marta'],
])('the greeting in %s is "%s"', (timeZone, expected) => {
  expect(buildGreeting('Marta Reed', now, timeZone)).toBe(expected);
});

test.each([
  [0, '1 minute'],
  [59, '59 minutes'],
  [119, '1 hour'],
  [2880, '2 days'],
])('%i elapsed minutes read as "%s"', (minutes, expected) => {
  expect(formatElapsedTime(getTestInstant({ minutes: -minutes }), now)).toBe(expected);
});

test('several waiting phones make one reminder, dated by the oldest', () => {
  const devices = [-5, -3].map((days) => ({ registeredAt: getTestInstant({ days }) }));

  expect(describeWaitingDevices(devices, now)).toEqual({
    subject: '2 phones',
    detail: 'are waiting for approval, the oldest for 5 days.',
  });
});

test.each([
  [[5], 'Luca Bell’s licence ends on 15 March.'],
  [[-1], 'Luca Bell’s licence ended on 9 March, so their app is locked.'],
  [[5, 9], '2 licences end soon, the first on 15 March.'],
  [[-2, -1], '2 licences have ended, so the app is locked on those phones.'],
])('licences that end in %j days read as "%s"', (dayOffsets, expected) => {
  const licences = dayOffsets.map((days) => ({
    ownerName: 'Luca Bell',
    licenceExpiresAt: getTestInstant({ days }),
  }));

  const { subject, detail } = describeEndingLicences(licences, now, formatter);

  expect(`${subject} ${detail}`).toBe(expected);
});
