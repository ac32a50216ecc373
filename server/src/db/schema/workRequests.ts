import type { AppointmentOutcome } from '@crewdocket/domain/schemas/appointment';
import {
  WORK_REQUEST_REASONS,
  WORK_REQUEST_STATUSES,
} from '@crewdocket/domain/schemas/workRequest';
import { isNotNull, sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { appointments } from './appointments';
import { clients } from './clients';
import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { projects } from './projects';
import { namedTemplates } from './templates';
import { users } from './users';

export const workRequestStatus = pgEnum('work_request_status', WORK_REQUEST_STATUSES);
export const workRequestReason = pgEnum('work_request_reason', WORK_REQUEST_REASONS);

/** Rows are never removed: they link a return visit to its source, and make retries no-ops. */
export const workRequests = pgTable(
  'work_requests',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    status: workRequestStatus().notNull().default('open'),
    reason: workRequestReason().notNull().default('new'),
    sourceAppointmentId: uuid(),
    /** The booked appointment. It stays set when that is postponed, and the request opens again. */
    appointmentId: uuid(),
    /** The idempotency key of the latest booking. */
    bookingId: uuid(),
    title: text().notNull(),
    notes: defineOptionalText(),
    durationMinutes: integer().notNull(),
    dueDate: date(),
    namedTemplateId: uuid(),
    projectId: uuid(),
    clientId: uuid(),
    clientName: defineOptionalText(),
    clientPhone: defineOptionalText(),
    address: defineOptionalText(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    openedAt: instant().notNull(),
    revision: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference(
      'work_requests_source_fk',
      [table.companyId, table.sourceAppointmentId],
      appointments,
    ),
    defineReference(
      'work_requests_appointment_fk',
      [table.companyId, table.appointmentId],
      appointments,
    ),
    defineReference('work_requests_project_fk', [table.companyId, table.projectId], projects),
    defineReference('work_requests_client_fk', [table.companyId, table.clientId], clients),
    defineReference(
      'work_requests_named_template_fk',
      [table.companyId, table.namedTemplateId],
      namedTemplates,
    ),
    unique('work_requests_source_key').on(table.sourceAppointmentId, table.companyId),
    unique('work_requests_appointment_key').on(table.appointmentId, table.companyId),
    index('work_requests_open_idx')
      .on(table.companyId, table.openedAt, table.id)
      .where(sql`${table.status} = 'open'`),
    index('work_requests_client_idx').on(table.clientId).where(isNotNull(table.clientId)),
    defineCompanyPolicy(table.companyId),
  ],
);

/** Append-only and apart from the request, so that no edit and no length limit can lose one. */
export const followUpNotes = pgTable(
  'follow_up_notes',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    workRequestId: uuid().notNull(),
    authorId: uuid().notNull(),
    reason: workRequestReason().$type<AppointmentOutcome>().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.workRequestId, table.id] }),
    defineReference(
      'follow_up_notes_request_fk',
      [table.companyId, table.workRequestId],
      workRequests,
    ),
    defineReference('follow_up_notes_author_fk', [table.companyId, table.authorId], users),
    defineCompanyPolicy(table.companyId),
  ],
);
