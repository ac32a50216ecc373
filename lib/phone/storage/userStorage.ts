import { StorageError, type KeyValueStore } from '@/services/keyValueStore';

import { decodeEntry, encodeEntry } from './storageFormat';
import { createTaskQueue } from '../taskQueue';

export type UserStorage = ReturnType<typeof createUserStorage>;

/** One user's entries in `storage`. Writes are applied in call order. */
export function createUserStorage(storage: KeyValueStore, userId: string) {
  const userPrefix = `crewdocket.user.${userId}.`;
  const enqueue = createTaskQueue();
  // Lets a sync that changed nothing write nothing.
  const storedTexts = new Map<string, string | null>();
  let isClosed = false;

  function enqueueWrite(key: string, text: string | null): Promise<void> {
    return enqueue(async () => {
      if (isClosed) {
        throw new Error(`Cannot write "${key}": the storage of user ${userId} is closed`);
      }
      if (storedTexts.get(key) === text) {
        return;
      }
      storedTexts.delete(key);
      try {
        const fullKey = userPrefix + key;
        await (text === null ? storage.removeItem(fullKey) : storage.setItem(fullKey, text));
      } catch (error) {
        throw new StorageError(key, error);
      }
      storedTexts.set(key, text);
    });
  }

  return {
    async listKeys(prefix = ''): Promise<string[]> {
      const fullKeys = await storage.getAllKeys();
      return fullKeys
        .filter((fullKey) => fullKey.startsWith(userPrefix + prefix))
        .map((fullKey) => fullKey.slice(userPrefix.length));
    },

    async readEntry(key: string): Promise<unknown> {
      const text = await storage.getItem(userPrefix + key);
      storedTexts.set(key, text);
      return decodeEntry(text);
    },

    writeEntry: (key: string, data: unknown) => enqueueWrite(key, encodeEntry(data)),

    removeEntry: (key: string) => enqueueWrite(key, null),

    /** Finishes the queued writes and rejects later ones, such as those of a sync in flight. */
    close: () =>
      enqueue(async () => {
        isClosed = true;
      }),
  };
}
