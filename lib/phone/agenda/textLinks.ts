// Finds web addresses, e-mail addresses and phone numbers in notes.
import { findPhoneNumbersInProse } from '@crewdocket/domain/rules/phoneNumbersInProse';
import { LinkifyIt } from 'linkify-it';

export type TextSegment =
  | { type: 'text'; text: string }
  | { type: 'link'; text: string; url: string }
  | { type: 'phone'; text: string; dialString: string };

interface SegmentMatch {
  startIndex: number;
  segment: TextSegment;
}

const LINK_FINDER = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

function findLinks(text: string): SegmentMatch[] {
  return (LINK_FINDER.match(text) ?? []).map(({ index, raw, url }) => ({
    startIndex: index,
    segment: { type: 'link', text: raw, url },
  }));
}

function findPhoneLinks(text: string, country: string): SegmentMatch[] {
  return findPhoneNumbersInProse(text, country).map(({ startIndex, ...phoneNumber }) => ({
    startIndex,
    segment: { type: 'phone', ...phoneNumber },
  }));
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
