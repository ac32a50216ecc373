import { runAsUser } from '../auth/runAsUser';
import type { WriteContext } from '../context';
import { Database } from '../db/database';
import { unwrapQueryError } from '../db/errors';
import { connectToDatabase } from '../db/migrate';
import { exitWithStartupError, StartupError } from '../startupError';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** A transaction whose changes the company's history attributes to "Server operator". */
export function runAsOperator<Result>(
  database: Database,
  { companyId, userId = NIL_ID }: { companyId: string; userId?: string },
  work: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const operator = { companyId, userId, displayName: 'Server operator' };
  return runAsUser({ database, getCurrentTime: () => new Date() }, operator, work);
}

async function runWithDatabase(command: (database: Database) => Promise<void>): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new StartupError("Set DATABASE_URL, or pass the server's settings with --env-file.");
  }
  // Unlike the pool, this explains why a connection fails.
  await (await connectToDatabase(databaseUrl)).end();
  const database = new Database(databaseUrl);
  try {
    await command(database);
  } finally {
    await database.close();
  }
}

/** Runs `command` on the database of DATABASE_URL, and exits with code 1 if it fails. */
export function runCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runWithDatabase(command).catch((error: unknown) =>
    exitWithStartupError(unwrapQueryError(error)),
  );
}
