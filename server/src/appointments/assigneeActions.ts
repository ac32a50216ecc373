// Actions that change one assignee's state and leave the appointment itself unchanged.
import type { QueuedAction } from '@crewdocket/domain/schemas/work';
import { and, eq, not } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { lockAppointment } from './queries';
import { requireRow } from '../db/rows';
import { participants } from '../db/schema/appointments';
import { stopClock } from '../hours/clock';
import { assertVisibleTo } from '../work/assignees';
import { claimAction, getPerformedAt } from '../work/queuedActions';

function filterByParticipant(appointmentId: string, userId: string) {
  return and(eq(participants.appointmentId, appointmentId), eq(participants.userId, userId));
}

/** Accepts former assignees too, so that a Stop queued offline survives a reassignment. */
export async function stopAppointmentClock(
  context: RequestContext,
  id: string,
  action: QueuedAction,
): Promise<void> {
  const { tx, actor, now } = context;
  requireRow(await tx.select().from(participants).where(filterByParticipant(id, actor.userId)));

  const performedAt = getPerformedAt(action, now);
  if ((await claimAction(context, action)) && (await stopClock(context, id, performedAt))) {
    await recordChange(context, {
      recordType: 'appointment',
      recordIds: [id],
      action: 'clock_stopped',
      performedAt,
      phoneAudience: [actor.userId],
    });
  }
}

export async function markAppointmentSeen(
  context: RequestContext,
  id: string,
  editedAt: string,
): Promise<void> {
  const { tx, actor } = context;
  const appointment = await lockAppointment(tx, id);
  assertVisibleTo(actor, appointment);
  if (appointment.editedAt !== editedAt) {
    return;
  }
  const { rowCount } = await tx
    .update(participants)
    .set({ seen: true })
    .where(and(filterByParticipant(id, actor.userId), not(participants.seen)));
  if (rowCount === 1) {
    await recordChange(context, { recordType: 'appointment', recordIds: [id], action: 'seen' });
  }
}
