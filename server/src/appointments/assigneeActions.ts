// Actions that change one assignee's state and leave the appointment itself unchanged.
import { and, not } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { filterByParticipant } from './participants';
import { lockAppointment } from './queries';
import { participants } from '../db/schema/appointments';
import { assertVisibleTo } from '../work/assignees';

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
