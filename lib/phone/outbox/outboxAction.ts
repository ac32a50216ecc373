import { idSchema, instantSchema } from '@crewdocket/domain/schemas/primitives';
import { WORK_ITEM_TYPES } from '@crewdocket/domain/schemas/work';
import { z } from 'zod';

const workCommandSchema = z.object({
  type: z.enum(['startAppointment', 'stopClock', 'completeAppointment', 'completeActivity']),
  itemId: idSchema,
  /** Names the item in the message about a refusal, when it may have left the agenda. */
  title: z.string(),
});
export type WorkCommand = z.infer<typeof workCommandSchema>;

const commandSchema = z.discriminatedUnion('type', [
  workCommandSchema,
  z.object({
    type: z.literal('markSeen'),
    itemType: z.enum(WORK_ITEM_TYPES),
    itemId: idSchema,
    editedAt: instantSchema,
  }),
  z.object({ type: z.literal('markAlertsRead'), alertIds: z.array(idSchema) }),
]);
export type Command = z.infer<typeof commandSchema>;

/** An outbox entry other than a report. `id` is its idempotency key. */
export const outboxActionSchema = z.object({
  id: idSchema,
  sequence: z.int(),
  performedAt: instantSchema,
  command: commandSchema,
});
export type OutboxAction = z.infer<typeof outboxActionSchema>;

/** False for read receipts, which the user neither waits for nor is warned about. */
export function isWorkCommand(command: Command): command is WorkCommand {
  return command.type !== 'markSeen' && command.type !== 'markAlertsRead';
}
