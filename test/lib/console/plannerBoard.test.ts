import { createFormatter } from '@crewdocket/domain/format';
import { toInstant } from '@crewdocket/domain/rules/zonedTime';
import { describe, expect, test } from 'vitest';

import { resolveMove, retargetMove } from '@/lib/console/planner/boardMove';
import { buildBoardRows } from '@/lib/console/planner/boardRows';
import { createDayLayout } from '@/lib/console/planner/dayLayout';
import { createWeekLayout } from '@/lib/console/planner/weekLayout';

const timeZone = 'Europe/Paris';
const formatter = createFormatter({ locale: 'en-GB', timeZone });

const users = [
  { id: 'luca', displayName: 'Luca Bell', role: 'staff', deactivatedAt: null },
  { id: 'sara', displayName: 'Sara Conti', role: 'staff', deactivatedAt: null },
  { id: 'tom', displayName: 'Tom Weiss', role: 'staff', deactivatedAt: '2027-01-01T00:00:00Z' },
];

/** The clocks change on Sunday 28 March. */
function getMarchInstant(day, time) {
  return toInstant({ date: `2027-03-${day}`, time }, timeZone);
}

/** On Friday 26 March. */
function buildAppointment(startTime, endTime, { assigneeIds = ['luca'], ...overrides } = {}) {
  return {
    id: startTime,
    title: 'Boiler service',
    client: 'Hotel Marina',
    address: '',
    projectName: '',
    status: 'planned',
    startsAt: getMarchInstant(26, startTime),
    endsAt: getMarchInstant(26, endTime),
    assigneeIds,
    assignees: assigneeIds.map((userId) => ({ userId, displayName: userId })),
    ...overrides,
  };
}

function buildBoard(createLayout, items, search = '') {
  const layout = createLayout({ date: '2027-03-26', weekStartsOn: 1, items, timeZone, formatter });
  return { layout, rows: buildBoardRows(layout, { users, items, search }) };
}

describe('rows', () => {
  test('a deactivated person without work has none', () => {
    const { rows } = buildBoard(createWeekLayout, []);

    expect(rows.map(({ personId }) => personId)).toEqual(['luca', 'sara']);
  });

  test.each(['tom', 'deleted'])('the work of the former employee %s still shows', (personId) => {
    const item = buildAppointment('09:00', '10:00', { assigneeIds: [personId] });

    const { rows } = buildBoard(createWeekLayout, [item]);

    expect(rows[2]).toMatchObject({ personId, isAssignable: false, cards: [{ item }] });
  });

  test('a card still shows its clash with one that the search hides', () => {
    const match = buildAppointment('09:30', '11:00', { client: 'Café Noir' });

    const { rows } = buildBoard(
      createWeekLayout,
      [buildAppointment('09:00', '10:00'), match],
      'cafe',
    );

    expect(rows).toMatchObject([{ cards: [{ item: match }] }]);
    expect(rows[0].clashingIds).toContain(match.id);
  });
});

describe('the Week layout', () => {
  test('an appointment that ends at midnight has no card on the next day', () => {
    const item = buildAppointment('09:00', '10:00', { endsAt: getMarchInstant(28, '00:00') });

    const { rows } = buildBoard(createWeekLayout, [item]);

    expect(rows[0].cards.map(({ start }) => start)).toEqual([4, 5]);
  });

  test("a slot suggests the end of the person's last appointment that day", () => {
    const items = [buildAppointment('09:00', '11:30')];
    const { layout } = buildBoard(createWeekLayout, items);

    const start = layout.getSlotStart({ column: layout.columns[4], items }, new Date('2027-03-01'));

    expect(start).toBe(getMarchInstant(26, '11:30'));
  });
});

describe('the Day layout', () => {
  test('extends the working day to early and late work', () => {
    const { layout } = buildBoard(createDayLayout, [buildAppointment('05:30', '21:00')]);

    expect([layout.columns[0].title, layout.columns.at(-1).title]).toEqual(['05:00', '20:00']);
  });

  test('stacks only the cards that overlap', () => {
    const { rows } = buildBoard(createDayLayout, [
      buildAppointment('08:00', '10:00'),
      buildAppointment('09:30', '11:00'),
      buildAppointment('10:00', '11:00'),
    ]);

    expect(rows[0].cards).toMatchObject([
      { laneIndex: 0, start: 1, length: 2 },
      { laneIndex: 1, start: 2.5, length: 1.5 },
      { laneIndex: 0, start: 3, length: 1 },
    ]);
  });
});

describe('a move', () => {
  function moveLucasCard(item, { rowIndex, stepCount }) {
    const { layout, rows } = buildBoard(createWeekLayout, [item]);
    const move = { card: rows[0].cards[0], sourceRow: rows[0], targetRow: rows[0], stepCount: 0 };
    return resolveMove(retargetMove(move, { row: rows[rowIndex], stepCount }, layout), layout)
      .after;
  }

  test('keeps the local time across a clock change', () => {
    const moved = moveLucasCard(buildAppointment('09:00', '10:00'), { rowIndex: 0, stepCount: 2 });

    expect(moved.startsAt).toBe('2027-03-28T07:00:00.000Z');
  });

  test('stops at the edge of the board', () => {
    const moved = moveLucasCard(buildAppointment('09:00', '10:00'), { rowIndex: 0, stepCount: -9 });

    expect(moved.startsAt).toBe(getMarchInstant(22, '09:00'));
  });

  test('replaces only the person whose card was moved', () => {
    const item = buildAppointment('09:00', '10:00', { assigneeIds: ['luca', 'tom'] });

    expect(moveLucasCard(item, { rowIndex: 1, stepCount: 0 }).assigneeIds).toEqual(['sara', 'tom']);
  });

  test('to someone who is already assigned removes nobody', () => {
    const item = buildAppointment('09:00', '10:00', { assigneeIds: ['luca', 'sara'] });

    expect(moveLucasCard(item, { rowIndex: 1, stepCount: 1 }).assigneeIds).toEqual([
      'luca',
      'sara',
    ]);
  });
});
