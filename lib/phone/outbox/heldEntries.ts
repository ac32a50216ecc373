// A new appointment that the server refused stays in the outbox, with every entry that depends on it.
import { pickEditedFields } from '@crewdocket/domain/rules/phoneAppointments';
import type { PhoneFields } from '@crewdocket/domain/schemas/phoneAppointment';
import { differenceWith } from 'es-toolkit/array/differenceWith';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { removeAction, saveAction, updateAction } from './actionRecords';
import { resolveFields } from '../commands/appointmentCommands';
import { getOrderingKeys, type Command, type OutboxAction } from '../commands/commands';
import type { EngineContext } from '../engineContext';
import { buildSubject } from '../hours/queueTime';

type EditCommand = Extract<Command, { type: 'editAppointment' }>;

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

async function removeActions(context: EngineContext, actions: OutboxAction[]): Promise<void> {
  for (const action of actions) {
    await removeAction(context, action);
  }
}

/**
 * A refusal does not show that the server lacks the appointment, because the response to an earlier
 * attempt may have been lost. It can hold any version that the phone has sent or displayed.
 */
function listPossibleVersions({ store }: EngineContext, edit: EditCommand): PhoneFields[] {
  const queuedVersions = store
    .getState()
    .actions.filter((action) => getOrderingKeys(action).includes(edit.itemId))
    .flatMap(({ command, performedAt }) => {
      if (command.type === 'createAppointment') {
        return resolveFields({ ...command, performedAt });
      }
      return command.type === 'editAppointment'
        ? [command.before, ...(command.otherVersions ?? [])]
        : [];
    });
  return uniqWith([...queuedVersions, edit.before], isEqual);
}

/** An edit that leads from each of `versions` to `edit.after`. Undefined if none differs from it. */
function buildCorrection(edit: EditCommand, versions: PhoneFields[]): EditCommand | undefined {
  const { after } = edit;
  // Differs from `after` wherever a version does, so the edit is accepted only if nothing is lost.
  const before = versions.reduce(
    (merged, version) => ({ ...merged, ...pickEditedFields({ before: after, after: version }) }),
    after,
  );
  const otherVersions = differenceWith(versions, [before, after], isEqual);
  return isEqual(before, after) ? undefined : { ...edit, before, otherVersions };
}

/**
 * Queues `creation` again with the result of `edit`, which supersedes the edits that wait behind it.
 * A server that has the appointment ignores the repeat, so a correction follows, ahead of any Start.
 */
export async function releaseHeldAction(
  context: EngineContext,
  creation: OutboxAction,
  edit: EditCommand,
): Promise<void> {
  const { itemId, after: fields } = edit;
  const supersededEdits = listActions(context, itemId, 'editAppointment');
  const correction = buildCorrection(edit, listPossibleVersions(context, edit));
  if (correction !== undefined) {
    const position = pick(creation, ['sequence', 'performedAt', 'wasLost']);
    const action = { ...position, id: context.services.generateId(), command: correction };
    await context.enqueueRecordTask(() => saveAction(context, action));
  }
  await removeActions(context, supersededEdits);
  // Released last, so that neither a kill nor a sync in between loses or replays an edit.
  const command: Command = { type: 'createAppointment', itemId, fields, startsNow: false };
  await updateAction(context, creation.id, (latest) => ({
    ...latest,
    command,
    refusalMessage: undefined,
  }));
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
      await removeActions(context, listActions(context, appointmentId, 'editAppointment'));
      await removeActions(context, listActions(context, appointmentId, 'createAppointment'));
    }
  }
}
