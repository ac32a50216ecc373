// Finds web addresses, e-mail addresses and phone numbers in notes.
import { extractDigits } from '@crewdocket/domain/rules/searchText';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import { LinkifyIt } from 'linkify-it';

export type TextSegment =
  | { type: 'text'; text: string }
  | { type: 'link'; text: string; url: string }
  | { type: 'phone'; text: string; dialString: string };

interface SegmentMatch {
  startIndex: number;
  segment: TextSegment;
}

/** Fewer digits must be valid in the numbering plan, or they are more likely a code or a part. */
const FULL_NUMBER_DIGIT_COUNT = 10;
const DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4})\b/;

const LINK_FINDER = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

function findLinks(text: string): SegmentMatch[] {
  return (LINK_FINDER.match(text) ?? []).map(({ index, raw, url }) => ({
    startIndex: index,
    segment: { type: 'link', text: raw, url },
  }));
}

function findPhoneLinks(text: string, country: string): SegmentMatch[] {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // The library reads a number after a comma or semicolon as an extension of the one before.
  const separatedText = text.replace(/[,;]/g, '\n');
  const matches = findPhoneNumbersInText(separatedText, { defaultCountry, extended: true });
  return matches.flatMap(({ startsAt, endsAt, number }): SegmentMatch[] => {
    const raw = text.slice(startsAt, endsAt);
    const isPlausible = number.isValid() || extractDigits(raw).length >= FULL_NUMBER_DIGIT_COUNT;
    const segment = { type: 'phone' as const, text: raw, dialString: number.number };
    return isPlausible && !DATE_PATTERN.test(raw) ? [{ startIndex: startsAt, segment }] : [];
  });
}

function splitText(text: string, matches: SegmentMatch[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { startIndex, segment } of matches) {
    segments.push({ type: 'text', text: text.slice(index, startIndex) }, segment);
    index = startIndex + segment.text.length;
  }
  segments.push({ type: 'text', text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}

/** The segments' texts add up to `text`. `country` is the company's, and may be empty. */
export function splitAtLinks(text: string, country: string): TextSegment[] {
  return splitText(text, findLinks(text)).flatMap((segment) =>
    segment.type === 'text'
      ? splitText(segment.text, findPhoneLinks(segment.text, country))
      : segment,
  );
}
