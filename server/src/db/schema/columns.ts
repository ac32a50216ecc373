import { sql } from 'drizzle-orm';
import { customType, pgPolicy, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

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

/** Restricts a table to the rows of the company that the transaction was opened for. */
export function defineCompanyPolicy(companyIdColumn: AnyPgColumn) {
  // The subquery makes PostgreSQL evaluate the setting once per statement, not once per row.
  return pgPolicy('company_isolation', {
    using: sql`${companyIdColumn} = (select nullif(current_setting('app.company_id', true), '')::uuid)`,
  });
}
