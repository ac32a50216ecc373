// A new appointment that the server refused stays in the outbox, with every entry that depends on it.
import type { PhoneFields } from '@crewdocket/domain/schemas/phoneAppointment';

import { removeAction, replaceAction, updateAction } from './actionRecords';
import { getOrderingKeys, type Command, type OutboxAction } from '../commands/commands';
import type { EngineContext } from '../engineContext';
import { buildSubject } from '../hours/queueTime';

/** The ordering keys, which are ids of appointments, whose entries wait for the user. */
export function listHeldKeys(actions: OutboxAction[]): string[] {
  return actions
    .filter(({ refusalMessage }) => refusalMessage !== undefined)
    .flatMap(getOrderingKeys);
}

export function findHeldAction(
  actions: OutboxAction[],
  appointmentId: string,
): OutboxAction | undefined {
  return actions.find((action) => listHeldKeys([action]).includes(appointmentId));
}

function listActions({ store }: EngineContext, appointmentId: string, type: Command['type']) {
  return store
    .getState()
    .actions.filter(
      (action) => action.command.type === type && getOrderingKeys(action).includes(appointmentId),
    );
}

async function removeActions(context: EngineContext, appointmentId: string, type: Command['type']) {
  for (const action of listActions(context, appointmentId, type)) {
    await removeAction(context, action);
  }
}

/** Queues the creation again with `fields`, which supersede the edits that wait behind it. */
export async function releaseHeldAction(
  context: EngineContext,
  action: OutboxAction,
  { itemId, fields }: { itemId: string; fields: PhoneFields },
): Promise<void> {
  const command: Command = { type: 'createAppointment', itemId, fields, startsNow: false };
  // Released last, so that neither a kill nor a sync in between loses or replays an edit.
  await replaceAction(context, { ...action, command });
  await removeActions(context, itemId, 'editAppointment');
  await replaceAction(context, { ...action, command, refusalMessage: undefined });
}

/** The server refuses time on an appointment that it never had. Work becomes other work. */
async function detachRecordedTime(context: EngineContext, appointmentId: string): Promise<void> {
  for (const action of context.store.getState().actions) {
    const { command } = action;
    if ('kind' in command && command.appointmentId === appointmentId) {
      const subject =
        command.kind === 'work'
          ? buildSubject('other', undefined, command.note || command.title)
          : buildSubject(command.kind, undefined, command.note);
      await updateAction(context, action.id, (latest) => ({
        ...latest,
        appointment: undefined,
        command: { ...command, ...subject },
      }));
    }
  }
}

/** An appointment that is both refused and withdrawn never has to reach the server. */
export async function discardWithdrawnCreations(context: EngineContext): Promise<void> {
  for (const appointmentId of listHeldKeys(context.store.getState().actions)) {
    if (listActions(context, appointmentId, 'withdrawAppointment').length > 0) {
      await detachRecordedTime(context, appointmentId);
      await removeActions(context, appointmentId, 'editAppointment');
      await removeActions(context, appointmentId, 'createAppointment');
    }
  }
}
