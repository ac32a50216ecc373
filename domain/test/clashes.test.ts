import { expect, test } from 'vitest';

import { findClashes } from '../src/rules/clashes';

function buildSpan(startTime, endTime) {
  return { startsAt: `2027-03-10T${startTime}:00.000Z`, endsAt: `2027-03-10T${endTime}:00.000Z` };
}

const existing = { id: 'existing', status: 'planned', ...buildSpan('09:00', '10:00') };

test.each([
  ['08:45', '12:45'],
  ['09:15', '09:45'],
  ['08:00', '09:01'],
  ['09:59', '11:00'],
  ['09:00', '10:00'],
])('%s to %s clashes with 09:00 to 10:00', (startTime, endTime) => {
  expect(findClashes(buildSpan(startTime, endTime), [existing])).toEqual([existing]);
});

test.each([
  ['08:00', '09:00'],
  ['10:00', '11:00'],
])('%s to %s does not clash with 09:00 to 10:00', (startTime, endTime) => {
  expect(findClashes(buildSpan(startTime, endTime), [existing])).toEqual([]);
});

test('an appointment does not clash with itself', () => {
  expect(findClashes(existing, [existing])).toEqual([]);
});

test.each(['done', 'cancelled'])('a %s appointment frees its time', (status) => {
  expect(findClashes(buildSpan('09:00', '10:00'), [{ ...existing, status }])).toEqual([]);
});
