import { alertsApi } from '@crewdocket/domain/api/alerts';

import type { EngineContext } from '../engineContext';

/**
 * Sends the smallest request that passes the device and licence check. A rejection means that
 * every outbox entry would fail too, each after its own upload or timeout.
 */
export async function probeServer({ api }: EngineContext): Promise<void> {
  await api.request(alertsApi.list, { query: { limit: 1 } });
}
