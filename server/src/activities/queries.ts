import type { Activity, ActivityListQuery } from '@crewdocket/domain/schemas/activity';
import type { Page } from '@crewdocket/domain/schemas/query';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { RequestContext } from '../context';
import {
  ACTIVITY_ASSIGNEE_IDS,
  ACTIVITY_JSON,
  filterOverdueActivities,
  selectActivities,
} from './select';
import type { Transaction } from '../db/database';
import { filterByIds, filterByRange, filterByValue } from '../db/filters';
import { toJsonText, type JsonText } from '../db/jsonText';
import { fetchJsonPage, INSTANT_CURSOR } from '../db/pagination';
import { requireRow } from '../db/rows';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments } from '../db/schema/appointments';
import { activitySearch } from '../db/schema/searchViews';
import { defineStatement, type Placeholders } from '../db/statement';
import { filterWorkBySearch } from '../work/search';

const selectActivityById = defineStatement((tx, { id }: Placeholders<{ id: string }>) =>
  selectActivities(tx, ACTIVITY_JSON).where(
    and(eq(activities.id, id), isNull(activities.deletedAt)),
  ),
);

export async function getActivity(tx: Transaction, id: string): Promise<Activity> {
  return requireRow(await selectActivityById(tx, { id })).item;
}

export async function findActivity(tx: Transaction, id: string): Promise<Activity | undefined> {
  const [row] = await selectActivityById(tx, { id });
  return row?.item;
}

/** Without the deleted ones. */
export async function lockActivities(tx: Transaction, ids: string[]): Promise<Activity[]> {
  const isListed = and(filterByIds(activities.id, ids), isNull(activities.deletedAt));
  // Two statements: the second takes a new snapshot, which includes the previous holder's writes.
  await tx.select({ id: activities.id }).from(activities).where(isListed).for('no key update');
  const rows = await selectActivities(tx, ACTIVITY_JSON).where(isListed);
  return rows.map(({ item }) => item);
}

export async function lockActivity(tx: Transaction, id: string): Promise<Activity> {
  return requireRow(await lockActivities(tx, [id]));
}

/** An activity also belongs to the project of its appointment. */
function filterByProject(projectId: string): SQL | undefined {
  const appointmentIds = sql`array(
    select ${appointments.id} from ${appointments} where ${appointments.projectId} = ${projectId}
  )`;
  return or(
    eq(activities.projectId, projectId),
    sql`${activities.appointmentId} = any(${appointmentIds})`,
  );
}

/** `dueAt` is the column whose index yields the rows in order. */
function buildListSource(tx: Transaction, { assigneeId, overdue, status }: ActivityListQuery) {
  const select = selectActivities(tx, toJsonText(ACTIVITY_JSON));
  if (assigneeId === undefined) {
    return { select, dueAt: activities.dueAt };
  }
  // Few items are open, so testing each one beats a join that starts from the user's history.
  if (overdue || status === 'open') {
    const isAssigned = sql`${assigneeId} = any(${ACTIVITY_ASSIGNEE_IDS})`;
    return { select, dueAt: activities.dueAt, isAssigned };
  }
  return {
    select: select.innerJoin(
      activityAssignments,
      eq(activityAssignments.activityId, activities.id),
    ),
    dueAt: activityAssignments.dueAt,
    isAssigned: eq(activityAssignments.userId, assigneeId),
  };
}

export async function listActivities(
  { tx, now }: RequestContext,
  query: ActivityListQuery,
): Promise<JsonText<Page<Activity>>> {
  const { select, dueAt, isAssigned } = buildListSource(tx, query);

  return fetchJsonPage(select, {
    where: and(
      isAssigned,
      isNull(activities.deletedAt),
      filterByRange(dueAt, query),
      query.projectId ? filterByProject(query.projectId) : undefined,
      filterByValue(activities.appointmentId, query.appointmentId),
      filterByValue(activities.status, query.status),
      await filterWorkBySearch(tx, { table: activities, view: activitySearch }, query.search),
      query.overdue ? filterOverdueActivities(now.toISOString()) : undefined,
    ),
    order: {
      columns: [dueAt, activities.id],
      direction: query.order,
      cursorSchema: INSTANT_CURSOR,
      getCursor: (item) => [item.dueAt, item.id],
    },
    page: query,
  });
}
