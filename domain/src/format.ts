import { memoize } from 'es-toolkit/function/memoize';

import { getDateConventions, getHourStyle } from './i18n/dateConventions';
import { ENGLISH, type Translator } from './i18n/translator';
import { getRuntimeLocale } from './schemas/locale';

type Instant = string | number | Date;

/** `getHourStyle` decides whether the hour is padded. */
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** The comments show each style in British English. */
const DATE_STYLES = {
  time: { timeStyle: 'short' }, // 09:30
  weekday: { weekday: 'short' }, // Thu
  dayMonth: { day: 'numeric', month: 'short' }, // 7 Jan
  dayMonthLong: { day: 'numeric', month: 'long' }, // 7 January
  dayMonthTime: { day: 'numeric', month: 'short', ...TIME }, // 7 Jan, 09:30
  day: { weekday: 'short', day: 'numeric', month: 'short' }, // Thu 7 Jan
  dayLong: { weekday: 'long', day: 'numeric', month: 'long' }, // Thursday 7 January
  dayTime: { weekday: 'short', day: 'numeric', month: 'short', ...TIME }, // Thu 7 Jan, 09:30
  date: { dateStyle: 'medium' }, // 7 Jan 2027
  dateLong: { dateStyle: 'long' }, // 7 January 2027
  dateTime: { dateStyle: 'medium', timeStyle: 'short' }, // 7 Jan 2027, 09:30
  year: { year: 'numeric' }, // 2027
  monthYear: { month: 'long', year: 'numeric' }, // January 2027
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const LATIN_DIGITS = { numberingSystem: 'latn' };
const COUNT_FORMAT = new Intl.NumberFormat(undefined, LATIN_DIGITS);

type DateStyle = keyof typeof DATE_STYLES;

export type Formatter = ReturnType<typeof createFormatter>;

/** The locale, the time zone and the time default to those of the runtime. */
interface FormatterOptions {
  /** Decides every word, the names of days and months included. Defaults to the console's. */
  translator?: Translator;
  /** Decides the regional formats: the decimal mark, the clock, and the order of day and month. */
  locale?: string;
  timeZone?: string;
  getCurrentTime?: () => Date;
}

export function createFormatter(options: FormatterOptions) {
  const { translator = ENGLISH, locale = getRuntimeLocale() } = options;
  const { timeZone, getCurrentTime = () => new Date() } = options;
  const conventions = getDateConventions(translator.language, locale);
  const { locale: dateLocale, hourCycle } = conventions;

  // Constructing an Intl formatter costs about 100 times as much as using one.
  function memoizeDateFormats(zone: string | undefined, addedParts?: Intl.DateTimeFormatOptions) {
    return memoize(
      (style: DateStyle) =>
        new Intl.DateTimeFormat(dateLocale, {
          ...DATE_STYLES[style],
          ...('hour' in DATE_STYLES[style] && { hour: getHourStyle(conventions) }),
          ...addedParts,
          hourCycle,
          timeZone: zone,
        }),
      // A format keeps the zone that it was constructed in, while a device's zone can change.
      { getCacheKey: (style) => `${style} ${zone ?? new Date().getTimezoneOffset()}` },
    );
  }

  /** Every style that names a day also names its year, unless that is the current one. */
  function createDateFormatter(zone: string | undefined) {
    const getFormat = memoizeDateFormats(zone);
    const getFormatWithYear = memoizeDateFormats(zone, DATE_STYLES.year);
    return function formatDate(date: Date, style: DateStyle): string {
      const needsYear =
        'day' in DATE_STYLES[style] &&
        getFormat('year').format(date) !== formatInstant(getCurrentTime(), 'year');
      return (needsYear ? getFormatWithYear(style) : getFormat(style)).format(date);
    };
  }

  const formatZonedDate = createDateFormatter(timeZone);
  const formatUtcDate = createDateFormatter('UTC');
  const numberOptions = { ...LATIN_DIGITS, maximumFractionDigits: 20 };
  const numberFormat = new Intl.NumberFormat(locale, numberOptions);
  const ungroupedFormat = new Intl.NumberFormat(locale, { ...numberOptions, useGrouping: false });

  function formatInstant(instant: Instant, style: DateStyle): string {
    return formatZonedDate(new Date(instant), style);
  }

  return {
    ...translator,
    dateLocale,
    formatInstant,

    /** "Thu 7 Jan, 10:30 – 12:00". A span over several days names both days, whatever `showDay`. */
    formatTimeSpan: (start: Instant, end: Instant, { showDay = true } = {}): string => {
      if (formatInstant(start, 'date') !== formatInstant(end, 'date')) {
        return `${formatInstant(start, 'dayTime')} – ${formatInstant(end, 'dayTime')}`;
      }
      const times = `${formatInstant(start, 'time')} – ${formatInstant(end, 'time')}`;
      return showDay ? `${formatInstant(start, 'day')}, ${times}` : times;
    },

    /** Formats a zoneless date such as "2027-03-01". */
    formatCalendarDate: (date: string, style: DateStyle = 'dateLong'): string =>
      formatUtcDate(new Date(`${date}T00:00:00Z`), style),

    /** Formats a zoneless time such as "14:30". */
    formatClockTime: (time: string): string =>
      formatUtcDate(new Date(`1970-01-01T${time}:00Z`), 'time'),

    formatNumber: (value: number): string => numberFormat.format(value),

    formatUngroupedNumber: (value: number): string => ungroupedFormat.format(value),

    formatMoney: (amountCents: number, currency: string): string =>
      (amountCents / 100).toLocaleString(locale, { ...LATIN_DIGITS, style: 'currency', currency }),
  };
}

/** "1 report", "3 reports". For the console, which is in English. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
