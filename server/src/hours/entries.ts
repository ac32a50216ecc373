import type { Page, PageQuery, TimeRange } from '@crewdocket/domain/schemas/query';
import type { HoursFilter, TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { and, eq, getTableColumns, isNotNull, ne, sql } from 'drizzle-orm';

import {
  countMinutesInPeriod,
  filterRunningEntries,
  filterStoppedEntries,
  PERSON_NAME,
} from './period';
import { DISPLAYED_CLIENT } from '../appointments/select';
import type { Transaction } from '../db/database';
import { fetchPage, INSTANT_CURSOR } from '../db/pagination';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';

const ALL_TIME = { from: '-infinity', to: 'infinity' };

const APPOINTMENT_STATUS = sql<TimeEntry['appointmentStatus']>`
  case when ${appointments.deletedAt} is null then ${appointments.status} end`;

function selectEntries(tx: Transaction, period: TimeRange) {
  return tx
    .select({
      ...getTableColumns(timeEntries),
      personName: sql<string>`(
        select ${PERSON_NAME} from ${users} where ${users.id} = ${timeEntries.userId}
      )`,
      appointmentStatus: APPOINTMENT_STATUS,
      title: sql<string>`coalesce(${appointments.title}, '')`,
      client: DISPLAYED_CLIENT,
      projectName: sql<string>`coalesce(${projects.name}, '')`,
      minutes: countMinutesInPeriod(period),
    })
    .from(timeEntries)
    .leftJoin(appointments, eq(appointments.id, timeEntries.appointmentId))
    .leftJoin(projects, eq(projects.id, appointments.projectId));
}

export async function getTimeEntry(tx: Transaction, id: string): Promise<TimeEntry> {
  return requireRow(await selectEntries(tx, ALL_TIME).where(eq(timeEntries.id, id)));
}

export function listStoppedEntries(
  tx: Transaction,
  query: HoursFilter & PageQuery & { includeDeleted?: boolean },
  direction: 'asc' | 'desc',
): Promise<Page<TimeEntry>> {
  const isListed = query.includeDeleted ? undefined : ne(timeEntries.state, 'deleted');
  return fetchPage(selectEntries(tx, query), {
    where: and(filterStoppedEntries(query), isListed),
    order: {
      columns: [timeEntries.stoppedAt, timeEntries.id],
      direction,
      cursorSchema: INSTANT_CURSOR,
      getCursor: (entry) => [String(entry.stoppedAt), entry.id],
    },
    page: query,
  });
}

export function listRunningEntries(tx: Transaction, filter: HoursFilter): Promise<TimeEntry[]> {
  return selectEntries(tx, filter)
    .where(filterRunningEntries(filter))
    .orderBy(timeEntries.startedAt);
}

export function listFlaggedEntries(
  tx: Transaction,
  filter: HoursFilter,
  limit: number,
): Promise<TimeEntry[]> {
  return selectEntries(tx, filter)
    .where(and(filterStoppedEntries(filter), isNotNull(timeEntries.flag)))
    .orderBy(timeEntries.stoppedAt)
    .limit(limit);
}
