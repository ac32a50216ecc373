import type { Backend } from '../backend';
import type { Hub, HubHandlers, HubSubscription } from '../hub';
import { openSignalRSocket } from './signalRSocket';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Exponential backoff. The jitter spreads the clients of a restarted server over time. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

// SignalR's automatic reconnect neither retries the first attempt nor times out a stalled one.
function subscribe(serverUrl: string, api: Backend, handlers: HubHandlers): HubSubscription {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket = openSocket();

  function openSocket(): () => void {
    return openSignalRSocket(serverUrl, api, {
      ...handlers,
      onOpen() {
        failureCount = 0;
        handlers.onConnectionChange(true);
        handlers.onResync();
      },
      onFailure() {
        retryTimer = setTimeout(reconnectNow, getRetryDelayMs(failureCount));
        failureCount += 1;
        handlers.onConnectionChange(false);
      },
    });
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function reconnectNow(): void {
    if (retryTimer !== undefined) {
      cancelRetry();
      closeSocket = openSocket();
    }
  }

  function close(): void {
    cancelRetry();
    closeSocket();
  }

  return { reconnectNow, close };
}

/** `serverUrl` is an absolute origin without a trailing slash. */
export function createSignalRHub(serverUrl: string): Hub {
  return { subscribe: (api, handlers) => subscribe(serverUrl, api, handlers) };
}
