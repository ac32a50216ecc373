import { isClockLeftRunning } from '@crewdocket/domain/rules/hours/checks';
import { countMinutes, isOverlong } from '@crewdocket/domain/rules/hours/minutes';
import type { EntryCheck, HoursCheckQuery } from '@crewdocket/domain/schemas/hoursCheck';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { and, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { compact, groupBy, orderBy } from 'es-toolkit';

import type { WriteContext } from '../../context';
import type { Transaction } from '../../db/database';
import { filterByIds } from '../../db/filters';
import { appointments } from '../../db/schema/appointments';
import { changes } from '../../db/schema/changes';
import { reports } from '../../db/schema/reports';
import { listFlaggedEntries, listRunningEntries } from '../entries';

type LikelyEnd = NonNullable<EntryCheck['likelyEnd']>;

/** From the best evidence to the weakest. */
const BASES: LikelyEnd['basis'][] = ['report', 'done', 'plan'];

function listPossibleEnds(tx: Transaction, appointmentIds: string[]) {
  const selectBasis = (basis: LikelyEnd['basis']) => sql<LikelyEnd['basis']>`${basis}::text`;
  const isMarkDone = and(
    eq(changes.action, 'status_changed'),
    sql`${changes.details} ->> 'status' = 'done'`,
  );
  return unionAll(
    tx
      .select({ id: reports.appointmentId, at: reports.submittedAt, basis: selectBasis('report') })
      .from(reports)
      .where(filterByIds(reports.appointmentId, appointmentIds)),
    tx
      .select({ id: changes.recordId, at: changes.changedAt, basis: selectBasis('done') })
      .from(changes)
      .where(and(filterByIds(changes.recordId, appointmentIds), isMarkDone)),
    tx
      .select({ id: appointments.id, at: appointments.endsAt, basis: selectBasis('plan') })
      .from(appointments)
      .where(filterByIds(appointments.id, appointmentIds)),
  );
}

function chooseEnd(entry: TimeEntry, possibleEnds: LikelyEnd[], now: Date): LikelyEnd | null {
  const { startedAt, stoppedAt } = entry;
  const plausibleEnds = possibleEnds.filter(
    ({ at }) =>
      countMinutes({ from: startedAt, to: at }) > 0 &&
      at < (stoppedAt ?? now.toISOString()) &&
      !isOverlong({ startedAt, stoppedAt: at }),
  );
  const getRank = ({ basis }: LikelyEnd) => BASES.indexOf(basis);
  return orderBy(plausibleEnds, [getRank, 'at'], ['asc', 'desc'])[0] ?? null;
}

/** The appointment whose records can tell when a clock that ran on should have stopped. */
function getOverrunAppointmentId({ kind, flag, state, appointmentId }: TimeEntry): string | null {
  const hasRunOn = state === 'running' || flag === 'overlong' || flag === 'cut_off';
  return kind === 'work' && hasRunOn ? appointmentId : null;
}

export async function listEntryChecks(
  { tx, now }: WriteContext,
  { includeRunning, ...filter }: HoursCheckQuery,
  limit: number,
): Promise<EntryCheck[]> {
  const runningEntries = await listRunningEntries(tx, filter);
  const entries = [
    ...runningEntries.filter((entry) => includeRunning || isClockLeftRunning(entry, now)),
    ...(await listFlaggedEntries(tx, filter, limit)),
  ];
  const possibleEnds = await listPossibleEnds(tx, compact(entries.map(getOverrunAppointmentId)));
  const endsByAppointment = groupBy(possibleEnds, ({ id }) => id);

  return entries.map((entry) => ({
    id: entry.id,
    userId: entry.userId,
    personName: entry.personName,
    at: entry.startedAt,
    reason: entry.state === 'running' || entry.flag === null ? 'left_running' : entry.flag,
    entry,
    likelyEnd: chooseEnd(entry, endsByAppointment[getOverrunAppointmentId(entry) ?? ''] ?? [], now),
  }));
}
