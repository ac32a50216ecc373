// Row-level security keeps LIKE from using an index. A view reads its table as the table's owner,
// to whom row-level security does not apply, so each of these selects the company itself.
import { sql } from 'drizzle-orm';
import { pgView, text, uuid } from 'drizzle-orm/pg-core';

import { activities } from './activities';
import { appointments, PHONE_DIGITS } from './appointments';
import { CURRENT_COMPANY_ID } from './columns';
import { REPORT_SEARCH_TEXT, reports } from './reports';

function defineWorkSearchView(name: string, table: typeof appointments | typeof activities) {
  return pgView(name, { id: uuid().notNull(), projectId: uuid(), searchText: text().notNull() }).as(
    sql`select id, project_id, search_text from ${table} where company_id = ${CURRENT_COMPANY_ID}`,
  );
}

export const appointmentSearch = defineWorkSearchView('appointment_search', appointments);
export const activitySearch = defineWorkSearchView('activity_search', activities);

/** Apart from the text, so that a search for "Flat 12" does not match 12 in a phone number. */
export const phoneSearch = pgView('phone_search', {
  id: uuid().notNull(),
  searchText: text().notNull(),
}).as(
  sql`select id, ${PHONE_DIGITS} as search_text from ${appointments} where company_id = ${CURRENT_COMPANY_ID}`,
);

export const reportSearch = pgView('report_search', {
  id: uuid().notNull(),
  searchText: text().notNull(),
}).as(
  sql`select id, ${REPORT_SEARCH_TEXT} as search_text from ${reports} where company_id = ${CURRENT_COMPANY_ID}`,
);
