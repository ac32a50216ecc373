// Operator command for a manager who has lost their password and cannot receive a reset code.
import { replacePassword } from './accounts/password';
import { findLoginByUsername } from './auth/lookups';
import { runAsUser } from './auth/runAsUser';
import { generateSecret, hashPassword } from './auth/secrets';
import { Database } from './db/database';
import { unwrapQueryError } from './db/errors';
import { exitWithStartupError, StartupError } from './startupError';
import { getUser } from './users/queries';

async function resetManagerPassword(database: Database, username: string): Promise<string> {
  const login = await findLoginByUsername(database, username);
  if (login === undefined) {
    throw new StartupError(`No account has the username "${username}".`);
  }
  const password = generateSecret();
  const passwordHash = await hashPassword(password);
  const operator = { ...login, displayName: 'Server operator' };

  await runAsUser({ database, getCurrentTime: () => new Date() }, operator, async (context) => {
    const { role } = await getUser(context.tx, login.userId);
    if (role !== 'manager') {
      throw new StartupError(`"${username}" is an employee. Their manager can get a reset code.`);
    }
    await replacePassword(context, { passwordHash });
  });
  return password;
}

async function runCommand(): Promise<void> {
  const [username] = process.argv.slice(2);
  const databaseUrl = process.env.DATABASE_URL;
  if (username === undefined || databaseUrl === undefined) {
    throw new StartupError('Usage: DATABASE_URL=... node server/dist/resetManager.js USERNAME');
  }
  const database = new Database(databaseUrl);
  try {
    console.log(`New password for ${username}: ${await resetManagerPassword(database, username)}`);
  } finally {
    await database.close();
  }
}

await runCommand().catch((error: unknown) => exitWithStartupError(unwrapQueryError(error)));
