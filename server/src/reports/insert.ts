import type { ReportSummary } from '@crewdocket/domain/schemas/report';
import { sql } from 'drizzle-orm';

import { REPORT_SUMMARY_JSON } from './select';
import { reportCounters, reports } from '../db/schema/reports';
import { defineRawStatement } from '../db/statement';

export type NewReport = Omit<typeof reports.$inferInsert, 'number'> & { id: string };

/** Takes the company's next number, and with it a lock that lasts until the transaction ends. */
export const insertNumberedReport = defineRawStatement<NewReport, { summary: ReportSummary }>(
  (row) => sql`
    with counter as (
      update ${reportCounters} set last_number = last_number + 1 returning last_number
    )
    insert into ${reports} (
      number, id, company_id, local_id, author_id, author_name,
      appointment_id, project_id, client_id, site_key,
      named_template_id, template_id, template_version,
      heading, "values", flagged_labels,
      photo_hashes, missing_photos, search_text,
      submitted_at, received_at
    )
    select last_number, ${row.id}, ${row.companyId}, ${row.localId}, ${row.authorId}, ${row.authorName},
      ${row.appointmentId}, ${row.projectId}, ${row.clientId}, ${row.siteKey},
      ${row.namedTemplateId}, ${row.templateId}, ${row.templateVersion},
      ${row.heading}, ${sql.param(row.values, reports.values)}, ${row.flaggedLabels},
      ${row.photoHashes}, ${row.missingPhotos}, ${row.searchText},
      ${row.submittedAt}, ${row.receivedAt}
    from counter
    returning ${REPORT_SUMMARY_JSON} as summary
  `,
);
