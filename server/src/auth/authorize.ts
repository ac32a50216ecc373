import type { Access } from '@crewdocket/domain/api/endpoint';
import { createApiError } from '@crewdocket/domain/errors';
import { assertEndpointAccess } from '@crewdocket/domain/rules/endpointAccess';
import { and, eq } from 'drizzle-orm';

import type { Dependencies, RequestContext } from '../context';
import type { SessionClaims } from './accessTokens';
import type { Transaction } from '../db/database';
import { devices } from '../db/schema/devices';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { defineStatement, type Placeholders } from '../db/statement';
import type { TransactionMode } from '../db/transactionControl';
import { IS_ACTIVE_USER } from '../users/queries';

const selectSession = defineStatement((tx, { sessionId }: Placeholders<{ sessionId: string }>) =>
  tx
    .select({
      actor: {
        userId: sessions.userId,
        displayName: users.displayName,
        sessionId: sessions.id,
        client: sessions.client,
        deviceId: sessions.deviceId,
      },
      device: { status: devices.status, licenceExpiresAt: devices.licenceExpiresAt },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(devices, eq(devices.id, sessions.deviceId))
    .where(and(eq(sessions.id, sessionId), IS_ACTIVE_USER)),
);

/** Opens a transaction, checks user, session, device and licence in it, then runs `work`. */
export function runAuthorized<Result>(
  { database, getCurrentTime }: Dependencies,
  { companyId, sessionId }: SessionClaims,
  { access, mode }: { access: Exclude<Access, 'public'>; mode: TransactionMode },
  work: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  const readSession = (tx: Transaction) => selectSession(tx, { sessionId });
  return database.runAfterRead({ companyId, mode }, readSession, (tx, [session]) => {
    if (session === undefined) {
      throw createApiError('unauthenticated');
    }
    const { actor, device } = session;
    const now = getCurrentTime();
    assertEndpointAccess(access, { client: actor.client, device }, now);
    return work({ tx, companyId, actor, now });
  });
}
