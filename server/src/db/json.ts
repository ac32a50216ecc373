// Records that PostgreSQL assembles as JSON. For Node, one JSON column costs a fraction of decoding
// and mapping twenty ordinary ones.
import { is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

import { INSTANT_SQL_TYPE } from './schema/columns';
import { renderSql } from './statement';

type TypedColumn<Value> = PgColumn & {
  _: { data: Value; notNull: null extends Value ? boolean : true };
};

type JsonFields<Item> = { [Key in keyof Item]: SQL<Item[Key]> | TypedColumn<Item[Key]> };

/** The rows of `query`, in order, as one JSON array of objects keyed by column name. */
export function aggregateRows<Rows>(query: SQL): SQL<Rows> {
  return sql<Rows>`to_json(array(select item from (${query}) as item))`;
}

/** PostgreSQL's own JSON form of a timestamp has the session's offset, not the API's "Z". */
export function formatIsoInstant(instant: SQLWrapper): SQL<string> {
  return sql<string>`to_char(${instant} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * An object with exactly the properties that `schema` declares. Other entries of `fields` are
 * ignored. `fields` may refer to the enclosing query and to `source`, which must have one row.
 */
export function buildJsonObject<Schema extends z.ZodObject>(
  schema: Schema,
  fields: JsonFields<z.output<Schema>>,
  source?: SQL,
): SQL<z.output<Schema>> {
  const names = Object.keys(schema.shape) as (keyof typeof fields & string)[];
  const columns = names.map((name) => {
    const field = fields[name];
    const isInstant = is(field, PgColumn) && field.getSQLType() === INSTANT_SQL_TYPE;
    return sql`${isInstant ? formatIsoInstant(field) : field} as ${sql.identifier(name)}`;
  });
  const from = source && sql`from ${source}`;
  return sql`(select row_to_json(item) from (select ${sql.join(columns, sql`, `)} ${from}) as item)`;
}

/** Renders `expression`, which must have no parameters, once and not for every query. */
export function prerenderSql<Value>(expression: SQL<Value>): SQL<Value> {
  return sql`${sql.raw(renderSql(expression).sql)}`;
}
