// The one definition of how an Activity is read from its tables.
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { APPOINTMENT_HEADING } from '../appointments/select';
import type { Transaction } from '../db/database';
import { aggregateRows, buildJsonObject } from '../db/json';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { selectDisplayName } from '../work/assignees';

// A literal, not a parameter: PostgreSQL matches partial indexes against the text of a condition.
export const IS_OPEN_ACTIVITY = sql`${activities.status} = 'open' and ${activities.deletedAt} is null`;

export const ACTIVITY_ASSIGNEE_IDS = sql<string[]>`array(
  select ${activityAssignments.userId} from ${activityAssignments}
  where ${activityAssignments.activityId} = ${activities.id}
)`;

const ASSIGNEES = aggregateRows<Activity['assignees']>(sql`
  select ${activityAssignments.userId} as "userId", ${activityAssignments.seen},
    ${selectDisplayName(activityAssignments.userId)} as "displayName"
  from ${activityAssignments}
  where ${activityAssignments.activityId} = ${activities.id}
  order by ${activityAssignments.position}`);

const LINKED_HEADING = sql<Heading | null>`(
  select ${APPOINTMENT_HEADING}
  from ${appointments} left join ${projects} on ${projects.id} = ${appointments.projectId}
  where ${appointments.id} = ${activities.appointmentId} and ${appointments.deletedAt} is null
)`;

const ACTIVITY_JSON = buildJsonObject({
  ...omit(getTableColumns(activities), ['searchText', 'deletedAt']),
  projectName: sql<string>`coalesce(${projects.name}, '')`,
  appointmentHeading: LINKED_HEADING,
  assignees: ASSIGNEES,
});

/** Includes deleted activities unless the caller filters them. Finish with `addAssigneeIds`. */
export function selectActivities(tx: Transaction) {
  return tx
    .select({ item: ACTIVITY_JSON })
    .from(activities)
    .leftJoin(projects, eq(projects.id, activities.projectId));
}
