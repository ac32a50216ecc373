// Which attachments an appointment or a request shows, and which of them a phone may read.
import { LIMITS } from '@crewdocket/domain/limits';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { selectAppointmentsWithOverdue, type AgendaScope } from '../agenda/queries';
import { IS_UNCHECKED, IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import { EFFECTIVE_CLIENT_ID } from '../appointments/select';
import type { Transaction } from '../db/database';
import { aliasRecords } from '../db/recordQuery';
import { appointments } from '../db/schema/appointments';
import { attachments } from '../db/schema/attachments';
import { projects } from '../db/schema/projects';
import { workRequests } from '../db/schema/workRequests';
import type { Placeholders } from '../db/statement';

// Unlike EXISTS, an ordered read never starts a sequential scan through other companies' rows.
const HAS_ATTACHMENTS = sql`(select id from ${attachments} order by id limit 1) is not null`;

/** Those of an appointment, its series and its request, and likewise of each one before it. */
export function selectInheritedIds(appointmentId: SQLWrapper): SQL {
  return sql`(
    with recursive lineage(id) as (
      select ${appointmentId}
      union
      select (select source_appointment_id from ${workRequests} where appointment_id = lineage.id)
      from lineage where lineage.id is not null
    )
    select shown.id from lineage, lateral (
      select id from ${attachments} where appointment_id = lineage.id
      union all
      select id from ${attachments}
      where series_id = (select series_id from ${appointments} where id = lineage.id)
      union all
      select id from ${attachments}
      where work_request_id = (select id from ${workRequests} where appointment_id = lineage.id)
      offset 0
    ) as shown
    where lineage.id is not null
  )`;
}

/**
 * Requires `projects` to be left-joined on the appointment's project. The client's wait for the
 * office's check, or a former assignee could regain them by creating or restoring an appointment.
 */
export const APPOINTMENT_ATTACHMENT_IDS = sql<string[]>`array(
  select id from ${attachments}
  where client_id = ${EFFECTIVE_CLIENT_ID} and not ${IS_UNCHECKED}
  union ${selectInheritedIds(appointments.id)}
)`;

export const WORK_REQUEST_ATTACHMENT_IDS = sql<string[]>`array(
  select id from ${attachments} where work_request_id = ${workRequests.id}
  union select id from ${attachments} where client_id = ${workRequests.clientId}
  union ${selectInheritedIds(workRequests.appointmentId)}
  union ${selectInheritedIds(workRequests.sourceAppointmentId)}
)`;

/** The pairs of `appointment_id` and `attachment_id` that the user of `scope` may read. */
export function selectReadableAttachments(tx: Transaction, scope: Placeholders<AgendaScope>): SQL {
  const heldIds = sql`select id from ${aliasRecords(selectAppointmentsWithOverdue(tx, scope))}`;
  const accessPeriod = sql.raw(`interval '${LIMITS.attachmentAccessDays} days'`);
  const isRecentlyDone = sql`${appointments.status} = 'done'
    and ${appointments.endsAt} > ${scope.now}::timestamptz - ${accessPeriod}`;
  return sql`
    select ${appointments.id} as appointment_id,
      unnest(${APPOINTMENT_ATTACHMENT_IDS}) as attachment_id
    from ${appointments} left join ${projects} on ${projects.id} = ${appointments.projectId}
    where ${HAS_ATTACHMENTS} and ${appointments.id} = any(array(${heldIds}))
      and ((${IS_UNFINISHED_APPOINTMENT}) or (${isRecentlyDone}))`;
}
