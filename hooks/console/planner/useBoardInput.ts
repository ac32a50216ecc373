import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Commitment } from '@crewdocket/domain/schemas/availability';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { KeyboardEvent, MouseEvent } from 'react';

import {
  ARROW_DIRECTIONS,
  findBoardTarget,
  focusAdjacentControl,
  focusFirstControl,
  type BoardTarget,
} from '@/lib/console/planner/boardElements';
import type { BoardLayout } from '@/lib/console/planner/boardLayout';
import {
  getMovableFields,
  resolveMove,
  type BoardMove,
  type MoveResult,
} from '@/lib/console/planner/boardMove';
import type { BoardRow } from '@/lib/console/planner/boardRows';
import type { WorkItem } from '@/lib/console/planner/workItem';

import { useKeyboardMove } from './useKeyboardMove';
import { usePointerMove } from './usePointerMove';

export interface BoardActions {
  onOpen: (item: WorkItem) => void;
  onOpenTimeOff: (timeOff: TimeOff) => void;
  onBook: (slot: { personId: string; startsAt: string }) => void;
  onMove: (result: MoveResult) => void;
  /** Follows a card that was moved off the board. */
  onShiftPeriod: (periodCount: number) => void;
}

/** Turns the pointer and keyboard events of the whole board into `actions`. */
export function useBoardInput(
  layout: BoardLayout,
  rows: BoardRow[],
  commitments: Commitment[],
  actions: BoardActions,
) {
  const pointer = usePointerMove(layout, rows, completeMove);
  const keyboard = useKeyboardMove(layout, rows, completeMove);

  function completeMove(move: BoardMove): void {
    const result = resolveMove(move, layout, commitments);
    if (!isEqual(getMovableFields(result.before), getMovableFields(result.after))) {
      actions.onMove(result);
    }
    if (move.periodCount !== undefined) {
      actions.onShiftPeriod(move.periodCount);
    }
  }

  function activateTarget({ row, card, absence, columnIndex }: BoardTarget): void {
    const column = layout.columns[columnIndex];
    if (card !== undefined) {
      actions.onOpen(card.item);
    } else if (absence !== undefined) {
      actions.onOpenTimeOff(absence.timeOff);
    } else if (column !== undefined && row.isAssignable) {
      const startsAt = layout.getSlotStart({ column, items: row.items }, new Date());
      actions.onBook({ personId: row.personId, startsAt });
    }
  }

  function handleClick(event: MouseEvent): void {
    const target = findBoardTarget(event.target, rows);
    if (target !== undefined) {
      activateTarget(target);
    }
  }

  function findKeyAction({
    key,
    target: element,
    currentTarget: board,
  }: KeyboardEvent<HTMLElement>) {
    const target = findBoardTarget(element, rows);
    const direction = ARROW_DIRECTIONS[key];
    if (target === undefined) {
      return direction && (() => focusFirstControl(board));
    }
    if (direction !== undefined) {
      return () => focusAdjacentControl(board, target, direction);
    }
    const { card, row } = target;
    if (key === ' ' && card !== undefined && !isClosedStatus(card.item.status)) {
      return () => keyboard.startMove(card, row);
    }
    return key === ' ' || key === 'Enter' ? () => activateTarget(target) : undefined;
  }

  function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const action = findKeyAction(event);
    // With Alt or Command, the arrow keys are the browser's Back and Forward.
    if (action !== undefined && !event.altKey && !event.metaKey) {
      event.preventDefault();
      action();
    }
  }

  const gridHandlers = {
    onClick: handleClick,
    onKeyDown: keyboard.move ? keyboard.handleKeyDown : handleKeyDown,
    onPointerDown: pointer.handlePointerDown,
    onBlur: keyboard.cancelMove,
  };
  return {
    gridHandlers,
    move: pointer.move ?? keyboard.move,
    isKeyboardMove: keyboard.move !== undefined,
  };
}
