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
import { and, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { difference, omit } from 'es-toolkit';
import { z } from 'zod';

import type { RequestContext } from '../context';
import { filterByRange, filterBySearch, filterByValue } from '../db/filters';
import { fetchPage, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';

export const REPORT_COLUMNS = omit(getTableColumns(reports), ['searchText']);
const SUMMARY_COLUMNS = omit(REPORT_COLUMNS, ['values']);

const NEWEST_FIRST: SortOrder<Pick<Report, 'receivedAt' | 'number'>> = {
  columns: [reports.receivedAt, reports.number],
  direction: 'desc',
  cursorSchema: z.tuple([instantInputSchema, z.int32()]),
  getCursor: (report) => [report.receivedAt, report.number],
};

const selectReportById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  tx.select(REPORT_COLUMNS).from(reports).where(eq(reports.id, id)),
);

/** Adds the fields of a report that are derived, not stored. */
export function toReport<
  Row extends { id: string; photoHashes: string[]; missingPhotos: string[] },
>(row: Row) {
  const photoUrls = difference(row.photoHashes, row.missingPhotos).map((hash) =>
    buildEndpointUrl(reportsApi.getPhoto, { params: { id: row.id, hash } }),
  );
  return { ...row, photoUrls, status: 'submitted' as const };
}

/** A phone reads only its own user's reports. */
export async function getReport({ tx, actor }: RequestContext, id: string): Promise<Report> {
  const rows = await selectReportById(tx, { id });
  const readableRows = rows.filter(
    (row) => actor.client === 'console' || row.authorId === actor.userId,
  );
  return toReport(requireRow(readableRows));
}

function filterReports(filter: ReportFilter): SQL | undefined {
  const filterByInvoiced = filter.invoiced ? isNotNull : isNull;
  return and(
    filterByValue(reports.authorId, filter.authorId),
    filterByValue(reports.projectId, filter.projectId),
    filterByValue(reports.clientId, filter.clientId),
    filterByValue(reports.appointmentId, filter.appointmentId),
    filterByRange(reports.receivedAt, filter),
    filterBySearch(sql`${reports.number} || ' ' || ${reports.searchText}`, filter.search),
    filter.invoiced === undefined ? undefined : filterByInvoiced(reports.invoicedAt),
  );
}

export async function listReports(
  { tx, actor }: RequestContext,
  query: ReportListQuery,
): Promise<Page<ReportSummary>> {
  const isReadable = actor.client === 'phone' ? eq(reports.authorId, actor.userId) : undefined;
  const page = await fetchPage(tx.select(SUMMARY_COLUMNS).from(reports), {
    where: and(isReadable, filterReports(query)),
    order: NEWEST_FIRST,
    page: query,
  });
  return { ...page, items: page.items.map(toReport) };
}
