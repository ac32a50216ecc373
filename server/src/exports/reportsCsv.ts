import type { Readable } from 'node:stream';

import { createCsvStream } from './csv';
import { createReportColumns, generateReportRows } from './reportColumns';
import { iterateReports, loadExportScope, type ExportQuery } from './reportRows';
import type { TransactionRunner } from '../http/router';

export async function createReportsCsv(
  runTransaction: TransactionRunner,
  { locale, ...filter }: ExportQuery,
): Promise<Readable> {
  const scope = await runTransaction(({ tx }) => loadExportScope(tx, filter));
  const { basics, answers, details } = createReportColumns(scope);
  // Other programs read this file by position, so the answers must follow the basics directly.
  const groups = [basics, answers, details];
  return createCsvStream({
    locale,
    header: groups.flatMap(({ titles }) => titles),
    rows: generateReportRows(iterateReports(runTransaction, scope), groups),
  });
}
