import { LIMITS } from '@crewdocket/domain/limits';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { pick } from 'es-toolkit';

import type { Transaction } from '../db/database';
import { fetchPage } from '../db/pagination';
import { reports } from '../db/schema/reports';
import type { TransactionRunner } from '../http/router';
import {
  filterReports,
  NEWEST_FIRST,
  REPORT_COLUMNS,
  type BoundedReportFilter,
} from '../reports/queries';

const EXPORT_COLUMNS = pick(REPORT_COLUMNS, [
  'id',
  'number',
  'authorName',
  'templateVersion',
  'heading',
  'values',
  'missingPhotos',
  'submittedAt',
  'receivedAt',
  'invoicedAt',
]);

export type ExportedReport = Pick<typeof reports.$inferSelect, keyof typeof EXPORT_COLUMNS>;

function fetchBatch(
  tx: Transaction,
  filter: BoundedReportFilter,
  page: PageQuery,
): Promise<Page<ExportedReport>> {
  return fetchPage(tx.select(EXPORT_COLUMNS).from(reports), {
    where: filterReports(filter),
    order: { ...NEWEST_FIRST, direction: 'asc' },
    page,
  });
}

/** Oldest first. Each batch has its own transaction, so a slow reader holds no connection. */
export async function* iterateReports(
  runTransaction: TransactionRunner,
  filter: BoundedReportFilter,
): AsyncGenerator<ExportedReport> {
  let cursor: string | undefined;
  do {
    const page = { limit: LIMITS.pageRowCount, cursor };
    const batch = await runTransaction(({ tx }) => fetchBatch(tx, filter, page));
    yield* batch.items;
    cursor = batch.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
