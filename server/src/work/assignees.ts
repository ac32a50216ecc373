import { createApiError } from '@crewdocket/domain/errors';

import type { Actor } from '../context';

export function addAssigneeIds<Row extends { assignees: { userId: string }[] }>(
  row: Row,
): Row & { assigneeIds: string[] } {
  return { ...row, assigneeIds: row.assignees.map(({ userId }) => userId) };
}

/** A phone sees only its user's work. Other items are reported as missing, not as forbidden. */
export function assertVisibleTo(actor: Actor, item: { assigneeIds: string[] }): void {
  if (actor.client === 'phone' && !item.assigneeIds.includes(actor.userId)) {
    throw createApiError('not_found');
  }
}
