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
 * Restores unsaved values after Back or a reload, and makes the console confirm before discarding
 * them. `name` identifies the form and its record. Call `clearDraft` after a successful save.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  name: string,
) {
  const key = `${useAccount().user.id}.${name}`;
  const { reset, subscribe } = form;

  useEffect(() => registerMountedForm(key), [key]);

  useEffect(() => {
    const draft = readFormDraft(key);
    if (draft !== null) {
      reset(draft as Input, { keepDefaultValues: true });
    }
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        if (isEqual(values, defaultValues)) {
          clearFormDraft(key);
        } else {
          writeFormDraft(key, values);
        }
      },
    });
  }, [key, reset, subscribe]);

  return { clearDraft: () => clearFormDraft(key) };
}
