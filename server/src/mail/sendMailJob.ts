import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { uniq } from 'es-toolkit';

import { announceMailChange, deliverMail } from './deliverMail';
import { filterUnleased, getLeaseExpiry } from './lease';
import { buildMailObstacle, CURRENT_RECIPIENT, STATUS_BY_OBSTACLE } from './rules';
import { runAsSystem } from '../auth/runAsUser';
import type { Dependencies, WriteContext } from '../context';
import { requireRow } from '../db/rows';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { companies } from '../db/schema/companies';
import { IS_PENDING_MAIL, mails, type MailRow } from '../db/schema/mails';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';
import type { JobDefinition } from '../jobs/job';

// Row-level security hides an enum's statistics. Without the array, the planner takes most mail to
// be pending, and joins it by reading all of the company's reports.
const HAS_PENDING_ID = sql`${mails.id} = any(array(select id from ${mails} where ${IS_PENDING_MAIL}))`;

/** Includes the company, because two companies can use one id and the query may span them. */
function matchRecord(table: { companyId: Column; id: Column }, id: Column) {
  return and(eq(table.companyId, mails.companyId), eq(table.id, id));
}

/** The pending mail that is due, or whose stored obstacle or recipient is out of date. */
function selectActionableMails(database: NodePgDatabase, now: Date, condition?: SQL) {
  const obstacle = buildMailObstacle(now);
  const isOutdated = sql`(${obstacle}, ${CURRENT_RECIPIENT}) is distinct from (${mails.obstacle}, ${mails.recipient})`;
  const isDue = sql`${mails.obstacle} is null and ${mails.nextAttemptAt} <= ${now.toISOString()}`;
  return database
    .select({
      id: mails.id,
      companyId: mails.companyId,
      nextAttemptAt: mails.nextAttemptAt,
      reportRevision: reports.revision,
      storedRecipient: mails.recipient,
      recipient: CURRENT_RECIPIENT,
      obstacle,
    })
    .from(mails)
    .innerJoin(companies, and(eq(companies.id, mails.companyId), isNull(companies.suspendedAt)))
    .leftJoin(reports, matchRecord(reports, mails.reportId))
    .leftJoin(appointments, matchRecord(appointments, reports.appointmentId))
    .leftJoin(projects, matchRecord(projects, appointments.projectId))
    .leftJoin(clients, matchRecord(clients, reports.clientId))
    .where(and(IS_PENDING_MAIL, condition, filterUnleased(now), sql`(${isDue} or ${isOutdated})`));
}

/** Brings the next actionable mail up to date, and leases it if it is to be sent now. */
async function takeNextMail(context: WriteContext): Promise<MailRow | undefined> {
  const { tx, now } = context;
  const [next] = await selectActionableMails(tx, now, HAS_PENDING_ID)
    .orderBy(mails.nextAttemptAt, reports.number)
    .limit(1)
    .for('no key update', { of: mails });
  if (next === undefined) {
    return undefined;
  }

  const { id, obstacle, recipient, reportRevision } = next;
  // The failures and the retry delay of one address do not apply to another.
  const hasNewRecipient = recipient !== next.storedRecipient;
  const nextAttemptAt = hasNewRecipient ? now.toISOString() : next.nextAttemptAt;
  const isDue = obstacle === null && nextAttemptAt <= now.toISOString();
  const rows = await tx
    .update(mails)
    .set({
      ...(hasNewRecipient && { error: '', failureCount: 0 }),
      nextAttemptAt,
      obstacle,
      recipient,
      reportRevision,
      status: obstacle === null ? 'queued' : STATUS_BY_OBSTACLE[obstacle],
      leaseExpiresAt: isDue ? getLeaseExpiry(now) : null,
    })
    .where(eq(mails.id, id))
    .returning();
  const mail = requireRow(rows);
  announceMailChange(context, mail);
  return mail;
}

/** Returns false when the company has no mail to act on. */
export async function processNextMail(
  dependencies: Dependencies,
  companyId: string,
): Promise<boolean> {
  const mail = await runAsSystem(dependencies, companyId, takeNextMail);
  if (mail?.leaseExpiresAt) {
    await deliverMail(dependencies, mail);
  }
  return mail !== undefined;
}

export function enqueueMailJob(
  { jobQueue }: Dependencies,
  { tx, companyId }: WriteContext,
): Promise<void> {
  return jobQueue.enqueueJob(tx, 'sendMail', { companyId, recordId: companyId });
}

/** Handles one mail of a company and then rejoins the queue, so that companies take turns. */
export const sendMailJob: JobDefinition = {
  rebuildIntervalMs: 5000,
  workerCount: 3,

  async listDueJobs({ database, getCurrentTime }) {
    const rows = await selectActionableMails(database.unscoped, getCurrentTime());
    const companyIds = uniq(rows.map(({ companyId }) => companyId));
    return companyIds.map((companyId) => ({ companyId, recordId: companyId }));
  },

  async runJob(dependencies, { companyId }) {
    if (await processNextMail(dependencies, companyId)) {
      await runAsSystem(dependencies, companyId, (context) =>
        enqueueMailJob(dependencies, context),
      );
    }
  },
};
