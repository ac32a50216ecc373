import { sql } from 'drizzle-orm';

import { defineCommand, type Placeholders } from './statement';

/** Serialises the transactions that use the same `key`. The lock is released at commit. */
export const acquireTransactionLock = defineCommand(
  ({ key }: Placeholders<{ key: string }>) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
);
