// The one definition of how an Appointment is read from its tables.
import { LIMITS } from '@crewdocket/domain/limits';
import type { AppointmentAssignee } from '@crewdocket/domain/schemas/appointment';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import { and, eq, getTableColumns, gt, lt, sql, type Column, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Transaction } from '../db/database';
import type { RangeBounds } from '../db/filters';
import { appointments, participants } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { toIsoInstant } from '../db/schema/columns';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';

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

function normalizeAssignees(assignees: AppointmentAssignee[]): AppointmentAssignee[] {
  return assignees.map((assignee) => ({
    ...assignee,
    startedAt: assignee.startedAt && toIsoInstant(assignee.startedAt),
    clockStartedAt: assignee.clockStartedAt && toIsoInstant(assignee.clockStartedAt),
  }));
}

const ASSIGNEES = sql`(
  select coalesce(json_agg(json_build_object(
    'userId', ${participants.userId},
    'displayName', (select ${users.displayName} from ${users} where ${users.id} = ${participants.userId}),
    'seen', ${participants.seen},
    'startedAt', ${participants.firstStartedAt},
    'clockStartedAt', (
      select ${timeEntries.startedAt} from ${timeEntries}
      where ${timeEntries.userId} = ${participants.userId}
        and ${timeEntries.appointmentId} = ${participants.appointmentId}
        and ${timeEntries.stoppedAt} is null
    )
  ) order by ${participants.position}), '[]')
  from ${participants}
  where ${participants.appointmentId} = ${appointments.id} and ${IS_ASSIGNED}
)`.mapWith(normalizeAssignees);

const APPOINTMENT_COLUMNS = {
  ...omit(getTableColumns(appointments), ['searchText', 'deletedAt']),
  projectName: PROJECT_NAME,
  client: DISPLAYED_CLIENT,
  accessNotes: sql<string>`coalesce(${clients.accessNotes}, '')`,
  hasReport: sql<boolean>`exists (select from ${reports} where ${reports.appointmentId} = ${appointments.id})`,
  assignees: ASSIGNEES,
};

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

/** Includes deleted appointments unless the caller filters them. Map rows with `addAssigneeIds`. */
export function selectAppointments(tx: Transaction) {
  return tx
    .select(APPOINTMENT_COLUMNS)
    .from(appointments)
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .leftJoin(clients, eq(clients.id, EFFECTIVE_CLIENT_ID));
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
