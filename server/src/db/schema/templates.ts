import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';

/** Rows are archived and never deleted, because work and reports refer to them. */
export const namedTemplates = pgTable(
  'named_templates',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    name: text().notNull(),
    durationMinutes: integer(),
    isDefault: boolean().notNull().default(false),
    archived: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    uniqueIndex('named_templates_default_key')
      .on(table.companyId)
      .where(sql`${table.isDefault}`),
    defineCompanyPolicy(table.companyId),
  ],
);

/** The versions of the named templates. Rows are immutable: an edit inserts the next version. */
export const templates = pgTable(
  'templates',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    namedTemplateId: uuid().notNull(),
    version: integer().notNull(),
    fields: json().$type<TemplateField[]>().notNull(),
    createdAt: instant().notNull(),
    /** Set for a version that a phone restored. The office may have reused its number. */
    recoveredAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference(
      'templates_named_template_fk',
      [table.companyId, table.namedTemplateId],
      namedTemplates,
    ),
    uniqueIndex('templates_saved_version_key')
      .on(table.companyId, table.namedTemplateId, table.version)
      .where(isNull(table.recoveredAt)),
    index('templates_current_idx').on(
      table.companyId,
      table.namedTemplateId,
      table.recoveredAt.nullsFirst(),
      table.version.desc().nullsFirst(),
    ),
    defineCompanyPolicy(table.companyId),
  ],
);
