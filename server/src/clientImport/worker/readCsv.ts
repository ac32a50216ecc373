import { maxBy } from 'es-toolkit/array/maxBy';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { detectEncoding } from './detectEncoding';
import { countKnownHeaders } from './headers';
import {
  appendRow,
  createFileError,
  HEADER_SEARCH_ROW_COUNT,
  normalizeText,
  type TableRow,
} from './tableRows';

const NOT_CSV_MESSAGE =
  'This is not a CSV file. In Excel, choose Save As, then Excel Workbook or CSV UTF-8.';
const WRONG_ENCODING_MESSAGE = 'This is not a CSV file in that character set. Choose another one.';
const VCARD_MESSAGE =
  'This is a vCard file. In Google Contacts or Outlook, export your contacts as CSV instead. ' +
  'For contacts from a phone or iCloud, import this file there first.';

/** Returns null for an unknown `encoding`. `iconv.encodingExists` accepts "constructor". */
function decodeBytes(bytes: Buffer, encoding: string): string | null {
  try {
    return iconv.decode(bytes, encoding);
  } catch {
    return null;
  }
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
    appendRow(rows, { rowNumber, cells: data });
  }

  Papa.parse<string[]>(text, { delimiter: detectDelimiter(text), step: addRow });
  return rows;
}

export function readCsv(bytes: Buffer, chosenEncoding: string | undefined) {
  const encoding = chosenEncoding ?? detectEncoding(bytes);
  const text = decodeBytes(bytes, encoding);
  if (text === null || text.includes('\0')) {
    throw createFileError(chosenEncoding === undefined ? NOT_CSV_MESSAGE : WRONG_ENCODING_MESSAGE);
  }
  if (/^\s*BEGIN:VCARD/i.test(text)) {
    throw createFileError(VCARD_MESSAGE);
  }
  return { encoding, sheet: null, sheets: [], rows: parseRows(normalizeText(text)) };
}
