import { memoize } from 'es-toolkit/function/memoize';

import { PAGE_MARGINS, PRINT_COLORS } from './styles';
import { drawLine, wrapText, type TextBox } from './textLines';

const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.1;

/** Places content down the page, and continues on a new page where it does not fit. */
export class PageFlow {
  readonly left = PAGE_MARGINS.left;
  readonly width: number;
  /** Memoized, so that a photo used in several answers is embedded once. */
  readonly openImage = memoize((jpeg: Uint8Array) => this.doc.openImage(jpeg));
  private y = PAGE_MARGINS.top;

  constructor(readonly doc: PDFKit.PDFDocument) {
    this.width = doc.page.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
  }

  addSpace(height: number): void {
    this.y += height;
  }

  /** Starts a new page unless `height` fits on the current one. */
  ensureSpace(height: number): void {
    if (this.y + height > this.doc.page.height - PAGE_MARGINS.bottom) {
      this.doc.addPage();
      this.y = PAGE_MARGINS.top;
    }
  }

  /** Takes an unbroken block of `height` and returns the y of its top. */
  reserveBlock(height: number): number {
    this.ensureSpace(height);
    const top = this.y;
    this.y += height;
    return top;
  }

  drawRule(color = PRINT_COLORS.rule, thickness = 0.5): void {
    const top = this.reserveBlock(thickness);
    this.doc.rect(this.left, top, this.width, thickness).fill(color);
  }

  /** Draws texts side by side on shared baselines. A page can end after any line. */
  drawColumns(...columns: (TextBox & { text: string })[]): void {
    const wrappedColumns = columns.map((box) => ({
      box,
      lines: wrapText(this.doc, box.text, box),
    }));
    const lineCount = Math.max(...wrappedColumns.map(({ lines }) => lines.length));
    const fontSize = Math.max(...columns.map(({ style }) => style.size));

    for (let index = 0; index < lineCount; index += 1) {
      const top = this.reserveBlock(fontSize * LINE_HEIGHT_RATIO);
      for (const { box, lines } of wrappedColumns) {
        const line = lines[index];
        if (line !== undefined) {
          drawLine(this.doc, line, box, top + fontSize * BASELINE_RATIO);
        }
      }
    }
  }
}
