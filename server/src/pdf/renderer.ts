import { availableParallelism } from 'node:os';

import { createApiError } from '@crewdocket/domain/errors';
import { clamp, Semaphore } from 'es-toolkit';
import { Piscina } from 'piscina';

import type { PdfContent } from './content';
import { loadPdfContent } from './loadContent';
import type { TransactionRunner } from '../http/router';
import { PDF_WORKER_URL } from '../paths';

/** One core is left to the event loop. */
const WORKER_COUNT = clamp(availableParallelism() - 1, 1, 2);
const MAX_PENDING_JOB_COUNT = 256;
const RENDER_TIMEOUT_MS = 60_000;
const WORKER_IDLE_TIMEOUT_MS = 300_000;

export interface PdfFile {
  fileName: string;
  bytes: Buffer;
}

/** Renders report PDFs in worker threads, which start on demand and stop when idle. */
export class PdfRenderer {
  private readonly pool = new Piscina<PdfContent, Uint8Array>({
    filename: PDF_WORKER_URL,
    minThreads: 0,
    maxThreads: WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 },
  });
  // A job loads its photos only once it has a slot, so a waiting job holds no memory.
  private readonly slots = new Semaphore(WORKER_COUNT * 3);
  private pendingJobCount = 0;

  constructor() {
    // Emitted when a worker fails between jobs. An unhandled 'error' event ends the process.
    this.pool.on('error', (error: Error) => process.emitWarning(error));
  }

  async renderReport(
    runTransaction: TransactionRunner,
    reportId: string,
    locale: string,
  ): Promise<PdfFile> {
    if (this.pendingJobCount >= MAX_PENDING_JOB_COUNT) {
      const message = 'Too many PDFs are being made right now. Try again in a moment.';
      throw createApiError('unavailable', { message });
    }
    this.pendingJobCount += 1;
    await this.slots.acquire();
    try {
      const content = await runTransaction((context) => loadPdfContent(context, reportId, locale));
      return { fileName: content.fileName, bytes: await this.runInWorker(content) };
    } finally {
      this.slots.release();
      this.pendingJobCount -= 1;
    }
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }

  private async runInWorker(content: PdfContent): Promise<Buffer> {
    // Aborting a running job terminates its worker.
    const pdf = await this.pool.run(content, { signal: AbortSignal.timeout(RENDER_TIMEOUT_MS) });
    return Buffer.from(pdf.buffer, pdf.byteOffset, pdf.byteLength);
  }
}
