import { ApiError } from '@crewdocket/domain/errors';
import { maxBy } from 'es-toolkit/array/maxBy';
import readXlsxFile, { type Row, type Sheet } from 'read-excel-file/node';

import { countKnownHeaders } from './headers';
import {
  appendRow,
  createFileError,
  HEADER_SEARCH_ROW_COUNT,
  normalizeText,
  type TableRow,
} from './tableRows';
import { unpackWorkbook } from './unpackWorkbook';

/** The first bytes of a ZIP archive, and of an .xls or password-protected workbook. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const UNREADABLE_MESSAGE =
  'This is not a CSV file or a readable .xlsx workbook. Open it in your spreadsheet program and ' +
  'save it as an Excel Workbook (.xlsx) without a password.';

export function isWorkbook(bytes: Buffer): boolean {
  return WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4));
}

function formatCells(row: Row): string[] {
  return row.map((value) =>
    value instanceof Date
      ? (value.toJSON() ?? '').slice(0, 10)
      : normalizeText(String(value ?? '')),
  );
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(await unpackWorkbook(bytes));
    return sheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => ({ sheet: sheet.trim(), data }));
  } catch (error) {
    throw error instanceof ApiError ? error : createFileError(UNREADABLE_MESSAGE);
  }
}

function countSheetHeaders({ data }: Sheet): number {
  const topRows = data.slice(0, HEADER_SEARCH_ROW_COUNT).map(formatCells);
  return Math.max(...topRows.map(countKnownHeaders));
}

/** Reads `chosenSheet`, or else the first of the sheets with the most known column names. */
export async function readWorkbook(bytes: Buffer, chosenSheet: string | undefined) {
  const sheets = await readSheets(bytes);
  const candidates = sheets.filter(({ sheet }) => sheet === (chosenSheet ?? sheet));
  const selection = maxBy(candidates, countSheetHeaders);
  if (selection === undefined) {
    throw createFileError(
      sheets.length === 0 ? 'This file is empty.' : 'This workbook has no such sheet.',
    );
  }

  const rows: TableRow[] = [];
  for (const [index, row] of selection.data.entries()) {
    appendRow(rows, { rowNumber: index + 1, cells: formatCells(row) });
  }
  const sheetNames = sheets.map(({ sheet }) => sheet);
  return { encoding: 'UTF-8', sheet: selection.sheet, sheets: sheetNames, rows };
}
