import { and, inArray, isNotNull } from 'drizzle-orm';

import { computeSha256 } from '../auth/secrets';
import type { Database } from '../db/database';
import { purgedAccounts } from '../db/schema/purgedAccounts';
import { users } from '../db/schema/users';

/** An unknown id does not count as deleted, because a restored backup can lack a live account. */
export async function findDeletedUserIds(
  { unscoped }: Database,
  userIds: string[],
): Promise<string[]> {
  const deletedUsers = await unscoped
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), isNotNull(users.deletedAt)));
  const purgedUsers = await unscoped
    .select()
    .from(purgedAccounts)
    .where(inArray(purgedAccounts.userIdHash, userIds.map(computeSha256)));
  return userIds.filter(
    (userId) =>
      deletedUsers.some(({ id }) => id === userId) ||
      purgedUsers.some(({ userIdHash }) => userIdHash === computeSha256(userId)),
  );
}
