// The one definition of how an Appointment is read from its tables.
import { LIMITS } from '@crewdocket/domain/limits';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import { and, eq, getTableColumns, gt, lt, sql, type Column, type SQL } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { Transaction } from '../db/database';
import type { RangeBounds } from '../db/filters';
import { buildJsonObject, formatIsoInstant } from '../db/json';
import { appointments, participants } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { timeEntries } from '../db/schema/timeEntries';
import { selectDisplayName } from '../work/assignees';

// Literals, not parameters: PostgreSQL matches partial indexes against the text of a condition.
export const IS_ASSIGNED = sql`${participants.state} = 'assigned'`;
export const IS_UNFINISHED_APPOINTMENT = sql`
  ${appointments.status} in ('planned', 'in_progress') and ${appointments.deletedAt} is null`;

// These expressions require `projects` to be left-joined on the appointment's project.
export const DISPLAYED_CLIENT = sql<string>`coalesce(nullif(${appointments.clientName}, ''), ${projects.client}, '')`;
const PROJECT_NAME = sql<string>`coalesce(${projects.name}, '')`;
export const APPOINTMENT_HEADING = sql<Heading>`json_build_object(
  'title', ${appointments.title},
  'client', ${DISPLAYED_CLIENT},
  'address', ${appointments.address},
  'project', ${PROJECT_NAME}
)`;

export const APPOINTMENT_ASSIGNEE_IDS = sql<string[]>`array(
  select ${participants.userId} from ${participants}
  where ${participants.appointmentId} = ${appointments.id} and ${IS_ASSIGNED}
)`;

/**
 * The client record that applies: the project's only when the appointment names no client.
 * Under row-level security, an index can be searched by a CASE expression but not by COALESCE.
 */
export const EFFECTIVE_CLIENT_ID = sql<string | null>`case
  when ${appointments.clientId} is not null then ${appointments.clientId}
  when ${appointments.clientName} = '' then ${projects.clientId}
end`;

/** Equivalent to comparing `EFFECTIVE_CLIENT_ID` with `clientId`, in a form that indexes serve. */
export function filterByClient(clientId: string): SQL {
  const projectIds = sql`select ${projects.id} from ${projects} where ${projects.clientId} = ${clientId}`;
  return sql`(${appointments.clientId} = ${clientId} or (
    ${appointments.clientId} is null and ${appointments.clientName} = ''
      and ${appointments.projectId} = any(array(${projectIds}))
  ))`;
}

function selectAssignees<Assignee>(assigneeJson: SQL<Assignee>): SQL<Assignee[]> {
  return sql`to_json(array(
    select ${assigneeJson} from ${participants}
    where ${participants.appointmentId} = ${appointments.id} and ${IS_ASSIGNED}
    order by ${participants.position}
  ))`;
}

const ASSIGNEE_FIELDS = {
  userId: participants.userId,
  displayName: selectDisplayName(participants.userId),
  seen: participants.seen,
};

const ASSIGNEE_WITH_CLOCK_JSON = buildJsonObject({
  ...ASSIGNEE_FIELDS,
  startedAt: participants.firstStartedAt,
  clockStartedAt: sql<string | null>`(
    select ${formatIsoInstant(timeEntries.startedAt)} from ${timeEntries}
    where ${timeEntries.userId} = ${participants.userId}
      and ${timeEntries.appointmentId} = ${participants.appointmentId}
      and ${timeEntries.stoppedAt} is null
  )`,
});

const SUMMARY_JSON = buildJsonObject({
  ...pick(getTableColumns(appointments), [
    'id',
    'title',
    'address',
    'startsAt',
    'endsAt',
    'status',
    'revision',
  ]),
  projectName: PROJECT_NAME,
  client: DISPLAYED_CLIENT,
  assignees: selectAssignees(buildJsonObject(ASSIGNEE_FIELDS)),
});

// Scalar subqueries, because a join or an EXISTS can be planned as a read of the whole table.
const APPOINTMENT_JSON = buildJsonObject({
  ...omit(getTableColumns(appointments), ['searchText', 'deletedAt']),
  projectName: PROJECT_NAME,
  client: DISPLAYED_CLIENT,
  accessNotes: sql<string>`coalesce(
    (select ${clients.accessNotes} from ${clients} where ${clients.id} = ${EFFECTIVE_CLIENT_ID}), ''
  )`,
  hasReport: sql<boolean>`(
    select count(*) > 0 from ${reports} where ${reports.appointmentId} = ${appointments.id}
  )`,
  assignees: selectAssignees(ASSIGNEE_WITH_CLOCK_JSON),
});

function selectWithProject<Item>(tx: Transaction, item: SQL<Item>) {
  return tx
    .select({ item })
    .from(appointments)
    .leftJoin(projects, eq(projects.id, appointments.projectId));
}

/** Includes deleted appointments unless the caller filters them. Finish with `addAssigneeIds`. */
export function selectAppointments(tx: Transaction) {
  return selectWithProject(tx, APPOINTMENT_JSON);
}

export function selectAppointmentSummaries(tx: Transaction) {
  return selectWithProject(tx, SUMMARY_JSON);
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
