// Deleting years of reports takes longer than a request may. The request therefore closes the
// company, and its rows are purged in the background.
import { eq, inArray, sql } from 'drizzle-orm';

import { generateSecret } from '../auth/secrets';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { closedCompanies } from '../db/schema/closedCompanies';
import { invitations } from '../db/schema/codes';
import { companies } from '../db/schema/companies';
import { purgedAccounts } from '../db/schema/purgedAccounts';
import { users } from '../db/schema/users';
import type { JobDefinition } from '../jobs/job';

const USER_ID_HASH = sql<string>`encode(sha256(convert_to(${users.id}::text, 'UTF8')), 'hex')`;

/** Ends every way into the company and frees its usernames. */
export async function closeCompany(context: WriteContext): Promise<void> {
  const { tx, companyId, now } = context;
  await tx.update(companies).set({ joinCode: generateSecret() }).where(eq(companies.id, companyId));
  await tx.insert(closedCompanies).values({ companyId }).onConflictDoNothing();
  await tx.delete(invitations).where(eq(invitations.companyId, companyId));
  await tx
    .update(users)
    .set({ deletedAt: now.toISOString() })
    .where(eq(users.companyId, companyId));
  await recordChange(context, {
    recordType: 'company',
    recordIds: [companyId],
    action: 'deleted',
    phoneAudience: 'all',
  });
}

export const purgeCompanyJob: JobDefinition = {
  listDueJobs: ({ database }) =>
    database.unscoped
      .select({ companyId: closedCompanies.companyId, recordId: closedCompanies.companyId })
      .from(closedCompanies),

  runJob: ({ database }, { companyId }) =>
    database.runMaintenance(async (connection) => {
      const closedIds = connection
        .select()
        .from(closedCompanies)
        .where(eq(closedCompanies.companyId, companyId))
        // A locked row is being purged by another process.
        .for('update', { skipLocked: true });
      const userIdHashes = connection
        .select({ userIdHash: USER_ID_HASH.as('user_id_hash') })
        .from(users)
        .where(inArray(users.companyId, closedIds));
      await connection.transaction(async (tx) => {
        await tx.insert(purgedAccounts).select(userIdHashes).onConflictDoNothing();
        await tx.delete(companies).where(inArray(companies.id, closedIds));
      });
    }),
};
