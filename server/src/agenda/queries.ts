import { LIMITS } from '@crewdocket/domain/limits';
import type { Agenda, AgendaQuery, Schedule } from '@crewdocket/domain/schemas/agenda';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { unionBy } from 'es-toolkit';

import { listActivities } from '../activities/queries';
import { selectActivities } from '../activities/select';
import { listAppointments } from '../appointments/queries';
import { filterByOverlap, IS_ASSIGNED, selectAppointments } from '../appointments/select';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByRange } from '../db/filters';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import { defineStatement, type Placeholders } from '../db/statement';
import { addAssigneeIds } from '../work/assignees';

interface UserRange extends TimeRange {
  userId: string;
}

const selectUserAppointments = defineStatement((tx, range: Placeholders<UserRange>) =>
  selectAppointments(tx)
    .innerJoin(participants, eq(participants.appointmentId, appointments.id))
    .where(
      and(eq(participants.userId, range.userId), IS_ASSIGNED, filterByOverlap(participants, range)),
    )
    .orderBy(participants.startsAt, appointments.id),
);

const selectUserActivities = defineStatement((tx, range: Placeholders<UserRange>) =>
  selectActivities(tx)
    .innerJoin(activityAssignments, eq(activityAssignments.activityId, activities.id))
    .where(
      and(
        eq(activityAssignments.userId, range.userId),
        filterByRange(activityAssignments.dueAt, range),
      ),
    )
    .orderBy(activityAssignments.dueAt, activities.id),
);

const selectDeletedAppointments = defineStatement(
  (tx, { userId }: Placeholders<{ userId: string }>) =>
    tx
      .select({ id: participants.appointmentId })
      .from(participants)
      .where(and(eq(participants.userId, userId), sql`${participants.state} = 'deleted'`)),
);

const selectCompanyAppointments = defineStatement((tx, range: Placeholders<TimeRange>) =>
  selectAppointments(tx)
    .where(and(filterByOverlap(appointments, range), isNull(appointments.deletedAt)))
    .orderBy(appointments.startsAt, appointments.id),
);

const selectCompanyActivities = defineStatement((tx, range: Placeholders<TimeRange>) =>
  selectActivities(tx)
    .where(and(filterByRange(activities.dueAt, range), isNull(activities.deletedAt)))
    .orderBy(activities.dueAt, activities.id),
);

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
  const range = { userId: actor.userId, from, to };
  const appointmentRows = await selectUserAppointments(tx, range);
  const activityRows = await selectUserActivities(tx, range);
  const deletedRows = await selectDeletedAppointments(tx, range);

  const agenda = {
    appointments: appointmentRows.map(addAssigneeIds),
    activities: activityRows.map(addAssigneeIds),
    deletedAppointmentIds: deletedRows.map(({ id }) => id),
  };
  return includeOverdue ? prependOverdueWork(context, agenda, from) : agenda;
}

export async function getSchedule(tx: Transaction, range: TimeRange): Promise<Schedule> {
  const appointmentRows = await selectCompanyAppointments(tx, range);
  const activityRows = await selectCompanyActivities(tx, range);
  return {
    appointments: appointmentRows.map(addAssigneeIds),
    activities: activityRows.map(addAssigneeIds),
  };
}
