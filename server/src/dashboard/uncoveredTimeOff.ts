import { LIMITS } from '@crewdocket/domain/limits';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Attention } from '@crewdocket/domain/schemas/attention';
import { sql } from 'drizzle-orm';

import { IS_ASSIGNED, IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import type { WriteContext } from '../context';
import { appointments, participants } from '../db/schema/appointments';
import { users } from '../db/schema/users';
import { defineRawStatement } from '../db/statement';
import { listAbsences } from '../timeOff/queries';
import { IS_ACTIVE_USER } from '../users/queries';

type UncoveredTimeOff = Attention['uncoveredTimeOff'][number];

// Bounds the index scan, so that its cost does not grow with history. Under row-level security, a
// difference does that only as a subquery of its own.
const MAX_DURATION = sql.raw(`interval '${LIMITS.appointmentDays * 24} hours'`);

const selectUncovered = defineRawStatement<{ absencesJson: string; now: string }, UncoveredTimeOff>(
  ({ absencesJson, now }) => sql`
    select absence."timeOff", ${users.displayName} as "displayName", hits."appointmentCount"
    from json_to_recordset(${absencesJson})
        as absence("timeOff" json, "userId" uuid, "startsAt" timestamptz, "endsAt" timestamptz)
      join ${users} on ${users.id} = absence."userId" and ${IS_ACTIVE_USER},
      lateral (
        select count(*)::integer as "appointmentCount" from ${participants}
        where ${participants.userId} = absence."userId" and ${IS_ASSIGNED}
          and ${participants.startsAt} > (select absence."startsAt" - ${MAX_DURATION})
          and ${participants.startsAt} < absence."endsAt"
          and ${participants.endsAt} > absence."startsAt" and ${participants.endsAt} > ${now}
          and (
            select ${IS_UNFINISHED_APPOINTMENT} from ${appointments}
            where ${appointments.id} = ${participants.appointmentId}
          )
      ) as hits
    where absence."endsAt" > ${now} and hits."appointmentCount" > 0
    order by absence."startsAt"`,
);

/** Closures are left out, because work on a closed day can be intended. */
export async function listUncoveredTimeOff(
  { tx, now }: WriteContext,
  timeZone: string,
): Promise<UncoveredTimeOff[]> {
  const absences = await listAbsences(tx, { firstDate: toCalendarDate(now, timeZone) }, timeZone);
  return selectUncovered(tx, { absencesJson: JSON.stringify(absences), now: now.toISOString() });
}
