import { ACTIVITY_STATUSES, PRIORITIES } from '@crewdocket/domain/schemas/activity';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { appointments } from './appointments';
import {
  defineCompanyPolicy,
  defineIdColumn,
  defineOptionalText,
  defineSearchIndex,
  instant,
} from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { projects } from './projects';
import { users } from './users';

export const activityStatus = pgEnum('activity_status', ACTIVITY_STATUSES);
export const activityPriority = pgEnum('activity_priority', PRIORITIES);

/** A deleted activity keeps its row, so that a retried create cannot restore it. */
export const activities = pgTable(
  'activities',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    projectId: uuid(),
    appointmentId: uuid(),
    title: text().notNull(),
    description: defineOptionalText(),
    dueAt: instant().notNull(),
    priority: activityPriority().notNull().default('normal'),
    searchText: text().notNull(),
    status: activityStatus().notNull().default('open'),
    revision: integer().notNull().default(1),
    editedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('activities_project_fk', [table.companyId, table.projectId], projects),
    defineReference(
      'activities_appointment_fk',
      [table.companyId, table.appointmentId],
      appointments,
    ),
    index('activities_due_at_idx').on(table.companyId, table.dueAt),
    index('activities_open_idx')
      .on(table.companyId, table.dueAt)
      .where(sql`${table.status} = 'open' and ${table.deletedAt} is null`),
    index('activities_project_idx')
      .on(table.projectId, table.dueAt)
      .where(isNotNull(table.projectId)),
    index('activities_appointment_idx')
      .on(table.appointmentId)
      .where(isNotNull(table.appointmentId)),
    defineSearchIndex('activities_search_idx', table.searchText),
    defineCompanyPolicy(table.companyId),
  ],
);

export const activityAssignments = pgTable(
  'activity_assignments',
  {
    companyId: uuid().notNull(),
    activityId: uuid().notNull(),
    userId: uuid().notNull(),
    position: smallint().notNull(),
    // A copy of the activity's due time, so that one index range answers an agenda query.
    dueAt: instant().notNull(),
    seen: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({
      name: 'activity_assignments_pk',
      columns: [table.activityId, table.companyId, table.userId],
    }),
    defineReference(
      'activity_assignments_activity_fk',
      [table.companyId, table.activityId],
      activities,
    ),
    defineReference('activity_assignments_user_fk', [table.companyId, table.userId], users),
    index('activity_assignments_agenda_idx').on(table.userId, table.dueAt),
    defineCompanyPolicy(table.companyId),
  ],
);
