import { setTimeout as delay } from 'node:timers/promises';

import { hasErrorCode } from '@crewdocket/domain/errors';

import { ConnectionError } from '@/services/backend';
import { createHttpBackend } from '@/services/implementations/httpBackend';

const RETRY_DELAY_MS = 50;

/**
 * Sends requests to the current `servers` in turn, as a load balancer does, and repeats each until
 * it is acknowledged, as the outbox does. Any error but a lost connection or a 503 is thrown.
 */
export function createFailoverClient(servers) {
  const counts = { attempts: 0, acknowledged: 0, lostConnections: 0, unavailable: 0 };

  async function sendUntilAcknowledged({ accessToken }, endpoint, input) {
    counts.attempts += 1;
    const backend = createHttpBackend(servers[counts.attempts % servers.length].url);
    try {
      const receipt = await backend.request(endpoint, input, { accessToken });
      counts.acknowledged += 1;
      return receipt;
    } catch (error) {
      if (error instanceof ConnectionError) {
        counts.lostConnections += 1;
      } else if (hasErrorCode(error, 'unavailable')) {
        counts.unavailable += 1;
      } else {
        throw error;
      }
      await delay(RETRY_DELAY_MS);
      return sendUntilAcknowledged({ accessToken }, endpoint, input);
    }
  }

  return { counts, sendUntilAcknowledged };
}
