import { expect, test } from 'vitest';

import { completePattern, movePattern } from '../src/rules/repeat';
import { describePattern } from '../src/rules/repeatText';

const WEEKLY = { unit: 'week', interval: 1 };
const MONTHLY = { unit: 'month', interval: 1 };

test.each([
  [{ unit: 'day', interval: 3 }, 'Every 3 days'],
  [WEEKLY, 'Every week on Monday'],
  [{ ...WEEKLY, weekdays: [0, 5, 1] }, 'Every week on Monday, Friday and Sunday'],
  [MONTHLY, 'Every month on the 22nd'],
  [{ ...MONTHLY, weekOfMonth: -1, weekdays: [5] }, 'Every month on the last Friday'],
  [{ unit: 'year', interval: 1 }, 'Every year on 22 March'],
])('from Monday 22 March, %j reads "%s"', (pattern, expected) => {
  expect(describePattern(completePattern(pattern, '2027-03-22'))).toBe(expected);
});

test.each([
  [{ ...WEEKLY, weekdays: [3] }, '2027-03-25', 'Thursday'],
  [{ ...WEEKLY, weekdays: [1, 3, 5] }, '2027-03-25', 'Monday, Thursday and Friday'],
  [{ ...WEEKLY, weekdays: [1, 3, 5] }, '2027-03-26', 'Monday, Wednesday and Friday'],
  [{ ...MONTHLY, weekdays: [3], weekOfMonth: 2 }, '2027-03-16', 'the third Tuesday'],
  [{ ...MONTHLY, weekdays: [3], weekOfMonth: -1 }, '2027-03-26', 'the last Friday'],
  [{ ...MONTHLY, weekdays: [3], weekOfMonth: 4 }, '2027-03-29', 'the last Monday'],
])('%j, with its Wednesday moved to %s, falls on %s', (pattern, newDate, expected) => {
  expect(describePattern(movePattern(pattern, newDate, 3))).toContain(`on ${expected}`);
});
