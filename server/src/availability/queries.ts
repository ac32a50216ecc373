import { toCommitment, type PlannedSpan } from '@crewdocket/domain/rules/availability';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Commitment } from '@crewdocket/domain/schemas/availability';
import { and, eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { filterByOverlap, IS_ASSIGNED, IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import { DISPLAYED_CLIENT } from '../appointments/select';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { appointments, participants } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { listTimeOff } from '../timeOff/queries';

/** The commitments that can conflict with `spans`, each kind in time order. */
export async function listCommitments(
  tx: Transaction,
  spans: PlannedSpan[],
): Promise<Commitment[]> {
  const from = spans.map(({ startsAt }) => startsAt).sort()[0];
  const to = spans.map(({ endsAt }) => endsAt).sort()[spans.length - 1];
  if (from === undefined || to === undefined) {
    return [];
  }
  const concernsEveryone = spans.some(({ assigneeIds }) => assigneeIds === undefined);
  const userIds = uniq(spans.flatMap(({ assigneeIds = [] }) => assigneeIds));
  const busyTimes = await tx
    .select({
      id: appointments.id,
      kind: sql<'busy'>`'busy'`,
      userId: participants.userId,
      title: appointments.title,
      client: DISPLAYED_CLIENT,
      startsAt: appointments.startsAt,
      endsAt: appointments.endsAt,
    })
    .from(appointments)
    .innerJoin(participants, and(eq(participants.appointmentId, appointments.id), IS_ASSIGNED))
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .where(
      and(
        IS_UNFINISHED_APPOINTMENT,
        // On both tables, so that the planner can start from the index of either.
        filterByOverlap(appointments, { from, to }),
        filterByOverlap(participants, { from, to }),
        concernsEveryone ? undefined : filterByIds(participants.userId, userIds),
      ),
    )
    .orderBy(appointments.startsAt, appointments.id);

  const { timeZone } = await getCompany(tx);
  const period = {
    firstDate: toCalendarDate(from, timeZone),
    lastDate: toCalendarDate(to, timeZone),
  };
  const timeOff = await listTimeOff(tx, period);
  return [...timeOff.map((entry) => toCommitment(entry, timeZone)), ...busyTimes];
}
