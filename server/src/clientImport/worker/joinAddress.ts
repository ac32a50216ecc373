import { normalizeWords } from '@crewdocket/domain/rules/searchText';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { hasRole, LOCALITY_ROLES } from './columns';
import type { Role } from './headers';

export interface AddressPart {
  role: Role | undefined;
  text: string;
}

/** The neighbours that share a line, as in "Ring 4, 24103 Kiel" and "12 Elm St, Salem, OR 97301". */
const SPACED_PAIRS = new Set([
  'street houseNumber',
  'address houseNumber',
  'houseNumber street',
  'houseNumber address',
  'leadingPostcode city',
  'state postcode',
]);

function containsWords(words: string, text: string): boolean {
  return ` ${words} `.includes(` ${normalizeWords(text)} `);
}

/** Removes the parts that a whole address beside them already has. */
function removeRepeatedParts(parts: AddressPart[]): AddressPart[] {
  const [wholeParts, otherParts] = partition(parts, ({ role }) => role === 'address');
  if (wholeParts.length === 0 || otherParts.length === 0) {
    return parts;
  }
  const lines = wholeParts.flatMap(({ text }) => text.split(/[,\n]/)).map(normalizeWords);
  const wholeWords = lines.join(' ');
  const otherWords = normalizeWords(otherParts.map(({ text }) => text).join(' '));
  const street = otherParts.find(({ role }) => role === 'street')?.text;

  // The town Ashford is not repeated in "12 Ashford Road", so streets are left out of the search.
  const localityWords =
    street !== undefined && containsWords(wholeWords, street)
      ? wholeWords.replace(normalizeWords(street), '')
      : lines
          .filter((line) => line.split(' ').every((word) => containsWords(otherWords, word)))
          .join(' ');

  function isRepeated(part: AddressPart): boolean {
    if (hasRole(part, LOCALITY_ROLES)) {
      return containsWords(localityWords, part.text);
    }
    // Nor is flat 12 repeated in "12 Elm St".
    const isBareUnit = part.role === 'unit' && !part.text.includes(' ');
    return containsWords(isBareUnit ? localityWords : wholeWords, part.text);
  }
  return parts.filter((part) => part.role === 'address' || !isRepeated(part));
}

/** Joins the filled columns of one address, street first, into a single line. */
export function joinAddress(parts: AddressPart[]): string {
  const distinctParts = uniqBy(parts, ({ role, text }) => `${role} ${text}`);
  const orderedParts = sortBy(removeRepeatedParts(distinctParts), [
    (part) => LOCALITY_ROLES.findIndex((role) => role === part.role),
  ]);
  const texts = orderedParts.map(({ role, text }, index) => {
    const separator = SPACED_PAIRS.has(`${orderedParts[index - 1]?.role} ${role}`) ? ' ' : '\n';
    return separator + text;
  });
  const lines = texts.join('').split('\n');
  return lines
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(/ ?,$/, ''))
    .filter(Boolean)
    .join(', ');
}
