import { createFormControl } from 'react-hook-form';
import { expect, test } from 'vitest';

import { mergeActivityValues } from '@/lib/console/planner/activityForm';
import {
  mergeAppointmentValues,
  quoteAppointmentValues,
} from '@/lib/console/planner/appointmentMerge';
import { copyRepeatValues, NO_REPEAT, toRepeatRule } from '@/lib/console/planner/repeatForm';
import { rebaseForm } from '@/lib/console/rebaseForm';
import { formatTimeZone } from '@/lib/console/timeZoneNames';
import { TEST_FORMATTER } from '@/test/support/formatter';

function buildValues(day, startTime, endTime, clientName = 'Oak Farm') {
  const date = `2027-03-${day}`;
  return {
    startsAt: { date, time: startTime },
    endsAt: { date, time: endTime },
    client: { name: clientName, clientId: null },
    scope: null,
    repeat: NO_REPEAT,
  };
}

const BASE_VALUES = buildValues(16, '09:00', '10:00');

test.each([
  [
    [16, '14:00', '15:00'],
    [18, '09:00', '10:00'],
    [18, '14:00', '15:00'],
  ],
  [
    [16, '09:00', '11:00'],
    [15, '09:00', '10:00'],
    [15, '09:00', '11:00'],
  ],
  [
    [18, '09:00', '10:00'],
    [16, '08:00', '12:00'],
    [18, '08:00', '12:00'],
  ],
])('my %j and their %j merge to %j', (mine, theirs, expected) => {
  const merged = mergeAppointmentValues(BASE_VALUES, buildValues(...mine), buildValues(...theirs));

  expect(merged).toEqual(buildValues(...expected));
});

test('a true conflict quotes their time and their client', () => {
  const form = createFormControl({ defaultValues: buildValues(16, '14:00', '15:00', 'Apex Gym') });

  const { message } = rebaseForm(form, {
    baseValues: BASE_VALUES,
    latestValues: buildValues(18, '11:00', '12:00', 'Elm Court'),
    quoteValues: (values) => quoteAppointmentValues(values, TEST_FORMATTER),
  });

  expect(message.match(/theirs in .*?”/g)).toEqual([
    'theirs in Start time: “11:00”',
    'theirs in Client: “Elm Court”',
  ]);
});

test('my rule stays in force when they have also made the appointment a series', () => {
  const mine = { ...BASE_VALUES, repeat: { ...NO_REPEAT, unit: 'month' } };
  const theirs = { ...BASE_VALUES, scope: 'single', repeat: { ...NO_REPEAT, unit: 'week' } };

  expect(mergeAppointmentValues(BASE_VALUES, mine, theirs)).toMatchObject({
    scope: 'following',
    repeat: mine.repeat,
  });
});

test('my due time and their due date both hold', () => {
  const [base, mine, theirs] = [
    BASE_VALUES,
    buildValues(16, '14:00'),
    buildValues(18, '09:00'),
  ].map(({ startsAt }) => ({ dueAt: startsAt }));

  expect(mergeActivityValues(base, mine, theirs).dueAt).toEqual({
    date: '2027-03-18',
    time: '14:00',
  });
});

test('a duplicate keeps the weekdays and the number of visits on another start date', () => {
  const repeat = { unit: 'week', interval: 2, weekdays: [1, 3, 5], until: '2027-04-30' };
  const values = copyRepeatValues(
    { repeat, visitCount: 12, plannedDate: '2027-03-15' },
    '2027-03-15',
  );

  expect(toRepeatRule(values, '2027-06-01')).toEqual({ ...repeat, until: undefined, count: 12 });
});

test.each([
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Saigon', 'Asia/Ho Chi Minh'],
])('the zone %s is shown as %s', (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});
