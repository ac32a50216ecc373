import { sql } from 'drizzle-orm';

import { computeSha256 } from '../auth/secrets';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { defineRawStatement } from '../db/statement';

const EPOCH_LENGTH = 16;

// Loading a dump gives every table a new file. A snapshot, a point-in-time recovery and a failover
// keep the files, but under a PostgreSQL process that started at another time.
const selectIdentity = defineRawStatement<object, { identity: string }>(
  () =>
    sql`select pg_postmaster_start_time() || pg_relation_filepath('report_counters') as identity`,
);

/** A value that changes whenever the database may have lost committed work. */
export async function getDatabaseEpoch(tx: Transaction): Promise<string> {
  const { identity } = requireRow(await selectIdentity(tx, {}));
  return computeSha256(identity).slice(0, EPOCH_LENGTH);
}
