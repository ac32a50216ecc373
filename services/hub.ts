import type { HubPayload, RecordEvent } from '@crewdocket/domain/schemas/change';

import type { Backend } from './backend';

export interface HubEvent extends HubPayload {
  name: RecordEvent;
}

export interface HubHandlers {
  onEvent: (event: HubEvent) => void;
  /** Events may have been missed. Called after every connect, and when the server says so. */
  onResync: () => void;
  /** Called with true after every connect, and with false after every loss or failed attempt. */
  onConnectionChange: (isConnected: boolean) => void;
}

export interface HubSubscription {
  /** Skips the backoff delay, if one is running. */
  reconnectNow: () => void;
  /** No handler is called afterwards. */
  close: () => void;
}

/** The server's change events. */
export interface Hub {
  /** `api` is the signed-in `Api`. The subscription reconnects until it is closed. */
  subscribe(api: Backend, handlers: HubHandlers): HubSubscription;
}
