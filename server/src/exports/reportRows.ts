import { getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { iteratePages } from './iteratePages';
import { fetchPage } from '../db/pagination';
import { reports } from '../db/schema/reports';
import type { TransactionRunner } from '../http/router';
import { filterReports, type BoundedReportFilter } from '../reports/filters';
import { NEWEST_FIRST } from '../reports/queries';

const EXPORT_COLUMNS = pick(getTableColumns(reports), [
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

const OLDEST_FIRST = { ...NEWEST_FIRST, direction: 'asc' } as const;

export async function* iterateReports(
  runTransaction: TransactionRunner,
  filter: BoundedReportFilter,
): AsyncGenerator<ExportedReport> {
  const where = await runTransaction(({ tx }) => filterReports(tx, filter));
  yield* iteratePages(runTransaction, (tx, page) =>
    fetchPage(tx.select(EXPORT_COLUMNS).from(reports), { where, order: OLDEST_FIRST, page }),
  );
}
