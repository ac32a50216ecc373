import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import { maxBy } from 'es-toolkit/array/maxBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { detectContent, sampleColumn } from './columnContent';
import { isTimestampRow } from './footerRows';
import { countKnownHeaders } from './headers';
import {
  assertRowCount,
  countFilledCells,
  createFileError,
  HEADER_SEARCH_ROW_COUNT,
  type TableRow,
} from './tableRows';

/** "Clients" is a title above a wider header, and otherwise the header of a list of names. */
function isTitleRow(row: TableRow, nextRow: TableRow | undefined): boolean {
  const isAboveHeader =
    nextRow !== undefined && countFilledCells(nextRow) > 1 && countKnownHeaders(nextRow.cells) > 0;
  return countFilledCells(row) === 1 && (countKnownHeaders(row.cells) === 0 || isAboveHeader);
}

/** The row with the most known column names. One alone may be a value, such as "Business". */
function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerRows = candidates.filter(({ cells }) => countKnownHeaders(cells) > 1);
  return (
    maxBy(headerRows, ({ cells }) => countKnownHeaders(cells)) ??
    candidates.find((row, index) => !isTitleRow(row, candidates[index + 1])) ??
    rows[0]
  );
}

/** In an unknown language, a header is plain words above phone numbers, e-mail or streets. */
function isHeader({ cells }: TableRow, rowsBelow: TableRow[]): boolean {
  if (countKnownHeaders(cells) > 0) {
    return true;
  }
  return (
    !/[\d@]/.test(cells.join('')) &&
    cells.some((cell, index) => cell !== '' && detectContent(sampleColumn(rowsBelow, index)))
  );
}

/** Without a header row, `headers` are empty strings and all rows are data. */
export function findTable(fileRows: TableRow[], hasHeader: boolean | undefined) {
  const allRows = dropRightWhile(fileRows, isTimestampRow);
  const headerRow = findHeaderRow(allRows);
  if (headerRow === undefined) {
    throw createFileError('This file is empty.');
  }
  // Paged exports repeat the header.
  const rowsBelow = allRows.filter(
    ({ rowNumber, cells }) => rowNumber > headerRow.rowNumber && !isEqual(cells, headerRow.cells),
  );

  if (hasHeader ?? isHeader(headerRow, rowsBelow)) {
    assertRowCount(rowsBelow.length);
    return { hasHeader: true, headers: headerRow.cells, rows: rowsBelow };
  }
  assertRowCount(allRows.length);
  const widestRow = maxBy(allRows, ({ cells }) => cells.length) ?? headerRow;
  return { hasHeader: false, headers: widestRow.cells.map(() => ''), rows: allRows };
}
