import type { Alert } from '@crewdocket/domain/schemas/alert';
import type { Page, PageQuery } from '@crewdocket/domain/schemas/query';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { RequestContext } from '../context';
import { fetchPage, INSTANT_CURSOR, type SortOrder } from '../db/pagination';
import { alerts } from '../db/schema/changes';

const NEWEST_FIRST: SortOrder<Alert> = {
  columns: [alerts.createdAt, alerts.id],
  direction: 'desc',
  cursorSchema: INSTANT_CURSOR,
  getCursor: (alert) => [alert.createdAt, alert.id],
};

export function listAlerts({ tx, actor }: RequestContext, page: PageQuery): Promise<Page<Alert>> {
  return fetchPage(tx.select().from(alerts), {
    where: eq(alerts.userId, actor.userId),
    order: NEWEST_FIRST,
    page,
  });
}

/** Returns the subset of `ids` that belongs to the actor. */
export async function markAlertsRead(
  { tx, actor, now }: RequestContext,
  ids: string[],
): Promise<string[]> {
  const rows = await tx
    .update(alerts)
    .set({ readAt: sql`coalesce(${alerts.readAt}, ${now.toISOString()})` })
    .where(and(eq(alerts.userId, actor.userId), inArray(alerts.id, ids)))
    .returning({ id: alerts.id });
  return rows.map(({ id }) => id);
}
