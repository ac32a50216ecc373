import {
  APPOINTMENT_STATUSES,
  type AppointmentOutcome,
} from '@crewdocket/domain/schemas/appointment';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { clients } from './clients';
import {
  defineCompanyPolicy,
  defineIdColumn,
  defineOptionalText,
  defineSearchIndex,
  instant,
} from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { projects } from './projects';
import { namedTemplates } from './templates';
import { users } from './users';

export const appointmentStatus = pgEnum('appointment_status', APPOINTMENT_STATUSES);
export const participantState = pgEnum('participant_state', ['assigned', 'unassigned', 'deleted']);

export const PHONE_DIGITS = sql`regexp_replace(client_phone, '[^0-9]', '', 'g')`;

/** The client was typed as plain text, and has no record. */
export const IS_UNLINKED = sql`(client_id is null and client_name <> '' and deleted_at is null)`;

/** A deleted appointment keeps its row, marked by `deletedAt`, so that late reports are accepted. */
export const appointments = pgTable(
  'appointments',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    projectId: uuid(),
    clientId: uuid(),
    seriesId: uuid(),
    namedTemplateId: uuid(),
    title: text().notNull(),
    clientName: defineOptionalText(),
    clientPhone: defineOptionalText(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    address: defineOptionalText(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    notes: defineOptionalText(),
    searchText: text().notNull(),
    status: appointmentStatus().notNull().default('planned'),
    authorId: uuid(),
    awaitsReview: boolean().notNull().default(false),
    outcome: text().$type<AppointmentOutcome>(),
    outcomeNote: defineOptionalText(),
    revision: integer().notNull().default(1),
    editedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    recoveredAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('appointments_project_fk', [table.companyId, table.projectId], projects),
    defineReference('appointments_client_fk', [table.companyId, table.clientId], clients),
    defineReference(
      'appointments_named_template_fk',
      [table.companyId, table.namedTemplateId],
      namedTemplates,
    ),
    defineReference('appointments_author_fk', [table.companyId, table.authorId], users),
    check('appointments_time_span_check', sql`${table.endsAt} > ${table.startsAt}`),
    index('appointments_time_idx').on(table.companyId, table.startsAt, table.endsAt),
    index('appointments_ends_at_idx').on(table.companyId, table.endsAt, table.startsAt),
    index('appointments_unfinished_idx')
      .on(table.companyId, table.endsAt)
      .where(sql`${table.status} in ('planned', 'in_progress') and ${table.deletedAt} is null`),
    index('appointments_unfinished_start_idx')
      .on(table.companyId, table.startsAt)
      .where(sql`${table.status} in ('planned', 'in_progress') and ${table.deletedAt} is null`),
    index('appointments_cancelled_idx')
      .on(table.companyId, table.startsAt)
      .where(sql`${table.status} = 'cancelled'`),
    index('appointments_review_idx')
      .on(table.companyId, table.startsAt)
      .where(sql`${table.awaitsReview} and ${table.deletedAt} is null`),
    index('appointments_author_idx').on(table.authorId).where(isNotNull(table.authorId)),
    index('appointments_project_idx')
      .on(table.projectId, table.startsAt)
      .where(isNotNull(table.projectId)),
    index('appointments_client_idx')
      .on(table.clientId, table.startsAt)
      .where(isNotNull(table.clientId)),
    index('appointments_unlinked_idx').on(table.companyId).where(IS_UNLINKED),
    index('appointments_series_idx')
      .on(table.seriesId, table.startsAt)
      .where(isNotNull(table.seriesId)),
    defineSearchIndex('appointments_search_idx', table.searchText),
    defineSearchIndex('appointments_phone_idx', PHONE_DIGITS),
    defineCompanyPolicy(table.companyId),
  ],
);

/**
 * Everyone who may report on an appointment: current and former assignees, and the assignees of
 * any activity ever linked to it. Rows are never deleted.
 */
export const participants = pgTable(
  'participants',
  {
    companyId: uuid().notNull(),
    appointmentId: uuid().notNull(),
    userId: uuid().notNull(),
    state: participantState().notNull(),
    position: smallint().notNull().default(0),
    // Copies of the appointment's times, so that one index range answers an agenda query.
    startsAt: instant(),
    endsAt: instant(),
    deletedAt: instant(),
    seen: boolean().notNull().default(false),
    firstStartedAt: instant(),
  },
  (table) => [
    primaryKey({
      name: 'participants_pk',
      columns: [table.appointmentId, table.companyId, table.userId],
    }),
    defineReference(
      'participants_appointment_fk',
      [table.companyId, table.appointmentId],
      appointments,
    ),
    defineReference('participants_user_fk', [table.companyId, table.userId], users),
    check(
      'participants_deletion_check',
      sql`(${table.state} = 'deleted') = (${table.deletedAt} is not null)`,
    ),
    index('participants_agenda_idx').on(table.userId, table.startsAt, table.endsAt),
    index('participants_deleted_idx')
      .on(table.userId, table.deletedAt)
      .where(isNotNull(table.deletedAt)),
    defineCompanyPolicy(table.companyId),
  ],
);
