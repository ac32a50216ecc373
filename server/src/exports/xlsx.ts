import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';

import type { Cell, Worksheet } from 'exceljs';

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
  cell.numFmt = [date && 'yyyy-mm-dd', time && 'hh:mm'].filter(Boolean).join(' ');
}

function writeRow(worksheet: Worksheet, columns: XlsxColumn[], values: XlsxCell[]): void {
  const row = worksheet.addRow([]);
  for (const [index, value] of values.entries()) {
    const cell = row.getCell(index + 1);
    const numberFormat = columns[index]?.numberFormat;
    if (value !== null && typeof value === 'object') {
      setDateTimeValue(cell, value.dateTime);
    } else if (typeof value === 'string' && value.length > MAX_CELL_LENGTH) {
      cell.value = `${value.slice(0, MAX_CELL_LENGTH - 1)}…`;
    } else if (value !== '') {
      cell.value = value;
    }
    if (typeof value === 'number' && numberFormat !== undefined) {
      cell.numFmt = numberFormat;
    }
  }
  row.commit();
}

async function writeWorkbook(sheets: XlsxSheet[], output: PassThrough): Promise<void> {
  const cancellation = new AbortController();
  output.once('close', () => cancellation.abort());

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
      cancellation.signal.throwIfAborted();
      writeRow(worksheet, columns, values);
      if (output.writableNeedDrain) {
        await once(output, 'drain', { signal: cancellation.signal });
      }
    }
    worksheet.commit();
  }
  await workbook.commit();
}

/** Reads the sheets in order, and their rows only as fast as the stream is consumed. */
export function createXlsxStream(sheets: XlsxSheet[]): Readable {
  const output = new PassThrough();
  // Destroying the stream aborts the response, so the client cannot take it for a complete file.
  writeWorkbook(sheets, output).catch((error: Error) => output.destroy(error));
  return output;
}
