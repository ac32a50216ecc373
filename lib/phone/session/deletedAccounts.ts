import { accountsApi } from '@crewdocket/domain/api/accounts';
import { intersection } from 'es-toolkit/array/intersection';

import type { PhoneServices } from '@/services/phone/phoneServices';

import { eraseUserData } from '../storage/cleanup';
import { listStoredUserIds } from '../storage/userStorage';

/** Asks the server about `signedOutUserId` and about every user whose work this phone holds. */
export async function findDeletedAccounts(services: PhoneServices, signedOutUserId?: string) {
  const storedUserIds = await listStoredUserIds(services);
  const body = { userIds: storedUserIds.concat(signedOutUserId ?? []) };
  const { userIds } =
    body.userIds.length === 0
      ? body
      : await services.backend.request(accountsApi.findDeletedAccounts, { body });
  return {
    isSignedOutUserDeleted: userIds.some((id) => id === signedOutUserId),
    /** The deleted users whose work is still on this phone. */
    erasableUserIds: intersection(userIds, storedUserIds),
  };
}

export async function eraseDeletedAccounts(
  services: PhoneServices,
  userIds: string[],
): Promise<void> {
  await Promise.all(userIds.map((userId) => eraseUserData(services, userId)));
}
