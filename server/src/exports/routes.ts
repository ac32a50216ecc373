import { exportsApi } from '@crewdocket/domain/api/exports';
import { reportsApi } from '@crewdocket/domain/api/reports';

import { setAttachmentName } from './attachment';
import { mailReport } from './mailReport';
import { createReportsCsv } from './reportsCsv';
import { createReportsXlsx } from './reportsXlsx';
import { createReportsZip } from './reportsZip';
import type { Dependencies } from '../context';
import type { Router } from '../http/router';
import { PdfRenderer } from '../pdf/renderer';

export function registerExportRoutes(router: Router, dependencies: Dependencies): void {
  const renderer = new PdfRenderer(dependencies.workers.pdf);
  router.onClose(() => renderer.close());

  router.handleInSteps(reportsApi.getPdf, async (runTransaction, { params, query, reply }) => {
    const pdf = await renderer.renderReport(runTransaction, params.id, query.locale);
    setAttachmentName(reply, pdf.fileName);
    return pdf.bytes;
  });

  router.handleInSteps(reportsApi.mail, (runTransaction, { params, query, body }) => {
    const request = { ...body, reportId: params.id, locale: query.locale };
    return mailReport({ ...dependencies, renderer }, runTransaction, request);
  });

  router.handleInSteps(exportsApi.getReportsCsv, async (runTransaction, { query, reply }) => {
    const csv = await createReportsCsv(runTransaction, query);
    setAttachmentName(reply, 'reports.csv');
    return csv;
  });

  router.handleInSteps(exportsApi.getReportsXlsx, async (runTransaction, { query, reply }) => {
    const workbook = await createReportsXlsx(runTransaction, query);
    setAttachmentName(reply, 'reports.xlsx');
    return workbook;
  });

  router.handleInSteps(exportsApi.getReportsZip, async (runTransaction, { query, reply }) => {
    const zip = await createReportsZip(runTransaction, renderer, query);
    setAttachmentName(reply, 'reports.zip');
    return zip;
  });
}
