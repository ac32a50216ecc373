import { expect, test } from 'vitest';

import { isConflict } from '../src/rules/availability';

function buildSpan(startTime, endTime) {
  return { startsAt: `2027-03-10T${startTime}:00.000Z`, endsAt: `2027-03-10T${endTime}:00.000Z` };
}

const existing = { id: 'existing', kind: 'busy', userId: 'luca', ...buildSpan('09:00', '10:00') };

test.each([
  ['08:45', '12:45'],
  ['09:15', '09:45'],
  ['08:00', '09:01'],
  ['09:59', '11:00'],
  ['09:00', '10:00'],
])('%s to %s clashes with 09:00 to 10:00', (startTime, endTime) => {
  expect(isConflict(buildSpan(startTime, endTime), existing)).toBe(true);
});

test.each([
  ['08:00', '09:00'],
  ['10:00', '11:00'],
])('%s to %s does not clash with 09:00 to 10:00', (startTime, endTime) => {
  expect(isConflict(buildSpan(startTime, endTime), existing)).toBe(false);
});

test('an appointment does not clash with itself', () => {
  expect(isConflict(existing, existing)).toBe(false);
});

test("another person's appointment is no clash", () => {
  expect(isConflict({ ...buildSpan('09:00', '10:00'), assigneeIds: ['sara'] }, existing)).toBe(
    false,
  );
});
