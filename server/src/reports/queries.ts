import { buildEndpointUrl } from '@crewdocket/domain/api/endpoint';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { instantInputSchema } from '@crewdocket/domain/schemas/primitives';
import type { Page } from '@crewdocket/domain/schemas/query';
import type {
  Report,
  ReportFilter,
  ReportListQuery,
  ReportSummary,
} from '@crewdocket/domain/schemas/report';
import type { ReportCount } from '@crewdocket/domain/schemas/reportActions';
import {
  and,
  count,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  lte,
  sql,
  type SQL,
} from 'drizzle-orm';
import { difference, omit } from 'es-toolkit';
import { z } from 'zod';

import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByRange, filterBySearch, filterByValue } from '../db/filters';
import { buildJsonObject } from '../db/json';
import { fetchPage, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { reportCounters, reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';

export const REPORT_COLUMNS = omit(getTableColumns(reports), ['searchText']);
const SUMMARY_JSON = buildJsonObject(omit(REPORT_COLUMNS, ['values']));

export const NEWEST_FIRST: SortOrder<Pick<Report, 'receivedAt' | 'number'>> = {
  columns: [reports.receivedAt, reports.number],
  direction: 'desc',
  cursorSchema: z.tuple([instantInputSchema, z.int32()]),
  getCursor: (report) => [report.receivedAt, report.number],
};

const selectReportById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select(REPORT_COLUMNS).from(reports).where(eq(reports.id, id)),
);

/** Adds to `row` the fields that are derived, not stored. */
export function toReport<
  Row extends { id: string; photoHashes: string[]; missingPhotos: string[] },
>(row: Row) {
  const photoUrls = difference(row.photoHashes, row.missingPhotos).map((hash) =>
    buildEndpointUrl(reportsApi.getPhoto, { params: { id: row.id, hash } }),
  );
  return Object.assign(row, { photoUrls, status: 'submitted' as const });
}

/** A phone reads only its own user's reports. */
export async function getReport({ tx, actor }: RequestContext, id: string): Promise<Report> {
  const rows = await selectReportById(tx, { id });
  const readableRows = rows.filter(
    (row) => actor.client === 'console' || row.authorId === actor.userId,
  );
  return toReport(requireRow(readableRows));
}

export interface BoundedReportFilter extends ReportFilter {
  /** Leaves out the reports that were received after the one with this number. */
  maxNumber?: number;
}

export function filterReports(filter: BoundedReportFilter): SQL | undefined {
  const filterByInvoiced = filter.invoiced ? isNotNull : isNull;
  return and(
    filterByValue(reports.authorId, filter.authorId),
    filterByValue(reports.projectId, filter.projectId),
    filterByValue(reports.clientId, filter.clientId),
    filterByValue(reports.appointmentId, filter.appointmentId),
    filterByRange(reports.receivedAt, filter),
    filterBySearch(sql`${reports.number} || ' ' || ${reports.searchText}`, filter.search),
    filter.invoiced === undefined ? undefined : filterByInvoiced(reports.invoicedAt),
    filter.maxNumber === undefined ? undefined : lte(reports.number, filter.maxNumber),
  );
}

export async function countReports(tx: Transaction, filter: ReportFilter): Promise<ReportCount> {
  const rows = await tx
    .select({ count: count(), maxNumber: sql<number>`coalesce(max(${reports.number}), 0)` })
    .from(reports)
    .where(filterReports(filter));
  return requireRow(rows);
}

export async function getLastReportNumber(tx: Transaction): Promise<number> {
  return requireRow(await tx.select().from(reportCounters)).lastNumber;
}

export async function listReports(
  { tx, actor }: RequestContext,
  query: ReportListQuery,
): Promise<Page<ReportSummary>> {
  const isReadable = actor.client === 'phone' ? eq(reports.authorId, actor.userId) : undefined;
  const page = await fetchPage(tx.select({ item: SUMMARY_JSON }).from(reports), {
    where: and(isReadable, filterReports(query)),
    order: { ...NEWEST_FIRST, getCursor: ({ item }) => NEWEST_FIRST.getCursor(item) },
    page: query,
  });
  return { ...page, items: page.items.map(({ item }) => toReport(item)) };
}
