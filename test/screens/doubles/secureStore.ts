import { Platform } from 'react-native';

import { device } from './device';

const MAX_VALUE_BYTES = 2048;
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function assertValidKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Invalid SecureStore key "${key}"`);
  }
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,

  async getItemAsync(key: string) {
    assertValidKey(key);
    const entry = device.secureStore.get(key);
    if (Platform.OS === 'ios' && device.isLocked && entry?.requiresUnlock) {
      throw new Error('User interaction is not allowed.');
    }
    return entry?.value ?? null;
  },

  async setItemAsync(key: string, value: string, options) {
    assertValidKey(key);
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
      throw new Error(`The SecureStore value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    const requiresUnlock = options?.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    device.secureStore.set(key, { value, requiresUnlock });
  },

  async deleteItemAsync(key: string) {
    assertValidKey(key);
    device.secureStore.delete(key);
  },
};
