import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { MissingHoursCheck } from '@crewdocket/domain/schemas/hoursCheck';
import type { HoursFilter } from '@crewdocket/domain/schemas/timeEntry';
import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';

import { WAS_EVER_ASSIGNED } from '../../appointments/filters';
import { APPOINTMENT_ASSIGNEE_IDS, DISPLAYED_CLIENT } from '../../appointments/select';
import { getCompany } from '../../companies/queries';
import type { WriteContext } from '../../context';
import type { Transaction } from '../../db/database';
import { filterByRange, filterByValue } from '../../db/filters';
import { appointments, participants } from '../../db/schema/appointments';
import { projects } from '../../db/schema/projects';
import { reports } from '../../db/schema/reports';
import { timeEntries } from '../../db/schema/timeEntries';
import { users } from '../../db/schema/users';
import { listAbsences } from '../../timeOff/queries';
import { PERSON_NAME } from '../period';

/** Start and Mark done within one minute, which no manager has confirmed or deleted. */
const IS_EMPTY_RUN = sql`${timeEntries.correctedAt} is null and ${timeEntries.stoppedAt} is not null
  and date_trunc('minute', ${timeEntries.stoppedAt}) <= ${timeEntries.startedAt}`;

// Subqueries per appointment, because a join can be planned as a read of the whole history. Even a
// deleted entry settles the question, since a manager has then decided it.
const ASSIGNEES_WITHOUT_HOURS = sql`(
  select unnest(${APPOINTMENT_ASSIGNEE_IDS})
  except
  select ${timeEntries.userId} from ${timeEntries}
  where ${timeEntries.appointmentId} = ${appointments.id} and ${timeEntries.kind} = 'work'
    and not (${IS_EMPTY_RUN})
) as assignee(id)`;

// Looks a day ahead, which bounds the scan. Adding the entry checks for overlaps again. Under
// row-level security, a sum bounds an index scan only as a subquery of its own.
const HAS_OVERLAPPING_ENTRY = sql`(
  select true from ${timeEntries}
  where ${timeEntries.userId} = ${users.id}
    and ${timeEntries.state} in ('counted', 'unconfirmed') and ${timeEntries.origin} <> 'gap'
    and ${timeEntries.startedAt} < ${appointments.endsAt}
    and ${timeEntries.stoppedAt} >= (select ${appointments.startsAt} + interval '1 minute')
    and ${timeEntries.stoppedAt} < (select ${appointments.endsAt} + interval '24 hours')
  limit 1
) is not null`;

/** Only people who have been taken off it filed a report, so it was handed over after the work. */
const WAS_DONE_BY_FORMER_ASSIGNEE = sql`((
  select bool_and(${reports.authorId} <> all(${APPOINTMENT_ASSIGNEE_IDS}) and (
    select ${WAS_EVER_ASSIGNED} from ${participants}
    where ${participants.appointmentId} = ${appointments.id}
      and ${participants.userId} = ${reports.authorId}
  ))
  from ${reports} where ${reports.appointmentId} = ${appointments.id} and ${reports.voidedAt} is null
) is true)`;

/** Someone who is away can stay on a shared appointment, which the other assignees then do alone. */
async function filterAbsentAssignees(tx: Transaction, { from, to }: HoursFilter): Promise<SQL> {
  const { timeZone } = await getCompany(tx);
  const period = {
    firstDate: toCalendarDate(from, timeZone),
    lastDate: toCalendarDate(to, timeZone),
  };
  const absencesJson = JSON.stringify(await listAbsences(tx, period, timeZone));
  return sql`((
    select true from jsonb_to_recordset(${absencesJson})
      as absence("userId" uuid, "startsAt" timestamptz, "endsAt" timestamptz)
    where absence."userId" = ${users.id}
      and absence."startsAt" <= ${appointments.startsAt}
      and absence."endsAt" >= ${appointments.endsAt}
      and cardinality(${APPOINTMENT_ASSIGNEE_IDS}) > 1
    limit 1
  ) is not null)`;
}

export async function listMissingHours(
  { tx, now }: WriteContext,
  filter: HoursFilter,
  limit: number,
): Promise<MissingHoursCheck[]> {
  const isAbsent = await filterAbsentAssignees(tx, filter);
  const rows = await tx
    .select({
      userId: users.id,
      personName: PERSON_NAME,
      appointmentId: appointments.id,
      title: appointments.title,
      client: DISPLAYED_CLIENT,
      at: appointments.startsAt,
      endsAt: appointments.endsAt,
      isPlannedTimeFree: sql<boolean>`
        ${appointments.endsAt} <= ${now.toISOString()} and not ${HAS_OVERLAPPING_ENTRY}`,
    })
    .from(appointments)
    .crossJoinLateral(ASSIGNEES_WITHOUT_HOURS)
    .innerJoin(users, eq(users.id, sql`assignee.id`))
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .where(
      and(
        filterByRange(appointments.startsAt, filter),
        eq(appointments.status, 'done'),
        isNull(appointments.deletedAt),
        filterByValue(appointments.projectId, filter.projectId),
        filterByValue(users.id, filter.userId),
        not(isAbsent),
        not(WAS_DONE_BY_FORMER_ASSIGNEE),
      ),
    )
    .orderBy(appointments.startsAt)
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    id: `${row.appointmentId}/${row.userId}`,
    reason: 'no_hours',
  }));
}
