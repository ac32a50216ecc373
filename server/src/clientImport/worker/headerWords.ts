import { normalizeSearchText } from '@crewdocket/domain/rules/searchText';

import { TAGS_BY_WORD } from './headerVocabulary';

const MAX_HEADER_LENGTH = 60;
const PHRASE_LENGTHS = [3, 2];
const CAMEL_CASE_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})|(?=\p{Lu}\p{Ll})/gu;

/** Splits "rechnungsadresse" into known words, longest first. Undefined if any part is unknown. */
function splitCompound(text: string): string[] | undefined {
  if (text === '') {
    return [];
  }
  for (let length = text.length; length > 0; length -= 1) {
    const word = text.slice(0, length);
    // With other single letters, "phoned" would be a kind of phone.
    const isPart = TAGS_BY_WORD.has(word) && (length > 1 || word === 's');
    const laterWords = isPart ? splitCompound(text.slice(length)) : undefined;
    if (laterWords !== undefined) {
      return [word, ...laterWords];
    }
  }
  return undefined;
}

/** The words and numbers of `header`, the same whether it is spaced, camel case or run together. */
export function splitHeader(header: string): string[] {
  if (header.length > MAX_HEADER_LENGTH) {
    return [];
  }
  const spacedHeader = header.replace(CAMEL_CASE_BOUNDARY, ' ').replace(/[#№]/g, ' number ');
  const tokens: string[] = normalizeSearchText(spacedHeader).match(/[^\P{L}ºª]+|\d+/gu) ?? [];

  const words: string[] = [];
  while (tokens.length > 0) {
    const tokenCount =
      PHRASE_LENGTHS.find((count) => TAGS_BY_WORD.has(tokens.slice(0, count).join(''))) ?? 1;
    const text = tokens.splice(0, tokenCount).join('');
    words.push(...(splitCompound(text) ?? [text]));
  }
  return words;
}
