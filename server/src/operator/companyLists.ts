import { desc, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { aggregateRows, formatIsoInstant } from '../db/json';
import { closedCompanies } from '../db/schema/closedCompanies';
import { companies } from '../db/schema/companies';
import { devices, licencePayments } from '../db/schema/devices';
import { users } from '../db/schema/users';
import { measureStorage } from '../quota/measureStorage';
import { IS_ACTIVE_USER } from '../users/queries';

export type CompanySummary = Awaited<ReturnType<typeof listCompanies>>[number];
export type PaymentSummary = Awaited<ReturnType<typeof listPayments>>[number];

/** The confirmed address of the manager who has been there longest. */
const CONTACT_EMAIL = sql<string | null>`(
  select ${users.email} from ${users}
  where ${users.companyId} = ${companies.id} and ${IS_ACTIVE_USER}
    and ${users.emailConfirmedAt} is not null
  order by ${users.createdAt} limit 1)`;

const CURRENT_DEVICES = sql`
  ${devices} where ${devices.companyId} = ${companies.id} and ${devices.status} <> 'removed'`;
const PAYMENTS = sql`${licencePayments} where ${licencePayments.companyId} = ${companies.id}`;

export async function listCompanies(connection: NodePgDatabase) {
  const rows = await connection
    .select({
      id: companies.id,
      name: companies.name,
      contactEmail: CONTACT_EMAIL,
      createdAt: companies.createdAt,
      suspendedAt: companies.suspendedAt,
      isDeleted: sql<boolean>`${closedCompanies.companyId} is not null`,
      quotaBytes: companies.storageQuotaBytes,
      deviceCount: sql<number>`(select count(*)::integer from ${CURRENT_DEVICES})`,
      licensedDeviceCount: sql<number>`(
        select count(*)::integer from ${CURRENT_DEVICES} and ${devices.licenceExpiresAt} > now())`,
      paidTotals: aggregateRows<{ amountCents: number; currency: string }[]>(sql`
        select sum(${licencePayments.amountCents}) as "amountCents", ${licencePayments.currency}
        from ${PAYMENTS} group by ${licencePayments.currency}`),
      lastPaidAt: sql<string | null>`(
        select ${formatIsoInstant(sql`max(${licencePayments.paidAt})`)} from ${PAYMENTS})`,
    })
    .from(companies)
    .leftJoin(closedCompanies, eq(closedCompanies.companyId, companies.id))
    .orderBy(companies.createdAt);
  const usedBytesById = await measureStorage(connection);
  return rows.map((row) => ({ ...row, usedBytes: usedBytesById.get(row.id) ?? 0 }));
}

export async function listPayments(connection: NodePgDatabase) {
  return connection
    .select({
      paidAt: licencePayments.paidAt,
      companyId: companies.id,
      companyName: companies.name,
      contactEmail: CONTACT_EMAIL,
      deviceCount: sql<number>`cardinality(${licencePayments.deviceIds})`,
      amountCents: licencePayments.amountCents,
      currency: licencePayments.currency,
    })
    .from(licencePayments)
    .innerJoin(companies, eq(companies.id, licencePayments.companyId))
    .orderBy(desc(licencePayments.paidAt));
}
