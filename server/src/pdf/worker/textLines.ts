import { sumBy } from 'es-toolkit/math/sumBy';
import { LineBreaker } from 'linebreak';

import type { TextStyle } from './styles';
import {
  detectDirection,
  splitGraphemes,
  splitRuns,
  type Direction,
  type TextRun,
} from './textRuns';

export interface TextBox {
  x: number;
  width: number;
  style: TextStyle;
  /** By default a paragraph starts at the side from which it is read. */
  align?: 'left' | 'right';
}

export interface TextLine {
  text: string;
  direction: Direction;
}

const PARAGRAPH_SEPARATOR = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTER = /\p{Cc}/gu;
/** Positioning takes time quadratic in the number of marks on one letter. No script needs more. */
const EXCESS_MARKS = /(\p{M}{8})\p{M}+/gu;

function measureRun(doc: PDFKit.PDFDocument, { text, font }: TextRun, style: TextStyle): number {
  return doc.font(font, style.size).widthOfString(text);
}

export function measureText(doc: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  return sumBy(splitRuns(text, style.weight, 'ltr'), (run) => measureRun(doc, run, style));
}

/** Yields the pieces between which a line may break: words, or the graphemes of an overlong one. */
function* splitAtBreaks(doc: PDFKit.PDFDocument, paragraph: string, box: TextBox) {
  for (const { substring: word } of new LineBreaker(paragraph)) {
    const width = measureText(doc, word, box.style);
    if (width <= box.width) {
      yield { text: word, width };
    } else {
      yield* splitGraphemes(word).map((text) => ({
        text,
        width: measureText(doc, text, box.style),
      }));
    }
  }
}

function wrapParagraph(doc: PDFKit.PDFDocument, paragraph: string, box: TextBox): TextLine[] {
  let line = { text: '', width: 0 };
  const lines = [line];
  for (const piece of splitAtBreaks(doc, paragraph, box)) {
    if (line.width + piece.width > box.width) {
      line = { text: '', width: 0 };
      lines.push(line);
    }
    line.text += piece.text;
    line.width += piece.width;
  }
  const direction = detectDirection(paragraph);
  return lines.map(({ text }) => ({ text: text.trimEnd(), direction }));
}

export function wrapText(doc: PDFKit.PDFDocument, text: string, box: TextBox): TextLine[] {
  const paragraphs = text.normalize().replace(EXCESS_MARKS, '$1').trim().split(PARAGRAPH_SEPARATOR);
  return paragraphs.flatMap((paragraph) =>
    wrapParagraph(doc, paragraph.replace(CONTROL_CHARACTER, ' '), box),
  );
}

export function drawLine(
  doc: PDFKit.PDFDocument,
  { text, direction }: TextLine,
  { x, width, style, align = direction === 'rtl' ? 'right' : 'left' }: TextBox,
  baselineY: number,
): void {
  const runs = splitRuns(text, style.weight, direction);
  const indent = align === 'right' ? width - sumBy(runs, (run) => measureRun(doc, run, style)) : 0;
  doc.fillColor(style.color);
  doc.x = x + indent;
  for (const run of runs) {
    // Each call advances doc.x by the width of its text.
    doc
      .font(run.font, style.size)
      .text(run.text, doc.x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
  }
}
