// Unsaved console forms are mirrored to sessionStorage, so that they survive Back, a reload and
// an expired session.
const STORAGE_PREFIX = 'crewdocket.formDraft.';

const mountedKeys = new Set<string>();

interface FormDraft<Values> {
  /** The values that the edit started from. They may be older than the saved record. */
  baseValues: Values;
  values: Values;
}

export function readFormDraft<Values>(key: string): FormDraft<Values> | null {
  const json = sessionStorage.getItem(STORAGE_PREFIX + key);
  return json === null ? null : (JSON.parse(json) as FormDraft<Values>);
}

export function writeFormDraft(key: string, draft: FormDraft<unknown>): void {
  sessionStorage.setItem(STORAGE_PREFIX + key, JSON.stringify(draft));
}

export function clearFormDraft(key: string): void {
  sessionStorage.removeItem(STORAGE_PREFIX + key);
}

export function clearAllFormDrafts(): void {
  for (const storageKey of Object.keys(sessionStorage)) {
    if (storageKey.startsWith(STORAGE_PREFIX)) {
      sessionStorage.removeItem(storageKey);
    }
  }
}

/** Marks the form of `key` as being on screen, until the returned function is called. */
export function registerMountedForm(key: string): () => void {
  mountedKeys.add(key);
  return () => mountedKeys.delete(key);
}

export function listUnsavedFormKeys(): string[] {
  return [...mountedKeys].filter((key) => readFormDraft(key) !== null);
}
