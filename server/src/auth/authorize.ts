import type { Access, Endpoint } from '@crewdocket/domain/api/endpoint';
import { createApiError } from '@crewdocket/domain/errors';
import { canDeliver } from '@crewdocket/domain/rules/deviceAccess';
import { assertEndpointAccess } from '@crewdocket/domain/rules/endpointAccess';
import { and, eq } from 'drizzle-orm';

import type { Dependencies, RequestContext } from '../context';
import type { SessionClaims } from './accessTokens';
import { assertNotSuspended, filterUsableSessions } from './sessions';
import type { Transaction } from '../db/database';
import { companies } from '../db/schema/companies';
import { devices } from '../db/schema/devices';
import { sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { defineStatement, type Placeholders } from '../db/statement';
import type { TransactionMode } from '../db/transactionControl';
import { isDeliveryEndpoint } from '../devices/deliveryEndpoints';
import { DEVICE_STATE_COLUMNS } from '../devices/queries';

export type ProtectedEndpoint = Endpoint & { access: Exclude<Access, 'public'> };

const selectSession = defineStatement(
  (tx, { sessionId, now }: Placeholders<{ sessionId: string; now: string }>) =>
    tx
      .select({
        actor: {
          userId: sessions.userId,
          displayName: users.displayName,
          sessionId: sessions.id,
          client: sessions.client,
          role: users.role,
          deviceId: sessions.deviceId,
        },
        device: DEVICE_STATE_COLUMNS,
        suspendedAt: companies.suspendedAt,
        storageQuotaBytes: companies.storageQuotaBytes,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .innerJoin(companies, eq(companies.id, sessions.companyId))
      .leftJoin(devices, eq(devices.id, sessions.deviceId))
      .where(and(eq(sessions.id, sessionId), filterUsableSessions(now))),
);

/** Opens a transaction, checks company, user, session, device and licence, then runs `work`. */
export function runAuthorized<Result>(
  { database, getCurrentTime }: Dependencies,
  { companyId, sessionId }: SessionClaims,
  { endpoint, mode }: { endpoint: ProtectedEndpoint; mode: TransactionMode },
  work: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  async function runTransaction(tx: Transaction): Promise<Result> {
    const [session] = await selectSession(tx, { sessionId, now: getCurrentTime().toISOString() });
    if (session === undefined) {
      throw createApiError('unauthenticated');
    }
    assertNotSuspended(session);
    const { actor, device, storageQuotaBytes } = session;
    const now = getCurrentTime();
    const isDeliveryOnly = device !== null && canDeliver(device, now);
    if (!(isDeliveryOnly && isDeliveryEndpoint(endpoint))) {
      assertEndpointAccess(endpoint.access, { ...actor, device }, now);
    }
    return work({ tx, companyId, actor, now, storageQuotaBytes, isDeliveryOnly });
  }

  return database.runInCompany(companyId, runTransaction, mode);
}
