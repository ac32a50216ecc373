import { deburr } from 'es-toolkit/string/deburr';

/** Keyboards differ in which of these they type, and people often leave them out. */
const APOSTROPHES = /['’‘ʼ`´]/g;
const DASHES = /[‐‑‒–—−]/g;
const QUOTATION_MARKS = /[“”„«»]/g;
const PLAIN_ASCII = /^[ -~]*$/;
const PHONE_CHARACTERS = /^[\d\s+()./-]+$/;
/** The end of a phone number, which no country code or trunk prefix changes. */
export const SUBSCRIBER_DIGIT_COUNT = 7;

function removeDiacritics(text: string): string {
  // `deburr` decomposes only Latin letters, so Greek accents are separated first.
  return PLAIN_ASCII.test(text) ? text : deburr(text.normalize('NFD')).normalize('NFC');
}

/**
 * Removes case, diacritics and typography, so that "café" matches "CAFE". Apply to text and query
 * alike. A change to it needs a migration of the stored `search_text` columns.
 */
export function normalizeSearchText(...parts: string[]): string {
  const plainText = removeDiacritics(parts.join(' '))
    .replace(APOSTROPHES, '')
    .replace(DASHES, '-')
    .replace(QUOTATION_MARKS, '"');
  // Lowercasing turns a trailing "Σ" into the final form "ς", which a longer word lacks.
  return plainText.toLowerCase().replace(/ς/g, 'σ').replace(/\s+/g, ' ').trim();
}

/** Like `normalizeSearchText`, with a space in place of all punctuation. */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text.replace(/\p{Punctuation}/gu, ' '));
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function hasOnlyPhoneCharacters(text: string): boolean {
  return PHONE_CHARACTERS.test(normalizeSearchText(text));
}

/** Compares the last digits, for the console, whose bundle has no room for numbering plans. */
export function containsPhoneNumber(text: string, phoneNumber: string): boolean {
  const lastDigits = extractDigits(phoneNumber).slice(-SUBSCRIBER_DIGIT_COUNT);
  return (
    lastDigits.length === SUBSCRIBER_DIGIT_COUNT &&
    hasOnlyPhoneCharacters(phoneNumber) &&
    extractDigits(text).includes(lastDigits)
  );
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** True when every term of `query` occurs somewhere in `parts`, or it is a phone number in them. */
export function matchesSearch(query: string, ...parts: string[]): boolean {
  const text = normalizeSearchText(...parts);
  return (
    splitSearchTerms(query).every((term) => text.includes(term)) || containsPhoneNumber(text, query)
  );
}
