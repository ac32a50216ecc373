// Records that PostgreSQL assembles as JSON. Parsing one JSON column in Node costs a fraction of
// decoding and mapping twenty ordinary ones.
import { is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { INSTANT_SQL_TYPE } from './schema/columns';
import { renderSql } from './statement';

/** The rows of `query`, in order, as one JSON array of objects keyed by column name. */
export function aggregateRows<Rows>(query: SQL): SQL<Rows> {
  return sql<Rows>`to_json(array(select item from (${query}) as item))`;
}

/** The values of a query's only column, in order, as one JSON array. */
export function aggregateValues<Row>(query: SQLWrapper & PromiseLike<Row[]>) {
  return sql<Row[keyof Row][]>`to_json(array ${query})`;
}

/** PostgreSQL's own JSON form of a timestamp has the session's offset, not the API's "Z". */
export function formatIsoInstant(instant: SQLWrapper): SQL<string> {
  return sql<string>`to_char(${instant} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** `fields` must contain no parameters: the SQL is rendered once, not for every query. */
export function buildJsonObject<Fields extends Record<string, PgColumn | SQL>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const columns = Object.entries(fields).map(([name, field]) => {
    const isInstant = is(field, PgColumn) && field.getSQLType() === INSTANT_SQL_TYPE;
    return sql`${isInstant ? formatIsoInstant(field) : field} as ${sql.identifier(name)}`;
  });
  const query = renderSql(
    sql`(select row_to_json(item) from (select ${sql.join(columns, sql`, `)}) as item)`,
  );
  return sql`${sql.raw(query.sql)}`;
}
