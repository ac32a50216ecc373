// Direct access to a test database as its owner, to whom row-level security does not apply.
import { connectToDatabase } from '@crewdocket/server/db/migrate';

export async function queryDatabase(databaseUrl, text, values = []) {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function listTableNames(databaseUrl) {
  const rows = await queryDatabase(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ tablename }) => tablename);
}

/** Ends the other connections to the database whose application name matches `namePattern`. */
export function terminateConnections(databaseUrl, namePattern = '%') {
  return queryDatabase(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
       and application_name like $1`,
    [namePattern],
  );
}
