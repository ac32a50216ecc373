import { createApiError } from '@crewdocket/domain/errors';

import { createWorkerPool } from '../workers/workerPool';
import type { ClientFile, ParsedClientFile } from './worker/parseClientFile';
import type { TaskResult } from './worker/runTask';

/** Bounds the memory that waiting files hold. */
const MAX_PENDING_FILE_COUNT = 8;
const PARSE_TIMEOUT_MS = 150_000;

/** Parses client files in a worker thread, because a large one takes seconds. */
export class ClientFileParser {
  private readonly pool = createWorkerPool<ClientFile, TaskResult>('clientImport', {
    threadCount: 1,
    timeoutMs: PARSE_TIMEOUT_MS,
  });
  private pendingFileCount = 0;

  async parseFile(file: ClientFile): Promise<ParsedClientFile> {
    if (this.pendingFileCount >= MAX_PENDING_FILE_COUNT) {
      const message = 'Too many files are being imported right now. Try again in a moment.';
      throw createApiError('unavailable', { message });
    }
    this.pendingFileCount += 1;
    const result = await this.pool.runJob(file).finally(() => {
      this.pendingFileCount -= 1;
    });
    if ('errorMessage' in result) {
      throw createApiError('invalid_file', { message: result.errorMessage });
    }
    return result;
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
