import { createApiError } from '@crewdocket/domain/errors';
import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import { LIMITS } from '@crewdocket/domain/limits';
import { DEFAULT_LOCALE } from '@crewdocket/domain/schemas/locale';
import type { ReportDetails } from '@crewdocket/domain/schemas/reportDetails';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { MailMessage } from './mailer';
import { getSender } from './senders';
import { getCompany } from '../companies/queries';
import type { Dependencies } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { mails, type MailRow } from '../db/schema/mails';
import { reports } from '../db/schema/reports';
import { loadPdfContent } from '../pdf/loadContent';
import { REPORT_DETAILS_JSON } from '../reports/select';
import { throttleSuccesses } from '../throttling/counters';
import { buildReportMailThrottles } from '../throttling/mailRules';

/** Tried in turn until the PDF fits. The photos beyond each are embedded as thumbnails. */
const PHOTO_BYTE_BUDGETS = [6_000_000, 3_000_000, 0];
const TOO_LARGE_MESSAGE = `The PDF is larger than ${LIMITS.mailedPdfBytes / 1_000_000} MB even with small photos. Export it instead.`;

const MAIL_CODES = { subject: 'document.mailSubject', body: 'document.mailBody' } as const;
const CORRECTED_MAIL_CODES = {
  subject: 'document.correctedMailSubject',
  body: 'document.correctedMailBody',
} as const;

type Sources = Awaited<ReturnType<typeof loadSources>>;

async function loadSources(tx: Transaction, mail: MailRow) {
  const rows = await tx
    .select({ report: REPORT_DETAILS_JSON })
    .from(mails)
    .innerJoin(reports, eq(reports.id, mails.reportId))
    .where(eq(mails.id, mail.id));
  return {
    report: requireRow(rows).report,
    sender: await getSender(tx, mail.senderId),
    company: await getCompany(tx),
  };
}

/** English as it is written in `country`. Intl would write it the American way where it has none. */
function getCountryLocale(country: string): string {
  const locale = `en-${country || 'GB'}`;
  const isKnown = new Intl.DateTimeFormat(locale).resolvedOptions().locale === locale;
  return isKnown ? locale : DEFAULT_LOCALE;
}

async function renderAttachment(
  { database, pdfRenderer }: Dependencies,
  report: ReportDetails,
  locale: string,
) {
  for (const photoBytes of PHOTO_BYTE_BUDGETS) {
    const { fileName, bytes } = await pdfRenderer.renderContent(report.companyId, () =>
      database.runInCompany(report.companyId, (tx) =>
        loadPdfContent(tx, report, { locale, photoBytes }),
      ),
    );
    if (bytes.length < LIMITS.mailedPdfBytes) {
      return { filename: fileName, content: bytes, contentType: 'application/pdf' };
    }
  }
  throw createApiError('mail_refused', { message: TOO_LARGE_MESSAGE });
}

function composeMessage(mail: MailRow, { report, sender, company }: Sources): MailMessage {
  const isAutomatic = mail.kind === 'automatic';
  const { formatMessage } = TRANSLATORS[company.documentLanguage];
  const codes = report.correctedAt === null ? MAIL_CODES : CORRECTED_MAIL_CODES;
  const { number, heading } = report;
  const paragraphs = [
    mail.message,
    formatMessage(codes.body, { number, title: heading.title }),
    isAutomatic ? company.name : `${sender.name}\n${company.name}`,
  ];
  return {
    to: mail.recipient,
    replyTo: isAutomatic && company.email !== '' ? company.email : sender.email,
    subject: formatMessage(codes.subject, { number, company: company.name }),
    text: compact(paragraphs).join('\n\n'),
  };
}

export async function sendReportMail(dependencies: Dependencies, mail: MailRow): Promise<void> {
  const { config, database, mailer } = dependencies;
  const sources = await database.runInCompany(mail.companyId, (tx) => loadSources(tx, mail));
  const locale = mail.locale ?? getCountryLocale(sources.company.country);
  const throttles = buildReportMailThrottles(config, {
    ...mail,
    senderEmail: sources.sender.email,
  });

  await throttleSuccesses(dependencies, throttles, async () =>
    mailer.sendMail({
      ...composeMessage(mail, sources),
      // The same at every attempt, so that the recipient's mailbox can discard a repeat.
      messageId: `<${mail.id}@${new URL(config.PUBLIC_URL).hostname}>`,
      attachments: [await renderAttachment(dependencies, sources.report, locale)],
    }),
  );
}
