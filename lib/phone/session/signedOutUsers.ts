// The work that stays on the phone between its author's sessions.
import { accountsApi } from '@crewdocket/domain/api/accounts';
import { instantSchema } from '@crewdocket/domain/schemas/primitives';
import type { Account } from '@crewdocket/domain/schemas/session';
import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';

import type { PhoneServices } from '@/services/phone/phoneServices';

import { eraseAcknowledgedWork, eraseUserData } from '../storage/cleanup';
import { isWorkKey } from '../storage/recordStorage';
import { createUserStorage, listStoredUserIds, moveUserEntry } from '../storage/userStorage';

const OWNER_KEY = 'record.owner';
/** Longer than the retention of a signed-in user, because nobody has asked the server meanwhile. */
const SIGNED_OUT_RETENTION_DAYS = 30;

const ownerSchema = z.object({
  companyId: z.string(),
  username: z.string(),
  /** By the device's clock, so that a constant error of that clock cancels out. */
  signedOutAt: instantSchema,
});
type Owner = z.infer<typeof ownerSchema>;

/** Keeps `owner` only while the phone holds some of their work. */
async function saveOwner(services: PhoneServices, userId: string, owner: Owner): Promise<void> {
  const storage = createUserStorage(services, userId);
  const hasWork = (await storage.listKeys()).some(isWorkKey);
  await (hasWork ? storage.writeEntry(OWNER_KEY, owner) : storage.removeEntry(OWNER_KEY));
}

export function recordSignOut(services: PhoneServices, { user, company }: Account): Promise<void> {
  const signedOutAt = services.clock.getTime().toISOString();
  const owner = { companyId: company.id, username: user.username, signedOutAt };
  return saveOwner(services, user.id, owner);
}

async function listOtherOwners(services: PhoneServices, ownUserId: string | undefined) {
  const entries = [];
  for (const userId of await listStoredUserIds(services)) {
    const owner = await createUserStorage(services, userId).readEntry(OWNER_KEY, ownerSchema);
    if (owner && userId !== ownUserId) {
      entries.push({ userId, owner });
    }
  }
  return entries;
}

/** Erases the acknowledged work of users who have not come back. Their unsent work stays. */
export async function expireSignedOutWork(
  services: PhoneServices,
  signedInUserId: string | undefined,
): Promise<void> {
  const now = services.clock.getTime();
  for (const { userId, owner } of await listOtherOwners(services, signedInUserId)) {
    if (differenceInDays(now, owner.signedOutAt) >= SIGNED_OUT_RETENTION_DAYS) {
      await eraseAcknowledgedWork(services, userId);
      await saveOwner(services, userId, owner);
    }
  }
}

/** Needs free space for one entry. Erases the owner last, so a repeat completes an interrupted move. */
async function moveUserData(services: PhoneServices, fromUserId: string, toUserId: string) {
  const { photoFiles } = services;
  const keys = await createUserStorage(services, fromUserId).listKeys();
  for (const key of keys.filter((each) => each !== OWNER_KEY)) {
    await moveUserEntry(services, key, { fromUserId, toUserId });
  }
  for (const hash of await photoFiles.listPhotos(fromUserId)) {
    await photoFiles.movePhoto(fromUserId, hash, toUserId);
  }
  await eraseUserData(services, fromUserId);
}

/**
 * Gives `account` the work of an account with the same company and username that a restored backup
 * has lost. A username that is free because its account was deleted passes nothing on.
 */
export async function adoptLostAccount(
  services: PhoneServices,
  { user, company }: Account,
): Promise<void> {
  for (const { userId, owner } of await listOtherOwners(services, user.id)) {
    const hasSameUsername = owner.username.toLowerCase() === user.username.toLowerCase();
    if (hasSameUsername && owner.companyId === company.id) {
      const body = { userIds: [userId] };
      const deleted = await services.backend.request(accountsApi.findDeletedAccounts, { body });
      if (deleted.userIds.length === 0) {
        await moveUserData(services, userId, user.id);
      }
    }
  }
}
