import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { WriteContext } from '../context';
import { IS_ASSIGNED, WAS_EVER_ASSIGNED } from './filters';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import { defineRawStatement, type Placeholders } from '../db/statement';

export function filterByParticipant(appointmentId: string, userId: string) {
  return and(eq(participants.appointmentId, appointmentId), eq(participants.userId, userId));
}

export async function wasEverAssigned(
  tx: Transaction,
  appointmentId: string,
  userId: string,
): Promise<boolean> {
  const isAssignment = and(filterByParticipant(appointmentId, userId), WAS_EVER_ASSIGNED);
  return (await tx.$count(participants, isAssignment)) > 0;
}

/** Assigns `assigneeIds`, copies each appointment's current times to them, and resets `seen`. */
export const upsertAssignees = defineRawStatement(
  (values: Placeholders<{ appointmentIds: string[]; assigneeIds: string[] }>) => sql`
    insert into ${participants} (company_id, appointment_id, user_id, state, position, starts_at, ends_at)
    select ${appointments.companyId}, ${appointments.id}, assignee.id, 'assigned', assignee.position,
      ${appointments.startsAt}, ${appointments.endsAt}
    from ${appointments}, unnest(${values.assigneeIds}::uuid[]) with ordinality as assignee(id, position)
    where ${appointments.id} = any(${values.appointmentIds}::uuid[])
    on conflict (appointment_id, company_id, user_id) do update
    set state = 'assigned', position = excluded.position, starts_at = excluded.starts_at,
      ends_at = excluded.ends_at, seen = false
  `,
);

/** Gives each appointment its `assigneeIds`, with its current times, and resets `seen`. */
export async function replaceAssignees(
  tx: Transaction,
  assignments: { id: string; assigneeIds: string[] }[],
): Promise<void> {
  const ids = assignments.map(({ id }) => id);
  await tx
    .update(participants)
    .set({ state: 'unassigned' })
    .where(filterByIds(participants.appointmentId, ids));
  const crews = Object.entries(groupBy(assignments, ({ assigneeIds }) => assigneeIds.join()));
  await Promise.all(
    crews.map(([joinedIds, group]) =>
      upsertAssignees(tx, {
        appointmentIds: group.map(({ id }) => id),
        assigneeIds: joinedIds.split(','),
      }),
    ),
  );
}

/** Copies each appointment's current times to its assignees, and resets `seen`. */
export async function refreshAssignees(tx: Transaction, appointmentIds: string[]): Promise<void> {
  await tx
    .update(participants)
    .set({ startsAt: appointments.startsAt, endsAt: appointments.endsAt, seen: false })
    .from(appointments)
    .where(
      and(
        inArray(appointments.id, appointmentIds),
        eq(participants.appointmentId, appointments.id),
        IS_ASSIGNED,
      ),
    );
}

/** Returns false when the appointment was marked as seen already. */
export async function setSeen(
  tx: Transaction,
  appointmentId: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await tx
    .update(participants)
    .set({ seen: true })
    .where(and(filterByParticipant(appointmentId, userId), not(participants.seen)));
  return rowCount === 1;
}

/** Call after a user's own change, which resets `seen` although it is no news to them. */
export async function restoreSeen(
  tx: Transaction,
  before: Appointment,
  userId: string,
): Promise<void> {
  if (before.assignees.some((assignee) => assignee.userId === userId && assignee.seen)) {
    await setSeen(tx, before.id, userId);
  }
}

/** Lets the assignees of a linked activity report on the appointment without seeing it. */
export async function grantReportAccess(
  { tx, companyId }: WriteContext,
  appointmentId: string,
  userIds: string[],
): Promise<void> {
  const rows = userIds.map((userId) => ({
    companyId,
    appointmentId,
    userId,
    state: 'unassigned' as const,
  }));
  await tx.insert(participants).values(rows).onConflictDoNothing();
}

/** The users whose activities display the heading of one of these appointments. */
export async function listLinkedActivityAssignees(
  tx: Transaction,
  appointmentIds: string[],
): Promise<string[]> {
  const rows = await tx
    .selectDistinct({ userId: activityAssignments.userId })
    .from(activities)
    .innerJoin(activityAssignments, eq(activityAssignments.activityId, activities.id))
    .where(filterByIds(activities.appointmentId, appointmentIds));
  return rows.map(({ userId }) => userId);
}
