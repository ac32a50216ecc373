import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Dependencies } from '../context';
import { mails, type MailRow } from '../db/schema/mails';

/** Outlasts an outage of the database, during which no renewal succeeds. */
const LEASE_MINUTES = 15;
const RENEWAL_INTERVAL_MS = 60_000;

export function getLeaseExpiry(now: Date): string {
  return addMinutes(now, LEASE_MINUTES).toISOString();
}

/** SMTP's timeout applies to each step, so an exchange can take longer than any fixed lease. */
export async function renewLeaseDuring(
  { database, getCurrentTime, logger }: Dependencies,
  { companyId, id }: MailRow,
  work: () => Promise<void>,
): Promise<void> {
  function renewLease(): void {
    const leaseExpiresAt = getLeaseExpiry(getCurrentTime());
    const isLeased = and(eq(mails.id, id), isNotNull(mails.leaseExpiresAt));
    database
      .runInCompany(companyId, (tx) => tx.update(mails).set({ leaseExpiresAt }).where(isLeased))
      .catch((error: unknown) => logger.warn({ err: error }, 'mail lease renewal failed'));
  }

  const timer = setInterval(renewLease, RENEWAL_INTERVAL_MS);
  await work().finally(() => clearInterval(timer));
}

/** Matches the mail that no process is sending. */
export function filterUnleased(now: Date): SQL {
  return sql`(${mails.leaseExpiresAt} is null or ${mails.leaseExpiresAt} <= ${now.toISOString()})`;
}
