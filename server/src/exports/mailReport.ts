import { createApiError } from '@crewdocket/domain/errors';
import {
  UNCONFIRMED_SENDER_MESSAGE,
  type ReportMail,
} from '@crewdocket/domain/schemas/reportActions';
import { compact } from 'es-toolkit';

import { recordChange } from '../changes/recordChange';
import { getCompany } from '../companies/queries';
import type { Dependencies, RequestContext } from '../context';
import type { TransactionRunner } from '../http/router';
import { deliverMail } from '../mail/deliverMail';
import type { MailMessage } from '../mail/mailer';
import type { PdfRenderer } from '../pdf/renderer';
import { getReport } from '../reports/queries';
import { assertNotVoid } from '../reports/review';
import { consumeAttempt } from '../throttling/counters';
import { buildReportMailThrottles } from '../throttling/mailRules';
import { getUser } from '../users/queries';

interface MailRequest extends ReportMail {
  reportId: string;
  locale: string;
}

async function composeMail(
  context: RequestContext,
  { reportId, to, message }: MailRequest,
): Promise<MailMessage> {
  const report = await getReport(context, reportId);
  assertNotVoid(report);
  const { number, heading } = report;
  const sender = await getUser(context.tx, context.actor.userId);
  if (sender.email === null || sender.emailConfirmedAt === null) {
    throw createApiError('forbidden', { message: UNCONFIRMED_SENDER_MESSAGE });
  }

  const company = await getCompany(context.tx);
  const paragraphs = [
    message,
    `Work report ${number} (${heading.title}) is attached as a PDF.`,
    `${sender.displayName}\n${company.name}`,
  ];
  return {
    to,
    replyTo: sender.email,
    subject: `Work report ${number} from ${company.name}`,
    text: compact(paragraphs).join('\n\n'),
  };
}

export async function mailReport(
  dependencies: Dependencies & { renderer: PdfRenderer },
  runTransaction: TransactionRunner,
  request: MailRequest,
): Promise<void> {
  const { reportId, locale } = request;
  const { companyId, mail } = await runTransaction(async (context) => ({
    companyId: context.companyId,
    mail: await composeMail(context, request),
  }));
  const envelope = { companyId, senderEmail: mail.replyTo, recipient: mail.to };
  await consumeAttempt(dependencies, buildReportMailThrottles(dependencies.config, envelope));

  const pdf = await dependencies.renderer.renderReport(runTransaction, reportId, locale);
  await deliverMail(dependencies.mailer, {
    ...mail,
    attachments: [{ filename: pdf.fileName, content: pdf.bytes, contentType: 'application/pdf' }],
  });
  await runTransaction((context) =>
    recordChange(context, { recordType: 'report', recordIds: [reportId], action: 'mailed' }),
  );
}
