import type { Readable } from 'node:stream';

import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { buildPdfFileName } from '@crewdocket/domain/rules/reportFileName';
import { getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { ZipFile } from 'yazl';

import { createPdfSequence } from './pdfSequence';
import { filterExport, type ExportQuery } from './reportRows';
import { getCompany } from '../companies/queries';
import type { Transaction } from '../db/database';
import { reports } from '../db/schema/reports';
import type { TransactionRunner } from '../http/router';
import type { PdfRenderer } from '../pdf/renderer';
import type { BoundedReportFilter } from '../reports/filters';

/** PDFs are already compressed, but some unzip tools refuse streamed entries that are not deflated. */
const COMPRESSION_LEVEL = 1;

const ZIP_LIMIT_MESSAGE = `A ZIP holds at most ${LIMITS.zipReportCount.toLocaleString('en')} reports. Choose a shorter period.`;

async function listEntries(tx: Transaction, filter: BoundedReportFilter) {
  const entries = await tx
    .select(pick(getTableColumns(reports), ['id', 'number', 'heading', 'receivedAt']))
    .from(reports)
    .where(await filterExport(tx, filter))
    .orderBy(reports.receivedAt, reports.number)
    .limit(LIMITS.zipReportCount + 1);
  if (entries.length > LIMITS.zipReportCount) {
    throw createApiError('invalid_input', { message: ZIP_LIMIT_MESSAGE });
  }
  return entries;
}

/** Renders only just ahead of the reader, so a cancelled download stops the work. */
export async function createReportsZip(
  runTransaction: TransactionRunner,
  renderer: PdfRenderer,
  { locale, ...filter }: ExportQuery,
): Promise<Readable> {
  const entries = await runTransaction(({ tx }) => listEntries(tx, filter));
  const { documentLanguage } = await runTransaction(({ tx }) => getCompany(tx));
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // Destroying the stream aborts the response, so the client cannot take it for a complete file.
  const abortOutput = (error: Error) => output.destroy(error);
  zip.on('error', abortOutput);

  const takeNextPdf = createPdfSequence(
    entries.map(({ id }) => id),
    (id) => renderer.renderReport(runTransaction, id, locale),
  );
  for (const { number, heading, receivedAt } of entries) {
    const options = { mtime: new Date(receivedAt), compressionLevel: COMPRESSION_LEVEL };
    const fileName = buildPdfFileName({ number, heading }, documentLanguage);
    zip.addReadStreamLazy(fileName, options, (provideStream) => {
      if (output.destroyed) {
        return;
      }
      takeNextPdf()
        .then((stream) => provideStream(null, stream))
        .catch(abortOutput);
    });
  }
  zip.end();
  return output;
}
