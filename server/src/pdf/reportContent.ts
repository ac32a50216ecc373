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

interface Source {
  report: ReportDetails;
  fields: TemplateField[];
  photos: Map<string, PrintablePhoto>;
  formatter: Formatter;
}

function listFacts({ report, formatter }: Source): Fact[] {
  const { formatMessage } = formatter;
  const { client, address, project } = report.heading;
  const { startedAt, endedAt } = report.timeOnSite;
  const facts = [
    {
      label: formatMessage(client ? 'common.client' : 'common.address'),
      text: client,
      detail: address,
    },
    {
      label: formatMessage('document.visit'),
      text: formatter.formatInstant(startedAt, 'dateLong'),
      detail: endedAt ? formatter.formatTimeSpan(startedAt, endedAt, { showDay: false }) : '',
    },
    { label: formatMessage('document.author'), text: report.authorName, detail: '' },
    { label: formatMessage('common.project'), text: project, detail: '' },
    {
      label: formatMessage('document.originalNumber'),
      text: String(report.originalNumber ?? ''),
      detail: '',
    },
  ];
  return facts.filter(({ text, detail }) => text !== '' || detail !== '');
}

function listNotices(source: Source): Notice[] {
  const { report, fields, formatter } = source;
  const notices: Notice[] = [];
  if (report.voidedAt !== null) {
    const date = formatter.formatInstant(report.voidedAt, 'dateLong');
    const text = formatter.formatMessage('document.voided', {
      date,
      name: report.voidedByName ?? '',
      reason: report.voidReason ?? '',
    });
    notices.push({ type: 'void', text });
  }
  for (const flag of listFlags(fields, getCurrentValues(report))) {
    notices.push({ type: 'flag', text: describeFlag(flag, formatter) });
  }
  if (report.corrections.length > 0) {
    const code = hasSignature(fields, report.values)
      ? 'document.correctedAfterSigning'
      : 'document.corrected';
    notices.push({ type: 'correction', text: formatter.formatMessage(code) });
  }
  return notices;
}

function buildCorrectionBlocks(source: Source): PdfBlock[] {
  const { report, fields, formatter } = source;
  const blocks = describeCorrections(fields, report, formatter).flatMap(
    ({ createdAt, authorName, reason, texts }): PdfBlock[] => {
      const time = formatter.formatInstant(createdAt, 'dateTime');
      const label = formatter.formatMessage('document.correction', {
        time,
        name: authorName,
        reason,
      });
      const changes = texts.map((text) => describeCorrectedText(text, formatter));
      return [
        { type: 'label', text: label },
        { type: 'paragraph', text: changes.join('\n'), isFlagged: false },
      ];
    },
  );
  const text = formatter.formatMessage(
    hasSignature(fields, report.values)
      ? 'document.changesAfterSigning'
      : 'document.changesAfterSubmission',
  );
  return blocks.length === 0 ? [] : [{ type: 'heading', text }, ...blocks];
}

export function buildReportContent(source: Source): Omit<PdfContent, 'company' | 'paperSize'> {
  const { report, fields, photos, formatter } = source;
  const reportName = formatter.formatMessage('document.reportName', { number: report.number });
  const printContext = { formatter, photos, lostPhotos: report.lostPhotos };
  return {
    reportName,
    fileName: buildPdfFileName(report, formatter.language),
    language: formatter.language,
    date: formatter.formatInstant(report.submittedAt, 'dateLong'),
    title: report.heading.title,
    facts: listFacts(source),
    notices: listNotices(source),
    blocks: [
      ...buildAnswerBlocks(fields, getCurrentValues(report), printContext),
      ...buildCorrectionBlocks(source),
    ],
    footer: compact([reportName, report.heading.client]).join(' · '),
    pageNumberPattern: formatter.formatMessage('document.pageNumber', {
      page: '{page}',
      count: '{count}',
    }),
  };
}
