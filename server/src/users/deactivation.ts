import { createApiError } from '@crewdocket/domain/errors';
import { createMessage } from '@crewdocket/domain/i18n/message';
import type { User } from '@crewdocket/domain/schemas/user';
import { and, eq, ne } from 'drizzle-orm';

import { revokeCodes } from '../accounts/codes';
import type { WriteContext } from '../context';
import { getUser, IS_ACTIVE_USER, lockUser, recordUserChange, updateUser } from './queries';
import { acquireTransactionLock } from '../db/locks';
import { invitations } from '../db/schema/codes';
import { users } from '../db/schema/users';
import { reinstateUserDevices, retireUserDevices } from '../devices/retirement';
import { stopUserClock } from '../hours/clock';

async function assertAnotherManagerRemains(
  { tx, companyId }: WriteContext,
  leavingUserId: string,
): Promise<void> {
  // Without the lock, two managers who leave at once would each count the other.
  await acquireTransactionLock(tx, { key: `managers:${companyId}` });
  const isOtherManager = and(eq(users.role, 'manager'), ne(users.id, leavingUserId));
  if ((await tx.$count(users, and(isOtherManager, IS_ACTIVE_USER))) === 0) {
    throw createApiError('conflict', { message: createMessage('error.lastManager') });
  }
}

/** Ends the user's sessions, codes, invitations and clock. Throws `conflict` for the last manager. */
export async function revokeUserAccess(context: WriteContext, userId: string): Promise<void> {
  const { tx } = context;
  await assertAnotherManagerRemains(context, userId);
  // Waits for a concurrent sign-in, whose session would otherwise be missed.
  await lockUser(tx, userId);
  await retireUserDevices(context, userId);
  await tx.delete(invitations).where(eq(invitations.inviterId, userId));
  await revokeCodes(tx, userId);
  await stopUserClock(context, userId);
}

export async function deactivateUser(context: WriteContext, id: string): Promise<User> {
  const { tx, now } = context;
  const user = await getUser(tx, id);
  if (user.deactivatedAt !== null) {
    return user;
  }
  await revokeUserAccess(context, id);
  await recordUserChange(context, id, 'status_changed', { status: 'deactivated' });
  return updateUser(tx, id, { deactivatedAt: now.toISOString() });
}

export async function reactivateUser(context: WriteContext, id: string): Promise<User> {
  const user = await lockUser(context.tx, id);
  if (user.deactivatedAt === null) {
    return user;
  }
  await reinstateUserDevices(context, id);
  await recordUserChange(context, id, 'status_changed', { status: 'reactivated' });
  return updateUser(context.tx, id, { deactivatedAt: null });
}
