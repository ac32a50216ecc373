import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createFormatter } from '../src/format';

test("a formatter without a time zone follows a change of the device's zone", () => {
  onTestFinished(vi.unstubAllEnvs);
  const { formatInstant } = createFormatter({ locale: 'en-GB' });
  const instant = '2027-03-10T09:00:00Z';
  vi.stubEnv('TZ', 'Europe/Paris');
  expect(formatInstant(instant, 'time')).toBe('10:00');

  vi.stubEnv('TZ', 'Europe/Athens');

  expect(formatInstant(instant, 'time')).toBe('11:00');
});

test.each(['en-US', 'en-GB', 'en-AU'])(
  '%s writes a time alike with and without its day',
  (locale) => {
    const { formatInstant } = createFormatter({ locale, timeZone: 'UTC' });
    const instant = '2027-03-10T04:05:00Z';

    expect(formatInstant(instant, 'dayTime')).toContain(` ${formatInstant(instant, 'time')}`);
  },
);

describe('the year', () => {
  const { formatInstant, formatCalendarDate, formatTimeSpan } = createFormatter({
    locale: 'en-GB',
    timeZone: 'Europe/Paris',
    getCurrentTime: () => new Date('2027-12-20T09:00:00Z'),
  });

  test('is named wherever it is not the current one', () => {
    expect(formatInstant('2028-01-10T09:00:00Z', 'day')).toMatch(/^Mon,? 10 Jan 2028$/);
    expect(formatTimeSpan('2028-01-10T09:00:00Z', '2028-01-10T10:00:00Z')).toContain('2028');
    expect(formatCalendarDate('2026-12-20', 'dayMonth')).toBe('20 Dec 2026');
  });

  test("changes at midnight in the formatter's time zone", () => {
    expect(formatInstant('2027-12-31T22:59:00Z', 'dayMonth')).toBe('31 Dec');
    expect(formatInstant('2027-12-31T23:00:00Z', 'dayMonth')).toBe('1 Jan 2028');
  });
});
