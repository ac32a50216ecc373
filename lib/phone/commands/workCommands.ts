import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import type { ApiError } from '@crewdocket/domain/errors';
import {
  applyActivityDone,
  applyFirstStart,
  applyStatusChange,
} from '@crewdocket/domain/rules/workActions';
import type { ClockFact } from '@crewdocket/domain/schemas/clockFact';
import { idParamsSchema, idSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import type { Api } from '@/lib/sessionApi';

import { appendTap, CLOCK_KEY } from './clockCommands';
import { defineCommand, type Invocation, type RefusalOutcome } from './commandDefinition';

// Only the id is parsed, so that a value which this app does not know cannot block the outbox.
const CHANGE_APPOINTMENT_STATUS = { ...appointmentsApi.changeStatus, response: idParamsSchema };
const CHANGE_ACTIVITY_STATUS = { ...activitiesApi.changeStatus, response: idParamsSchema };

const itemPayloadSchema = z.object({
  itemId: idSchema,
  /** Names the item in the message about a refusal, when it may have left the agenda. */
  title: z.string(),
  client: z.string().optional(),
  /** For Mark done, when the office has already ended the user's clock. */
  keepsClock: z.boolean().optional(),
});
type ItemInvocation = Invocation<z.infer<typeof itemPayloadSchema>>;

function buildInput({ itemId, changeId, performedAt, isTimeDoubtful }: ItemInvocation) {
  return { params: { id: itemId }, body: { changeId, at: performedAt, isTimeDoubtful } };
}

function createTapEffect(type: 'start' | 'stop') {
  return (facts: ClockFact[], invocation: ItemInvocation): ClockFact[] => {
    const { itemId: appointmentId, performedAt: at, keepsClock } = invocation;
    const request = { ...invocation, type, kind: 'work' as const, appointmentId, at };
    return keepsClock ? facts : appendTap(facts, request);
  };
}

function sendStatus(api: Api, invocation: ItemInvocation, status: 'in_progress' | 'done') {
  const { params, body } = buildInput(invocation);
  const { keepsClock } = invocation;
  return api.request(CHANGE_APPOINTMENT_STATUS, { params, body: { ...body, status, keepsClock } });
}

function buildNotice(
  label: string,
  refusal: ApiError,
  { itemId, changeId, title }: ItemInvocation,
) {
  // Does not say "undone", because an earlier attempt whose response was lost may have succeeded.
  return refusal.code === 'not_found'
    ? { id: itemId, message: `“${title}” was deleted or is no longer assigned to you.` }
    : { id: changeId, message: `${label} was undone for “${title}”. ${refusal.message}` };
}

function undoCommand(label: string, refusal: ApiError, invocation: ItemInvocation): RefusalOutcome {
  return { type: 'undo', notice: buildNotice(label, refusal, invocation) };
}

/** The status is out of reach, but the time was worked. */
function replaceWithClockChange(
  { label, type }: { label: string; type: 'startClock' | 'stopClock' },
  refusal: ApiError,
  invocation: ItemInvocation,
): RefusalOutcome {
  const { id, message } = buildNotice(label, refusal, invocation);
  const notice = { id, message: `${message} Your hours on it are kept.` };
  return { type: 'replace', notice, command: { ...invocation, type } };
}

export const startAppointment = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId, CLOCK_KEY],
  sendRequest: (api, invocation) => sendStatus(api, invocation, 'in_progress'),
  localEffects: {
    appointments: (records, invocation) => applyStatusChange(records, invocation, 'in_progress'),
    clockFacts: createTapEffect('start'),
  },
  resolveRefusal: (refusal, invocation) =>
    replaceWithClockChange({ label: 'Start', type: 'startClock' }, refusal, invocation),
});

export const completeAppointment = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId, CLOCK_KEY],
  sendRequest: (api, invocation) => sendStatus(api, invocation, 'done'),
  localEffects: {
    appointments: (records, invocation) => applyStatusChange(records, invocation, 'done'),
    clockFacts: createTapEffect('stop'),
  },
  resolveRefusal: (refusal, invocation) =>
    invocation.keepsClock
      ? undoCommand('Mark done', refusal, invocation)
      : replaceWithClockChange({ label: 'Mark done', type: 'stopClock' }, refusal, invocation),
});

export const startClock = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId, CLOCK_KEY],
  sendRequest: (api, invocation) => api.request(appointmentsApi.startClock, buildInput(invocation)),
  localEffects: { appointments: applyFirstStart, clockFacts: createTapEffect('start') },
  resolveRefusal: (refusal, invocation) => undoCommand('Start', refusal, invocation),
});

export const stopClock = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId, CLOCK_KEY],
  sendRequest: (api, invocation) => api.request(appointmentsApi.stopClock, buildInput(invocation)),
  localEffects: { clockFacts: createTapEffect('stop') },
  resolveRefusal: (refusal, invocation) => undoCommand('Stop', refusal, invocation),
});

export const completeActivity = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId],
  sendRequest(api, invocation) {
    const { params, body } = buildInput(invocation);
    return api.request(CHANGE_ACTIVITY_STATUS, { params, body: { ...body, status: 'done' } });
  },
  localEffects: { activities: applyActivityDone },
  resolveRefusal: (refusal, invocation) => undoCommand('Mark done', refusal, invocation),
});
