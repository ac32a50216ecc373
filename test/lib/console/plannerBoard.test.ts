import { toInstant } from '@crewdocket/domain/rules/zonedTime';
import { describe, expect, test } from 'vitest';

import { resolveMove, retargetMove } from '@/lib/console/planner/boardMove';
import { buildBoardRows, listBoardCommitments } from '@/lib/console/planner/boardRows';
import { createDayLayout } from '@/lib/console/planner/dayLayout';
import { createWeekLayout } from '@/lib/console/planner/weekLayout';
import { TEST_FORMATTER } from '@/test/support/formatter';

const timeZone = 'Europe/Paris';
const formatter = TEST_FORMATTER;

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

function buildBoard(createLayout, items, search = '', timeOff = []) {
  const commitments = listBoardCommitments(items, timeOff, timeZone);
  const layout = createLayout({
    date: '2027-03-26',
    weekStartsOn: 1,
    items,
    timeOff,
    timeZone,
    formatter,
  });
  return {
    layout,
    commitments,
    rows: buildBoardRows(layout, { users, items, timeOff, commitments, search }),
  };
}

function moveFirstCard({ layout, rows, commitments }, { rowIndex = 0, stepCount, edge }) {
  const move = {
    card: rows[0].cards[0],
    sourceRow: rows[0],
    targetRow: rows[0],
    stepCount: 0,
    edge,
  };
  return resolveMove(
    retargetMove(move, { row: rows[rowIndex], stepCount }, layout),
    layout,
    commitments,
  );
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

  test.each(['done', 'cancelled'])('a %s appointment frees its time', (status) => {
    const items = [
      buildAppointment('09:00', '10:00', { status }),
      buildAppointment('09:30', '11:00'),
    ];

    expect(buildBoard(createWeekLayout, items).rows[0].clashingIds).toEqual(new Set());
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
  function moveLucasCard(item, target) {
    return moveFirstCard(buildBoard(createWeekLayout, [item]), target).after;
  }

  test.each([
    [undefined, 11, '11:45', '12:45'],
    ['end', 2, '09:10', '10:30'],
    ['end', -9, '09:10', '09:25'],
    ['start', -2, '08:30', '10:10'],
  ])(
    'of a 09:10 card by the edge %s and %i steps gives %s to %s',
    (edge, stepCount, start, end) => {
      const board = buildBoard(createDayLayout, [buildAppointment('09:10', '10:10')]);

      expect(moveFirstCard(board, { edge, stepCount }).after).toMatchObject({
        startsAt: getMarchInstant(26, start),
        endsAt: getMarchInstant(26, end),
      });
    },
  );

  test("of a shared appointment warns of the other assignee's work", () => {
    const board = buildBoard(createDayLayout, [
      buildAppointment('09:00', '10:00', { assigneeIds: ['luca', 'sara'] }),
      buildAppointment('11:00', '12:00', { assigneeIds: ['sara'] }),
    ]);

    expect(moveFirstCard(board, { stepCount: 8 }).conflictKind).toBe('busy');
  });

  test('into time off warns of it', () => {
    const afternoon = {
      id: 'off',
      userId: 'luca',
      firstDate: '2027-03-26',
      lastDate: '2027-03-26',
      startTime: '13:00',
      endTime: null,
    };
    const board = buildBoard(createDayLayout, [buildAppointment('12:00', '13:00')], '', [
      afternoon,
    ]);

    expect(board.rows[0]).toMatchObject({ absences: [{ label: 'Away from 13:00', start: 6 }] });
    expect(moveFirstCard(board, { stepCount: 1 }).conflictKind).toBe('away');
  });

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
