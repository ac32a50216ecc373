import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { clients } from './clients';
import { defineCompanyPolicy, defineIdColumn, defineOptionalText } from './columns';
import { defineCompanyIdColumn, defineReference } from './companies';

export const projects = pgTable(
  'projects',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    name: text().notNull(),
    client: defineOptionalText(),
    clientId: uuid(),
    archived: boolean().notNull().default(false),
    searchText: text().notNull(),
    revision: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineReference('projects_client_fk', [table.companyId, table.clientId], clients),
    index('projects_name_idx').on(table.companyId, table.searchText, table.id),
    index('projects_client_idx').on(table.clientId),
    defineCompanyPolicy(table.companyId),
  ],
);
