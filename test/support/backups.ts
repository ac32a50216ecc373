import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { afterAll, onTestFinished } from 'vitest';

const runCommand = promisify(execFile);

// The options in docs/deployment.md.
const DUMP_OPTIONS = ['--format=custom', '--compress=0'];
const RESTORE_OPTIONS = ['--no-owner', '--no-privileges', '--no-comments', '--single-transaction'];

/** Runs `pg_dump`, and returns a function that runs `pg_restore` into an empty database. */
export async function dumpDatabase(sourceUrl, registerCleanUp = onTestFinished) {
  const directory = await mkdtemp(path.join(tmpdir(), 'crewdocket-backup-'));
  registerCleanUp(() => rm(directory, { recursive: true }));
  const dumpFile = path.join(directory, 'crewdocket.dump');
  await runCommand('pg_dump', [...DUMP_OPTIONS, `--file=${dumpFile}`, sourceUrl]);
  return (targetUrl) =>
    runCommand('pg_restore', [...RESTORE_OPTIONS, `--dbname=${targetUrl}`, dumpFile]);
}

const COMPANY_TABLES = `
  select relname from pg_class join pg_attribute on attrelid = pg_class.oid
  where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = 'company_id'
    and relname not in ('devices', 'sessions', 'refresh_tokens')`;

/**
 * Backups of one company's rows that take milliseconds, under a running server. They leave out
 * sessions, so that a test decides which phones are signed out.
 */
export async function setUpCompanyBackups(server) {
  const client = await connectToDatabase(server.config.DATABASE_URL);
  afterAll(() => client.end());
  const tables = (await client.query(COMPANY_TABLES)).rows.map(({ relname }) => relname);

  // Foreign keys are checked at the end of a statement, so the order of tables is irrelevant.
  function runOnAllTables(name, buildStatement, values = []) {
    const steps = tables.map((table) => `changed_${table} as (${buildStatement(table)})`);
    return client.query({ name, text: `with ${steps.join(',')} select`, values });
  }

  const copies = tables.map((table) => `create temp table saved_${table} (like ${table})`);
  await client.query(copies.join(';'));

  return {
    /** Replaces the previous backup. */
    async backUp({ company }) {
      await runOnAllTables('clear', (table) => `delete from saved_${table}`);
      await runOnAllTables(
        'save',
        (table) => `insert into saved_${table} select * from ${table} where company_id = $1`,
        [company.id],
      );
    },

    async restore({ company }) {
      // Every request reads its session first, so none overlaps this transaction.
      await client.query('begin; lock table sessions');
      await runOnAllTables(
        'delete',
        (table) => `delete from ${table} stored where company_id = $1
          and stored::text not in (select saved::text from saved_${table} saved)`,
        [company.id],
      );
      await runOnAllTables(
        'insert',
        (table) => `insert into ${table} table saved_${table} on conflict do nothing`,
      );
      await client.query('commit');
      // Gives the table a new file, as loading a dump does.
      await client.query('vacuum full report_counters');
    },

    /** What a real restore does to a phone that has rotated its token since the backup. */
    async endSession(phone) {
      await client.query('delete from sessions where device_id = $1', [phone.state.device.id]);
    },
  };
}
