import { pgTable } from 'drizzle-orm/pg-core';

import { defineCompanyPolicy } from './columns';
import { defineCompanyIdColumn } from './companies';

/** The queue of companies that a manager deleted and whose rows are not purged yet. */
export const closedCompanies = pgTable(
  'closed_companies',
  { companyId: defineCompanyIdColumn().primaryKey() },
  (table) => [defineCompanyPolicy(table.companyId)],
);
