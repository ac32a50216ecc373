// Pauses a request at a chosen statement, so that a test can act in the middle of it.
import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { expect, onTestFinished } from 'vitest';

import { queryDatabase } from './databaseQueries';

/** Returns the connection that holds the lock until it commits. */
export async function lockTable(databaseUrl, tableName) {
  const connection = await connectToDatabase(databaseUrl);
  onTestFinished(() => connection.end());
  await connection.query(`begin; lock table ${tableName}`);
  return connection;
}

/** Resolves when a statement that matches the LIKE pattern `queryPattern` waits for a lock. */
export async function waitUntilBlocked(databaseUrl, queryPattern) {
  const text = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like $1`;
  await expect.poll(() => queryDatabase(databaseUrl, text, [queryPattern])).not.toHaveLength(0);
}
