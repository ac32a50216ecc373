import { getDeviceAccess } from '@crewdocket/domain/rules/deviceAccess';
import { and, eq, exists, gt, isNull, sql } from 'drizzle-orm';

import type { SessionClaims } from '../auth/accessTokens';
import type { Database } from '../db/database';
import { companies } from '../db/schema/companies';
import { devices } from '../db/schema/devices';
import { refreshTokens, sessions } from '../db/schema/sessions';
import { users } from '../db/schema/users';
import { DEVICE_STATE_COLUMNS } from '../devices/queries';
import { IS_ACTIVE_USER } from '../users/queries';

export type HubSession = Awaited<ReturnType<typeof findActiveSessions>>[number];

/** Unscoped, because one query checks the sockets of many companies. `keys` come from tokens. */
export function findActiveSessions({ unscoped }: Database, keys: SessionClaims[], now: Date) {
  const companyIds = sql.param(keys.map(({ companyId }) => companyId));
  const sessionIds = sql.param(keys.map(({ sessionId }) => sessionId));
  const requestedKeys = sql`select * from unnest(${companyIds}::uuid[], ${sessionIds}::uuid[])`;
  const unexpiredTokens = unscoped
    .select({ hash: refreshTokens.hash })
    .from(refreshTokens)
    .where(
      and(eq(refreshTokens.sessionId, sessions.id), gt(refreshTokens.expiresAt, now.toISOString())),
    );

  return unscoped
    .select({
      sessionId: sessions.id,
      companyId: sessions.companyId,
      userId: sessions.userId,
      client: sessions.client,
      deviceId: sessions.deviceId,
      device: DEVICE_STATE_COLUMNS,
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.companyId, sessions.companyId), eq(users.id, sessions.userId)))
    .innerJoin(companies, eq(companies.id, sessions.companyId))
    .leftJoin(
      devices,
      and(eq(devices.companyId, sessions.companyId), eq(devices.id, sessions.deviceId)),
    )
    .where(
      and(
        sql`(${sessions.companyId}, ${sessions.id}) in (${requestedKeys})`,
        IS_ACTIVE_USER,
        isNull(companies.suspendedAt),
        exists(unexpiredTokens),
      ),
    );
}

export function hasHubAccess({ client, device }: HubSession, now: Date): boolean {
  return client === 'console' || (device !== null && getDeviceAccess(device, now) === 'granted');
}
