import { sql, type SQL } from 'drizzle-orm';

/** JSON that PostgreSQL has assembled with `buildJsonObject`. The router sends it unparsed. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parseValue(): Value {
    return JSON.parse(this.text) as Value;
  }
}

/** JSON that is too large to hold in memory. The router sends each chunk as it is produced. */
export class JsonStream {
  constructor(readonly chunks: AsyncIterable<string>) {}
}

export function toJsonText<Value>(json: SQL<Value>): SQL<JsonText<Value>> {
  return sql`${json}::text`.mapWith((text: string) => new JsonText<Value>(text));
}
