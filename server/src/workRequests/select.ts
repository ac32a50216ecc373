// The one definition of how a WorkRequest is read from its tables.
import {
  appointmentLinkSchema,
  followUpNoteSchema,
  syncedReturnVisitSchema,
  workRequestSchema,
  type FollowUpNote,
} from '@crewdocket/domain/schemas/workRequest';
import { and, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { buildJsonObject, prerenderSql } from '../db/json';
import { appointments, participants } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { followUpNotes, workRequests } from '../db/schema/workRequests';
import { selectDisplayName } from '../work/assignees';

// A literal, not a parameter: PostgreSQL matches partial indexes against the text of a condition.
export const IS_OPEN_REQUEST = sql`${workRequests.status} = 'open'`;

/** True for an appointment that went back to its request. */
export const IS_POSTPONED = sql`(${appointments.status} = 'cancelled' and (
  select true from ${workRequests}
  where ${workRequests.appointmentId} = ${appointments.id} and ${IS_OPEN_REQUEST}
) is not null)`;

const IS_OWN_NOTE = eq(followUpNotes.workRequestId, workRequests.id);

/** Matches the requests that have a note, which must meet `condition` if that is given. */
export function filterByNote(condition?: SQL): SQL {
  return sql`((
    select true from ${followUpNotes} where ${and(IS_OWN_NOTE, condition)} limit 1
  ) is not null)`;
}

const LAST_NO_ACCESS_AT = sql`(
  select coalesce(max(${followUpNotes.createdAt}), '-infinity') from ${followUpNotes}
  where ${IS_OWN_NOTE} and ${followUpNotes.reason} = 'no_access'
)`;

const LAST_WORK_AT = sql`greatest(
  (select max(${participants.firstStartedAt}) from ${participants}
    where ${participants.appointmentId} = ${appointments.id}),
  (select max(${reports.submittedAt}) filter (where ${reports.voidedAt} is null) from ${reports}
    where ${reports.appointmentId} = ${appointments.id})
)`;

const HAS_LATE_WORK = sql<boolean>`(
  select ${appointments.status} = 'cancelled' and ${LAST_WORK_AT} > ${LAST_NO_ACCESS_AT}
  from ${appointments}
  where ${appointments.id} = case
    when ${workRequests.appointmentId} is null then ${workRequests.sourceAppointmentId}
    else ${workRequests.appointmentId}
  end
) is true`;

function selectAppointmentLink(id: Column) {
  const source = sql`${appointments}
    where ${appointments.id} = ${id} and ${appointments.deletedAt} is null`;
  return buildJsonObject(appointmentLinkSchema, getTableColumns(appointments), source);
}

const NOTE_JSON = buildJsonObject(followUpNoteSchema, {
  ...getTableColumns(followUpNotes),
  authorName: selectDisplayName(followUpNotes.authorId),
});

export const WORK_REQUEST_FIELDS = {
  ...getTableColumns(workRequests),
  client: sql<string>`coalesce(nullif(${workRequests.clientName}, ''), ${projects.client}, '')`,
  sourceAppointment: selectAppointmentLink(workRequests.sourceAppointmentId),
  appointment: selectAppointmentLink(workRequests.appointmentId),
  hasLateWork: HAS_LATE_WORK,
  followUpNotes: sql<FollowUpNote[]>`array(
    select ${NOTE_JSON} from ${followUpNotes}
    where ${IS_OWN_NOTE}
    order by ${followUpNotes.createdAt}, ${followUpNotes.id}
  )`,
};

export const WORK_REQUEST_JSON = prerenderSql(
  buildJsonObject(workRequestSchema, WORK_REQUEST_FIELDS),
);

export const RETURN_VISIT_ID = sql<string>`${workRequests.appointmentId}`;
export const RETURN_VISIT_JSON = prerenderSql(
  buildJsonObject(syncedReturnVisitSchema, { ...WORK_REQUEST_FIELDS, id: RETURN_VISIT_ID }),
);

/** Includes booked and deleted requests unless the caller filters them. */
export function selectWorkRequests<Item>(tx: Transaction, item: SQL<Item>) {
  return tx
    .select({ item })
    .from(workRequests)
    .leftJoin(projects, eq(projects.id, workRequests.projectId));
}
