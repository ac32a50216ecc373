import { sql, type SQL } from 'drizzle-orm';

import type { Transaction } from './database';
import { requireRow } from './rows';
import { companies } from './schema/companies';
import { defineStatement, type Placeholders } from './statement';

/** JSON that PostgreSQL has assembled with `buildJsonObject`. The router sends it unparsed. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parseValue(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function toJsonText<Value>(json: SQL<Value>): SQL<JsonText<Value>> {
  return sql`${json}::text`.mapWith((text: string) => new JsonText<Value>(text));
}

/** Like `defineStatement`, for a query whose whole result is one JSON expression. */
export function defineJsonStatement<Values extends object, Value>(
  buildJson: (tx: Transaction, placeholders: Placeholders<Values>) => SQL<Value>,
): (tx: Transaction, values: Values) => Promise<JsonText<Value>> {
  const runStatement = defineStatement((tx, placeholders: Placeholders<Values>) =>
    tx.select({ json: toJsonText(buildJson(tx, placeholders)) }).from(companies),
  );
  return async (tx, values) => requireRow(await runStatement(tx, values)).json;
}
