// PDFKit draws a string in one font and one direction. This module splits text accordingly.
import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';

import { getPrimaryFont, selectFont, type FontWeight } from './fonts';
import { isLatinText } from './latinShaping';

export type Direction = 'ltr' | 'rtl';

export interface TextRun {
  text: string;
  font: Font;
}

interface LogicalRun {
  graphemes: string[];
  font: Font;
  /** The embedding level of the Unicode bidirectional algorithm. Odd levels run right to left. */
  level: number;
}

const RTL_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const BIDI_CONTROL = /\p{Bidi_Control}/u;
/** Intl.Segmenter takes time quadratic in the length of its input. */
const SEGMENTER_CHUNK = /.{1,256}/gsu;

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en');

export function splitGraphemes(text: string): string[] {
  const chunks = text.match(SEGMENTER_CHUNK) ?? [];
  return chunks.flatMap((chunk) => Array.from(segmenter.segment(chunk), ({ segment }) => segment));
}

export function detectDirection(paragraph: string): Direction {
  const isRtl =
    RTL_SCRIPT.test(paragraph) && bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;
  return isRtl ? 'rtl' : 'ltr';
}

/** The runs of `text`, keyed by the index of their first character. */
function groupGraphemes(text: string, weight: FontWeight, levels: Uint8Array) {
  const runs = new Map<number, LogicalRun>();
  let run: LogicalRun | undefined;
  let index = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (!BIDI_CONTROL.test(grapheme)) {
      const font = selectFont(grapheme, weight);
      const level = levels[index] ?? 0;
      if (run?.font !== font || run.level !== level) {
        run = { graphemes: [], font, level };
        runs.set(index, run);
      }
      run.graphemes.push(grapheme);
    }
    index += grapheme.length;
  }
  return runs;
}

function toTextRun({ graphemes, font, level }: LogicalRun): TextRun {
  const isRtl = level % 2 === 1;
  const mirrored = graphemes.map(
    (grapheme) => (isRtl ? bidi.getMirroredCharacter(grapheme) : null) ?? grapheme,
  );
  // fontkit reverses a run by its script. That is wrong for punctuation inside right-to-left text
  // and for Arabic digits, which run left to right.
  const isReversedByFont = RTL_SCRIPT.test(graphemes.join(''));
  return { text: (isRtl === isReversedByFont ? mirrored : mirrored.reverse()).join(''), font };
}

/** Splits one line into runs, in the order in which they are drawn from left to right. */
export function splitRuns(text: string, weight: FontWeight, direction: Direction): TextRun[] {
  if (direction === 'ltr' && isLatinText(text)) {
    return [{ text, font: getPrimaryFont(weight) }];
  }
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const runs = groupGraphemes(text, weight, embedding.levels);
  return bidi
    .getReorderedIndices(text, embedding)
    .flatMap((index) => runs.get(index) ?? [])
    .map(toTextRun);
}
