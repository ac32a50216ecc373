import { describe, expect, test } from 'vitest';

import {
  getDayRange,
  getWeekRange,
  getWeekStartDate,
  toInstant,
  toLocalDateTime,
} from '../src/rules/zonedTime';

describe('toInstant', () => {
  test.each([
    ['Europe/Paris', '2027-03-27', '15:00', '2027-03-27T14:00:00.000Z'],
    ['Europe/Paris', '2027-03-28', '15:00', '2027-03-28T13:00:00.000Z'],
    ['Asia/Kathmandu', '2027-03-01', '00:00', '2027-02-28T18:15:00.000Z'],
    ['America/St_Johns', '2027-01-01', '22:00', '2027-01-02T01:30:00.000Z'],
    ['Pacific/Kiritimati', '2027-01-01', '09:00', '2026-12-31T19:00:00.000Z'],
  ])('converts %s %s %s in both directions', (timeZone, date, time, instant) => {
    expect(toInstant({ date, time }, timeZone)).toBe(instant);
    expect(toLocalDateTime(instant, timeZone)).toEqual({ date, time });
  });

  test('moves a skipped time forward', () => {
    const instant = toInstant({ date: '2027-03-28', time: '02:30' }, 'Europe/Paris');

    expect(toLocalDateTime(instant, 'Europe/Paris').time).toBe('03:30');
  });

  test('reads a repeated time as its first occurrence', () => {
    const instant = toInstant({ date: '2027-10-31', time: '02:30' }, 'Europe/Paris');

    expect(instant).toBe('2027-10-31T00:30:00.000Z');
  });
});

describe('ranges', () => {
  test.each([
    ['Europe/Paris', '2027-03-28', 23],
    ['Europe/Paris', '2027-10-31', 25],
    ['America/Havana', '2027-03-14', 23],
  ])('in %s, %s has %i hours', (timeZone, date, hourCount) => {
    const { from, to } = getDayRange(date, timeZone);

    expect((Date.parse(to) - Date.parse(from)) / 3_600_000).toBe(hourCount);
  });

  test.each(['2027-03-22', '2027-03-25', '2027-03-28'])(
    'the week of %s starts on Monday',
    (date) => {
      expect(getWeekStartDate(date, 1)).toBe('2027-03-22');
    },
  );

  test.each([
    [0, '2027-03-21'],
    [6, '2027-03-27'],
  ])('with first day %i, the week of Saturday 27 March starts on %s', (weekStartsOn, expected) => {
    expect(getWeekStartDate('2027-03-27', weekStartsOn)).toBe(expected);
  });

  test('a week with a clock change runs from local midnight to local midnight', () => {
    expect(getWeekRange('2027-03-24', 'Europe/Paris', 1)).toEqual({
      from: '2027-03-21T23:00:00.000Z',
      to: '2027-03-28T22:00:00.000Z',
    });
  });
});
