import { sql, type SQLWrapper } from 'drizzle-orm';
import { customType, index, pgPolicy, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

const PENDING_LIST_KILOBYTES = 512;

export const INSTANT_SQL_TYPE = 'timestamp(3) with time zone';

/** A `timestamptz` that is read and written as the ISO string used by the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => INSTANT_SQL_TYPE,
  fromDriver: (timestamp) => new Date(timestamp).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export function defineIdColumn() {
  return uuid().notNull().defaultRandom();
}

export function defineOptionalText() {
  return text().notNull().default('');
}

/** A trigram index, which serves LIKE patterns through the views in `searchViews`. */
export function defineSearchIndex(name: string, searchText: SQLWrapper) {
  // Every search reads the whole pending list, and the write that fills it has to empty it.
  const options = { gin_pending_list_limit: PENDING_LIST_KILOBYTES };
  return index(name)
    .using('gin', sql`${searchText} gin_trgm_ops`)
    .with(options);
}

/** The company that the transaction was opened for, or null. */
export const CURRENT_COMPANY_ID = sql`nullif(current_setting('app.company_id', true), '')::uuid`;

/** Restricts a table to the rows of the current company. */
export function defineCompanyPolicy(companyIdColumn: AnyPgColumn) {
  // The subquery makes PostgreSQL evaluate the setting once per statement, not once per row.
  return pgPolicy('company_isolation', {
    using: sql`${companyIdColumn} = (select ${CURRENT_COMPANY_ID})`,
  });
}
