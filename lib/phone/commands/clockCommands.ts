// Time other than work on an appointment, whose Start and Stop are in workCommands.ts.
import { hoursApi } from '@crewdocket/domain/api/hours';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { getSubjectText } from '@crewdocket/domain/rules/hours/entryText';
import { buildTap } from '@crewdocket/domain/rules/hours/taps';
import {
  timeSubjectSchema,
  type ClockFact,
  type TapInput,
  type TimeSubject,
} from '@crewdocket/domain/schemas/clockFact';
import { instantSchema } from '@crewdocket/domain/schemas/primitives';
import type { z } from 'zod';

import { defineCommand, type Invocation } from './commandDefinition';
import { explainError } from '../../errorMessages';

/** A user has one running clock, so its commands are also ordered across appointments. */
export const CLOCK_KEY = 'clock';

/** The tap's id stands in for its entry's until the server has chosen one. */
export function appendTap(
  facts: ClockFact[],
  request: Parameters<typeof buildTap>[0],
): ClockFact[] {
  const isKnown = facts.some(({ id }) => id === request.changeId);
  return isKnown ? facts : [...facts, buildTap(request, request.changeId)];
}

function defineTapCommand<Payload extends TimeSubject>(
  schema: z.ZodType<Payload>,
  getTiming: (invocation: Invocation<Payload>) => Pick<TapInput, 'type' | 'at' | 'endedAt'>,
) {
  function buildBody(invocation: Invocation<Payload>): TapInput {
    const { changeId, kind, appointmentId, note, isTimeDoubtful } = invocation;
    return { changeId, kind, appointmentId, note, isTimeDoubtful, ...getTiming(invocation) };
  }

  return defineCommand<Payload>({
    schema,
    isReceipt: false,
    getOrderingKeys: ({ appointmentId }) =>
      appointmentId ? [appointmentId, CLOCK_KEY] : [CLOCK_KEY],
    sendRequest: (api, invocation) =>
      api.request(hoursApi.recordTap, { body: buildBody(invocation) }),
    localEffects: {
      clockFacts: (facts, invocation) =>
        appendTap(facts, { ...invocation, ...buildBody(invocation) }),
    },
    resolveRefusal(refusal, invocation) {
      const message = createMessage('notice.timeNotSaved', {
        subject: getSubjectText(invocation),
        reason: explainError(refusal),
      });
      return { type: 'undo', notice: { id: invocation.changeId, message } };
    },
  });
}

export const startTimer = defineTapCommand(timeSubjectSchema, ({ performedAt }) => ({
  type: 'start',
  at: performedAt,
}));

export const stopTimer = defineTapCommand(timeSubjectSchema, ({ performedAt }) => ({
  type: 'stop',
  at: performedAt,
}));

export const proposeTime = defineTapCommand(
  timeSubjectSchema.extend({ startedAt: instantSchema, stoppedAt: instantSchema }),
  ({ startedAt, stoppedAt }) => ({ type: 'proposal', at: startedAt, endedAt: stoppedAt }),
);
