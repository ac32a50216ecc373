import { randomUUID } from 'node:crypto';

import type { Dependencies, WriteContext } from '../context';

export interface UserIdentity {
  companyId: string;
  userId: string;
  displayName: string;
}

export function createUserIdentity(
  companyId: string,
  { username, displayName = '' }: { username: string; displayName?: string },
): UserIdentity {
  return { companyId, userId: randomUUID(), displayName: displayName || username };
}

/** Opens a transaction for a user who has no session. The caller must have checked their right. */
export function runAsUser<Result>(
  { database, getCurrentTime }: Pick<Dependencies, 'database' | 'getCurrentTime'>,
  { companyId, userId, displayName }: UserIdentity,
  work: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return database.runInCompany(companyId, (tx) =>
    work({ tx, companyId, actor: { userId, displayName }, now: getCurrentTime() }),
  );
}
