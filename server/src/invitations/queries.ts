import { INVITATION_LIFETIME_DAYS, type Invitation } from '@crewdocket/domain/schemas/invitation';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { addDays } from 'date-fns/addDays';
import { eq, gt, lte, or, sql } from 'drizzle-orm';

import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { acquireTransactionLock } from '../db/locks';
import { fetchPage, INSTANT_CURSOR, type SortOrder } from '../db/pagination';
import { requireRow } from '../db/rows';
import { invitations } from '../db/schema/codes';

const NEWEST_FIRST: SortOrder<Invitation> = {
  columns: [invitations.createdAt, invitations.id],
  direction: 'desc',
  cursorSchema: INSTANT_CURSOR,
  getCursor: (invitation) => [invitation.createdAt, invitation.id],
};

export function listInvitations(
  { tx, now }: WriteContext,
  page: PageQuery,
): Promise<Page<Invitation>> {
  const where = gt(invitations.expiresAt, now.toISOString());
  return fetchPage(tx.select().from(invitations), { where, order: NEWEST_FIRST, page });
}

/** Also deletes expired invitations and an earlier one to `email`. */
export async function createInvitation(
  context: WriteContext,
  { email, codeHash }: { email: string; codeHash: string },
): Promise<Invitation> {
  const { tx, companyId, actor, now } = context;
  const createdAt = now.toISOString();
  const expiresAt = addDays(now, INVITATION_LIFETIME_DAYS).toISOString();
  const hasSameEmail = eq(sql`lower(${invitations.email})`, email.toLowerCase());

  await acquireTransactionLock(tx, { key: `invitations:${companyId}` });
  await tx.delete(invitations).where(or(hasSameEmail, lte(invitations.expiresAt, createdAt)));
  const rows = await tx
    .insert(invitations)
    .values({ companyId, inviterId: actor.userId, email, codeHash, createdAt, expiresAt })
    .returning();
  await recordChange(context, { recordType: 'company', recordIds: [companyId], action: 'invited' });
  return requireRow(rows);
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
