import { and, eq, lt, sql } from 'drizzle-orm';

import type { JobDefinition } from './job';
import { alerts, processedActions } from '../db/schema/changes';

// Whole days make each company due once a day.
const IS_EXPIRED_ALERT = lt(alerts.readAt, sql`current_date - 90`);

/** Far longer than the 90 days for which a silent phone keeps its session and can repeat one. */
const IS_EXPIRED_ACTION = lt(processedActions.storedAt, sql`current_date - 366`);

/** Deletes the alerts that were read, and the idempotency keys that were spent, long ago. */
export const pruneCompanyJob: JobDefinition = {
  async listDueJobs({ database: { unscoped } }) {
    const rows = await unscoped
      .select({ companyId: alerts.companyId })
      .from(alerts)
      .where(IS_EXPIRED_ALERT)
      .union(
        unscoped
          .select({ companyId: processedActions.companyId })
          .from(processedActions)
          .where(IS_EXPIRED_ACTION),
      );
    return rows.map(({ companyId }) => ({ companyId, recordId: companyId }));
  },

  runJob: ({ database }, { companyId }) =>
    database.runMaintenance(async (connection) => {
      await connection.delete(alerts).where(and(eq(alerts.companyId, companyId), IS_EXPIRED_ALERT));
      await connection
        .delete(processedActions)
        .where(and(eq(processedActions.companyId, companyId), IS_EXPIRED_ACTION));
    }),
};
