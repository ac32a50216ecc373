import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import type { HoursFilter, TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import {
  countMinutes,
  countMinutesInPeriod,
  filterRunningEntries,
  filterStoppedEntries,
} from './period';
import { DISPLAYED_CLIENT } from '../appointments/select';
import type { Transaction } from '../db/database';
import { fetchPage, INSTANT_CURSOR } from '../db/pagination';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { projects } from '../db/schema/projects';
import { timeEntries } from '../db/schema/timeEntries';
import { selectDisplayName } from '../work/assignees';

const WHOLE_DURATION = countMinutes(timeEntries.startedAt, timeEntries.stoppedAt);
const APPOINTMENT_STATUS = sql<TimeEntry['appointmentStatus']>`
  case when ${appointments.deletedAt} is null then ${appointments.status} end`;

function selectEntries(tx: Transaction, minutes: SQL<number | null> = WHOLE_DURATION) {
  return tx
    .select({
      ...getTableColumns(timeEntries),
      personName: selectDisplayName(timeEntries.userId),
      appointmentStatus: APPOINTMENT_STATUS,
      title: appointments.title,
      client: DISPLAYED_CLIENT,
      projectName: sql<string>`coalesce(${projects.name}, '')`,
      minutes,
    })
    .from(timeEntries)
    .innerJoin(appointments, eq(appointments.id, timeEntries.appointmentId))
    .leftJoin(projects, eq(projects.id, appointments.projectId));
}

export async function getTimeEntry(tx: Transaction, id: string): Promise<TimeEntry> {
  return requireRow(await selectEntries(tx).where(eq(timeEntries.id, id)));
}

export function listStoppedEntries(
  tx: Transaction,
  query: HoursFilter & PageQuery,
  direction: 'asc' | 'desc',
): Promise<Page<TimeEntry>> {
  return fetchPage(selectEntries(tx, countMinutesInPeriod(query)), {
    where: filterStoppedEntries(query),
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
  return selectEntries(tx).where(filterRunningEntries(filter)).orderBy(timeEntries.startedAt);
}
