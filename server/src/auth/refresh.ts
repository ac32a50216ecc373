import { createApiError } from '@crewdocket/domain/errors';
import { and, eq, lt } from 'drizzle-orm';

import type { Dependencies, WriteContext } from '../context';
import { findRefreshToken } from './lookups';
import { computeSha256 } from './secrets';
import {
  endSession,
  filterUsableSessions,
  issueRefreshToken,
  type IssuedSession,
  type Session,
} from './sessions';
import { devices } from '../db/schema/devices';
import { refreshTokens, sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';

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
      .leftJoin(devices, eq(devices.id, sessions.deviceId))
      .where(and(eq(sessions.id, token.sessionId), filterUsableSessions(now.toISOString())))
      .for('no key update', { of: sessions });
    return row && work({ tx, companyId, actor: row.actor, now }, row.session, token);
  });
}

/**
 * A token stays valid until one of its successors is used, so a lost response signs nobody out.
 * Using it after that indicates a stolen token, and ends the session.
 */
async function rotateToken(
  dependencies: Dependencies,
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
  return issueRefreshToken(dependencies, context, { ...session, lastUsedTokenHash: token.hash });
}

export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<IssuedSession> {
  const issued = await runWithSession(dependencies, refreshToken, (context, session, token) =>
    rotateToken(dependencies, context, session, token),
  );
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
