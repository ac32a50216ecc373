// Creating, editing and withdrawing the user's own appointments.
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { hasErrorCode } from '@crewdocket/domain/errors';
import { pickEditedFields, predictAppointment } from '@crewdocket/domain/rules/phoneAppointments';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { updateItem } from '@crewdocket/domain/rules/workActions';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { phoneFieldsSchema, type PhoneFields } from '@crewdocket/domain/schemas/phoneAppointment';
import { idSchema } from '@crewdocket/domain/schemas/primitives';
import { startOfMinute } from 'date-fns/startOfMinute';
import { compact } from 'es-toolkit/array/compact';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { defineCommand } from './commandDefinition';
import { buildInput, itemPayloadSchema, undoCommand } from './itemCommand';

const creationSchema = z.object({
  itemId: idSchema,
  fields: phoneFieldsSchema,
  /** The start is then the command's own time, which a wrong phone clock cannot spoil. */
  startsNow: z.boolean(),
});

/** The fields that a creation sends. */
export function resolveFields(
  creation: z.infer<typeof creationSchema> & { performedAt: string },
): PhoneFields {
  const { fields, startsNow, performedAt } = creation;
  if (!startsNow) {
    return fields;
  }
  const startsAt = startOfMinute(performedAt).toISOString();
  const durationMs = Date.parse(fields.endsAt) - Date.parse(fields.startsAt);
  return { ...fields, startsAt, endsAt: shiftInstant(startsAt, durationMs) };
}

function applyFields(appointment: Appointment, fields: Partial<PhoneFields>): Appointment {
  const { clientName } = fields;
  const clientFields = clientName === undefined ? {} : { client: clientName, accessNotes: '' };
  return { ...appointment, ...fields, ...clientFields };
}

export const createAppointment = defineCommand({
  schema: creationSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId],
  sendRequest(api, invocation) {
    const { itemId: id, changeId, performedAt: at, wasLost } = invocation;
    const body = { ...resolveFields(invocation), id, changeId, at, wasLost };
    return api.request(phoneAppointmentsApi.create, { body });
  },
  localEffects: {
    appointments(records, invocation) {
      const { itemId: id, userId: authorId, performedAt: createdAt } = invocation;
      return records.some((record) => record.id === id)
        ? records
        : [...records, predictAppointment(resolveFields(invocation), { id, authorId, createdAt })];
    },
  },
  // The appointment's reports and hours cannot be stored without it.
  resolveRefusal: () => ({ type: 'hold' }),
});

function ignoreConflict(error: unknown): void {
  if (!hasErrorCode(error, 'conflict')) {
    throw error;
  }
}

export const editAppointment = defineCommand({
  schema: itemPayloadSchema.extend({
    before: phoneFieldsSchema,
    after: phoneFieldsSchema,
    /** What the server may hold in place of `before`, after a creation was sent in several versions. */
    otherVersions: z.array(phoneFieldsSchema).optional(),
  }),
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId],
  async sendRequest(api, invocation) {
    const { before, after, otherVersions = [] } = invocation;
    // A version that the server does not hold can conflict, so only the last request decides.
    for (const version of otherVersions) {
      const input = buildInput(invocation, { before: version, after });
      const body = omit(input.body, ['changeId']);
      await api.request(phoneAppointmentsApi.edit, { ...input, body }).catch(ignoreConflict);
    }
    return api.request(phoneAppointmentsApi.edit, buildInput(invocation, { before, after }));
  },
  localEffects: {
    appointments: (records, edit) =>
      updateItem(records, edit.itemId, (record) => applyFields(record, pickEditedFields(edit))),
  },
  resolveRefusal(refusal, invocation) {
    const { title, clientName, address, clientPhone, notes } = pickEditedFields(invocation);
    const note = compact([title, clientName, address, clientPhone, notes]).join(' · ');
    return undoCommand('notice.editUndone', refusal, { ...invocation, note });
  },
});

export const withdrawAppointment = defineCommand({
  schema: itemPayloadSchema,
  isReceipt: false,
  getOrderingKeys: ({ itemId }) => [itemId],
  sendRequest: (api, invocation) =>
    api.request(phoneAppointmentsApi.withdraw, buildInput(invocation, {})),
  localEffects: {
    appointments: (records, { itemId }) => records.filter(({ id }) => id !== itemId),
  },
  resolveRefusal: (refusal, invocation) =>
    refusal.code === 'not_found'
      ? { type: 'ignore' }
      : undoCommand('notice.withdrawalUndone', refusal, invocation),
});
