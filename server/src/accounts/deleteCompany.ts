// Deleting years of reports takes longer than a request may. The request therefore closes the
// company, and its rows are purged in the background.
import { eq, inArray } from 'drizzle-orm';

import { generateSecret } from '../auth/secrets';
import { recordChange } from '../changes/recordChange';
import type { WriteContext } from '../context';
import { closedCompanies } from '../db/schema/closedCompanies';
import { invitations } from '../db/schema/codes';
import { companies } from '../db/schema/companies';
import { users } from '../db/schema/users';
import type { JobDefinition } from '../jobs/job';
import type { JobQueue } from '../jobs/jobQueue';

/** Ends every way into the company and frees its usernames. */
export async function closeCompany(context: WriteContext, jobQueue: JobQueue): Promise<void> {
  const { tx, companyId, now } = context;
  await tx.update(companies).set({ joinCode: generateSecret() }).where(eq(companies.id, companyId));
  await tx.insert(closedCompanies).values({ companyId }).onConflictDoNothing();
  await jobQueue.enqueueJob(tx, 'purgeCompany', { companyId, recordId: companyId });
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
    database.runMaintenance((connection) => {
      const closedIds = connection
        .select()
        .from(closedCompanies)
        .where(eq(closedCompanies.companyId, companyId))
        // A locked row is being purged by another process.
        .for('update', { skipLocked: true });
      return connection.delete(companies).where(inArray(companies.id, closedIds));
    }),
};
