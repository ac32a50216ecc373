import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { afterAll, vi } from 'vitest';

import { listTableNames } from '@/test/support/databaseQueries';

/** Copies every table, so that the tests of a file can return to the current state quickly. */
export async function createDatabaseSnapshot(databaseUrl) {
  const tables = await listTableNames(databaseUrl);
  const client = await connectToDatabase(databaseUrl);
  afterAll(() => client.end());

  const copies = tables.map((table) => `create temp table saved_${table} as table ${table}`);
  await client.query(copies.join(';'));
  const savedChecksums = await readChecksums();

  async function isPurgeFinished() {
    const { rowCount } = await client.query('select from closed_companies');
    return rowCount === 0;
  }

  async function listChangedTables() {
    const checksums = await readChecksums();
    return tables.filter((table) => checksums[table] !== savedChecksums[table]);
  }

  async function restore() {
    if ((await listChangedTables()).length === 0) {
      return;
    }
    // The background purge of a deleted company could deadlock with the statements below.
    await vi.waitUntil(isPurgeFinished, { timeout: 20_000 });
    const deletions = tables.map((table) => `deleted_${table} as (delete from ${table})`);
    const insertions = tables.map(
      (table) => `inserted_${table} as (insert into ${table} table saved_${table})`,
    );
    // Foreign keys are checked at the end of a statement, so the order of tables is irrelevant.
    await client.query(`with ${deletions.join(',')} select; with ${insertions.join(',')} select`);
  }

  /** One checksum per table, over the rows whose text matches the regular expression `pattern`. */
  async function readChecksums(pattern = '') {
    const columns = tables.map(
      (table) => `(
        select sum(hashtextextended(stored::text, 0)) from ${table} stored where stored::text ~ $1
      ) as ${table}`,
    );
    const text = `select ${columns.join(',')}`;
    const { rows } = await client.query({ name: 'checksums', text, values: [pattern] });
    return rows[0];
  }

  return { restore, readChecksums, listChangedTables };
}
