import { Readable } from 'node:stream';

import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { stringify, type Options } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

interface CsvContent {
  header: string[];
  rows: Iterable<CsvCell[]> | AsyncIterable<CsvCell[]>;
  locale: string;
}

const CHUNK_ROW_COUNT = 50;

/** Excel expects semicolons between cells wherever the decimal mark is a comma. */
function createExcelOptions(locale: string): Options {
  const hasDecimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  return {
    delimiter: hasDecimalComma ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\n\t;]/,
    cast: {
      number: (value) => (hasDecimalComma ? String(value).replace('.', ',') : String(value)),
      // As in Excel's own files, CRLF only ends a row. The console counts it to show progress.
      string: (value) => value.replace(/\r\n?/g, '\n').trim(),
    },
  };
}

async function* generateCsvChunks({ header, rows, locale }: CsvContent): AsyncGenerator<string> {
  const options = createExcelOptions(locale);
  // Without a byte order mark, Excel reads UTF-8 as the system's code page.
  yield stringify([header], { ...options, bom: true });

  let pendingRows: CsvCell[][] = [];
  for await (const row of rows) {
    pendingRows.push(row);
    if (pendingRows.length === CHUNK_ROW_COUNT) {
      yield stringify(pendingRows, options);
      pendingRows = [];
    }
  }
  yield stringify(pendingRows, options);
}

/** Reads `content.rows` only as fast as the stream is consumed. */
export function createCsvStream(content: CsvContent): Readable {
  return Readable.from(generateCsvChunks(content), { objectMode: false });
}

/** "2027-03-01 14:30", which Excel reads as a date and time in every locale. */
export function formatCsvInstant(instant: string, timeZone: string): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return `${date} ${time}`;
}
