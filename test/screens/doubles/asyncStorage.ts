import { sumBy } from 'es-toolkit/math/sumBy';
import { Platform } from 'react-native';

import { device } from './device';

/** As set by plugins/withLargerStorage.cjs. */
const ANDROID_DATABASE_BYTES = 64 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export const asyncStorage = {
  async getItem(key: string) {
    const value = device.asyncStorage.get(key) ?? null;
    // Android writes an oversized row and fails only when reading it.
    if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  async setItem(key: string, value: string) {
    const entries = new Map(device.asyncStorage).set(key, value);
    const byteCount = sumBy([...entries.values()], (entry) => Buffer.byteLength(entry));
    if (Platform.OS === 'android' && byteCount > ANDROID_DATABASE_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    device.asyncStorage = entries;
  },

  async removeItem(key: string) {
    device.asyncStorage.delete(key);
  },

  async getAllKeys() {
    return [...device.asyncStorage.keys()];
  },
};
