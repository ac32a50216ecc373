import { ALERT_KINDS, type AlertDetail } from '@crewdocket/domain/schemas/alert';
import type { ChangeAction, ChangeDetails, RecordType } from '@crewdocket/domain/schemas/change';
import { WORK_ITEM_TYPES } from '@crewdocket/domain/schemas/work';
import { sql, isNotNull, isNull } from 'drizzle-orm';
import {
  bigserial,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { users } from './users';

export const alertKind = pgEnum('alert_kind', ALERT_KINDS);
export const workItemType = pgEnum('work_item_type', WORK_ITEM_TYPES);

/** The append-only history of every record. */
export const changes = pgTable(
  'changes',
  {
    id: bigserial({ mode: 'number' }).notNull(),
    companyId: defineCompanyIdColumn(),
    recordType: text().$type<RecordType>().notNull(),
    recordId: uuid().notNull(),
    action: text().$type<ChangeAction>().notNull(),
    details: json().$type<ChangeDetails>().notNull(),
    actorId: uuid().notNull(),
    actorName: text().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.recordId, table.id] }),
    defineCompanyPolicy(table.companyId),
  ],
);

/** The `changeId` of every status change and clock action received, which makes retries no-ops. */
export const processedActions = pgTable(
  'processed_actions',
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    changeId: uuid().notNull(),
    /** Decides when the row is pruned, which a phone's clock must not. */
    storedAt: instant()
      .notNull()
      .default(sql`now()`),
    performedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.changeId] }),
    defineReference('processed_actions_user_fk', [table.companyId, table.userId], users),
    index('processed_actions_stored_at_idx').on(table.storedAt),
    defineCompanyPolicy(table.companyId),
  ],
);

export const alerts = pgTable(
  'alerts',
  {
    id: defineIdColumn().primaryKey(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    kind: alertKind().notNull(),
    itemType: workItemType().notNull(),
    itemId: uuid().notNull(),
    title: text().notNull(),
    client: defineOptionalText(),
    scheduledAt: instant().notNull(),
    itemCount: integer().notNull(),
    detail: text().$type<AlertDetail>(),
    detailValue: defineOptionalText(),
    /** The items that the user was taken off. Reading the alert means that they have seen this. */
    removedItemIds: uuid().array(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    defineReference('alerts_user_fk', [table.companyId, table.userId], users),
    index('alerts_user_idx').on(table.userId, table.createdAt),
    index('alerts_unread_idx').on(table.userId, table.createdAt).where(isNull(table.readAt)),
    index('alerts_unseen_removals_idx')
      .on(table.companyId)
      .where(sql`${table.readAt} is null and ${table.removedItemIds} is not null`),
    index('alerts_read_at_idx').on(table.readAt).where(isNotNull(table.readAt)),
    defineCompanyPolicy(table.companyId),
  ],
);
