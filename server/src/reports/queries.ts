import { LIMITS } from '@crewdocket/domain/limits';
import { parseReportNumber } from '@crewdocket/domain/rules/reportSearch';
import { instantInputSchema } from '@crewdocket/domain/schemas/primitives';
import { DEFAULT_PAGE_ROW_COUNT, type Page } from '@crewdocket/domain/schemas/query';
import type {
  ListedReport,
  Report,
  ReportFilter,
  ReportListQuery,
} from '@crewdocket/domain/schemas/report';
import type { ReportCount, ReportMatches } from '@crewdocket/domain/schemas/reportActions';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import { and, count, desc, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';

import { filterExportedReports, filterReports, type BoundedReportFilter } from './filters';
import {
  LISTED_REPORT_JSON,
  REPORT_DETAILS_JSON,
  REPORT_JSON,
  REPORT_SUMMARY_JSON,
} from './select';
import type { Actor, RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { toJsonText, type JsonText } from '../db/jsonText';
import { fetchJsonPage, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';

/** The latest instant that a cursor can hold. */
const MAX_INSTANT = '2199-12-31T23:59:59.999Z';

export const NEWEST_FIRST: SortOrder<Pick<Report, 'receivedAt' | 'number'>> = {
  columns: [reports.receivedAt, reports.number],
  direction: 'desc',
  cursorSchema: z.tuple([instantInputSchema, z.int32()]),
  getCursor: (report) => [report.receivedAt, report.number],
};

const selectReportById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select({ report: REPORT_JSON }).from(reports).where(eq(reports.id, id)),
);

const selectDetailsById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select({ report: REPORT_DETAILS_JSON }).from(reports).where(eq(reports.id, id)),
);

/** A phone reads only its own user's reports. */
function requireReadable<Item extends Report>(actor: Actor, rows: { report: Item }[]): Item {
  const readableRows = rows.filter(
    ({ report }) => actor.client === 'console' || report.authorId === actor.userId,
  );
  return requireRow(readableRows).report;
}

export async function getReport({ tx, actor }: RequestContext, id: string): Promise<Report> {
  return requireReadable(actor, await selectReportById(tx, { id }));
}

export async function getReportDetails(
  { tx, actor }: RequestContext,
  id: string,
): Promise<ReportDetails> {
  const report = requireReadable(actor, await selectDetailsById(tx, { id }));
  // The author may no longer be assigned to the appointment.
  return actor.client === 'console' ? report : { ...report, appointmentHeading: null };
}

export function selectSyncedReports(tx: Transaction, { userId }: Placeholders<{ userId: string }>) {
  return tx
    .select({ id: reports.id, item: REPORT_SUMMARY_JSON })
    .from(reports)
    .where(eq(reports.authorId, userId))
    .orderBy(...NEWEST_FIRST.columns.map(desc))
    .limit(DEFAULT_PAGE_ROW_COUNT);
}

export async function countReports(
  tx: Transaction,
  filter: BoundedReportFilter,
): Promise<ReportCount> {
  // The order in which rows are stored. In another, a large count reads each page many times.
  const matches = tx
    .select({ number: reports.number })
    .from(reports)
    .where(await filterReports(tx, filter))
    .orderBy(reports.receivedAt)
    .as('matches');
  const rows = await tx
    .select({ count: count(), maxNumber: sql<number>`coalesce(max(${matches.number}), 0)` })
    .from(matches);
  return requireRow(rows);
}

export async function listReportIds(tx: Transaction, filter: ReportFilter): Promise<ReportMatches> {
  const where = await filterExportedReports(tx, filter);
  const rows = await tx
    .select({ id: reports.id })
    .from(reports)
    .where(where)
    .orderBy(...NEWEST_FIRST.columns)
    .limit(LIMITS.invoicingReportCount + 1);
  return rows.length > LIMITS.invoicingReportCount
    ? { count: await tx.$count(reports, where), ids: null }
    : { count: rows.length, ids: rows.map(({ id }) => id) };
}

/** Newest first, except that a report which the search names by its number leads the first page. */
export async function listReports(
  { tx, actor }: RequestContext,
  query: ReportListQuery,
): Promise<JsonText<Page<ListedReport>>> {
  const isReadable = actor.client === 'phone' ? eq(reports.authorId, actor.userId) : undefined;
  const where = and(isReadable, await filterReports(tx, query));
  const selectItems = () => tx.select({ item: toJsonText(LISTED_REPORT_JSON) }).from(reports);
  const number = parseReportNumber(query.search);
  if (number === undefined) {
    return fetchJsonPage(selectItems(), { where, order: NEWEST_FIRST, page: query });
  }

  return fetchJsonPage(selectItems(), {
    leadingRows: query.cursor
      ? []
      : await selectItems().where(and(where, eq(reports.number, number))),
    where: and(where, ne(reports.number, number)),
    order: {
      ...NEWEST_FIRST,
      getCursor: (report) =>
        report.number === number ? [MAX_INSTANT, number] : NEWEST_FIRST.getCursor(report),
    },
    page: query,
  });
}
