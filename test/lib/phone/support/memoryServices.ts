// In-memory doubles of the phone's services. They enforce the limits of the real ones.
import assert from 'node:assert';

const SECURE_VALUE_MAX_LENGTH = 2048;
const IOS_SCHEDULED_NOTIFICATION_LIMIT = 64;

export function createMemoryStorage() {
  const entries = new Map();
  const storage = {
    entries,
    /** The limit on the total length of all values. */
    capacity: Infinity,
    getUsedLength: () => [...entries.values()].join('').length,
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      const addedLength = value.length - (entries.get(key)?.length ?? 0);
      const hasRoom =
        storage.capacity === Infinity || storage.getUsedLength() + addedLength <= storage.capacity;
      assert(hasRoom, 'database or disk is full');
      entries.set(key, value);
    },
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
  return storage;
}

export function createMemorySecureStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    async setItem(key, value) {
      assert.match(key, /^[\w.-]+$/);
      assert(value.length < SECURE_VALUE_MAX_LENGTH, `The value of "${key}" is too long`);
      await storage.setItem(key, value);
    },
  };
}

export function createMemoryPhotoFiles() {
  const files = new Map();
  return {
    files,
    writePhoto: (userId, { hash, file }) => files.set(`${userId}/${hash}`, file),
    readPhoto: async (userId, hash) => files.get(`${userId}/${hash}`) ?? null,
    async movePhoto(userId, hash, newUserId) {
      files.set(`${newUserId}/${hash}`, files.get(`${userId}/${hash}`));
      files.delete(`${userId}/${hash}`);
    },
    deletePhoto: async (userId, hash) => void files.delete(`${userId}/${hash}`),
    listPhotos: async (userId) =>
      [...files.keys()].filter((path) => path.startsWith(userId)).map((path) => path.split('/')[1]),
  };
}

export function createMemoryAttachmentFiles() {
  const files = new Map();
  return {
    files,
    listFileSizes: async (userId) =>
      Object.fromEntries(
        [...files]
          .filter(([path]) => path.startsWith(userId))
          .map(([path, { size }]) => [path.split('/')[1], size]),
      ),
    async appendToFile(userId, { id }, chunk) {
      const path = `${userId}/${id}`;
      files.set(path, new Blob([files.get(path) ?? '', chunk]));
    },
    getFileUri: async (userId, { id }) => `${userId}/${id}`,
    deleteFile: async (userId, id) => void files.delete(`${userId}/${id}`),
    getFreeBytes: () => Infinity,
  };
}

export function createMemoryNotifications() {
  const shown = [];
  const scheduled = new Map();
  return {
    shown,
    scheduled,
    show: async (notification) => void shown.push(notification),
    async schedule(notification, triggerAt) {
      if (scheduled.size < IOS_SCHEDULED_NOTIFICATION_LIMIT) {
        scheduled.set(notification.id, { ...notification, triggerAt: triggerAt.toISOString() });
      }
    },
    listScheduledIds: async () => [...scheduled.keys()],
    cancelScheduled: async (id) => void scheduled.delete(id),
    async clearAll() {
      shown.length = 0;
      scheduled.clear();
    },
  };
}

/** A clock whose timers run only when the test fires them. */
export function createManualClock(getTime) {
  const timers = new Set();
  return {
    timers,
    getTime,
    setTimer(callback, delayMs) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
}

export function createEventSource() {
  const handlers = new Set();
  return {
    emit: (value) => handlers.forEach((handler) => handler(value)),
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
