import type { AppointmentOutcome } from '@crewdocket/domain/schemas/appointment';
import type { QueuedAction } from '@crewdocket/domain/schemas/work';
import { and, eq, type SQL } from 'drizzle-orm';

import { copyWorkDetails } from './details';
import { IS_OPEN_REQUEST } from './select';
import { findAppointment } from '../appointments/queries';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { followUpNotes, workRequests } from '../db/schema/workRequests';
import { getPerformedAt } from '../work/queuedActions';

interface FollowUp extends QueuedAction {
  reason: AppointmentOutcome;
  note: string;
}

function lockRequestRows(tx: Transaction, condition: SQL | undefined) {
  return tx.select().from(workRequests).where(condition).for('no key update');
}

/** Creates the request of the appointment `sourceAppointmentId` unless it has one, and locks it. */
async function lockFollowUpRequest(
  { tx, companyId, now }: WriteContext,
  sourceAppointmentId: string,
  reason: AppointmentOutcome,
) {
  // The office may have postponed the appointment while the phone was offline.
  const [postponement] = await lockRequestRows(
    tx,
    and(eq(workRequests.appointmentId, sourceAppointmentId), IS_OPEN_REQUEST),
  );
  if (postponement !== undefined) {
    return { ...postponement, isNew: false };
  }

  const source = requireRow(
    await tx.select().from(appointments).where(eq(appointments.id, sourceAppointmentId)),
  );
  const openedAt = now.toISOString();
  const { rowCount } = await tx
    .insert(workRequests)
    .values({ ...copyWorkDetails(source), companyId, sourceAppointmentId, reason, openedAt })
    .onConflictDoNothing();
  const rows = await lockRequestRows(tx, eq(workRequests.sourceAppointmentId, sourceAppointmentId));
  return { ...requireRow(rows), isNew: rowCount === 1 };
}

/**
 * Opens the one request that follows an appointment, even a deleted one, and adds the actor's note
 * to it. A repeated `changeId` has no effect. The caller checks the actor's access.
 */
export async function openFollowUpRequest(
  context: WriteContext,
  appointmentId: string,
  followUp: FollowUp,
): Promise<void> {
  const { tx, companyId, actor, now } = context;
  const { changeId, reason, note } = followUp;
  const request = await lockFollowUpRequest(context, appointmentId, reason);
  const booked =
    request.appointmentId === null ? undefined : await findAppointment(tx, request.appointmentId);
  // A finished return visit settles No access, but its assignees never saw a call for more work.
  const belongsToNextRequest =
    booked?.outcome === 'no_access' || (booked?.status === 'done' && reason === 'return_visit');
  // The request of a postponed appointment leads back to that appointment.
  if (belongsToNextRequest && booked.id !== appointmentId) {
    return openFollowUpRequest(context, booked.id, followUp);
  }

  const { rowCount } = await tx
    .insert(followUpNotes)
    .values({
      companyId,
      reason,
      id: changeId,
      workRequestId: request.id,
      authorId: actor.userId,
      text: note,
      createdAt: getPerformedAt(followUp, now),
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    return;
  }

  const assigneeIds = booked?.status === 'cancelled' ? undefined : booked?.assigneeIds;
  // Without a booked appointment, nobody would read a note on a closed request.
  if (request.status !== 'open' && assigneeIds === undefined) {
    await tx
      .update(workRequests)
      .set({ reason, status: 'open', openedAt: now.toISOString() })
      .where(eq(workRequests.id, request.id));
  }
  await recordChange(context, {
    recordType: 'work_request',
    recordIds: [request.id],
    action: request.isNew ? 'created' : 'note_added',
    phoneAudience: assigneeIds,
  });
}
