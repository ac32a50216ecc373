// The one definition of how an Activity is read from its tables.
import {
  activitySchema,
  linkedAppointmentStateSchema,
  type Activity,
} from '@crewdocket/domain/schemas/activity';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import { assigneeSchema } from '@crewdocket/domain/schemas/work';
import { eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';

import { APPOINTMENT_HEADING } from '../appointments/select';
import type { Transaction } from '../db/database';
import { buildJsonObject, prerenderSql } from '../db/json';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { getAssigneeFields, selectAssignees } from '../work/assignees';

// A literal, not a parameter: PostgreSQL matches partial indexes against the text of a condition.
export const IS_OPEN_ACTIVITY = sql`${activities.status} = 'open' and ${activities.deletedAt} is null`;

const IS_ASSIGNMENT = eq(activityAssignments.activityId, activities.id);

export const ACTIVITY_ASSIGNEE_IDS = sql<string[]>`array(
  select ${activityAssignments.userId} from ${activityAssignments} where ${IS_ASSIGNMENT}
)`;

export function filterOverdueActivities(now: string | Placeholder): SQL {
  return sql`${IS_OPEN_ACTIVITY} and ${activities.dueAt} < ${now}`;
}

const ASSIGNEES = selectAssignees(
  activityAssignments,
  IS_ASSIGNMENT,
  buildJsonObject(assigneeSchema, getAssigneeFields(activityAssignments)),
);

const LINKED_HEADING = sql<Heading | null>`(
  select ${APPOINTMENT_HEADING}
  from ${appointments} left join ${projects} on ${projects.id} = ${appointments.projectId}
  where ${appointments.id} = ${activities.appointmentId} and ${appointments.deletedAt} is null
)`;

const APPOINTMENT_STATE = buildJsonObject(linkedAppointmentStateSchema, {
  ...getTableColumns(appointments),
  isCancelled: sql<boolean>`${appointments.status} = 'cancelled'`,
});

const LINKED_STATE = sql<Activity['appointmentState']>`(
  select ${APPOINTMENT_STATE} from ${appointments}
  where ${appointments.id} = ${activities.appointmentId} and ${appointments.deletedAt} is null
)`;

const FIELDS = {
  ...getTableColumns(activities),
  ...ASSIGNEES.fields,
  projectName: sql<string>`coalesce(${projects.name}, '')`,
  appointmentHeading: LINKED_HEADING,
  appointmentState: LINKED_STATE,
  namedTemplateId: sql<string | null>`(
    select ${appointments.namedTemplateId} from ${appointments}
    where ${appointments.id} = ${activities.appointmentId}
  )`,
};

export const ACTIVITY_JSON = prerenderSql(
  buildJsonObject(activitySchema, FIELDS, ASSIGNEES.source),
);

/** Includes deleted activities unless the caller filters them. */
export function selectActivities<Item>(tx: Transaction, item: SQL<Item>) {
  return tx
    .select({ id: activities.id, item })
    .from(activities)
    .leftJoin(projects, eq(projects.id, activities.projectId));
}
