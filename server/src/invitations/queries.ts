import { INVITATION_LIFETIME_DAYS, type Invitation } from '@crewdocket/domain/schemas/invitation';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { addDays } from 'date-fns/addDays';
import { and, eq, getTableColumns, gt, lt, lte, or, sql } from 'drizzle-orm';

import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { acquireTransactionLock } from '../db/locks';
import { fetchPage, INSTANT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { invitations } from '../db/schema/codes';
import { mails } from '../db/schema/mails';
import { getLeaseExpiry } from '../mail/lease';

const NEWEST_FIRST: SortOrder<Invitation> = {
  columns: [invitations.createdAt, invitations.id],
  direction: 'desc',
  cursorSchema: INSTANT_CURSOR,
  getCursor: (invitation) => [invitation.createdAt, invitation.id],
};

export function getInvitationExpiry(now: Date): string {
  return addDays(now, INVITATION_LIFETIME_DAYS).toISOString();
}

export function listInvitations(
  { tx, now }: WriteContext,
  page: PageQuery,
): Promise<Page<Invitation>> {
  const select = tx
    .select({ ...getTableColumns(invitations), mailStatus: mails.status, mailError: mails.error })
    .from(invitations)
    .innerJoin(mails, eq(mails.invitationId, invitations.id));
  const where = gt(invitations.expiresAt, now.toISOString());
  return fetchPage(select, { where, order: NEWEST_FIRST, page });
}

/** Stores the invitation with its mail, which is leased to the caller. */
export async function createInvitation({ tx, companyId, actor, now }: WriteContext, email: string) {
  const createdAt = now.toISOString();
  const invitationRows = await tx
    .insert(invitations)
    .values({
      companyId,
      inviterId: actor.userId,
      email,
      createdAt,
      expiresAt: getInvitationExpiry(now),
    })
    .returning();
  const invitation = requireRow(invitationRows);
  const mailRows = await tx
    .insert(mails)
    .values({
      companyId,
      createdAt,
      kind: 'invitation',
      invitationId: invitation.id,
      senderId: actor.userId,
      recipient: email,
      nextAttemptAt: createdAt,
      leaseExpiresAt: getLeaseExpiry(now),
    })
    .returning();
  return { invitation, mail: requireRow(mailRows) };
}

/** Once its mail is sent or queued, deletes expired invitations and earlier ones to its address. */
export async function completeInvitation(
  context: WriteContext,
  { email, createdAt }: Pick<Invitation, 'email' | 'createdAt'>,
): Promise<void> {
  const { tx, companyId } = context;
  const isReplaced = and(
    eq(sql`lower(${invitations.email})`, email.toLowerCase()),
    lt(invitations.createdAt, createdAt),
  );
  await acquireTransactionLock(tx, { key: `invitations:${companyId}` });
  await tx.delete(invitations).where(or(isReplaced, lte(invitations.expiresAt, createdAt)));
  await recordChange(context, { recordType: 'company', recordIds: [companyId], action: 'invited' });
}

/** For an invitation whose mail was refused. It leaves no history. */
export async function discardInvitation(
  { tx, companyId }: WriteContext,
  id: string,
): Promise<void> {
  await tx.delete(invitations).where(eq(invitations.id, id));
  queueNotifications(tx, companyId, { recordType: 'company', recordIds: [companyId] });
}

export async function revokeInvitation(context: WriteContext, id: string): Promise<void> {
  const { tx, companyId } = context;
  requireRow(await tx.delete(invitations).where(eq(invitations.id, id)).returning());
  await recordChange(context, {
    recordType: 'company',
    recordIds: [companyId],
    action: 'edited',
    details: { fields: ['invitations'] },
  });
}
