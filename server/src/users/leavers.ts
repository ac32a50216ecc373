import type { Leaver } from '@crewdocket/domain/schemas/user';
import { sql } from 'drizzle-orm';

import { IS_ACTIVE_USER } from './queries';
import { ACTIVITY_ASSIGNEE_IDS, IS_OPEN_ACTIVITY } from '../activities/select';
import { IS_ASSIGNED, IS_UNFINISHED_APPOINTMENT } from '../appointments/filters';
import { APPOINTMENT_ASSIGNEE_IDS } from '../appointments/select';
import type { WriteContext } from '../context';
import { formatIsoInstant } from '../db/json';
import { activities } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import { users } from '../db/schema/users';
import { defineRawStatement, type Placeholders } from '../db/statement';

const LEFT_AT = formatIsoInstant(sql`coalesce(${users.deletedAt}, ${users.deactivatedAt})`);

// Past work is found among the unfinished, and future work among the leaver's. Neither set grows
// with the company's history or with the other people's bookings.
const selectLeavers = defineRawStatement<{ now: string }, Leaver>(
  ({ now }: Placeholders<{ now: string }>) => sql`
    with current_work as materialized (
      select unnest(${APPOINTMENT_ASSIGNEE_IDS}) as user_id from ${appointments}
      where ${IS_UNFINISHED_APPOINTMENT} and ${appointments.startsAt} < ${now}
      union all
      select unnest(${ACTIVITY_ASSIGNEE_IDS}) from ${activities} where ${IS_OPEN_ACTIVITY}
    )
    select ${users.id}, ${users.displayName} as "displayName",
      ${users.deletedAt} is not null as "isDeleted", ${LEFT_AT} as "leftAt",
      (select count(*)::integer from current_work where user_id = ${users.id}) + (
        select count(*)::integer from ${participants}
        where ${participants.userId} = ${users.id} and ${participants.startsAt} >= ${now}
          and ${IS_ASSIGNED} and (
            select ${IS_UNFINISHED_APPOINTMENT} from ${appointments}
            where ${appointments.id} = ${participants.appointmentId}
          )
      ) as "unfinishedCount"
    from ${users} where not ${IS_ACTIVE_USER}
    order by "leftAt"`,
);

export async function listLeavers({ tx, now }: WriteContext): Promise<Leaver[]> {
  const leavers = await selectLeavers(tx, { now: now.toISOString() });
  return leavers.filter(({ unfinishedCount }) => unfinishedCount > 0);
}
