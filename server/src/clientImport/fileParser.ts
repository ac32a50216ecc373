import { createApiError } from '@crewdocket/domain/errors';

import { ConcurrencyLimiter } from '../concurrencyLimiter';
import { createWorkerPool, type WorkerEntry, type WorkerPool } from '../workerPool';
import type { ClientFile, ParsedClientFile } from './worker/parseClientFile';
import type { TaskResult } from './worker/runTask';

const PARSE_TIMEOUT_MS = 150_000;
const IDLE_TIMEOUT_MS = 2000;

/** Parses client files in a worker thread, because a large one takes seconds. */
export class ClientFileParser {
  private readonly pool: WorkerPool<ClientFile, TaskResult>;
  private readonly queue = new ConcurrencyLimiter({
    keyConcurrency: 1,
    concurrency: 1,
    maxWaitingCount: 8,
    fullQueueMessage: 'Too many files are being imported right now.',
  });

  constructor(entry: WorkerEntry) {
    this.pool = createWorkerPool(entry, {
      threadCount: 1,
      timeoutMs: PARSE_TIMEOUT_MS,
      idleTimeoutMs: IDLE_TIMEOUT_MS,
      youngHeapMegabytes: 6,
    });
  }

  async parseFile(companyId: string, file: ClientFile): Promise<ParsedClientFile> {
    const result = await this.queue.runTask(companyId, () => this.pool.runJob(file));
    if ('errorMessage' in result) {
      throw createApiError('invalid_file', { message: result.errorMessage });
    }
    return result;
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
