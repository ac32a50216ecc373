// One user's work in a range: what `GET /agenda` returns and what a phone syncs.
import { LIMITS } from '@crewdocket/domain/limits';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { selectEarlierActivities, selectEarlierAppointments } from './overdueWork';
import { ACTIVITY_JSON, selectActivities } from '../activities/select';
import { filterByOverlap, IS_ASSIGNED } from '../appointments/filters';
import { APPOINTMENT_JSON, selectAppointments } from '../appointments/select';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByRange } from '../db/filters';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import type { Placeholders } from '../db/statement';

export interface AgendaScope extends TimeRange {
  userId: string;
  now: string;
  deletedAfter: string;
}

type Scope = Placeholders<AgendaScope>;

export function getAgendaScope({ actor, now }: RequestContext, range: TimeRange): AgendaScope {
  return {
    userId: actor.userId,
    from: range.from,
    to: range.to,
    now: now.toISOString(),
    deletedAfter: subDays(now, LIMITS.deletionNoticeDays).toISOString(),
  };
}

export function selectUserAppointments(tx: Transaction, scope: Scope) {
  const isOwn = and(eq(participants.userId, scope.userId), IS_ASSIGNED);
  return selectAppointments(tx, APPOINTMENT_JSON)
    .innerJoin(participants, eq(participants.appointmentId, appointments.id))
    .where(and(isOwn, filterByOverlap(participants, scope)))
    .orderBy(participants.startsAt, appointments.id);
}

export function selectUserActivities(tx: Transaction, scope: Scope) {
  const { activityId, userId, dueAt } = activityAssignments;
  return selectActivities(tx, ACTIVITY_JSON)
    .innerJoin(activityAssignments, eq(activityId, activities.id))
    .where(and(eq(userId, scope.userId), filterByRange(dueAt, scope)))
    .orderBy(dueAt, activities.id);
}

export function selectAppointmentsWithOverdue(tx: Transaction, scope: Scope) {
  return unionAll(selectEarlierAppointments(tx, scope), selectUserAppointments(tx, scope));
}

export function selectActivitiesWithOverdue(tx: Transaction, scope: Scope) {
  return unionAll(selectEarlierActivities(tx, scope), selectUserActivities(tx, scope));
}

export function selectDeletedAppointments<Item>(tx: Transaction, scope: Scope, item: SQL<Item>) {
  const { appointmentId, userId, deletedAt } = participants;
  return tx
    .select({ id: appointmentId, item })
    .from(participants)
    .where(and(eq(userId, scope.userId), gt(deletedAt, scope.deletedAfter)));
}
