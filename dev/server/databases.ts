import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { connectToDatabase } from '@crewdocket/server/db/migrate';
import { StartupError } from '@crewdocket/server/startupError';
import pg from 'pg';

const ENV_FILE = new URL('../../.env', import.meta.url);

/** Variables that are already set take precedence over the file. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
}

/** The address of the development database, or of `databaseName` on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  loadEnvFile();
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/crewdocket_dev`;
  const url = new URL(process.env.DATABASE_URL ?? defaultUrl);
  if (databaseName !== undefined) {
    url.pathname = databaseName;
  }
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = await connectToDatabase(getDatabaseUrl('postgres'));
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** With `templateUrl`, the new database is a copy of that one. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl = getDatabaseUrl('template1'),
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    const template = pg.escapeIdentifier(getDatabaseName(templateUrl));
    const statement = `create database ${pg.escapeIdentifier(name)} template ${template}`;
    await runAdminQuery(statement).catch((error: Error) => {
      throw new StartupError(
        `Cannot create the database "${name}" (${error.message}). ` +
          'Set DATABASE_URL to a role with CREATEDB, as shown in .env.example.',
      );
    });
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(`drop database if exists ${name}`);
}
