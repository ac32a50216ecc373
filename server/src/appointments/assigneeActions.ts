// Actions that change one assignee's state and leave the appointment itself unchanged.
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { setSeen } from './participants';
import { lockAppointment } from './queries';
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
  if (await setSeen(tx, id, actor.userId)) {
    await recordChange(context, { recordType: 'appointment', recordIds: [id], action: 'seen' });
  }
}
