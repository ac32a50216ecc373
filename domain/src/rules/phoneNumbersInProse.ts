// Do not import this into the console: the numbering plans are 28 kB gzipped.
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';

import { extractDigits } from './searchText';

/** Fewer digits must be valid in the numbering plan, or they are more likely a code or a part. */
const FULL_NUMBER_DIGIT_COUNT = 10;
const DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4})\b/;

/** Stricter than `findPhoneNumbers`, because most digits in notes are not phone numbers. */
export function findPhoneNumbersInProse(prose: string, country: string) {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // The library reads a number after a comma or semicolon as an extension of the one before.
  const separatedText = prose.replace(/[,;]/g, '\n');
  const matches = findPhoneNumbersInText(separatedText, { defaultCountry, extended: true });
  return matches.flatMap(({ startsAt: startIndex, endsAt: endIndex, number }) => {
    const text = prose.slice(startIndex, endIndex);
    const isPlausible = number.isValid() || extractDigits(text).length >= FULL_NUMBER_DIGIT_COUNT;
    const match = { startIndex, text, dialString: number.number };
    return isPlausible && !DATE_PATTERN.test(text) ? [match] : [];
  });
}
