import type { EngineState } from '../engineContext';
import { hasPendingEntries } from '../outbox/outbox';

const INITIAL_RETRY_DELAY_MS = 2000;
const GATE_POLL_INTERVAL_MS = 10_000;
/** The interval while the hub is down, and the longest retry delay. */
const POLL_INTERVAL_MS = 30_000;
/** With the hub connected, a sync only has to move the stored range and top up the reminders. */
const LIVE_POLL_INTERVAL_MS = 15 * 60_000;

export function hasSyncFailed({ connection, syncError }: EngineState): boolean {
  return connection === 'offline' || syncError !== undefined;
}

export function needsRetry(state: EngineState): boolean {
  return hasSyncFailed(state) || (!state.isAccessRefused && hasPendingEntries(state));
}

/** The time until the next unprompted sync, after `retryCount` consecutive retries. */
export function getSyncDelayMs(state: EngineState, retryCount: number): number {
  if (needsRetry(state)) {
    return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, POLL_INTERVAL_MS);
  }
  if (state.isAccessRefused) {
    return GATE_POLL_INTERVAL_MS;
  }
  return state.isLive ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}
