import type { OutboxAction } from '../commands/commands';
import type { EngineContext } from '../engineContext';
import { getRecordKey, writeRecord } from '../storage/recordStorage';

export async function replaceAction(context: EngineContext, action: OutboxAction): Promise<void> {
  await writeRecord(context, getRecordKey('action', action.id), action);
  context.store.setState(({ actions }) => ({
    actions: actions.map((queued) => (queued.id === action.id ? action : queued)),
  }));
}

export async function removeAction(
  { store, storage }: EngineContext,
  action: OutboxAction,
): Promise<void> {
  await storage.removeEntry(getRecordKey('action', action.id));
  store.setState(({ actions }) => ({ actions: actions.filter(({ id }) => id !== action.id) }));
}
