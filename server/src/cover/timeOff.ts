import { LIMITS } from '@crewdocket/domain/limits';
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import { findClosure, getTimeOffSpan } from '@crewdocket/domain/rules/timeOff';
import { addCalendarDays, isWeekendDate } from '@crewdocket/domain/rules/zonedTime';
import type { Cover, CoverItem } from '@crewdocket/domain/schemas/cover';
import { pick } from 'es-toolkit';

import { limitVacancies, proposeCover, toActivityVacancy } from './proposal';
import { listOpenActivities, listUnfinishedAppointments } from './queries';
import { listAppointmentsByIds } from '../appointments/queries';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { getTimeOff, listTimeOff } from '../timeOff/queries';

const NO_COLLEAGUES = { busyIds: [], awayIds: [], familiarIds: [], proposedUserId: null };

async function findNextOpenDate(tx: Transaction, closedDate: string): Promise<string> {
  const timeOff = await listTimeOff(tx, { firstDate: closedDate });
  let date = closedDate;
  while (isWeekendDate(date) || findClosure(timeOff, date)) {
    date = addCalendarDays(date, 1);
  }
  return date;
}

export async function getTimeOffCover(context: WriteContext, id: string): Promise<Cover> {
  const { tx } = context;
  const timeOff = await getTimeOff(tx, id);
  const { startsAt: from, endsAt: to } = getTimeOffSpan(timeOff, (await getCompany(tx)).timeZone);
  const filter = { userId: timeOff.userId, from, to };
  const rows = await listUnfinishedAppointments(tx, filter).limit(LIMITS.bulkItemCount + 1);
  const appointments = await listAppointmentsByIds(
    tx,
    rows.map((row) => row.id),
  );
  // Work that has taken place lacks only its Mark done.
  const now = context.now.toISOString();
  const pending = appointments.filter((each) => each.endsAt > now || !isStartedOrReported(each));
  const vacancies = [
    ...pending.map((work) => ({
      work,
      series: null,
      spans: [pick(work, ['startsAt', 'endsAt'])],
    })),
    ...(await listOpenActivities(tx, filter)).map(toActivityVacancy),
  ];
  if (timeOff.userId !== null) {
    return proposeCover(context, vacancies);
  }

  // Work that has begun, reaches beyond the closure, or is of a series that keeps closed days stays.
  const keptIds = [
    ...pending.filter(isStartedOrReported),
    ...rows.filter((row) => row.skipClosedDays === false),
  ].map((kept) => kept.id);
  const isCancellable = (work: CoverItem['work']) =>
    work.status === 'planned' &&
    work.startsAt >= from &&
    work.endsAt <= to &&
    !keptIds.includes(work.id);
  const { listed, hasMore } = limitVacancies(vacancies);
  const items = listed.map(({ work, series }): CoverItem => ({
    ...NO_COLLEAGUES,
    work,
    series,
    proposedAction: isCancellable(work) ? 'cancel' : 'keep',
  }));
  return { items, hasMore, nextOpenDate: await findNextOpenDate(tx, timeOff.lastDate) };
}
