import type { OutboxAction } from '../commands/commands';
import type { EngineContext } from '../engineContext';
import { getRecordKey, splitActions } from '../storage/recordStorage';
import { writeRecord } from '../storage/writeRecord';

function listStoredActions({ store }: EngineContext): OutboxAction[] {
  const { sentActions, actions } = store.getState();
  return [...sentActions, ...actions];
}

/** Adds or replaces `action`. Must be called from a task of `enqueueRecordTask`. */
export async function saveAction(context: EngineContext, action: OutboxAction): Promise<void> {
  await writeRecord(context, getRecordKey('action', action.id), action);
  const otherActions = listStoredActions(context).filter(({ id }) => id !== action.id);
  context.store.setState(({ lastSequence }) => ({
    ...splitActions([...otherActions, action]),
    lastSequence: Math.max(lastSequence, action.sequence),
  }));
}

/** Applies `transform` to the latest version of a queued or sent action, unless it was removed. */
export function updateAction(
  context: EngineContext,
  id: string,
  transform: (action: OutboxAction) => OutboxAction,
): Promise<void> {
  return context.enqueueRecordTask(async () => {
    const stored = listStoredActions(context).find((action) => action.id === id);
    if (stored !== undefined) {
      await saveAction(context, transform(stored));
    }
  });
}

export function replaceAction(context: EngineContext, action: OutboxAction): Promise<void> {
  return updateAction(context, action.id, () => action);
}

export async function removeAction(
  { store, storage }: EngineContext,
  action: OutboxAction,
): Promise<void> {
  await storage.removeEntry(getRecordKey('action', action.id));
  store.setState(({ actions }) => ({ actions: actions.filter(({ id }) => id !== action.id) }));
}
