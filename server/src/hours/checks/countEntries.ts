import { OVERLONG_HOURS } from '@crewdocket/domain/rules/hours/minutes';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';

import { IS_UNFINISHED_APPOINTMENT } from '../../appointments/filters';
import { formatIsoInstant } from '../../db/json';
import { appointments } from '../../db/schema/appointments';
import { timeEntries } from '../../db/schema/timeEntries';

/**
 * The entries of any period that wait for a manager: flagged ones and clocks left running. It reads
 * only those rows and the running clocks, so it is cheap enough for the dashboard.
 */
function selectEntriesToCheck(now: Placeholder): SQL {
  const maxDuration = sql.raw(`interval '${OVERLONG_HOURS} hours'`);
  const flagged = sql`select ${timeEntries.startedAt} from ${timeEntries}
    where ${timeEntries.flag} is not null and ${timeEntries.stoppedAt} is not null`;
  const leftRunning = sql`select ${timeEntries.startedAt} from ${timeEntries}
    where ${timeEntries.stoppedAt} is null and (
      ${timeEntries.startedAt} < ${now}::timestamptz - ${maxDuration} or not (
        select ${IS_UNFINISHED_APPOINTMENT} from ${appointments}
        where ${appointments.id} = ${timeEntries.appointmentId}
      )
    )`;
  return sql`(${flagged} union all ${leftRunning}) as entries`;
}

export function countEntriesToCheck(now: Placeholder): SQL<number> {
  return sql`(select count(*) from ${selectEntriesToCheck(now)})`.mapWith(Number);
}

export function selectFirstStartToCheck(now: Placeholder): SQL<string | null> {
  return sql`(select ${formatIsoInstant(sql`min(started_at)`)} from ${selectEntriesToCheck(now)})`;
}
