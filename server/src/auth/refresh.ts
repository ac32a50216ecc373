import { createApiError } from '@crewdocket/domain/errors';
import { and, eq, lt } from 'drizzle-orm';

import type { Dependencies, WriteContext } from '../context';
import { findRefreshToken } from './lookups';
import { computeSha256 } from './secrets';
import { endSession, issueRefreshToken, type IssuedSession, type Session } from './sessions';
import { refreshTokens, sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { IS_ACTIVE_USER } from '../users/queries';

type StoredToken = typeof refreshTokens.$inferSelect;

/** Runs `work` with the locked session of `refreshToken`. Returns undefined if there is none. */
async function runWithSession<Result>(
  { database, getCurrentTime }: Dependencies,
  refreshToken: string,
  work: (context: WriteContext, session: Session, token: StoredToken) => Promise<Result>,
): Promise<Result | undefined> {
  const now = getCurrentTime();
  const token = await findRefreshToken(database, computeSha256(refreshToken));
  if (token === undefined || new Date(token.expiresAt) <= now) {
    return undefined;
  }
  const { companyId } = token;

  return database.runInCompany(companyId, async (tx) => {
    const [row] = await tx
      .select({ session: sessions, actor: { userId: users.id, displayName: users.displayName } })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.id, token.sessionId), IS_ACTIVE_USER))
      .for('no key update', { of: sessions });
    return row && work({ tx, companyId, actor: row.actor, now }, row.session, token);
  });
}

/**
 * A token stays valid until one of its successors is used, so a lost response signs nobody out.
 * Using it after that indicates a stolen token, and ends the session.
 */
async function rotateToken(
  context: WriteContext,
  session: Session,
  token: StoredToken,
): Promise<IssuedSession | undefined> {
  const { tx, now } = context;
  const isCurrent = [token.hash, token.parentHash].includes(session.lastUsedTokenHash);
  if (!isCurrent) {
    await endSession(context, session);
    return undefined;
  }
  await tx
    .update(sessions)
    .set({ lastUsedTokenHash: token.hash })
    .where(eq(sessions.id, session.id));
  await tx
    .delete(refreshTokens)
    .where(
      and(eq(refreshTokens.sessionId, session.id), lt(refreshTokens.expiresAt, now.toISOString())),
    );
  return issueRefreshToken(tx, { ...session, lastUsedTokenHash: token.hash }, now);
}

export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<IssuedSession> {
  const issued = await runWithSession(dependencies, refreshToken, rotateToken);
  // Thrown after the transaction, so that a revocation is committed.
  if (issued === undefined) {
    throw createApiError('unauthenticated');
  }
  return issued;
}

export async function revokeSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<void> {
  await runWithSession(dependencies, refreshToken, endSession);
}
