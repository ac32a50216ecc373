// The parts that the commands on one appointment or activity share.
import type { ApiError } from '@crewdocket/domain/errors';
import { createMessage, type MessageCode } from '@crewdocket/domain/i18n/message';
import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { idSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { appendTap } from './clockCommands';
import type { Invocation, RefusalOutcome } from './commandDefinition';
import { explainError } from '../../errorMessages';

export const itemPayloadSchema = z.object({
  itemId: idSchema,
  /** Names the item in the message about a refusal, when it may have left the agenda. */
  title: z.string(),
  client: z.string().optional(),
  /** For the end of an appointment, when the office has already ended the user's clock. */
  keepsClock: z.boolean().optional(),
});
export type ItemPayload = z.infer<typeof itemPayloadSchema>;

/** `note` is text that the user typed, which the message about a refusal repeats. */
type ItemInvocation = Invocation<ItemPayload & { note?: string }>;
type UndoneCode = Extract<MessageCode, `notice.${string}Undone`>;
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

function buildNotice(noticeCode: UndoneCode, refusal: ApiError, invocation: ItemInvocation) {
  const { itemId, changeId, title, note } = invocation;
  // Does not say "undone", because an earlier attempt whose response was lost may have succeeded.
  const notice =
    refusal.code === 'not_found'
      ? { id: itemId, message: createMessage('notice.itemGone', { title }) }
      : {
          id: changeId,
          message: createMessage(noticeCode, { title, reason: explainError(refusal) }),
        };
  if (!note) {
    return notice;
  }
  const message = createMessage('notice.withEnteredText', { notice: notice.message, text: note });
  return { id: changeId, message };
}

export function undoCommand(
  noticeCode: UndoneCode,
  refusal: ApiError,
  invocation: ItemInvocation,
): RefusalOutcome {
  return { type: 'undo', notice: buildNotice(noticeCode, refusal, invocation) };
}

/** The status is out of reach, but the time was worked. */
export function replaceWithClockChange(
  { noticeCode, type }: { noticeCode: UndoneCode; type: ClockCommand['type'] },
  refusal: ApiError,
  invocation: ItemInvocation,
): RefusalOutcome<ClockCommand> {
  if (invocation.keepsClock) {
    return undoCommand(noticeCode, refusal, invocation);
  }
  const { id, message } = buildNotice(noticeCode, refusal, invocation);
  const notice = { id, message: createMessage('notice.withHoursKept', { notice: message }) };
  return { type: 'replace', notice, command: { ...itemPayloadSchema.parse(invocation), type } };
}
