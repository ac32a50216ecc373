import { LIMITS } from '@crewdocket/domain/limits';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';

import { IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import { APPOINTMENT_ASSIGNEE_IDS, DISPLAYED_CLIENT } from '../appointments/select';
import { aggregateRows, formatIsoInstant } from '../db/json';
import { appointments } from '../db/schema/appointments';
import { devices } from '../db/schema/devices';
import { projects } from '../db/schema/projects';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';
import type { Placeholders } from '../db/statement';
import { IS_ACTIVE_USER } from '../users/queries';

/** Bounds the end time on both sides, so that the index scan skips all finished history. */
function filterByToday({ from, to }: Placeholders<TimeRange>): SQL {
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

/** Each person's appointments of today, and the unfinished one on which their clock runs. */
function selectCandidates(today: Placeholders<TimeRange>): SQL {
  const columns = sql`${appointments.id}, ${appointments.status}, ${appointments.startsAt}, ${appointments.endsAt}`;
  return sql`
    select ${columns}, unnest(${APPOINTMENT_ASSIGNEE_IDS}) as user_id, false as is_clock_running
    from ${appointments}
    where ${filterByToday(today)} and ${appointments.status} <> 'cancelled'
    union all
    select ${columns}, ${timeEntries.userId}, true
    from ${timeEntries} join ${appointments} on ${appointments.id} = ${timeEntries.appointmentId}
    where ${timeEntries.stoppedAt} is null and ${IS_UNFINISHED_APPOINTMENT}`;
}

export function selectTeam(today: Placeholders<TimeRange>, now: Placeholder) {
  const currentAssignments = sql`
    select distinct on (user_id) user_id, id from (${selectCandidates(today)}) as candidate
    order by user_id, is_clock_running desc,
      case when status <> 'done' and ends_at > ${now} then starts_at end nulls last,
      status = 'done', starts_at desc`;
  const appointment = sql`
    select json_build_object(
      'id', ${appointments.id},
      'title', ${appointments.title},
      'client', ${DISPLAYED_CLIENT},
      'startsAt', ${formatIsoInstant(appointments.startsAt)},
      'endsAt', ${formatIsoInstant(appointments.endsAt)},
      'status', ${appointments.status}
    )
    from ${appointments} left join ${projects} on ${projects.id} = ${appointments.projectId}
    where ${appointments.id} = assignment.id`;
  const ownersOfActiveDevices = sql`
    select ${devices.userId} from ${devices} where ${devices.status} = 'active'`;

  return aggregateRows<Dashboard['team']>(sql`
    select ${users.id}, ${users.displayName} as "displayName", (${appointment}) as appointment
    from ${users} left join (${currentAssignments}) as assignment on assignment.user_id = ${users.id}
    where ${IS_ACTIVE_USER} and (assignment.id is not null or ${users.id} in (${ownersOfActiveDevices}))
    order by assignment.id is null, ${users.displayName}`);
}
