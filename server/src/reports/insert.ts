import type { Report, ReportSummary } from '@crewdocket/domain/schemas/report';
import { and, eq, sql } from 'drizzle-orm';
import { without } from 'es-toolkit';

import { REPORT_JSON, REPORT_SUMMARY_JSON } from './select';
import { queueNotifications } from '../changes/notifications';
import { recordChange } from '../changes/recordChange';
import type { Transaction } from '../db/database';
import { requireRow, type Creation } from '../db/rows';
import { reportCounters, reports } from '../db/schema/reports';
import { defineRawStatement, defineStatement, type Placeholders } from '../db/statement';

export interface NewReport extends Omit<typeof reports.$inferInsert, 'number'> {
  id: string;
  /** The appointment's assignees, whose phones must learn that it now has a report. */
  assigneeIds: string[];
}

type ReportKey = Pick<NewReport, 'authorId' | 'localId'>;

function filterByKey(key: Placeholders<ReportKey>) {
  return and(eq(reports.authorId, key.authorId), eq(reports.localId, key.localId));
}

export const selectReportByKey = defineStatement((tx, key: Placeholders<ReportKey>) =>
  tx.select({ report: REPORT_JSON }).from(reports).where(filterByKey(key)),
);

const lockCounter = defineStatement((tx) => tx.select().from(reportCounters).for('no key update'));

const insertUnlessStored = defineRawStatement<NewReport, { summary: ReportSummary }>(
  (row) => sql`
    with counter as (
      update ${reportCounters} set last_number = last_number + 1
      where not exists (select from ${reports} where ${filterByKey(row)})
      returning last_number
    )
    insert into ${reports} (
      number, id, company_id, local_id,
      appointment_id, project_id, client_id, author_id, author_name,
      site_key, named_template_id, template_id, template_version, heading, "values",
      photo_hashes, missing_photos, search_text,
      submitted_at, received_at
    )
    select last_number, ${row.id}, ${row.companyId}, ${row.localId},
      ${row.appointmentId}, ${row.projectId}, ${row.clientId}, ${row.authorId}, ${row.authorName},
      ${row.siteKey}, ${row.namedTemplateId}, ${row.templateId}, ${row.templateVersion}, ${row.heading}, ${sql.param(row.values, reports.values)},
      ${row.photoHashes}, ${row.missingPhotos}, ${row.searchText},
      ${row.submittedAt}, ${row.receivedAt}
    from counter
    returning ${REPORT_SUMMARY_JSON} as summary
  `,
);

/** Gives `row` the company's next number, unless a concurrent repeat has stored it first. */
export async function insertReport(tx: Transaction, row: NewReport): Promise<Creation<Report>> {
  // The statements run in order, so the insert sees what the lock's previous holder committed.
  const [, [inserted]] = await Promise.all([lockCounter(tx, {}), insertUnlessStored(tx, row)]);
  if (inserted === undefined) {
    return { record: requireRow(await selectReportByKey(tx, row)).report, isNew: false };
  }

  const actor = { userId: row.authorId, displayName: row.authorName };
  await recordChange(
    { tx, actor, companyId: row.companyId, now: new Date(row.receivedAt) },
    { recordType: 'report', recordIds: [row.id], action: 'created', phoneAudience: [row.authorId] },
  );
  queueNotifications(tx, row.companyId, {
    recordType: 'appointment',
    recordIds: [row.appointmentId],
    phoneAudience: without(row.assigneeIds, row.authorId),
  });
  return { record: { ...inserted.summary, values: row.values }, isNew: true };
}
