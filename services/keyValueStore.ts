/** Durable string storage: the subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A failed write to a KeyValueStore, usually because it is full. */
export class StorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Could not write the entry "${key}"`, { cause });
    this.name = 'StorageError';
  }
}
