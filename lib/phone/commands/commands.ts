// Everything that a user can do offline, apart from reports. docs/development.md shows how to add one.
import type { CollectionItems, CollectionName } from '@crewdocket/domain/collections';
import { messageSchema } from '@crewdocket/domain/i18n/message';
import { idSchema, instantSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { createAppointment, editAppointment, withdrawAppointment } from './appointmentCommands';
import { proposeTime, startTimer, stopTimer } from './clockCommands';
import type { CommandDefinition, Invocation } from './commandDefinition';
import { reportNoAccess, requestReturnVisit } from './outcomeCommands';
import { markAlertsRead, markSeen } from './receiptCommands';
import { markPhotosLost } from './reportCommands';
import {
  completeActivity,
  completeAppointment,
  startAppointment,
  startClock,
  stopClock,
} from './workCommands';
import { storedAppointmentSchema } from '../recovery/appointmentCopy';

/** A key is stored as the `type` of an outbox entry, so it can never be renamed. */
const DEFINITIONS = {
  completeActivity,
  completeAppointment,
  createAppointment,
  editAppointment,
  markAlertsRead,
  markPhotosLost,
  markSeen,
  proposeTime,
  reportNoAccess,
  requestReturnVisit,
  startAppointment,
  startClock,
  startTimer,
  stopClock,
  stopTimer,
  withdrawAppointment,
};

type CommandType = keyof typeof DEFINITIONS;
type Payloads = { [Type in CommandType]: z.infer<(typeof DEFINITIONS)[Type]['schema']> };
export type Command = { [Type in CommandType]: { type: Type } & Payloads[Type] }[CommandType];

const COMMANDS: { [Type in CommandType]: CommandDefinition<Payloads[Type], Command> } = DEFINITIONS;

// Not a union, which would try every command's schema on each of the hundreds of stored actions.
export const commandSchema = z
  .looseObject({ type: z.enum(Object.keys(COMMANDS) as CommandType[]) })
  .transform(
    ({ type, ...payload }) => ({ ...COMMANDS[type].schema.parse(payload), type }) as Command,
  );

/** An outbox entry other than a report. */
export const outboxActionSchema = z.object({
  id: idSchema,
  sequence: z.int(),
  performedAt: instantSchema,
  /** What the clock read, when `performedAt` had to be moved behind an earlier tap. */
  clockReading: instantSchema.optional(),
  isTimeDoubtful: z.boolean().optional(),
  /** Set while the entry is held after a refusal. */
  refusalMessage: messageSchema.optional(),
  command: commandSchema,
  appointment: storedAppointmentSchema.optional(),
  /** Set once the server has accepted it. It has then left the outbox, and is kept as a copy. */
  acknowledgedAt: instantSchema.optional(),
  /** True once a restored backup has returned it to the outbox. Its time is then final. */
  wasLost: z.boolean().optional(),
});
export type OutboxAction = z.infer<typeof outboxActionSchema>;

export function getDefinition<Type extends CommandType>(command: {
  type: Type;
}): CommandDefinition<Payloads[Type], Command> {
  return COMMANDS[command.type];
}

export function getInvocation(action: OutboxAction, userId: string): Invocation<Command> {
  const { id: changeId, command, performedAt, isTimeDoubtful, wasLost } = action;
  return { ...command, changeId, userId, performedAt, isTimeDoubtful, wasLost };
}

export function getOrderingKeys({ command }: OutboxAction): string[] {
  return getDefinition(command).getOrderingKeys(command);
}

export function isReceipt({ command }: OutboxAction): boolean {
  return getDefinition(command).isReceipt;
}

/** The records of the collection `name` as they will be once the server accepts `actions`. */
export function applyActions<Name extends CollectionName>(
  name: Name,
  records: CollectionItems[Name][],
  actions: OutboxAction[],
  userId: string,
): CollectionItems[Name][] {
  return actions.reduce((result, action) => {
    const applyEffect = getDefinition(action.command).localEffects[name];
    return applyEffect?.(result, getInvocation(action, userId)) ?? result;
  }, records);
}
