import { createGap, overlayBands, stackBands, type Band } from './bands';
import { COLUMN_GAP, CORNER_RADIUS, PRINT_COLORS, TEXT_STYLES } from './styles';
import { getColumnFrame, insetFrame, layOutText, type Frame } from './textBands';
import { measureText } from './textLines';
import type { Fact, Notice, PdfContent } from '../content';

const LOGO_SIZE = { width: 130, height: 38 };
const LOGO_GAP = 10;
/** Wide enough for a long date in every language. */
const DATE_WIDTH = 140;
const PANEL_INSET = 12;
const ICON_SIZE = 11;

/** The icons are Feather's flag, edit-2 and x, on its grid of 24 units. */
const ICON_GRID_SIZE = 24;
const NOTICE_STYLES = {
  flag: {
    color: PRINT_COLORS.warning,
    tint: PRINT_COLORS.warningTint,
    iconPath: 'M4 15s1-1 4-1 5 2 8 2 4-1 4-1V3s-1 1-4 1-5-2-8-2-4 1-4 1zM4 22v-7',
  },
  correction: {
    color: PRINT_COLORS.accent,
    tint: PRINT_COLORS.accentTint,
    iconPath: 'M17 3a2.828 2.828 0 1 1 4 4L7.5 20.5 2 22l1.5-5.5L17 3z',
  },
  void: {
    color: PRINT_COLORS.danger,
    tint: PRINT_COLORS.dangerTint,
    iconPath: 'M18 6L6 18M6 6l12 12',
  },
};

function layOutLogo({ doc, x }: Frame, jpeg: Uint8Array): Band & { width: number } {
  const logo = doc.openImage(jpeg);
  const height = Math.min(LOGO_SIZE.height, (LOGO_SIZE.width * logo.height) / logo.width);
  return {
    height,
    width: (height * logo.width) / logo.height,
    draw: (top) => doc.image(logo, x, top, { height }),
  };
}

function layOutLetterhead(frame: Frame, { company, reportName, date }: PdfContent): Band {
  const logo = company.logo && layOutLogo(frame, company.logo);
  const reportNameWidth = measureText(frame.doc, reportName, TEXT_STYLES.reportName);
  const left = insetFrame(
    { ...frame, align: 'left' },
    logo ? logo.width + LOGO_GAP : 0,
    Math.max(DATE_WIDTH, reportNameWidth + COLUMN_GAP),
  );
  const right: Frame = { ...frame, align: 'right' };
  const text = stackBands([
    createGap(4),
    overlayBands([
      layOutText(left, company.name, TEXT_STYLES.companyName),
      layOutText(right, reportName, TEXT_STYLES.reportName),
    ]),
    overlayBands([
      layOutText(left, company.details, TEXT_STYLES.label),
      layOutText(right, date, TEXT_STYLES.label),
    ]),
  ]);
  return logo ? overlayBands([logo, text]) : text;
}

function addPanel({ doc, x, width }: Frame, content: Band, color: string, padding: number): Band {
  const height = content.height + 2 * padding;
  return {
    height,
    draw(top) {
      doc.roundedRect(x, top, width, height, CORNER_RADIUS).fill(color);
      content.draw(top + padding);
    },
  };
}

function layOutFacts(frame: Frame, facts: Fact[]): Band {
  const weights = facts.map(() => 1);
  const cells = facts.map(({ label, text, detail }, index) => {
    const column = getColumnFrame(insetFrame(frame, PANEL_INSET, PANEL_INSET), weights, index);
    return stackBands([
      layOutText(column, label, TEXT_STYLES.label),
      layOutText(column, text, TEXT_STYLES.value),
      layOutText(column, detail, TEXT_STYLES.body),
    ]);
  });
  return addPanel(frame, overlayBands(cells), PRINT_COLORS.panel, 8);
}

function layOutNotice(frame: Frame, { type, text }: Notice): Band {
  const { color, tint, iconPath } = NOTICE_STYLES[type];
  const icon: Band = {
    height: ICON_SIZE,
    draw(top) {
      frame.doc
        .save()
        .translate(frame.x + PANEL_INSET, top + 1)
        .scale(ICON_SIZE / ICON_GRID_SIZE);
      frame.doc
        .lineWidth(2)
        .lineCap('round')
        .lineJoin('round')
        .path(iconPath)
        .stroke(color)
        .restore();
    },
  };
  const textFrame = insetFrame(frame, PANEL_INSET + ICON_SIZE + 6, PANEL_INSET);
  const message = layOutText(textFrame, text, { ...TEXT_STYLES.value, color });
  return addPanel(frame, overlayBands([icon, message]), tint, 5);
}

export function layOutHeader(frame: Frame, content: PdfContent): Band[] {
  return [
    layOutLetterhead(frame, content),
    createGap(12),
    layOutText(frame, content.title, TEXT_STYLES.title),
    createGap(5),
    layOutFacts(frame, content.facts),
    ...content.notices.flatMap((notice) => [createGap(5), layOutNotice(frame, notice)]),
  ];
}
