import { instantInputSchema } from '@crewdocket/domain/schemas/primitives';
import { DEFAULT_PAGE_ROW_COUNT, type Page } from '@crewdocket/domain/schemas/query';
import type {
  Report,
  ReportFilter,
  ReportListQuery,
  ReportSummary,
} from '@crewdocket/domain/schemas/report';
import type { ReportCount } from '@crewdocket/domain/schemas/reportActions';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { filterReports } from './filters';
import { REPORT_JSON, REPORT_SUMMARY_JSON } from './select';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { toJsonText, type JsonText } from '../db/jsonText';
import { fetchJsonPage, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { reportCounters, reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';

export const NEWEST_FIRST: SortOrder<Pick<Report, 'receivedAt' | 'number'>> = {
  columns: [reports.receivedAt, reports.number],
  direction: 'desc',
  cursorSchema: z.tuple([instantInputSchema, z.int32()]),
  getCursor: (report) => [report.receivedAt, report.number],
};

const selectReportById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select({ report: REPORT_JSON }).from(reports).where(eq(reports.id, id)),
);

/** A phone reads only its own user's reports. */
export async function getReport({ tx, actor }: RequestContext, id: string): Promise<Report> {
  const rows = await selectReportById(tx, { id });
  const readableRows = rows.filter(
    ({ report }) => actor.client === 'console' || report.authorId === actor.userId,
  );
  return requireRow(readableRows).report;
}

export function selectSyncedReports(tx: Transaction, { userId }: Placeholders<{ userId: string }>) {
  return tx
    .select({ id: reports.id, item: REPORT_SUMMARY_JSON })
    .from(reports)
    .where(eq(reports.authorId, userId))
    .orderBy(...NEWEST_FIRST.columns.map(desc))
    .limit(DEFAULT_PAGE_ROW_COUNT);
}

export async function countReports(tx: Transaction, filter: ReportFilter): Promise<ReportCount> {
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

export async function getLastReportNumber(tx: Transaction): Promise<number> {
  return requireRow(await tx.select().from(reportCounters)).lastNumber;
}

export async function listReports(
  { tx, actor }: RequestContext,
  query: ReportListQuery,
): Promise<JsonText<Page<ReportSummary>>> {
  const isReadable = actor.client === 'phone' ? eq(reports.authorId, actor.userId) : undefined;
  return fetchJsonPage(tx.select({ item: toJsonText(REPORT_SUMMARY_JSON) }).from(reports), {
    where: and(isReadable, await filterReports(tx, query)),
    order: NEWEST_FIRST,
    page: query,
  });
}
