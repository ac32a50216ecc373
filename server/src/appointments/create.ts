import { randomUUID } from 'node:crypto';

import { createInputError } from '@crewdocket/domain/errors';
import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';
import type { Appointment, AppointmentInput } from '@crewdocket/domain/schemas/appointment';
import { eq } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { upsertAssignees } from './participants';
import { getAppointment } from './queries';
import type { Transaction } from '../db/database';
import type { Creation } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { defineStatement, type Placeholders } from '../db/statement';
import { applyUsualTemplate } from '../templates/usualTemplate';
import { buildAlerts } from '../work/alerts';
import { findReferenceError } from '../work/references';

/** Maps validated input to the editable columns, with defaults for omitted fields. */
export function toEditableColumns(input: AppointmentInput) {
  const { title, clientName = '', address = '' } = input;
  return {
    title,
    clientName,
    address,
    startsAt: input.startsAt,
    endsAt: input.endsAt,
    projectId: input.projectId ?? null,
    clientId: input.clientId ?? null,
    namedTemplateId: input.namedTemplateId ?? null,
    clientPhone: input.clientPhone ?? '',
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    notes: input.notes ?? '',
    searchText: normalizeSearchText(title, clientName, address),
  };
}

interface NewAppointmentRow extends ReturnType<typeof toEditableColumns> {
  id: string;
  companyId: string;
  createdAt: string;
}

const insertAppointment = defineStatement((tx, row: Placeholders<NewAppointmentRow>) =>
  tx
    .insert(appointments)
    .values({
      id: row.id,
      companyId: row.companyId,
      title: row.title,
      clientName: row.clientName,
      address: row.address,
      startsAt: row.startsAt,
      endsAt: row.endsAt,
      projectId: row.projectId,
      clientId: row.clientId,
      namedTemplateId: row.namedTemplateId,
      clientPhone: row.clientPhone,
      lat: row.lat,
      lng: row.lng,
      notes: row.notes,
      searchText: row.searchText,
      editedAt: row.createdAt,
      updatedAt: row.createdAt,
    })
    .onConflictDoNothing(),
);

export async function isIdTaken(tx: Transaction, id: string): Promise<boolean> {
  return (await tx.$count(appointments, eq(appointments.id, id))) > 0;
}

export async function createAppointment(
  context: WriteContext,
  input: AppointmentInput,
): Promise<Creation<Appointment>> {
  const { tx, companyId, now } = context;
  const { id = randomUUID(), assigneeIds } = input;
  const [referenceError, fields] = await Promise.all([
    findReferenceError(tx, input),
    applyUsualTemplate(tx, input),
  ]);
  // A repeat is accepted regardless, because a record that it refers to may be gone by now.
  if (referenceError !== undefined && !(await isIdTaken(tx, id))) {
    throw createInputError(referenceError);
  }

  const row = { ...toEditableColumns(fields), id, companyId, createdAt: now.toISOString() };
  const { rowCount } = await insertAppointment(tx, row);
  if (rowCount === 0) {
    return { record: await getAppointment(tx, id), isNew: false };
  }

  await upsertAssignees(tx, { appointmentIds: [id], assigneeIds });
  const appointment = await getAppointment(tx, id);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'created',
    phoneAudience: assigneeIds,
    alerts: buildAlerts('assigned', appointment),
  });
  return { record: appointment, isNew: true };
}
