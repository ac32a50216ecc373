import type { Heading } from '@crewdocket/domain/schemas/heading';
import type { ReportValues } from '@crewdocket/domain/schemas/report';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import { index, integer, json, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { appointments } from './appointments';
import { clients } from './clients';
import { bytea, defineCompanyPolicy, defineIdColumn, defineSearchIndex, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { projects } from './projects';
import { templates } from './templates';
import { users } from './users';

/** A counter row, not a sequence: a rolled-back submission must not leave a gap in the numbers. */
export const reportCounters = pgTable(
  'report_counters',
  {
    companyId: defineCompanyIdColumn().primaryKey(),
    lastNumber: integer().notNull().default(0),
  },
  (table) => [defineCompanyPolicy(table.companyId)],
);

/** `search_text` is computed before the report has its number. */
export const REPORT_SEARCH_TEXT = sql`(number::text || ' ' || search_text)`;

export const HAS_OPEN_FLAG = sql`(flagged_labels <> '{}' and flag_cleared_at is null and voided_at is null)`;

export const reports = pgTable(
  'reports',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    number: integer().notNull(),
    localId: text().notNull(),
    appointmentId: uuid().notNull(),
    projectId: uuid(),
    clientId: uuid(),
    /** Identifies the appointment's client and address. See `SITE_KEY`. */
    siteKey: text(),
    authorId: uuid().notNull(),
    authorName: text().notNull(),
    namedTemplateId: uuid().notNull(),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    heading: json().$type<Heading>().notNull(),
    values: json().$type<ReportValues>().notNull(),
    // Both are null until the first correction, which also rewrites `heading`.
    submittedHeading: json().$type<Heading>(),
    correctedValues: json().$type<ReportValues>(),
    flaggedLabels: text().array().notNull().default([]),
    photoHashes: text().array().notNull(),
    missingPhotos: text().array().notNull(),
    lostPhotos: text().array().notNull().default([]),
    searchText: text().notNull(),
    submittedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    invoicedAt: instant(),
    flagClearedAt: instant(),
    correctedAt: instant(),
    voidedAt: instant(),
    voidedByName: text(),
    voidReason: text(),
    recoveredAt: instant(),
    originalNumber: integer(),
    revision: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('reports_appointment_fk', [table.companyId, table.appointmentId], appointments),
    defineReference('reports_project_fk', [table.companyId, table.projectId], projects),
    defineReference('reports_client_fk', [table.companyId, table.clientId], clients),
    defineReference('reports_author_fk', [table.companyId, table.authorId], users),
    defineReference('reports_template_fk', [table.companyId, table.templateId], templates),
    unique('reports_local_id_key').on(table.localId, table.authorId),
    unique('reports_number_key').on(table.companyId, table.number),
    index('reports_received_at_idx').on(table.companyId, table.receivedAt, table.number),
    index('reports_author_idx').on(table.authorId, table.receivedAt, table.number),
    index('reports_project_idx')
      .on(table.projectId, table.receivedAt, table.number)
      .where(isNotNull(table.projectId)),
    index('reports_client_idx')
      .on(table.clientId, table.receivedAt, table.number)
      .where(isNotNull(table.clientId)),
    index('reports_uninvoiced_idx')
      .on(table.companyId, table.receivedAt, table.number)
      .where(isNull(table.invoicedAt)),
    index('reports_named_template_idx').on(table.namedTemplateId, table.receivedAt, table.number),
    index('reports_flagged_idx')
      .on(table.companyId, table.receivedAt, table.number)
      .where(HAS_OPEN_FLAG),
    index('reports_void_idx')
      .on(table.companyId, table.receivedAt, table.number)
      .where(isNotNull(table.voidedAt)),
    index('reports_site_idx')
      .on(table.companyId, table.siteKey, table.submittedAt, table.number)
      .where(isNotNull(table.siteKey)),
    index('reports_recovered_idx')
      .on(table.companyId, table.originalNumber)
      .where(isNotNull(table.recoveredAt)),
    index('reports_appointment_idx').on(table.appointmentId),
    defineSearchIndex('reports_search_idx', REPORT_SEARCH_TEXT),
    defineCompanyPolicy(table.companyId),
  ],
);

/** Append-only. `heading` and `values` hold only what the correction changed. */
export const reportCorrections = pgTable(
  'report_corrections',
  {
    id: defineIdColumn(),
    companyId: uuid().notNull(),
    reportId: uuid().notNull(),
    /** The report's revision after this correction. */
    revision: integer().notNull(),
    heading: json().$type<Partial<Heading>>().notNull(),
    values: json().$type<ReportValues>().notNull(),
    reason: text().notNull(),
    authorName: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.reportId, table.id] }),
    defineReference('report_corrections_report_fk', [table.companyId, table.reportId], reports),
    defineCompanyPolicy(table.companyId),
  ],
);

export const reportPhotos = pgTable(
  'report_photos',
  {
    companyId: uuid().notNull(),
    reportId: uuid().notNull(),
    hash: text().notNull(),
    full: bytea().notNull(),
    thumbnail: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.reportId, table.hash] }),
    defineReference('report_photos_report_fk', [table.companyId, table.reportId], reports),
    defineCompanyPolicy(table.companyId),
  ],
);
