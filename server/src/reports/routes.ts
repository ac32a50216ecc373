import { reportsApi } from '@crewdocket/domain/api/reports';
import type { Report } from '@crewdocket/domain/schemas/report';

import { setInvoiced } from './invoicing';
import { getPhoto, receivePhoto } from './photos';
import { countReports, getReport, listReports } from './queries';
import { submitReport } from './submit';
import type { Dependencies } from '../context';
import type { Creation } from '../db/rows';
import { TransactionBatcher } from '../db/transactionBatcher';
import { respondToCreation } from '../http/responses';
import type { Router } from '../http/router';
import { readUploadedFile } from '../http/upload';

export function registerReportRoutes(router: Router, { database }: Dependencies): void {
  const batcher = new TransactionBatcher<Creation<Report>>(database);

  router.handleInSteps(reportsApi.submit, async (runTransaction, { body, reply }) =>
    respondToCreation(reply, await submitReport(runTransaction, batcher, body)),
  );

  router.handle(reportsApi.list, (context, { query }) => listReports(context, query));

  router.handle(reportsApi.count, ({ tx }, { query }) => countReports(tx, query));

  router.handle(reportsApi.setInvoiced, async (context, { body }) => ({
    changedIds: await setInvoiced(context, body),
  }));

  router.handle(reportsApi.get, (context, { params }) => getReport(context, params.id));

  router.handleInSteps(reportsApi.uploadPhoto, async (runTransaction, { params, request }) => {
    const jpeg = await readUploadedFile(request, reportsApi.uploadPhoto.upload);
    return receivePhoto(runTransaction, params.id, jpeg);
  });

  router.handle(reportsApi.getPhoto, (context, { params, query }) =>
    getPhoto(context, params.id, params.hash, query.size),
  );
}
