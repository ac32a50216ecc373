import { generateCsv } from './csv';
import { createReportColumns, generateReportRows } from './reportColumns';
import { iterateReportPages, loadExportScope, type ExportQuery } from './reportRows';
import type { FileChunks } from './snapshot';
import type { Transaction } from '../db/database';

export async function prepareReportsCsv(
  tx: Transaction,
  { locale, ...filter }: ExportQuery,
): Promise<FileChunks> {
  const scope = await loadExportScope(tx, filter);
  const { basics, answers, details, recovery } = createReportColumns(scope);
  // Other programs read this file by position, so a new column goes at the end.
  const groups = [basics, answers, details, recovery];
  return generateCsv({
    locale,
    header: groups.flatMap(({ titles }) => titles),
    rows: generateReportRows(iterateReportPages(tx, scope), groups),
  });
}
