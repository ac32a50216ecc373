// Responses that consist of unpaged lists, such as an agenda. Memory use is bounded by the batch
// sizes and not by the lists' lengths.
import { and, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Transaction } from './database';
import { JsonStream, JsonText } from './jsonText';
import { aliasRecords, defineRecordStatements, ITEM_TEXT, type RecordQuery } from './recordQuery';
import { defineStatement, type Placeholders } from './statement';
import type { TransactionRunner } from '../http/router';

interface List<Values, Item = unknown> {
  query: RecordQuery<Values, Item>;
  /** The most items that are read at once. */
  batchSize: number;
}

type NamedList<Values> = [name: string, list: List<Values>];

/** The statement returns no row if any list is longer than its batch size. */
function defineWholeStatement<Values extends object>(lists: NamedList<Values>[]) {
  return defineStatement((tx, values: Placeholders<Values>) => {
    const columns = lists.map(([name, { query, batchSize }]) => {
      const limit = sql.raw(String(batchSize + 1));
      const records = aliasRecords(query(tx, values));
      return sql`array(select item from ${records} limit ${limit}) as ${sql.identifier(name)}`;
    });
    const sizeChecks = lists.map(
      ([name, { batchSize }]) => sql`cardinality(${sql.identifier(name)}) <= ${batchSize}`,
    );
    // OFFSET keeps the planner from computing each array once per reference.
    return tx
      .select({ text: sql<string>`row_to_json(lists)::text` })
      .from(sql`(select ${sql.join(columns, sql`, `)} offset 0) as lists`)
      .where(and(...sizeChecks));
  });
}

/** Each batch has a transaction of its own, so a slow reader holds no database connection. */
function defineItemReader<Values extends object>({ query, batchSize }: List<Values>) {
  const { listIds, listByIds } = defineRecordStatements(query, ITEM_TEXT);

  return async function* readItems(runTransaction: TransactionRunner, values: Values) {
    const ids = await runTransaction(({ tx }) => listIds(tx, values));
    let separator = '';
    for (const batchIds of chunk(ids, batchSize)) {
      const rows = await runTransaction(({ tx }) => listByIds(tx, values, batchIds));
      if (rows.length > 0) {
        yield separator + rows.map(({ value }) => value).join(',');
        separator = ',';
      }
    }
  };
}

/** Returns a function that reads an object with one array for each of `listsByName`. */
export function defineJsonLists<
  Values extends object,
  Lists extends Record<string, unknown[]>,
>(listsByName: { [Name in keyof Lists]: List<Values, Lists[Name][number]> }) {
  const lists = Object.entries<List<Values>>(listsByName);
  const selectWhole = defineWholeStatement(lists);
  const readers = lists.map(([name, list]) => ({ name, readItems: defineItemReader(list) }));

  async function* generateChunks(runTransaction: TransactionRunner, values: Values) {
    for (const [index, { name, readItems }] of readers.entries()) {
      yield `${index === 0 ? '{' : ','}"${name}":[`;
      yield* readItems(runTransaction, values);
      yield ']';
    }
    yield '}';
  }

  return async (tx: Transaction, values: Values, runTransaction: TransactionRunner) => {
    const [whole] = await selectWhole(tx, values);
    return whole === undefined
      ? new JsonStream(generateChunks(runTransaction, values))
      : new JsonText<Lists>(whole.text);
  };
}
