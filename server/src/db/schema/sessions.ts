import { CLIENT_TYPES } from '@crewdocket/domain/schemas/session';
import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, instant } from './columns';
import { defineReference } from './companies';
import { devices } from './devices';
import { users } from './users';

export const clientType = pgEnum('client_type', CLIENT_TYPES);

/** One sign-in. Deleting the row invalidates its access and refresh tokens immediately. */
export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    client: clientType().notNull(),
    deviceId: uuid(),
    lastUsedTokenHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('sessions_user_fk', [table.companyId, table.userId], users),
    defineReference('sessions_device_fk', [table.companyId, table.deviceId], devices),
    index('sessions_user_idx').on(table.userId),
    defineCompanyPolicy(table.companyId),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    companyId: uuid().notNull(),
    sessionId: uuid().notNull(),
    /** The token that was exchanged for this one; null for the first token of a session. */
    parentHash: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    defineReference('refresh_tokens_session_fk', [table.companyId, table.sessionId], sessions),
    index('refresh_tokens_session_idx').on(table.sessionId, table.expiresAt),
    defineCompanyPolicy(table.companyId),
  ],
);
