import { chunk } from 'es-toolkit/array/chunk';

import { createGap, overlayBands, stackBands, type Band } from './bands';
import { layOutPhotos, layOutSignature } from './imageBands';
import { PRINT_COLORS, TEXT_STYLES } from './styles';
import { layOutTable } from './tableBands';
import {
  getColumnFrame,
  insetFrame,
  layOutLines,
  layOutRule,
  layOutText,
  type Frame,
} from './textBands';
import type { PdfBlock, Reading } from '../content';

const GRID_WEIGHTS = [1, 1, 1];
const GRID_ROW_GAP = 3;
const BLOCK_GAP = 5;
const TICK_BOX_SIZE = 10;
const TICK_PATH = 'M2.6 5.2L4.4 7L7.5 3.3';

function layOutGrid<Item>(
  frame: Frame,
  items: Item[],
  layOutItem: (column: Frame, item: Item) => Band,
): Band[] {
  return chunk(items, GRID_WEIGHTS.length).flatMap((rowItems) => [
    createGap(GRID_ROW_GAP),
    overlayBands(
      rowItems.map((item, index) => layOutItem(getColumnFrame(frame, GRID_WEIGHTS, index), item)),
    ),
  ]);
}

function layOutReading(frame: Frame, { label, text, isFlagged }: Reading): Band {
  return stackBands([
    layOutText(frame, label, TEXT_STYLES.label),
    layOutText(frame, text, isFlagged ? TEXT_STYLES.flagged : TEXT_STYLES.value),
  ]);
}

function layOutChecklistItem(
  frame: Frame,
  { text, isTicked }: PdfBlock<'checklist'>['items'][number],
): Band {
  const { doc, x } = frame;

  function drawBox(top: number): void {
    doc
      .save()
      .translate(x, top + 1.5)
      .roundedRect(0, 0, TICK_BOX_SIZE, TICK_BOX_SIZE, 3);
    if (isTicked) {
      doc.fill(PRINT_COLORS.accent).lineWidth(1).path(TICK_PATH).stroke(PRINT_COLORS.paper);
    } else {
      doc.lineWidth(0.6).stroke(PRINT_COLORS.outline);
    }
    doc.restore();
  }

  const label = layOutText(insetFrame(frame, TICK_BOX_SIZE + 6), text, TEXT_STYLES.body);
  return overlayBands([{ height: TICK_BOX_SIZE, draw: drawBox }, label]);
}

function layOutHeading(frame: Frame, text: string): Band {
  const bands = [
    createGap(11),
    layOutText(frame, text.toUpperCase(), TEXT_STYLES.heading),
    createGap(1),
    layOutRule(frame, PRINT_COLORS.accent),
  ];
  return { ...stackBands(bands), keepWithNext: true };
}

export function layOutBlock(frame: Frame, block: PdfBlock): Band[] {
  switch (block.type) {
    case 'heading':
      return [layOutHeading(frame, block.text)];
    case 'label':
      return [
        createGap(BLOCK_GAP),
        { ...layOutText(frame, block.text, TEXT_STYLES.caption), keepWithNext: true },
      ];
    case 'paragraph': {
      const style = block.isFlagged ? TEXT_STYLES.flagged : TEXT_STYLES.body;
      return [createGap(GRID_ROW_GAP), ...layOutLines(frame, block.text, style)];
    }
    case 'readings':
      return [
        createGap(BLOCK_GAP - GRID_ROW_GAP),
        ...layOutGrid(frame, block.readings, layOutReading),
      ];
    case 'checklist':
      return layOutGrid(frame, block.items, layOutChecklistItem);
    case 'table':
      return [createGap(GRID_ROW_GAP), ...layOutTable(frame, block)];
    case 'photos':
      return layOutPhotos(frame, block);
    case 'signature':
      return [layOutSignature(frame, block)];
  }
}
