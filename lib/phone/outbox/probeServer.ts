import { syncApi } from '@crewdocket/domain/api/sync';

import { getStoredRange } from '../agenda/storedRange';
import type { EngineContext } from '../engineContext';

/**
 * Sends the smallest request that passes the device and licence check. A rejection means that
 * every outbox entry would fail too, each after its own upload or timeout.
 */
export async function probeServer({ api, services }: EngineContext): Promise<void> {
  const range = getStoredRange(services.clock.getTime());
  await api.request(syncApi.compareDigests, { body: { ...range, digests: {} } });
}
