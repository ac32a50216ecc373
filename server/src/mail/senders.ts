import { createApiError } from '@crewdocket/domain/errors';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByValue } from '../db/filters';
import { requireRow } from '../db/rows';
import { users } from '../db/schema/users';
import { IS_ACTIVE_USER } from '../users/queries';

export const CAN_SEND_MAIL = and(
  eq(users.role, 'manager'),
  isNotNull(users.emailConfirmedAt),
  IS_ACTIVE_USER,
);

export async function assertCanSendMail(
  { tx, actor }: WriteContext,
  message: string,
): Promise<void> {
  if ((await tx.$count(users, and(eq(users.id, actor.userId), CAN_SEND_MAIL))) === 0) {
    throw createApiError('forbidden', { message });
  }
}

/** The manager `senderId` or, if that is null, the longest-serving one who can send mail. */
export async function getSender(tx: Transaction, senderId: string | null) {
  const rows = await tx
    .select({ name: users.displayName, email: sql<string>`${users.email}` })
    .from(users)
    .where(and(filterByValue(users.id, senderId ?? undefined), CAN_SEND_MAIL))
    .orderBy(users.createdAt)
    .limit(1);
  return requireRow(rows);
}
