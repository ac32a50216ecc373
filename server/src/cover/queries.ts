import { LIMITS } from '@crewdocket/domain/limits';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import { subYears } from 'date-fns/subYears';
import { and, count, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import {
  ACTIVITY_ASSIGNEE_IDS,
  ACTIVITY_JSON,
  IS_OPEN_ACTIVITY,
  selectActivities,
} from '../activities/select';
import { filterByOverlap, IS_ASSIGNED, IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import { APPOINTMENT_ASSIGNEE_IDS, DISPLAYED_CLIENT } from '../appointments/select';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByRange, type RangeBounds } from '../db/filters';
import { activities } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import { devices } from '../db/schema/devices';
import { projects } from '../db/schema/projects';
import { series } from '../db/schema/series';
import { users } from '../db/schema/users';
import { IS_ACTIVE_USER } from '../users/queries';

/** The work of `userId`, or with null everyone's, in a range. */
interface WorkFilter extends RangeBounds {
  userId: string | null;
}

export function listUnfinishedAppointments(tx: Transaction, { userId, ...range }: WorkFilter) {
  const isAssigned =
    userId === null ? undefined : sql`${userId} = any(${APPOINTMENT_ASSIGNEE_IDS})`;
  return tx
    .select({
      id: appointments.id,
      startsAt: appointments.startsAt,
      endsAt: appointments.endsAt,
      seriesId: appointments.seriesId,
      skipClosedDays: series.skipClosedDays,
    })
    .from(appointments)
    .leftJoin(series, eq(series.id, appointments.seriesId))
    .where(and(IS_UNFINISHED_APPOINTMENT, filterByOverlap(appointments, range), isAssigned))
    .orderBy(appointments.startsAt, appointments.id);
}

/** At most one more than a bulk change can hold. */
export async function listOpenActivities(
  tx: Transaction,
  { userId, ...range }: WorkFilter,
): Promise<Activity[]> {
  const isAssigned = userId === null ? undefined : sql`${userId} = any(${ACTIVITY_ASSIGNEE_IDS})`;
  const rows = await selectActivities(tx, ACTIVITY_JSON)
    .where(and(IS_OPEN_ACTIVITY, filterByRange(activities.dueAt, range), isAssigned))
    .orderBy(activities.dueAt, activities.id)
    .limit(LIMITS.bulkItemCount + 1);
  return rows.map(({ item }) => item);
}

/** The people with an approved phone. An office manager is always free, but does no field work. */
export async function listFieldWorkerIds(tx: Transaction): Promise<string[]> {
  const approvedIds = tx
    .select({ id: devices.userId })
    .from(devices)
    .where(eq(devices.status, 'active'));
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(IS_ACTIVE_USER, inArray(users.id, approvedIds)))
    .orderBy(users.displayName, users.id);
  return rows.map(({ id }) => id);
}

/** Who finished work for which of these clients in the last year, most often first. */
export function listFamiliarPeople({ tx, now }: WriteContext, clientNames: string[]) {
  const yearAgo = subYears(now, 1).toISOString();
  return tx
    .select({ client: DISPLAYED_CLIENT, userId: participants.userId })
    .from(appointments)
    .innerJoin(participants, and(eq(participants.appointmentId, appointments.id), IS_ASSIGNED))
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .where(
      and(
        eq(appointments.status, 'done'),
        gt(appointments.startsAt, yearAgo),
        inArray(DISPLAYED_CLIENT, clientNames),
      ),
    )
    .groupBy(DISPLAYED_CLIENT, participants.userId)
    .orderBy(desc(count()), participants.userId);
}
