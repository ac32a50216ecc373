import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import type { DerivedEntry } from '@crewdocket/domain/rules/hours/derivedEntry';
import { findRunningEntry } from '@crewdocket/domain/rules/hours/deriveEntries';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { chunk } from 'es-toolkit/array/chunk';

import { saveAction } from './actionRecords';
import { buildVisibleAgenda, buildVisibleAlerts } from '../agenda/overlay';
import { guardTap } from '../clock/guardTap';
import { getDefinition, type Command } from '../commands/commands';
import type * as workCommands from '../commands/workCommands';
import type { EngineContext } from '../engineContext';
import { copyAppointment } from '../recovery/appointmentCopy';

export function queueCommand(context: EngineContext, command: Command): Promise<void> {
  const { store, services } = context;
  // The offset is added inside the task, because an earlier task may be about to change it.
  const deviceTimeMs = services.clock.getTime().getTime() - store.getState().clock.offsetMs;
  return context.enqueueRecordTask(async () => {
    const sequence = store.getState().lastSequence + 1;
    const performedAt = new Date(deviceTimeMs + store.getState().clock.offsetMs).toISOString();
    const orderingKeys = getDefinition(command).getOrderingKeys(command);
    const appointment = copyAppointment(store.getState(), orderingKeys);
    const id = services.generateId();
    const action = guardTap(context, { id, sequence, performedAt, command, appointment });
    if (action !== undefined) {
      await saveAction(context, action);
    }
  });
}

/** A later Mark done then says nothing about when the work ended. */
export function wasClockEndedByOffice(entries: DerivedEntry[], appointmentId: string): boolean {
  const ownEntries = entries.filter(
    (candidate) => candidate.appointmentId === appointmentId && candidate.origin === 'clock',
  );
  const entry = findRunningEntry(ownEntries) ?? ownEntries.at(-1);
  return entry !== undefined && (entry.correctedAt !== null || entry.flag === 'cut_off');
}

export async function queueWorkCommand(
  context: EngineContext,
  type: keyof typeof workCommands,
  itemId: string,
): Promise<void> {
  const agenda = buildVisibleAgenda(context.store.getState(), context.userId);
  const item = [...agenda.appointments, ...agenda.activities].find(({ id }) => id === itemId);
  if (item === undefined) {
    throw createApiError('not_found');
  }
  await queueCommand(context, {
    type,
    itemId,
    title: item.title,
    client: 'client' in item ? item.client : undefined,
    keepsClock: type === 'completeAppointment' && wasClockEndedByOffice(agenda.timeEntries, itemId),
  });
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
  const unreadIds = buildVisibleAlerts(context.store.getState(), context.userId)
    .filter((alert) => alert.readAt === null && (itemId === undefined || alert.itemId === itemId))
    .map(({ id }) => id);
  for (const alertIds of chunk(unreadIds, LIMITS.pageRowCount)) {
    await queueCommand(context, { type: 'markAlertsRead', alertIds });
  }
}
