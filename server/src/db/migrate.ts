import { getViewName } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { installJobQueue } from '../jobs/install';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { StartupError } from '../startupError';
import { getConnectionRemedy } from './connectionErrors';
import { activitySearch, appointmentSearch, phoneSearch, reportSearch } from './schema/searchViews';
import { REQUEST_ROLE } from './transactionControl';

const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';

function createClient(databaseUrl: string): pg.Client {
  try {
    return new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  } catch (error) {
    // The constructor reads the certificate files that the address names.
    throw new StartupError(`Cannot use DATABASE_URL (${(error as Error).message}).`);
  }
}

export async function connectToDatabase(databaseUrl: string): Promise<pg.Client> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    return client;
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        getConnectionRemedy(error as NodeJS.ErrnoException),
    );
  }
}

async function assertDatabaseUsable(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ isOwner: boolean; isSupported: boolean }>(`
    select pg_has_role('${REQUEST_ROLE}', 'member') as "isOwner",
      current_setting('server_version_num')::integer >= 150000
        and current_setting('server_encoding') in ('UTF8', 'SQL_ASCII') as "isSupported"
  `);
  if (!rows[0]?.isSupported) {
    throw new StartupError(
      `The database "${client.database}" must be on PostgreSQL 15 or later, with UTF8 encoding.`,
    );
  }
  if (!rows[0].isOwner) {
    throw new StartupError(
      `The role "${client.user}" does not own the database "${client.database}". ` +
        'Set DATABASE_URL to its owner, or run ALTER DATABASE ... OWNER TO.',
    );
  }
}

async function assertSchemaWritable(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ isReadOnly: boolean; canUseSchema: boolean | null }>(`
    select current_setting('transaction_read_only')::boolean as "isReadOnly",
      has_schema_privilege(to_regnamespace('public'), 'create')
        and has_schema_privilege('${REQUEST_ROLE}', to_regnamespace('public'), 'usage')
        as "canUseSchema"
  `);
  if (rows[0]?.isReadOnly) {
    throw new StartupError(
      `The database "${client.database}" is read-only. ` +
        'Set DATABASE_URL to the primary, or turn off default_transaction_read_only.',
    );
  }
  if (!rows[0]?.canUseSchema) {
    throw new StartupError(
      `The role "${client.user}" cannot create and use tables in the schema "public". ` +
        `As its owner or a superuser, run ALTER SCHEMA public OWNER TO ${REQUEST_ROLE} in the database "${client.database}".`,
    );
  }
}

async function assertTrigramsUsable(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ isHidden: boolean }>(`
    select installed_version is not null and to_regproc('show_trgm') is null as "isHidden"
    from pg_available_extensions where name = 'pg_trgm'
  `);
  if (rows[0] === undefined) {
    throw new StartupError(
      'PostgreSQL lacks the pg_trgm extension. Install its contrib package on the database server.',
    );
  }
  if (rows[0].isHidden) {
    throw new StartupError(
      'The pg_trgm extension is outside the search_path. Run ALTER EXTENSION pg_trgm SET SCHEMA public.',
    );
  }
}

/** Runs at every start, which also repairs a backup restored without its privileges. */
async function grantPrivileges(client: pg.Client): Promise<void> {
  const views = [activitySearch, appointmentSearch, phoneSearch, reportSearch];
  const viewNames = views.map(getViewName).join(', ');
  await client.query(`
    grant select, insert, update, delete on all tables in schema public to ${REQUEST_ROLE};
    revoke insert, update, delete on ${viewNames} from ${REQUEST_ROLE};
    grant usage on all sequences in schema public to ${REQUEST_ROLE};
  `);
}

async function assertRowSecurityActive(client: pg.Client): Promise<void> {
  await client.query(`set role ${REQUEST_ROLE}`);
  const { rows } = await client.query<{ relname: string }>(`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not row_security_active(oid)
  `);
  if (rows.length > 0) {
    const tableNames = rows.map((row) => row.relname).join(', ');
    throw new StartupError(`Row-level security is inactive on these tables: ${tableNames}.`);
  }
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  const { rowCount } = await client.query(
    `select where to_regclass('${MIGRATIONS_TABLE}') is null`,
  );
  return rowCount === 1 ? 0 : (await client.query(`select from ${MIGRATIONS_TABLE}`)).rows.length;
}

async function applyMigrations(client: pg.Client): Promise<void> {
  const previousCount = await countAppliedMigrations(client);
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  // A column that is added to existing rows has no statistics, and does not trigger autovacuum.
  if (previousCount > 0 && (await countAppliedMigrations(client)) > previousCount) {
    await client.query('analyze');
  }
}

/** Applies pending migrations. Safe to call from several processes at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  try {
    await assertDatabaseUsable(client);
    await assertSchemaWritable(client);
    await assertTrigramsUsable(client);
    await client.query(`select pg_advisory_lock(hashtext('crewdocket_migrations'))`);
    await applyMigrations(client);
    await installJobQueue(client);
    await grantPrivileges(client);
    await assertRowSecurityActive(client);
  } finally {
    await client.end();
  }
}
