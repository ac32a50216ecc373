import { randomUUID } from 'node:crypto';

import type { Dependencies, WriteContext } from '../context';

export interface UserIdentity {
  companyId: string;
  userId: string;
  displayName: string;
}

const SYSTEM_ACTOR = { userId: '00000000-0000-0000-0000-000000000000', displayName: 'Crewdocket' };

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

/** Opens a transaction for background work, which history shows under the product's name. */
export function runAsSystem<Result>(
  dependencies: Dependencies,
  companyId: string,
  work: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return runAsUser(dependencies, { ...SYSTEM_ACTOR, companyId }, work);
}
