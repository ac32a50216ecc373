import { PassThrough } from 'node:stream';

import { memoize } from 'es-toolkit';
import type { Cell, Style, Worksheet } from 'exceljs';

import type { CsvCell } from './csv';

/** A string is always stored as text, so it can never become a formula. */
export type XlsxCell = CsvCell | boolean;

interface XlsxColumn {
  title: string;
  /** In characters. */
  width?: number;
  /** An Excel format code for the column's numbers, such as "0.00". It does not round the value. */
  numberFormat?: string;
}

export interface XlsxSheet {
  /** Any text. It is changed as far as Excel's rules for sheet names require. */
  name: string;
  columns: XlsxColumn[];
  rows: Iterable<XlsxCell[]> | AsyncIterable<XlsxCell[]>;
}

const DEFAULT_COLUMN_WIDTH = 18;
/** Excel reports a workbook with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;
const MAX_SHEET_NAME_LENGTH = 31;
const FORBIDDEN_NAME_CHARACTERS = /[*?:/\\[\]']/g;
const RESERVED_SHEET_NAME = 'history';

/** Excel stores a time without a date as a fraction of this day. */
const EXCEL_EPOCH_DATE = '1899-12-30';

/** ExcelJS serializes each style object that it has not seen, so cells with one format share one. */
const getSharedStyle = memoize((numFmt: string | undefined): Partial<Style> => ({ numFmt }));

/** Adds the result to `usedNames`, in lower case. */
function reserveSheetName(name: string, usedNames: Set<string>): string {
  const validName = name.replace(FORBIDDEN_NAME_CHARACTERS, ' ').trim() || 'Sheet';
  let uniqueName = validName.slice(0, MAX_SHEET_NAME_LENGTH);
  for (let copyNumber = 2; usedNames.has(uniqueName.toLowerCase()); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    uniqueName = validName.slice(0, MAX_SHEET_NAME_LENGTH - suffix.length) + suffix;
  }
  usedNames.add(uniqueName.toLowerCase());
  return uniqueName;
}

/** A spreadsheet has no time zones, so the local date and time are written as if they were UTC. */
function setDateTimeValue(cell: Cell, dateTime: string): void {
  const date = /^\d{4}-\d\d-\d\d/.exec(dateTime)?.[0];
  const time = /\d\d:\d\d$/.exec(dateTime)?.[0];
  cell.value = new Date(`${date ?? EXCEL_EPOCH_DATE}T${time ?? '00:00'}Z`);
  cell.style = getSharedStyle([date && 'yyyy-mm-dd', time && 'hh:mm'].filter(Boolean).join(' '));
}

function truncateText(text: string): string {
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH - 1)}…` : text;
}

function writeRow(worksheet: Worksheet, columns: XlsxColumn[], values: XlsxCell[]): void {
  const row = worksheet.addRow([]);
  for (const [index, value] of values.entries()) {
    if (value === null || value === '') {
      continue;
    }
    const cell = row.getCell(index + 1);
    if (typeof value === 'object') {
      setDateTimeValue(cell, value.dateTime);
    } else {
      cell.value = typeof value === 'string' ? truncateText(value) : value;
      cell.style = getSharedStyle(columns[index]?.numberFormat);
    }
  }
  row.commit();
}

/** Reads the sheets in order, and their rows only as fast as the chunks are consumed. */
export async function* generateXlsx(sheets: XlsxSheet[]): AsyncGenerator<Buffer> {
  const output = new PassThrough();
  // Loaded on demand, because it adds to the start time and the idle memory of every process.
  const { default: excel } = await import('exceljs');
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  const usedNames = new Set([RESERVED_SHEET_NAME]);

  for (const { name, columns, rows } of sheets) {
    const worksheet = workbook.addWorksheet(reserveSheetName(name, usedNames), {
      views: [{ state: 'frozen', ySplit: 1 }],
    });
    worksheet.columns = columns.map(({ title, width = DEFAULT_COLUMN_WIDTH }) => ({
      header: title,
      width,
    }));
    worksheet.getRow(1).font = { bold: true };

    for await (const values of rows) {
      writeRow(worksheet, columns, values);
      if (output.readableLength > 0) {
        yield output.read() as Buffer;
      }
    }
    worksheet.commit();
  }
  // Not awaited, because it ends only once the output has been read.
  workbook.commit().catch((error: Error) => output.destroy(error));
  yield* output;
}
