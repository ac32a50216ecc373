import { addMinutes } from 'date-fns/addMinutes';
import { sql, type SQL } from 'drizzle-orm';

import { mails } from '../db/schema/mails';

/** Longer than the time for which an attempt waits for a silent mail server. */
const LEASE_MINUTES = 15;

export function getLeaseExpiry(now: Date): string {
  return addMinutes(now, LEASE_MINUTES).toISOString();
}

/** Matches the mail that no process is sending. */
export function filterUnleased(now: Date): SQL {
  return sql`(${mails.leaseExpiresAt} is null or ${mails.leaseExpiresAt} <= ${now.toISOString()})`;
}
