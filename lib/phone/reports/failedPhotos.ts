import type { EngineContext } from '../engineContext';
import { findReport, updateReport } from './reportRecords';
import { queueCommand } from '../outbox/queueActions';

/** Gives up the photos that could not be sent, and tells the office not to wait for them. */
export async function abandonFailedPhotos(context: EngineContext, localId: string): Promise<void> {
  const report = findReport(context, localId);
  if (report?.status !== 'needs_attention' || report.receipt === null) {
    return;
  }
  await queueCommand(context, {
    type: 'markPhotosLost',
    reportId: report.receipt.id,
    hashes: report.failedPhotos,
  });
  await updateReport(context, localId, (latest) => ({
    ...latest,
    status: 'submitted',
    failedPhotos: [],
    problem: null,
  }));
}
