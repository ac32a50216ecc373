import type { Formatter } from '@crewdocket/domain/format';
import { isConflict } from '@crewdocket/domain/rules/availability';
import type { Commitment } from '@crewdocket/domain/schemas/availability';
import { clamp } from 'es-toolkit/math/clamp';

import type { BoardExtent, BoardLayout, CardShift } from './boardLayout';
import type { BoardRow } from './boardRows';
import { formatItemTime, getItemSpan, isAppointment, type WorkItem } from './workItem';

const CONFLICT_WARNINGS = {
  busy: 'It clashes with other work.',
  away: 'Someone on it is away then.',
  closed: 'The company is closed then.',
  unknown: 'It clashes with other work, time off or a closed day.',
};

/** A card that is being moved, by pointer or by keyboard. */
export interface BoardMove extends CardShift {
  sourceRow: BoardRow;
  targetRow: BoardRow;
  /** 1 for a move to the next week or day, and -1 for the previous one. */
  periodCount?: number;
}

export interface MoveResult {
  before: WorkItem;
  after: WorkItem;
  personName: string;
  extent: BoardExtent;
  conflictKind: keyof typeof CONFLICT_WARNINGS | undefined;
}

/** Limits `stepCount` so that the card stays on the board. An edge stays in its row. */
export function retargetMove(
  { card, sourceRow, edge }: BoardMove,
  { row, stepCount }: { row: BoardRow; stepCount: number },
  { columns, stepsPerColumn }: BoardLayout,
): BoardMove {
  const position = edge === 'end' ? card.start + card.length : card.start;
  const lastStep = columns.length * stepsPerColumn - (edge === 'end' ? 0 : 1);
  const cardStep = Math.floor(position * stepsPerColumn);
  const targetStep = clamp(cardStep + stepCount, 0, lastStep);
  return {
    card,
    sourceRow,
    edge,
    targetRow: edge ? sourceRow : row,
    stepCount: targetStep - cardStep,
  };
}

export function canReceive(row: BoardRow, { sourceRow }: BoardMove): boolean {
  return row.isAssignable || row.personId === sourceRow.personId;
}

/** Moving to someone who is already assigned changes only the time, and removes nobody. */
function reassign<Assignee extends { userId: string; displayName: string }>(
  assignees: Assignee[],
  { sourceRow, targetRow }: BoardMove,
) {
  const isAlreadyAssigned = assignees.some(({ userId }) => userId === targetRow.personId);
  const target = { userId: targetRow.personId, displayName: targetRow.personName };
  const newAssignees = assignees.map((assignee) =>
    assignee.userId === sourceRow.personId && !isAlreadyAssigned
      ? { ...assignee, ...target }
      : assignee,
  );
  return { assignees: newAssignees, assigneeIds: newAssignees.map(({ userId }) => userId) };
}

/** `commitments` are everyone's, because a shared appointment can clash in any of its rows. */
export function resolveMove(
  move: BoardMove,
  layout: BoardLayout,
  commitments: Commitment[],
): MoveResult {
  const { card, sourceRow, targetRow, periodCount } = move;
  const before = card.item;
  const { span: spanOnBoard, extent } = layout.shiftCard(move);
  const span = periodCount ? layout.shiftSpanByPeriods(spanOnBoard, periodCount) : spanOnBoard;
  const after = isAppointment(before)
    ? { ...before, ...reassign(before.assignees, move), ...span }
    : { ...before, ...reassign(before.assignees, move), dueAt: span.startsAt };

  const { personName } = after.assigneeIds.includes(sourceRow.personId) ? sourceRow : targetRow;
  const conflict = commitments.find((each) => isAppointment(after) && isConflict(after, each));
  return { before, after, personName, extent, conflictKind: conflict?.kind };
}

/** The fields that a move can change. */
export function getMovableFields(item: WorkItem) {
  return { ...getItemSpan(item), assigneeIds: item.assigneeIds };
}

/** "Sara Conti, Thu 11 Mar, 10:00 – 11:00", with a warning if there is a conflict. */
export function describeDestination(result: MoveResult, formatter: Formatter): string {
  const { personName, after, conflictKind } = result;
  const destination = `${personName}, ${formatItemTime(after, formatter)}`;
  return conflictKind ? `${destination}. ${CONFLICT_WARNINGS[conflictKind]}` : destination;
}
