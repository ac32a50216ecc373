import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { drawAnswer, drawLabelledText } from './answers';
import { PageFlow } from './pageFlow';
import { PAGE_MARGINS, PRINT_COLORS, TEXT_STYLES } from './styles';
import { drawLine } from './textLines';
import type { PdfContent } from '../content';

const LOGO_SIZE = { width: 162, height: 54 };
const REPORT_NAME_WIDTH = 150;
const FOOTER_BASELINE_OFFSET = 36;

function drawLetterhead(flow: PageFlow, company: PdfContent['company'], reportName: string): void {
  if (company.logo !== undefined) {
    const logo = flow.openImage(company.logo);
    const height = Math.min(LOGO_SIZE.height, (LOGO_SIZE.width * logo.height) / logo.width);
    flow.doc.image(logo, flow.left, flow.reserveBlock(height), { height });
    flow.addSpace(8);
  }
  const companyBox = {
    x: flow.left,
    width: flow.width - REPORT_NAME_WIDTH,
    align: 'left',
  } as const;
  const style = TEXT_STYLES.letterhead;
  flow.drawColumns(
    { ...companyBox, text: company.name, style },
    { x: flow.left, width: flow.width, align: 'right', text: reportName, style },
  );
  flow.drawColumns({ ...companyBox, text: company.details, style: TEXT_STYLES.label });
  flow.addSpace(10);
  flow.drawRule(PRINT_COLORS.accent, 1.5);
}

function drawHeading(flow: PageFlow, { title, headingRows }: PdfContent): void {
  flow.addSpace(16);
  flow.drawColumns({ text: title, x: flow.left, width: flow.width, style: TEXT_STYLES.title });
  flow.addSpace(6);
  for (const row of headingRows) {
    drawLabelledText(flow, row);
    flow.addSpace(2);
  }
  flow.addSpace(12);
}

function drawFooters({ doc, left, width }: PageFlow, reportName: string): void {
  const pageCount = doc.bufferedPageRange().count;
  const box = { x: left, width, style: TEXT_STYLES.footer };
  const baselineY = doc.page.height - FOOTER_BASELINE_OFFSET;
  for (let index = 0; index < pageCount; index += 1) {
    const pageLabel = `Page ${index + 1} of ${pageCount}`;
    doc.switchToPage(index);
    drawLine(doc, { text: reportName, direction: 'ltr' }, box, baselineY);
    drawLine(doc, { text: pageLabel, direction: 'ltr' }, { ...box, align: 'right' }, baselineY);
  }
}

/** @public The worker's task: Piscina calls the default export. */
export default function renderPdf(content: PdfContent): Promise<Uint8Array> {
  const reportName = `Work report ${content.reportNumber}`;
  const doc = new PDFDocument({
    size: content.paperSize,
    margins: PAGE_MARGINS,
    bufferPages: true,
    // Skips loading Helvetica, the default font.
    font: '',
    displayTitle: true,
    info: { Title: reportName, Author: content.company.name, Creator: 'Crewdocket' },
  });

  const flow = new PageFlow(doc);
  drawLetterhead(flow, content.company, reportName);
  drawHeading(flow, content);
  for (const answer of content.answers) {
    drawAnswer(flow, answer);
  }
  drawFooters(flow, reportName);
  doc.end();
  return buffer(doc);
}
