import { createApiError } from '@crewdocket/domain/errors';
import { sql, type Column, type SQL } from 'drizzle-orm';

import type { Actor } from '../context';
import { users } from '../db/schema/users';

export function selectDisplayName(userId: Column): SQL<string> {
  return sql`(select ${users.displayName} from ${users} where ${users.id} = ${userId})`;
}

/** Extends `row` itself, because copying hundreds of wide rows is measurably slow. */
export function addAssigneeIds<Row extends { assignees: { userId: string }[] }>(
  row: Row,
): Row & { assigneeIds: string[] } {
  return Object.assign(row, { assigneeIds: row.assignees.map(({ userId }) => userId) });
}

/** A phone sees only its user's work. Other items are reported as missing, not as forbidden. */
export function assertVisibleTo(actor: Actor, item: { assigneeIds: string[] }): void {
  if (actor.client === 'phone' && !item.assigneeIds.includes(actor.userId)) {
    throw createApiError('not_found');
  }
}
