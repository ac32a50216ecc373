import { compact } from 'es-toolkit/array/compact';
import { zip } from 'es-toolkit/array/zip';

import { createGap, overlayBands, type Band } from './bands';
import { PRINT_COLORS, TEXT_STYLES, type TextStyle } from './styles';
import { getColumnFrame, layOutLines, layOutRule, layOutText, type Frame } from './textBands';
import type { PdfBlock } from '../content';

const ROW_PADDING = 2.5;

export function layOutTable(frame: Frame, { columns, rows }: PdfBlock<'table'>): Band[] {
  const weights = columns.map(({ isWide }) => (isWide ? 1.8 : 1));

  function layOutCells<Cell>(
    texts: string[],
    style: TextStyle,
    layOut: (frame: Frame, text: string, style: TextStyle) => Cell,
  ): Cell[] {
    return columns.map(({ isNumeric }, index) => {
      const column = getColumnFrame(frame, weights, index);
      return layOut(isNumeric ? { ...column, align: 'right' } : column, texts[index] ?? '', style);
    });
  }

  const titleCells = layOutCells(
    columns.map(({ title }) => title),
    TEXT_STYLES.label,
    layOutText,
  );
  const header = [{ ...overlayBands(titleCells), keepWithNext: true }, createGap(ROW_PADDING)];

  // A band for each line, because six full cells can be taller than a page.
  const rowBands = rows.flatMap((row) => {
    const lines = zip(...layOutCells(row, TEXT_STYLES.body, layOutLines)).map((cells) =>
      overlayBands(compact(cells)),
    );
    const joinedBands = [layOutRule(frame, PRINT_COLORS.rule), createGap(ROW_PADDING), ...lines];
    return [
      ...joinedBands.map((band) => ({ ...band, header, keepWithNext: true })),
      { ...createGap(ROW_PADDING), keepWithNext: false },
    ];
  });
  return [...header, ...rowBands];
}
