import { LIMITS } from '@crewdocket/domain/limits';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { sql, type SQL } from 'drizzle-orm';

import { appointments } from '../db/schema/appointments';
import type { Placeholders } from '../db/statement';

/** Bounds the end time on both sides, so that the index scan skips all finished history. */
export function filterByToday({ from, to }: Placeholders<TimeRange>): SQL {
  const maxDuration = sql.raw(`interval '${LIMITS.appointmentDays * 24} hours'`);
  return sql`${appointments.endsAt} > ${from}
    and ${appointments.endsAt} < ${to}::timestamptz + ${maxDuration}
    and ${appointments.startsAt} < ${to}
    and ${appointments.deletedAt} is null`;
}

/** Omits the statuses that no appointment has. */
export function countAppointmentsByStatus(today: Placeholders<TimeRange>) {
  const counts = sql`
    select ${appointments.status}, count(*) from ${appointments}
    where ${filterByToday(today)} group by 1`;
  return sql<Partial<Dashboard['appointmentsToday']>>`(
    select coalesce(json_object_agg(status, count), '{}') from (${counts}) as counts
  )`;
}
