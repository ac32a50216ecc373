import { activitiesApi } from '@crewdocket/domain/api/activities';
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import {
  applyActivityDone,
  applyFirstStart,
  applyStatusChange,
} from '@crewdocket/domain/rules/workActions';
import { idParamsSchema } from '@crewdocket/domain/schemas/primitives';

import type { Api } from '@/lib/sessionApi';

import { CLOCK_KEY } from './clockCommands';
import { defineCommand, type Invocation } from './commandDefinition';
import {
  buildInput,
  createTapEffect,
  itemPayloadSchema,
  replaceWithClockChange,
  undoCommand,
  type ItemPayload,
} from './itemCommand';

// Only the id is parsed, so that a value which this app does not know cannot block the outbox.
const CHANGE_APPOINTMENT_STATUS = { ...appointmentsApi.changeStatus, response: idParamsSchema };
const CHANGE_ACTIVITY_STATUS = { ...activitiesApi.changeStatus, response: idParamsSchema };

function sendStatus(api: Api, invocation: Invocation<ItemPayload>, status: 'in_progress' | 'done') {
  const change = { status, keepsClock: invocation.keepsClock, allowReassigned: true };
  return api.request(CHANGE_APPOINTMENT_STATUS, buildInput(invocation, change));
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
    replaceWithClockChange(
      { noticeCode: 'notice.startUndone', type: 'startClock' },
      refusal,
      invocation,
    ),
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
    replaceWithClockChange(
      { noticeCode: 'notice.doneUndone', type: 'stopClock' },
      refusal,
      invocation,
    ),
});

export const startClock = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId, CLOCK_KEY],
  sendRequest: (api, invocation) =>
    api.request(appointmentsApi.startClock, buildInput(invocation, {})),
  localEffects: { appointments: applyFirstStart, clockFacts: createTapEffect('start') },
  resolveRefusal: (refusal, invocation) => undoCommand('notice.startUndone', refusal, invocation),
});

export const stopClock = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId, CLOCK_KEY],
  sendRequest: (api, invocation) =>
    api.request(appointmentsApi.stopClock, buildInput(invocation, {})),
  localEffects: { clockFacts: createTapEffect('stop') },
  resolveRefusal: (refusal, invocation) => undoCommand('notice.stopUndone', refusal, invocation),
});

export const completeActivity = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId],
  sendRequest: (api, invocation) =>
    api.request(CHANGE_ACTIVITY_STATUS, buildInput(invocation, { status: 'done' })),
  localEffects: { activities: applyActivityDone },
  resolveRefusal: (refusal, invocation) => undoCommand('notice.doneUndone', refusal, invocation),
});
