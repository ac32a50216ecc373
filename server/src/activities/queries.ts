import type { Activity, ActivityListQuery } from '@crewdocket/domain/schemas/activity';
import type { Page } from '@crewdocket/domain/schemas/query';
import { and, eq, exists, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { RequestContext } from '../context';
import { ACTIVITY_ASSIGNEE_IDS, IS_OPEN_ACTIVITY, selectActivities } from './select';
import type { Transaction } from '../db/database';
import { filterByRange, filterByValue } from '../db/filters';
import { fetchPage, INSTANT_CURSOR } from '../db/pagination';
import { requireRow } from '../db/rows';
import { activities, activityAssignments } from '../db/schema/activities';
import { defineStatement, type Placeholders } from '../db/statement';
import { addAssigneeIds } from '../work/assignees';
import { filterWorkBySearch } from '../work/search';

const selectActivityById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  selectActivities(tx).where(and(eq(activities.id, id), isNull(activities.deletedAt))),
);

export async function getActivity(tx: Transaction, id: string): Promise<Activity> {
  return addAssigneeIds(requireRow(await selectActivityById(tx, { id })).item);
}

export async function findActivity(tx: Transaction, id: string): Promise<Activity | undefined> {
  const [row] = await selectActivityById(tx, { id });
  return row && addAssigneeIds(row.item);
}

export async function lockActivity(tx: Transaction, id: string): Promise<Activity> {
  // Two statements: the second takes a new snapshot, which includes the previous holder's writes.
  await tx
    .select({ id: activities.id })
    .from(activities)
    .where(eq(activities.id, id))
    .for('no key update');
  return getActivity(tx, id);
}

function filterByAssignee(tx: Transaction, userId: string, { overdue }: ActivityListQuery): SQL {
  // Few items are overdue, so testing each one beats a join that starts from the user's history.
  if (overdue) {
    return sql`${userId} = any(${ACTIVITY_ASSIGNEE_IDS})`;
  }
  const assignment = tx
    .select({ userId: activityAssignments.userId })
    .from(activityAssignments)
    .where(
      and(
        eq(activityAssignments.activityId, activities.id),
        eq(activityAssignments.userId, userId),
      ),
    );
  return exists(assignment);
}

export async function listActivities(
  { tx, now }: RequestContext,
  query: ActivityListQuery,
): Promise<Page<Activity>> {
  const isOverdue = and(IS_OPEN_ACTIVITY, lt(activities.dueAt, now.toISOString()));

  const page = await fetchPage(selectActivities(tx), {
    where: and(
      isNull(activities.deletedAt),
      filterByRange(activities.dueAt, query),
      filterByValue(activities.projectId, query.projectId),
      filterByValue(activities.appointmentId, query.appointmentId),
      filterByValue(activities.status, query.status),
      filterWorkBySearch(activities, query.search),
      query.assigneeId ? filterByAssignee(tx, query.assigneeId, query) : undefined,
      query.overdue ? isOverdue : undefined,
    ),
    order: {
      columns: [activities.dueAt, activities.id],
      direction: query.order,
      cursorSchema: INSTANT_CURSOR,
      getCursor: ({ item }) => [item.dueAt, item.id],
    },
    page: query,
  });
  return { ...page, items: page.items.map(({ item }) => addAssigneeIds(item)) };
}
