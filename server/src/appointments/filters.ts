import { LIMITS } from '@crewdocket/domain/limits';
import {
  and,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  or,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';

import type { Transaction } from '../db/database';
import type { RangeBounds } from '../db/filters';
import { appointments, participants } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';

// Literals, not parameters: PostgreSQL matches partial indexes against the text of a condition.
export const IS_ASSIGNED = sql`${participants.state} = 'assigned'`;
export const IS_UNFINISHED_APPOINTMENT = sql`
  ${appointments.status} in ('planned', 'in_progress') and ${appointments.deletedAt} is null`;

export const AWAITS_REVIEW = sql`${appointments.awaitsReview} and ${appointments.deletedAt} is null`;

/**
 * A phone chose its client and address, and no manager has reviewed or edited it since. A restored
 * appointment with no author is never up for review.
 */
export const IS_UNCHECKED = sql`(${appointments.awaitsReview}
  or (${appointments.recoveredAt} is not null and ${appointments.authorId} is null
    and ${appointments.revision} = 1))`;

/** Only an assignment copies the appointment's times. A linked activity leaves them null. */
export const WAS_EVER_ASSIGNED = sql`${participants.startsAt} is not null`;

export function filterOverdueAppointments(now: string | Placeholder): SQL {
  return sql`${IS_UNFINISHED_APPOINTMENT} and ${appointments.endsAt} < ${now}`;
}

/** Equivalent to comparing `EFFECTIVE_CLIENT_ID` with `clientId`, in a form that indexes serve. */
export async function filterByClient(tx: Transaction, clientId: string): Promise<SQL | undefined> {
  // Read first, because for a subquery the planner assumes ten projects and their whole history.
  const rows = await tx
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.clientId, clientId));
  const projectIds = rows.map(({ id }) => id);
  const inheritsClient = and(
    isNull(appointments.clientId),
    eq(appointments.clientName, ''),
    inArray(appointments.projectId, projectIds),
  );
  return or(eq(appointments.clientId, clientId), inheritsClient);
}

/** Matches the rows of `table` whose time span overlaps the half-open range. */
export function filterByOverlap(
  table: { startsAt: Column; endsAt: Column },
  { from, to }: RangeBounds,
): SQL | undefined {
  const startsBeforeEnd = to === undefined ? undefined : lt(table.startsAt, to);
  if (from === undefined) {
    return startsBeforeEnd;
  }
  // The maximum duration bounds the index scan, so its cost does not grow with history.
  const maxDuration = sql.raw(`interval '${LIMITS.appointmentDays * 24} hours'`);
  const earliestStart = sql`${from}::timestamptz - ${maxDuration}`;
  return and(startsBeforeEnd, gt(table.endsAt, from), gt(table.startsAt, earliestStart));
}
