import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The rows of `query`, in order, as one JSON array of objects keyed by column name. */
export function aggregateRows<Rows>(query: SQL): SQL<Rows> {
  return sql<Rows>`to_json(array(select item from (${query}) as item))`;
}

/** PostgreSQL's own JSON form of a timestamp has the session's offset, not the API's "Z". */
export function formatIsoInstant(instant: SQLWrapper): SQL<string> {
  return sql<string>`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
