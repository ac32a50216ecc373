import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { IS_ASSIGNED } from '../appointments/filters';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { activityAssignments } from '../db/schema/activities';
import { participants } from '../db/schema/appointments';
import { users } from '../db/schema/users';

/** People with more work than this fill a page soon when the rows are read in order. */
const MAX_ID_COUNT = 2000;

const ASSIGNMENTS = {
  appointments: { table: participants, itemId: participants.appointmentId, isCurrent: IS_ASSIGNED },
  activities: {
    table: activityAssignments,
    itemId: activityAssignments.activityId,
    isCurrent: undefined,
  },
};

export type WorkTableName = keyof typeof ASSIGNMENTS;
export type AssigneeFilter = (idColumn: PgColumn) => SQL;

/** Matches the work of the people whose name contains `term`. Undefined when there are none. */
export async function buildAssigneeFilter(
  tx: Transaction,
  tableName: WorkTableName,
  term: string,
): Promise<AssigneeFilter | undefined> {
  const people = await tx.select({ id: users.id, name: users.displayName }).from(users);
  const userIds = people.filter(({ name }) => matchesSearch(term, name)).map(({ id }) => id);
  if (userIds.length === 0) {
    return undefined;
  }
  const { table, itemId, isCurrent } = ASSIGNMENTS[tableName];
  const isTheirs = and(filterByIds(table.userId, userIds), isCurrent);
  const rows = await tx
    .select({ id: itemId })
    .from(table)
    .where(isTheirs)
    .limit(MAX_ID_COUNT + 1);
  const ids = rows.map(({ id }) => id);
  return (idColumn) =>
    ids.length > MAX_ID_COUNT
      ? sql`(select true from ${table} where ${and(eq(itemId, idColumn), isTheirs)} limit 1)`
      : filterByIds(idColumn, ids);
}
