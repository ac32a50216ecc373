import { sql } from 'drizzle-orm';

import { defineRawStatement, type Placeholders } from './statement';

/** Serialises the transactions that use the same `key`. The lock is released at commit. */
export const acquireTransactionLock = defineRawStatement(
  ({ key }: Placeholders<{ key: string }>) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
);
