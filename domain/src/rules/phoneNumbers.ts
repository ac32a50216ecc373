// Do not import this into the console: the numbering plans are 28 kB gzipped.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { extractDigits, hasOnlyPhoneCharacters, SUBSCRIBER_DIGIT_COUNT } from './searchText';

export interface PhoneNumber {
  /** As it was typed. */
  text: string;
  /** In international form or, if the numbering plan does not know it, the typed digits. */
  dialString: string;
  /** Without country code and trunk prefix, so every spelling of the number contains them. */
  nationalDigits: string;
}

const MIN_DIGIT_COUNT = 5;
const MIN_NATIONAL_DIGIT_COUNT = 6;
/** From this length, a number has its area code even if a spreadsheet dropped its leading zero. */
const FULL_NATIONAL_DIGIT_COUNT = 9;
const MAX_DIGIT_COUNT = 17;

/** Digits that are not dialled. */
const ANNOTATIONS = [
  /(?<![a-z])(ext|x|poste|int|dw|#)[.: ]*\d{1,5}(?![ /.-]*\d)/gi, // ext. 12
  /\b\d\d?([:.]\d\d)? ?([-–] ?\d\d?([:.]\d\d)? ?)?(h|hrs?|am|pm|uhr)\b/gi, // 24h, 8-17 Uhr
  /\b\d\d?:\d\d\b|\b24\/7\b|\(\d\d?[-–]\d\d?\)/g, // 9:30, 24/7, (9-5)
  /\(\d{1,4}\)(?![\s/.–-]*\d)/g, // (2)
  /\s\d(\.|st|nd|rd|th) ?(?=[a-z])/gi, // 2. OG, 1st floor
];
const DIGIT_RUN = /(\(?\+ ?)?\(?\d[\d\t \u00a0\u202f()./+‐‑‒–—−-]*/g;
const DIGIT_GROUP = /(\(?\+ ?)?[^\s/]+[\s/‐‑‒–—−-]*/g;

function parseNumber(text: string, country: string) {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return parsePhoneNumberFromString(toTypedDialString(text), { defaultCountry });
}

function toTypedDialString(text: string): string {
  // In "+44 (0)20 ..." the trunk prefix is not dialled.
  return /^\(?\+/.test(text) ? `+${extractDigits(text.replace('(0)', ''))}` : extractDigits(text);
}

function trimSeparators(text: string): string {
  return text.replace(/\D+$/, '');
}

/** Parses `text` if it has a possible length and the prefix that its country requires. */
function parseCompleteNumber(text: string, country: string): PhoneNumber | undefined {
  const digits = extractDigits(text);
  if (digits.length < SUBSCRIBER_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) {
    return undefined;
  }
  const parsed = parseNumber(text, country);
  if (!parsed?.isPossible() || parsed.nationalNumber.length < MIN_NATIONAL_DIGIT_COUNT) {
    return undefined;
  }
  const hasPrefix = digits !== parsed.nationalNumber;
  if (!hasPrefix && digits !== extractDigits(parsed.formatNational())) {
    return undefined;
  }
  const { number: dialString, nationalNumber: nationalDigits } = parsed;
  return { text: trimSeparators(text), dialString, nationalDigits };
}

/** A local, foreign or mistyped number. Shorter digits are something else, such as a flat's. */
function parseIncompleteNumbers(text: string, country: string): PhoneNumber[] {
  const digits = extractDigits(text);
  if (digits.length > MAX_DIGIT_COUNT && text.includes('/')) {
    return text.split('/').flatMap((part) => parseIncompleteNumbers(part.trim(), country));
  }
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) {
    return [];
  }
  const parsed = digits.length < FULL_NATIONAL_DIGIT_COUNT ? undefined : parseNumber(text, country);
  const dialString = parsed?.isPossible() ? parsed.number : toTypedDialString(text);
  return [{ text: trimSeparators(text), dialString, nationalDigits: digits.replace(/^0/, '') }];
}

/** The complete number at the start of `groups`: one that another follows, or else the longest. */
function findLeadingNumber(groups: string[], country: string) {
  const parseGroups = (start: number, end: number) =>
    parseCompleteNumber(groups.slice(start, end).join(''), country);
  const endIndexes = groups.map((_group, index) => groups.length - index);

  function isFollowedByNumber(index: number): boolean {
    const remainingDigitCount = extractDigits(groups.slice(index).join('')).length;
    return groups[index - 1]?.includes('/')
      ? remainingDigitCount >= MIN_DIGIT_COUNT
      : endIndexes.some((end) => parseGroups(index, end) !== undefined);
  }

  const candidates = endIndexes.flatMap((groupCount) => {
    const phoneNumber = parseGroups(0, groupCount);
    return phoneNumber ? [{ phoneNumber, groupCount }] : [];
  });
  return candidates.find(({ groupCount }) => isFollowedByNumber(groupCount)) ?? candidates[0];
}

/** Only the numbering plan can tell where a number ends, because spaces separate its parts too. */
function splitDigitRun(run: string, country: string): PhoneNumber[] {
  const groups: string[] = run.match(DIGIT_GROUP) ?? [];
  const phoneNumbers: PhoneNumber[] = [];
  let skippedText = '';

  while (groups.length > 0) {
    const leading = findLeadingNumber(groups, country);
    if (leading === undefined) {
      skippedText += groups.shift();
    } else {
      phoneNumbers.push(...parseIncompleteNumbers(skippedText, country), leading.phoneNumber);
      skippedText = '';
      groups.splice(0, leading.groupCount);
    }
  }
  return [...phoneNumbers, ...parseIncompleteNumbers(skippedText, country)];
}

/**
 * The numbers in the free text of a phone field. `country` is the company's, and may be empty. The
 * library's own finder reads a second number after a comma as an extension of the first.
 */
export function findPhoneNumbers(text: string, country: string): PhoneNumber[] {
  const plainText = ANNOTATIONS.reduce((result, pattern) => result.replace(pattern, ';'), text);
  return (plainText.match(DIGIT_RUN) ?? []).flatMap((run) => splitDigitRun(run, country));
}

export function isPhoneQuery(query: string): boolean {
  return hasOnlyPhoneCharacters(query) && extractDigits(query).length >= MIN_DIGIT_COUNT;
}

/** Turns "+44 1632 96" and "01632 96" into "1632 96", which a search finds in both spellings. */
export function removeDialPrefix(query: string, country: string): string {
  const digits = extractDigits(query);
  // The library keeps the leading zero of a number that is not yet complete.
  const nationalDigits = (parseNumber(query, country)?.nationalNumber ?? digits).replace(/^0/, '');
  const prefixLength = digits.length - nationalDigits.length;
  if (prefixLength <= 0 || !digits.endsWith(nationalDigits)) {
    return query;
  }
  return query.replace(new RegExp(String.raw`^(\D*\d){${prefixLength}}\D*`), '').replace(')', '');
}
