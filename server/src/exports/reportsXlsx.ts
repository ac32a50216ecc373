import { createApiError } from '@crewdocket/domain/errors';
import { formatCount } from '@crewdocket/domain/format';
import { LIMITS } from '@crewdocket/domain/limits';
import { readAnswers, type Answer } from '@crewdocket/domain/rules/answers';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { and } from 'drizzle-orm';
import { pick, uniq } from 'es-toolkit';

import type { CsvCell } from './csv';
import { assignColumnTitles, createColumnLayout } from './fieldColumns';
import {
  BASIC_COLUMNS,
  createFixedGroup,
  createReportColumns,
  DETAIL_COLUMNS,
  generateReportRows,
  toAnswerCell,
} from './reportColumns';
import {
  iterateReportPages,
  listFieldHistories,
  loadExportScope,
  type ExportedReport,
  type ExportQuery,
  type ExportScope,
  type TemplateVersion,
} from './reportRows';
import type { FileChunks } from './snapshot';
import { generateXlsx, type XlsxSheet } from './xlsx';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { reports } from '../db/schema/reports';

const LIMIT_MESSAGE = `A workbook holds at most ${LIMITS.xlsxReportCount.toLocaleString('en')} reports. Choose a shorter period, or CSV.`;

/** What identifies the report on each row of a table's sheet. */
const ROW_COLUMNS = pick({ ...BASIC_COLUMNS, ...DETAIL_COLUMNS }, [
  'Report',
  'Visit date',
  'Author',
  'Client',
  'Address',
  'Project',
]);

function narrowScope(
  scope: ExportScope,
  isKept: (version: TemplateVersion) => boolean,
): ExportScope {
  const versions = scope.versions.filter(isKept);
  const hasKeptVersion = filterByIds(
    reports.templateId,
    versions.map(({ id }) => id),
  );
  return { ...scope, versions, where: and(scope.where, hasKeptVersion) };
}

/** Leaves out the versions that no matching report uses, and with them their empty columns. */
async function loadWorkbookScope(tx: Transaction, filter: ExportQuery): Promise<ExportScope> {
  const scope = await loadExportScope(tx, filter);
  const rows = await tx
    .select({ templateId: reports.templateId })
    .from(reports)
    .where(scope.where)
    .limit(LIMITS.xlsxReportCount + 1);
  if (rows.length > LIMITS.xlsxReportCount) {
    throw createApiError('invalid_input', { message: LIMIT_MESSAGE });
  }
  const usedIds = new Set(rows.map(({ templateId }) => templateId));
  return narrowScope(scope, ({ id }) => usedIds.has(id));
}

function toSummaryCell(answer: Answer): CsvCell {
  return answer.kind === 'table' ? formatCount(answer.value.length, 'row') : toAnswerCell(answer);
}

function buildReportsSheet(tx: Transaction, scope: ExportScope): XlsxSheet {
  const { basics, details, answers, recovery } = createReportColumns(scope, toSummaryCell);
  const groups = [basics, details, answers, recovery];
  return {
    name: 'Reports',
    columns: groups.flatMap(({ titles }) => titles).map((title) => ({ title })),
    rows: generateReportRows(iterateReportPages(tx, scope), groups),
  };
}

/** `isOnSheet` selects the table in each template version that has it. */
function buildTableSheet(
  tx: Transaction,
  fullScope: ExportScope,
  name: string,
  isOnSheet: (field: TemplateField) => boolean,
): XlsxSheet {
  const scope = narrowScope(fullScope, ({ fields }) => fields.some(isOnSheet));
  const origin = createFixedGroup(ROW_COLUMNS, scope.timeZone);
  const histories = listFieldHistories(scope.versions).map((fields) =>
    fields.filter(isOnSheet).flatMap(({ columns = [] }) => columns),
  );
  const { titles, buildCells } = createColumnLayout(
    assignColumnTitles(histories, origin.titles),
    toAnswerCell,
  );

  function listTableRows(report: ExportedReport): CsvCell[][] {
    const table = report.answers.find(({ field }) => isOnSheet(field));
    if (table?.kind !== 'table') {
      return [];
    }
    const originCells = origin.getCells(report);
    const { columns = [] } = table.field;
    return table.value.map((row) => [...originCells, ...buildCells(readAnswers(columns, row))]);
  }

  async function* generateRows(): AsyncGenerator<CsvCell[]> {
    for await (const page of iterateReportPages(tx, scope)) {
      yield* page.flatMap(listTableRows);
    }
  }

  return {
    name,
    columns: [...origin.titles, ...titles].map((title) => ({ title })),
    rows: generateRows(),
  };
}

export async function prepareReportsXlsx(
  tx: Transaction,
  filter: ExportQuery,
): Promise<FileChunks> {
  const scope = await loadWorkbookScope(tx, filter);
  const tableHistories = listFieldHistories(scope.versions).map((fields) =>
    fields.filter(({ kind }) => kind === 'table'),
  );
  const sheetNames = assignColumnTitles(tableHistories, []);
  const tableSheets = uniq([...sheetNames.values()]).map((name) =>
    buildTableSheet(tx, scope, name, (field) => sheetNames.get(field) === name),
  );
  return generateXlsx([buildReportsSheet(tx, scope), ...tableSheets]);
}
