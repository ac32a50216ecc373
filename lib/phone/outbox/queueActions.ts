import { createApiError } from '@crewdocket/domain/errors';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { buildVisibleAgenda, buildVisibleAlerts } from '../agenda/overlay';
import type { Command } from '../commands/commands';
import { getTimestamp, type EngineContext } from '../engineContext';
import { getRecordKey, writeRecord } from '../storage/recordStorage';

function queueCommand(context: EngineContext, command: Command): Promise<void> {
  const { store, services } = context;
  const performedAt = getTimestamp(context);
  return context.enqueueRecordTask(async () => {
    const sequence = store.getState().lastSequence + 1;
    const action = { id: services.generateId(), sequence, performedAt, command };
    await writeRecord(context, getRecordKey('action', action.id), action);
    store.setState(({ actions }) => ({ actions: [...actions, action], lastSequence: sequence }));
  });
}

export async function queueWorkCommand(
  context: EngineContext,
  type: Extract<Command, { itemId: string; title: string }>['type'],
  itemId: string,
): Promise<void> {
  const { appointments, activities } = buildVisibleAgenda(context.store.getState(), context.userId);
  const item = [...appointments, ...activities].find(({ id }) => id === itemId);
  if (item === undefined) {
    throw createApiError('not_found');
  }
  await queueCommand(context, { type, itemId, title: item.title });
}

/** Does nothing when `item` is already marked as seen by the user. */
export async function queueSeenReceipt(
  context: EngineContext,
  item: Appointment | Activity,
): Promise<void> {
  const itemType = 'startsAt' in item ? 'appointment' : 'activity';
  const { id: itemId, editedAt } = item;
  if (item.assignees.some(({ userId, seen }) => userId === context.userId && !seen)) {
    await queueCommand(context, { type: 'markSeen', itemType, itemId, editedAt });
  }
}

/** Marks the unread alerts about `itemId` as read, or all unread alerts without it. */
export async function queueAlertsRead(context: EngineContext, itemId?: string): Promise<void> {
  const alertIds = buildVisibleAlerts(context.store.getState(), context.userId)
    .filter((alert) => alert.readAt === null && (itemId === undefined || alert.itemId === itemId))
    .map(({ id }) => id);
  if (alertIds.length > 0) {
    await queueCommand(context, { type: 'markAlertsRead', alertIds });
  }
}
