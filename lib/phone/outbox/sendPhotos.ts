import { reportsApi } from '@crewdocket/domain/api/reports';
import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { EngineContext } from '../engineContext';
import { probeServer } from './probeServer';
import { catchRefusal } from './refusal';
import { applyReceipt, receiptSchema, type LocalReport } from '../reports/localReport';
import { updateReport } from '../reports/reportRecords';

interface PendingPhoto {
  localId: string;
  reportId: string;
  hash: string;
}

function listPendingPhotos({
  localId,
  status,
  receipt,
  failedPhotos,
}: LocalReport): PendingPhoto[] {
  if (status !== 'sending' || receipt === null) {
    return [];
  }
  const hashes = difference(receipt.missingPhotos, failedPhotos);
  return hashes.map((hash) => ({ localId, reportId: receipt.id, hash }));
}

function markPhotoFailed(
  context: EngineContext,
  { localId, hash }: PendingPhoto,
  message: string,
): Promise<void> {
  return updateReport(context, localId, (report) => {
    const failure = { failedPhotos: [...report.failedPhotos, hash], problem: { message } };
    return report.receipt === null
      ? report
      : applyReceipt({ ...report, ...failure }, report.receipt);
  });
}

async function sendPhoto(context: EngineContext, photo: PendingPhoto): Promise<void> {
  const file = await context.services.photoFiles.readPhoto(context.userId, photo.hash);
  if (file === null) {
    return markPhotoFailed(context, photo, 'A photo is no longer on this phone.');
  }
  const { response, refusal } = await catchRefusal(
    context.api.request(reportsApi.uploadPhoto, { params: { id: photo.reportId }, file }),
  );
  if (refusal !== undefined) {
    return markPhotoFailed(context, photo, refusal.message);
  }
  const receipt = receiptSchema.parse(response);
  return updateReport(context, photo.localId, (report) => applyReceipt(report, receipt));
}

/** Tries each pending photo once, unless `probeServer` rejects. A photo that fails stays pending. */
export async function sendPhotos(context: EngineContext): Promise<void> {
  const { reports } = context.store.getState();
  for (const photo of sortBy(reports, ['sequence']).flatMap(listPendingPhotos)) {
    await sendPhoto(context, photo).catch(() => probeServer(context));
  }
}

/** Queues the report again. The repeat's receipt lists the photos that are still missing. */
export function retryPhotos(context: EngineContext, localId: string): Promise<void> {
  return updateReport(context, localId, (report) => {
    if (report.failedPhotos.length === 0) {
      return report;
    }
    const sequence = context.store.getState().lastSequence + 1;
    return {
      ...report,
      status: 'queued',
      sequence,
      receipt: null,
      failedPhotos: [],
      problem: null,
    };
  });
}
