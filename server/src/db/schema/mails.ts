import { MAIL_STATUSES, type MailObstacle } from '@crewdocket/domain/schemas/mail';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { invitations } from './codes';
import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineReference } from './companies';
import { reports } from './reports';

/** `typed` goes to an address that a manager gave, and the next two to the report's client. */
type MailKind = 'typed' | 'selected' | 'automatic' | 'invitation';

export const mailStatus = pgEnum('mail_status', MAIL_STATUSES);

/** The outbox. A message is composed at each attempt, so no row holds a PDF or a code. */
export const mails = pgTable(
  'mails',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    kind: text().$type<MailKind>().notNull(),
    reportId: uuid(),
    invitationId: uuid(),
    // Both are null for automatic mail.
    senderId: uuid(),
    locale: text(),
    recipient: text().notNull(),
    message: defineOptionalText(),
    status: mailStatus().notNull().default('queued'),
    obstacle: text().$type<MailObstacle>(),
    error: defineOptionalText(),
    failureCount: integer().notNull().default(0),
    reportRevision: integer(),
    /** Restoring a dump creates the table anew, after which this differs from `tableoid`. */
    originalTableOid: bigint({ mode: 'number' })
      .notNull()
      .default(sql`'mails'::regclass::oid`),
    createdAt: instant().notNull(),
    nextAttemptAt: instant().notNull(),
    /** Set during an attempt. If its process dies, another one takes the mail after this time. */
    leaseExpiresAt: instant(),
    sentAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    // Its migration defers this key to the commit, so a mail can be inserted before its report.
    defineReference('mails_report_fk', [table.companyId, table.reportId], reports),
    defineReference('mails_invitation_fk', [table.companyId, table.invitationId], invitations),
    index('mails_report_idx').on(table.reportId).where(isNotNull(table.reportId)),
    index('mails_invitation_idx').on(table.invitationId).where(isNotNull(table.invitationId)),
    index('mails_pending_idx')
      .on(table.companyId)
      .where(sql`${table.status} in ('queued', 'held')`),
    index('mails_problem_idx')
      .on(table.companyId, table.createdAt)
      .where(sql`${table.status} in ('held', 'failed')`),
    defineCompanyPolicy(table.companyId),
  ],
);
export type MailRow = typeof mails.$inferSelect;

// Literals, because PostgreSQL matches partial indexes against the text of a condition.
export const IS_PENDING_MAIL = sql`${mails.status} in ('queued', 'held')`;
export const IS_PROBLEM_MAIL = sql`${mails.status} in ('held', 'failed')`;
