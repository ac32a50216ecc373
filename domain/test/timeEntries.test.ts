import { expect, test } from 'vitest';

import { getTestInstant, TEST_START } from '@/test/support/testClock';

import { isClockLeftRunning } from '../src/rules/hours/checks';

test.each([
  { hours: 12, appointmentStatus: 'in_progress', expected: false },
  { hours: 13, appointmentStatus: 'in_progress', expected: true },
  { hours: 1, appointmentStatus: 'done', expected: true },
  { hours: 1, appointmentStatus: 'cancelled', expected: true },
  { hours: 1, appointmentStatus: null, expected: true },
])(
  'after $hours hours on an appointment with status $appointmentStatus, left running is $expected',
  ({ hours, appointmentStatus, expected }) => {
    const entry = {
      startedAt: TEST_START,
      stoppedAt: null,
      appointmentId: 'boiler',
      appointmentStatus,
    };

    expect(isClockLeftRunning(entry, new Date(getTestInstant({ hours })))).toBe(expected);
  },
);
