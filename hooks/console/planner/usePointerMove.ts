import { useRef, useState, type DragEvent } from 'react';

import {
  findBoardTarget,
  getPointerPosition,
  readPeriodCount,
  type BoardTarget,
} from '@/lib/console/planner/boardElements';
import type { BoardLayout } from '@/lib/console/planner/boardLayout';
import { canReceive, retargetMove, type BoardMove } from '@/lib/console/planner/boardMove';
import type { BoardRow } from '@/lib/console/planner/boardRows';

const DESTINATION_KEYS = ['targetRow', 'stepCount', 'periodCount'] as const;

/** Moves cards with the browser's drag and drop, which also scrolls the board at its edges. */
export function usePointerMove(
  layout: BoardLayout,
  rows: BoardRow[],
  onDrop: (move: BoardMove) => void,
) {
  const [move, setMove] = useState<BoardMove>();
  const initialStepRef = useRef(0);

  function getPointerStep(target: BoardTarget, event: DragEvent): number {
    return Math.floor(getPointerPosition(target, event.clientX) * layout.stepsPerColumn);
  }

  /** Undefined where the card cannot be dropped. */
  function getMoveAtPointer(event: DragEvent): BoardMove | undefined {
    const periodCount = readPeriodCount(event.target);
    if (move !== undefined && periodCount !== undefined) {
      return { ...move, targetRow: move.sourceRow, stepCount: 0, periodCount };
    }
    const target = findBoardTarget(event.target, rows);
    if (move === undefined || target === undefined || !canReceive(target.row, move)) {
      return undefined;
    }
    const stepCount = getPointerStep(target, event) - initialStepRef.current;
    return retargetMove(move, { row: target.row, stepCount }, layout);
  }

  function handleDragStart(event: DragEvent): void {
    const target = findBoardTarget(event.target, rows);
    if (target?.card !== undefined) {
      event.dataTransfer.effectAllowed = 'move';
      // Safari starts no drag without data.
      event.dataTransfer.setData('application/x-crewdocket-item', target.card.item.id);
      initialStepRef.current = getPointerStep(target, event);
      setMove({ card: target.card, sourceRow: target.row, targetRow: target.row, stepCount: 0 });
    }
  }

  function handleDragOver(event: DragEvent): void {
    const nextMove = getMoveAtPointer(event);
    if (nextMove === undefined) {
      return;
    }
    event.preventDefault();
    if (DESTINATION_KEYS.some((key) => nextMove[key] !== move?.[key])) {
      setMove(nextMove);
    }
  }

  function handleDrop(event: DragEvent): void {
    const finalMove = getMoveAtPointer(event);
    if (finalMove !== undefined) {
      event.preventDefault();
      setMove(undefined);
      onDrop(finalMove);
    }
  }

  const dragHandlers = {
    onDragStart: handleDragStart,
    onDragEnter: handleDragOver,
    onDragOver: handleDragOver,
    onDrop: handleDrop,
    onDragEnd: () => setMove(undefined),
  };
  return { move, dragHandlers };
}
