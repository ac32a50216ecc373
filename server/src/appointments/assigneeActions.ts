// Actions that change one assignee's state and leave the appointment itself unchanged.
import type { QueuedAction } from '@crewdocket/domain/schemas/work';
import { and, isNotNull, not } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { filterByParticipant } from './participants';
import { lockAppointment } from './queries';
import { requireRow } from '../db/rows';
import { participants } from '../db/schema/appointments';
import { applyClockAction, type ClockAction } from '../hours/clock';
import { assertVisibleTo } from '../work/assignees';
import { claimAction, getPerformedAt } from '../work/queuedActions';

/** Only an assignment copies the appointment's times. A linked activity leaves them null. */
const WAS_EVER_ASSIGNED = isNotNull(participants.startsAt);

/** Accepts former assignees, so that hours recorded offline survive a reassignment or deletion. */
export async function changeAppointmentClock(
  context: RequestContext,
  id: string,
  action: ClockAction,
  request: QueuedAction,
): Promise<void> {
  const { tx, actor, now } = context;
  const isOwnAssignment = and(filterByParticipant(id, actor.userId), WAS_EVER_ASSIGNED);
  requireRow(await tx.select().from(participants).where(isOwnAssignment));
  if (!(await claimAction(context, request))) {
    return;
  }

  const performedAt = getPerformedAt(request, now);
  if (await applyClockAction(context, action, id, performedAt)) {
    await recordChange(context, {
      recordType: 'appointment',
      recordIds: [id],
      action,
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
