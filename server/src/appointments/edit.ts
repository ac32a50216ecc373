import {
  appointmentInputSchema,
  type Appointment,
  type AppointmentUpdate,
} from '@crewdocket/domain/schemas/appointment';
import { parseInput } from '@crewdocket/domain/validation';
import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { toEditableColumns } from './create';
import { listLinkedActivityAssignees, replaceAssignees } from './participants';
import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { getAppointment, lockAppointment } from './queries';
import { appointments, participants } from '../db/schema/appointments';
import { buildDeletionAlerts, buildEditAlerts } from '../work/alerts';
import { buildEditTimestamps } from '../work/editTimestamps';
import { assertValidReferences } from '../work/references';

export async function updateAppointment(
  context: WriteContext,
  id: string,
  update: AppointmentUpdate,
): Promise<Appointment> {
  const { tx, now } = context;
  const { revision, ...fields } = update;
  const before = await lockAppointment(tx, id);
  assertCurrentRevision(before, revision);

  const editedFields = listEditedFields(before, fields);
  if (editedFields.length === 0) {
    return before;
  }
  // Rules that span fields apply to the merged record, not to the partial update.
  const merged = parseInput(appointmentInputSchema, { ...before, ...fields });
  await assertValidReferences(tx, fields, before);

  await tx
    .update(appointments)
    .set({
      ...toEditableColumns(merged),
      ...buildEditTimestamps(before, now),
      revision: revision + 1,
    })
    .where(eq(appointments.id, id));
  await replaceAssignees(tx, id, merged.assigneeIds);

  const after = await getAppointment(tx, id);
  const linkedUserIds = await listLinkedActivityAssignees(tx, id);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'edited',
    details: { fields: editedFields },
    phoneAudience: uniq([...before.assigneeIds, ...after.assigneeIds, ...linkedUserIds]),
    alerts: buildEditAlerts(before, after),
  });
  return after;
}

export async function deleteAppointment(context: WriteContext, id: string): Promise<void> {
  const { tx, now } = context;
  const appointment = await lockAppointment(tx, id);
  await tx
    .update(appointments)
    .set({ deletedAt: now.toISOString() })
    .where(eq(appointments.id, id));
  await tx.update(participants).set({ state: 'deleted' }).where(eq(participants.appointmentId, id));

  const linkedUserIds = await listLinkedActivityAssignees(tx, id);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'deleted',
    phoneAudience: uniq([...appointment.assigneeIds, ...linkedUserIds]),
    alerts: buildDeletionAlerts(appointment),
  });
}
