import { LIMITS } from '@crewdocket/domain/limits';
import type { LocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import { sql, type SQL } from 'drizzle-orm';

import { filterByToday } from './today';
import { IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import { APPOINTMENT_ASSIGNEE_IDS, DISPLAYED_CLIENT } from '../appointments/select';
import { aggregateRows, formatIsoInstant } from '../db/json';
import { appointments, participants } from '../db/schema/appointments';
import { devices } from '../db/schema/devices';
import { projects } from '../db/schema/projects';
import { timeEntries } from '../db/schema/timeEntries';
import { timeOff } from '../db/schema/timeOff';
import { users } from '../db/schema/users';
import type { Placeholders } from '../db/statement';
import { IS_ACTIVE_USER } from '../users/queries';

/** `from` and `to` bound today. `date` and `time` are `now` in the company's time zone. */
export interface TeamValues extends TimeRange, LocalDateTime {
  now: string;
}

const APPOINTMENT = sql`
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

function selectAwayUserIds({ date, time }: Placeholders<LocalDateTime>): SQL {
  const { userId, firstDate, lastDate, startTime, endTime, deletedAt } = timeOff;
  return sql`
    select ${userId} from ${timeOff}
    where ${deletedAt} is null
      and ${firstDate} >= ${date}::date - ${sql.raw(String(LIMITS.timeOffDays))}
      and (${firstDate}, coalesce(${startTime}, '00:00')) <= (${date}::date, ${time}::text)
      and (${lastDate}, coalesce(${endTime}, '24:00')) > (${date}::date, ${time}::text)`;
}

/** An appointment's status is shared, so it does not say what each of its assignees is doing. */
function selectOwnState(values: Placeholders<TeamValues>): SQL {
  const clockKind = sql`(
    select ${timeEntries.kind} from ${timeEntries}
    where ${timeEntries.userId} = ${users.id} and ${timeEntries.stoppedAt} is null
  )`;
  const hasStarted = sql`(
    select ${participants.firstStartedAt} is not null from ${participants}
    where ${participants.appointmentId} = assignment.id and ${participants.userId} = ${users.id}
  )`;
  return sql`case
    when assignment.is_clock_running and ${clockKind} = 'travel' then 'travelling'
    when assignment.is_clock_running then 'in_progress'
    when ${clockKind} = 'other' then 'other_work'
    when ${users.id} in (${selectAwayUserIds(values)}) then 'away'
    when assignment.id is null then null
    when assignment.status = 'done' then 'done'
    when assignment.ends_at < ${values.now} then 'overdue'
    when ${hasStarted} then 'paused'
    when assignment.status = 'in_progress' or assignment.starts_at < ${values.now} then 'not_started'
    else 'planned'
  end`;
}

export function selectTeam(values: Placeholders<TeamValues>) {
  const currentAssignments = sql`
    select distinct on (user_id) * from (${selectCandidates(values)}) as candidate
    order by user_id, is_clock_running desc,
      case when status <> 'done' and ends_at > ${values.now} then starts_at end nulls last,
      status = 'done', starts_at desc`;
  const ownersOfActiveDevices = sql`
    select ${devices.userId} from ${devices} where ${devices.status} = 'active'`;

  return aggregateRows<Dashboard['team']>(sql`
    select ${users.id}, ${users.displayName} as "displayName", (${APPOINTMENT}) as appointment,
      ${selectOwnState(values)} as state
    from ${users} left join (${currentAssignments}) as assignment on assignment.user_id = ${users.id}
    where ${IS_ACTIVE_USER} and (assignment.id is not null or ${users.id} in (${ownersOfActiveDevices}))
    order by assignment.id is null, ${users.displayName}`);
}
