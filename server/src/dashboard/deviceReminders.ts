import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';
import { sql, type Placeholder } from 'drizzle-orm';

import { aggregateRows, formatIsoInstant } from '../db/json';
import { devices } from '../db/schema/devices';
import { users } from '../db/schema/users';
import { IS_ACTIVE_USER } from '../users/queries';

const DEVICES_OF_ACTIVE_USERS = sql`
  ${devices} join ${users} on ${users.id} = ${devices.userId} and ${IS_ACTIVE_USER}`;

export function selectWaitingDevices(registeredBefore: Placeholder) {
  return aggregateRows<Dashboard['waitingDevices']>(sql`
    select ${devices.id}, ${users.displayName} as "ownerName",
      ${formatIsoInstant(devices.registeredAt)} as "registeredAt"
    from ${DEVICES_OF_ACTIVE_USERS}
    where ${devices.status} = 'pending' and ${devices.registeredAt} < ${registeredBefore}
    order by ${devices.registeredAt}`);
}

/** Leaves out an old phone, whose owner has another one that stays licensed. */
export function selectEndingLicences(expiresBy: Placeholder) {
  return aggregateRows<Dashboard['endingLicences']>(sql`
    select ${devices.id}, ${users.displayName} as "ownerName",
      ${formatIsoInstant(devices.licenceExpiresAt)} as "licenceExpiresAt"
    from ${DEVICES_OF_ACTIVE_USERS}
    where ${devices.status} = 'active' and ${devices.licenceExpiresAt} <= ${expiresBy}
      and not exists (
        select from ${devices} as other
        where other.user_id = ${devices.userId} and other.status = 'active'
          and other.licence_expires_at > ${expiresBy}
      )
    order by ${devices.licenceExpiresAt}`);
}
