import { deburr } from 'es-toolkit/string/deburr';

/** Removes case and diacritics, so that "café" matches "CAFE". Apply to text and query alike. */
export function normalizeSearchText(...parts: string[]): string {
  // `deburr` decomposes only Latin letters, so Greek accents are separated first.
  const unaccented = deburr(parts.join(' ').normalize('NFD')).normalize('NFC');
  // Lowercasing turns a trailing "Σ" into the final form "ς", which a longer word lacks.
  return unaccented.toLowerCase().replace(/ς/g, 'σ').replace(/\s+/g, ' ').trim();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** True when every term of `query` occurs somewhere in `parts`. */
export function matchesSearch(query: string, ...parts: string[]): boolean {
  const text = normalizeSearchText(...parts);
  return splitSearchTerms(query).every((term) => text.includes(term));
}
