import { LIMITS } from '@crewdocket/domain/limits';
import { getTimeOffSpan } from '@crewdocket/domain/rules/timeOff';
import { calendarDateSchema, idSchema } from '@crewdocket/domain/schemas/primitives';
import type { Page } from '@crewdocket/domain/schemas/query';
import {
  timeOffSchema,
  type TimeOff,
  type TimeOffListQuery,
} from '@crewdocket/domain/schemas/timeOff';
import { and, eq, getTableColumns, gte, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { AgendaScope } from '../agenda/queries';
import type { Transaction } from '../db/database';
import { buildJsonObject } from '../db/json';
import { fetchPage, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { timeOff } from '../db/schema/timeOff';
import type { Placeholders } from '../db/statement';

const BY_FIRST_DATE: SortOrder<TimeOff> = {
  columns: [timeOff.firstDate, timeOff.id],
  direction: 'asc',
  cursorSchema: z.tuple([calendarDateSchema, idSchema]),
  getCursor: (entry) => [entry.firstDate, entry.id],
};

/** Both dates are included. Without `lastDate` the period has no end. */
interface Period {
  firstDate: string | SQL;
  lastDate?: string | SQL;
}

function filterByPeriod({ firstDate, lastDate }: Period): SQL | undefined {
  return and(
    isNull(timeOff.deletedAt),
    gte(timeOff.lastDate, firstDate),
    // The maximum length bounds the index scan, so its cost does not grow with history.
    gte(timeOff.firstDate, sql`${firstDate}::date - ${sql.raw(String(LIMITS.timeOffDays))}`),
    lastDate === undefined ? undefined : lte(timeOff.firstDate, lastDate),
  );
}

function selectTimeOff(tx: Transaction, id: string) {
  return tx
    .select()
    .from(timeOff)
    .where(and(eq(timeOff.id, id), isNull(timeOff.deletedAt)));
}

export async function getTimeOff(tx: Transaction, id: string): Promise<TimeOff> {
  return requireRow(await selectTimeOff(tx, id));
}

export async function lockTimeOff(tx: Transaction, id: string): Promise<TimeOff> {
  return requireRow(await selectTimeOff(tx, id).for('no key update'));
}

/** Everyone's time off and the closures that touch `period`, by first day. */
export function listTimeOff(tx: Transaction, period: Period): Promise<TimeOff[]> {
  return tx
    .select()
    .from(timeOff)
    .where(filterByPeriod(period))
    .orderBy(...BY_FIRST_DATE.columns);
}

/** People's time off that touches `period`, each with its instants. */
export async function listAbsences(tx: Transaction, period: Period, timeZone: string) {
  const entries = await listTimeOff(tx, period);
  return entries
    .filter(({ userId }) => userId !== null)
    .map((entry) => ({ ...getTimeOffSpan(entry, timeZone), timeOff: entry, userId: entry.userId }));
}

export function fetchTimeOffPage(tx: Transaction, query: TimeOffListQuery): Promise<Page<TimeOff>> {
  const where = filterByPeriod(query);
  return fetchPage(tx.select().from(timeOff), { where, order: BY_FIRST_DATE, page: query });
}

/** The user's own time off and the closures. A day's margin covers every time zone. */
export function selectSyncedTimeOff(tx: Transaction, scope: Placeholders<AgendaScope>) {
  const period = {
    firstDate: sql`(${scope.from}::timestamptz::date - 1)`,
    lastDate: sql`(${scope.to}::timestamptz::date + 1)`,
  };
  const concernsUser = or(isNull(timeOff.userId), eq(timeOff.userId, scope.userId));
  return tx
    .select({ id: timeOff.id, item: buildJsonObject(timeOffSchema, getTableColumns(timeOff)) })
    .from(timeOff)
    .where(and(filterByPeriod(period), concernsUser));
}
