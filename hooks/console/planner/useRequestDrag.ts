import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { without } from 'es-toolkit/array/without';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type PointerEvent } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { generateId } from '@/lib/console/generateId';
import { findBoardElement } from '@/lib/console/planner/boardElements';
import {
  describeDestination,
  getMovableFields,
  type MoveResult,
} from '@/lib/console/planner/boardMove';
import { buildBulkChange } from '@/lib/console/planner/bulkChanges';
import { trackDrag } from '@/lib/console/planner/pointerDrag';
import { resolveRequestDrop, type BoardState } from '@/lib/console/planner/workRequestDrop';
import { showErrorToast, showToast } from '@/lib/toasts';

import { useBulkChange } from './useBulkChange';
import { useBookWorkRequest } from './workRequests';

export type RequestDrag = ReturnType<typeof useRequestDrag>;

/** Books a request that is dragged from the tray onto a slot of `board`. */
export function useRequestDrag(board: BoardState) {
  const formatter = useFormatter();
  const { mutateAsync } = useBookWorkRequest();
  const { createUndoAction } = useBulkChange();
  const [drag, setDrag] = useState<{ requestId: string; drop: MoveResult | undefined }>();
  const [savingIds, setSavingIds] = useState<string[]>([]);

  function bookRequest({ id, revision }: WorkRequest, drop: MoveResult): void {
    const body = { ...getMovableFields(drop.after), id: generateId(), revision };
    const booking = mutateAsync({ params: { id }, body }).then((item) => ({
      undo: { ...buildBulkChange([{ item, status: 'postponed' }]), skipChanged: true },
    }));
    const undoAction = createUndoAction(booking, 'Back in To schedule');
    const message = `Booked for ${describeDestination(drop, formatter)}`;

    setSavingIds((ids) => [...ids, id]);
    void booking
      .then(() => showToast(message, undoAction), showErrorToast)
      .finally(() => setSavingIds((ids) => without(ids, id)));
  }

  function startDrag(event: PointerEvent, request: WorkRequest): void {
    const boardElement = findBoardElement();
    const isMainButton = event.isPrimary && event.button === 0;
    if (!isMainButton || boardElement === null || savingIds.includes(request.id)) {
      return;
    }
    trackDrag(event.nativeEvent, boardElement, {
      onMove(point) {
        const next = { requestId: request.id, drop: resolveRequestDrop(request, point, board) };
        setDrag((current) => (isEqual(current, next) ? current : next));
      },
      onEnd(point) {
        const drop = point && resolveRequestDrop(request, point, board);
        setDrag(undefined);
        if (drop !== undefined) {
          bookRequest(request, drop);
        }
      },
    });
  }

  return {
    startDrag,
    drop: drag?.drop,
    isMoving: ({ id }: WorkRequest) => id === drag?.requestId || savingIds.includes(id),
  };
}
