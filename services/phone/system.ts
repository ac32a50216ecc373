// Small interfaces to the operating system. Each `on...` method returns its unsubscribe function.
import type { DeviceRegistration } from '@crewdocket/domain/schemas/device';

import type { KeyValueStore } from '../keyValueStore';

/** Keys match `[\w.-]+` and values are under 2 kB. The content can outlive a reinstallation. */
export type SecureStorage = Omit<KeyValueStore, 'getAllKeys'>;

export interface Installation {
  getRegistration(): Promise<DeviceRegistration>;
}

export interface Clock {
  getTime(): Date;
  /** Returns the function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface Network {
  onChange(handler: (isConnected: boolean) => void): () => void;
}

export interface Lifecycle {
  isForeground(): boolean;
  onForeground(handler: () => void): () => void;
}

export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}
