import { LIMITS } from '@crewdocket/domain/limits';
import { agendaSchema, type Agenda, type AgendaQuery } from '@crewdocket/domain/schemas/agenda';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt } from 'drizzle-orm';

import { selectEarlierActivities, selectEarlierAppointments } from './overdueWork';
import { ACTIVITY_JSON, selectActivities } from '../activities/select';
import { filterByOverlap, IS_ASSIGNED } from '../appointments/filters';
import { APPOINTMENT_JSON, selectAppointments } from '../appointments/select';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByRange } from '../db/filters';
import { aggregateValues, buildJsonObject } from '../db/json';
import { defineJsonStatement, type JsonText } from '../db/jsonText';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import type { Placeholders } from '../db/statement';

interface AgendaValues extends TimeRange {
  userId: string;
  now: string;
  deletedAfter: string;
}

function selectUserAppointments(tx: Transaction, values: Placeholders<AgendaValues>) {
  const isOwn = and(eq(participants.userId, values.userId), IS_ASSIGNED);
  return selectAppointments(tx, APPOINTMENT_JSON)
    .innerJoin(participants, eq(participants.appointmentId, appointments.id))
    .where(and(isOwn, filterByOverlap(participants, values)))
    .orderBy(participants.startsAt, appointments.id);
}

function selectUserActivities(tx: Transaction, values: Placeholders<AgendaValues>) {
  const { activityId, userId, dueAt } = activityAssignments;
  return selectActivities(tx, ACTIVITY_JSON)
    .innerJoin(activityAssignments, eq(activityId, activities.id))
    .where(and(eq(userId, values.userId), filterByRange(dueAt, values)))
    .orderBy(dueAt, activities.id);
}

function selectDeletedIds(tx: Transaction, { userId, deletedAfter }: Placeholders<AgendaValues>) {
  return tx
    .select({ id: participants.appointmentId })
    .from(participants)
    .where(and(eq(participants.userId, userId), gt(participants.deletedAt, deletedAfter)));
}

function defineAgendaStatement({ includeOverdue }: { includeOverdue: boolean }) {
  return defineJsonStatement((tx, values: Placeholders<AgendaValues>) => {
    const earlierAppointments = includeOverdue ? [selectEarlierAppointments(tx, values)] : [];
    const earlierActivities = includeOverdue ? [selectEarlierActivities(tx, values)] : [];
    return buildJsonObject(agendaSchema, {
      appointments: aggregateValues([...earlierAppointments, selectUserAppointments(tx, values)]),
      activities: aggregateValues([...earlierActivities, selectUserActivities(tx, values)]),
      deletedAppointmentIds: aggregateValues([selectDeletedIds(tx, values)]),
    });
  });
}

const selectAgenda = defineAgendaStatement({ includeOverdue: false });
const selectAgendaWithOverdue = defineAgendaStatement({ includeOverdue: true });

export function getAgenda(
  { tx, actor, now }: RequestContext,
  { from, to, includeOverdue }: AgendaQuery,
): Promise<JsonText<Agenda>> {
  const runStatement = includeOverdue ? selectAgendaWithOverdue : selectAgenda;
  return runStatement(tx, {
    userId: actor.userId,
    from,
    to,
    now: now.toISOString(),
    deletedAfter: subDays(now, LIMITS.deletionNoticeDays).toISOString(),
  });
}
