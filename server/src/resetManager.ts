// Operator command for a manager who has lost their password and cannot receive a reset code.
import { replacePassword } from './accounts/password';
import { findLoginByUsername } from './auth/lookups';
import { generateSecret, hashPassword } from './auth/secrets';
import type { Database } from './db/database';
import { runAsOperator, runCommand } from './operator/runCommand';
import { StartupError } from './startupError';

async function resetManagerPassword(database: Database, username: string): Promise<string> {
  const login = await findLoginByUsername(database, username);
  if (login === undefined) {
    throw new StartupError(`No account has the username "${username}".`);
  }
  if (login.role !== 'manager') {
    throw new StartupError(`"${username}" is an employee. Their manager can get a reset code.`);
  }
  const password = generateSecret();
  const passwordHash = await hashPassword(password);
  await runAsOperator(database, login, (context) => replacePassword(context, { passwordHash }));
  return password;
}

await runCommand(async (database) => {
  const [username] = process.argv.slice(2);
  if (username === undefined) {
    throw new StartupError('Usage: node server/dist/resetManager.js USERNAME');
  }
  console.log(`New password for ${username}: ${await resetManagerPassword(database, username)}`);
});
