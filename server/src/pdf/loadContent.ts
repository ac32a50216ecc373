import { createFormatter, formatCount, type Formatter } from '@crewdocket/domain/format';
import { formatAnswer } from '@crewdocket/domain/rules/answerText';
import { buildPdfFileName } from '@crewdocket/domain/rules/reportFileName';
import { isAnswered } from '@crewdocket/domain/rules/reportValues';
import {
  buildSignaturePath,
  getSignatureViewport,
  isSignature,
} from '@crewdocket/domain/rules/signaturePath';
import type { Report, ReportValue } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { compact } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { LabelledText, PdfAnswer, PdfContent, PrintablePhoto } from './content';
import { findLogo } from '../companies/logo';
import { getCompany } from '../companies/queries';
import type { RequestContext } from '../context';
import { getPrintablePhotos } from '../reports/photos';
import { getReport } from '../reports/queries';
import { getTemplate } from '../templates/queries';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX'];

// Creating a formatter costs more than the rest of this module's work.
const formatters = new LRUCache<string, Formatter, { locale: string; timeZone: string }>({
  max: 100,
  memoMethod: (_key, _staleValue, { context }) => createFormatter(context),
});

function listHeadingRows(report: Report, formatter: Formatter): LabelledText[] {
  const headingRows = [
    { label: 'Client', text: report.heading.client },
    { label: 'Address', text: report.heading.address },
    { label: 'Project', text: report.heading.project },
    { label: 'Reported by', text: report.authorName },
    { label: 'Submitted', text: formatter.formatInstant(report.submittedAt, 'dateTime') },
    { label: 'Received', text: formatter.formatInstant(report.receivedAt, 'dateTime') },
  ];
  return headingRows.filter(({ text }) => text !== '');
}

function buildAnswer(
  field: TemplateField,
  value: ReportValue | undefined,
  { photos, formatter }: { photos: Map<string, PrintablePhoto>; formatter: Formatter },
): PdfAnswer {
  const { label } = field;
  if (isAnswered(value) && Array.isArray(value)) {
    const receivedPhotos = compact(value.map((hash) => photos.get(hash)));
    const missingCount = value.length - receivedPhotos.length;
    const notice = `${missingCount} of ${formatCount(value.length, 'photo')} not received yet`;
    return { label, photos: receivedPhotos, notice: missingCount > 0 ? notice : '' };
  }
  if (isAnswered(value) && isSignature(value)) {
    return { label, path: buildSignaturePath(value), ...getSignatureViewport(value) };
  }
  return { label, text: formatAnswer(field, value, formatter) };
}

export async function loadPdfContent(
  context: RequestContext,
  reportId: string,
  locale: string,
): Promise<PdfContent> {
  const { tx } = context;
  const report = await getReport(context, reportId);
  const { name, sector, address, phone, email, timeZone, logoHash } = await getCompany(tx);
  const { fields } = await getTemplate(tx, report.templateId);
  const logo = logoHash === null ? undefined : await findLogo(tx);
  const photos = await getPrintablePhotos(tx, report);

  const formatter = formatters.memo(`${locale} ${timeZone}`, { context: { locale, timeZone } });
  const { region = '' } = new Intl.Locale(locale);
  const contacts = [phone, email].filter(Boolean).join(' · ');
  return {
    fileName: buildPdfFileName(report),
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? 'LETTER' : 'A4',
    company: { name, details: [sector, address, contacts].filter(Boolean).join('\n'), logo },
    reportNumber: report.number,
    title: report.heading.title,
    headingRows: listHeadingRows(report, formatter),
    answers: fields.map((field) =>
      buildAnswer(field, report.values[field.key], { photos, formatter }),
    ),
  };
}
