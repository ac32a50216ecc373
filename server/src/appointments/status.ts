import {
  assertDoneAllowed,
  assertStatusAllowed,
  resolveAppointmentStatus,
} from '@crewdocket/domain/rules/workStatus';
import type {
  Appointment,
  AppointmentStatus,
  AppointmentStatusChange,
} from '@crewdocket/domain/schemas/appointment';
import { eq } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { refreshAssignees } from './participants';
import { getAppointment, lockAppointment } from './queries';
import { appointments } from '../db/schema/appointments';
import { applyClockAction } from '../hours/clock';
import { getCurrentTemplate } from '../templates/queries';
import { buildStatusAlerts } from '../work/alerts';
import { assertVisibleTo } from '../work/assignees';
import { buildEditTimestamps } from '../work/editTimestamps';
import { claimAction, getPerformedAt } from '../work/queuedActions';

async function saveStatus(
  context: RequestContext,
  before: Appointment,
  status: AppointmentStatus,
  performedAt: string,
): Promise<void> {
  const { tx, now } = context;
  const { id, assigneeIds } = before;
  if (status === 'done') {
    assertDoneAllowed(before, (await getCurrentTemplate(tx, before.namedTemplateId)).fields);
  }

  // A change that alerts the assignees is one that they have yet to see.
  const alerts = buildStatusAlerts(before, { ...before, status });
  const resetsSeen = alerts.length > 0;
  const timestamps = resetsSeen
    ? buildEditTimestamps([before], now)
    : { updatedAt: now.toISOString() };
  await tx
    .update(appointments)
    .set({ status, ...timestamps })
    .where(eq(appointments.id, id));
  if (resetsSeen) {
    await refreshAssignees(tx, [id]);
  }

  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'status_changed',
    details: { status },
    performedAt,
    phoneAudience: assigneeIds,
    alerts,
  });
}

export async function changeAppointmentStatus(
  context: RequestContext,
  id: string,
  change: AppointmentStatusChange,
): Promise<Appointment> {
  const { tx, actor, now } = context;
  const before = await lockAppointment(tx, id);
  assertVisibleTo(actor, before);
  assertStatusAllowed(change.status, actor.client);
  if (!(await claimAction(context, change))) {
    return before;
  }

  // The clock follows the request even when the status does not: the time was still worked.
  const performedAt = getPerformedAt(change, now);
  const clockAction = change.status === 'in_progress' ? 'clock_started' : 'clock_stopped';
  const hasClockChanged =
    actor.client === 'phone' && (await applyClockAction(context, clockAction, id, performedAt));

  const status = resolveAppointmentStatus(before.status, change.status, actor.client);
  if (status !== before.status) {
    await saveStatus(context, before, status, performedAt);
  } else if (hasClockChanged) {
    await recordChange(context, {
      recordType: 'appointment',
      recordIds: [id],
      action: clockAction,
      performedAt,
      phoneAudience: before.assigneeIds,
    });
  }
  return getAppointment(tx, id);
}
