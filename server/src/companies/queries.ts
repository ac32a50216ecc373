import { randomInt } from 'node:crypto';

import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@crewdocket/domain/rules/joinCode';
import type { Company, CompanyDetails, NewCompany } from '@crewdocket/domain/schemas/company';
import { weekdaySchema } from '@crewdocket/domain/schemas/primitives';
import { getCountryForTimezone } from 'countries-and-timezones';
import { eq } from 'drizzle-orm';
import { getWeekStartByRegion } from 'weekstart';

import { listEditedFields } from '../changes/edits';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { companies } from '../db/schema/companies';
import { reportCounters } from '../db/schema/reports';
import { defineStatement } from '../db/statement';

const selectCompany = defineStatement((tx) => tx.select().from(companies));

function generateJoinCode(): string {
  const characters = Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
  );
  return characters.join('');
}

/** Returns the only company that row-level security exposes to `tx`. */
export async function getCompany(tx: Transaction): Promise<typeof companies.$inferSelect> {
  return requireRow(await selectCompany(tx, {}));
}

export async function createCompany(
  context: WriteContext,
  details: NewCompany & { storageQuotaBytes: number | null },
): Promise<void> {
  const { tx, companyId, now } = context;
  const country = getCountryForTimezone(details.timeZone)?.id ?? '';
  await tx.insert(companies).values({
    ...details,
    id: companyId,
    country,
    weekStartsOn: weekdaySchema.parse(getWeekStartByRegion(country)),
    joinCode: generateJoinCode(),
    createdAt: now.toISOString(),
  });
  await tx.insert(reportCounters).values({ companyId });
  await recordChange(context, { recordType: 'company', recordIds: [companyId], action: 'created' });
}

export async function updateCompany(
  context: WriteContext,
  update: Partial<CompanyDetails>,
): Promise<Company> {
  const { tx, companyId } = context;
  const editedFields = listEditedFields(await getCompany(tx), update);
  if (editedFields.length > 0) {
    await tx.update(companies).set(update).where(eq(companies.id, companyId));
    await recordChange(context, {
      recordType: 'company',
      recordIds: [companyId],
      action: 'edited',
      details: { fields: editedFields },
      phoneAudience: 'all',
    });
  }
  return getCompany(tx);
}

export async function regenerateJoinCode(context: WriteContext): Promise<Company> {
  const { tx, companyId } = context;
  await tx
    .update(companies)
    .set({ joinCode: generateJoinCode() })
    .where(eq(companies.id, companyId));
  await recordChange(context, {
    recordType: 'company',
    recordIds: [companyId],
    action: 'join_code_regenerated',
  });
  return getCompany(tx);
}
