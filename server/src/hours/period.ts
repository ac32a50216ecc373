import type { TimeRange } from '@crewdocket/domain/schemas/query';
import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';
import { and, gt, isNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { filterByValue } from '../db/filters';
import { appointments } from '../db/schema/appointments';
import { timeEntries } from '../db/schema/timeEntries';

/** Drops the seconds of both times, so that the result agrees with the displayed clock times. */
export function countMinutes(start: SQLWrapper, end: SQLWrapper): SQL<number | null> {
  const duration = sql`date_trunc('minute', ${end}) - date_trunc('minute', ${start})`;
  return sql`(date_part('epoch', ${duration}) / 60)::integer`;
}

/** The part of an entry that lies inside the period. Null while its clock runs. */
export function countMinutesInPeriod({ from, to }: TimeRange): SQL<number | null> {
  const { startedAt, stoppedAt } = timeEntries;
  return countMinutes(
    sql`greatest(${startedAt}, ${from})`,
    // Not least(), which would replace a null end with the end of the period.
    sql`case when ${stoppedAt} > ${to} then ${to} else ${stoppedAt} end`,
  );
}

function filterEntries({ to, userId, projectId }: HoursFilter, endCondition: SQL) {
  return and(
    endCondition,
    lt(timeEntries.startedAt, to),
    filterByValue(timeEntries.userId, userId),
    filterByValue(appointments.projectId, projectId),
  );
}

export function filterStoppedEntries(filter: HoursFilter): SQL | undefined {
  return filterEntries(filter, gt(timeEntries.stoppedAt, filter.from));
}

export function filterRunningEntries(filter: HoursFilter): SQL | undefined {
  return filterEntries(filter, isNull(timeEntries.stoppedAt));
}
