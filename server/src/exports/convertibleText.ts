import { getDateWords, listLetterWords } from '../dateWords';

/** Such as "007", "+44 1632", "3/4", "12E3" or a long serial number. */
const NUMBER_LIKE_TEXT = /^[-+(.]*\d[-+().,/:%e \d]*$/i;
/** Excel displays these as they are written. */
const PLAIN_INTEGER = /^(0|[1-9]\d{0,10})$/;
const BOOLEAN = /^(true|false|wahr|falsch|vrai|faux|vero|verdadero|falso)$/i;
const ERROR_VALUE = /^#(n\/a|[\p{Letter}/0]+[!?])$/iu;
/** Cannot start with a sign, which would make it a formula. */
const SHORT_VALUE = /^(?![-+])[\p{Letter}\p{Currency_Symbol}\d ().,'/:%+-]{1,50}$/u;
const TIME_AND_CURRENCY_WORD = /^([ap]m?|t|z|chf|eur|fr|ft|gbp|kč|kr|lei|r|usd|zł)$/;

function isDateOrAmount(text: string, locale: string): boolean {
  const isValueWord = (word: string) =>
    TIME_AND_CURRENCY_WORD.test(word) ||
    [locale, 'en-US', 'en-GB'].some((language) => getDateWords(language).has(word));
  return (
    SHORT_VALUE.test(text) &&
    /\d/.test(text) &&
    listLetterWords(text.replace(/([ap])\.m/i, '$1m')).every(isValueWord)
  );
}

/** True for text that a spreadsheet in `locale` would turn into another type, such as "Sep 5". */
export function isConvertibleText(text: string, locale: string): boolean {
  if (PLAIN_INTEGER.test(text)) {
    return false;
  }
  const patterns = [NUMBER_LIKE_TEXT, BOOLEAN, ERROR_VALUE];
  return patterns.some((pattern) => pattern.test(text)) || isDateOrAmount(text, locale);
}
