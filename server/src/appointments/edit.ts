import { dropOldCoordinates } from '@crewdocket/domain/rules/coordinates';
import {
  appointmentInputSchema,
  type Appointment,
  type AppointmentUpdate,
} from '@crewdocket/domain/schemas/appointment';
import { parseInput } from '@crewdocket/domain/validation';
import { eq, inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { toEditableColumns } from './create';
import { listLinkedActivityAssignees, replaceAssignees } from './participants';
import { assertCurrentRevision, listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { getAppointment, lockAppointment } from './queries';
import { appointments, participants } from '../db/schema/appointments';
import { refileReports } from '../reports/filing';
import { buildDeletionAlerts, buildEditAlerts, mergeAlerts } from '../work/alerts';
import { buildEditTimestamps } from '../work/editTimestamps';
import { assertValidReferences } from '../work/references';

export async function updateAppointment(
  context: WriteContext,
  id: string,
  update: AppointmentUpdate,
): Promise<Appointment> {
  const { tx, now } = context;
  const before = await lockAppointment(tx, id);
  const { revision, ...fields } = dropOldCoordinates(before, update);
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
      ...buildEditTimestamps([before], now),
      revision: revision + 1,
    })
    .where(eq(appointments.id, id));
  await replaceAssignees(tx, [id], merged.assigneeIds);
  await refileReports(context, eq(appointments.id, id));

  const after = await getAppointment(tx, id);
  const linkedUserIds = await listLinkedActivityAssignees(tx, [id]);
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

export async function deleteLockedAppointments(
  context: WriteContext,
  lockedAppointments: Appointment[],
): Promise<void> {
  const { tx, now } = context;
  const ids = lockedAppointments.map(({ id }) => id);
  const deletedAt = now.toISOString();
  await tx.update(appointments).set({ deletedAt }).where(inArray(appointments.id, ids));
  await tx
    .update(participants)
    .set({ state: 'deleted', deletedAt })
    .where(inArray(participants.appointmentId, ids));

  const assigneeIds = lockedAppointments.flatMap((appointment) => appointment.assigneeIds);
  const linkedUserIds = await listLinkedActivityAssignees(tx, ids);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: ids,
    action: 'deleted',
    phoneAudience: uniq([...assigneeIds, ...linkedUserIds]),
    alerts: mergeAlerts(lockedAppointments.flatMap(buildDeletionAlerts)),
  });
}

export async function deleteAppointment(context: WriteContext, id: string): Promise<void> {
  await deleteLockedAppointments(context, [await lockAppointment(context.tx, id)]);
}
