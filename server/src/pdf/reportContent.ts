import type { Formatter } from '@crewdocket/domain/format';
import { hasSignature } from '@crewdocket/domain/rules/answers';
import { describeFlag } from '@crewdocket/domain/rules/answerText';
import {
  describeCorrectedText,
  describeCorrections,
  getCurrentValues,
} from '@crewdocket/domain/rules/corrections';
import { listFlags } from '@crewdocket/domain/rules/flags';
import { buildPdfFileName } from '@crewdocket/domain/rules/reportFileName';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { compact } from 'es-toolkit';

import { buildAnswerBlocks } from './answerBlocks';
import type { Fact, Notice, PdfBlock, PdfContent, PrintablePhoto } from './content';
import { PDF_LABELS } from './labels';

interface Source {
  report: ReportDetails;
  fields: TemplateField[];
  photos: Map<string, PrintablePhoto>;
  formatter: Formatter;
}

function listFacts({ report, formatter }: Source): Fact[] {
  const { client, address, project } = report.heading;
  const { startedAt, endedAt } = report.timeOnSite;
  const facts = [
    { label: client ? PDF_LABELS.client : PDF_LABELS.address, text: client, detail: address },
    {
      label: PDF_LABELS.visit,
      text: formatter.formatInstant(startedAt, 'dateLong'),
      detail: endedAt ? formatter.formatTimeSpan(startedAt, endedAt, { showDay: false }) : '',
    },
    { label: PDF_LABELS.author, text: report.authorName, detail: '' },
    { label: PDF_LABELS.project, text: project, detail: '' },
    { label: PDF_LABELS.originalNumber, text: String(report.originalNumber ?? ''), detail: '' },
  ];
  return facts.filter(({ text, detail }) => text !== '' || detail !== '');
}

function listNotices(source: Source): Notice[] {
  const { report, fields, formatter } = source;
  const notices: Notice[] = [];
  if (report.voidedAt !== null) {
    const date = formatter.formatInstant(report.voidedAt, 'dateLong');
    const text = PDF_LABELS.describeVoiding(
      date,
      report.voidedByName ?? '',
      report.voidReason ?? '',
    );
    notices.push({ type: 'void', text });
  }
  for (const flag of listFlags(fields, getCurrentValues(report))) {
    notices.push({ type: 'flag', text: describeFlag(flag, formatter) });
  }
  if (report.corrections.length > 0) {
    const text = hasSignature(fields, report.values)
      ? PDF_LABELS.signedCorrectionsNotice
      : PDF_LABELS.unsignedCorrectionsNotice;
    notices.push({ type: 'correction', text });
  }
  return notices;
}

function buildCorrectionBlocks(source: Source): PdfBlock[] {
  const { report, fields, formatter } = source;
  const blocks = describeCorrections(fields, report, formatter).flatMap(
    ({ createdAt, authorName, reason, texts }): PdfBlock[] => {
      const dateTime = formatter.formatInstant(createdAt, 'dateTime');
      return [
        { type: 'label', text: PDF_LABELS.describeCorrection(dateTime, authorName, reason) },
        { type: 'paragraph', text: texts.map(describeCorrectedText).join('\n'), isFlagged: false },
      ];
    },
  );
  const text = hasSignature(fields, report.values)
    ? PDF_LABELS.signedCorrectionsHeading
    : PDF_LABELS.unsignedCorrectionsHeading;
  return blocks.length === 0 ? [] : [{ type: 'heading', text }, ...blocks];
}

export function buildReportContent(source: Source): Omit<PdfContent, 'company' | 'paperSize'> {
  const { report, fields, photos, formatter } = source;
  const reportName = PDF_LABELS.formatReportName(report.number);
  const printContext = { formatter, photos, lostPhotos: report.lostPhotos };
  return {
    reportName,
    fileName: buildPdfFileName(report),
    date: formatter.formatInstant(report.submittedAt, 'dateLong'),
    title: report.heading.title,
    facts: listFacts(source),
    notices: listNotices(source),
    blocks: [
      ...buildAnswerBlocks(fields, getCurrentValues(report), printContext),
      ...buildCorrectionBlocks(source),
    ],
    footer: compact([reportName, report.heading.client]).join(' · '),
    pageNumberPattern: PDF_LABELS.pageNumberPattern,
  };
}
