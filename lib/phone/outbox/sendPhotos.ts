import { reportsApi } from '@crewdocket/domain/api/reports';
import { createMessage, type Message } from '@crewdocket/domain/i18n/message';
import { intersection } from 'es-toolkit/array/intersection';
import { sortBy } from 'es-toolkit/array/sortBy';
import { Semaphore } from 'es-toolkit/promise';

import { getTimestamp, type EngineContext } from '../engineContext';
import { catchRefusal } from './refusal';
import { attemptSend } from './sendErrors';
import { explainError } from '../../errorMessages';
import {
  applyReceipt,
  listPendingPhotos,
  receiptSchema,
  requeueReport,
  type LocalReport,
  type PendingPhoto,
  type Receipt,
} from '../reports/localReport';
import { updateReport } from '../reports/reportRecords';

/** Uploads are handed to the system together, because a suspended app cannot start the next. */
const CONCURRENT_UPLOAD_COUNT = 10;

const UPLOAD_PHOTO = { ...reportsApi.uploadPhoto, response: receiptSchema };

/** Does nothing when the report was queued again during the upload. */
function updateReportOf(
  context: EngineContext,
  { localId, reportId }: PendingPhoto,
  transform: (report: LocalReport, receipt: Receipt) => LocalReport,
): Promise<void> {
  return updateReport(context, localId, (report) =>
    report.receipt?.id === reportId ? transform(report, report.receipt) : report,
  );
}

function markPhotoFailed(
  context: EngineContext,
  photo: PendingPhoto,
  message: Message,
): Promise<void> {
  return updateReportOf(context, photo, (report, receipt) => {
    const failure = { failedPhotos: [...report.failedPhotos, photo.hash], problem: { message } };
    return applyReceipt({ ...report, ...failure }, receipt);
  });
}

async function sendPhoto(context: EngineContext, photo: PendingPhoto): Promise<void> {
  const file = await context.services.photoFiles.readPhoto(context.userId, photo.hash);
  if (file === null) {
    return markPhotoFailed(context, photo, createMessage('notice.photoMissing'));
  }
  const { response, refusal } = await catchRefusal(
    context,
    context.api.request(
      UPLOAD_PHOTO,
      { params: { id: photo.reportId }, file },
      { signal: context.closeSignal },
    ),
  );
  if (refusal !== undefined) {
    return markPhotoFailed(context, photo, explainError(refusal));
  }
  const acknowledgedAt = getTimestamp(context);
  return updateReportOf(context, photo, (report, receipt) => {
    // The receipts of concurrent uploads arrive in any order.
    const missingPhotos = intersection(response.missingPhotos, receipt.missingPhotos);
    return applyReceipt({ ...report, acknowledgedAt }, { ...response, missingPhotos });
  });
}

/**
 * Returns a function that starts an upload for each pending photo that has none, and resolves once
 * all have ended. A photo that fails stays pending.
 */
export function createPhotoUploader(context: EngineContext): () => Promise<void> {
  const { store } = context;
  const uploadsByPhotoId = new Map<string, Promise<void>>();
  const firstAttempts = new Semaphore(CONCURRENT_UPLOAD_COUNT);
  // On a weak link, uploads that share it can all time out where one alone gets through.
  const retries = new Semaphore(1);

  async function uploadPhoto(photo: PendingPhoto, pass: AbortController): Promise<void> {
    const semaphore = photo.id in store.getState().sendErrors ? retries : firstAttempts;
    store.setState(({ waitingUploadCount }) => ({ waitingUploadCount: waitingUploadCount + 1 }));
    await semaphore.acquire();
    store.setState(({ waitingUploadCount }) => ({ waitingUploadCount: waitingUploadCount - 1 }));
    if (!pass.signal.aborted) {
      await attemptSend(context, photo.id, () => sendPhoto(context, photo)).catch(() =>
        pass.abort(),
      );
    }
    semaphore.release();
    uploadsByPhotoId.delete(photo.id);
  }

  return async () => {
    const pass = new AbortController();
    const photos = sortBy(store.getState().reports, ['sequence']).flatMap(listPendingPhotos);
    for (const photo of photos.filter(({ id }) => !uploadsByPhotoId.has(id))) {
      uploadsByPhotoId.set(photo.id, uploadPhoto(photo, pass));
    }
    await Promise.all(uploadsByPhotoId.values());
  };
}

/** Queues the report again. The repeat's receipt lists the photos that are still missing. */
export function retryPhotos(context: EngineContext, localId: string): Promise<void> {
  return updateReport(context, localId, (report) =>
    report.failedPhotos.length > 0 ? requeueReport(report) : report,
  );
}
