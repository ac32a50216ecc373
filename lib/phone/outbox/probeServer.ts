import { syncApi } from '@crewdocket/domain/api/sync';

import { getStoredRange } from '../agenda/storedRange';
import type { EngineContext } from '../engineContext';
import { refreshDevice } from '../sync/deviceGate';

/**
 * Sends the smallest request that passes the device and licence check. A rejection means that
 * every outbox entry would fail too, each after its own upload or timeout.
 */
export async function probeServer(context: EngineContext): Promise<void> {
  const { api, services, store } = context;
  if (store.getState().device?.deliveryEndsAt) {
    // A retired phone may read nothing else.
    await refreshDevice(context);
    return;
  }
  const range = getStoredRange(services.clock.getTime());
  await api.request(syncApi.compareDigests, { body: { ...range, digests: {} } });
}
