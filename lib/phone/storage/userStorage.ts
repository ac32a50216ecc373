import { uniq } from 'es-toolkit/array/uniq';
import type { z } from 'zod';

import { StorageError } from '@/services/keyValueStore';
import type { PhoneServices } from '@/services/phone/phoneServices';

import { decodeEntry, encodeEntry } from './storageFormat';
import { createErrorLogger } from '../errorLog';
import { createTaskQueue } from '../taskQueue';

/** Android writes a larger entry without an error, and then cannot read it. */
const MAX_ENTRY_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;
const KEY_PREFIX = 'crewdocket.user.';

// The cache entries that outlast a sign-out.
export const SETTINGS_KEY = 'cache.settings';
export const NOTICES_KEY = 'cache.notices';

function getUserPrefix(userId: string): string {
  return `${KEY_PREFIX}${userId}.`;
}

function assertReadableSize(text: string): void {
  const mayBeTooLarge = text.length * MAX_BYTES_PER_CHARACTER > MAX_ENTRY_BYTES;
  if (mayBeTooLarge && new TextEncoder().encode(text).length > MAX_ENTRY_BYTES) {
    throw new RangeError(`An entry of ${text.length} characters exceeds ${MAX_ENTRY_BYTES} bytes`);
  }
}

/** The users who have more than their settings on this phone. */
export async function listStoredUserIds({ storage }: PhoneServices): Promise<string[]> {
  const userKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !key.endsWith(SETTINGS_KEY),
  );
  return uniq(userKeys.flatMap((key) => key.slice(KEY_PREFIX.length).split('.', 1)));
}

/** Moves the stored text, so that an entry which this app cannot read is kept too. */
export async function moveUserEntry(
  { storage }: PhoneServices,
  key: string,
  { fromUserId, toUserId }: { fromUserId: string; toUserId: string },
): Promise<void> {
  const text = await storage.getItem(getUserPrefix(fromUserId) + key);
  if (text !== null) {
    await storage.setItem(getUserPrefix(toUserId) + key, text);
    await storage.removeItem(getUserPrefix(fromUserId) + key);
  }
}

export type UserStorage = ReturnType<typeof createUserStorage>;

/** One user's entries in the phone's storage. Writes are applied in call order. */
export function createUserStorage(services: PhoneServices, userId: string) {
  const { storage } = services;
  const userPrefix = getUserPrefix(userId);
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
        assertReadableSize(text ?? '');
        const fullKey = userPrefix + key;
        await (text === null ? storage.removeItem(fullKey) : storage.setItem(fullKey, text));
      } catch (error) {
        throw new StorageError(key, error);
      }
      storedTexts.set(key, text);
    });
  }

  async function readValue<Value>(key: string, schema: z.ZodType<Value>) {
    const text = await storage.getItem(userPrefix + key);
    storedTexts.set(key, text);
    return text === null ? undefined : schema.parse(decodeEntry(text));
  }

  return {
    async listKeys(prefix = ''): Promise<string[]> {
      const fullKeys = await storage.getAllKeys();
      return fullKeys
        .filter((fullKey) => fullKey.startsWith(userPrefix + prefix))
        .map((fullKey) => fullKey.slice(userPrefix.length));
    },

    /** Resolves with undefined when the entry is absent, unreadable or not of `schema`. */
    readEntry: <Value>(key: string, schema: z.ZodType<Value>) =>
      readValue(key, schema).catch(createErrorLogger(services, `Read ${key}`)),

    writeEntry: (key: string, data: unknown) => enqueueWrite(key, encodeEntry(data)),

    removeEntry: (key: string) => enqueueWrite(key, null),

    /** Finishes the queued writes and rejects later ones, such as those of a sync in flight. */
    close: () =>
      enqueue(async () => {
        isClosed = true;
      }),
  };
}
