// fontkit's OpenType shaping takes two thirds of the time of a typical PDF. Latin text needs only
// one glyph per character and pair kerning, which can be looked up.
import { memoize } from 'es-toolkit/function/memoize';
import type { Font, GlyphRun } from 'fontkit';

/** Characters that the primary font has and that never combine or hide. */
const LATIN_TEXT = /^[ -~\u00A0-\u00AC\u00AE-\u0148\u014A-\u017F\u202F–—‘’“”…€]*$/;

/** Inter would otherwise print "->" as an arrow and "3x4" with a multiplication sign. */
const FONT_FEATURES = { calt: false };

export function isLatinText(text: string): boolean {
  return LATIN_TEXT.test(text);
}

/** Returns a font that behaves like `font` but lays out Latin text without the shaping engine. */
export function addLatinShaping(font: Font): Font {
  const shapeText = (text: string) => font.layout(text, { ...FONT_FEATURES });
  const getGlyph = memoize((character: string) => font.glyphForCodePoint(character.charCodeAt(0)));
  const getKernedAdvance = memoize((pair: string) => shapeText(pair).positions[0]?.xAdvance ?? 0);

  function layout(text: string): GlyphRun {
    if (!isLatinText(text)) {
      return shapeText(text);
    }
    const characters = text.split('');
    const run = shapeText('');
    run.glyphs = characters.map((character) => getGlyph(character));
    run.positions = characters.map((_character, index) => ({
      xAdvance: getKernedAdvance(text.slice(index, index + 2)),
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return run;
  }

  return Object.assign(Object.create(font) as Font, { layout });
}
