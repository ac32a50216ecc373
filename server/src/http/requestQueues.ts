// A request holds its memory until the client has read the response, however slowly. Each company
// therefore has a bounded number in progress, and its other requests wait unstarted.
import type { Endpoint } from '@crewdocket/domain/api/endpoint';
import { clamp } from 'es-toolkit';
import type { FastifyReply } from 'fastify';

import { ConcurrencyLimiter } from '../concurrencyLimiter';

const JSON_REQUEST_COUNT = 32;
const UPLOAD_BYTES = 30_000_000;
// The next two apply to each route apart, so that a long ZIP delays no photo.
const DOWNLOAD_COUNT = 8;
const EXPORT_COUNT = 2;

function createLimiter(keyConcurrency: number, maxWaitingCount: number, subject: string) {
  const fullQueueMessage = `Your company has too many ${subject} in progress.`;
  return new ConcurrencyLimiter({ keyConcurrency, maxWaitingCount, fullQueueMessage });
}

/** Watches the socket, because a pipelined response has no event for a lost connection. */
function waitForResponseEnd({ raw: response, request }: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    function handleEnd(): void {
      request.socket.off('close', handleEnd);
      resolve();
    }
    request.socket.once('close', handleEnd);
    response.once('finish', handleEnd);
  });
}

export class RequestQueues {
  private readonly jsonRequests = createLimiter(JSON_REQUEST_COUNT, 300, 'requests');
  private readonly uploads = createLimiter(UPLOAD_BYTES, 500, 'uploads');
  private readonly downloads = createLimiter(DOWNLOAD_COUNT, 1000, 'downloads');
  private readonly exports = createLimiter(EXPORT_COUNT, 20, 'exports');

  /** Calls `respond` at the company's next turn, unless the client has disconnected by then. */
  runRequest(
    { endpoint, companyId, reply }: { endpoint: Endpoint; companyId: string; reply: FastifyReply },
    respond: () => Promise<void>,
  ): Promise<void> {
    const { socket, headers } = reply.request;
    async function task(): Promise<void> {
      if (!socket.destroyed) {
        await Promise.all([waitForResponseEnd(reply), respond()]);
      }
    }

    if (endpoint.upload) {
      const { maxBytes } = endpoint.upload;
      const byteCount = clamp(Number(headers['content-length'] ?? maxBytes), 1, maxBytes);
      return this.uploads.runTask(companyId, task, byteCount);
    }
    if (endpoint.download) {
      const limiter = endpoint.path.includes('/export') ? this.exports : this.downloads;
      return limiter.runTask(`${companyId} ${endpoint.path}`, task);
    }
    return this.jsonRequests.runTask(companyId, task);
  }
}
