// The parts that the commands on one appointment or activity share.
import type { ApiError } from '@crewdocket/domain/errors';
import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { idSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { appendTap } from './clockCommands';
import type { Invocation, RefusalOutcome } from './commandDefinition';

export const itemPayloadSchema = z.object({
  itemId: idSchema,
  /** Names the item in the message about a refusal, when it may have left the agenda. */
  title: z.string(),
  client: z.string().optional(),
  /** For the end of a visit, when the office has already ended the user's clock. */
  keepsClock: z.boolean().optional(),
});
export type ItemPayload = z.infer<typeof itemPayloadSchema>;

/** `note` is text that the user typed, which the message about a refusal repeats. */
type ItemInvocation = Invocation<ItemPayload & { note?: string }>;
type ClockCommand = ItemPayload & { type: 'startClock' | 'stopClock' };

export function buildInput<const Fields extends object>(
  { itemId, changeId, performedAt, isTimeDoubtful }: ItemInvocation,
  fields: Fields,
) {
  return { params: { id: itemId }, body: { changeId, at: performedAt, isTimeDoubtful, ...fields } };
}

export function createTapEffect(type: 'start' | 'stop') {
  return (facts: ClockFact[], invocation: ItemInvocation): ClockFact[] => {
    const { itemId: appointmentId, performedAt: at, keepsClock } = invocation;
    const request = { ...invocation, type, kind: 'work' as const, appointmentId, at, note: '' };
    return keepsClock ? facts : appendTap(facts, request);
  };
}

function buildNotice(label: string, refusal: ApiError, invocation: ItemInvocation) {
  const { itemId, changeId, title, note } = invocation;
  // Does not say "undone", because an earlier attempt whose response was lost may have succeeded.
  const notice =
    refusal.code === 'not_found'
      ? { id: itemId, message: `“${title}” was deleted or is no longer assigned to you.` }
      : { id: changeId, message: `${label} was undone for “${title}”. ${refusal.message}` };
  return note ? { id: changeId, message: `${notice.message} You had entered: ${note}` } : notice;
}

export function undoCommand(
  label: string,
  refusal: ApiError,
  invocation: ItemInvocation,
): RefusalOutcome {
  return { type: 'undo', notice: buildNotice(label, refusal, invocation) };
}

/** The status is out of reach, but the time was worked. */
export function replaceWithClockChange(
  { label, type }: { label: string; type: ClockCommand['type'] },
  refusal: ApiError,
  invocation: ItemInvocation,
): RefusalOutcome<ClockCommand> {
  if (invocation.keepsClock) {
    return undoCommand(label, refusal, invocation);
  }
  const { id, message } = buildNotice(label, refusal, invocation);
  const notice = { id, message: `${message} Your hours on it are kept.` };
  return { type: 'replace', notice, command: { ...itemPayloadSchema.parse(invocation), type } };
}
