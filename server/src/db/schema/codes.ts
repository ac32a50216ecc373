import { pgEnum, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, instant } from './columns';
import { defineReference } from './companies';
import { users } from './users';

export const codePurpose = pgEnum('code_purpose', ['confirm_email', 'reset_password']);

/** At most one code per user and purpose: a new code replaces the previous one. */
export const verificationCodes = pgTable(
  'verification_codes',
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    purpose: codePurpose().notNull(),
    /** The user to whom the code was mailed. For an employee's code this is a manager. */
    recipientId: uuid().notNull(),
    codeHash: text().notNull(),
    attemptCount: smallint().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.userId, table.purpose] }),
    defineReference('verification_codes_user_fk', [table.companyId, table.userId], users),
    defineCompanyPolicy(table.companyId),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    inviterId: uuid().notNull(),
    email: text().notNull(),
    /** Null until the first attempt to mail the invitation. */
    codeHash: text().unique('invitations_code_hash_key'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('invitations_inviter_fk', [table.companyId, table.inviterId], users),
    defineCompanyPolicy(table.companyId),
  ],
);
