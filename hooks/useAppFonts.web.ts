import cyrillicUrl from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import greekUrl from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import latinExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';

import latinUrl from '@/assets/fonts/inter-latin.woff2';

// The browser downloads a subset only when the page contains a character in its range.
const SUBSETS = [
  { url: cyrillicUrl, unicodeRange: 'U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116' },
  { url: greekUrl, unicodeRange: 'U+0370-03FF' },
  { url: latinExtendedUrl, unicodeRange: 'U+0100-02FF, U+1E00-1EFF, U+20A0-20C0' },
  { url: latinUrl, unicodeRange: 'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212' },
];

for (const { url, unicodeRange } of SUBSETS) {
  const descriptors = { unicodeRange, weight: '400 700', display: 'swap' } as const;
  document.fonts.add(new FontFace('Inter', `url("${url}")`, descriptors));
}

/** Always true: the browser draws a fallback font until Inter has loaded. */
export function useAppFonts(): boolean {
  return true;
}
