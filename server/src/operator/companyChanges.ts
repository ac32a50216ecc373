import { formatStorageSize } from '@crewdocket/domain/rules/storageQuota';
import { idSchema } from '@crewdocket/domain/schemas/primitives';
import { eq } from 'drizzle-orm';

import { runAsOperator } from './runCommand';
import { toPrintableText } from './tables';
import { closeCompany } from '../accounts/deleteCompany';
import { recordChange } from '../changes/recordChange';
import { quotaSchema } from '../config';
import type { Database } from '../db/database';
import { companies } from '../db/schema/companies';
import { StartupError } from '../startupError';

type CompanyRow = typeof companies.$inferSelect;

async function requireCompany({ unscoped }: Database, id: string): Promise<CompanyRow> {
  const [company] = idSchema.safeParse(id).success
    ? await unscoped.select().from(companies).where(eq(companies.id, id))
    : [];
  if (company === undefined) {
    throw new StartupError(`No company has the id "${id}". The list command shows the ids.`);
  }
  return company;
}

/** Returns the company's name, fit to print. */
async function updateLimits(
  database: Database,
  id: string,
  limits: Partial<Pick<CompanyRow, 'storageQuotaBytes' | 'suspendedAt'>>,
): Promise<string> {
  const { id: companyId, name } = await requireCompany(database, id);
  await runAsOperator(database, { companyId }, async (context) => {
    await context.tx.update(companies).set(limits).where(eq(companies.id, companyId));
    await recordChange(context, {
      recordType: 'company',
      recordIds: [companyId],
      action: 'edited',
      details: { fields: Object.keys(limits) },
      phoneAudience: 'all',
    });
  });
  return toPrintableText(name);
}

export async function setQuota(database: Database, id: string, gigabytes: string): Promise<string> {
  const { data: quota } = quotaSchema.safeParse(gigabytes);
  if (quota === undefined) {
    throw new StartupError('Give the quota as a number of gigabytes, or as "none".');
  }
  const name = await updateLimits(database, id, { storageQuotaBytes: quota.bytes });
  return quota.bytes === null
    ? `${name} has no storage quota.`
    : `${name} may store ${formatStorageSize(quota.bytes)}.`;
}

export async function setSuspension(
  database: Database,
  id: string,
  suspendedAt: string | null,
): Promise<string> {
  const name = await updateLimits(database, id, { suspendedAt });
  return `${name} is ${suspendedAt === null ? 'active' : 'suspended'}.`;
}

/** A running server finds the closed company within a minute, and purges it. */
export async function deleteSuspendedCompany(database: Database, id: string): Promise<string> {
  const { id: companyId, name, suspendedAt } = await requireCompany(database, id);
  if (suspendedAt === null) {
    throw new StartupError('Only a suspended company can be deleted. Suspend it first.');
  }
  await runAsOperator(database, { companyId }, closeCompany);
  return `${toPrintableText(name)} is deleted.`;
}
