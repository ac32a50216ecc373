import { createApiError } from '@crewdocket/domain/errors';
import type { Account, ClientType } from '@crewdocket/domain/schemas/session';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, notExists, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { computeSha256, generateSecret } from './secrets';
import { recordChange } from '../changes/recordChange';
import { getCompany } from '../companies/queries';
import type { Dependencies, WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { devices } from '../db/schema/devices';
import { refreshTokens, sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { getUser } from '../users/queries';

/** A session ends after this many days without a refresh. */
export const REFRESH_TOKEN_DAYS: Record<ClientType, number> = { phone: 90, console: 30 };

export type Session = typeof sessions.$inferSelect;

export interface IssuedSession {
  session: Session;
  account: Account;
  refreshToken: string;
}

/** For a query that joins a session's user and device. A retired phone's session ends by time. */
export function filterUsableSessions(now: string | Placeholder): SQL {
  return sql`${users.deletedAt} is null and (
    (${users.deactivatedAt} is null and ${devices.status} is distinct from 'removed')
    or ${devices.deliveryEndsAt} > ${now})`;
}

export function assertNotSuspended(company: { suspendedAt: string | null }): void {
  if (company.suspendedAt !== null) {
    throw createApiError('company_suspended');
  }
}

export async function getAccount(
  tx: Transaction,
  { userId, client }: Pick<Session, 'userId' | 'client'>,
): Promise<Account> {
  const user = await getUser(tx, userId);
  const company = await getCompany(tx);
  return { user, company: client === 'console' ? company : omit(company, ['joinCode']) };
}

/**
 * Issues a successor of `session.lastUsedTokenHash`. Every public route that adds rows to a company
 * ends here, so this is where the company's limits apply to them.
 */
export async function issueRefreshToken(
  { rateLimiter, storageMeter }: Dependencies,
  { tx, companyId, now }: WriteContext,
  session: Session,
): Promise<IssuedSession> {
  const company = await getCompany(tx);
  assertNotSuspended(company);
  rateLimiter.countRequest(companyId, session.userId);
  storageMeter.admitWrite({ companyId, storageQuotaBytes: company.storageQuotaBytes }, 'small');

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

/** Signs `context.actor` in. */
export async function openSession(
  dependencies: Dependencies,
  context: WriteContext,
  client: ClientType,
  deviceId?: string,
): Promise<IssuedSession> {
  const { tx, companyId, actor, now } = context;
  const rows = await tx
    .insert(sessions)
    .values({ companyId, userId: actor.userId, client, deviceId, createdAt: now.toISOString() })
    .returning();
  return issueRefreshToken(dependencies, context, requireRow(rows));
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
