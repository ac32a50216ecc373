import { availableParallelism } from 'node:os';

import { clamp } from 'es-toolkit';

import type { PdfContent } from './content';
import { loadPdfContent } from './loadContent';
import { ConcurrencyLimiter } from '../concurrencyLimiter';
import type { TransactionRunner } from '../http/router';
import { getReportDetails } from '../reports/queries';
import { createWorkerPool, type WorkerEntry, type WorkerPool } from '../workerPool';

/** One core is left to the event loop. */
const WORKER_COUNT = clamp(availableParallelism() - 1, 1, 2);
const RENDER_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 300_000;

export interface PdfFile {
  fileName: string;
  bytes: Buffer;
}

/** Renders report PDFs in worker threads, behind a bounded queue. */
export class PdfRenderer {
  private readonly pool: WorkerPool<PdfContent, Uint8Array>;
  // A job loads its photos only once it runs, so a waiting job holds no memory.
  private readonly queue = new ConcurrencyLimiter({
    keyConcurrency: WORKER_COUNT * 2,
    concurrency: WORKER_COUNT * 3,
    maxWaitingCount: 256,
    fullQueueMessage: 'Too many PDFs are being made right now.',
  });

  constructor(entry: WorkerEntry) {
    this.pool = createWorkerPool(entry, {
      threadCount: WORKER_COUNT,
      timeoutMs: RENDER_TIMEOUT_MS,
      idleTimeoutMs: IDLE_TIMEOUT_MS,
      youngHeapMegabytes: 12,
    });
  }

  renderReport(
    runTransaction: TransactionRunner,
    reportId: string,
    locale: string,
  ): Promise<PdfFile> {
    return this.renderContent(runTransaction.companyId, () =>
      runTransaction(async (context) =>
        loadPdfContent(context.tx, await getReportDetails(context, reportId), { locale }),
      ),
    );
  }

  renderContent(companyId: string, loadContent: () => Promise<PdfContent>): Promise<PdfFile> {
    return this.queue.runTask(companyId, async () => {
      const content = await loadContent();
      const { buffer, byteOffset, byteLength } = await this.pool.runJob(content);
      return { fileName: content.fileName, bytes: Buffer.from(buffer, byteOffset, byteLength) };
    });
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
