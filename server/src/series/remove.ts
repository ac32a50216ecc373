import { inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { lockFollowingVisits } from './queries';
import { deleteLockedAppointments } from '../appointments/edit';
import { refreshAssignees } from '../appointments/participants';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { appointments } from '../db/schema/appointments';
import { buildAlerts, mergeAlerts } from '../work/alerts';
import { buildEditTimestamps } from '../work/editTimestamps';

/** Returns the number of visits cancelled. */
export async function cancelFollowingVisits(
  context: WriteContext,
  anchorId: string,
): Promise<number> {
  const { tx, now } = context;
  const { visits } = await lockFollowingVisits(tx, anchorId);
  const plannedVisits = visits.filter(({ status }) => status === 'planned');
  const ids = plannedVisits.map(({ id }) => id);
  if (ids.length === 0) {
    return 0;
  }

  await tx
    .update(appointments)
    .set({ status: 'cancelled', ...buildEditTimestamps(plannedVisits, now) })
    .where(inArray(appointments.id, ids));
  await refreshAssignees(tx, ids);
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: ids,
    action: 'status_changed',
    details: { status: 'cancelled' },
    phoneAudience: uniq(plannedVisits.flatMap(({ assigneeIds }) => assigneeIds)),
    alerts: mergeAlerts(plannedVisits.flatMap((visit) => buildAlerts('cancelled', visit))),
  });
  return ids.length;
}

/** Returns the number of visits deleted. */
export async function deleteFollowingVisits(
  context: WriteContext,
  anchorId: string,
): Promise<number> {
  const { visits } = await lockFollowingVisits(context.tx, anchorId);
  if (visits.length > 0) {
    await deleteLockedAppointments(context, visits);
  }
  return visits.length;
}
