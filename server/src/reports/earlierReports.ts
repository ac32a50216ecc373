import { LIMITS } from '@crewdocket/domain/limits';
import { earlierReportSchema } from '@crewdocket/domain/schemas/earlierReport';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { SITE_KEY } from './filing';
import { selectAppointmentsWithOverdue, type AgendaScope } from '../agenda/queries';
import { IS_UNCHECKED, IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import type { Transaction } from '../db/database';
import { buildJsonObject, formatIsoInstant } from '../db/json';
import { aliasRecords } from '../db/recordQuery';
import { appointments } from '../db/schema/appointments';
import { companies } from '../db/schema/companies';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import { templates } from '../db/schema/templates';
import { users } from '../db/schema/users';
import type { Placeholders } from '../db/statement';

type Scope = Placeholders<AgendaScope>;

const CURRENT_VALUES = sql`coalesce(${reports.correctedValues}, ${reports.values})`;

const FIELDS = sql`json_array_elements(
  (select ${templates.fields} from ${templates} where ${templates.id} = ${reports.templateId})
) as field`;
const IS_SHARED = sql`field ->> 'kind' not in ('signature', 'photo')`;

const EARLIER_REPORT_JSON = buildJsonObject(earlierReportSchema, {
  ...getTableColumns(reports),
  title: sql<string>`${reports.heading} ->> 'title'`,
  fields: sql<TemplateField[]>`array(
    select field from ${FIELDS} where field ->> 'kind' = 'section'
      or (${IS_SHARED} and field ->> 'key' = any(array(select json_object_keys(${CURRENT_VALUES}))))
  )`,
  values: sql<ReportValues>`coalesce((
    select json_object_agg(key, value) from json_each(${CURRENT_VALUES})
    where key = any(array(select field ->> 'key' from ${FIELDS} where ${IS_SHARED}))
  ), '{}')`,
  appointmentIds: sql<string[]>`needed.appointment_ids`,
  neededAt: formatIsoInstant(sql`needed.needed_at`),
});

/** Everything in the record that can change. A sync hashes this, and so parses no answers. */
const FINGERPRINT = sql<string>`concat_ws(' ', ${reports.id}, ${reports.revision},
  ${reports.correctedAt}, needed.appointment_ids, needed.needed_at)`;

/** The user's unfinished appointments that are nearest in time. None unless the company opts in. */
function selectOpenWork(tx: Transaction, scope: Scope): SQL {
  const { id, startsAt, endsAt } = appointments;
  const heldIds = sql`select id from ${aliasRecords(selectAppointmentsWithOverdue(tx, scope))}`;
  const now = sql`${scope.now}::timestamptz`;
  // Otherwise an employee could read any site's reports by typing its name and address.
  const isSiteTrusted = sql`(not ${IS_UNCHECKED}
    or (select ${users.role} = 'manager' from ${users} where ${users.id} = ${scope.userId}))`;
  return sql`
    select ${id}, ${startsAt}, ${SITE_KEY} as site_key
    from ${appointments} left join ${projects} on ${projects.id} = ${appointments.projectId}
    where (select ${companies.sharesEarlierReports} from ${companies})
      and ${id} = any(array(${heldIds})) and ${IS_UNFINISHED_APPOINTMENT} and ${isSiteTrusted}
    order by greatest(${startsAt} - ${now}, ${now} - ${endsAt}), ${id}
    limit ${sql.raw(String(LIMITS.earlierReportAppointmentCount))}`;
}

/** The only way in which a phone reads a colleague's report. */
export function selectEarlierReports(tx: Transaction, scope: Scope) {
  const neededReports = sql`(
    select earlier.id, min(open_work.starts_at) as needed_at,
      array_agg(open_work.id order by open_work.id) as appointment_ids
    from (${selectOpenWork(tx, scope)}) as open_work, lateral (
      select ${reports.id} from ${reports}
      where ${reports.siteKey} = open_work.site_key
        and ${reports.appointmentId} <> open_work.id and ${reports.voidedAt} is null
      order by ${reports.submittedAt} desc, ${reports.number} desc
      limit ${sql.raw(String(LIMITS.earlierReportCount))}
    ) as earlier
    group by earlier.id
  ) as needed`;

  return tx
    .select({
      id: reports.id,
      item: EARLIER_REPORT_JSON,
      fingerprint: FINGERPRINT.as('fingerprint'),
    })
    .from(reports)
    .innerJoin(neededReports, eq(reports.id, sql`needed.id`));
}
