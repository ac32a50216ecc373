import { reportsApi } from '@crewdocket/domain/api/reports';

import { setInvoiced } from './invoicing';
import { markPhotosLost } from './lostPhotos';
import { getPhoto, receivePhoto } from './photos';
import { countReports, getReportDetails, listReportIds, listReports } from './queries';
import { clearFlag, correctReport, restoreReport, voidReport } from './review';
import { submitReport } from './submit';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';
import { readUploadedFile } from '../http/upload';

export function registerReportRoutes(router: Router): void {
  router.handle(reportsApi.submit, async (context, { body, reply }) =>
    respondToCreation(reply, await submitReport(context, body)),
  );

  router.handle(reportsApi.list, (context, { query }) => listReports(context, query));

  router.handle(reportsApi.count, ({ tx }, { query }) => countReports(tx, query));

  router.handle(reportsApi.listIds, ({ tx }, { query }) => listReportIds(tx, query));

  router.handle(reportsApi.setInvoiced, async (context, { body }) => ({
    changedIds: await setInvoiced(context, body),
  }));

  router.handle(reportsApi.get, (context, { params }) => getReportDetails(context, params.id));

  router.handle(reportsApi.correct, (context, { params, body }) =>
    correctReport(context, params.id, body),
  );

  router.handle(reportsApi.clearFlag, (context, { params, body }) =>
    clearFlag(context, params.id, body.revision),
  );

  router.handle(reportsApi.markVoid, (context, { params, body }) =>
    voidReport(context, params.id, body.reason),
  );

  router.handle(reportsApi.restore, (context, { params }) => restoreReport(context, params.id));

  router.handle(reportsApi.markPhotosLost, (context, { params, body }) =>
    markPhotosLost(context, params.id, body.hashes),
  );

  router.handleInSteps(reportsApi.uploadPhoto, async (runTransaction, { params, request }) => {
    const jpeg = await readUploadedFile(request, reportsApi.uploadPhoto.upload);
    return receivePhoto(runTransaction, params.id, jpeg);
  });

  router.handle(reportsApi.getPhoto, (context, { params, query }) =>
    getPhoto(context, params.id, params.hash, query.size),
  );
}
