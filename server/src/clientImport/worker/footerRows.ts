import { countFilledCells, type TableRow } from './tableRows';
import { getDateWords, listLetterWords } from '../../dateWords';

const MAX_FOOTER_LENGTH = 120;
const TOTAL_MESSAGE = 'This looks like a total or a separator, not a client';
const DATE_LOCALES = ['en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'nl'];
const DATE_DIGITS = /\d\d?[-./]\d\d?[-./]\d\d|\D(19|20)\d\d\b/;
const TIMESTAMP_WORD = /^([ap]m|t|z|st|nd|rd|th|gmt|utc|[a-z]{1,2}[sd]t|cet|uhr|at|on|as|of|date)$/;
const EXPORT_NOTE = /^(report )?(exported|generated|printed|created|stand)\b/i;
const TOTAL_TEXT =
  /^\P{L}*((grand|(sub)?total[es]?|summe|gesamt|count|(client|customer|contact|record|row)s|page|of)(\P{L}+|$))+$/iu;

function isDateWord(word: string): boolean {
  return TIMESTAMP_WORD.test(word) || DATE_LOCALES.some((locale) => getDateWords(locale).has(word));
}

/** True for the date of the export, alone in its row. */
export function isTimestampRow(row: TableRow): boolean {
  const text = row.cells.find(Boolean) ?? '';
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
    return TOTAL_MESSAGE;
  }
  if (text.length > MAX_FOOTER_LENGTH) {
    return undefined;
  }
  if (isTimestampRow(row)) {
    return 'This looks like the date of the export, not a client';
  }
  return TOTAL_TEXT.test(text) ? TOTAL_MESSAGE : undefined;
}
