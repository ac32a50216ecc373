import { exportsApi } from '@crewdocket/domain/api/exports';
import { reportsApi } from '@crewdocket/domain/api/reports';
import type { FastifyReply } from 'fastify';

import { setAttachmentName } from './attachment';
import type { ExportQuery } from './reportRows';
import { prepareReportsCsv } from './reportsCsv';
import { prepareReportsXlsx } from './reportsXlsx';
import { createReportsZip } from './reportsZip';
import { streamSnapshot } from './snapshot';
import type { Dependencies } from '../context';
import type { Router, TransactionRunner } from '../http/router';

function createCsv(runTransaction: TransactionRunner, query: ExportQuery) {
  return streamSnapshot(runTransaction, ({ tx }) => prepareReportsCsv(tx, query));
}

function createXlsx(runTransaction: TransactionRunner, query: ExportQuery) {
  return streamSnapshot(runTransaction, ({ tx }) => prepareReportsXlsx(tx, query));
}

export function registerExportRoutes(router: Router, { pdfRenderer }: Dependencies): void {
  router.handleInSteps(reportsApi.getPdf, async (runTransaction, { params, query, reply }) => {
    const pdf = await pdfRenderer.renderReport(runTransaction, params.id, query.locale);
    setAttachmentName(reply, pdf.fileName);
    return pdf.bytes;
  });

  const createZip = (runTransaction: TransactionRunner, query: ExportQuery) =>
    createReportsZip(runTransaction, pdfRenderer, query);
  const formats = [
    ['reports.csv', createCsv, exportsApi.getReportsCsv, exportsApi.getSelectionCsv],
    ['reports.xlsx', createXlsx, exportsApi.getReportsXlsx, exportsApi.getSelectionXlsx],
    ['reports.zip', createZip, exportsApi.getReportsZip, exportsApi.getSelectionZip],
  ] as const;

  for (const [fileName, createFile, filterEndpoint, selectionEndpoint] of formats) {
    async function sendFile(
      runTransaction: TransactionRunner,
      query: ExportQuery,
      reply: FastifyReply,
    ) {
      const file = await createFile(runTransaction, query);
      setAttachmentName(reply, fileName);
      return file;
    }

    router.handleInSteps(filterEndpoint, (runTransaction, { query, reply }) =>
      sendFile(runTransaction, query, reply),
    );
    router.handleInSteps(selectionEndpoint, (runTransaction, { query, body, reply }) =>
      sendFile(runTransaction, { ...query, ...body }, reply),
    );
  }
}
