import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { maxBy } from 'es-toolkit/array/maxBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { countKnownHeaders } from './headers';

/** How far down the header may be, below a title and notes. */
const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_COLUMN_COUNT = 200;

export interface TableRow {
  /** Counts from 1 and includes empty rows, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
}

function createFileError(message: string): Error {
  return createApiError('invalid_file', { message });
}

/** Returns null for an unknown `encoding`. `iconv.encodingExists` accepts "constructor". */
function decodeBytes(file: Uint8Array, encoding: string): string | null {
  try {
    return iconv.decode(Buffer.from(file.buffer, file.byteOffset, file.byteLength), encoding);
  } catch {
    return null;
  }
}

export function decodeText(file: Uint8Array, encoding: string): string {
  const text = decodeBytes(file, encoding);
  if (text === null || text.includes('\0')) {
    throw createFileError('This is not a CSV file. In Excel, choose Save As, then CSV UTF-8.');
  }
  return text.replace(/\r\n?/g, '\n').normalize();
}

/** Detects it on the header line alone, because a title or the commas of addresses mislead Papa. */
function detectDelimiter(text: string): string | undefined {
  const parsedLines = text.split('\n', HEADER_SEARCH_ROW_COUNT).map((line) => {
    const { data, meta } = Papa.parse<string[]>(line);
    return { delimiter: meta.delimiter, headerCount: countKnownHeaders(data[0] ?? []) };
  });
  const headerLines = parsedLines.filter(({ headerCount }) => headerCount > 0);
  return maxBy(headerLines, ({ headerCount }) => headerCount)?.delimiter;
}

function assertRowCount(rowCount: number): void {
  if (rowCount > LIMITS.importRowCount) {
    const limit = LIMITS.importRowCount.toLocaleString('en');
    throw createFileError(`This file has more than the limit of ${limit} rows. Split it in parts.`);
  }
}

/** Returns the rows that hold any text. */
function parseRows(text: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;

  function addRow({ data, errors }: Papa.ParseStepResult<string[]>): void {
    rowNumber += 1;
    // After a stray quotation mark, the boundaries of all later rows are unknown.
    if (errors.some((error) => error.type === 'Quotes')) {
      throw createFileError(
        `Row ${rowNumber} has a stray quotation mark. Remove it and try again.`,
      );
    }
    if (data.findLastIndex((cell) => cell !== '') >= MAX_COLUMN_COUNT) {
      throw createFileError(
        `Row ${rowNumber} has more than the limit of ${MAX_COLUMN_COUNT} columns.`,
      );
    }
    const cells = data.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
    if (cells.some(Boolean)) {
      rows.push({ rowNumber, cells });
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    }
  }

  Papa.parse<string[]>(text, { delimiter: detectDelimiter(text), step: addRow });
  return rows;
}

function isTitleRow({ cells }: TableRow): boolean {
  return cells.filter(Boolean).length === 1 && countKnownHeaders(cells) === 0;
}

/** The row with the most known column names. One alone may be a value, such as "Business". */
function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerRows = candidates.filter(({ cells }) => countKnownHeaders(cells) > 1);
  return (
    maxBy(headerRows, ({ cells }) => countKnownHeaders(cells)) ??
    candidates.find((row) => !isTitleRow(row)) ??
    rows[0]
  );
}

/** `headers` is null for a table without a header row, all of whose rows are then data. */
export function readTable(text: string, hasHeader: boolean | undefined) {
  const allRows = parseRows(text);
  const headerRow = findHeaderRow(allRows);
  if (headerRow === undefined) {
    throw createFileError('This file is empty.');
  }
  const isHeader = hasHeader ?? countKnownHeaders(headerRow.cells) > 0;
  // Paged exports repeat the header.
  const isDataRow = ({ rowNumber, cells }: TableRow) =>
    rowNumber > headerRow.rowNumber && !isEqual(cells, headerRow.cells);
  const rows = isHeader ? allRows.filter(isDataRow) : allRows;
  assertRowCount(rows.length);
  return { headers: isHeader ? headerRow.cells : null, rows };
}
