import { eq } from 'drizzle-orm';

import { computeSha256 } from '../auth/secrets';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { companies, companyLogos } from '../db/schema/companies';
import { defineStatement } from '../db/statement';

const selectLogo = defineStatement((tx) => tx.select().from(companyLogos));

export async function findLogo(tx: Transaction): Promise<Buffer | undefined> {
  const [logo] = await selectLogo(tx, {});
  return logo?.jpeg;
}

export async function getLogo(tx: Transaction): Promise<Buffer> {
  return requireRow(await selectLogo(tx, {})).jpeg;
}

/** Locks the company row, which serialises concurrent changes of the logo. */
async function setLogoHash(context: WriteContext, logoHash: string | null): Promise<void> {
  const { tx, companyId } = context;
  await tx.update(companies).set({ logoHash }).where(eq(companies.id, companyId));
  await recordChange(context, {
    recordType: 'company',
    recordIds: [companyId],
    action: 'edited',
    details: { fields: ['logo'] },
  });
}

export async function storeLogo(context: WriteContext, jpeg: Buffer): Promise<void> {
  const { tx, companyId } = context;
  await setLogoHash(context, computeSha256(jpeg));
  await tx
    .insert(companyLogos)
    .values({ companyId, jpeg })
    .onConflictDoUpdate({ target: companyLogos.companyId, set: { jpeg } });
}

export async function removeLogo(context: WriteContext): Promise<void> {
  await setLogoHash(context, null);
  await context.tx.delete(companyLogos).where(eq(companyLogos.companyId, context.companyId));
}
