import { hasErrorCode } from '@crewdocket/domain/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, ne } from 'drizzle-orm';
import { attemptAsync, retry } from 'es-toolkit';

import { sendInvitationMail } from './invitationMail';
import { renewLeaseDuring } from './lease';
import { sendReportMail } from './reportMail';
import { runAsSystem } from '../auth/runAsUser';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { Dependencies, WriteContext } from '../context';
import { mails, type MailRow } from '../db/schema/mails';
import { ThrottleError } from '../throttling/throttleError';

const MAX_RETRY_DELAY_MINUTES = 60;
/** About three days of attempts. */
const MAX_FAILURE_COUNT = 78;
/** Outlasts a restart of the database, because mail whose success is not stored is sent again. */
const STORAGE_RETRY_OPTIONS = { retries: 30, delay: 2000 };

type Outcome = Partial<MailRow> & Pick<MailRow, 'status' | 'error'>;

export function announceMailChange({ tx, companyId }: WriteContext, { reportId }: MailRow): void {
  queueNotifications(tx, companyId, {
    recordType: reportId === null ? 'company' : 'report',
    recordIds: [reportId ?? companyId],
  });
}

/** `error` is null after a success. */
function buildOutcome({ failureCount }: MailRow, error: unknown, now: Date): Outcome {
  if (error === null) {
    return { status: 'sent', error: '', sentAt: now.toISOString() };
  }
  if (error instanceof ThrottleError) {
    return { status: 'queued', error: error.limitText, nextAttemptAt: error.retryAt.toISOString() };
  }
  const isFinal = hasErrorCode(error, 'mail_refused') || failureCount + 1 >= MAX_FAILURE_COUNT;
  const delayMinutes = Math.min(2 ** failureCount, MAX_RETRY_DELAY_MINUTES);
  return {
    status: isFinal ? 'failed' : 'queued',
    error: hasErrorCode(error, 'mail_refused', 'mail_unavailable')
      ? error.message
      : 'The mail could not be prepared.',
    failureCount: failureCount + 1,
    nextAttemptAt: addMinutes(now, delayMinutes).toISOString(),
  };
}

async function storeOutcome(context: WriteContext, mail: MailRow, outcome: Outcome): Promise<void> {
  const { rowCount } = await context.tx
    .update(mails)
    .set({ ...outcome, leaseExpiresAt: null })
    .where(and(eq(mails.id, mail.id), ne(mails.status, 'sent')));
  if (rowCount === 1 && outcome.status === 'sent' && mail.reportId !== null) {
    await recordChange(context, {
      recordType: 'report',
      recordIds: [mail.reportId],
      action: 'mailed',
    });
  } else {
    announceMailChange(context, mail);
  }
}

/** Makes one attempt at a leased `mail`, and stores its outcome. Call it outside transactions. */
export async function deliverMail(
  dependencies: Dependencies,
  mail: MailRow,
): Promise<{ outcome: Outcome; error: unknown }> {
  const sendMail = mail.kind === 'invitation' ? sendInvitationMail : sendReportMail;
  const [error] = await attemptAsync(() =>
    renewLeaseDuring(dependencies, mail, () => sendMail(dependencies, mail)),
  );
  if (error !== null && !hasErrorCode(error, 'mail_refused', 'too_many_attempts')) {
    dependencies.logger.warn({ err: error }, 'mail attempt failed');
  }

  const outcome = buildOutcome(mail, error, dependencies.getCurrentTime());
  await retry(
    () =>
      runAsSystem(dependencies, mail.companyId, (context) => storeOutcome(context, mail, outcome)),
    STORAGE_RETRY_OPTIONS,
  );
  return { outcome, error };
}
