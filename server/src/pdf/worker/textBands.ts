import { sum } from 'es-toolkit/math/sum';

import { stackBands, type Band } from './bands';
import { COLUMN_GAP, PAGE_MARGINS, type TextStyle } from './styles';
import { drawLine, wrapText } from './textLines';

const LINE_HEIGHT_RATIO = 1.36;
const BASELINE_RATIO = 1.04;

/** A column of the page. */
export interface Frame {
  doc: PDFKit.PDFDocument;
  x: number;
  width: number;
  align?: 'left' | 'right';
}

export function createPageFrame(doc: PDFKit.PDFDocument): Frame {
  const { left, right } = PAGE_MARGINS;
  return { doc, x: left, width: doc.page.width - left - right };
}

export function insetFrame(frame: Frame, left: number, right = 0): Frame {
  return { ...frame, x: frame.x + left, width: frame.width - left - right };
}

/** The column at `index` when `frame` is divided in proportion to `weights`. */
export function getColumnFrame(frame: Frame, weights: number[], index: number): Frame {
  const unitWidth = (frame.width - COLUMN_GAP * (weights.length - 1)) / sum(weights);
  const x = frame.x + sum(weights.slice(0, index)) * unitWidth + index * COLUMN_GAP;
  return { ...frame, x, width: (weights[index] ?? 0) * unitWidth };
}

/** One band for each line, so that a page can end after any of them. */
export function layOutLines(frame: Frame, text: string, style: TextStyle): Band[] {
  const box = { ...frame, style };
  const lines = text === '' ? [] : wrapText(frame.doc, text, box);
  return lines.map((line) => ({
    height: style.size * LINE_HEIGHT_RATIO,
    draw: (top) => drawLine(frame.doc, line, box, top + style.size * BASELINE_RATIO),
  }));
}

/** For text of bounded length. Its line breaks are removed, so that it always fits a page. */
export function layOutText(frame: Frame, text: string, style: TextStyle): Band {
  return stackBands(layOutLines(frame, text.replace(/[\n\r\u2028\u2029]+/g, ' '), style));
}

export function layOutRule({ doc, x, width }: Frame, color: string): Band {
  const height = 0.6;
  return { height, draw: (top) => doc.rect(x, top, width, height).fill(color) };
}
