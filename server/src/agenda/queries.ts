import { LIMITS } from '@crewdocket/domain/limits';
import type { Agenda, AgendaQuery, CompanySchedule } from '@crewdocket/domain/schemas/agenda';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { unionBy } from 'es-toolkit';

import { listActivities } from '../activities/queries';
import { selectActivities } from '../activities/select';
import { listAppointments } from '../appointments/queries';
import {
  filterByOverlap,
  IS_ASSIGNED,
  selectAppointments,
  selectAppointmentSummaries,
} from '../appointments/select';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByRange } from '../db/filters';
import { aggregateValues } from '../db/json';
import { requireRow } from '../db/rows';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import { companies } from '../db/schema/companies';
import { defineStatement, type Placeholders } from '../db/statement';
import { addAssigneeIds } from '../work/assignees';

interface UserRange extends TimeRange {
  userId: string;
}

const selectAgenda = defineStatement((tx, range: Placeholders<UserRange>) => {
  const { userId } = range;
  const userAppointments = selectAppointments(tx)
    .innerJoin(participants, eq(participants.appointmentId, appointments.id))
    .where(and(eq(participants.userId, userId), IS_ASSIGNED, filterByOverlap(participants, range)))
    .orderBy(participants.startsAt, appointments.id);
  const userActivities = selectActivities(tx)
    .innerJoin(activityAssignments, eq(activityAssignments.activityId, activities.id))
    .where(
      and(eq(activityAssignments.userId, userId), filterByRange(activityAssignments.dueAt, range)),
    )
    .orderBy(activityAssignments.dueAt, activities.id);
  const deletedIds = tx
    .select({ id: participants.appointmentId })
    .from(participants)
    .where(and(eq(participants.userId, userId), sql`${participants.state} = 'deleted'`));

  return tx
    .select({
      appointments: aggregateValues(userAppointments),
      activities: aggregateValues(userActivities),
      deletedAppointmentIds: aggregateValues(deletedIds),
    })
    .from(companies);
});

const selectSchedule = defineStatement((tx, range: Placeholders<TimeRange>) => {
  const companyAppointments = selectAppointmentSummaries(tx)
    .where(and(filterByOverlap(appointments, range), isNull(appointments.deletedAt)))
    .orderBy(appointments.startsAt, appointments.id);
  const companyActivities = selectActivities(tx)
    .where(and(filterByRange(activities.dueAt, range), isNull(activities.deletedAt)))
    .orderBy(activities.dueAt, activities.id);

  return tx
    .select({
      appointments: aggregateValues(companyAppointments),
      activities: aggregateValues(companyActivities),
    })
    .from(companies);
});

async function prependOverdueWork(
  context: RequestContext,
  agenda: Agenda,
  before: string,
): Promise<Agenda> {
  const query = {
    assigneeId: context.actor.userId,
    overdue: true,
    to: before,
    order: 'desc',
    limit: LIMITS.pageRowCount,
  } as const;
  const overdueAppointments = await listAppointments(context, query);
  const overdueActivities = await listActivities(context, query);
  return {
    ...agenda,
    // An appointment that spans `before` is in both lists.
    appointments: unionBy(overdueAppointments.items.reverse(), agenda.appointments, ({ id }) => id),
    activities: [...overdueActivities.items.reverse(), ...agenda.activities],
  };
}

export async function getAgenda(
  context: RequestContext,
  { from, to, includeOverdue }: AgendaQuery,
): Promise<Agenda> {
  const { tx, actor } = context;
  const row = requireRow(await selectAgenda(tx, { userId: actor.userId, from, to }));
  const agenda = {
    appointments: row.appointments.map(addAssigneeIds),
    activities: row.activities.map(addAssigneeIds),
    deletedAppointmentIds: row.deletedAppointmentIds,
  };
  return includeOverdue ? prependOverdueWork(context, agenda, from) : agenda;
}

export async function getSchedule(tx: Transaction, range: TimeRange): Promise<CompanySchedule> {
  const row = requireRow(await selectSchedule(tx, range));
  return {
    appointments: row.appointments.map(addAssigneeIds),
    activities: row.activities.map(addAssigneeIds),
  };
}
