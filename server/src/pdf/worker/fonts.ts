import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { memoize } from 'es-toolkit/function/memoize';
import { create as parseFont, type Font } from 'fontkit';

import { addLatinShaping } from './latinShaping';

export type FontWeight = keyof typeof PRIMARY_FONT_FILES;

const require = createRequire(import.meta.url);

const PRIMARY_FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

const EMOJI_FONT_FILE =
  require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}|\uFE0F/u;

/** Tried in order. `pattern` avoids reading a file that cannot contain the character. */
const FALLBACK_FONTS = [
  { pattern: /\p{Extended_Pictographic}/u, file: EMOJI_FONT_FILE },
  {
    pattern: /\p{Script_Extensions=Arabic}/u,
    file: require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  },
  {
    pattern: /\p{Script_Extensions=Hebrew}/u,
    file: require.resolve('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
  },
  {
    pattern: /\p{Script_Extensions=Devanagari}/u,
    file: require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  },
  {
    pattern: /\p{Script=Thai}/u,
    file: require.resolve('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
  },
  {
    pattern: /\p{Script=Hangul}/u,
    file: require.resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
  },
  {
    pattern: /\p{Symbol}/u,
    file: require.resolve('@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf'),
  },
  // Chinese and Japanese, with their punctuation and full-width forms.
  {
    pattern: /./u,
    file: require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  },
];

/** A font is parsed on first use and kept for the life of the worker. */
const loadFont = memoize((file: string) => parseFont(readFileSync(file)) as Font);

export const getPrimaryFont = memoize((weight: FontWeight) =>
  addLatinShaping(loadFont(PRIMARY_FONT_FILES[weight])),
);

/** The font for one grapheme. With no glyph in any font, the primary font draws a box. */
export function selectFont(grapheme: string, weight: FontWeight): Font {
  const hasGlyph = (font: Font) => font.hasGlyphForCodePoint(grapheme.codePointAt(0) ?? 0);
  if (EMOJI_PRESENTATION.test(grapheme) && hasGlyph(loadFont(EMOJI_FONT_FILE))) {
    return loadFont(EMOJI_FONT_FILE);
  }
  const primaryFont = getPrimaryFont(weight);
  if (hasGlyph(primaryFont)) {
    return primaryFont;
  }
  const fallback = FALLBACK_FONTS.find(
    ({ pattern, file }) => pattern.test(grapheme) && hasGlyph(loadFont(file)),
  );
  return fallback === undefined ? primaryFont : loadFont(fallback.file);
}
