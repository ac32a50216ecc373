import type { Mail, MailingItem, MailStatus } from '@crewdocket/domain/schemas/mail';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { buildReportObstacle } from './rules';
import type { WriteContext } from '../context';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { IS_PROBLEM_MAIL, mails } from '../db/schema/mails';
import { projects } from '../db/schema/projects';
import { reports } from '../db/schema/reports';

const LISTED_MAIL_COUNT = 20;

export const REPORT_MAIL_STATUS = sql<MailStatus | null>`(
  select nullif(max(${mails.status}), 'cancelled') from ${mails}
  where ${mails.reportId} = ${reports.id}
)`;

/** Mail that release 1.1.0 sent has no recipient, and is taken to have reached the client. */
const IS_MAILED_TO_CLIENT = sql`(
  select true from ${mails}
  where ${mails.reportId} = ${reports.id} and lower(${mails.recipient}) in ('', lower(${clients.email}))
    and (${mails.status} = 'queued'
      or ${mails.status} = 'sent' and ${mails.reportRevision} = ${reports.revision})
  limit 1
)`;

/** The held and failed mails of reports, from an index that holds no others. Add order and limit. */
export function selectMailProblems(tx: Transaction) {
  const { id, reportId, recipient, status, obstacle, error, createdAt } = mails;
  return tx
    .select({ id, reportId, recipient, status, obstacle, error, createdAt })
    .from(mails)
    .where(and(IS_PROBLEM_MAIL, isNotNull(reportId)));
}

export function listReportMails(tx: Transaction, reportId: string): Promise<Mail[]> {
  return tx
    .select()
    .from(mails)
    .where(eq(mails.reportId, reportId))
    .orderBy(desc(mails.createdAt))
    .limit(LISTED_MAIL_COUNT);
}

/** What mailing each of the reports `ids` to its own client would do. */
export function planMailing({ tx, now }: WriteContext, ids: string[]): Promise<MailingItem[]> {
  const recipient = sql<string>`coalesce(${clients.email}, '')`;
  return tx
    .select({
      reportId: reports.id,
      number: reports.number,
      client: sql<string>`coalesce(${clients.name}, ${reports.heading} ->> 'client')`,
      recipient,
      skipReason: sql<MailingItem['skipReason']>`case
        when ${reports.voidedAt} is not null then 'void'
        when ${recipient} = '' then 'no_address'
        when ${IS_MAILED_TO_CLIENT} then 'already_mailed'
      end`,
      obstacle: buildReportObstacle(now),
    })
    .from(reports)
    .innerJoin(appointments, eq(appointments.id, reports.appointmentId))
    .leftJoin(projects, eq(projects.id, appointments.projectId))
    .leftJoin(clients, eq(clients.id, reports.clientId))
    .where(filterByIds(reports.id, ids))
    .orderBy(reports.number);
}
