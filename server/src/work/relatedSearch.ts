// Finds work by a search term in the records that it refers to.
import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { IS_ASSIGNED } from '../appointments/filters';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { activities, activityAssignments } from '../db/schema/activities';
import { appointments, participants } from '../db/schema/appointments';
import { appointmentSearch } from '../db/schema/searchViews';
import { users } from '../db/schema/users';

/** More matches than this fill a page soon when the rows are read in order. */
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
export type IdFilter = (idColumn: PgColumn) => SQL;

/** Matches the ids that `idQuery` selects. Undefined when there are none. */
async function buildIdFilter(tx: Transaction, idQuery: SQLWrapper): Promise<IdFilter | undefined> {
  const related = sql`${idQuery} as related(id)`;
  const { rows } = await tx.execute<{ id: string }>(
    sql`select id from ${related} limit ${MAX_ID_COUNT + 1}`,
  );
  const ids = rows.map(({ id }) => id);
  if (ids.length === 0) {
    return undefined;
  }
  return (idColumn) =>
    ids.length > MAX_ID_COUNT
      ? sql`(select true from ${related} where related.id = ${idColumn} limit 1)`
      : filterByIds(idColumn, ids);
}

/** Matches the work of the people whose name contains `term`. */
export async function buildAssigneeFilter(
  tx: Transaction,
  tableName: WorkTableName,
  term: string,
): Promise<IdFilter | undefined> {
  const people = await tx.select({ id: users.id, name: users.displayName }).from(users);
  const userIds = people.filter(({ name }) => matchesSearch(term, name)).map(({ id }) => id);
  if (userIds.length === 0) {
    return undefined;
  }
  const { table, itemId, isCurrent } = ASSIGNMENTS[tableName];
  const isTheirs = and(filterByIds(table.userId, userIds), isCurrent);
  return buildIdFilter(tx, tx.select({ id: itemId }).from(table).where(isTheirs));
}

/** Matches the activities whose appointment meets `condition`, which is on `appointmentSearch`. */
export function buildLinkedActivityFilter(tx: Transaction, condition: SQL | undefined) {
  const idQuery = tx
    .select({ id: activities.id })
    .from(activities)
    .innerJoin(appointmentSearch, eq(appointmentSearch.id, activities.appointmentId))
    .innerJoin(appointments, eq(appointments.id, activities.appointmentId))
    .where(and(condition, isNull(appointments.deletedAt)));
  return buildIdFilter(tx, idQuery);
}
