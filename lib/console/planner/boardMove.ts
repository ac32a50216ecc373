import type { Formatter } from '@crewdocket/domain/format';
import { findClashes } from '@crewdocket/domain/rules/clashes';
import { clamp } from 'es-toolkit/math/clamp';

import type { BoardCard, BoardExtent, BoardLayout } from './boardLayout';
import type { BoardRow } from './boardRows';
import { formatItemTime, getItemSpan, isAppointment, type WorkItem } from './workItem';

/** A card that is being moved, by pointer or by keyboard. */
export interface BoardMove {
  card: BoardCard;
  sourceRow: BoardRow;
  targetRow: BoardRow;
  /** Negative for a move to an earlier time. */
  stepCount: number;
  /** 1 for a move to the next week or day, and -1 for the previous one. */
  periodCount?: number;
}

export interface MoveResult {
  before: WorkItem;
  after: WorkItem;
  personName: string;
  extent: BoardExtent;
  hasClash: boolean;
}

/** Limits `stepCount` so that the card stays on the board. */
export function retargetMove(
  move: BoardMove,
  { row, stepCount }: { row: BoardRow; stepCount: number },
  { columns, stepsPerColumn }: BoardLayout,
): BoardMove {
  const cardStep = Math.floor(move.card.start * stepsPerColumn);
  const targetStep = clamp(cardStep + stepCount, 0, columns.length * stepsPerColumn - 1);
  return {
    card: move.card,
    sourceRow: move.sourceRow,
    targetRow: row,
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

export function resolveMove(move: BoardMove, layout: BoardLayout): MoveResult {
  const { card, sourceRow, targetRow, stepCount, periodCount } = move;
  const before = card.item;
  const spanOnBoard = layout.shiftSpan(getItemSpan(before), stepCount);
  const span = periodCount ? layout.shiftSpanByPeriods(spanOnBoard, periodCount) : spanOnBoard;
  const after = isAppointment(before)
    ? { ...before, ...reassign(before.assignees, move), ...span }
    : { ...before, ...reassign(before.assignees, move), dueAt: span.startsAt };
  const finalRow = after.assigneeIds.includes(sourceRow.personId) ? sourceRow : targetRow;
  const otherAppointments = finalRow.items.filter(isAppointment);
  return {
    before,
    after,
    personName: finalRow.personName,
    extent: { start: card.start + stepCount / layout.stepsPerColumn, length: card.length },
    hasClash: isAppointment(after) && findClashes(after, otherAppointments).length > 0,
  };
}

/** The fields that a move can change. */
export function getMovableFields(item: WorkItem) {
  const times = isAppointment(item) ? getItemSpan(item) : { dueAt: item.dueAt };
  return { ...times, assigneeIds: item.assigneeIds };
}

/** "Sara Conti, Thu 11 Mar, 10:00 – 11:00", with a warning if that is a double booking. */
export function describeDestination(result: MoveResult, formatter: Formatter): string {
  const destination = `${result.personName}, ${formatItemTime(result.after, formatter)}`;
  return result.hasClash ? `${destination}. It clashes with other work.` : destination;
}
