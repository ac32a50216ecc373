import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState, type PointerEvent } from 'react';

import {
  findBoardTarget,
  findCellAt,
  getPointerPosition,
  readCardEdge,
  readPeriodCount,
  type BoardTarget,
} from '@/lib/console/planner/boardElements';
import type { BoardLayout } from '@/lib/console/planner/boardLayout';
import { canReceive, retargetMove, type BoardMove } from '@/lib/console/planner/boardMove';
import type { BoardRow } from '@/lib/console/planner/boardRows';
import { trackDrag, type Point } from '@/lib/console/planner/pointerDrag';

const DESTINATION_KEYS = ['targetRow', 'stepCount', 'periodCount'] as const;

/** Moves a card, or one of its edges, with the mouse or a finger. */
export function usePointerMove(
  layout: BoardLayout,
  rows: BoardRow[],
  onDrop: (move: BoardMove) => void,
) {
  const [move, setMove] = useState<BoardMove>();

  // A touch can be kept from scrolling only if a blocking listener existed when it began.
  useEffect(() => {
    window.addEventListener('touchmove', noop, { passive: false });
    return () => window.removeEventListener('touchmove', noop);
  }, []);

  function getPointerStep(target: BoardTarget, { clientX }: Point): number {
    return Math.floor(getPointerPosition(target, clientX) * layout.stepsPerColumn);
  }

  /** Returns `initialMove`, which changes nothing, where the card cannot be dropped. */
  function getMoveAt(point: Point, initialMove: BoardMove, initialStep: number): BoardMove {
    const periodCount = readPeriodCount(point);
    if (periodCount !== undefined && initialMove.edge === undefined) {
      return { ...initialMove, periodCount };
    }
    const target = findBoardTarget(findCellAt(point), rows);
    if (target === undefined || !canReceive(target.row, initialMove)) {
      return initialMove;
    }
    const stepCount = getPointerStep(target, point) - initialStep;
    return retargetMove(initialMove, { row: target.row, stepCount }, layout);
  }

  function showMove(nextMove: BoardMove): void {
    setMove((current) =>
      DESTINATION_KEYS.every((key) => nextMove[key] === current?.[key]) ? current : nextMove,
    );
  }

  function handlePointerDown(event: PointerEvent<HTMLElement>): void {
    const target = findBoardTarget(event.target, rows);
    const isMainButton = event.isPrimary && event.button === 0;
    if (!isMainButton || target?.card === undefined || isClosedStatus(target.card.item.status)) {
      return;
    }
    const { card, row } = target;
    const initialMove = {
      card,
      edge: readCardEdge(event.target),
      sourceRow: row,
      targetRow: row,
      stepCount: 0,
    };
    const initialStep = getPointerStep(target, event);
    trackDrag(event.nativeEvent, event.currentTarget, {
      onMove: (point) => showMove(getMoveAt(point, initialMove, initialStep)),
      onEnd(point) {
        setMove(undefined);
        if (point !== undefined) {
          onDrop(getMoveAt(point, initialMove, initialStep));
        }
      },
    });
  }

  return { move, handlePointerDown };
}
