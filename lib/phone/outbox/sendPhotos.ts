import { reportsApi } from '@crewdocket/domain/api/reports';
import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';
import { noop } from 'es-toolkit/function/noop';

import type { EngineContext } from '../engineContext';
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

function setFailedPhotos(report: LocalReport, failedPhotos: string[]): LocalReport {
  const { receipt } = report;
  return receipt === null ? report : applyReceipt({ ...report, failedPhotos }, receipt);
}

function markPhotoFailed(
  context: EngineContext,
  { localId, hash }: PendingPhoto,
  message: string,
): Promise<void> {
  return updateReport(context, localId, (report) =>
    setFailedPhotos({ ...report, problem: { message } }, [...report.failedPhotos, hash]),
  );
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

/** Tries each pending photo once. A photo that must be retried stays pending and blocks no other. */
export async function sendPhotos(context: EngineContext): Promise<void> {
  const { reports } = context.store.getState();
  for (const photo of sortBy(reports, ['sequence']).flatMap(listPendingPhotos)) {
    await sendPhoto(context, photo).catch(noop);
  }
}

/** Returns the failed photos of a report to the end of the outbox. */
export function retryPhotos(context: EngineContext, localId: string): Promise<void> {
  return updateReport(context, localId, (report) => {
    const sequence = context.store.getState().lastSequence + 1;
    return setFailedPhotos({ ...report, sequence }, []);
  });
}
