// What a manager does to the outbox. The mail job does the rest.
import { createApiError } from '@crewdocket/domain/errors';
import {
  UNCONFIRMED_SENDER_MESSAGE,
  type Mailing,
  type MailingItem,
  type ReportMail,
} from '@crewdocket/domain/schemas/mail';
import { and, eq, sql } from 'drizzle-orm';

import { filterUnleased } from './lease';
import { planMailing } from './queries';
import { assertCanSendMail } from './senders';
import { recordChange } from '../changes/recordChange';
import type { RequestContext, WriteContext } from '../context';
import { filterByIds } from '../db/filters';
import { acquireTransactionLock } from '../db/locks';
import { mails, type MailRow } from '../db/schema/mails';
import { getReport } from '../reports/queries';
import { assertNotVoid } from '../reports/review';

interface NewMail extends Pick<MailRow, 'kind' | 'recipient' | 'message' | 'locale'> {
  id?: string;
  reportId: string;
}

/** A new mail settles its report's failures, and replaces a pending one that would repeat it. */
async function deleteReplacedMails({ tx, now }: WriteContext, newIds: string[]): Promise<void> {
  const hasSameRecipient = sql`lower(${mails.recipient}) in ('', lower(newer.recipient))`;
  const addsNothing = sql`${mails.status} = 'queued' and ${mails.message} in ('', newer.message)`;
  // Whoever types an address sees the report's failures. A mailing does not show them.
  const settlesFailure = sql`newer.kind = 'typed' or ${mails.kind} <> 'typed' or ${hasSameRecipient}`;
  await tx.execute(sql`
    delete from ${mails} using ${mails} as newer
    where newer.id = any(${sql.param(newIds)}::uuid[]) and ${mails.reportId} = newer.report_id
      and not ${filterByIds(mails.id, newIds)} and ${filterUnleased(now)}
      and (${mails.status} = 'failed' and (${settlesFailure})
        or ${hasSameRecipient} and (${mails.status} = 'held' or ${addsNothing}))`);
}

async function insertMails(context: WriteContext, newMails: NewMail[]): Promise<void> {
  const { tx, companyId, actor, now } = context;
  await assertCanSendMail(context, UNCONFIRMED_SENDER_MESSAGE);
  const createdAt = now.toISOString();
  const sharedColumns = { companyId, senderId: actor.userId, createdAt, nextAttemptAt: createdAt };
  const rows = await tx
    .insert(mails)
    .values(newMails.map((mail) => ({ ...mail, ...sharedColumns })))
    .onConflictDoNothing()
    .returning({ id: mails.id });
  if (rows.length > 0) {
    const recordIds = newMails.map(({ reportId }) => reportId);
    await deleteReplacedMails(
      context,
      rows.map(({ id }) => id),
    );
    await recordChange(context, { recordType: 'report', recordIds, action: 'mail_queued' });
  }
}

export async function queueReportMail(
  context: RequestContext,
  reportId: string,
  { to, ...mail }: ReportMail & { locale: string },
): Promise<void> {
  assertNotVoid(await getReport(context, reportId));
  await insertMails(context, [{ ...mail, reportId, kind: 'typed', recipient: to }]);
}

export async function queueMailing(
  context: WriteContext,
  { ids, ...mail }: Mailing & { locale: string },
): Promise<MailingItem[]> {
  // Without it, two managers who send at once would both find the reports unmailed.
  await acquireTransactionLock(context.tx, { key: `mailing:${context.companyId}` });
  const items = await planMailing(context, ids);
  const newMails = items
    .filter(({ skipReason }) => skipReason === null)
    .map(({ reportId, recipient }): NewMail => ({
      ...mail,
      reportId,
      recipient,
      kind: 'selected',
    }));
  if (newMails.length > 0) {
    await insertMails(context, newMails);
  }
  return items;
}

/** Does nothing if the mail `id` is cancelled already, or a newer one has replaced it. */
export async function cancelReportMail(
  context: RequestContext,
  reportId: string,
  id: string,
): Promise<void> {
  const { tx, now } = context;
  await getReport(context, reportId);
  const [mail] = await tx
    .select({ status: mails.status, isUnleased: filterUnleased(now).mapWith(Boolean) })
    .from(mails)
    .where(and(eq(mails.id, id), eq(mails.reportId, reportId)))
    .for('no key update');
  if (mail === undefined || mail.status === 'cancelled') {
    return;
  }
  if (mail.status === 'sent' || !mail.isUnleased) {
    throw createApiError('conflict', {
      message: 'This mail is on its way, and cannot be stopped.',
    });
  }

  await tx.update(mails).set({ status: 'cancelled', obstacle: null }).where(eq(mails.id, id));
  await recordChange(context, {
    recordType: 'report',
    recordIds: [reportId],
    action: 'mail_cancelled',
  });
}
