import type { TimeOnSite } from '@crewdocket/domain/schemas/reportDetails';
import { sql } from 'drizzle-orm';

import { formatIsoInstant } from '../db/json';
import { appointments } from '../db/schema/appointments';
import { reports } from '../db/schema/reports';
import { timeEntries } from '../db/schema/timeEntries';

const { startedAt, stoppedAt } = timeEntries;

const PRECEDES_REPORT = sql`${timeEntries.appointmentId} = ${reports.appointmentId}
  and ${timeEntries.kind} = 'work' and ${timeEntries.state} not in ('proposed', 'deleted')
  and ${startedAt} < ${reports.submittedAt}`;

/** An appointment of several days has a report for each, so only the latest shift counts. */
const IS_IN_LATEST_SHIFT = sql`${startedAt} > (
  select max(${startedAt}) - interval '12 hours' from ${timeEntries} where ${PRECEDES_REPORT}
)`;

/** Without a clock, a report written after the appointment belongs to its planned day. */
const UNCLOCKED_START = sql`(
  select case when ${reports.submittedAt} > ${appointments.endsAt}
    then ${appointments.startsAt} else ${reports.submittedAt} end
  from ${appointments} where ${appointments.id} = ${reports.appointmentId}
)`;

/** Ends at the submission at the latest, so a clock that was left running does not extend it. */
export const TIME_ON_SITE = sql<TimeOnSite>`(
  select json_build_object(
    'startedAt', ${formatIsoInstant(sql`coalesce(min(${startedAt}), ${UNCLOCKED_START})`)},
    'endedAt', ${formatIsoInstant(sql`max(least(${stoppedAt}, ${reports.submittedAt}))`)}
  )
  from ${timeEntries} where ${PRECEDES_REPORT} and ${IS_IN_LATEST_SHIFT}
)`;
