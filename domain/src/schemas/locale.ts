import { z } from 'zod';

import { optionalNameSchema } from './primitives';

export const DEFAULT_LOCALE = 'en-GB';

function isLanguageTag(value: string): boolean {
  try {
    return Intl.getCanonicalLocales(value).length === 1;
  } catch {
    return false;
  }
}

/** For files made on the server: `locale` decides how their dates and numbers are written. */
export const localeQuerySchema = z.object({
  locale: optionalNameSchema
    .refine(isLanguageTag, 'Use a language tag such as en-GB')
    .default(DEFAULT_LOCALE),
});

/** The locale of the phone or browser. */
export function getRuntimeLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
