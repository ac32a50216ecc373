import { getOutcomeForStatus } from '@crewdocket/domain/rules/appointmentOutcome';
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
import { listLinkedActivityAssignees, refreshAssignees, wasEverAssigned } from './participants';
import { getAppointment, lockAppointment } from './queries';
import { appointments } from '../db/schema/appointments';
import { buildWorkTap, publishTap, storeTap } from '../hours/clock';
import { preserveStatusDecisions } from '../series/storage';
import { getCurrentTemplate } from '../templates/queries';
import { buildAlerts, buildStatusAlerts } from '../work/alerts';
import { assertVisibleTo } from '../work/assignees';
import { buildEditTimestamps } from '../work/editTimestamps';
import { claimAction, getPerformedAt } from '../work/queuedActions';
import { closeRedundantRequests } from '../workRequests/appointmentChanges';

/** A colleague's Mark done is news to every assignee, a manager's to those at work on it. */
function buildCompletionAlerts({ actor }: RequestContext, appointment: Appointment) {
  const userIds = appointment.assignees
    .filter(({ clockStartedAt }) => actor.client === 'phone' || clockStartedAt !== null)
    .map(({ userId }) => userId);
  return buildAlerts('completed', appointment, userIds);
}

/** `before` must be locked. */
export async function saveStatus(
  context: RequestContext,
  before: Appointment,
  status: AppointmentStatus,
  performedAt: string,
): Promise<void> {
  const { tx, actor, now } = context;
  const { id, assigneeIds } = before;
  // What allowed it then, a colleague's report or a template that needs none, may still be lost.
  const precedesRecovery = before.recoveredAt !== null && performedAt < before.recoveredAt;
  if (status === 'done' && !precedesRecovery) {
    assertDoneAllowed(before, (await getCurrentTemplate(tx, before.namedTemplateId)).fields);
  }

  // A change that alerts the assignees is one that they have yet to see.
  const statusAlerts = buildStatusAlerts(before, { ...before, status });
  const resetsSeen = statusAlerts.length > 0;
  const timestamps = resetsSeen
    ? buildEditTimestamps([before], now)
    : { updatedAt: now.toISOString() };
  await tx
    .update(appointments)
    .set({ status, ...getOutcomeForStatus(before, status), ...timestamps })
    .where(eq(appointments.id, id));
  if (resetsSeen) {
    await refreshAssignees(tx, [id]);
  }
  await preserveStatusDecisions(tx, [{ before, after: { status } }]);
  await closeRedundantRequests(context, [{ before, after: { id, status } }]);

  const alerts = status === 'done' ? buildCompletionAlerts(context, before) : statusAlerts;
  // A linked activity displays whether its appointment is cancelled.
  const linkedUserIds = [before.status, status].includes('cancelled')
    ? await listLinkedActivityAssignees(tx, [id])
    : [];
  await recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'status_changed',
    details: { status },
    performedAt,
    phoneAudience: [...assigneeIds, ...linkedUserIds],
    alerts: alerts.filter(({ userId }) => actor.client !== 'phone' || userId !== actor.userId),
  });
}

/** Refusing it would send the new assignee to work that is finished. */
async function isDoneBeforeReassignment(
  { tx, actor, now }: RequestContext,
  { id, assigneeIds, editedAt }: Appointment,
  change: AppointmentStatusChange,
): Promise<boolean> {
  return (
    change.allowReassigned === true &&
    change.status === 'done' &&
    !assigneeIds.includes(actor.userId) &&
    getPerformedAt(change, now) < editedAt &&
    (await wasEverAssigned(tx, id, actor.userId))
  );
}

/** Returns undefined when the caller may no longer read the appointment. */
export async function changeAppointmentStatus(
  context: RequestContext,
  id: string,
  change: AppointmentStatusChange,
): Promise<Appointment | undefined> {
  const { tx, actor, now } = context;
  const before = await lockAppointment(tx, id);
  const isReassigned =
    actor.client === 'phone' && (await isDoneBeforeReassignment(context, before, change));
  if (!isReassigned) {
    assertVisibleTo(actor, before);
  }
  assertStatusAllowed(change.status, actor.client);
  if (!(await claimAction(context, change))) {
    return isReassigned ? undefined : before;
  }

  // The clock follows the request even when the status does not: the time was still worked.
  const performedAt = getPerformedAt(change, now);
  const tap = buildWorkTap(change.status === 'in_progress' ? 'start' : 'stop', id, change, now);
  const hasClockChanged =
    actor.client === 'phone' && !change.keepsClock && (await storeTap(context, actor.userId, tap));

  const status = resolveAppointmentStatus(before.status, change.status, actor.client);
  if (status !== before.status) {
    await saveStatus(context, before, status, performedAt);
  } else if (hasClockChanged) {
    await publishTap(context, tap, before.assigneeIds);
  }
  return isReassigned ? undefined : getAppointment(tx, id);
}
