import { REPEAT_UNITS } from '@crewdocket/domain/schemas/series';
import { pgEnum, pgTable, primaryKey, smallint } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy, defineIdColumn } from './columns';
import { defineCompanyIdColumn } from './companies';

export const repeatUnit = pgEnum('repeat_unit', REPEAT_UNITS);

/** How often a series repeats. Its visits are the appointments that have its id as `seriesId`. */
export const series = pgTable(
  'series',
  {
    id: defineIdColumn(),
    companyId: defineCompanyIdColumn(),
    unit: repeatUnit().notNull(),
    interval: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    defineCompanyPolicy(table.companyId),
  ],
);
