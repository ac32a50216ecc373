import { memoize, range } from 'es-toolkit';

const NAME_FORMATS: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'short' },
  // Some languages inflect a month's name after a day.
  { weekday: 'long', day: 'numeric', month: 'long' },
  { weekday: 'short', day: 'numeric', month: 'short' },
];

export function listLetterWords(text: string): string[] {
  return text.toLowerCase().match(/\p{Letter}+/gu) ?? [];
}

/** The lowercase words, such as "sep" and "monday", with which `locale` writes dates. */
export const getDateWords = memoize((locale: string): ReadonlySet<string> => {
  // The first days of a year's months fall on every weekday.
  const dates = range(12).map((monthIndex) => Date.UTC(2027, monthIndex, 1));
  const texts = NAME_FORMATS.flatMap((options) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return dates.map((date) => format.format(date));
  });
  return new Set(texts.flatMap(listLetterWords));
});
