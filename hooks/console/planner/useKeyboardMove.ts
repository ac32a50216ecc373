import { useState, type KeyboardEvent } from 'react';
import { flushSync } from 'react-dom';

import {
  ARROW_DIRECTIONS,
  findCardElement,
  type Direction,
} from '@/lib/console/planner/boardElements';
import type { BoardCard, BoardLayout } from '@/lib/console/planner/boardLayout';
import { canReceive, retargetMove, type BoardMove } from '@/lib/console/planner/boardMove';
import type { BoardRow } from '@/lib/console/planner/boardRows';
import { isAppointment } from '@/lib/console/planner/workItem';

const PERIOD_COUNTS: Partial<Record<string, number>> = { PageUp: -1, PageDown: 1 };

/**
 * Once a card is picked up, the arrow keys move it, Space or Enter drops it and Escape cancels.
 * Page Up and Page Down drop it in the previous or next period. In the Day view, the arrow keys
 * with Shift move its end.
 */
export function useKeyboardMove(
  layout: BoardLayout,
  rows: BoardRow[],
  onDrop: (move: BoardMove) => void,
) {
  const [move, setMove] = useState<BoardMove>();
  const cancelMove = () => setMove(undefined);

  function startMove(card: BoardCard, row: BoardRow): void {
    setMove({ card, sourceRow: row, targetRow: row, stepCount: 0 });
  }

  function stepMove(current: BoardMove, { x, y }: Direction, isShiftHeld: boolean): void {
    const isResizing = isShiftHeld && layout.view === 'day' && isAppointment(current.card.item);
    const edge = isResizing ? 'end' : undefined;
    const stepCount = (edge === current.edge ? current.stepCount : 0) + x;
    const eligibleRows = rows.filter((row) => canReceive(row, current));
    const index = eligibleRows.findIndex(({ personId }) => personId === current.targetRow.personId);
    const row = eligibleRows[index + y] ?? current.targetRow;
    setMove(retargetMove({ ...current, edge }, { row, stepCount }, layout));
  }

  function dropCard(current: BoardMove, board: HTMLElement): void {
    // The card is a new element in its new cell, and must be rendered before it can take the focus.
    flushSync(() => {
      cancelMove();
      onDrop(current);
    });
    findCardElement(board, current.card.item.id, current.targetRow.personId)?.focus();
  }

  function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const direction = ARROW_DIRECTIONS[event.key];
    const periodCount = PERIOD_COUNTS[event.key];
    if (move === undefined || event.key === 'Tab') {
      return;
    }
    event.preventDefault();
    if (direction !== undefined) {
      stepMove(move, direction, event.shiftKey);
    } else if (event.key === ' ' || event.key === 'Enter') {
      dropCard(move, event.currentTarget);
    } else if (periodCount !== undefined) {
      cancelMove();
      // The focused card is about to leave the board.
      event.currentTarget.focus();
      onDrop({ ...move, periodCount });
    } else if (event.key === 'Escape') {
      cancelMove();
    }
  }

  return { move, startMove, cancelMove, handleKeyDown };
}
