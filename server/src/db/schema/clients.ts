import { isNotNull, isNull } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';
import { namedTemplates } from './templates';

/** A deleted client keeps a blank row: deleting the row would cascade to work and reports. */
export const clients = pgTable(
  'clients',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    name: text().notNull(),
    phone: defineOptionalText(),
    email: defineOptionalText(),
    address: defineOptionalText(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accessNotes: defineOptionalText(),
    namedTemplateId: uuid(),
    getsAutomaticMail: boolean().notNull().default(false),
    sortName: text().notNull(),
    searchText: text().notNull(),
    /** Identifies the client to an import. See `computeMatchKey`. */
    matchKey: text().notNull(),
    /** The match key at import, so that the same file adds no duplicate after an edit. */
    importKey: text(),
    importId: uuid(),
    /** A merged client is deleted but keeps its keys, so that no import brings it back. */
    mergedIntoId: uuid(),
    revision: integer().notNull().default(1),
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference(
      'clients_named_template_fk',
      [table.companyId, table.namedTemplateId],
      namedTemplates,
    ),
    defineReference('clients_merged_into_fk', [table.companyId, table.mergedIntoId], table),
    index('clients_merged_into_idx').on(table.mergedIntoId).where(isNotNull(table.mergedIntoId)),
    index('clients_name_idx')
      .on(table.companyId, table.sortName, table.id)
      .where(isNull(table.deletedAt)),
    defineCompanyPolicy(table.companyId),
  ],
);
