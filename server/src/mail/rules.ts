// The one definition of which reports are mailed automatically, and of when any mail may go. It
// reads the current records, so no change to a report, client or user needs to tell the queue.
import type { MailObstacle, MailStatus } from '@crewdocket/domain/schemas/mail';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNotNull, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { CAN_SEND_MAIL } from './senders';
import { DISPLAYED_CLIENT } from '../appointments/select';
import type { WriteContext } from '../context';
import { appointments } from '../db/schema/appointments';
import { clients } from '../db/schema/clients';
import { mails } from '../db/schema/mails';
import { HAS_OPEN_FLAG, reports } from '../db/schema/reports';
import { users } from '../db/schema/users';
import { defineRawStatement } from '../db/statement';
import type { NewReport } from '../reports/insert';

const PHOTO_WAIT_HOURS = 24;

export const STATUS_BY_OBSTACLE: Record<MailObstacle, MailStatus> = {
  void: 'cancelled',
  no_client: 'cancelled',
  switched_off: 'cancelled',
  already_sent: 'cancelled',
  restored: 'held',
  no_sender: 'held',
  author_left: 'held',
  flagged: 'held',
  other_client: 'held',
  no_address: 'held',
  photos_overdue: 'held',
  photos: 'queued',
};

const IS_AUTOMATIC = eq(mails.kind, 'automatic');
const IS_FOR_CLIENT = sql`${mails.kind} in ('selected', 'automatic')`;

/** Mail for a client follows the client's record until it is sent. */
export const CURRENT_RECIPIENT = sql<string>`case
  when ${IS_FOR_CLIENT} then coalesce(${clients.email}, '') else ${mails.recipient}
end`;

/** The database came from a backup, and with it went any record that the mail was sent. */
const MAY_HAVE_BEEN_SENT = sql`${mails.originalTableOid} <> ${mails}.tableoid::bigint
  or ${and(IS_AUTOMATIC, isNotNull(reports.recoveredAt))}`;

/** Another mail brought this revision of the report to what is now the client's address. */
const IS_ALREADY_SENT = sql`(
  select true from ${mails} as other
  where other.company_id = ${mails.companyId} and other.report_id = ${mails.reportId}
    and other.status = 'sent' and other.report_revision = ${reports.revision}
    and lower(other.recipient) = lower(${clients.email})
  limit 1
)`;

const HAS_NO_SENDER = sql`(
  select true from ${users}
  where ${users.companyId} = ${mails.companyId} and ${CAN_SEND_MAIL}
    and (${mails.senderId} is null or ${users.id} = ${mails.senderId})
  limit 1
) is null`;

/** A send-only phone must not be able to write to a client in the company's name. */
const IS_FROM_LEAVER = sql`(
  select ${users.deactivatedAt} < ${reports.receivedAt} from ${users}
  where ${users.companyId} = ${mails.companyId} and ${users.id} = ${reports.authorId}
)`;

/** An appointment's `clientName` is free text, which can outlast a change of its `clientId`. */
const NAMES_OTHER_CLIENT_RECORD = sql`(
  select true from ${clients} as other
  where lower(${reports.heading} ->> 'client') <> lower(${clients.name})
    and other.company_id = ${clients.companyId} and other.deleted_at is null
    and lower(other.name) = lower(${reports.heading} ->> 'client')
  limit 1
)`;

/** Call once for each new report. */
export const queueAutomaticMail = defineRawStatement<NewReport>(
  (report) => sql`
    insert into ${mails} (company_id, kind, report_id, recipient, created_at, next_attempt_at)
    select company_id, 'automatic', ${report.id}, email, ${report.receivedAt}, ${report.receivedAt}
    from ${clients} where id = ${report.clientId} and ${clients.getsAutomaticMail}
  `,
);

/** For the reports that arrived before the office's review linked their appointment to a client. */
export async function queueMailAfterReview(
  { tx, now }: WriteContext,
  appointmentId: string,
): Promise<void> {
  const mailCount = tx.$count(mails, and(eq(mails.reportId, reports.id), IS_AUTOMATIC));
  const unmailedReports = await tx
    .select()
    .from(reports)
    .where(and(eq(reports.appointmentId, appointmentId), eq(mailCount, 0)));
  for (const report of unmailedReports) {
    await queueAutomaticMail(tx, { ...report, receivedAt: now.toISOString() });
  }
}

/** The first of `cases` whose condition holds. */
function buildCase(cases: [SQL, MailObstacle | null | SQL][]): SQL<MailObstacle | null> {
  const branches = cases.map(([condition, result]) => sql`when ${condition} then ${result}`);
  return sql`case ${sql.join(branches, sql` `)} end`;
}

function filterOtherHeading(key: 'client' | 'address', ...knownTexts: SQLWrapper[]): SQL {
  const texts = knownTexts.map((text) => sql`lower(${text})`);
  return sql`lower(${reports.heading} ->> ${key}::text) not in ('', ${sql.join(texts, sql`, `)})`;
}

/** For a report that goes to its client. Requires its appointment, project and client joined. */
export function buildReportObstacle(now: Date): SQL<MailObstacle | null> {
  const hasOtherName = filterOtherHeading('client', DISPLAYED_CLIENT, clients.name);
  // Two clients can share a name.
  const hasOtherAddress = filterOtherHeading('address', appointments.address, clients.address);
  const isOverdue = sql`${reports.receivedAt} < ${subHours(now, PHOTO_WAIT_HOURS).toISOString()}`;
  return buildCase([
    [HAS_OPEN_FLAG, 'flagged'],
    [sql`${hasOtherName} or ${hasOtherAddress} or ${NAMES_OTHER_CLIENT_RECORD}`, 'other_client'],
    [eq(clients.email, ''), 'no_address'],
    [sql`${reports.missingPhotos} = '{}'`, null],
    [isOverdue, 'photos_overdue'],
    [sql`true`, 'photos'],
  ]);
}

/** Null when the mail may go. Requires the joins of `buildReportObstacle`, as left joins. */
export function buildMailObstacle(now: Date): SQL<MailObstacle | null> {
  return buildCase([
    [eq(mails.kind, 'invitation'), null],
    [isNotNull(reports.voidedAt), 'void'],
    [sql`${IS_FOR_CLIENT} and ${isNull(clients.id)}`, 'no_client'],
    [sql`${IS_AUTOMATIC} and not ${clients.getsAutomaticMail}`, 'switched_off'],
    [sql`${IS_FOR_CLIENT} and ${IS_ALREADY_SENT}`, 'already_sent'],
    [MAY_HAVE_BEEN_SENT, 'restored'],
    [HAS_NO_SENDER, 'no_sender'],
    [sql`${IS_AUTOMATIC} and ${IS_FROM_LEAVER}`, 'author_left'],
    [IS_FOR_CLIENT, buildReportObstacle(now)],
  ]);
}
