import { DELETED_USER_NAME } from '@crewdocket/domain/schemas/account';
import { and, eq, lt } from 'drizzle-orm';

import { IS_ASSIGNED } from '../appointments/filters';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { participants } from '../db/schema/appointments';
import { alerts, changes } from '../db/schema/changes';
import { devices } from '../db/schema/devices';
import { timeEntries } from '../db/schema/timeEntries';
import { timeOff } from '../db/schema/timeOff';
import { revokeUserAccess } from '../users/deactivation';
import { recordUserChange, updateUser } from '../users/queries';

const ERASED_PROFILE = {
  username: '',
  passwordHash: '',
  displayName: DELETED_USER_NAME,
  phone: '',
  email: null,
  emailConfirmedAt: null,
  pendingEmail: null,
};

async function eraseNameFromHistory(tx: Transaction, userId: string): Promise<void> {
  const isOwnChange = eq(changes.actorId, userId);
  const isLastCorrection = and(
    eq(changes.recordId, timeEntries.id),
    eq(changes.changedAt, timeEntries.correctedAt),
  );
  await tx.update(changes).set({ actorName: DELETED_USER_NAME }).where(isOwnChange);
  await tx
    .update(timeEntries)
    .set({ correctedByName: DELETED_USER_NAME })
    .from(changes)
    .where(and(isOwnChange, isLastCorrection));
}

/** Includes a past appointment with no hours, because a manager may yet add them. */
async function hasPayableWork({ tx, now }: WriteContext, userId: string): Promise<boolean> {
  const isPastAssignment = and(
    eq(participants.userId, userId),
    IS_ASSIGNED,
    lt(participants.startsAt, now.toISOString()),
  );
  return (
    (await tx.$count(timeEntries, eq(timeEntries.userId, userId))) > 0 ||
    (await tx.$count(participants, isPastAssignment)) > 0
  );
}

/** Erases the actor's personal data. Their reports and hours are the company's, and keep the name. */
export async function deleteAccount(context: WriteContext): Promise<void> {
  const { tx, actor, now } = context;
  const { userId } = actor;
  await revokeUserAccess(context, userId);
  const payrollName = (await hasPayableWork(context, userId)) ? actor.displayName : null;
  await updateUser(tx, userId, { ...ERASED_PROFILE, payrollName, deletedAt: now.toISOString() });
  await tx.update(timeOff).set({ note: '' }).where(eq(timeOff.userId, userId));
  await tx.delete(alerts).where(eq(alerts.userId, userId));
  const deletedDevices = await tx.delete(devices).where(eq(devices.userId, userId)).returning();

  const recordIds = deletedDevices.map(({ id }) => id);
  await recordChange(context, { recordType: 'device', recordIds, action: 'deleted' });
  await recordUserChange(context, userId, 'deleted');
  await eraseNameFromHistory(tx, userId);
}
