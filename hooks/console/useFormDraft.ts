import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/contexts/AccountContext';
import {
  clearFormDraft,
  readFormDraft,
  registerMountedForm,
  writeFormDraft,
} from '@/lib/console/formDrafts';

/**
 * Restores an unsaved form after Back or a reload, with the default values that it had then, and
 * makes the console confirm before discarding it. `name` identifies the form and its record. Call
 * `clearDraft` after a successful save.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  name: string,
) {
  const key = `${useAccount().user.id}.${name}`;
  const { reset, subscribe } = form;

  useEffect(() => registerMountedForm(key, reset), [key, reset]);

  useEffect(() => {
    const draft = readFormDraft<Input>(key);
    if (draft !== null) {
      reset(draft.baseValues);
      reset(draft.values, { keepDefaultValues: true });
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        if (isEqual(values, defaultValues)) {
          clearFormDraft(key);
        } else {
          writeFormDraft(key, { ...readFormDraft(key), baseValues: defaultValues, values });
        }
      },
    });
  }, [key, reset, subscribe]);

  function storeAttemptedId(attemptedId: string): void {
    const draft = readFormDraft(key);
    if (draft !== null) {
      writeFormDraft(key, { ...draft, attemptedId });
    }
  }

  return {
    clearDraft: () => clearFormDraft(key),
    readAttemptedId: () => readFormDraft(key)?.attemptedId,
    storeAttemptedId,
  };
}
