import { sql } from 'drizzle-orm';

import { reportCounters, reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';

export type NewReportRow = Omit<typeof reports.$inferSelect, 'number' | 'invoicedAt'>;

/** Takes the company's next number. The counter row stays locked until commit, so call this last. */
export const insertNumberedReport = defineStatement((tx, row: Placeholders<NewReportRow>) => {
  const counter = tx.$with('counter').as(
    tx
      .update(reportCounters)
      .set({ lastNumber: sql`${reportCounters.lastNumber} + 1` })
      .returning({ lastNumber: reportCounters.lastNumber }),
  );
  return tx
    .with(counter)
    .insert(reports)
    .values({
      number: sql`(select ${counter.lastNumber} from ${counter})`,
      id: row.id,
      companyId: row.companyId,
      localId: row.localId,
      appointmentId: row.appointmentId,
      projectId: row.projectId,
      clientId: row.clientId,
      authorId: row.authorId,
      authorName: row.authorName,
      templateId: row.templateId,
      templateVersion: row.templateVersion,
      heading: row.heading,
      values: row.values,
      photoHashes: row.photoHashes,
      missingPhotos: row.missingPhotos,
      searchText: row.searchText,
      submittedAt: row.submittedAt,
      receivedAt: row.receivedAt,
    })
    .returning({ number: reports.number });
});
