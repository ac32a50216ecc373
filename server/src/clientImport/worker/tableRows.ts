import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import truncate from 'es-toolkit/compat/truncate';

/** How far down the header may be, below a title and notes. */
export const HEADER_SEARCH_ROW_COUNT = 20;
export const MAX_COLUMN_COUNT = 200;

export interface TableRow {
  /** Counts from 1 and includes empty rows, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
}

export function createFileError(message: string): Error {
  return createApiError('invalid_file', { message });
}

export function shortenText(text: string): string {
  return truncate(text, { length: 60, omission: '…' });
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > LIMITS.importRowCount) {
    const limit = LIMITS.importRowCount.toLocaleString('en');
    throw createFileError(`This file has more than the limit of ${limit} rows. Split it in parts.`);
  }
}

export function assertColumnCount(columnCount: number, rowNumber: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw createFileError(
      `Row ${rowNumber} has more than the limit of ${MAX_COLUMN_COUNT} columns.`,
    );
  }
}

/** Appends the row to `rows` if it holds any text. Throws as soon as a limit is exceeded. */
export function appendRow(rows: TableRow[], { rowNumber, cells }: TableRow): void {
  assertColumnCount(cells.findLastIndex((cell) => cell !== '') + 1, rowNumber);
  const trimmedCells = cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
  if (trimmedCells.some(Boolean)) {
    rows.push({ rowNumber, cells: trimmedCells });
    assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
  }
}

export function countFilledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize();
}
