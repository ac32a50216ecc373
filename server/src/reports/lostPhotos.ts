import { eq, sql, type SQL } from 'drizzle-orm';
import { intersection } from 'es-toolkit';

import { getReport } from './queries';
import { recordChange } from '../changes/recordChange';
import type { RequestContext } from '../context';
import { reports } from '../db/schema/reports';

/** Ignores a hash that is not missing, so a repeat changes nothing. */
export async function markPhotosLost(
  context: RequestContext,
  id: string,
  hashes: string[],
): Promise<void> {
  const { missingPhotos } = await getReport(context, id);
  const lostHashes = intersection(missingPhotos, hashes);
  if (lostHashes.length === 0) {
    return;
  }

  // Computed from the row, because an upload may change it after the read above.
  const selectMissing = (condition: SQL) =>
    sql`array(select hash from unnest(${reports.missingPhotos}) as hash where ${condition})`;
  const isLost = sql`hash = any(${sql.param(lostHashes)}::text[])`;
  await context.tx
    .update(reports)
    .set({
      lostPhotos: sql`${reports.lostPhotos} || ${selectMissing(isLost)}`,
      missingPhotos: selectMissing(sql`not ${isLost}`),
    })
    .where(eq(reports.id, id));
  await recordChange(context, { recordType: 'report', recordIds: [id], action: 'photos_lost' });
}
