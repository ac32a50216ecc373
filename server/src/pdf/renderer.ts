import { availableParallelism } from 'node:os';

import { createApiError } from '@crewdocket/domain/errors';
import { clamp, Semaphore } from 'es-toolkit';

import type { PdfContent } from './content';
import { loadPdfContent } from './loadContent';
import type { TransactionRunner } from '../http/router';
import { createWorkerPool } from '../workers/workerPool';

/** One core is left to the event loop. */
const WORKER_COUNT = clamp(availableParallelism() - 1, 1, 2);
const MAX_PENDING_JOB_COUNT = 256;
const RENDER_TIMEOUT_MS = 60_000;

export interface PdfFile {
  fileName: string;
  bytes: Buffer;
}

/** Renders report PDFs in worker threads, behind a bounded queue. */
export class PdfRenderer {
  private readonly pool = createWorkerPool<PdfContent, Uint8Array>('pdf', {
    threadCount: WORKER_COUNT,
    timeoutMs: RENDER_TIMEOUT_MS,
  });
  // A job loads its photos only once it has a slot, so a waiting job holds no memory.
  private readonly slots = new Semaphore(WORKER_COUNT * 3);
  private pendingJobCount = 0;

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
      const { buffer, byteOffset, byteLength } = await this.pool.runJob(content);
      return { fileName: content.fileName, bytes: Buffer.from(buffer, byteOffset, byteLength) };
    } finally {
      this.slots.release();
      this.pendingJobCount -= 1;
    }
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
