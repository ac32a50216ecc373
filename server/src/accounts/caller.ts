import { createInputError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import { eq } from 'drizzle-orm';

import { verifyLoginPassword } from '../auth/login';
import type { Dependencies } from '../context';
import { requireRow } from '../db/rows';
import { users } from '../db/schema/users';
import type { TransactionRunner } from '../http/router';

/** The signed-in sender of a request that needs several transactions. */
export interface Caller {
  runTransaction: TransactionRunner;
  ipAddress: string;
}

/** Throws a field error, not a 401, because a wrong `password` does not end the session. */
export async function assertCallerPassword(
  dependencies: Dependencies,
  { runTransaction, ipAddress }: Caller,
  password: string,
): Promise<void> {
  const rows = await runTransaction(({ tx, actor }) =>
    tx
      .select({ username: users.username, passwordHash: users.passwordHash })
      .from(users)
      .where(eq(users.id, actor.userId)),
  );
  if (!(await verifyLoginPassword(dependencies, { ...requireRow(rows), password, ipAddress }))) {
    throw createInputError({ password: createMessage('error.wrongPassword') });
  }
}
