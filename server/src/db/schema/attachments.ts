import type { AttachmentContentType } from '@crewdocket/domain/schemas/attachment';
import { isNotNull, sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { appointments } from './appointments';
import { clients } from './clients';
import { bytea, defineCompanyPolicy, defineIdColumn, instant } from './columns';
import { defineReference } from './companies';
import { series } from './series';
import { workRequests } from './workRequests';

export const attachments = pgTable(
  'attachments',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    // Exactly one of these four names the owner.
    appointmentId: uuid(),
    seriesId: uuid(),
    workRequestId: uuid(),
    clientId: uuid(),
    name: text().notNull(),
    contentType: text().$type<AttachmentContentType>().notNull(),
    byteCount: integer().notNull(),
    /** The SHA-256 of `content`. */
    hash: text().notNull(),
    /** Stored uncompressed (`STORAGE EXTERNAL`), so that reading a slice reads only that slice. */
    content: bytea().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference(
      'attachments_appointment_fk',
      [table.companyId, table.appointmentId],
      appointments,
    ),
    defineReference('attachments_series_fk', [table.companyId, table.seriesId], series),
    defineReference('attachments_request_fk', [table.companyId, table.workRequestId], workRequests),
    defineReference('attachments_client_fk', [table.companyId, table.clientId], clients),
    check(
      'attachments_owner_check',
      sql`num_nonnulls(appointment_id, series_id, work_request_id, client_id) = 1`,
    ),
    index('attachments_appointment_idx')
      .on(table.appointmentId)
      .where(isNotNull(table.appointmentId)),
    index('attachments_series_idx').on(table.seriesId).where(isNotNull(table.seriesId)),
    index('attachments_request_idx').on(table.workRequestId).where(isNotNull(table.workRequestId)),
    index('attachments_client_idx').on(table.clientId).where(isNotNull(table.clientId)),
    defineCompanyPolicy(table.companyId),
  ],
);
