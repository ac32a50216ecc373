import { planningApi } from '@crewdocket/domain/api/planning';
import { createApiError } from '@crewdocket/domain/errors';
import type { BulkChange, BulkResult } from '@crewdocket/domain/schemas/bulkChange';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';

import { addOwnRevisions } from '@/lib/console/ownRevisions';
import { describeBulkResult, listUndoTypes } from '@/lib/console/planner/bulkChanges';
import { formatWorkCount } from '@/lib/console/planner/workItem';
import { showErrorToast, showToast } from '@/lib/toasts';

import { setUndoAction } from './useUndoShortcut';
import { useApiMutation } from '../../useApiMutation';

function showUndoResult(undo: BulkChange, result: BulkResult, message: string): void {
  const { changedCount, skippedCount } = result;
  if (skippedCount === 0) {
    showToast(message);
    return;
  }
  const reason = `${formatWorkCount(skippedCount, listUndoTypes(undo))} changed in the meantime.`;
  const outcome = changedCount === 0 ? 'Not undone' : 'Undone in part';
  showErrorToast(createApiError('conflict', { message: `${outcome}: ${reason}` }));
}

export function useBulkChange() {
  const { mutateAsync, isPending } = useApiMutation(planningApi.applyBulkChange, {
    changes: ['appointment', 'activity', 'work_request'],
  });

  async function sendChange(body: BulkChange): Promise<BulkResult> {
    const result = await mutateAsync({ body });
    const { appointments = [], activities = [] } = result.undo;
    // A cancellation makes no revision, so the one that it names may be someone else's.
    const edited = appointments.filter(({ status, expectedStatus }) => status === expectedStatus);
    addOwnRevisions([...edited, ...activities]);
    return result;
  }

  /** Makes `change` the one that Ctrl+Z reverses, also while it is being saved. */
  function createUndoAction(change: Promise<Pick<BulkResult, 'undo'>>, undoneMessage: string) {
    const sendUndo = ({ undo }: Awaited<typeof change>) =>
      sendChange(undo).then(
        (result) => showUndoResult(undo, result, undoneMessage),
        showErrorToast,
      );
    // A change that failed has been reported already, and leaves nothing to undo.
    const onPress = once(() => void change.then(sendUndo, noop));
    setUndoAction(onPress);
    return { label: 'Undo', onPress };
  }

  /** Sends `body`, and acknowledges it with `verb` as in "5 items moved". Rejects if it fails. */
  async function applyChange(body: BulkChange, verb: string): Promise<void> {
    const change = sendChange(body);
    const message = describeBulkResult(await change, verb);
    showToast(message, createUndoAction(change, 'Change undone'));
  }

  return { sendChange, createUndoAction, applyChange, isPending };
}
