import { createApiError } from '@crewdocket/domain/errors';
import { sql, type Column, type SQL } from 'drizzle-orm';

import type { Actor } from '../context';
import type { activityAssignments } from '../db/schema/activities';
import type { participants } from '../db/schema/appointments';
import { users } from '../db/schema/users';

type AssignmentTable = typeof participants | typeof activityAssignments;

export function selectDisplayName(userId: Column): SQL<string> {
  return sql`(select ${users.displayName} from ${users} where ${users.id} = ${userId})`;
}

export function getAssigneeFields({ userId, seen }: AssignmentTable) {
  return { userId, seen, displayName: selectDisplayName(userId) };
}

/** The `source` and `fields` with which `buildJsonObject` reads an item's assignments once. */
export function selectAssignees<Assignee>(
  table: AssignmentTable,
  isItemAssignment: SQL,
  assigneeJson: SQL<Assignee>,
) {
  const source = sql`(
    select json_agg(assignee) as assignees, json_agg(user_id) as ids
    from (
      select ${assigneeJson} as assignee, ${table.userId} from ${table}
      where ${isItemAssignment} order by ${table.position}
    ) as assignment
  ) as assignee_list`;
  const fields = {
    assignees: sql<Assignee[]>`coalesce(assignee_list.assignees, '[]')`,
    assigneeIds: sql<string[]>`coalesce(assignee_list.ids, '[]')`,
  };
  return { source, fields };
}

/** A phone sees only its user's work. Other items are reported as missing, not as forbidden. */
export function assertVisibleTo(actor: Actor, item: { assigneeIds: string[] }): void {
  if (actor.client === 'phone' && !item.assigneeIds.includes(actor.userId)) {
    throw createApiError('not_found');
  }
}
