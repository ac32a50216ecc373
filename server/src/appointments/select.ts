// The one definition of how an Appointment is read from its tables.
import {
  appointmentAssigneeSchema,
  appointmentSchema,
  appointmentSummarySchema,
} from '@crewdocket/domain/schemas/appointment';
import type { Heading } from '@crewdocket/domain/schemas/heading';
import { assigneeSchema } from '@crewdocket/domain/schemas/work';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { IS_ASSIGNED } from './filters';
import type { Transaction } from '../db/database';
import { buildJsonObject, formatIsoInstant, prerenderSql } from '../db/json';
import { appointments, participants } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { timeEntries } from '../db/schema/timeEntries';
import { getAssigneeFields, selectAssignees } from '../work/assignees';

// These expressions require `projects` to be left-joined on the appointment's project.
export const DISPLAYED_CLIENT = sql<string>`coalesce(nullif(${appointments.clientName}, ''), ${projects.client}, '')`;
const PROJECT_NAME = sql<string>`coalesce(${projects.name}, '')`;
export const APPOINTMENT_HEADING = sql<Heading>`json_build_object(
  'title', ${appointments.title},
  'client', ${DISPLAYED_CLIENT},
  'address', ${appointments.address},
  'project', ${PROJECT_NAME}
)`;

const IS_ASSIGNMENT = sql`${participants.appointmentId} = ${appointments.id} and ${IS_ASSIGNED}`;

export const APPOINTMENT_ASSIGNEE_IDS = sql<string[]>`array(
  select ${participants.userId} from ${participants} where ${IS_ASSIGNMENT}
)`;

/**
 * The client record that applies: the project's only when the appointment names no client.
 * Under row-level security, an index can be searched by a CASE expression but not by COALESCE.
 */
export const EFFECTIVE_CLIENT_ID = sql<string | null>`case
  when ${appointments.clientId} is not null then ${appointments.clientId}
  when ${appointments.clientName} = '' then ${projects.clientId}
end`;

const CLOCK_STARTED_AT = sql<string | null>`(
  select ${formatIsoInstant(timeEntries.startedAt)} from ${timeEntries}
  where ${timeEntries.userId} = ${participants.userId}
    and ${timeEntries.appointmentId} = ${participants.appointmentId}
    and ${timeEntries.stoppedAt} is null and ${timeEntries.kind} = 'work'
)`;

// Scalar subqueries, because a join or an EXISTS can be planned as a read of the whole table.
const FIELDS = {
  ...getTableColumns(appointments),
  projectName: PROJECT_NAME,
  client: DISPLAYED_CLIENT,
  accessNotes: sql<string>`coalesce(
    (select ${clients.accessNotes} from ${clients} where ${clients.id} = ${EFFECTIVE_CLIENT_ID}), ''
  )`,
  hasReport: sql<boolean>`(
    select true from ${reports}
    where ${reports.appointmentId} = ${appointments.id} and ${reports.voidedAt} is null limit 1
  ) is not null`,
};

const ASSIGNEE_FIELDS = {
  ...getAssigneeFields(participants),
  startedAt: participants.firstStartedAt,
  clockStartedAt: CLOCK_STARTED_AT,
};

function buildAppointmentJson() {
  const assignee = buildJsonObject(appointmentAssigneeSchema, ASSIGNEE_FIELDS);
  const { source, fields } = selectAssignees(participants, IS_ASSIGNMENT, assignee);
  return buildJsonObject(appointmentSchema, { ...FIELDS, ...fields }, source);
}

function buildSummaryJson() {
  const assignee = buildJsonObject(assigneeSchema, ASSIGNEE_FIELDS);
  const { source, fields } = selectAssignees(participants, IS_ASSIGNMENT, assignee);
  return buildJsonObject(appointmentSummarySchema, { ...FIELDS, ...fields }, source);
}

export const APPOINTMENT_JSON = prerenderSql(buildAppointmentJson());
export const APPOINTMENT_SUMMARY_JSON = prerenderSql(buildSummaryJson());

/** Includes deleted appointments unless the caller filters them. */
export function selectAppointments<Item>(tx: Transaction, item: SQL<Item>) {
  return tx
    .select({ id: appointments.id, item })
    .from(appointments)
    .leftJoin(projects, eq(projects.id, appointments.projectId));
}
