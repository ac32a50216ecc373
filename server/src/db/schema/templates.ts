import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { integer, json, pgTable, primaryKey, unique } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, instant } from './columns';
import { defineCompanyIdColumn } from './companies';

/** Rows are immutable: an edit inserts the next version. */
export const templates = pgTable(
  'templates',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    version: integer().notNull(),
    fields: json().$type<TemplateField[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique('templates_version_key').on(table.companyId, table.version),
    defineCompanyPolicy(table.companyId),
  ],
);
