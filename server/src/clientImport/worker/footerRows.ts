import { countFilledCells, type TableRow } from './tableRows';
import { getDateWords, listLetterWords } from '../../dateWords';

const MAX_FOOTER_LENGTH = 120;
const DATE_LOCALES = ['en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'nl'];
const DATE_DIGITS = /\d\d?[-./]\d\d?[-./]\d\d|\D(19|20)\d\d\b/;
const TIMESTAMP_WORD = /^([ap]m|t|z|st|nd|rd|th|gmt|utc|[a-z]{1,2}[sd]t|cet|uhr|at|on|as|of|date)$/;
const EXPORT_NOTE = /^(report )?(exported|generated|printed|created|stand)\b/i;
const TOTAL_WORD =
  /^(grand|(sub)?total[es]?|summe|gesamt|count|(client|customer|contact|record|row)s|page|of)$/;

/** True for the date of the export, alone in its row. */
export function isTimestampRow(row: TableRow): boolean {
  const text = row.cells.join('');
  const isDateWord = (word: string) =>
    TIMESTAMP_WORD.test(word) || DATE_LOCALES.some((locale) => getDateWords(locale).has(word));
  return (
    countFilledCells(row) === 1 &&
    DATE_DIGITS.test(text) &&
    (EXPORT_NOTE.test(text) || listLetterWords(text).every(isDateWord))
  );
}

/** Says why `row` is something that exports put below their list, or returns undefined. */
export function describeFooterRow(row: TableRow): string | undefined {
  const text = row.cells.join(' ').trim();
  if (!/[\p{Letter}\p{Number}]/u.test(text)) {
    return 'This looks like a total or a separator, not a client';
  }
  if (text.length > MAX_FOOTER_LENGTH) {
    return undefined;
  }
  if (isTimestampRow(row)) {
    return 'This looks like the date of the export, not a client';
  }
  const words = listLetterWords(text);
  const isTotal = words.length > 0 && words.every((word) => TOTAL_WORD.test(word));
  return isTotal ? 'This looks like a total or a separator, not a client' : undefined;
}
