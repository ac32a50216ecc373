import { LIMITS } from '@crewdocket/domain/limits';
import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  toInstant,
} from '@crewdocket/domain/rules/zonedTime';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import type { HoursFilter, Timesheet } from '@crewdocket/domain/schemas/timeEntry';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { groupBy, range, sumBy } from 'es-toolkit';

import {
  countMinutesInPeriod,
  filterRunningEntries,
  filterStoppedEntries,
  PERSON_NAME,
} from './period';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { filterByIds, filterByValue } from '../db/filters';
import { devices } from '../db/schema/devices';
import { timeEntries } from '../db/schema/timeEntries';
import { users } from '../db/schema/users';
import { IS_ACTIVE_USER } from '../users/queries';

function listDates({ from, to }: TimeRange, timeZone: string): string[] {
  const firstDate = toCalendarDate(from, timeZone);
  const dayCount = countDaysBetween(firstDate, toCalendarDate(Date.parse(to) - 1, timeZone)) + 1;
  return dayCount > LIMITS.rangeDays
    ? []
    : range(dayCount).map((offset) => addCalendarDays(firstDate, offset));
}

/** Splits each entry at `midnights`. `dayNumber` counts the resulting days from 1. */
function listDayTotals(tx: Transaction, filter: HoursFilter, midnights: string[]) {
  const dayStarts = sql`${sql.param([filter.from, ...midnights])}::timestamptz[]`;
  const dayEnds = sql`${sql.param([...midnights, filter.to])}::timestamptz[]`;
  const daysOfEntry = sql`generate_series(
    greatest(width_bucket(${timeEntries.startedAt}, ${dayStarts}), 1),
    width_bucket(${timeEntries.stoppedAt}, ${dayStarts})
  ) as day_number`;
  const day = { from: sql`(${dayStarts})[day_number]`, to: sql`(${dayEnds})[day_number]` };

  const { userId, kind } = timeEntries;
  const dayNumber = sql<number>`day_number`;
  const minutes = sql`sum(${countMinutesInPeriod(day)})`.mapWith(Number);
  return tx
    .select({ userId, kind, dayNumber, minutes })
    .from(timeEntries)
    .crossJoinLateral(daysOfEntry)
    .where(filterStoppedEntries(filter))
    .groupBy(userId, kind, dayNumber);
}

/** Someone with a phone and no hours is listed too, because that is worth noticing. */
function listPeople(tx: Transaction, filter: HoursFilter, idsWithEntries: string[]) {
  const phoneOwnerIds = tx
    .select({ userId: devices.userId })
    .from(devices)
    .where(eq(devices.status, 'active'));
  const hasPhone = and(IS_ACTIVE_USER, inArray(users.id, phoneOwnerIds));
  const isListed = or(
    filterByIds(users.id, idsWithEntries),
    filter.projectId ? undefined : hasPhone,
  );
  return tx
    .select({ id: users.id, name: PERSON_NAME })
    .from(users)
    .where(and(isListed, filterByValue(users.id, filter.userId)))
    .orderBy(PERSON_NAME, users.id);
}

export async function getTimesheet(tx: Transaction, filter: HoursFilter): Promise<Timesheet> {
  const { timeZone } = await getCompany(tx);
  const dates = listDates(filter, timeZone);
  const midnights = dates.slice(1).map((date) => toInstant({ date, time: '00:00' }, timeZone));

  const totalsByUser = groupBy(await listDayTotals(tx, filter, midnights), ({ userId }) => userId);
  const runningClocks = await tx
    .select({ userId: timeEntries.userId })
    .from(timeEntries)
    .where(filterRunningEntries(filter));
  const idsWithEntries = [
    ...Object.keys(totalsByUser),
    ...runningClocks.map(({ userId }) => userId),
  ];

  const people = (await listPeople(tx, filter, idsWithEntries)).map((person) => {
    const totals = totalsByUser[person.id] ?? [];
    const totalsByDay = groupBy(totals, ({ dayNumber }) => dayNumber);
    const { work, travel, other } = groupBy(totals, ({ kind }) => kind);
    const sumMinutes = (rows: typeof totals = []) => sumBy(rows, ({ minutes }) => minutes);
    return {
      ...person,
      hasEntries: idsWithEntries.includes(person.id),
      minutesByDay: dates.map((_date, index) => sumMinutes(totalsByDay[index + 1])),
      minutesByKind: {
        work: sumMinutes(work),
        travel: sumMinutes(travel),
        other: sumMinutes(other),
      },
      totalMinutes: sumMinutes(totals),
    };
  });
  return { dates, people };
}
