// Former assignees are accepted, so that what was said offline survives a change by the office.
import { addOutcome, isNoAccessApplicable } from '@crewdocket/domain/rules/appointmentOutcome';
import type { AppointmentOutcome } from '@crewdocket/domain/schemas/appointment';
import type { NoAccess, ReturnVisit } from '@crewdocket/domain/schemas/phoneAppointment';
import { and, eq, gt, ne, sql } from 'drizzle-orm';

import { WAS_EVER_ASSIGNED } from '../appointments/filters';
import { filterByParticipant, restoreSeen } from '../appointments/participants';
import { findAppointment, lockAppointmentRows } from '../appointments/queries';
import { APPOINTMENT_ASSIGNEE_IDS } from '../appointments/select';
import { saveStatus } from '../appointments/status';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { requireRow } from '../db/rows';
import { appointments, participants } from '../db/schema/appointments';
import { changes } from '../db/schema/changes';
import { buildWorkTap, publishTap, storeTap } from '../hours/clock';
import { claimAction, getPerformedAt } from '../work/queuedActions';
import { openFollowUpRequest } from '../workRequests/followUp';

/** Includes a deleted appointment. */
async function lockOutcomeRow({ tx, actor }: RequestContext, id: string) {
  const { outcome, outcomeNote } = appointments;
  await lockAppointmentRows(tx, [id]);
  const rows = await tx
    .select({ id: appointments.id, outcome, outcomeNote, assigneeIds: APPOINTMENT_ASSIGNEE_IDS })
    .from(appointments)
    .innerJoin(participants, eq(participants.appointmentId, appointments.id))
    .where(and(filterByParticipant(id, actor.userId), WAS_EVER_ASSIGNED));
  return requireRow(rows);
}

type OutcomeRow = Awaited<ReturnType<typeof lockOutcomeRow>>;

function recordOutcome(
  context: RequestContext,
  { id, assigneeIds }: OutcomeRow,
  outcome: AppointmentOutcome,
  action: ReturnVisit,
): Promise<void> {
  return recordChange(context, {
    recordType: 'appointment',
    recordIds: [id],
    action: 'outcome_reported',
    details: { outcome, note: action.note },
    performedAt: getPerformedAt(action, context.now),
    phoneAudience: assigneeIds,
  });
}

async function saveOutcome(
  context: RequestContext,
  row: OutcomeRow,
  outcome: AppointmentOutcome,
  action: ReturnVisit,
): Promise<void> {
  await context.tx
    .update(appointments)
    .set({ ...addOutcome(row, outcome, action.note), updatedAt: context.now.toISOString() })
    .where(eq(appointments.id, row.id));
  await openFollowUpRequest(context, row.id, { ...action, reason: outcome });
}

/** Leaves the status alone: Mark done is a request of its own, whose refusal must not lose the note. */
export async function requestReturnVisit(
  context: RequestContext,
  id: string,
  action: ReturnVisit,
): Promise<void> {
  const row = await lockOutcomeRow(context, id);
  if (await claimAction(context, action)) {
    await recordOutcome(context, row, 'return_visit', action);
    await saveOutcome(context, row, 'return_visit', action);
  }
}

async function wasReopenedAfter({ tx, actor }: RequestContext, id: string, instant: string) {
  const isLaterReopening = and(
    eq(changes.recordId, id),
    ne(changes.actorId, actor.userId),
    gt(changes.changedAt, instant),
    sql`${changes.details} ->> 'status' in ('planned', 'in_progress')`,
  );
  return (await tx.$count(changes, isLaterReopening)) > 0;
}

export async function reportNoAccess(
  context: RequestContext,
  id: string,
  action: NoAccess,
): Promise<void> {
  const { tx, now } = context;
  const { userId } = context.actor;
  const row = await lockOutcomeRow(context, id);
  if (!(await claimAction(context, action))) {
    return;
  }

  const tap = buildWorkTap('stop', id, action, now);
  if (!action.keepsClock && (await storeTap(context, userId, tap))) {
    await publishTap(context, tap, [userId]);
  }
  await recordOutcome(context, row, 'no_access', action);

  const performedAt = getPerformedAt(action, now);
  const appointment = await findAppointment(tx, id);
  const wasReopened = await wasReopenedAfter(context, id, performedAt);
  const noAccess = { ...action, userId, performedAt, wasReopened };
  if (appointment && isNoAccessApplicable(appointment, noAccess)) {
    if (appointment.status !== 'cancelled') {
      await saveStatus(context, appointment, 'cancelled', performedAt);
      await restoreSeen(tx, appointment, userId);
    }
    await saveOutcome(context, row, 'no_access', action);
  }
}
