import type { Readable } from 'node:stream';

import { createFormatter } from '@crewdocket/domain/format';
import { formatAnswer } from '@crewdocket/domain/rules/answerText';
import type { ReportValue } from '@crewdocket/domain/schemas/report';
import type { ReportExportQuery } from '@crewdocket/domain/schemas/reportActions';
import type { TemplateField } from '@crewdocket/domain/schemas/template';

import { createCsvStream, toInstantCell, type CsvCell } from './csv';
import { listFieldColumns } from './fieldColumns';
import { iterateReports, type ExportedReport } from './reportRows';
import { getCompany } from '../companies/queries';
import type { TransactionRunner } from '../http/router';
import { getLastReportNumber } from '../reports/queries';

const FIXED_COLUMNS: Record<string, (report: ExportedReport, timeZone: string) => CsvCell> = {
  Report: (report) => report.number,
  Received: (report, timeZone) => toInstantCell(report.receivedAt, timeZone),
  Submitted: (report, timeZone) => toInstantCell(report.submittedAt, timeZone),
  Author: (report) => report.authorName,
  Appointment: ({ heading }) => heading.title,
  Client: ({ heading }) => heading.client,
  Address: ({ heading }) => heading.address,
  Project: ({ heading }) => heading.project,
  Invoiced: ({ invoicedAt }, timeZone) => invoicedAt && toInstantCell(invoicedAt, timeZone),
  'Missing photos': (report) => report.missingPhotos.length,
  'Template version': (report) => report.templateVersion,
};

const formatter = createFormatter({});

/** Numbers, dates and times stay as stored, so that a spreadsheet can calculate with them. */
function toAnswerCell(field: Pick<TemplateField, 'kind'>, value: ReportValue | undefined): CsvCell {
  if (typeof value === 'string' && (field.kind === 'date' || field.kind === 'time')) {
    return { dateTime: value };
  }
  const isVerbatim = typeof value === 'string' || typeof value === 'number';
  return isVerbatim ? value : formatAnswer(field, value, formatter);
}

export async function createReportsCsv(
  runTransaction: TransactionRunner,
  { locale, ...filter }: ReportExportQuery,
): Promise<Readable> {
  const fixedTitles = Object.keys(FIXED_COLUMNS);
  const { maxNumber, timeZone, fieldColumns } = await runTransaction(async ({ tx }) => ({
    // Read first: a later report could use a template version that has no columns here.
    maxNumber: await getLastReportNumber(tx),
    timeZone: (await getCompany(tx)).timeZone,
    fieldColumns: await listFieldColumns(tx, fixedTitles),
  }));

  async function* generateRows(): AsyncGenerator<CsvCell[]> {
    for await (const report of iterateReports(runTransaction, { ...filter, maxNumber })) {
      yield [
        ...Object.values(FIXED_COLUMNS).map((getCell) => getCell(report, timeZone)),
        ...fieldColumns.map((column) => toAnswerCell(column, report.values[column.key])),
      ];
    }
  }

  const header = [...fixedTitles, ...fieldColumns.map(({ title }) => title)];
  return createCsvStream({ header, rows: generateRows(), locale });
}
