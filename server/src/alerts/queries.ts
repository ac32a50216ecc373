import { LIMITS } from '@crewdocket/domain/limits';
import { alertSchema, type Alert } from '@crewdocket/domain/schemas/alert';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { and, desc, eq, getTableColumns, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';

import { queueNotifications } from '../changes/notifications';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { buildJsonObject } from '../db/json';
import { fetchPage, INSTANT_CURSOR, type SortOrder } from '../db/pagination';
import { alerts } from '../db/schema/changes';
import type { Placeholders } from '../db/statement';

const NEWEST_FIRST: SortOrder<Alert> = {
  columns: [alerts.createdAt, alerts.id],
  direction: 'desc',
  cursorSchema: INSTANT_CURSOR,
  getCursor: (alert) => [alert.createdAt, alert.id],
};

/**
 * Omits the kind `completed`, which only a sync delivers. The app of release 1.1.0 cannot parse it,
 * and would then download no agenda.
 */
export function listAlerts({ tx, actor }: RequestContext, page: PageQuery): Promise<Page<Alert>> {
  return fetchPage(tx.select().from(alerts), {
    where: and(eq(alerts.userId, actor.userId), ne(alerts.kind, 'completed')),
    order: NEWEST_FIRST,
    page,
  });
}

export function selectSyncedAlerts(tx: Transaction, { userId }: Placeholders<{ userId: string }>) {
  const selectNewestIds = (count: number, condition?: SQL) =>
    tx
      .select({ id: alerts.id })
      .from(alerts)
      .where(and(eq(alerts.userId, userId), condition))
      .orderBy(...NEWEST_FIRST.columns.map(desc))
      .limit(count);
  const newestIds = selectNewestIds(LIMITS.syncedAlertCount);
  const unreadIds = selectNewestIds(LIMITS.syncedUnreadAlertCount, isNull(alerts.readAt));
  return tx
    .select({ id: alerts.id, item: buildJsonObject(alertSchema, getTableColumns(alerts)) })
    .from(alerts)
    .where(sql`${alerts.id} = any(array(${newestIds} union ${unreadIds}))`);
}

/** Returns the subset of `ids` that belongs to the actor. */
export async function markAlertsRead(
  { tx, companyId, actor, now }: RequestContext,
  ids: string[],
): Promise<string[]> {
  const rows = await tx
    .update(alerts)
    .set({ readAt: sql`coalesce(${alerts.readAt}, ${now.toISOString()})` })
    .where(and(eq(alerts.userId, actor.userId), inArray(alerts.id, ids)))
    .returning();
  for (const { itemType, removedItemIds } of rows) {
    if (removedItemIds !== null) {
      queueNotifications(tx, companyId, { recordType: itemType, recordIds: removedItemIds });
    }
  }
  return rows.map(({ id }) => id);
}

/** The users who have not read the alert that took them off the item `itemId`. */
export async function listUnseenRemovals(tx: Transaction, itemId: string): Promise<string[]> {
  const rows = await tx
    .selectDistinct({ userId: alerts.userId })
    .from(alerts)
    .where(
      sql`${alerts.readAt} is null and ${alerts.removedItemIds} is not null
        and ${itemId} = any(${alerts.removedItemIds})`,
    );
  return rows.map(({ userId }) => userId);
}
