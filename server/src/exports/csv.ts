import { toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { stringify, type Options } from 'csv-stringify/sync';

import { isConvertibleText } from './convertibleText';

/** A date, a time or both, which a spreadsheet should parse. A plain string stays text. */
interface DateTimeCell {
  dateTime: string;
}

export type CsvCell = string | number | DateTimeCell | null;

interface CsvContent {
  header: string[];
  rows: Iterable<CsvCell[]> | AsyncIterable<CsvCell[]>;
  locale: string;
}

const CHUNK_ROW_COUNT = 100;

/** As in Excel's own files, CRLF only ends a row. The console counts it to show progress. */
function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

function castText(rawText: string, locale: string) {
  const text = normalizeText(rawText);
  if (!isConvertibleText(text, locale)) {
    return text;
  }
  // A leading tab marks the cell as text and, unlike the apostrophe of `escape_formulas`, is not
  // displayed. Such text cannot call a function, even in a program that trims the tab.
  return { value: `\t${text}`, escape_formulas: false };
}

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
      string: (text) => castText(text, locale),
      object: ({ dateTime }) => normalizeText(String(dateTime)),
    },
  };
}

/** Reads `rows` only as fast as the chunks are consumed. */
export async function* generateCsv({ header, rows, locale }: CsvContent): AsyncGenerator<Buffer> {
  const options = createExcelOptions(locale);
  // Without a byte order mark, Excel reads UTF-8 as the system's code page.
  yield Buffer.from(stringify([header], { ...options, bom: true }));

  let pendingRows: CsvCell[][] = [];
  for await (const row of rows) {
    pendingRows.push(row);
    if (pendingRows.length === CHUNK_ROW_COUNT) {
      yield Buffer.from(stringify(pendingRows, options));
      pendingRows = [];
    }
  }
  yield Buffer.from(stringify(pendingRows, options));
}

/** "2027-03-01 14:30", which Excel reads as a date and time in every locale. */
export function toInstantCell(instant: string, timeZone: string): DateTimeCell {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return { dateTime: `${date} ${time}` };
}
