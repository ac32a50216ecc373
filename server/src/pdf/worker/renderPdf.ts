import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { drawBands, paginateBands } from './bands';
import { layOutBlock } from './blockBands';
import { layOutHeader } from './headerBands';
import { PAGE_MARGINS, TEXT_STYLES } from './styles';
import { createPageFrame, insetFrame, layOutLines, layOutText, type Frame } from './textBands';
import type { PdfContent } from '../content';

const FOOTER_OFFSET = 44;
const PAGE_NUMBER_WIDTH = 100;

function drawFooter(
  frame: Frame,
  content: PdfContent,
  pageNumber: number,
  pageCount: number,
): void {
  const top = frame.doc.page.height - FOOTER_OFFSET;
  const pageLabel = content.pageNumberPattern
    .replace('{page}', String(pageNumber))
    .replace('{count}', String(pageCount));
  const [firstLine] = layOutLines(
    insetFrame(frame, 0, PAGE_NUMBER_WIDTH),
    content.footer,
    TEXT_STYLES.label,
  );
  firstLine?.draw(top);
  layOutText({ ...frame, align: 'right' }, pageLabel, TEXT_STYLES.label).draw(top);
}

/** @public The worker's task: Piscina calls the default export. */
export default function renderPdf(content: PdfContent): Promise<Uint8Array> {
  const doc = new PDFDocument({
    size: content.paperSize,
    margins: PAGE_MARGINS,
    // Skips loading Helvetica, the default font.
    font: '',
    displayTitle: true,
    lang: content.language,
    info: { Title: content.reportName, Author: content.company.name, Creator: 'Crewdocket' },
  });

  const frame = createPageFrame(doc);
  const bands = [
    ...layOutHeader(frame, content),
    ...content.blocks.flatMap((block) => layOutBlock(frame, block)),
  ];
  const pages = paginateBands(bands, doc.page.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom);
  for (const [index, page] of pages.entries()) {
    if (index > 0) {
      doc.addPage();
    }
    drawBands(page, PAGE_MARGINS.top);
    drawFooter(frame, content, index + 1, pages.length);
  }

  doc.end();
  return buffer(doc);
}
