// These read the partial indexes of unfinished work, whose size does not grow with history.
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

import {
  ACTIVITY_ASSIGNEE_IDS,
  filterOverdueActivities,
  IS_OPEN_ACTIVITY,
} from '../activities/select';
import { filterOverdueAppointments } from '../appointments/filters';
import { APPOINTMENT_ASSIGNEE_IDS } from '../appointments/select';
import { aggregateRows, formatIsoInstant } from '../db/json';
import { activities } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import { users } from '../db/schema/users';

const OVERDUE_ITEM_LIMIT = sql.raw('5');

function selectDisplayNames(userIds: SQLWrapper): SQL {
  return sql`array(
    select ${users.displayName} from ${users} where ${users.id} = any(${userIds}) order by 1
  )`;
}

export const OPEN_ACTIVITIES_BY_PERSON = aggregateRows<Dashboard['openActivitiesByPerson']>(sql`
  select ${users.id}, ${users.displayName} as "displayName", count
  from ${users} join (
    select user_id, count(*) from ${activities}, unnest(${ACTIVITY_ASSIGNEE_IDS}) as user_id
    where ${IS_OPEN_ACTIVITY} group by user_id
  ) as counts on counts.user_id = ${users.id}
  order by count desc, ${users.displayName}`);

export function selectOverdueItems(now: Placeholder) {
  const oldestAppointments = sql`
    select 'appointment', ${appointments.id}, ${appointments.title}, ${appointments.endsAt},
      ${APPOINTMENT_ASSIGNEE_IDS}
    from ${appointments} where ${filterOverdueAppointments(now)}
    order by ${appointments.endsAt} limit ${OVERDUE_ITEM_LIMIT}`;
  const oldestActivities = sql`
    select 'activity', ${activities.id}, ${activities.title}, ${activities.dueAt},
      ${ACTIVITY_ASSIGNEE_IDS}
    from ${activities} where ${filterOverdueActivities(now)}
    order by ${activities.dueAt} limit ${OVERDUE_ITEM_LIMIT}`;

  return aggregateRows<Dashboard['overdueItems']>(sql`
    select type, id, title, ${formatIsoInstant(sql`deadline`)} as deadline,
      ${selectDisplayNames(sql`assignee_ids`)} as "assigneeNames"
    from ((${oldestAppointments}) union all (${oldestActivities}))
      as overdue(type, id, title, deadline, assignee_ids)
    order by overdue.deadline limit ${OVERDUE_ITEM_LIMIT}`);
}
