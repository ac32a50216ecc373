import { Readable } from 'node:stream';

import { clamp, noop, range } from 'es-toolkit';

import type { PdfFile } from '../pdf/renderer';

const MAX_CONCURRENT_PDF_COUNT = 3;
/** Small PDFs are rendered ahead for speed. Large ones would only hold memory. */
const CONCURRENT_PDF_BYTES = 3_000_000;
/** A ZIP's checksum is computed on the event loop, which is blocked for one chunk at a time. */
const CHUNK_BYTES = 256_000;

function createChunkedStream(bytes: Buffer): Readable {
  const offsets = range(0, bytes.length, CHUNK_BYTES);
  return Readable.from(offsets.map((offset) => bytes.subarray(offset, offset + CHUNK_BYTES)));
}

/** Returns a function that yields the PDFs in order, while it renders the next ones. */
export function createPdfSequence(
  reportIds: string[],
  renderPdf: (id: string) => Promise<PdfFile>,
) {
  const waitingIds = [...reportIds];
  const startedPdfs: Promise<PdfFile>[] = [];
  let concurrentCount = 1;

  return async function takeNextPdf(): Promise<Readable> {
    for (const id of waitingIds.splice(0, concurrentCount - startedPdfs.length)) {
      const pdf = renderPdf(id);
      // A cancelled download never takes it, and an unhandled rejection ends the process.
      pdf.catch(noop);
      startedPdfs.push(pdf);
    }
    const pdf = await startedPdfs.shift();
    if (pdf === undefined) {
      throw new Error('No report id is left');
    }
    const fittingCount = Math.floor(CONCURRENT_PDF_BYTES / pdf.bytes.length);
    concurrentCount = clamp(fittingCount, 1, MAX_CONCURRENT_PDF_COUNT);
    return createChunkedStream(pdf.bytes);
  };
}
