import { expect, test } from 'vitest';

import { coversWholeDate } from '../src/rules/timeOff';
import type { TimeOff } from '../src/schemas/timeOff';

const TIME_OFF = {
  firstDate: '2027-03-09',
  startTime: '13:00',
  lastDate: '2027-03-11',
  endTime: '10:00',
} as TimeOff;

test.each([
  ['2027-03-08', false],
  ['2027-03-09', false],
  ['2027-03-10', true],
  ['2027-03-11', false],
])('time off from the 9th at 13:00 to the 11th at 10:00 covers all of %s: %s', (date, expected) => {
  expect(coversWholeDate(TIME_OFF, date)).toBe(expected);
});
