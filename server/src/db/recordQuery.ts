import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Transaction } from './database';
import { defineStatement, type Placeholders } from './statement';

/** Selects each record's `id` and then its `item`, which is computed only where it is read. */
export type RecordQuery<Values, Item = unknown> = (
  tx: Transaction,
  values: Placeholders<Values>,
) => SQLWrapper & PromiseLike<{ id: string; item: Item }[]>;

/** The JSON text of a row's `item`, for the `value` of `defineRecordStatements`. */
export const ITEM_TEXT = sql<string>`to_json(record.item)::text`;

const RECORD_ID = sql<string>`record.id`;

export function aliasRecords(query: SQLWrapper): SQL {
  return sql`${query} as record(id, item)`;
}

/** Statements that read `value` from the records of `query`, in the query's order. */
export function defineRecordStatements<Values extends object, Value>(
  query: RecordQuery<Values>,
  value: SQL<Value>,
) {
  function selectRecords(tx: Transaction, values: Placeholders<Values>) {
    return tx.select({ id: RECORD_ID, value }).from(aliasRecords(query(tx, values)));
  }

  const selectIds = defineStatement((tx, values: Placeholders<Values>) =>
    tx.select({ id: RECORD_ID }).from(aliasRecords(query(tx, values))),
  );
  const selectByIds = defineStatement((tx, values: Placeholders<Values>) =>
    selectRecords(tx, values).where(sql`${RECORD_ID} = any(${sql.placeholder('ids')}::uuid[])`),
  );

  return {
    listAll: defineStatement(selectRecords),
    listByIds: (tx: Transaction, values: Values, ids: string[]) =>
      selectByIds(tx, { ...values, ids }),
    listIds: async (tx: Transaction, values: Values) =>
      (await selectIds(tx, values)).map(({ id }) => id),
  };
}
