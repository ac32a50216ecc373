import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';
import { and, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';

import { filterByValue } from '../db/filters';
import { appointments } from '../db/schema/appointments';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';

/** Hours keep the name of someone who has deleted their account. */
export const PERSON_NAME = sql<string>`coalesce(${users.payrollName}, ${users.displayName})`;

const PROJECT_ID = sql`(
  select ${appointments.projectId} from ${appointments}
  where ${appointments.id} = ${timeEntries.appointmentId}
)`;

/**
 * The counted minutes of an entry that lie inside the period, or null while its clock runs. As in
 * the domain's `countMinutes`, the seconds of both times are dropped.
 */
export function countMinutesInPeriod(period: Record<'from' | 'to', string | SQL>) {
  const start = sql`date_trunc('minute', greatest(${timeEntries.startedAt}, ${period.from}))`;
  const end = sql`date_trunc('minute', least(${timeEntries.stoppedAt}, ${period.to}))`;
  return sql<number | null>`case ${timeEntries.state}
    when 'counted' then (date_part('epoch', ${end} - ${start}) / 60)::integer
    when 'running' then null
    else 0
  end`;
}

function filterEntries({ to, userId, projectId }: HoursFilter, endCondition: SQL) {
  return and(
    endCondition,
    lt(timeEntries.startedAt, to),
    filterByValue(timeEntries.userId, userId),
    projectId === undefined ? undefined : eq(PROJECT_ID, projectId),
  );
}

export function filterStoppedEntries(filter: HoursFilter): SQL | undefined {
  return filterEntries(filter, gt(timeEntries.stoppedAt, filter.from));
}

export function filterRunningEntries(filter: HoursFilter): SQL | undefined {
  return filterEntries(filter, isNull(timeEntries.stoppedAt));
}
