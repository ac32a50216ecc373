import { exportsApi } from '@crewdocket/domain/api/exports';
import { reportsApi } from '@crewdocket/domain/api/reports';
import { createApiError } from '@crewdocket/domain/errors';
import type { FastifyReply } from 'fastify';

import { setAttachmentName } from './attachment';
import type { ExportQuery } from './reportRows';
import { createReportsCsv } from './reportsCsv';
import { createReportsXlsx } from './reportsXlsx';
import { createReportsZip } from './reportsZip';
import type { Dependencies } from '../context';
import type { Transaction } from '../db/database';
import type { Router, TransactionRunner } from '../http/router';
import { countReports } from '../reports/queries';

/** Leaving one out would make the file differ from the `ids` that the caller goes on to mark. */
async function assertNoVoidReports(tx: Transaction, ids: string[]): Promise<void> {
  const { count, maxNumber } = await countReports(tx, { ids, voided: true });
  if (count > 0) {
    throw createApiError('conflict', {
      message: `Report ${maxNumber} has been made void. Export again without it.`,
    });
  }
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
    ['reports.csv', createReportsCsv, exportsApi.getReportsCsv, exportsApi.getSelectionCsv],
    ['reports.xlsx', createReportsXlsx, exportsApi.getReportsXlsx, exportsApi.getSelectionXlsx],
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
    router.handleInSteps(selectionEndpoint, async (runTransaction, { query, body, reply }) => {
      await runTransaction(({ tx }) => assertNoVoidReports(tx, body.ids));
      return sendFile(runTransaction, { ...query, ...body }, reply);
    });
  }
}
