import { createFormatter, type Formatter } from '@crewdocket/domain/format';
import { getDocumentLocale, TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import type { Language } from '@crewdocket/domain/i18n/languages';
import { LIMITS } from '@crewdocket/domain/limits';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import { compact } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { PdfContent } from './content';
import { buildReportContent } from './reportContent';
import { findLogo } from '../companies/logo';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { getPrintablePhotos } from '../reports/photos';
import { getTemplate } from '../templates/queries';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX'];

interface DocumentFormats {
  language: Language;
  locale: string;
  timeZone: string;
}

// Creating a formatter costs more than building the rest of the content.
const formatters = new LRUCache<string, Formatter, DocumentFormats>({
  max: 100,
  memoMethod: (_key, _staleValue, { context: { language, ...options } }) =>
    createFormatter({ ...options, translator: TRANSLATORS[language] }),
});

export async function loadPdfContent(
  tx: Transaction,
  report: ReportDetails,
  { locale, photoBytes = LIMITS.pdfPhotoBytes }: { locale: string; photoBytes?: number },
): Promise<PdfContent> {
  const company = await getCompany(tx);
  const { name, sector, address, phone, email, logoHash } = company;
  const { fields } = await getTemplate(tx, report.templateId);
  const logo = logoHash === null ? undefined : await findLogo(tx);
  const photos = await getPrintablePhotos(tx, report, photoBytes);
  const { documentLanguage: language, country, timeZone } = company;
  const formats = { language, timeZone, locale: getDocumentLocale(language, country, locale) };
  const formatter = formatters.memo(JSON.stringify(formats), { context: formats });
  const { region = '' } = new Intl.Locale(formats.locale);

  return {
    ...buildReportContent({ report, fields, photos, formatter }),
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? 'LETTER' : 'A4',
    company: { name, logo, details: compact([address, phone, email]).join(' · ') || sector },
  };
}
