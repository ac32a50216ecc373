import { createApiError } from '@crewdocket/domain/errors';
import { Piscina } from 'piscina';

import { CLIENT_IMPORT_WORKER_URL } from '../paths';
import type { ClientFile, ParsedClientFile } from './worker/parseClientFile';
import type { TaskResult } from './worker/runTask';

/** Bounds the memory that waiting files hold. */
const MAX_QUEUED_FILE_COUNT = 8;
const PARSE_TIMEOUT_MS = 150_000;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

/** Parses client files in a worker thread, because a large one takes seconds. */
export class ClientFileParser {
  private readonly pool = new Piscina<ClientFile, TaskResult>({
    filename: CLIENT_IMPORT_WORKER_URL,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  }).on('error', (error: Error) => process.emitWarning(error));

  async parseFile(file: ClientFile): Promise<ParsedClientFile> {
    if (this.pool.queueSize >= MAX_QUEUED_FILE_COUNT) {
      const message = 'Too many files are being imported right now. Try again in a moment.';
      throw createApiError('unavailable', { message });
    }
    const result = await this.pool.run(file, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) });
    if ('errorMessage' in result) {
      throw createApiError('invalid_file', { message: result.errorMessage });
    }
    return result;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
