import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn, defineOptionalText, instant } from './columns';
import { defineCompanyIdColumn } from './companies';

/** An import that added clients. Those clients have its id as `importId`. */
export const clientImports = pgTable(
  'client_imports',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    fileName: defineOptionalText(),
    addedCount: integer().notNull(),
    /** Null until the import is undone. */
    removedCount: integer(),
    importedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineCompanyPolicy(table.companyId),
  ],
);
