import { findLanguage, LANGUAGES, type Language } from './languages';

/** Its month, day and hour can be told apart in any format. */
const SAMPLE_INSTANT = new Date('2000-11-22T13:00:00Z');
const MORNING_INSTANT = new Date('2000-11-22T09:30:00Z');

interface DateConventions {
  locale: string;
  hourCycle?: 'h12' | 'h23';
}

function formatSample(
  locale: string,
  options: Intl.DateTimeFormatOptions,
  instant = SAMPLE_INSTANT,
): string {
  const fixedOptions = { timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn' };
  return new Intl.DateTimeFormat(locale, { ...options, ...fixedOptions }).format(instant);
}

/** Day and month names in `language`, with the clock and the order of `readerLocale`. */
export function getDateConventions(language: Language, readerLocale: string): DateConventions {
  if (findLanguage([readerLocale]) === language) {
    return { locale: readerLocale };
  }

  // Intl has no data for most tags such as en-BR, and would fall back to American formats.
  const isMonthFirst = /11.*22/.test(
    formatSample(readerLocale, { day: 'numeric', month: 'numeric' }),
  );
  return {
    locale: language === 'en' && isMonthFirst ? 'en-US' : LANGUAGES[language].locale,
    hourCycle: formatSample(readerLocale, { hour: 'numeric' }).includes('13') ? 'h23' : 'h12',
  };
}

/** The `hour` option that pads as `timeStyle` does, which Intl cannot combine with date parts. */
export function getHourStyle({ locale, hourCycle }: DateConventions): '2-digit' | 'numeric' {
  const text = formatSample(locale, { timeStyle: 'short', hourCycle }, MORNING_INSTANT);
  return text.includes('09') ? '2-digit' : 'numeric';
}
