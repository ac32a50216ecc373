import { createFormatter } from '@crewdocket/domain/format';
import type { Answer } from '@crewdocket/domain/rules/answers';
import { describeFlag, formatAnswer } from '@crewdocket/domain/rules/answerText';
import { describeCorrectedText, describeCorrections } from '@crewdocket/domain/rules/corrections';
import { findFlag } from '@crewdocket/domain/rules/flags';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import { flatten } from 'es-toolkit';

import { toInstantCell, type CsvCell } from './csv';
import { assignColumnTitles, createColumnLayout, reserveTitle } from './fieldColumns';
import { listFieldHistories, type ExportedReport, type ExportScope } from './reportRows';

type FixedColumns = Record<string, (report: ExportedReport, timeZone: string) => CsvCell>;

/** Some adjacent columns of a sheet. */
interface ColumnGroup {
  titles: string[];
  getCells: (report: ExportedReport) => CsvCell[];
}

const formatter = createFormatter({ locale: 'en-GB' });

function describeReportCorrections(report: ExportedReport, timeZone: string): string {
  const lines = describeCorrections(report.template.fields, report, formatter).map(
    ({ createdAt, authorName, reason, texts }) => {
      const { dateTime } = toInstantCell(createdAt, timeZone);
      const changes = texts.map((text) => describeCorrectedText(text, formatter));
      return `${authorName}, ${dateTime} (${reason}): ${changes.join('; ')}`;
    },
  );
  return lines.join('\n');
}

export const BASIC_COLUMNS = {
  Report: (report) => report.number,
  Received: (report, timeZone) => toInstantCell(report.receivedAt, timeZone),
  Submitted: (report, timeZone) => toInstantCell(report.submittedAt, timeZone),
  Author: (report) => report.authorName,
  Appointment: ({ heading }) => heading.title,
  Client: ({ heading }) => heading.client,
  Address: ({ heading }) => heading.address,
  Project: ({ heading }) => heading.project,
  Invoiced: ({ invoicedAt }, timeZone) => invoicedAt && toInstantCell(invoicedAt, timeZone),
  'Missing photos': (report) => report.missingPhotos.length + report.lostPhotos.length,
  'Template version': (report) => report.templateVersion,
} satisfies FixedColumns;

export const DETAIL_COLUMNS = {
  Template: (report) => report.template.name,
  'Visit date': ({ timeOnSite }, timeZone) => ({
    dateTime: toCalendarDate(timeOnSite.startedAt, timeZone),
  }),
  Flags: ({ answers }) =>
    answers
      .flatMap((answer) => findFlag(answer) ?? [])
      .map((flag) => describeFlag(flag, formatter))
      .join('\n'),
  Corrections: describeReportCorrections,
} satisfies FixedColumns;

/** The number that a report had, and that its client may know, before a restore renumbered it. */
const RECOVERY_COLUMNS = {
  'Earlier number': (report) => report.originalNumber,
} satisfies FixedColumns;

/** Numbers, dates and times stay as stored, so that a spreadsheet can calculate with them. */
export function toAnswerCell(answer: Answer): CsvCell {
  switch (answer.kind) {
    case 'number':
      return answer.value;
    case 'date':
    case 'time':
      return { dateTime: answer.value };
    default:
      return formatAnswer(answer, formatter);
  }
}

export function createFixedGroup(
  columns: FixedColumns,
  timeZone: string,
  usedTitles = new Set<string>(),
): ColumnGroup {
  const cellGetters = Object.values(columns);
  return {
    titles: Object.keys(columns).map((title) => reserveTitle(title, usedTitles)),
    getCells: (report) => cellGetters.map((getCell) => getCell(report, timeZone)),
  };
}

/** The columns of a sheet with one row per report. No two have the same title. */
export function createReportColumns({ versions, timeZone }: ExportScope, toCell = toAnswerCell) {
  const basics = createFixedGroup(BASIC_COLUMNS, timeZone);
  const { titles, buildCells } = createColumnLayout(
    assignColumnTitles(listFieldHistories(versions), basics.titles),
    toCell,
  );
  const answers: ColumnGroup = { titles, getCells: (report) => buildCells(report.answers) };
  const usedTitles = new Set(titles);
  const details = createFixedGroup(DETAIL_COLUMNS, timeZone, usedTitles);
  const recovery = createFixedGroup(RECOVERY_COLUMNS, timeZone, usedTitles);
  return { basics, answers, details, recovery };
}

export async function* generateReportRows(
  pages: AsyncIterable<ExportedReport[]>,
  groups: ColumnGroup[],
): AsyncGenerator<CsvCell[]> {
  for await (const page of pages) {
    yield* page.map((report) => flatten(groups.map(({ getCells }) => getCells(report))));
  }
}
