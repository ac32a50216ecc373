import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { getPeriodRange, shiftPeriod } from '@/lib/phone/agenda/agendaPeriod';
import {
  buildAgendaRows,
  buildOverdueRows,
  getDayKey,
  groupByDay,
} from '@/lib/phone/agenda/agendaRows';
import { describeNextAppointment, findNextAppointment } from '@/lib/phone/agenda/nextAppointment';
import { getTestInstant, TEST_START, TEST_TIME_ZONE } from '@/test/support/testClock';

const NOW = new Date(TEST_START);
const USER_ID = 'user';

beforeAll(() => vi.stubEnv('TZ', TEST_TIME_ZONE));
afterAll(() => vi.unstubAllEnvs());

/** `startHour` and `endHour` are relative to `TEST_START`, which is 09:00. */
function buildAppointment(startHour, endHour, { status = 'planned', clockStartedAt = null } = {}) {
  return {
    id: `${startHour}-${endHour}`,
    startsAt: getTestInstant({ hours: startHour }),
    endsAt: getTestInstant({ hours: endHour }),
    status,
    assignees: [{ userId: USER_ID, clockStartedAt }],
  };
}

describe('agenda periods', () => {
  test('a Sunday belongs to the week that starts on the preceding Monday', () => {
    const range = getPeriodRange({ view: 'week', date: new Date('2027-03-14T12:00:00Z') });

    expect(range).toEqual({ from: '2027-03-07T23:00:00.000Z', to: '2027-03-14T23:00:00.000Z' });
  });

  test('the day on which daylight saving time starts has 23 hours', () => {
    const range = getPeriodRange({ view: 'day', date: new Date('2027-03-28T12:00:00Z') });

    expect(range).toEqual({ from: '2027-03-27T23:00:00.000Z', to: '2027-03-28T22:00:00.000Z' });
  });

  test('the month after 31 January is February', () => {
    expect(shiftPeriod({ view: 'month', date: new Date(2027, 0, 31) }, 1)).toEqual(
      new Date(2027, 1, 28),
    );
  });
});

describe('groupByDay', () => {
  function groupTestWeek(appointments, activities = []) {
    return groupByDay({ appointments, activities }, getPeriodRange({ view: 'week', date: NOW }));
  }

  test('lists an overnight appointment on both days', () => {
    const days = groupTestWeek([buildAppointment(13, 17)]);

    expect(days.map(({ items }) => items.length)).toEqual([0, 0, 1, 1, 0, 0, 0]);
  });

  test('does not list an appointment that ends at midnight on the following day', () => {
    const days = groupTestWeek([buildAppointment(13, 15)]);

    expect(days.map(({ items }) => items.length)).toEqual([0, 0, 1, 0, 0, 0, 0]);
  });

  test('orders activities among appointments by due time', () => {
    const activity = { id: 'activity', dueAt: getTestInstant({ hours: 3 }) };

    const [, , wednesday] = groupTestWeek(
      [buildAppointment(5, 6), buildAppointment(1, 2)],
      [activity],
    );

    expect(wednesday.items.map(({ id }) => id)).toEqual(['1-2', 'activity', '5-6']);
  });
});

test('a week lists today after the earlier work, even with nothing planned', () => {
  const work = { appointments: [buildAppointment(-48, -47)], activities: [] };
  const days = groupByDay(work, getPeriodRange({ view: 'week', date: NOW }));

  expect(buildAgendaRows(days, 'week', getDayKey(NOW))).toMatchObject([
    { type: 'day', isEmpty: false },
    { type: 'appointment' },
    { key: getDayKey(NOW), isEmpty: true },
  ]);
});

test('buildOverdueRows lists only unfinished work that has ended', () => {
  const overdue = buildAppointment(-3, -2, { status: 'in_progress' });
  const appointments = [
    buildAppointment(-5, -4, { status: 'cancelled' }),
    overdue,
    buildAppointment(-1, 1),
  ];

  expect(buildOverdueRows({ appointments, activities: [] }, NOW)).toMatchObject([
    { appointment: overdue },
  ]);
});

describe('the next job', () => {
  test('is the earliest open appointment that has not ended', () => {
    const expected = buildAppointment(3, 4);
    const appointments = [
      buildAppointment(-2, -1),
      buildAppointment(1, 2, { status: 'done' }),
      buildAppointment(5, 6),
      expected,
    ];

    expect(findNextAppointment(appointments, USER_ID, NOW)).toBe(expected);
  });

  test('is the one that starts in 10 minutes, not a three-day one', () => {
    const expected = buildAppointment(1 / 6, 1);

    expect(findNextAppointment([buildAppointment(-24, 48), expected], USER_ID, NOW)).toBe(expected);
  });

  test('is not a long one on which the user has just stopped', () => {
    const stopped = buildAppointment(-1, 48);
    stopped.assignees[0].startedAt = stopped.startsAt;
    const expected = buildAppointment(3, 4);

    expect(findNextAppointment([stopped, expected], USER_ID, NOW)).toBe(expected);
  });

  test('is still the one for which the user is a little late', () => {
    const expected = buildAppointment(-0.25, 1);

    expect(findNextAppointment([expected, buildAppointment(2, 3)], USER_ID, NOW)).toBe(expected);
  });

  test('is the appointment with a running clock, even after its planned end', () => {
    const running = buildAppointment(-2, -1, { clockStartedAt: getTestInstant({ hours: -2 }) });

    expect(findNextAppointment([running, buildAppointment(0, 1)], USER_ID, NOW)).toBe(running);
  });

  test.each([
    ['Next, in 30 min', buildAppointment(0.5, 2)],
    ['Next, in 2 h', buildAppointment(2, 3)],
    ['Now', buildAppointment(0, 1)],
    [
      'Working, 1 h 5 min',
      buildAppointment(-1, 1, { clockStartedAt: getTestInstant({ minutes: -65 }) }),
    ],
  ])('is described as "%s"', (expectedText, appointment) => {
    expect(describeNextAppointment(appointment, USER_ID, NOW, TRANSLATORS.en)).toBe(expectedText);
  });
});
