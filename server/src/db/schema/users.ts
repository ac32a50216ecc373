import { USER_ROLES } from '@crewdocket/domain/schemas/user';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn } from './companies';

export const userRole = pgEnum('user_role', USER_ROLES);

/** A deleted account keeps its row, marked by `deletedAt`, because reports refer to it. */
export const users = pgTable(
  'users',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    authSubject: defineIdColumn(),
    username: text().notNull(),
    passwordHash: text().notNull(),
    role: userRole().notNull(),
    displayName: text().notNull(),
    /** The name that the hours of a deleted account keep. */
    payrollName: text(),
    phone: defineOptionalText(),
    email: text(),
    emailConfirmedAt: instant(),
    pendingEmail: text(),
    /** Recognises a repeat of the request that accepted the invitation. */
    invitationCodeHash: text(),
    deactivatedAt: instant(),
    deletedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    uniqueIndex('users_username_key')
      .on(sql`lower(${table.username})`)
      .where(isNull(table.deletedAt)),
    index('users_email_idx').on(sql`lower(${table.email})`),
    index('users_deleted_idx').on(table.id).where(isNotNull(table.deletedAt)),
    defineCompanyPolicy(table.companyId),
  ],
);
