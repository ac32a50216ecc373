import { appointmentInputSchema } from '@crewdocket/domain/schemas/appointment';
import type { AppointmentCopy } from '@crewdocket/domain/schemas/recovery';
import { parseInput } from '@crewdocket/domain/validation';

import { rejoinCrew } from './crew';
import { addToNotice } from './notice';
import { toEditableColumns } from '../appointments/create';
import { computeSha256 } from '../auth/secrets';
import type { RequestContext } from '../context';
import { appointments } from '../db/schema/appointments';
import { resolveProjectId, resolveReferences } from '../phoneAppointments/references';

/** Returns false when the id is taken. */
async function insertCopy(context: RequestContext, copy: AppointmentCopy): Promise<boolean> {
  const { tx, companyId, actor, now } = context;
  const projectId = copy.projectId && (await resolveProjectId(context, copy.projectId));
  const input = parseInput(appointmentInputSchema, {
    ...(await resolveReferences(context, copy)),
    projectId,
    clientName: projectId ? copy.clientName : copy.client,
    assigneeIds: [actor.userId],
  });
  const hasLostLink = Boolean((copy.clientId && !input.clientId) || (copy.projectId && !projectId));
  const timestamp = now.toISOString();
  const { rowCount } = await tx
    .insert(appointments)
    .values({
      ...toEditableColumns(input),
      id: copy.id,
      companyId,
      status: copy.status,
      outcome: copy.outcome,
      // The office then links it again, as it does an appointment that was created on a phone.
      authorId: hasLostLink ? actor.userId : null,
      awaitsReview: hasLostLink,
      editedAt: timestamp,
      updatedAt: timestamp,
      recoveredAt: timestamp,
    })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Deterministic, so that a repeated request finds the same substitute. */
function deriveSubstituteId(userId: string, appointmentId: string): string {
  const hash = computeSha256(`${userId} ${appointmentId}`);
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/**
 * Returns the id of an appointment that accepts the actor's reports and hours. If the backup holds
 * the appointment without the actor, that is a substitute, because a phone's claim must not open one
 * of the office's appointments to it.
 */
export async function restoreAppointment(
  context: RequestContext,
  copy: AppointmentCopy,
): Promise<string> {
  // A copy that was built from a heading leaves the id to the phones that hold the whole record.
  const isNew = copy.isAssignee && (await insertCopy(context, copy));
  if (!(await rejoinCrew(context, copy))) {
    const id = deriveSubstituteId(context.actor.userId, copy.id);
    return restoreAppointment(context, { ...copy, id, isAssignee: true });
  }
  if (isNew) {
    await addToNotice(context, { appointmentCount: 1 });
  }
  return copy.id;
}
