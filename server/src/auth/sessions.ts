import type { Account, ClientType } from '@crewdocket/domain/schemas/session';
import type { User } from '@crewdocket/domain/schemas/user';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, notExists } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { computeSha256, generateSecret } from './secrets';
import { recordChange } from '../changes/recordChange';
import { getCompany } from '../companies/queries';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { refreshTokens, sessions } from '../db/schema/sessions';
import { getUser } from '../users/queries';

/** A session ends after this many days without a refresh. */
export const REFRESH_TOKEN_DAYS: Record<ClientType, number> = { phone: 90, console: 30 };

export type Session = typeof sessions.$inferSelect;

export interface IssuedSession {
  session: Session;
  account: Account;
  refreshToken: string;
}

export async function getAccount(
  tx: Transaction,
  { userId, client }: Pick<Session, 'userId' | 'client'>,
): Promise<Account> {
  const user = await getUser(tx, userId);
  const company = await getCompany(tx);
  return { user, company: client === 'console' ? company : omit(company, ['joinCode']) };
}

/** Issues a successor of `session.lastUsedTokenHash`. */
export async function issueRefreshToken(
  tx: Transaction,
  session: Session,
  now: Date,
): Promise<IssuedSession> {
  const refreshToken = generateSecret();
  await tx.insert(refreshTokens).values({
    hash: computeSha256(refreshToken),
    companyId: session.companyId,
    sessionId: session.id,
    parentHash: session.lastUsedTokenHash,
    expiresAt: addDays(now, REFRESH_TOKEN_DAYS[session.client]).toISOString(),
  });
  return { session, refreshToken, account: await getAccount(tx, session) };
}

export async function openSession(
  tx: Transaction,
  user: User,
  client: ClientType,
  now: Date,
): Promise<IssuedSession> {
  const rows = await tx
    .insert(sessions)
    .values({ companyId: user.companyId, userId: user.id, client, createdAt: now.toISOString() })
    .returning();
  return issueRefreshToken(tx, requireRow(rows), now);
}

export async function endSession(context: WriteContext, session: Session): Promise<void> {
  await context.tx.delete(sessions).where(eq(sessions.id, session.id));
  await recordChange(context, {
    recordType: 'user',
    recordIds: [session.userId],
    action: 'signed_out',
  });
}

/** Deletes the user's sessions that have no unexpired refresh token. */
export async function pruneExpiredSessions(
  tx: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const validTokens = tx
    .select({ hash: refreshTokens.hash })
    .from(refreshTokens)
    .where(
      and(eq(refreshTokens.sessionId, sessions.id), gt(refreshTokens.expiresAt, now.toISOString())),
    );
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), notExists(validTokens)));
}
