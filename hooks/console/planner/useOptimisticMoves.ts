import { createApiError, hasErrorCode } from '@crewdocket/domain/errors';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import { useMutation } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { omit } from 'es-toolkit/object/omit';
import { useMemo, useRef, useState } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import {
  describeDestination,
  getMovableFields,
  type MoveResult,
} from '@/lib/console/planner/boardMove';
import { isAppointment, type WorkItem } from '@/lib/console/planner/workItem';
import { showErrorToast, showToast } from '@/lib/toasts';

import { useUpdateActivity, useUpdateAppointment } from './workMutations';

const STALE_MOVE_MESSAGE = 'Not moved: someone else has just changed this. Check it and try again.';

type Versions = Pick<MoveResult, 'before' | 'after'>;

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
  const updateAppointment = useUpdateAppointment();
  const updateActivity = useUpdateActivity();
  const [movedItems, setMovedItems] = useState<Record<string, WorkItem>>({});
  const undoRef = useRef<Versions>(undefined);
  const items = useMemo(
    () => applyMoves(fetchedItems ?? [], movedItems),
    [fetchedItems, movedItems],
  );

  const { mutate: sendMove } = useMutation({
    // Moves are sent one at a time, because each depends on the revision that the last produced.
    scope: { id: 'planner-moves' },
    mutationFn: ({ before, after }: Versions): Promise<WorkItem> => {
      const body = { ...getMovableFields(after), revision: before.revision };
      const update = isAppointment(before) ? updateAppointment : updateActivity;
      return update.mutateAsync({ params: { id: before.id }, body });
    },
    onError: (error, { before }) => {
      undoRef.current = undefined;
      setMovedItems((current) => omit(current, [before.id]));
      const isStale = hasErrorCode(error, 'stale_revision');
      showErrorToast(isStale ? createApiError('conflict', { message: STALE_MOVE_MESSAGE }) : error);
    },
  });

  /** Returns the item as it will be once saved. */
  function applyMove({ before, after }: Versions, onSuccess: () => void): WorkItem {
    const moved = { ...after, revision: before.revision + 1 };
    setMovedItems((current) => ({ ...current, [moved.id]: moved }));
    sendMove({ before, after }, { onSuccess });
    return moved;
  }

  function undoLastMove(): void {
    const undo = undoRef.current;
    undoRef.current = undefined;
    if (undo !== undefined) {
      applyMove(undo, () => showToast('Move undone'));
    }
  }

  function saveMove(result: MoveResult): void {
    const message = `Moved to ${describeDestination(result, formatter)}`;
    const moved = applyMove(result, () =>
      showToast(message, { label: 'Undo', onPress: undoLastMove }),
    );
    undoRef.current = { before: moved, after: result.before };
  }

  return { items, saveMove, undoLastMove };
}
