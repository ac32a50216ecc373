// Building a Drizzle query and planning it cost more than running it. Frequent queries are
// therefore declared once, and built and prepared once per connection.
import { fillPlaceholders, sql, type Placeholder, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import { DRIZZLE_OPTIONS, type Transaction } from './database';

export type Placeholders<Values> = { [Name in keyof Values]-?: Placeholder<string, Values[Name]> };

interface PreparedQuery<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface QueryBuilder<Result> {
  prepare(name: string): PreparedQuery<Result>;
}

type Statement<Values, Result> = (tx: Transaction, values: Values) => Promise<Result>;

let statementCount = 0;

function createStatementName(): string {
  statementCount += 1;
  return `statement_${statementCount}`;
}

/** Returns an object whose every property is the placeholder of the same name. */
function createPlaceholders<Values>(): Placeholders<Values> {
  const handler = { get: (_target: object, name: string) => sql.placeholder(name) };
  return new Proxy({}, handler) as Placeholders<Values>;
}

export function defineStatement<Values extends object, Result>(
  buildQuery: (tx: Transaction, placeholders: Placeholders<Values>) => QueryBuilder<Result>,
): Statement<Values, Result> {
  const name = createStatementName();
  const preparedQueries = new WeakMap<Transaction, PreparedQuery<Result>>();

  return (tx, values) => {
    let query = preparedQueries.get(tx);
    if (query === undefined) {
      query = buildQuery(tx, createPlaceholders()).prepare(name);
      preparedQueries.set(tx, query);
    }
    return query.execute(values as Record<string, unknown>);
  };
}

export function renderSql(query: SQL): Query {
  return new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(query);
}

/** Like `defineStatement`, for SQL that the query builder cannot express. */
export function defineRawStatement<Values extends object, Row extends object = never>(
  buildSql: (placeholders: Placeholders<Values>) => SQL,
): Statement<Values, Row[]> {
  const name = createStatementName();
  const query = renderSql(buildSql(createPlaceholders()));

  return async (tx, values) => {
    const parameters = fillPlaceholders(query.params, values as Record<string, unknown>);
    const { rows } = await tx.$client.query<Row>({ name, text: query.sql, values: parameters });
    return rows;
  };
}
