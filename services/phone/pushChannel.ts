import type { HubPayload } from '@crewdocket/domain/schemas/change';

/** The extension point for a push provider. A message names changed work and triggers a sync. */
export interface PushChannel {
  register(deviceId: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (message: HubPayload) => void): () => void;
  unregister(): Promise<void>;
}
