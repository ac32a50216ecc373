import { expect, test } from 'vitest';

import { getPresetRange, parseDateRange, toInstantBounds } from '@/lib/console/dateRange';

test.each([
  ['thisMonth', '2028-02-29', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['thisWeek', '2027-03-14', '2027-03-08', '2027-03-14'],
  ['lastWeek', '2027-03-08', '2027-03-01', '2027-03-07'],
  ['last7Days', '2027-03-03', '2027-02-25', '2027-03-03'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test('a range includes all of its last day, across a clock change', () => {
  const bounds = toInstantBounds({ from: '2027-03-01', to: '2027-03-31' }, 'Europe/Paris');

  expect(bounds).toEqual({ from: '2027-02-28T23:00:00.000Z', to: '2027-03-31T22:00:00.000Z' });
});

test('an impossible date leaves its end of the range open', () => {
  expect(parseDateRange({ from: '2027-02-30', to: '2027-03-31' })).toEqual({
    from: undefined,
    to: '2027-03-31',
  });
});
