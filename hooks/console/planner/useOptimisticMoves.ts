import { createApiError, hasErrorCode } from '@crewdocket/domain/errors';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import type { BulkResult } from '@crewdocket/domain/schemas/bulkChange';
import { sortBy } from 'es-toolkit/array/sortBy';
import { omit } from 'es-toolkit/object/omit';
import { useMemo, useState } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { describeDestination, type MoveResult } from '@/lib/console/planner/boardMove';
import { buildBulkChange } from '@/lib/console/planner/bulkChanges';
import { getItemSpan, type WorkItem } from '@/lib/console/planner/workItem';
import { showErrorToast, showToast } from '@/lib/toasts';

import { useBulkChange } from './useBulkChange';

const STALE_MOVE_MESSAGE = 'Not moved: someone else has just changed this. Check it and try again.';

/** The request that saves each optimistic item, whose own `revision` is only a prediction. */
const savesByItem = new WeakMap<WorkItem, Promise<BulkResult>>();

/** Rejects if `item` shows an earlier move that fails. */
async function getSavedRevision(item: WorkItem): Promise<number> {
  const result = await savesByItem.get(item);
  if (result === undefined) {
    return item.revision;
  }
  const saved = result.undo.appointments?.[0] ?? result.undo.activities?.[0];
  if (saved === undefined) {
    throw createApiError('stale_revision');
  }
  return saved.revision;
}

/** A moved item stands in for the fetched one until that reaches the same revision. */
function applyMoves(items: WorkItem[], movedItems: Record<string, WorkItem>): WorkItem[] {
  const currentItems = items.map((item) => {
    const moved = movedItems[item.id];
    return moved !== undefined && moved.revision > item.revision ? moved : item;
  });
  return sortBy(currentItems, [getScheduledAt]);
}

/** Shows a move at once and saves it in the background. A failed move is reverted. */
export function useOptimisticMoves(fetchedItems: WorkItem[] | undefined) {
  const formatter = useFormatter();
  const { sendChange, createUndoAction } = useBulkChange();
  const [movedItems, setMovedItems] = useState<Record<string, WorkItem>>({});
  const items = useMemo(
    () => applyMoves(fetchedItems ?? [], movedItems),
    [fetchedItems, movedItems],
  );

  async function sendMove({ before, after }: MoveResult): Promise<BulkResult> {
    const item = { ...before, revision: await getSavedRevision(before) };
    return sendChange(
      buildBulkChange([{ item, span: getItemSpan(after), assigneeIds: after.assigneeIds }]),
    );
  }

  function revertMove(id: string, error: unknown): void {
    setMovedItems((current) => omit(current, [id]));
    const isStale = hasErrorCode(error, 'stale_revision');
    showErrorToast(isStale ? createApiError('conflict', { message: STALE_MOVE_MESSAGE }) : error);
  }

  function saveMove(result: MoveResult): void {
    const moved = { ...result.after, revision: result.before.revision + 1 };
    const save = sendMove(result);
    const undoAction = createUndoAction(save, 'Move undone');
    savesByItem.set(moved, save);
    setMovedItems((current) => ({ ...current, [moved.id]: moved }));

    save.then(
      ({ conflictCount }) => {
        // The server also knows the work that is not on this board.
        const conflictKind = conflictCount > 0 ? (result.conflictKind ?? 'unknown') : undefined;
        showToast(
          `Moved to ${describeDestination({ ...result, conflictKind }, formatter)}`,
          undoAction,
        );
      },
      (error: unknown) => revertMove(moved.id, error),
    );
  }

  return { items, saveMove };
}
