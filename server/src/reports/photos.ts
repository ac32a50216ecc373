import { createApiError } from '@crewdocket/domain/errors';
import type { Report } from '@crewdocket/domain/schemas/report';
import { and, eq, sql } from 'drizzle-orm';

import { getReport } from './queries';
import { computeSha256 } from '../auth/secrets';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import type { Transaction } from '../db/database';
import { requireRow } from '../db/rows';
import { reportPhotos, reports } from '../db/schema/reports';
import { defineStatement, type Placeholders } from '../db/statement';
import type { TransactionRunner } from '../http/router';
import { createThumbnail } from '../images/thumbnail';
import type { PrintablePhoto } from '../pdf/content';

type NewPhoto = Omit<typeof reportPhotos.$inferInsert, 'companyId'>;

const selectPrintablePhotos = defineStatement(
  (tx, { reportId, photoBytes }: Placeholders<{ reportId: string; photoBytes: number }>) => {
    const { hash, full, thumbnail } = reportPhotos;
    const runningBytes = sql`sum(octet_length(${full})) over (order by ${hash})`;
    const isWithinLimit = sql`${runningBytes} <= ${photoBytes}`;
    return tx
      .select({
        hash,
        thumbnail,
        full: sql<Buffer | null>`case when ${isWithinLimit} then ${full} end`,
      })
      .from(reportPhotos)
      .where(eq(reportPhotos.reportId, reportId));
  },
);

async function storePhoto(context: RequestContext, photo: NewPhoto): Promise<Report> {
  const { tx, companyId } = context;
  const { rowCount } = await tx
    .insert(reportPhotos)
    .values({ ...photo, companyId })
    .onConflictDoNothing();
  if (rowCount === 1) {
    await tx
      .update(reports)
      .set({
        missingPhotos: sql`array_remove(${reports.missingPhotos}, ${photo.hash})`,
        lostPhotos: sql`array_remove(${reports.lostPhotos}, ${photo.hash})`,
      })
      .where(eq(reports.id, photo.reportId));
    await recordChange(context, {
      recordType: 'report',
      recordIds: [photo.reportId],
      action: 'photo_received',
    });
  }
  return getReport(context, photo.reportId);
}

/** Accepts only bytes whose hash the report lists, any number of times. */
export async function receivePhoto(
  runTransaction: TransactionRunner,
  reportId: string,
  jpeg: Buffer,
): Promise<Report> {
  const hash = computeSha256(jpeg);
  const report = await runTransaction((context) => getReport(context, reportId));
  if (report.photoUrls.some((url) => url.endsWith(hash))) {
    return report;
  }
  if (![...report.missingPhotos, ...report.lostPhotos].includes(hash)) {
    throw createApiError('invalid_photo', { message: 'This photo is not part of the report.' });
  }
  const thumbnail = await createThumbnail(runTransaction.companyId, jpeg);
  return runTransaction((context) =>
    storePhoto(context, { reportId, hash, full: jpeg, thumbnail }),
  );
}

export async function getPhoto(
  context: RequestContext,
  reportId: string,
  hash: string,
  size: 'full' | 'thumbnail',
): Promise<Buffer> {
  const report = await getReport(context, reportId);
  const rows = await context.tx
    .select({ jpeg: reportPhotos[size] })
    .from(reportPhotos)
    .where(and(eq(reportPhotos.reportId, report.id), eq(reportPhotos.hash, hash)));
  return requireRow(rows).jpeg;
}

/** The received photos by hash. Past `photoBytes` in total, the rest are thumbnails. */
export async function getPrintablePhotos(
  tx: Transaction,
  report: Report,
  photoBytes: number,
): Promise<Map<string, PrintablePhoto>> {
  const hasPhotos = report.photoUrls.length > 0;
  const rows = hasPhotos
    ? await selectPrintablePhotos(tx, { reportId: report.id, photoBytes })
    : [];
  return new Map(rows.map(({ hash, ...photo }) => [hash, photo]));
}
