import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText } from './columns';
import { defineCompanyIdColumn } from './companies';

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
    searchText: text().notNull(),
    revision: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineCompanyPolicy(table.companyId),
  ],
);
