// The one definition of how an Appointment is read from its tables.
import { LIMITS } from '@crewdocket/domain/limits';
import type { AppointmentAssignee } from '@crewdocket/domain/schemas/appointment';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import { and, eq, getTableColumns, gt, lt, sql, type Column, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Transaction } from '../db/database';
import type { RangeBounds } from '../db/filters';
import { aggregateRows, buildJsonObject, formatIsoInstant } from '../db/json';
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

const ASSIGNEES = aggregateRows<AppointmentAssignee[]>(sql`
  select ${participants.userId} as "userId", ${participants.seen},
    ${selectDisplayName(participants.userId)} as "displayName",
    ${formatIsoInstant(participants.firstStartedAt)} as "startedAt",
    (
      select ${formatIsoInstant(timeEntries.startedAt)} from ${timeEntries}
      where ${timeEntries.userId} = ${participants.userId}
        and ${timeEntries.appointmentId} = ${participants.appointmentId}
        and ${timeEntries.stoppedAt} is null
    ) as "clockStartedAt"
  from ${participants}
  where ${participants.appointmentId} = ${appointments.id} and ${IS_ASSIGNED}
  order by ${participants.position}`);

/** The client record that applies: the project's only when the appointment names no client. */
export const EFFECTIVE_CLIENT_ID = sql<string | null>`coalesce(
  ${appointments.clientId}, case when ${appointments.clientName} = '' then ${projects.clientId} end
)`;

/** Equivalent to comparing `EFFECTIVE_CLIENT_ID` with `clientId`, in a form that indexes serve. */
export function filterByClient(clientId: string): SQL {
  const projectIds = sql`select ${projects.id} from ${projects} where ${projects.clientId} = ${clientId}`;
  return sql`(${appointments.clientId} = ${clientId} or (
    ${appointments.clientId} is null and ${appointments.clientName} = ''
      and ${appointments.projectId} = any(array(${projectIds}))
  ))`;
}

const APPOINTMENT_JSON = buildJsonObject({
  ...omit(getTableColumns(appointments), ['searchText', 'deletedAt']),
  projectName: PROJECT_NAME,
  client: DISPLAYED_CLIENT,
  // A subquery, not a join, so that no query plan reads all of a company's clients.
  accessNotes: sql<string>`coalesce(
    (select ${clients.accessNotes} from ${clients} where ${clients.id} = ${EFFECTIVE_CLIENT_ID}), ''
  )`,
  hasReport: sql<boolean>`exists (select from ${reports} where ${reports.appointmentId} = ${appointments.id})`,
  assignees: ASSIGNEES,
});

/** Includes deleted appointments unless the caller filters them. Finish with `addAssigneeIds`. */
export function selectAppointments(tx: Transaction) {
  return tx
    .select({ item: APPOINTMENT_JSON })
    .from(appointments)
    .leftJoin(projects, eq(projects.id, appointments.projectId));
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
