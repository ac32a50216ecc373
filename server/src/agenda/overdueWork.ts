// A user's most recent overdue work from before an agenda's range.
import { LIMITS } from '@crewdocket/domain/limits';
import { lt, lte, sql } from 'drizzle-orm';

import {
  ACTIVITY_ASSIGNEE_IDS,
  ACTIVITY_JSON,
  filterOverdueActivities,
  selectActivities,
} from '../activities/select';
import { filterOverdueAppointments } from '../appointments/filters';
import {
  APPOINTMENT_ASSIGNEE_IDS,
  APPOINTMENT_JSON,
  selectAppointments,
} from '../appointments/select';
import type { Transaction } from '../db/database';
import { activities } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import type { Placeholders } from '../db/statement';

const ITEM_LIMIT = sql.raw(String(LIMITS.pageRowCount));

type OverdueValues = Placeholders<{ userId: string; from: string; now: string }>;

export function selectEarlierAppointments(tx: Transaction, { userId, from, now }: OverdueValues) {
  const ids = sql`array(
    select ${appointments.id} from ${appointments}
    where ${filterOverdueAppointments(now)} and ${lte(appointments.endsAt, from)}
      and ${userId} = any(${APPOINTMENT_ASSIGNEE_IDS})
    order by ${appointments.endsAt} desc limit ${ITEM_LIMIT}
  )`;
  return selectAppointments(tx, APPOINTMENT_JSON)
    .where(sql`${appointments.id} = any(${ids})`)
    .orderBy(appointments.startsAt, appointments.id);
}

export function selectEarlierActivities(tx: Transaction, { userId, from, now }: OverdueValues) {
  const ids = sql`array(
    select ${activities.id} from ${activities}
    where ${filterOverdueActivities(now)} and ${lt(activities.dueAt, from)}
      and ${userId} = any(${ACTIVITY_ASSIGNEE_IDS})
    order by ${activities.dueAt} desc limit ${ITEM_LIMIT}
  )`;
  return selectActivities(tx, ACTIVITY_JSON)
    .where(sql`${activities.id} = any(${ids})`)
    .orderBy(activities.dueAt, activities.id);
}
