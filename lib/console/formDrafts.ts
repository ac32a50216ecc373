// Unsaved console forms are mirrored to sessionStorage, so that they survive Back, a reload and
// an expired session.
const STORAGE_PREFIX = 'crewdocket.formDraft.';

/** The function that resets each form on screen, by draft key. */
const mountedForms = new Map<string, () => void>();

interface FormDraft<Values> {
  /** The values that the edit started from. They may be older than the saved record. */
  baseValues: Values;
  values: Values;
  /** The id of a create request whose response never arrived. A retry must reuse it. */
  attemptedId?: string;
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
export function registerMountedForm(key: string, resetForm: () => void): () => void {
  mountedForms.set(key, resetForm);
  return () => mountedForms.delete(key);
}

export function hasUnsavedForm(): boolean {
  return [...mountedForms.keys()].some((key) => readFormDraft(key) !== null);
}

export function discardMountedForms(): void {
  for (const [key, resetForm] of mountedForms) {
    resetForm();
    clearFormDraft(key);
  }
}
