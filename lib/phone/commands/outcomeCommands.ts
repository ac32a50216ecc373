// How an appointment ended, when it was not simply finished.
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { applyNoAccess, applyReturnVisit } from '@crewdocket/domain/rules/appointmentOutcome';
import { updateItem } from '@crewdocket/domain/rules/workActions';
import { instantSchema } from '@crewdocket/domain/schemas/primitives';
import { z } from 'zod';

import { CLOCK_KEY } from './clockCommands';
import { defineCommand } from './commandDefinition';
import {
  buildInput,
  createTapEffect,
  itemPayloadSchema,
  replaceWithClockChange,
  undoCommand,
} from './itemCommand';

const outcomePayloadSchema = itemPayloadSchema.extend({ note: z.string() });

export const requestReturnVisit = defineCommand({
  schema: outcomePayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId],
  sendRequest(api, invocation) {
    const { note } = invocation;
    return api.request(phoneAppointmentsApi.requestReturnVisit, buildInput(invocation, { note }));
  },
  localEffects: {
    appointments: (records, { itemId, note }) =>
      updateItem(records, itemId, (record) => applyReturnVisit(record, note)),
  },
  resolveRefusal: (refusal, invocation) =>
    undoCommand('notice.returnVisitUndone', refusal, invocation),
});

export const reportNoAccess = defineCommand({
  schema: outcomePayloadSchema.extend({ startsAt: instantSchema }),
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId, CLOCK_KEY],
  sendRequest(api, invocation) {
    const { note, startsAt, keepsClock } = invocation;
    const input = buildInput(invocation, { note, startsAt, keepsClock });
    return api.request(phoneAppointmentsApi.reportNoAccess, input);
  },
  localEffects: {
    appointments: (records, invocation) =>
      updateItem(records, invocation.itemId, (record) => applyNoAccess(record, invocation)),
    clockFacts: createTapEffect('stop'),
  },
  resolveRefusal: (refusal, invocation) =>
    replaceWithClockChange(
      { noticeCode: 'notice.noAccessUndone', type: 'stopClock' },
      refusal,
      invocation,
    ),
});
